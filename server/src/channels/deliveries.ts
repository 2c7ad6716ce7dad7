import type {Insertable} from 'kysely';
import type {ChannelDeliveries} from '../database/generatedSchema.ts';
import type {Database} from '../database/database.ts';
import {MAX_CODE_LENGTH, MAX_TEXT_LENGTH, DomainError} from '../domain/index.ts';
import type {IncomingOrder} from './intake/incomingOrder.ts';
import type {OrderPlan} from './intake/planIncomingOrder.ts';
import {normalizeText, truncateText} from './intake/text.ts';
import type {ChannelDelivery} from './schemas.ts';

export const MAX_DELIVERY_BYTES = 2 * 1024 * 1024;
const LISTED_DELIVERY_COUNT = 20;

export type DeliveryResult = Omit<ChannelDelivery, 'id' | 'received_at'>;

export function parseJsonObject(content: Buffer): Record<string, unknown> {
  try {
    return Object(JSON.parse(content.toString())) as Record<string, unknown>;
  } catch {
    throw new DomainError('validation_failed', 'Request body must be JSON');
  }
}

/** Whether the fault is in the delivery itself, so that trying it again cannot help. */
export function isInvalidDelivery(error: unknown): error is DomainError {
  return error instanceof DomainError && error.code === 'validation_failed';
}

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

export async function insertDelivery(
  database: Database,
  connection: {id: string; business_id: string},
  values: Partial<Insertable<ChannelDeliveries>>,
): Promise<string> {
  const {id} = await database
    .insertInto('channel_deliveries')
    .values({...values, business_id: connection.business_id, connection_id: connection.id})
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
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
