import {nativeModules} from './testing/nativeModules';
import {filePicker} from './filePicker';

const {keepLocalCopy, pick} = nativeModules.RNDocumentPicker;
const DOCUMENT = {uri: 'content://documents/1', name: 'products.csv', type: 'text/csv', size: 120};

beforeEach(() => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/copy'}]);
});

test('returns a form part that refers to the cached copy', async () => {
  await expect(filePicker.pickFile()).resolves.toEqual({
    name: 'products.csv',
    sizeBytes: 120,
    formPart: {uri: 'file:///cache/copy', name: 'products.csv', type: 'text/csv'},
  });
});

test('supplies a name and a content type when the provider reports none', async () => {
  pick.mockResolvedValue([{...DOCUMENT, name: null, type: null}]);

  const file = await filePicker.pickFile();

  expect(file?.formPart).toMatchObject({name: 'file', type: 'application/octet-stream'});
});

test('resolves null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  await expect(filePicker.pickFile()).resolves.toBeNull();
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left on device'}]);

  await expect(filePicker.pickFile()).rejects.toThrow('No space left on device');
});
