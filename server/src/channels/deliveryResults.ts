import type {Database} from '../database/database.ts';
import {MAX_CODE_LENGTH, MAX_TEXT_LENGTH, type DomainError} from '../domain/index.ts';
import type {ConnectionKey} from './deliveries.ts';
import {isActiveState, type IncomingOrder} from './intake/incomingOrder.ts';
import type {OrderPlan} from './intake/planIncomingOrder.ts';
import {normalizeText, truncateText} from './intake/text.ts';
import {deleteRejectedOrder, saveRejectedOrder} from './rejectedOrders.ts';
import {RejectionError} from './rejections.ts';
import type {ChannelDelivery} from './schemas.ts';

type DeliveryResult = Omit<ChannelDelivery, 'id' | 'received_at'>;

const UNREADABLE_REASON = 'Some of its details are missing or can’t be read.';

/** A draft or a repeat can be older than the rejected version, so neither resolves it. */
function resolvesRejection({state}: IncomingOrder, {outcome}: OrderPlan): boolean {
  return state !== 'draft' && outcome !== 'unchanged';
}

/** Updates the order's entry among the rejected orders, and returns the delivery's result. */
export async function acceptDelivery(
  database: Database,
  connection: ConnectionKey,
  incoming: IncomingOrder,
  plan: OrderPlan,
): Promise<DeliveryResult> {
  const {external_id} = incoming;
  const content = incoming.content ?? plan.record.latest.content;
  const external_number = content?.external_number ?? external_id;
  if (plan.outcome === 'skipped' && isActiveState(incoming.state)) {
    await saveRejectedOrder(database, connection, {
      external_id,
      external_number,
      reason: plan.detail,
    });
  } else if (resolvesRejection(incoming, plan)) {
    await deleteRejectedOrder(database, connection.id, external_id);
  }
  return {
    outcome: plan.outcome,
    detail: [plan.detail, ...plan.warnings].join('\n'),
    external_number,
    order_id: plan.record.order_id,
  };
}

function parseIdentifier(value: unknown): string | null {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  return truncateText(normalizeText(String(value)), MAX_CODE_LENGTH) || null;
}

/**
 * Lists the order for a manager, and returns the delivery's result. `identifiers` come from a body
 * that failed validation, so they can be anything.
 */
export async function rejectDelivery(
  database: Database,
  connection: ConnectionKey,
  error: DomainError,
  identifiers: {id?: unknown; number?: unknown},
): Promise<DeliveryResult> {
  const external_id = parseIdentifier(identifiers.id);
  const external_number = parseIdentifier(identifiers.number) ?? external_id;
  const hasReason = error instanceof RejectionError;
  const reason = hasReason ? error.reason : UNREADABLE_REASON;
  if (external_id && external_number) {
    await saveRejectedOrder(database, connection, {external_id, external_number, reason});
  }
  const message = truncateText(normalizeText(error.message), MAX_TEXT_LENGTH);
  const detail = hasReason ? reason : `${reason}\nFor your developer: ${message}`;
  return {outcome: 'failed', detail, external_number, order_id: null};
}
