import {nativeModules} from './testing/nativeModules';
import {createKeyValueStorage} from './keyValueStorage';

const {RNAsyncStorage} = nativeModules;
const storage = createKeyValueStorage('test');

function createKeys(keyCount: number): string[] {
  return Array.from({length: keyCount}, (_, index) => `key${index}`);
}

test('resolves null for a missing key', async () => {
  RNAsyncStorage.getValues.mockResolvedValueOnce([{key: 'stored', value: '1'}]);

  await expect(storage.getMany(['stored', 'missing'])).resolves.toEqual({
    stored: '1',
    missing: null,
  });
});

test.each([
  ['getMany', RNAsyncStorage.getValues],
  ['removeMany', RNAsyncStorage.removeValues],
] as const)('%s binds at most 500 keys in one statement', async (methodName, nativeMethod) => {
  await storage[methodName](createKeys(1200));

  expect(nativeMethod.mock.calls.map(([, keys]) => keys.length)).toEqual([500, 500, 200]);
});

test('rejects a write that does not fit in one transaction', async () => {
  const entries = Object.fromEntries(createKeys(501).map(key => [key, 'value']));

  await expect(storage.setMany(entries)).rejects.toThrow('at most 500 keys, received 501');
});

test('starts a call only after the previous one has finished', async () => {
  const events: string[] = [];
  RNAsyncStorage.setValues.mockImplementationOnce(async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    events.push('written');
  });
  RNAsyncStorage.removeValues.mockImplementationOnce(() => events.push('removed'));

  await Promise.all([storage.setMany({key: 'value'}), storage.removeMany(['key'])]);

  expect(events).toEqual(['written', 'removed']);
});

test('runs the next call after a failed write', async () => {
  RNAsyncStorage.setValues.mockRejectedValueOnce(new Error('database or disk is full'));

  const results = await Promise.allSettled([storage.setMany({key: 'value'}), storage.getAllKeys()]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
