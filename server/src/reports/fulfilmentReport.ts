import {sql, type RawBuilder} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {Database} from '../database/database.ts';
import {buildCount, buildIntervalCondition, type Condition} from '../database/expressions.ts';
import type {Business} from '../domain/index.ts';
import {readBothPeriods} from './periods.ts';
import type {Comparison, FulfilmentReport, Period} from './schemas.ts';

type Duration = FulfilmentReport['current']['packed'];

function buildDuration(endColumn: string, condition: Condition = sql`true`): RawBuilder<Duration> {
  // Two phones supply the times, so their difference can be slightly negative.
  const seconds = sql`greatest(0, date_part('epoch', ${sql.ref(endColumn)} - created_at))`;
  return jsonBuildObject({
    order_count: buildCount(condition),
    median_seconds: sql<number | null>`round(
      percentile_cont(0.5) within group (order by ${seconds}) filter (where ${condition}))`,
  });
}

/** Measures the orders created in each period. A counter sale is never packed, so it is omitted. */
export function readFulfilmentReport(
  database: Database,
  business: Business,
  periods: Comparison<Period>,
): Promise<FulfilmentReport> {
  return readBothPeriods(periods, period =>
    database
      .selectFrom('orders')
      .select([
        buildDuration('packed_at').as('packed'),
        buildDuration('closed_at', sql`status = 'delivered'`).as('delivered'),
      ])
      .where('business_id', '=', business.id)
      .where(buildIntervalCondition('created_at', period))
      .where('packed_at', 'is not', null)
      .executeTakeFirstOrThrow(),
  );
}
