import {CLOSED_RECORD_RETENTION_DAYS, MS_PER_DAY} from '../../domain';
import {getSubjectId} from '../changes/pendingChange';
import type {StateWithSync} from '../state/syncReducer';

/** Lists the closed orders and audits that have left the cache window and have no queued change. */
export function listExpiredIds({sync}: StateWithSync, timeMs: number): string[] {
  const orders = sync.records.orders.toArray();
  const closedRecords = [
    ...orders.filter(order => !order.needs_unpacking && order.alert === null),
    ...sync.records.audits.toArray(),
  ].flatMap(({id, closed_at}) => (closed_at === null ? [] : [{id, closed_at}]));
  // The newest server timestamp bounds the present, so a phone clock that runs ahead evicts nothing.
  const newestClosedAt = closedRecords.reduce(
    (newest, {closed_at}) => (closed_at > newest ? closed_at : newest),
    new Date(0).toISOString(),
  );
  const presentMs = Math.min(timeMs, Date.parse(newestClosedAt));
  const cutoff = new Date(presentMs - CLOSED_RECORD_RETENTION_DAYS * MS_PER_DAY).toISOString();
  const queuedIds = new Set(sync.queue.changes.toArray().map(({payload}) => getSubjectId(payload)));
  return closedRecords
    .filter(({id, closed_at}) => closed_at < cutoff && !queuedIds.has(id))
    .map(({id}) => id);
}

/** Lists the open orders that are no longer this driver's. A closed order keeps its driver. */
export function listUnassignedIds({sync}: StateWithSync, assignedOrderIds: string[]): string[] {
  const assignedIds = new Set(assignedOrderIds);
  return sync.records.orders
    .toArray()
    .filter(({id, closed_at}) => closed_at === null && !assignedIds.has(id))
    .map(({id}) => id);
}
