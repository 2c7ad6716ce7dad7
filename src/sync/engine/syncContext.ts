import type {UnknownAction} from '@reduxjs/toolkit';

import {createEmitter, type KeyValueStorage} from '../../platform';
import {createSerialQueue, type SerialQueue} from '../../platform/serialQueue';
import {RequestError} from '../../services/apiError';
import type {Clock} from '../../services/clock';
import type {ApiRequest, SendRequest} from '../../services/httpClient';
import type {AppDispatch, RootState, StoreServices} from '../../store';
import {getOwnerKey, type SyncOwner} from '../owner';
import {storageWriteFailed} from '../state/statusSlice';
import {createCacheStorage, type CacheStorage} from '../storage/cacheStorage';
import {createQueueStorage, type QueueStorage} from '../storage/queueStorage';
import {getKeyPrefixes, StorageError, type KeyPrefixes} from '../storage/storageAccess';

/** What the parts of one owner's engine share. */
export interface SyncContext {
  owner: SyncOwner;
  clock: Clock;
  isRunning(): boolean;
  stop(): void;
  onStop(listener: () => void): void;
  getState(): RootState;
  dispatch(action: UnknownAction): void;
  sendRequest: SendRequest;
  /** Its writes report a failure to the store and reject with a StorageError. */
  storage: KeyValueStorage;
  keyPrefixes: KeyPrefixes;
  cacheStorage: CacheStorage;
  queueStorage: QueueStorage;
  /** Serialises each read, write and dispatch of the queue. */
  lockQueue: SerialQueue;
  /** Serialises pushes, pulls and assignments, so that one request is in flight. */
  lockNetwork: SerialQueue;
}

/**
 * Once stopped, the context refuses state, storage and network access. Work still in
 * flight at sign-out therefore cannot reach the next user's session or refill an erased cache.
 */
export function createSyncContext(
  owner: SyncOwner,
  store: {dispatch: AppDispatch; getState(): RootState},
  {platform, clock, sendRequest}: StoreServices,
): SyncContext {
  const stopEmitter = createEmitter<void>();
  let isRunning = true;

  function assertRunning(): void {
    if (!isRunning) {
      throw new RequestError({code: 'unauthenticated', message: 'The session has ended'});
    }
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    assertRunning();
    try {
      await write();
    } catch (error) {
      store.dispatch(storageWriteFailed());
      throw new StorageError(`Writing to storage failed: ${String(error)}`);
    }
  }

  const keyPrefixes = getKeyPrefixes(getOwnerKey(owner));
  const storage: KeyValueStorage = {
    getAllKeys: () => platform.storage.getAllKeys(),
    getMany: keys => platform.storage.getMany(keys),
    setMany: entries => runWrite(() => platform.storage.setMany(entries)),
    removeMany: keys => runWrite(() => platform.storage.removeMany(keys)),
  };

  return {
    owner,
    clock,
    isRunning: () => isRunning,
    stop() {
      isRunning = false;
      stopEmitter.emit();
    },
    onStop: stopEmitter.subscribe,
    getState() {
      assertRunning();
      return store.getState();
    },
    dispatch(action) {
      if (isRunning) {
        store.dispatch(action);
      }
    },
    async sendRequest<Body>(request: ApiRequest) {
      assertRunning();
      return sendRequest<Body>(request);
    },
    storage,
    keyPrefixes,
    cacheStorage: createCacheStorage(storage, keyPrefixes.cache),
    queueStorage: createQueueStorage(storage, keyPrefixes),
    lockQueue: createSerialQueue(),
    lockNetwork: createSerialQueue(),
  };
}
