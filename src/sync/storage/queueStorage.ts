import {MAX_STORAGE_BATCH_SIZE, type KeyValueStorage} from '../../platform';
import type {PendingChange} from '../changes/pendingChange';
import {filterKeys, readValues, writeEntries, type KeyPrefixes} from './storageAccess';

/** A new version must convert older entries in parseChange: unlike the cache, they are unique. */
const QUEUE_FORMAT_VERSION = 1;

export interface QueueStorage {
  load(allKeys: string[]): Promise<{changes: PendingChange[]; unreadableCount: number}>;
  /** Stores all of the new changes or none, even if the app is killed. */
  add(changes: PendingChange[]): Promise<void>;
  update(changes: PendingChange[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

function parseChange(value: string): PendingChange | undefined {
  try {
    const {format_version, change} = JSON.parse(value);
    return format_version === QUEUE_FORMAT_VERSION ? change : undefined;
  } catch {
    return undefined;
  }
}

export function createQueueStorage(storage: KeyValueStorage, prefixes: KeyPrefixes): QueueStorage {
  const getKey = (id: string) => prefixes.change + id;

  function writeChanges(changes: PendingChange[]): Promise<void> {
    return writeEntries(
      storage,
      changes.map(change => [getKey(change.id), {format_version: QUEUE_FORMAT_VERSION, change}]),
    );
  }

  async function addChanges(changes: PendingChange[]): Promise<void> {
    if (changes.length <= MAX_STORAGE_BATCH_SIZE) {
      return writeChanges(changes);
    }
    const ids = changes.map(change => change.id);
    const rollbackKey = prefixes.rollback + ids[0];
    await writeEntries(storage, [[rollbackKey, ids]]);
    await writeChanges(changes);
    await storage.removeMany([rollbackKey]);
  }

  /** Deletes the changes of each `add` that did not finish, and returns their keys. */
  async function rollBackIncompleteWrites(allKeys: string[]): Promise<Set<string>> {
    const rollbackKeys = filterKeys(allKeys, prefixes.rollback);
    if (rollbackKeys.length === 0) {
      return new Set();
    }
    const values = await readValues(storage, rollbackKeys);
    const keys = values.flatMap((value): string[] => JSON.parse(value)).map(getKey);
    await storage.removeMany([...keys, ...rollbackKeys]);
    return new Set(keys);
  }

  return {
    async load(allKeys) {
      const removedKeys = await rollBackIncompleteWrites(allKeys);
      const keys = filterKeys(allKeys, prefixes.change).filter(key => !removedKeys.has(key));
      const values = await readValues(storage, keys);
      const changes = values.map(parseChange).filter(change => change !== undefined);
      return {changes, unreadableCount: values.length - changes.length};
    },
    add: addChanges,
    update: writeChanges,
    remove: async ids => (ids.length > 0 ? storage.removeMany(ids.map(getKey)) : undefined),
  };
}
