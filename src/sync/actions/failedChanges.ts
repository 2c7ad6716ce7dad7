// The actions of "Needs attention". Each ignores the ids of changes that do not allow it.
import {toApiError, type ApiError} from '../../services/apiError';
import {getTimestamp} from '../../services/clock';
import type {AppThunk} from '../../store';
import type {PendingChange} from '../changes/pendingChange';
import {createQueueDraft, type QueueDraft} from '../changes/queueDraft';
import {updateQueue} from '../changes/updateQueue';
import {requireSyncEngine} from '../lifecycle';
import {selectFailedChanges} from '../selectors/queueSelectors';
import {changesRemoved} from '../state/queueSlice';
import type {StateWithSync} from '../state/syncReducer';

export function canRetry({outcome}: PendingChange): boolean {
  return outcome.status === 'unanswered';
}

export function canApplyAgain({outcome}: PendingChange): boolean {
  return outcome.status === 'rejected' && outcome.error.code !== 'forbidden';
}

/** A change that may have been applied cannot be discarded: the user would enter it a second time. */
export function canDiscard({outcome}: PendingChange): boolean {
  return outcome.status === 'rejected' || (outcome.status === 'unanswered' && outcome.is_deferred);
}

function listFailedChanges(state: StateWithSync, ids: string[]): PendingChange[] {
  const idSet = new Set(ids);
  return selectFailedChanges(state).filter(({id}) => idSet.has(id));
}

/** Sends unanswered changes again, with the same ids and in their original order. */
export function retryChanges(ids: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const {context, syncNow} = requireSyncEngine(services);
    await updateQueue(context, state =>
      listFailedChanges(state, ids)
        .filter(canRetry)
        .map(change => ({...change, attempts: 0, outcome: {status: 'waiting'}})),
    );
    void syncNow();
  };
}

/** An edit or transition happens anew on the latest order; a scan or payment keeps its time. */
function rebuildChange(draft: QueueDraft, change: PendingChange, now: string): PendingChange {
  const {id, payload} = change;
  try {
    return 'version' in payload
      ? draft.addChange({...payload, version: undefined}, {id, created_at: now})
      : draft.addChange(payload, change);
  } catch (error) {
    return {...change, outcome: {status: 'rejected', error: toApiError(error)}};
  }
}

/** Queues rejected changes under new ids. Resolves to the first refusal, if a rule still objects. */
export function applyChangesAgain(ids: string[]): AppThunk<Promise<ApiError | undefined>> {
  return async (_dispatch, _getState, services) => {
    const {context, requestSync} = requireSyncEngine(services);
    const changes = await updateQueue(context, state => {
      const draft = createQueueDraft(context);
      return listFailedChanges(state, ids)
        .filter(canApplyAgain)
        .map(change => rebuildChange(draft, change, getTimestamp(context.clock)));
    });
    requestSync();
    return changes.map(({outcome}) => outcome).find(outcome => outcome.status === 'rejected')
      ?.error;
  };
}

export function discardChanges(ids: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const {lockQueue, getState, dispatch, queueStorage} = requireSyncEngine(services).context;
    await lockQueue(async () => {
      const discardedIds = listFailedChanges(getState(), ids)
        .filter(canDiscard)
        .map(({id}) => id);
      await queueStorage.remove(discardedIds);
      dispatch(changesRemoved(discardedIds));
    });
  };
}
