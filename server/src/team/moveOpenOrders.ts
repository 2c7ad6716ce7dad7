import {applyPayloads, type BusinessTransaction} from '../changes/businessTransaction.ts';
import {DomainError} from '../domain/index.ts';

/** Shown in the order's timeline. */
const TRANSFER_REASON = 'The driver is no longer delivering';

/**
 * Moves a driver's open orders to the replacement, or for null to the dispatch board. Throws if
 * there are such orders and the caller has made no choice.
 */
export async function moveOpenOrders(
  transaction: BusinessTransaction,
  actingMemberId: string,
  driverId: string,
  replacementId: string | null | undefined,
): Promise<void> {
  const {database, businessId} = transaction;
  const orders = await database
    .selectFrom('orders')
    .select('id')
    .where('business_id', '=', businessId)
    .where('driver_member_id', '=', driverId)
    .where('closed_at', 'is', null)
    .execute();
  if (orders.length === 0) {
    return;
  }
  if (replacementId === undefined || replacementId === driverId) {
    throw new DomainError(
      'driver_has_open_orders',
      `replacement_driver_id must be another driver or null, because member ${driverId} has open orders`,
      {order_count: orders.length},
    );
  }
  const at = new Date().toISOString();
  const results = await applyPayloads(
    transaction,
    // A driver who leaves releases their own orders, which their role could not do otherwise.
    {business_id: businessId, member_id: actingMemberId, role: 'admin'},
    orders.map(({id}) => ({
      payload: {
        type: 'order.transfer',
        order_id: id,
        driver_member_id: replacementId,
        reason: TRANSFER_REASON,
      },
      at,
    })),
  );
  const refusal = results.find(result => result instanceof DomainError);
  if (refusal) {
    throw refusal;
  }
}
