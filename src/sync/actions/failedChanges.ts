// The actions of "Needs attention". Each ignores the ids of changes that do not allow it.
import {convertToApiError, type ApiError} from '../../services/apiError';
import type {AppThunk} from '../../store';
import {dependsOnRejected, listDependants} from '../changes/dependants';
import {markForRetry} from '../changes/outcomes';
import {needsAttention, type PendingChange} from '../changes/pendingChange';
import {createQueueDraft, type QueueDraft} from '../changes/queueDraft';
import {removeChanges, updateQueue} from '../changes/updateQueue';
import {requireSyncEngine} from '../lifecycle';
import {selectFailedChanges} from '../selectors/queueSelectors';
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
      listFailedChanges(state, ids).filter(canRetry).map(markForRetry),
    );
    void syncNow();
  };
}

/** The change keeps its time, which reports and audits rely on, and takes the latest version. */
function rebuildChange(draft: QueueDraft, change: PendingChange): PendingChange {
  const {payload} = change;
  try {
    return draft.addChange(
      'version' in payload ? {...payload, version: undefined} : payload,
      change,
    );
  } catch (error) {
    return {...change, outcome: {status: 'rejected', error: convertToApiError(error)}};
  }
}

/**
 * Skips the dependants of an edit that is still refused. Those of a refused transition need no such
 * guard: the status flow accepts them only if another device has made that transition.
 */
function rebuildChanges(draft: QueueDraft, changes: PendingChange[]): PendingChange[] {
  const skippedChanges = new Set<PendingChange>();
  const rebuiltChanges: PendingChange[] = [];
  for (const change of changes) {
    if (skippedChanges.has(change)) {
      continue;
    }
    const rebuilt = rebuildChange(draft, change);
    rebuiltChanges.push(rebuilt);
    if (needsAttention(rebuilt) && change.payload.type === 'order.update') {
      listDependants(change, changes, dependsOnRejected).forEach(later =>
        skippedChanges.add(later),
      );
    }
  }
  return rebuiltChanges;
}

/** Queues rejected changes under new ids. Resolves to the first refusal, if a rule still fails. */
export function applyChangesAgain(ids: string[]): AppThunk<Promise<ApiError | undefined>> {
  return async (_dispatch, _getState, services) => {
    const {context, requestSync} = requireSyncEngine(services);
    const changes = await updateQueue(context, state =>
      rebuildChanges(
        createQueueDraft(context),
        listFailedChanges(state, ids).filter(canApplyAgain),
      ),
    );
    requestSync();
    return changes.map(({outcome}) => outcome).find(outcome => outcome.status === 'rejected')
      ?.error;
  };
}

export function discardChanges(ids: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const {context} = requireSyncEngine(services);
    await context.lockQueue(() => {
      const changes = listFailedChanges(context.getState(), ids).filter(canDiscard);
      return removeChanges(
        context,
        changes.map(({id}) => id),
      );
    });
  };
}
