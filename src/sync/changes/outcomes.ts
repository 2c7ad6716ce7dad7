// Pure functions from a server answer to the queue entries that it changes.
import {v4 as createUuid} from 'uuid';

import type {Order} from '../../domain';
import type {ApiError} from '../../services/apiError';
import type {ChangeResult} from '../../services/generatedApi';
import {dependsOnRejected, dependsOnUnanswered, listDependants} from './dependants';
import {getOrderFingerprint} from './orderFingerprint';
import type {ChangeOutcome, PendingChange} from './pendingChange';

export const MAX_ATTEMPT_COUNT = 5;

const DEPENDENCY_ERROR: ApiError = {
  code: 'dependency_failed',
  message: 'An earlier change to the same record was rejected',
};

function toOutcome({status, sync_version, error}: ChangeResult): ChangeOutcome | undefined {
  if (status === 'applied' && sync_version !== undefined) {
    return {status, sync_version};
  }
  return status === 'rejected' && error ? {status, error} : undefined;
}

/** Gives each answered change its outcome, and rejects the dependants of the rejected ones. */
export function applyResults(waiting: PendingChange[], results: ChangeResult[]): PendingChange[] {
  const outcomes = new Map(results.map(result => [result.id, toOutcome(result)]));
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

/**
 * Replaces a conflicting transition in place if `latest` is unchanged in what it relied on. Its
 * successor keeps its outdated version, so that it conflicts in turn and is judged by itself.
 */
export function requeueTransition(
  waiting: PendingChange[],
  change: PendingChange,
  latest: Order,
): PendingChange[] | undefined {
  const {payload, order_fingerprint} = change;
  if (payload.type !== 'order.transition' || order_fingerprint !== getOrderFingerprint(latest)) {
    return undefined;
  }
  const change_id = createUuid();
  const successors = waiting
    .filter(later => later.depends_on_change_id === change.change_id)
    .map(later => ({...later, depends_on_change_id: change_id}));
  return [
    {...change, change_id, attempts: 0, payload: {...payload, version: latest.version}},
    ...successors,
  ];
}

/** Counts an attempt against `change`. The last one moves it and its dependants out of the way. */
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
