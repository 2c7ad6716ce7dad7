import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage, TokenStorage} from '../../src/platform';
import {assertValueSize} from '../fakes/fakeStorage';

// In a browser, each named AsyncStorage instance is an IndexedDB database.

export function createBrowserStorage(phoneId: string): KeyValueStorage {
  const database = createAsyncStorage(`storage-${phoneId}`);
  return {
    getMany: keys => database.getMany(keys),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => assertValueSize(key, value));
      await database.setMany(entries);
    },
    removeMany: keys => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  };
}

export function createBrowserTokenStorage(phoneId: string): TokenStorage {
  const database = createAsyncStorage(`keychain-${phoneId}`);
  return {
    read: () => database.getItem('tokens'),
    write: value => database.setItem('tokens', value),
    clear: () => database.removeItem('tokens'),
  };
}
