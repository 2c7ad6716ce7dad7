import {sql, type Expression, type RawBuilder} from 'kysely';
import type {LoadedRecords} from '../changes/RecordSet.ts';
import type {TimedPayload} from '../changes/types.ts';
import type {Database} from '../database/database.ts';
import {MAX_AUDIT_PRODUCT_COUNT, type AuditCount, type Product} from '../domain/index.ts';
import {selectAuditCounts, selectAuditHeaders, selectProducts} from '../records/selectRecords.ts';

type AuditState = Pick<LoadedRecords, 'audits' | 'products' | 'shelfQtyByProductId'>;

function buildShelfQtySql(
  businessId: string,
  productId: Expression<unknown>,
  at: Expression<unknown>,
): RawBuilder<number> {
  return sql`(select coalesce(sum(delta), 0)::bigint from shelf_movements
    where business_id = ${businessId} and product_id = ${productId} and at <= ${at})`;
}

async function readShelfQtys(
  database: Database,
  businessId: string,
  productIds: string[],
  at: string,
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom(sql<{id: string}>`(select unnest(${productIds}::uuid[]) as id)`.as('requested'))
    .select(['id', buildShelfQtySql(businessId, sql.ref('requested.id'), sql.val(at)).as('qty')])
    .execute();
  return new Map(rows.map(({id, qty}) => [id, qty]));
}

function readProducts(
  database: Database,
  businessId: string,
  productIds: string[],
): Promise<Product[]> {
  return selectProducts(database)
    .where('business_id', '=', businessId)
    .where('id', '=', sql<string>`any(${productIds})`)
    .execute();
}

/**
 * Derives `expected` again, since offline changes from before a count can arrive after it. A product
 * needs a recount when it is unknown whether the count included some units: those of a later manual
 * movement, or those in a parcel that is waiting to be unpacked.
 */
function readCountsToApply(
  database: Database,
  businessId: string,
  auditId: string,
): Promise<AuditCount[]> {
  const needsRecount = sql<boolean>`(exists (
      select from shelf_movements
      where business_id = ${businessId} and product_id = audit_counts.product_id
        and is_manual and at > first_counted_at
    ) or product_id in (
      select order_lines.product_id from orders
      join order_lines on order_lines.business_id = orders.business_id and order_id = orders.id
      where orders.business_id = ${businessId} and needs_unpacking and packed_qty > 0
    ))`;
  return database
    .selectFrom('audit_counts')
    .select([
      'product_id',
      'counted',
      buildShelfQtySql(
        businessId,
        sql.ref('audit_counts.product_id'),
        sql.ref('first_counted_at'),
      ).as('expected'),
      'first_counted_at',
      needsRecount.as('needs_recount'),
    ])
    .where('business_id', '=', businessId)
    .where('audit_id', '=', auditId)
    .orderBy('position')
    .execute();
}

/** A count needs only its own product's row, unless the audit is full and the rules must see that. */
async function readCountsToAddTo(
  database: Database,
  businessId: string,
  auditId: string,
  productId: string,
): Promise<AuditCount[]> {
  const counts = selectAuditCounts(database)
    .where('business_id', '=', businessId)
    .where('audit_id', '=', auditId);
  const ownCounts = await counts.where('product_id', '=', productId).execute();
  const isFull =
    ownCounts.length === 0 &&
    (await counts
      .clearOrderBy()
      .clearSelect()
      .select('product_id')
      .offset(MAX_AUDIT_PRODUCT_COUNT - 1)
      .executeTakeFirst());
  return isFull ? counts.execute() : ownCounts;
}

/** The returned audits hold only the counts that their payload needs. */
export async function loadAuditState(
  database: Database,
  businessId: string,
  timedPayloads: TimedPayload[],
): Promise<AuditState> {
  const state: AuditState = {audits: [], products: [], shelfQtyByProductId: new Map()};
  const loadShelfQtys = async (productIds: string[], at: string): Promise<void> => {
    const shelfQtys = await readShelfQtys(database, businessId, productIds, at);
    shelfQtys.forEach((qty, productId) => state.shelfQtyByProductId.set(productId, qty));
  };
  const loadProducts = async (productIds: string[]): Promise<void> => {
    state.products = state.products.concat(await readProducts(database, businessId, productIds));
  };

  for (const {payload, at} of timedPayloads) {
    const header =
      'audit_id' in payload &&
      (await selectAuditHeaders(database)
        .where('business_id', '=', businessId)
        .where('id', '=', payload.audit_id)
        .executeTakeFirst());
    if (!header) {
      continue;
    }
    let counts: AuditCount[] = [];
    if (payload.type === 'audit.count') {
      counts = await readCountsToAddTo(database, businessId, header.id, payload.product_id);
      await loadShelfQtys([payload.product_id], at);
    } else if (payload.type === 'audit.count_zero') {
      counts = await selectAuditCounts(database)
        .where('business_id', '=', businessId)
        .where('audit_id', '=', header.id)
        .execute();
      await loadShelfQtys(payload.product_ids, at);
      await loadProducts(payload.product_ids);
    } else if (payload.type === 'audit.apply') {
      counts = await readCountsToApply(database, businessId, header.id);
      await loadProducts(counts.map(count => count.product_id));
    }
    state.audits.push({...header, counts});
  }
  return state;
}
