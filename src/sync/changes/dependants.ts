import {getSubjectId, isCountOf, type PendingChange, type QueuedPayload} from './pendingChange';

type DependencyTest = (later: PendingChange, failed: PendingChange) => boolean;

/** Whether `later` cannot take effect once `failed` has been rejected. */
export function dependsOnRejected(later: PendingChange, failed: PendingChange): boolean {
  return (
    later.depends_on_change_id === failed.change_id ||
    (later.payload.type === 'audit.apply' && isCountOf(failed.payload, later.payload.audit_id))
  );
}

function listProductIds(payload: QueuedPayload): string[] {
  if (payload.type === 'order.create') {
    return payload.lines.map(line => line.product_id);
  }
  if (payload.type === 'order.update') {
    return (payload.changed_lines ?? []).map(line => line.product_id);
  }
  if (payload.type === 'audit.count_zero') {
    return payload.product_ids;
  }
  return 'product_id' in payload ? [payload.product_id] : [];
}

/** Whether `later` must wait for `failed`, so that Retry sends the two in their original order. */
export function dependsOnUnanswered(
  later: Pick<PendingChange, 'payload'>,
  {payload}: PendingChange,
): boolean {
  return (
    getSubjectId(later.payload) === getSubjectId(payload) ||
    (payload.type === 'product.create' &&
      listProductIds(later.payload).includes(payload.product_id))
  );
}

/** Lists the changes of `candidates`, in queue order, that depend on `failed` directly or not. */
export function listDependants(
  failed: PendingChange,
  candidates: PendingChange[],
  dependsOn: DependencyTest,
): PendingChange[] {
  const chain = [failed];
  for (const change of candidates) {
    if (change.sequence > failed.sequence && chain.some(earlier => dependsOn(change, earlier))) {
      chain.push(change);
    }
  }
  return chain.slice(1);
}
