import {generateToken} from '../auth/secretTokens.ts';
import type {Database} from '../database/database.ts';
import {isTrackingExpired, type Order} from '../domain/index.ts';
import {selectOrders} from '../records/selectRecords.ts';

/** Returns the order's token, and creates it on first use. */
export async function ensureTrackingToken(database: Database, order: Order): Promise<string> {
  const {token} = await database
    .insertInto('tracking_links')
    .values({business_id: order.business_id, order_id: order.id, token: generateToken()})
    // An update that changes nothing makes `returning` yield the existing row.
    .onConflict(conflict =>
      conflict.columns(['business_id', 'order_id']).doUpdateSet({order_id: order.id}),
    )
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

/** Returns undefined for an unknown token and for an expired one alike. */
export async function findTrackedOrder(
  database: Database,
  token: string,
): Promise<Order | undefined> {
  const link = await database
    .selectFrom('tracking_links')
    .select(['business_id', 'order_id'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) {
    return undefined;
  }
  const order = await selectOrders(database)
    .where('business_id', '=', link.business_id)
    .where('id', '=', link.order_id)
    .executeTakeFirst();
  return order && !isTrackingExpired(order, Date.now()) ? order : undefined;
}
