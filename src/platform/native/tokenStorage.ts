import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {createSerialQueue} from '../serialQueue';
import type {KeyValueStorage, TokenStorage} from '../storage';

const KEYCHAIN_SERVICE = 'app.packrun.session';
const KEYCHAIN_ACCOUNT = 'session';
const INSTALL_MARKER_KEY = 'installed';

/** iOS keeps keychain items after an uninstall, so a new install discards the old session. */
async function resetKeychainOnFirstRun(markerStorage: KeyValueStorage): Promise<void> {
  const values = await markerStorage.getMany([INSTALL_MARKER_KEY]);
  if (values[INSTALL_MARKER_KEY] === null) {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
    await markerStorage.setMany({[INSTALL_MARKER_KEY]: 'true'});
  }
}

export function createTokenStorage(markerStorage: KeyValueStorage): TokenStorage {
  // iOS deletes an item before inserting it, so a concurrent read could find none.
  const enqueue = createSerialQueue();

  return {
    read: () =>
      enqueue(async () => {
        await resetKeychainOnFirstRun(markerStorage);
        const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
        return credentials ? credentials.password : null;
      }),
    write: value =>
      enqueue(async () => {
        await resetKeychainOnFirstRun(markerStorage);
        await setGenericPassword(KEYCHAIN_ACCOUNT, value, {
          service: KEYCHAIN_SERVICE,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
      }),
    clear: () =>
      enqueue(async () => {
        await resetGenericPassword({service: KEYCHAIN_SERVICE});
      }),
  };
}
