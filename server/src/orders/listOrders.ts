import {sql} from 'kysely';
import {DateTime} from 'luxon';
import {z} from 'zod';
import type {MemberAuth} from '../auth/authenticate.ts';
import type {Database} from '../database/database.ts';
import {buildSubstringCondition, type Condition} from '../database/expressions.ts';
import {
  hasPermission,
  isClosedStatus,
  parseOrderSearch,
  UNSOLD_STATUSES,
  type Order,
} from '../domain/index.ts';
import {dateSchema, timestampSchema} from '../http/schemas.ts';
import {buildPage, parsePageCursor} from '../records/paging.ts';
import {readBusiness} from '../records/readRecords.ts';
import {selectOrders} from '../records/selectRecords.ts';
import {buildActivity} from './orderActivity.ts';
import type {OrderListQuery} from './orderListQuery.ts';

const orderKeySchema = z.object({created_at: timestampSchema, number: z.int32()});

function buildSearchCondition(search: string): Condition {
  const {text, isWordPrefix, labels} = parseOrderSearch(search);
  // Below three characters, the trigram index can find only the start of a word.
  const textCondition = isWordPrefix
    ? sql`search_text like ${`${text}%`} or search_text like ${`% ${text}%`}`
    : buildSubstringCondition('search_text', text);
  const labelConditions = labels.map(label =>
    'number' in label
      ? sql`number = ${label.number}`
      : sql`id between ${label.reference.padEnd(32, '0')} and ${label.reference.padEnd(32, 'F')}`,
  );
  return sql`(${sql.join([textCondition, ...labelConditions], sql` or `)})`;
}

async function buildTimeConditions(
  database: Database,
  businessId: string,
  {created_from, created_to}: OrderListQuery,
): Promise<Condition[]> {
  if (!created_from && !created_to) {
    return [];
  }
  const {time_zone: zone} = await readBusiness(database, businessId);
  const conditions: Condition[] = [];
  if (created_from) {
    conditions.push(sql`created_at >= ${DateTime.fromISO(created_from, {zone}).toJSDate()}`);
  }
  if (created_to) {
    const bound = DateTime.fromISO(created_to, {zone});
    const isDay = dateSchema.safeParse(created_to).success;
    conditions.push(
      sql`created_at < ${(isDay ? bound.plus({days: 1}).startOf('day') : bound).toJSDate()}`,
    );
  }
  return conditions;
}

function buildActivityConditions(
  database: Database,
  businessId: string,
  query: OrderListQuery,
): Condition[] {
  const {activity, activity_member_id: memberId, activity_method: method} = query;
  if (!activity) {
    return [];
  }
  const interval = {
    starts_at: query.activity_from ?? '-infinity',
    ends_at: query.activity_to ?? 'infinity',
  };
  const orderIds = database
    .selectFrom(buildActivity(activity, businessId, interval))
    .select('order_id')
    // An undefined value adds no condition, and null becomes `is null`.
    .where(builder => builder.and({member_id: memberId === 'none' ? null : memberId, method}));
  return [sql`id in ${orderIds}`];
}

function buildFilterConditions(auth: MemberAuth, query: OrderListQuery): Condition[] {
  const {search, status, channel, unpaid, driver_member_id, product_id, customer_key} = query;
  const lastKey = parsePageCursor(orderKeySchema, query.cursor);
  const conditions: (Condition | false | '' | undefined)[] = [
    sql`business_id = ${auth.business_id}`,
    !hasPermission(auth.role, 'orders.read_all') && sql`driver_member_id = ${auth.member_id}`,
    // Always true, and makes the partial index on created_at usable.
    sql`created_at > '-infinity'`,
    lastKey && sql`(created_at, number) < (${lastKey.created_at}, ${lastKey.number})`,
    search && buildSearchCondition(search),
    status && sql`status = ${status}`,
    // Implied by the status, and lets orders_open_idx find the few open orders.
    status && !isClosedStatus(status) && sql`closed_at is null`,
    channel && sql`channel = ${channel}`,
    unpaid && sql`amount_due_cents > 0`,
    query.sold && sql`status not in (${sql.join(UNSOLD_STATUSES)})`,
    query.was_packed && sql`packed_at is not null`,
    driver_member_id && sql`driver_member_id = ${driver_member_id}`,
    customer_key && sql`customer_key = ${customer_key}`,
    product_id &&
      sql`id in (select order_id from order_lines
      where business_id = ${auth.business_id} and product_id = ${product_id})`,
  ];
  return conditions.filter(condition => typeof condition === 'object');
}

/** Lists orders of any age, newest first. */
export async function listOrders(
  database: Database,
  auth: MemberAuth,
  query: OrderListQuery,
): Promise<{orders: Order[]; next_cursor: string | null}> {
  const conditions = [
    ...buildFilterConditions(auth, query),
    ...buildActivityConditions(database, auth.business_id, query),
    ...(await buildTimeConditions(database, auth.business_id, query)),
  ];
  const rows = await selectOrders(database)
    .where(builder => builder.and(conditions))
    .orderBy('orders.created_at', 'desc')
    .orderBy('orders.number', 'desc')
    .limit(query.limit + 1)
    .execute();
  const {items, next_cursor} = buildPage(rows, query.limit, ({created_at, number}) => ({
    created_at,
    number,
  }));
  return {orders: items, next_cursor};
}
