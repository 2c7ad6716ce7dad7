import {nativeModules} from './testing/nativeModules';
import {createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createTokenStorage} from './tokenStorage';

const keychain = nativeModules.RNKeychainManager;

test('resolves null when the keychain has no item', async () => {
  await expect(createTokenStorage(createFakeStorage()).read()).resolves.toBeNull();
});

test('resolves the stored value', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValueOnce({password: 'tokens'});

  await expect(createTokenStorage(createFakeStorage()).read()).resolves.toBe('tokens');
});

test('stores the value on this device only', async () => {
  await createTokenStorage(createFakeStorage()).write('tokens');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'}),
    'session',
    'tokens',
  );
});

test('resets the keychain on the first run after an install', async () => {
  await createTokenStorage(createFakeStorage()).read();

  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledTimes(1);
});

test('keeps the keychain item after a restart', async () => {
  const markerStorage = createFakeStorage();
  await createTokenStorage(markerStorage).write('tokens');
  keychain.resetGenericPasswordForOptions.mockClear();

  await createTokenStorage(markerStorage).read();

  expect(keychain.resetGenericPasswordForOptions).not.toHaveBeenCalled();
});

test('keeps the keychain item when the install marker cannot be read', async () => {
  const markerStorage = createFakeStorage();
  markerStorage.setFailure('read');

  await expect(createTokenStorage(markerStorage).read()).rejects.toThrow('storage failure');
  expect(keychain.resetGenericPasswordForOptions).not.toHaveBeenCalled();
});
