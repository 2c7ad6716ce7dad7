import {sql} from 'kysely';
import type {Database} from '../database/database.ts';
import {addDays, SALES_RATE_DAY_COUNT, type Business, type Product} from '../domain/index.ts';
import {buildPeriod, getHourStart, getZonedDay} from './periods.ts';
import {buildProductSales} from './productSales.ts';
import type {ReorderItem, ReorderList} from './schemas.ts';

const MAX_ITEM_COUNT = 500;

type StockedProduct = Pick<Product, 'id' | 'name' | 'sku' | 'stock' | 'low_stock_threshold'>;

interface SalesRate {
  sold_qty: number;
  /** The days in which sold_qty was sold: fewer than SALES_RATE_DAY_COUNT for a newer product. */
  day_count: number;
}

const NO_SALES: SalesRate = {sold_qty: 0, day_count: SALES_RATE_DAY_COUNT};

async function readSalesRates(
  database: Database,
  {id: businessId, time_zone: zone}: Business,
): Promise<Map<string, SalesRate>> {
  const last_day = getZonedDay(new Date().toISOString(), zone);
  const first_day = addDays(last_day, 1 - SALES_RATE_DAY_COUNT);
  const laterDayStarts = Array.from({length: SALES_RATE_DAY_COUNT - 1}, (_, index) =>
    getHourStart(addDays(first_day, index + 1), 0, zone),
  );
  const firstStockedAt = sql`(
    select at from stock_movements
    where business_id = ${businessId} and product_id = sales.product_id
    order by position limit 1)`;
  const dayCount = sql<number>`${SALES_RATE_DAY_COUNT} - width_bucket(
    least(first_sold_at, ${firstStockedAt}), ${laterDayStarts}::timestamptz[])`;

  const period = buildPeriod({first_day, last_day}, zone);
  const rows = await database
    .selectFrom(await buildProductSales(database, businessId, period))
    .select(['product_id', 'sold_qty', dayCount.as('day_count')])
    .execute();
  return new Map(rows.map(row => [row.product_id, row]));
}

function buildReorderItem(
  {id, name, sku, stock, low_stock_threshold}: StockedProduct,
  {sold_qty, day_count}: SalesRate,
  coverDayCount: number,
): ReorderItem {
  const forecastQty = Math.ceil((sold_qty * coverDayCount) / day_count);
  return {
    product_id: id,
    name,
    sku,
    stock,
    daily_qty: sold_qty / day_count,
    days_left: sold_qty > 0 ? Math.floor((Math.max(stock, 0) * day_count) / sold_qty) : null,
    reorder_qty: Math.max(forecastQty, low_stock_threshold + 1) - stock,
  };
}

function compareByUrgency(left: ReorderItem, right: ReorderItem): number {
  return (
    (left.days_left ?? Number.MAX_SAFE_INTEGER) - (right.days_left ?? Number.MAX_SAFE_INTEGER) ||
    Number(left.stock > 0) - Number(right.stock > 0) ||
    right.daily_qty - left.daily_qty ||
    left.name.localeCompare(right.name)
  );
}

/** Lists the products that are low on stock or will run out within `coverDayCount` days. */
export async function readReorderList(
  database: Database,
  business: Business,
  coverDayCount: number,
): Promise<ReorderList> {
  const [rates, products] = await Promise.all([
    readSalesRates(database, business),
    database
      .selectFrom('products')
      .select(['id', 'name', 'sku', 'stock', 'low_stock_threshold'])
      .where('business_id', '=', business.id)
      .where('is_stock_tracked', '=', true)
      .where('is_archived', '=', false)
      .execute(),
  ]);
  const items = products
    .map(product => buildReorderItem(product, rates.get(product.id) ?? NO_SALES, coverDayCount))
    .filter(item => item.reorder_qty > 0)
    .sort(compareByUrgency);
  return {items: items.slice(0, MAX_ITEM_COUNT), total_count: items.length};
}
