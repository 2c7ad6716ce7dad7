import type {KeyValueStorage} from '../platform';
import {RequestError} from '../services/apiError';
import type {AppThunk, StoreServices} from '../store';
import {createSyncContext, type SyncContext} from './engine/syncContext';
import {loadStoredData, startSyncEngine, type SyncEngine} from './engine/syncEngine';
import type {SyncOwner} from './owner';
import {statusUpdated, storageWriteFailed} from './state/statusSlice';
import {syncStopped} from './state/syncActions';
import {removeCacheKeys} from './storage/cacheStorage';
import {filterKeys, getKeyPrefixes} from './storage/storageAccess';

export interface SyncSession {
  context: SyncContext;
  /** Absent until storage has been read, so that nothing is written after a failed read. */
  engine?: SyncEngine;
}

export function requireSyncEngine({sync}: StoreServices): SyncEngine {
  if (!sync?.engine) {
    throw new RequestError({code: 'unauthenticated', message: 'The sync engine is not running'});
  }
  return sync.engine;
}

/** Empties the store's records and queue. Storage is left as it is. */
export function stopSync(): AppThunk {
  return (dispatch, _getState, services) => {
    if (services.sync) {
      services.sync.context.stop();
      services.sync = null;
      dispatch(syncStopped());
    }
  };
}

/** Resolves when storage has been read, without waiting for the server. */
export function startSync(owner: SyncOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    dispatch(stopSync());
    const context = createSyncContext(owner, {dispatch, getState}, services);
    const session: SyncSession = {context};
    services.sync = session;
    dispatch(statusUpdated({owner}));
    let cursor: string | undefined;
    try {
      cursor = await services.lockSyncStorage(() => loadStoredData(context));
    } catch {
      context.dispatch(statusUpdated({loadState: 'failed'}));
      return;
    }
    if (context.isRunning()) {
      session.engine = startSyncEngine(context, services, cursor);
      dispatch(statusUpdated({loadState: 'loaded'}));
    }
  };
}

/** Reads storage again and reconnects, after a failed read or a crashed screen. */
export function restartSync(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sync}) =>
    sync ? dispatch(startSync(sync.context.owner)) : undefined;
}

async function removeOwnerKeys(
  storage: KeyValueStorage,
  ownerKey: string,
  shouldEraseUnsentWork: boolean,
): Promise<void> {
  const {cache, ...unsentPrefixes} = getKeyPrefixes(ownerKey);
  const allKeys = await storage.getAllKeys();
  await removeCacheKeys(storage, filterKeys(allKeys, cache));
  if (shouldEraseUnsentWork) {
    await storage.removeMany(
      Object.values(unsentPrefixes).flatMap(prefix => filterKeys(allKeys, prefix)),
    );
  }
}

export function eraseSyncData(
  ownerKey: string,
  shouldEraseUnsentWork: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform, lockSyncStorage}) => {
    try {
      await lockSyncStorage(() =>
        removeOwnerKeys(platform.storage, ownerKey, shouldEraseUnsentWork),
      );
    } catch {
      dispatch(storageWriteFailed());
    }
  };
}
