import {sql} from 'kysely';
import {z} from 'zod';
import type {Database} from '../../database/database.ts';
import {selectWaitingOrders} from './waitingOrders.ts';

const MAX_LISTED_COUNT = 500;

const unmatchedProductSchema = z
  .object({
    match_key: z.string(),
    sku: z.string().nullable(),
    name: z.string(),
    price_cents: z.int(),
    order_count: z.int(),
  })
  .meta({id: 'UnmatchedProduct'});

const waitingOrderSchema = z
  .object({
    id: z.string(),
    external_number: z.string().nullable(),
    customer_name: z.string(),
    unmatched_count: z.int(),
  })
  .meta({id: 'WaitingOrder'});

export const ordersToMatchSchema = z
  .object({
    order_count: z.int(),
    product_count: z.int(),
    orders: z.array(waitingOrderSchema).meta({description: `The oldest ${MAX_LISTED_COUNT}`}),
    products: z
      .array(unmatchedProductSchema)
      .meta({description: `The ${MAX_LISTED_COUNT} that most orders wait for`}),
  })
  .meta({id: 'OrdersToMatch'});

export async function countWaitingOrders(database: Database, businessId: string): Promise<number> {
  const {count} = await selectWaitingOrders(database, businessId)
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function readOrdersToMatch(
  database: Database,
  businessId: string,
): Promise<z.output<typeof ordersToMatchSchema>> {
  const orders = await selectWaitingOrders(database, businessId)
    .select([
      'id',
      sql<string | null>`latest #>> '{content,external_number}'`.as('external_number'),
      sql<string>`latest #>> '{content,fields,customer_name}'`.as('customer_name'),
      sql<number>`jsonb_array_length(unmatched_lines)`.as('unmatched_count'),
    ])
    .orderBy('sequence_number')
    .limit(MAX_LISTED_COUNT)
    .execute();
  const {rows} = await sql<z.output<typeof unmatchedProductSchema> & {product_count: number}>`
    select match_key, min(sku) as sku, coalesce(min(name), min(sku)) as name,
      coalesce(max(unit_price_cents), 0) as price_cents,
      count(*) as order_count, count(*) over () as product_count
    from ${selectWaitingOrders(database, businessId).select('unmatched_lines')} waiting,
      jsonb_to_recordset(unmatched_lines)
        as line (match_key text, sku text, name text, unit_price_cents bigint)
    group by match_key
    order by order_count desc, name
    limit ${MAX_LISTED_COUNT}
  `.execute(database);
  return {
    order_count: await countWaitingOrders(database, businessId),
    product_count: rows[0]?.product_count ?? 0,
    orders,
    products: rows.map(({product_count: _count, ...product}) => product),
  };
}
