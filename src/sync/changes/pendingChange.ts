import type {ChangeEffects, ChangePayload, QueuedChangeType} from '../../domain';
import type {ApiError} from '../../services/apiError';

export type QueuedPayload = ChangePayload<QueuedChangeType>;
export type PredictedEffects = Omit<ChangeEffects, 'ledger'>;

export type ChangeOutcome =
  /** `is_retried` marks a change that was `unanswered` before. */
  | {status: 'waiting'; is_retried?: boolean}
  /** Stays in the queue until a pull has delivered the records that it changed. */
  | {status: 'applied'; sync_version: number}
  | {status: 'rejected'; error: ApiError}
  /** Out of attempts. It may have been applied, unless the server answered `deferred`. */
  | {status: 'unanswered'; is_deferred: boolean};

export interface PendingChange {
  /** The queue entry and its storage key. Constant, so that replacing a change is one write. */
  id: string;
  /** The id by which the server deduplicates. */
  change_id: string;
  /** The position in the queue. */
  sequence: number;
  payload: QueuedPayload;
  created_at: string;
  depends_on_change_id?: string;
  attempts: number;
  outcome: ChangeOutcome;
  effects: PredictedEffects;
  /** For a transition: getOrderFingerprint of the order that the user saw. */
  order_fingerprint?: string;
  /** Names the order on the Sync screen after it has left the phone. */
  order_number?: number | null;
  /** The persisted draft that this change saves, so that a stale copy of it can be recognised. */
  draft_id?: string;
}

export function isWaiting({outcome}: PendingChange): boolean {
  return outcome.status === 'waiting';
}

export function needsAttention({outcome}: PendingChange): boolean {
  return outcome.status === 'rejected' || outcome.status === 'unanswered';
}

/** Whether the queue has continued without this change's result, so that a record may contain it. */
export function isIndeterminate({outcome}: PendingChange): boolean {
  return outcome.status === 'waiting'
    ? outcome.is_retried === true
    : outcome.status === 'unanswered';
}

/** Returns the id of the order, audit, product or driver that the change is about. */
export function getSubjectId(payload: QueuedPayload): string {
  if ('order_id' in payload) {
    return payload.order_id;
  }
  if ('audit_id' in payload) {
    return payload.audit_id;
  }
  return 'product_id' in payload ? payload.product_id : payload.driver_member_id;
}

export function isCountOf(payload: QueuedPayload, auditId: string): boolean {
  const isCount =
    payload.type === 'audit.count' ||
    payload.type === 'audit.count_zero' ||
    payload.type === 'audit.reset_count';
  return isCount && payload.audit_id === auditId;
}
