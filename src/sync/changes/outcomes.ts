// Pure functions from a server answer to the queue entries that it changes.
import type {ApiError} from '../../services/apiError';
import type {ChangeResult} from '../../services/generatedApi';
import {dependsOnRejected, dependsOnUnanswered, listDependants} from './dependants';
import type {ChangeOutcome, PendingChange} from './pendingChange';

export const MAX_ATTEMPT_COUNT = 5;

const DEPENDENCY_ERROR: ApiError = {
  code: 'dependency_failed',
  message: 'An earlier change to the same record was rejected',
};

function convertToOutcome({status, sync_version, error}: ChangeResult): ChangeOutcome | undefined {
  if (status === 'applied' && sync_version !== undefined) {
    return {status, sync_version};
  }
  return status === 'rejected' && error ? {status, error} : undefined;
}

/** Gives each answered change its outcome, and rejects the dependants of the rejected ones. */
export function applyResults(waiting: PendingChange[], results: ChangeResult[]): PendingChange[] {
  const outcomes = new Map(results.map(result => [result.id, convertToOutcome(result)]));
  const unanswered = waiting.filter(change => !outcomes.get(change.change_id));
  const answered = waiting.flatMap(change => {
    const outcome = outcomes.get(change.change_id);
    return outcome ? [{...change, outcome}] : [];
  });
  const dependants = answered
    .filter(change => change.outcome.status === 'rejected')
    .flatMap(change => listDependants(change, unanswered, dependsOnRejected));
  const outcome: ChangeOutcome = {status: 'rejected', error: DEPENDENCY_ERROR};
  // Dependants are stored first: if a later batch is not written, its results are requested again.
  return [...[...new Set(dependants)].map(change => ({...change, outcome})), ...answered];
}

/** Counts an attempt against `change`. The last one marks it and its dependants `unanswered`. */
export function countAttempt(
  waiting: PendingChange[],
  change: PendingChange,
  is_deferred: boolean,
): PendingChange[] {
  const attempted = {...change, attempts: change.attempts + 1};
  if (attempted.attempts < MAX_ATTEMPT_COUNT) {
    return [attempted];
  }
  const outcome: ChangeOutcome = {status: 'unanswered', is_deferred};
  const dependants = listDependants(change, waiting, dependsOnUnanswered);
  return [...dependants.reverse(), attempted].map(entry => ({...entry, outcome}));
}

export function markForRetry(change: PendingChange): PendingChange {
  return {...change, attempts: 0, outcome: {status: 'waiting', is_retried: true}};
}

/** Marks the changes in `syncVersionsById` as applied, and retries those that they were blocking. */
export function resolveUnanswered(
  changes: PendingChange[],
  syncVersionsById: Map<string, number>,
): PendingChange[] {
  const unapplied = changes.filter(({change_id}) => !syncVersionsById.has(change_id));
  const applied = changes.flatMap((change): PendingChange[] => {
    const sync_version = syncVersionsById.get(change.change_id);
    return sync_version === undefined
      ? []
      : [{...change, outcome: {status: 'applied', sync_version}}];
  });
  const unblocked = applied
    .filter(({attempts}) => attempts >= MAX_ATTEMPT_COUNT)
    .flatMap(change => listDependants(change, unapplied, dependsOnUnanswered));
  return [...applied, ...unblocked.map(markForRetry)];
}
