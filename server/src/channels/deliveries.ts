import type {Database} from '../database/database.ts';
import {MAX_CODE_LENGTH, MAX_TEXT_LENGTH, type DomainError} from '../domain/index.ts';
import type {IncomingOrder} from './intake/incomingOrder.ts';
import type {OrderPlan} from './intake/planIncomingOrder.ts';
import {normalizeText, truncateText} from './intake/text.ts';
import type {ChannelDelivery} from './schemas.ts';

const LISTED_DELIVERY_COUNT = 20;

export type DeliveryResult = Omit<ChannelDelivery, 'id' | 'received_at'>;

export function describeDelivery(incoming: IncomingOrder, plan: OrderPlan): DeliveryResult {
  return {
    outcome: plan.outcome,
    detail: [plan.detail, ...plan.warnings].join('\n'),
    external_number:
      (incoming.content ?? plan.record.latest.content)?.external_number ?? incoming.external_id,
    order_id: plan.record.order_id,
  };
}

/** `externalNumber` comes from a body that failed validation, so it can be anything. */
export function describeFailedDelivery(
  error: DomainError,
  externalNumber: unknown,
): DeliveryResult {
  return {
    outcome: 'failed',
    detail: truncateText(normalizeText(error.message), MAX_TEXT_LENGTH),
    external_number:
      typeof externalNumber === 'string'
        ? truncateText(normalizeText(externalNumber), MAX_CODE_LENGTH)
        : null,
    order_id: null,
  };
}

export function listLatestDeliveries(
  database: Database,
  connectionId: string,
): Promise<ChannelDelivery[]> {
  return database
    .selectFrom('channel_deliveries')
    .select(['id', 'outcome', 'detail', 'external_number', 'order_id', 'received_at'])
    .where('connection_id', '=', connectionId)
    .orderBy('received_at', 'desc')
    .limit(LISTED_DELIVERY_COUNT)
    .execute();
}
