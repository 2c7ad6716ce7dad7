import {RequestError} from '../../services/apiError';
import {resolveConflict} from '../changes/conflicts';
import {applyResults, countAttempt} from '../changes/outcomes';
import {needsAttention, type PendingChange} from '../changes/pendingChange';
import {removeChanges, saveChanges, updateQueue} from '../changes/updateQueue';
import {selectHasIndeterminateChanges, selectWaitingChanges} from '../selectors/queueSelectors';
import {recordsReceived} from '../state/recordsSlice';
import {changeFailed} from '../state/syncActions';
import type {Connection} from './connection';
import {countsAsAttempt} from './requestErrors';
import {sendChanges, type SentChangeResult} from './sendChanges';
import type {SyncContext} from './syncContext';

/** Resolves to true when that was the change's last attempt. */
async function recordAttempt(
  context: SyncContext,
  change: PendingChange,
  error: RequestError,
): Promise<boolean> {
  // `internal_error` is a direct call's form of `deferred`.
  const isDeferred = error.code === 'internal_error';
  const updates = await updateQueue(context, state =>
    countAttempt(selectWaitingChanges(state), change, isDeferred),
  );
  const isExhausted = updates.some(needsAttention);
  if (isExhausted) {
    context.dispatch(changeFailed({code: 'attempts_exhausted', message: error.message}));
  }
  return isExhausted;
}

/** Requires the queue lock. */
async function recordResults(
  context: SyncContext,
  first: PendingChange,
  results: SentChangeResult[],
): Promise<void> {
  const waiting = selectWaitingChanges(context.getState());
  const latestOrder = results.find(({error}) => error?.code === 'version_conflict')?.order;
  const resolution = latestOrder && resolveConflict(waiting, first, latestOrder);
  if (resolution) {
    await saveChanges(context, resolution.updates);
    await removeChanges(context, resolution.removedIds);
  } else {
    await saveChanges(context, applyResults(waiting, results));
  }
  if (latestOrder && !selectHasIndeterminateChanges(context.getState())) {
    context.dispatch(recordsReceived({orders: [latestOrder]}));
  }
  const rejection = results.find(({status}) => status === 'rejected')?.error;
  if (rejection) {
    context.dispatch(changeFailed(rejection));
  }
}

/** Makes one request, and rejects unless it gave `first` a result. */
async function pushNextRequest(context: SyncContext, first: PendingChange): Promise<void> {
  const results = await sendChanges(context, first, selectWaitingChanges(context.getState()));
  await context.lockQueue(() => recordResults(context, first, results));
  if (!results.some(({id, status}) => id === first.change_id && status !== 'deferred')) {
    throw new RequestError({code: 'internal_error', message: `${first.change_id} was deferred`});
  }
}

/** Sends the queue in order. Resolves only when no change is waiting. */
export async function pushChanges(context: SyncContext, connection: Connection): Promise<void> {
  for (;;) {
    const [first] = selectWaitingChanges(context.getState());
    if (!first) {
      return;
    }
    const wasConnected = connection.isConnected();
    try {
      await pushNextRequest(context, first);
    } catch (error) {
      if (!countsAsAttempt(error) || !wasConnected || !connection.isConnected()) {
        throw error;
      }
      const isExhausted = await recordAttempt(context, first, error);
      if (!isExhausted) {
        throw error;
      }
    }
  }
}
