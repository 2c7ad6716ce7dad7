import type {KeyValueStorage} from '../../platform';
import {createSerialQueue} from '../../platform/serialQueue';
import {
  EMPTY_RECORDS,
  TABLE_NAMES,
  type RecordsState,
  type SyncedRecord,
} from '../state/recordsSlice';
import type {RecordTable} from '../tables/recordTable';
import {CACHE_ROOT, filterKeys, readValues, writeEntries} from './storageAccess';

/** Where the latest complete pull ended. */
export interface Checkpoint {
  cursor: string;
  synced_at: string;
}

export interface StoredCache {
  records: RecordsState;
  checkpoint?: Checkpoint;
}

export interface CacheStorage {
  load(allKeys: string[]): Promise<StoredCache>;
  /** Writes the records that differ from the stored ones, and after them the checkpoint. */
  save(records: RecordsState, checkpoint?: Checkpoint): Promise<void>;
  deleteCheckpoint(): Promise<void>;
}

/** Removes the checkpoint and the business first, so that a partly removed cache is never used. */
export async function removeCacheKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await storage.removeMany(keys.filter(key => /:(checkpoint|business)$/.test(key)));
    await storage.removeMany(keys);
  }
}

export function createCacheStorage(storage: KeyValueStorage, prefix: string): CacheStorage {
  const runExclusively = createSerialQueue();
  // Advances only after a successful save, so the next save repeats whatever a failed one missed.
  let storedRecords = EMPTY_RECORDS;

  async function readCache(keys: string[]): Promise<StoredCache> {
    const readRows = async (name: string) =>
      (await readValues(storage, filterKeys(keys, prefix + name))).map(value => JSON.parse(value));
    const [business] = await readRows('business');
    const [checkpoint] = await readRows('checkpoint');
    const records = {
      business,
      members: EMPTY_RECORDS.members.update(await readRows('members')),
      products: EMPTY_RECORDS.products.update(await readRows('products')),
      orders: EMPTY_RECORDS.orders.update(await readRows('orders')),
      audits: EMPTY_RECORDS.audits.update(await readRows('audits')),
    };
    return {records, checkpoint};
  }

  async function loadCache(allKeys: string[]): Promise<StoredCache> {
    const keys = filterKeys(allKeys, CACHE_ROOT);
    const foreignKeys = keys.filter(key => !key.startsWith(prefix));
    await removeCacheKeys(storage, foreignKeys);
    try {
      const cache = await readCache(keys);
      storedRecords = cache.records;
      return cache;
    } catch (error) {
      if (!(error instanceof SyntaxError)) {
        throw error;
      }
      await removeCacheKeys(storage, keys);
      return {records: EMPTY_RECORDS};
    }
  }

  async function saveCache(records: RecordsState, checkpoint?: Checkpoint): Promise<void> {
    const entries: [string, unknown][] = [];
    const removedKeys: string[] = [];
    for (const name of TABLE_NAMES) {
      const table: RecordTable<SyncedRecord> = records[name];
      for (const {id, after} of table.listDifferences(storedRecords[name])) {
        const key = `${prefix}${name}:${id}`;
        if (after) {
          entries.push([key, after]);
        } else {
          removedKeys.push(key);
        }
      }
    }
    // The business marks a first sync as complete, so it follows the other records.
    if (records.business !== storedRecords.business) {
      entries.push([`${prefix}business`, records.business]);
    }
    if (checkpoint) {
      entries.push([`${prefix}checkpoint`, checkpoint]);
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    await writeEntries(storage, entries);
    storedRecords = records;
  }

  return {
    load: loadCache,
    save: (records, checkpoint) => runExclusively(() => saveCache(records, checkpoint)),
    deleteCheckpoint: () => runExclusively(() => storage.removeMany([`${prefix}checkpoint`])),
  };
}
