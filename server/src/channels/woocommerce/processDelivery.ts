import type {NotNull} from 'kysely';
import {
  runBusinessTransaction,
  type BusinessTransaction,
} from '../../changes/businessTransaction.ts';
import type {ServerContext} from '../../context.ts';
import {parseJsonObject, type ConnectionKey} from '../deliveries.ts';
import {acceptDelivery, rejectDelivery} from '../deliveryResults.ts';
import {receiveChannelOrder} from '../intake/receiveOrders.ts';
import {publishIntakeUpdate} from '../publishIntakeUpdate.ts';
import {isInvalidDelivery} from '../rejections.ts';
import {assertOrderTopic, convertWebhook} from './convertWebhook.ts';

/**
 * Interprets a stored webhook. WooCommerce never retries and disables a failing webhook, so an
 * invalid order is recorded as failed, and an unexpected error leaves it for deliveryMaintenanceJob.
 */
export async function processDelivery(
  context: ServerContext,
  connection: ConnectionKey,
  deliveryId: string,
): Promise<void> {
  let body: Record<string, unknown> = {};

  async function applyDelivery(transaction: BusinessTransaction): Promise<void> {
    const delivery = await transaction.database
      .selectFrom('channel_deliveries')
      .innerJoin('businesses', 'businesses.id', 'business_id')
      .select(['source', 'topic', 'body', 'received_at', 'currency'])
      .where('channel_deliveries.id', '=', deliveryId)
      .where('outcome', '=', 'received')
      .$narrowType<{source: NotNull; topic: NotNull; body: NotNull}>()
      .executeTakeFirst();
    if (!delivery) {
      return;
    }
    const {source, topic, currency, received_at} = delivery;
    assertOrderTopic(topic);
    body = parseJsonObject(delivery.body);
    const incoming = convertWebhook(topic, body, currency, received_at);
    const plan = await receiveChannelOrder(transaction, source, currency, incoming);
    const result = await acceptDelivery(transaction.database, connection, incoming, plan);
    await transaction.database
      .updateTable('channel_deliveries')
      .set({...result, body: null})
      .where('id', '=', deliveryId)
      .execute();
  }

  try {
    await runBusinessTransaction(context, connection.business_id, applyDelivery);
  } catch (error) {
    if (!isInvalidDelivery(error)) {
      context.logger.error({err: error, deliveryId}, 'Webhook delivery failed');
      return;
    }
    const result = await rejectDelivery(context.database, connection, error, body);
    await context.database
      .updateTable('channel_deliveries')
      .set(result)
      .where('id', '=', deliveryId)
      .execute();
    publishIntakeUpdate(context, connection.business_id);
  }
}
