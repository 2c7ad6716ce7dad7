import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import type {Database} from '../database/database.ts';
import {buildSubstringCondition} from '../database/expressions.ts';
import type {DB} from '../database/generatedSchema.ts';
import {DomainError, MAX_NAME_LENGTH, parseSearchSubstring} from '../domain/index.ts';
import {createTextSchema, longTextSchema, timestampSchema} from '../http/schemas.ts';
import {buildPage, pageQuerySchema, parsePageCursor} from '../records/paging.ts';
import {refreshCustomers} from './refreshCustomers.ts';

const SORT_KEYS = {
  recent: {column: 'last_order_at', valueSchema: timestampSchema},
  spent: {column: 'spent_cents', valueSchema: z.int()},
  owed: {column: 'owed_cents', valueSchema: z.int()},
} as const;

export const customerSchema = z
  .object({
    customer_key: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    order_count: z.int(),
    spent_cents: z.int(),
    owed_cents: z.int(),
    last_order_at: z.iso.datetime(),
  })
  .meta({id: 'Customer'});

export const customerListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .meta({description: 'Part of a name or phone number'}),
  sort: z
    .enum(['recent', 'spent', 'owed'])
    .default('recent')
    .meta({description: 'Descending. `owed` omits the customers who owe nothing'}),
});

type Customer = z.output<typeof customerSchema>;

function selectCustomers(
  database: Database,
  businessId: string,
): SelectQueryBuilder<DB, 'customers', Customer> {
  return database
    .selectFrom('customers')
    .select(customerSchema.keyof().options)
    .where('business_id', '=', businessId);
}

export async function listCustomers(
  database: Database,
  businessId: string,
  {search, sort, cursor, limit}: z.output<typeof customerListQuerySchema>,
): Promise<{customers: Customer[]; next_cursor: string | null}> {
  const {column, valueSchema} = SORT_KEYS[sort];
  const lastKey = parsePageCursor(z.tuple([valueSchema, longTextSchema]), cursor);
  const conditions = [
    search && buildSubstringCondition('search_text', parseSearchSubstring(search)),
    sort === 'owed' && sql<boolean>`owed_cents > 0`,
    lastKey && sql<boolean>`(${sql.ref(column)}, customer_key) < (${sql.join(lastKey)})`,
  ].filter(condition => typeof condition === 'object');

  await refreshCustomers(database, businessId);
  const rows = await selectCustomers(database, businessId)
    .where(builder => builder.and(conditions))
    .orderBy(column, 'desc')
    .orderBy('customer_key', 'desc')
    .limit(limit + 1)
    .execute();
  const {items, next_cursor} = buildPage(rows, limit, row => [row[column], row.customer_key]);
  return {customers: items, next_cursor};
}

export async function readCustomer(
  database: Database,
  businessId: string,
  customerKey: string,
): Promise<Customer> {
  await refreshCustomers(database, businessId);
  return selectCustomers(database, businessId)
    .where('customer_key', '=', customerKey)
    .executeTakeFirstOrThrow(() => new DomainError('not_found', 'No order has this customer_key'));
}
