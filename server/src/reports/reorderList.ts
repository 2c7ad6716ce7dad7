import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/database.ts';
import {addDays, SALES_RATE_DAY_COUNT, type Business, type Product} from '../domain/index.ts';
import {buildPeriod, getHourStart, getZonedDay} from './periods.ts';
import {buildProductSales} from './productSales.ts';
import type {Period, ReorderItem, ReorderList} from './schemas.ts';

const MAX_ITEM_COUNT = 500;

type StockedProduct = Pick<Product, 'id' | 'name' | 'sku' | 'stock' | 'low_stock_threshold'>;

interface SalesRate {
  sold_qty: number;
  /** The days in which sold_qty was sold: fewer than SALES_RATE_DAY_COUNT for a newer product. */
  day_count: number;
}

const NO_SALES: SalesRate = {sold_qty: 0, day_count: SALES_RATE_DAY_COUNT};

/** Counts the days of `period` from the one that contains the time in `column`. */
function buildDayCount(column: string, period: Period, zone: string): RawBuilder<number> {
  const laterDayStarts = Array.from({length: SALES_RATE_DAY_COUNT - 1}, (_, index) =>
    getHourStart(addDays(period.first_day, index + 1), 0, zone),
  );
  return sql`${SALES_RATE_DAY_COUNT} - width_bucket(${sql.ref(column)}, ${laterDayStarts}::timestamptz[])`;
}

/** Measures each rate from the product's first sale in `period`, which makes it an upper bound. */
async function readMaxSalesRates(
  database: Database,
  business: Business,
  period: Period,
): Promise<Map<string, SalesRate>> {
  const dayCount = buildDayCount('first_sold_at', period, business.time_zone);
  const rows = await database
    .selectFrom(await buildProductSales(database, business.id, period))
    .select(['product_id', 'sold_qty', dayCount.as('day_count')])
    .execute();
  return new Map(rows.map(row => [row.product_id, row]));
}

/** Counts the days of `period` since each product's first stock movement. */
async function readStockedDayCounts(
  database: Database,
  business: Business,
  period: Period,
  productIds: string[],
): Promise<Map<string, number>> {
  const {rows} = await sql<{id: string; day_count: number}>`
    select product.id, ${buildDayCount('at', period, business.time_zone)} as day_count
    from unnest(${productIds}::uuid[]) product (id), lateral (
      select at from stock_movements where business_id = ${business.id} and product_id = product.id
      order by position limit 1) first_movement
  `.execute(database);
  return new Map(rows.map(row => [row.id, row.day_count]));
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
  const last_day = getZonedDay(new Date().toISOString(), business.time_zone);
  const first_day = addDays(last_day, 1 - SALES_RATE_DAY_COUNT);
  const period = buildPeriod({first_day, last_day}, business.time_zone);
  const [maxRates, products] = await Promise.all([
    readMaxSalesRates(database, business, period),
    database
      .selectFrom('products')
      .select(['id', 'name', 'sku', 'stock', 'low_stock_threshold'])
      .where('business_id', '=', business.id)
      .where('is_stock_tracked', '=', true)
      .where('is_archived', '=', false)
      .execute(),
  ]);
  // Only these products can be listed, so only their first movements are looked up.
  const candidates = products
    .map(product => ({product, rate: maxRates.get(product.id) ?? NO_SALES}))
    .filter(({product, rate}) => buildReorderItem(product, rate, coverDayCount).reorder_qty > 0);
  const candidateIds = candidates.map(({product}) => product.id);
  const stockedDayCounts = await readStockedDayCounts(database, business, period, candidateIds);

  const items = candidates
    .map(({product, rate}) => {
      const day_count = Math.max(rate.day_count, stockedDayCounts.get(product.id) ?? 0);
      return buildReorderItem(product, {...rate, day_count}, coverDayCount);
    })
    .filter(item => item.reorder_qty > 0)
    .sort(compareByUrgency);
  return {items: items.slice(0, MAX_ITEM_COUNT), total_count: items.length};
}
