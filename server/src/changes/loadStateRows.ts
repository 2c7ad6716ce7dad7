import {loadAuditState} from '../audits/loadAuditState.ts';
import type {Database} from '../database/database.ts';
import {executePrepared} from '../database/preparedStatements.ts';
import type {Actor} from '../domain/index.ts';
import {createBusinessDeletedError} from '../records/readRecords.ts';
import {selectMembers, selectOrders, selectProducts} from '../records/selectRecords.ts';
import {collectRecordKeys} from './recordKeys.ts';
import type {LoadedRecords} from './RecordSet.ts';
import type {BusinessCounters, StoredResult, TimedPayload} from './types.ts';

export interface StateRows extends LoadedRecords {
  /** The counters when loading began. */
  counters: BusinessCounters;
  results: StoredResult[];
}

type StatementRow = Omit<StateRows, 'audits' | 'shelfQtyByProductId'>;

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
    `select member_id, change_id, sync_version, error from change_results
      where business_id = $1 and member_id = $2 and change_id = key`,
  );
  const productIds = [
    buildUnnestSql('$7::uuid[]'),
    `select unnest(array(
      select product_id from order_lines where business_id = $1 and order_id = key
    )) from (${buildUnnestSql('$6::uuid[]')}) keys (key)`,
    buildLookupSql(
      buildUnnestSql('$8::text[]'),
      'select id from products where business_id = $1 and sku_key = key',
    ),
    buildLookupSql(
      buildUnnestSql('$9::text[]'),
      'select product_id from product_barcodes where business_id = $1 and barcode_key = key',
    ),
  ].join(' union ');
  return `select to_json(counters) as counters,
      ${buildJsonArraySql(results)} as results,
      ${selectById(selectMembers(database), buildUnnestSql('$4::uuid[]'))} as members,
      ${selectById(selectOrders(database), buildUnnestSql('$5::uuid[]'))} as orders,
      ${selectById(selectProducts(database), productIds)} as products
    from (select xmin as row_version, sync_version, last_order_number
      from businesses where id = $1) counters`;
}

let statement: string | undefined;

/** Loads the records that the payloads need, the actor's member, and their results for changeIds. */
export async function loadStateRows(
  database: Database,
  actor: Actor,
  timedPayloads: TimedPayload[],
  changeIds: string[] = [],
): Promise<StateRows> {
  const keys = collectRecordKeys(timedPayloads.map(({payload}) => payload));
  statement ??= buildStatement(database);
  const [row] = await executePrepared<StatementRow>(database, statement, [
    actor.business_id,
    actor.member_id,
    changeIds,
    [actor.member_id, ...keys.memberIds],
    [...keys.orderIds],
    [...keys.stockOrderIds],
    [...keys.productIds],
    [...keys.skuKeys],
    [...keys.barcodeKeys],
  ]);
  if (!row) {
    throw createBusinessDeletedError();
  }
  const auditState = await loadAuditState(database, actor.business_id, timedPayloads);
  return {...row, ...auditState, products: row.products.concat(auditState.products)};
}
