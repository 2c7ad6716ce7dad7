/** Android cannot read back a row above about 2 MB. Keep values under 500 KB. */
export const MAX_STORAGE_VALUE_BYTES = 2 * 1024 * 1024;

/** SQLite on Android 11 and older binds at most 999 variables in one statement. */
export const MAX_STORAGE_BATCH_SIZE = 500;

/** Unencrypted storage. Calls run in call order and reject on failure. */
export interface KeyValueStorage {
  /** Resolves an entry for every key, with null for a missing one. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. Rejects more than `MAX_STORAGE_BATCH_SIZE` entries. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** One secret string in the system keychain. Calls run in call order and reject on failure. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export function assertBatchSize(entries: Record<string, string>): void {
  const entryCount = Object.keys(entries).length;
  if (entryCount > MAX_STORAGE_BATCH_SIZE) {
    throw new RangeError(
      `entries must have at most ${MAX_STORAGE_BATCH_SIZE} keys, received ${entryCount}`,
    );
  }
}
