import {baseApi} from '../../services/baseApi';
import type {StoreServices} from '../../store';
import {buildLookupIndexes} from '../selectors/productLookup';
import {selectConnection} from '../selectors/statusSelectors';
import {changesSaved, photosSaved} from '../state/queueSlice';
import {cacheLoaded} from '../state/recordsSlice';
import {statusUpdated} from '../state/statusSlice';
import {filterKeys} from '../storage/storageAccess';
import {createConnection} from './connection';
import {handleSocketEvent} from './events';
import {createPhotoUploader} from './photoUploader';
import {createPuller} from './pull';
import type {SyncContext} from './syncContext';
import {createSyncLoop, type SyncLoop} from './syncLoop';

/** Events can be lost while the socket stays connected. */
const POLL_INTERVAL_MS = 30_000;
/** Keeps the JavaScript thread free while the first screen renders. */
const INDEX_BUILD_DELAY_MS = 500;

export interface SyncEngine extends Pick<SyncLoop, 'requestSync' | 'syncNow'> {
  context: SyncContext;
}

/** Reads the owner's queue, photos and cache into the store, and returns the stored cursor. */
export async function loadStoredData(context: SyncContext): Promise<string | undefined> {
  const {storage, keyPrefixes, queueStorage, cacheStorage, dispatch} = context;
  const allKeys = await storage.getAllKeys();
  const {changes, unreadableCount} = await queueStorage.load(allKeys);
  const {records, checkpoint} = await cacheStorage.load(allKeys);
  const photoIds = filterKeys(allKeys, keyPrefixes.photo).map(key =>
    key.slice(keyPrefixes.photo.length),
  );
  dispatch(cacheLoaded(records));
  dispatch(changesSaved(changes));
  dispatch(photosSaved(photoIds.map(id => ({id, attempts: 0}))));
  dispatch(
    statusUpdated({
      lastSyncedAt: checkpoint?.synced_at ?? null,
      unreadableChangeCount: unreadableCount,
    }),
  );
  return checkpoint?.cursor;
}

/** Connects, and syncs on every trigger until the context stops. */
export function startSyncEngine(
  context: SyncContext,
  services: StoreServices,
  cursor: string | undefined,
): SyncEngine {
  const {clock, dispatch, getState} = context;
  const {appState, network} = services.platform;

  const connection = createConnection(context, services, {
    onConnect(wasOffline) {
      if (wasOffline) {
        loop.resetBackoff();
        dispatch(baseApi.internalActions.onOnline());
      }
      loop.requestSync();
    },
    onEvent: (name, payload) => handleSocketEvent(context, loop, name, payload),
  });
  const loop = createSyncLoop(context, {
    connection,
    puller: createPuller(context, cursor),
    onSynced: createPhotoUploader(context),
  });

  function pollServer(): void {
    cancelPoll = clock.startTimer(pollServer, POLL_INTERVAL_MS);
    if (appState.isForeground()) {
      loop.requestSync();
    }
  }

  /** Suspension or a network change usually breaks the socket, and its close event is late. */
  function resumeSync(): void {
    if (appState.isForeground()) {
      connection.reconnect();
      loop.resetBackoff();
      loop.requestSync();
    }
  }

  let cancelPoll = clock.startTimer(pollServer, POLL_INTERVAL_MS);
  context.onStop(() => cancelPoll());
  context.onStop(clock.startTimer(() => buildLookupIndexes(getState()), INDEX_BUILD_DELAY_MS));
  context.onStop(appState.subscribe(resumeSync));
  context.onStop(network.subscribe(resumeSync));
  context.onStop(connection.close);
  context.onStop(loop.resetBackoff);
  connection.reconnect();
  loop.requestSync();

  return {
    context,
    requestSync: loop.requestSync,
    syncNow() {
      if (selectConnection(getState()) === 'offline') {
        connection.reconnect();
      }
      return loop.syncNow();
    },
  };
}
