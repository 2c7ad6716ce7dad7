import {sql, type AliasedRawBuilder} from 'kysely';
import type {Database} from '../database/database.ts';
import {buildIntervalCondition, type TimeInterval} from '../database/expressions.ts';
import {UNSOLD_STATUSES} from '../domain/index.ts';

interface ProductSales {
  product_id: string;
  sold_qty: number;
  sales_cents: number;
  first_sold_at: string;
}

/** Builds the subquery `sales`, with one row for each product that was sold in `interval`. */
export async function buildProductSales(
  database: Database,
  businessId: string,
  interval: TimeInterval,
): Promise<AliasedRawBuilder<ProductSales, 'sales'>> {
  // PostgreSQL always hashes an array parameter, whereas the plan of a join to orders would depend
  // on statistics, which are stale after an import.
  const unsoldOrders = await database
    .selectFrom('orders')
    .select('id')
    .where('business_id', '=', businessId)
    .where(buildIntervalCondition('created_at', interval))
    .where('status', 'in', UNSOLD_STATUSES)
    .execute();
  return sql<ProductSales>`(
    select product_id,
      sum(qty - returned_qty) as sold_qty,
      sum((qty - returned_qty) * unit_price_cents)::bigint as sales_cents,
      min(ordered_at) as first_sold_at
    from order_lines
    where business_id = ${businessId} and ${buildIntervalCondition('ordered_at', interval)}
      and qty > returned_qty and order_id <> all(${unsoldOrders.map(order => order.id)}::uuid[])
    group by product_id
  )`.as('sales');
}
