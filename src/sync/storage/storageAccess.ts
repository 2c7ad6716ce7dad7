import {MAX_STORAGE_BATCH_SIZE, type KeyValueStorage} from '../../platform';

/** A cache in another format is deleted, and a full sync replaces it. */
const CACHE_FORMAT_VERSION = 1;

export const CACHE_ROOT = 'cache:';

export interface KeyPrefixes {
  cache: string;
  change: string;
  /** Marks a multi-batch write of changes that has not finished. */
  rollback: string;
  /** Holds the first part of a photo. */
  photo: string;
  /** Holds each further part. */
  photoPart: string;
}

export function getKeyPrefixes(ownerKey: string): KeyPrefixes {
  return {
    cache: `${CACHE_ROOT}${CACHE_FORMAT_VERSION}:${ownerKey}:`,
    change: `change:${ownerKey}:`,
    rollback: `rollback:${ownerKey}:`,
    photo: `photo:${ownerKey}:`,
    photoPart: `photo_part:${ownerKey}:`,
  };
}

export class StorageError extends Error {
  readonly code = 'storage_failed';
}

export function filterKeys(keys: string[], prefix: string): string[] {
  return keys.filter(key => key.startsWith(prefix));
}

export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<string[]> {
  return Object.values(await storage.getMany(keys)).filter(value => value !== null);
}

/** Writes each value as JSON. Only up to MAX_STORAGE_BATCH_SIZE entries are written atomically. */
export async function writeEntries(
  storage: KeyValueStorage,
  entries: [key: string, value: unknown][],
): Promise<void> {
  for (let offset = 0; offset < entries.length; offset += MAX_STORAGE_BATCH_SIZE) {
    const batch = entries.slice(offset, offset + MAX_STORAGE_BATCH_SIZE);
    await storage.setMany(
      Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
    );
  }
}
