import {
  assertBatchSize,
  MAX_STORAGE_VALUE_BYTES,
  type KeyValueStorage,
  type TokenStorage,
} from '../../src/platform';

/** `full` rejects `setMany` only, so that removing keys still works. */
export type StorageFailure = 'read' | 'write' | 'full';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Applies to every later call, until it is set to null. */
  setFailure(failure: StorageFailure | null): void;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  let activeFailure: StorageFailure | null = null;

  function throwOnFailure(...failures: StorageFailure[]): void {
    if (activeFailure && failures.includes(activeFailure)) {
      throw new Error(`Simulated storage failure: ${activeFailure}`);
    }
  }

  return {
    values,
    setFailure(failure) {
      activeFailure = failure;
    },
    async getMany(keys) {
      throwOnFailure('read');
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      throwOnFailure('write', 'full');
      assertBatchSize(entries);
      Object.entries(entries).forEach(([key, value]) => assertValueSize(key, value));
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      throwOnFailure('write');
      keys.forEach(key => values.delete(key));
    },
    async getAllKeys() {
      throwOnFailure('read');
      return [...values.keys()];
    },
  };
}

export function assertValueSize(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_STORAGE_VALUE_BYTES) {
    throw new Error(
      `Value of "${key}" must be at most ${MAX_STORAGE_VALUE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

export interface FakeTokenStorage extends TokenStorage {
  setFailure(failure: StorageFailure | null): void;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const storage = createFakeStorage();
  return {
    setFailure: storage.setFailure,
    read: async () => (await storage.getMany(['token'])).token ?? null,
    write: token => storage.setMany({token}),
    clear: () => storage.removeMany(['token']),
  };
}
