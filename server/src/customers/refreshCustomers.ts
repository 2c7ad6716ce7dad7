// The customers table is a cache of totals over orders. It is updated before each read and not with
// each change, which keeps that work off the write path.
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/database.ts';
import {buildSum} from '../database/expressions.ts';
import {DEFAULT_CUSTOMER_NAMES, isAnonymousCustomer} from '../domain/index.ts';

/** Reads `column` from the latest order that has a value in it. Default names sort last. */
function buildLatestValue(column: string): RawBuilder<unknown> {
  return sql`(array_agg(${sql.ref(column)}
    order by customer_name = any(${DEFAULT_CUSTOMER_NAMES}), created_at desc, number desc)
    filter (where ${sql.ref(column)} is not null))[1]`;
}

async function listChangedKeys(
  database: Database,
  businessId: string,
  sinceVersion: number,
): Promise<string[]> {
  const isChanged = sql<boolean>`business_id = ${businessId} and sync_version > ${sinceVersion}`;
  const rows = await database
    .selectFrom('orders')
    .select('customer_key')
    .where(isChanged)
    .union(database.selectFrom('replaced_customer_keys').select('customer_key').where(isChanged))
    .execute();
  return rows.map(row => row.customer_key).filter(key => !isAnonymousCustomer(key));
}

async function rebuildCustomers(
  database: Database,
  businessId: string,
  customerKeys: string[],
): Promise<void> {
  const isListed = sql<boolean>`business_id = ${businessId} and customer_key = any(${customerKeys})`;
  await database.deleteFrom('customers').where(isListed).execute();
  await sql`
    insert into customers (business_id, customer_key, name, phone, address, search_text,
      order_count, spent_cents, owed_cents, last_order_at)
    select business_id, customer_key,
      ${sql.join(['customer_name', 'customer_phone', 'address', 'search_text'].map(buildLatestValue))},
      count(*),
      ${buildSum('sales_cents')},
      ${buildSum('amount_due_cents', sql`amount_due_cents > 0 and sales_cents > 0`)},
      max(created_at)
    from orders where ${isListed}
    group by business_id, customer_key
  `.execute(database);
}

/**
 * Recomputes the customers whose orders have changed since the previous call. The lock on the
 * customer_lists row serialises calls across processes. A change that commits during a call has a
 * sync_version above `latest`, so the next call includes it.
 */
export async function refreshCustomers(database: Database, businessId: string): Promise<void> {
  await database
    .insertInto('customer_lists')
    .columns(['business_id'])
    // Selects nothing when the business has been deleted since the job listed it.
    .expression(
      database.selectFrom('businesses').select('id').where('id', '=', businessId).forKeyShare(),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await database.transaction().execute(async transaction => {
    const versions = await transaction
      .selectFrom('customer_lists')
      .innerJoin('businesses', 'businesses.id', 'customer_lists.business_id')
      .select(['customer_lists.sync_version as refreshed', 'businesses.sync_version as latest'])
      .where('business_id', '=', businessId)
      .whereRef('customer_lists.sync_version', '<', 'businesses.sync_version')
      .forNoKeyUpdate('customer_lists')
      .executeTakeFirst();
    if (!versions) {
      return;
    }
    const customerKeys = await listChangedKeys(transaction, businessId, versions.refreshed);
    await rebuildCustomers(transaction, businessId, customerKeys);
    await transaction
      .deleteFrom('replaced_customer_keys')
      .where('business_id', '=', businessId)
      .where('sync_version', '<=', versions.latest)
      .execute();
    await transaction
      .updateTable('customer_lists')
      .set({sync_version: versions.latest})
      .where('business_id', '=', businessId)
      .execute();
  });
}
