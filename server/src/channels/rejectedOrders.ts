import {sql} from 'kysely';
import type {Database} from '../database/database.ts';
import type {ConnectionKey} from './deliveries.ts';
import type {RejectedOrder} from './schemas.ts';

const MAX_LISTED_COUNT = 50;

/** A store sends an order many times, so a dismissed order returns only with another reason. */
export async function saveRejectedOrder(
  database: Database,
  {id, business_id}: ConnectionKey,
  order: {external_id: string; external_number: string; reason: string},
): Promise<void> {
  await database
    .insertInto('rejected_orders')
    .values({business_id, connection_id: id, ...order})
    .onConflict(conflict =>
      conflict.columns(['connection_id', 'external_id']).doUpdateSet({
        reason: order.reason,
        is_dismissed: sql`rejected_orders.is_dismissed and rejected_orders.reason = ${order.reason}`,
      }),
    )
    .execute();
}

export async function deleteRejectedOrder(
  database: Database,
  connectionId: string,
  externalId: string,
): Promise<void> {
  await database
    .deleteFrom('rejected_orders')
    .where('connection_id', '=', connectionId)
    .where('external_id', '=', externalId)
    .execute();
}

/** Returns the oldest ones that no manager has dismissed. */
export function listRejectedOrders(
  database: Database,
  businessId: string,
): Promise<RejectedOrder[]> {
  return database
    .selectFrom('rejected_orders')
    .innerJoin('channel_connections', 'channel_connections.id', 'connection_id')
    .select(['rejected_orders.id', 'name as connection_name', 'external_number', 'reason'])
    .where('rejected_orders.business_id', '=', businessId)
    .where(builder => builder.not(builder.ref('is_dismissed')))
    .orderBy('received_at')
    .limit(MAX_LISTED_COUNT)
    .execute();
}
