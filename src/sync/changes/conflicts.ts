// The version conflicts that the queue resolves without the user.
import {v4 as createUuid} from 'uuid';

import type {Order, OrderStatus} from '../../domain';
import {getOrderFingerprint} from './orderFingerprint';
import type {PendingChange} from './pendingChange';

/** A transition to one of these carries no reason, override or tracking number. */
const STATUSES_WITHOUT_INPUT: OrderStatus[] = ['confirmed', 'packing', 'out_for_delivery'];

interface ConflictResolution {
  updates: PendingChange[];
  removedIds: string[];
}

/** A successor keeps its predicted version. If that is outdated, it conflicts and is resolved in turn. */
function redirectSuccessors(
  waiting: PendingChange[],
  change: PendingChange,
  depends_on_change_id: string | undefined,
): PendingChange[] {
  return waiting
    .filter(later => later.depends_on_change_id === change.change_id)
    .map(later => ({...later, depends_on_change_id}));
}

/**
 * Drops a conflicting transition that another device has already made, or replaces it in place if
 * `latest` is unchanged in what it relied on. Returns undefined when the user has to decide.
 */
export function resolveConflict(
  waiting: PendingChange[],
  change: PendingChange,
  latest: Order,
): ConflictResolution | undefined {
  const {payload} = change;
  if (payload.type !== 'order.transition') {
    return undefined;
  }
  if (payload.to_status === latest.status && STATUSES_WITHOUT_INPUT.includes(latest.status)) {
    const updates = redirectSuccessors(waiting, change, change.depends_on_change_id);
    return {updates, removedIds: [change.id]};
  }
  if (change.order_fingerprint !== getOrderFingerprint(latest)) {
    return undefined;
  }
  const change_id = createUuid();
  const requeued = {
    ...change,
    change_id,
    attempts: 0,
    payload: {...payload, version: latest.version},
  };
  return {updates: [requeued, ...redirectSuccessors(waiting, change, change_id)], removedIds: []};
}
