import {nativeModules} from './testing/nativeModules';
import {sharing} from './sharing';

const {RNShare} = nativeModules;

test('shares a file as UTF-8 from internal storage, under its full name', async () => {
  await sharing.shareFile({name: 'products.csv', mimeType: 'text/csv', text: 'Café €'});

  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,Q2Fmw6kg4oKs'],
    filenames: ['products.csv'],
    useInternalStorage: true,
  });
});

test('resolves when the user dismisses the share sheet', async () => {
  RNShare.open.mockResolvedValueOnce({success: false});

  await expect(sharing.shareText('Order #12')).resolves.toBeUndefined();
});
