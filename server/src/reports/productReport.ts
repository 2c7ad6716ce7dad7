import {sql} from 'kysely';
import type {Database} from '../database/database.ts';
import type {Business} from '../domain/index.ts';
import {readBothPeriods} from './periods.ts';
import {buildProductSales} from './productSales.ts';
import type {Comparison, Period, ProductReport} from './schemas.ts';

const TOP_PRODUCT_COUNT = 20;

/** Lists the products with the highest sales in the current period. */
export async function readProductReport(
  database: Database,
  business: Business,
  periods: Comparison<Period>,
): Promise<ProductReport> {
  const sales = await readBothPeriods(periods, period =>
    buildProductSales(database, business.id, period),
  );
  const productName = sql<string>`(
    select name from products where business_id = ${business.id} and id = sales.product_id)`;
  const currentRows = await database
    .selectFrom(sales.current)
    .select(['product_id', 'sold_qty', 'sales_cents', productName.as('name')])
    .orderBy('sales_cents', 'desc')
    .orderBy('product_id')
    .limit(TOP_PRODUCT_COUNT)
    .execute();
  const previousRows = await database
    .selectFrom(sales.previous)
    .select(['product_id', 'sold_qty', 'sales_cents'])
    .where(sql<boolean>`product_id = any(${currentRows.map(row => row.product_id)}::uuid[])`)
    .execute();

  const products = currentRows.map(({product_id, name, ...current}) => {
    const {sold_qty = 0, sales_cents = 0} =
      previousRows.find(row => row.product_id === product_id) ?? {};
    return {product_id, name, current, previous: {sold_qty, sales_cents}};
  });
  return {products};
}
