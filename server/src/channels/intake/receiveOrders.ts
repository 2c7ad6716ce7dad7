import {sql} from 'kysely';
import type {BusinessTransaction} from '../../changes/businessTransaction.ts';
import type {Database} from '../../database/database.ts';
import type {Order} from '../../domain/index.ts';
import {selectOrders} from '../../records/selectRecords.ts';
import {applyPlannedChanges} from './applyPlannedChanges.ts';
import type {IncomingOrder} from './incomingOrder.ts';
import {loadIntakeRecords, saveIntakeRecords} from './intakeRecords.ts';
import {planIncomingOrder, type OrderPlan} from './planIncomingOrder.ts';
import {
  loadProductFinder,
  planNewProducts,
  saveMatches,
  type NewProductsPlan,
} from './productMatches.ts';
import {getMatchKey, type ProductFinder} from './resolveContent.ts';

export interface Intake {
  /** The namespace of the orders' external ids, which must be distinct. */
  source: string;
  currency: string;
  orders: IncomingOrder[];
  /** Null for a sales channel. */
  memberId: string | null;
  /** Selects the unknown products to create. The orders of any others wait to be matched. */
  shouldCreateProduct?: (matchKey: string) => boolean;
}

async function loadOrders(
  database: Database,
  businessId: string,
  orderIds: string[],
): Promise<Order[]> {
  if (orderIds.length === 0) {
    return [];
  }
  return selectOrders(database)
    .where('business_id', '=', businessId)
    .where('id', '=', sql<string>`any(${orderIds})`)
    .execute();
}

/** Returns one plan for each order, and writes nothing. */
export async function planOrders(
  database: Database,
  businessId: string,
  {source, currency, orders, shouldCreateProduct}: Intake,
): Promise<{plans: OrderPlan[]; newProducts: NewProductsPlan}> {
  const records = await loadIntakeRecords(
    database,
    businessId,
    source,
    orders.map(order => order.external_id),
  );
  const existingOrders = await loadOrders(
    database,
    businessId,
    [...records.values()].flatMap(record => record.order_id ?? []),
  );
  const finder = await loadProductFinder(
    database,
    businessId,
    orders.flatMap(order => order.content?.lines ?? []),
  );
  const now = new Date().toISOString();

  function planEachOrder(findProduct: ProductFinder): OrderPlan[] {
    return orders.map(incoming => {
      const record = records.get(incoming.external_id);
      const order = existingOrders.find(({id}) => id === record?.order_id);
      return planIncomingOrder(incoming, {currency, now, findProduct, record, order});
    });
  }

  const plans = planEachOrder(finder.findProduct);
  const newProducts = planNewProducts(
    plans
      .flatMap(plan => plan.record.unmatched_lines ?? [])
      .filter(line => shouldCreateProduct?.(line.match_key)),
    finder.lookup,
  );
  if (newProducts.productsByMatchKey.size === 0) {
    return {plans, newProducts};
  }
  return {
    plans: planEachOrder(
      line => finder.findProduct(line) ?? newProducts.productsByMatchKey.get(getMatchKey(line)),
    ),
    newProducts,
  };
}

/** Plans and applies the orders, and returns one plan for each. */
export async function receiveOrders(
  transaction: BusinessTransaction,
  intake: Intake,
): Promise<OrderPlan[]> {
  const {database, businessId} = transaction;
  const {plans, newProducts} = await planOrders(database, businessId, intake);
  await applyPlannedChanges(
    transaction,
    intake.memberId,
    [newProducts, ...plans].flatMap(plan => plan.changes),
  );
  await saveMatches(database, businessId, newProducts.productsByMatchKey);
  await saveIntakeRecords(
    database,
    businessId,
    intake.source,
    plans.map(plan => plan.record),
  );
  transaction.changedRecords.hasIntakeChanged = true;
  return plans;
}

/** Receives one order from a sales channel. */
export async function receiveChannelOrder(
  transaction: BusinessTransaction,
  source: string,
  currency: string,
  order: IncomingOrder,
): Promise<OrderPlan> {
  const [plan] = await receiveOrders(transaction, {
    source,
    currency,
    orders: [order],
    memberId: null,
  });
  if (!plan) {
    throw new Error(`Order ${order.external_id} has no plan`);
  }
  return plan;
}
