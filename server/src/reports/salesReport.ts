import {sql} from 'kysely';
import type {Database} from '../database/database.ts';
import {buildCount, buildIntervalCondition, buildSum} from '../database/expressions.ts';
import {
  addDays,
  countDays,
  DAYS_PER_WEEK,
  ORDER_CHANNELS,
  sumBy,
  type Business,
  type OrderChannel,
} from '../domain/index.ts';
import {getHourStart, readBothPeriods} from './periods.ts';
import type {Comparison, Period, SalesFigures, SalesReport} from './schemas.ts';

const HOURS_PER_DAY = 24;
const MAX_DAILY_INTERVAL_COUNT = 92;

type IntervalUnit = SalesReport['interval_unit'];

interface SalesRow extends SalesFigures {
  interval_index: number;
  channel: OrderChannel;
}

function chooseIntervalUnit({first_day, last_day}: Period): IntervalUnit {
  if (first_day === last_day) {
    return 'hour';
  }
  return countDays(first_day, last_day) <= MAX_DAILY_INTERVAL_COUNT ? 'day' : 'week';
}

/** Hours follow the wall clock, so a daylight-saving day also has 24 and aligns with any other. */
function listIntervalStarts(period: Period, unit: IntervalUnit, zone: string): string[] {
  const {first_day, last_day} = period;
  if (unit === 'hour') {
    return Array.from({length: HOURS_PER_DAY}, (_, hour) => getHourStart(first_day, hour, zone));
  }
  const step = unit === 'week' ? DAYS_PER_WEEK : 1;
  return Array.from({length: Math.ceil(countDays(first_day, last_day) / step)}, (_, index) =>
    getHourStart(addDays(first_day, index * step), 0, zone),
  );
}

function readSalesRows(
  database: Database,
  businessId: string,
  period: Period,
  intervalStarts: string[],
): Promise<SalesRow[]> {
  const intervalIndex = sql<number>`width_bucket(created_at, ${intervalStarts}::timestamptz[]) - 1`;
  return database
    .selectFrom('orders')
    .select([
      intervalIndex.as('interval_index'),
      'channel',
      buildSum('sales_cents').as('sales_cents'),
      buildCount().as('order_count'),
      buildCount(sql`status = 'new'`).as('new_order_count'),
    ])
    .where('business_id', '=', businessId)
    .where(buildIntervalCondition('created_at', period))
    .groupBy(['interval_index', 'channel'])
    .execute();
}

function sumRows(rows: SalesRow[]): SalesFigures {
  return {
    sales_cents: sumBy(rows, row => row.sales_cents),
    order_count: sumBy(rows, row => row.order_count),
    new_order_count: sumBy(rows, row => row.new_order_count),
  };
}

export async function readSalesReport(
  database: Database,
  business: Business,
  periods: Comparison<Period>,
): Promise<SalesReport> {
  const interval_unit = chooseIntervalUnit(periods.current);
  const {current, previous} = await readBothPeriods(periods, async period => {
    const starts = listIntervalStarts(period, interval_unit, business.time_zone);
    const rows = await readSalesRows(database, business.id, period, starts);
    const intervals = starts.map((starts_at, index) => ({
      starts_at,
      ends_at: starts[index + 1] ?? period.ends_at,
      ...sumRows(rows.filter(row => row.interval_index === index)),
    }));
    return {rows, sales: {period, totals: sumRows(rows), intervals}};
  });

  const channels = ORDER_CHANNELS.map(channel => ({
    channel,
    current: sumRows(current.rows.filter(row => row.channel === channel)),
    previous: sumRows(previous.rows.filter(row => row.channel === channel)),
  }))
    .filter(figures => figures.current.order_count + figures.previous.order_count > 0)
    .sort((left, right) => right.current.sales_cents - left.current.sales_cents);
  return {interval_unit, current: current.sales, previous: previous.sales, channels};
}
