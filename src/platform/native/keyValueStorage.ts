import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createSerialQueue} from '../serialQueue';
import {assertBatchSize, MAX_STORAGE_BATCH_SIZE, type KeyValueStorage} from '../storage';

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let offset = 0; offset < keys.length; offset += MAX_STORAGE_BATCH_SIZE) {
    batches.push(keys.slice(offset, offset + MAX_STORAGE_BATCH_SIZE));
  }
  return batches;
}

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  // Only a named instance writes in a transaction. Its calls run concurrently, hence the queue.
  const database = createAsyncStorage(databaseName);
  const enqueue = createSerialQueue();

  return {
    getMany: keys =>
      enqueue(async () => {
        const values: Record<string, string | null> = {};
        for (const batch of splitIntoBatches(keys)) {
          const storedValues = await database.getMany(batch);
          for (const key of batch) {
            values[key] = storedValues[key] ?? null;
          }
        }
        return values;
      }),
    setMany: entries =>
      enqueue(() => {
        assertBatchSize(entries);
        return database.setMany(entries);
      }),
    removeMany: keys =>
      enqueue(async () => {
        for (const batch of splitIntoBatches(keys)) {
          await database.removeMany(batch);
        }
      }),
    getAllKeys: () => enqueue(() => database.getAllKeys()),
  };
}
