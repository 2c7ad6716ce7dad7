import type {Database} from '../database/database.ts';
import {buildCount} from '../database/expressions.ts';
import type {Business} from '../domain/index.ts';
import {buildActivity, type ActivityType} from '../orders/orderActivity.ts';
import {selectMembers} from '../records/selectRecords.ts';
import {readBothPeriods} from './periods.ts';
import type {Comparison, DriverReport, Period} from './schemas.ts';

async function countByMember(
  database: Database,
  businessId: string,
  type: ActivityType,
  period: Period,
): Promise<Map<string | null, number>> {
  const rows = await database
    .selectFrom(buildActivity(type, businessId, period))
    .select(['member_id', buildCount().as('count')])
    .groupBy('member_id')
    .execute();
  return new Map(rows.map(row => [row.member_id, row.count]));
}

/** Lists the drivers with a delivery or a failure in either period, most deliveries first. */
export async function readDriverReport(
  database: Database,
  business: Business,
  periods: Comparison<Period>,
): Promise<DriverReport> {
  const {current, previous} = await readBothPeriods(periods, async period => ({
    deliveries: await countByMember(database, business.id, 'delivery', period),
    failures: await countByMember(database, business.id, 'failure', period),
  }));
  const members = await selectMembers(database)
    .where('business_id', '=', business.id)
    .orderBy('name')
    .execute();

  const drivers = members
    .filter(({id}) =>
      [current, previous].some(({deliveries, failures}) => deliveries.has(id) || failures.has(id)),
    )
    .map(({id, name}) => ({
      member_id: id,
      name,
      current: {
        delivery_count: current.deliveries.get(id) ?? 0,
        failure_count: current.failures.get(id) ?? 0,
      },
      previous: {
        delivery_count: previous.deliveries.get(id) ?? 0,
        failure_count: previous.failures.get(id) ?? 0,
      },
    }))
    .sort((left, right) => right.current.delivery_count - left.current.delivery_count);
  return {drivers};
}
