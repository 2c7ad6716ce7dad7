import {RequestError, toApiError, type ApiError} from '../../services/apiError';
import {applyResults, countAttempt, requeueTransition} from '../changes/outcomes';
import {needsAttention, type PendingChange} from '../changes/pendingChange';
import {updateQueue} from '../changes/updateQueue';
import {selectWaitingChanges} from '../selectors/queueSelectors';
import {recordsReceived} from '../state/recordsSlice';
import {changeFailed} from '../state/syncActions';
import type {Connection} from './connection';
import {countsAsAttempt} from './requestErrors';
import {sendChanges, type SentChangeResult} from './sendChanges';
import type {SyncContext} from './syncContext';

async function recordAttempt(context: SyncContext, change: PendingChange, error: ApiError) {
  // `internal_error` is a direct call's form of `deferred`: the server rolled the change back.
  const isDeferred = error.code === 'internal_error';
  const updates = await updateQueue(context, state =>
    countAttempt(selectWaitingChanges(state), change, isDeferred),
  );
  if (updates.some(needsAttention)) {
    context.dispatch(changeFailed({code: 'attempts_exhausted', message: error.message}));
  }
}

async function recordResults(
  context: SyncContext,
  first: PendingChange,
  results: SentChangeResult[],
) {
  const latestOrder = results.find(({error}) => error?.code === 'version_conflict')?.order;
  await updateQueue(context, state => {
    const waiting = selectWaitingChanges(state);
    const requeued = latestOrder && requeueTransition(waiting, first, latestOrder);
    return requeued ?? applyResults(waiting, results);
  });
  if (latestOrder) {
    context.dispatch(recordsReceived({orders: [latestOrder]}));
  }
  const rejection = results.find(({status}) => status === 'rejected')?.error;
  if (rejection) {
    context.dispatch(changeFailed(rejection));
  }
}

/** Sends the queue in order. Resolves only when every waiting change has a stored result. */
export async function pushChanges(context: SyncContext, connection: Connection): Promise<void> {
  for (;;) {
    const waiting = selectWaitingChanges(context.getState());
    const [first] = waiting;
    if (!first) {
      return;
    }
    const wasConnected = connection.isConnected();
    try {
      const results = await sendChanges(context, first, waiting);
      await recordResults(context, first, results);
      if (!results.some(({id, status}) => id === first.change_id && status !== 'deferred')) {
        throw new RequestError({
          code: 'internal_error',
          message: `${first.change_id} was deferred`,
        });
      }
    } catch (error) {
      if (countsAsAttempt(error) && wasConnected && connection.isConnected()) {
        await recordAttempt(context, first, toApiError(error));
      }
      throw error;
    }
  }
}
