import {loadAuditState} from '../audits/loadAuditState.ts';
import type {Database} from '../database/database.ts';
import {executePrepared} from '../database/preparedStatements.ts';
import type {Actor} from '../domain/index.ts';
import {createBusinessDeletedError} from '../records/readRecords.ts';
import {selectMembers, selectOrders, selectProducts} from '../records/selectRecords.ts';
import {collectRecordKeys} from './recordKeys.ts';
import {RecordSet, type LoadedRecords} from './RecordSet.ts';
import type {StoredResult, TimedPayload} from './types.ts';

export interface ChangeState {
  /** businesses.sync_version when loading began. */
  syncVersion: number;
  results: StoredResult[];
  records: RecordSet;
}

type StateRow = Pick<LoadedRecords, 'last_order_number' | 'orders' | 'products' | 'members'> & {
  sync_version: number;
  results: StoredResult[];
};

/**
 * Runs `lookup` once for each `key` of `keySource`. The limit keeps the planner from turning the
 * primary key lookups into a join over all rows of the business.
 */
function buildLookupSql(keySource: string, lookup: string): string {
  return `select found.* from (${keySource}) keys (key), lateral (${lookup} limit 1) found`;
}

function buildJsonArraySql(query: string): string {
  return `(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

/** The subquery hides the array's length from the planner, which then reuses one plan. */
function buildUnnestSql(parameter: string): string {
  return `select unnest((select ${parameter}))`;
}

function buildStatement(database: Database): string {
  const selectById = (query: {compile(): {sql: string}}, keySource: string): string =>
    buildJsonArraySql(
      buildLookupSql(keySource, `${query.compile().sql} where business_id = $1 and id = key`),
    );
  const results = buildLookupSql(
    buildUnnestSql('$3::uuid[]'),
    `select change_id, sync_version, error from change_results
      where business_id = $1 and member_id = $2 and change_id = key`,
  );
  const productIds = [
    buildUnnestSql('$8::uuid[]'),
    `select unnest(array(
      select product_id from order_lines
      where business_id = $1 and order_id = key and (key = any($6::uuid[]) or id = any($7::uuid[]))
    )) from (${buildUnnestSql('$5::uuid[]')}) keys (key)`,
    buildLookupSql(
      buildUnnestSql('$9::text[]'),
      'select id from products where business_id = $1 and sku_key = key',
    ),
    buildLookupSql(
      buildUnnestSql('$10::text[]'),
      'select product_id from product_barcodes where business_id = $1 and barcode_key = key',
    ),
  ].join(' union ');
  return `select sync_version, last_order_number,
      ${buildJsonArraySql(results)} as results,
      ${selectById(selectMembers(database), buildUnnestSql('$4::uuid[]'))} as members,
      ${selectById(selectOrders(database), buildUnnestSql('$5::uuid[]'))} as orders,
      ${selectById(selectProducts(database), productIds)} as products
    from businesses where id = $1`;
}

let statement: string | undefined;

/** Loads the records that the payloads need, the actor's member, and their results for changeIds. */
export async function loadChangeState(
  database: Database,
  actor: Actor,
  timedPayloads: TimedPayload[],
  changeIds: string[] = [],
): Promise<ChangeState> {
  const keys = collectRecordKeys(timedPayloads.map(({payload}) => payload));
  statement ??= buildStatement(database);
  const [row] = await executePrepared<StateRow>(database, statement, [
    actor.business_id,
    actor.member_id,
    changeIds,
    [actor.member_id, ...keys.memberIds],
    [...keys.orderIds],
    [...keys.stockOrderIds],
    [...keys.lineIds],
    [...keys.productIds],
    [...keys.skuKeys],
    [...keys.barcodeKeys],
  ]);
  if (!row) {
    throw createBusinessDeletedError();
  }
  const auditState = await loadAuditState(database, actor.business_id, timedPayloads);
  return {
    syncVersion: row.sync_version,
    results: row.results,
    records: new RecordSet({
      ...row,
      ...auditState,
      products: row.products.concat(auditState.products),
    }),
  };
}
