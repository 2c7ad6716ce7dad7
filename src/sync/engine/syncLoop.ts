import {isConnectionError, convertToApiError, type ApiError} from '../../services/apiError';
import {buildLookupIndexes} from '../selectors/productLookup';
import {selectHasUnconfirmedChanges} from '../selectors/queueSelectors';
import {statusUpdated} from '../state/statusSlice';
import type {Connection} from './connection';
import type {Puller} from './pull';
import {pushChanges} from './push';
import {createRetryTimer} from './retryTimer';
import type {SyncContext} from './syncContext';

const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncLoop {
  /** Pushes and pulls as soon as the current run and any backoff have ended. */
  requestSync(): void;
  /** Skips the backoff. Resolves to the error that stopped the run, or null. */
  syncNow(): Promise<ApiError | null>;
  resetBackoff(): void;
  isDownloading(): boolean;
}

interface SyncLoopParts {
  connection: Connection;
  puller: Puller;
  onSynced(): void;
}

export function createSyncLoop(
  context: SyncContext,
  {connection, puller, onSynced}: SyncLoopParts,
): SyncLoop {
  const {clock, dispatch, getState, lockNetwork} = context;
  const retryTimer = createRetryTimer(clock, MAX_RETRY_DELAY_MS, requestSync);
  let isRequested = false;
  let isRunQueued = false;

  async function pushAndPullChanges(): Promise<void> {
    do {
      await pushChanges(context, connection);
      // The pull also serves every request made during the push.
      isRequested = false;
      await puller.pullRecords();
    } while (selectHasUnconfirmedChanges(getState()));
    buildLookupIndexes(getState());
  }

  function handleFailure(error: ApiError): void {
    dispatch(statusUpdated({syncError: error}));
    retryTimer.schedule();
    // A socket takes up to 45 s to detect a lost network, during which attempts would be counted.
    if (isConnectionError(error) && connection.isConnected()) {
      connection.reconnect();
    }
  }

  async function runSync(): Promise<ApiError | null> {
    try {
      await pushAndPullChanges();
      retryTimer.reset();
      dispatch(statusUpdated({syncError: null, hasStorageFailure: false}));
      onSynced();
      return null;
    } catch (thrown) {
      const error = convertToApiError(thrown);
      if (context.isRunning()) {
        handleFailure(error);
      }
      return error;
    }
  }

  function requestSync(): void {
    isRequested = true;
    if (isRunQueued) {
      return;
    }
    isRunQueued = true;
    void lockNetwork(async () => {
      isRunQueued = false;
      if (isRequested && !retryTimer.isScheduled()) {
        await runSync();
      }
    });
  }

  return {
    requestSync,
    syncNow: () => lockNetwork(runSync),
    resetBackoff: retryTimer.reset,
    isDownloading: puller.isDownloading,
  };
}
