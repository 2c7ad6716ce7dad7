import {sql} from 'kysely';
import type {TestServer} from './testServer.ts';

/** A refused change stores its result and takes a version, so neither counts as business data. */
const CHANGE_RESULTS_TABLE = 'change_results';
/** A scheduled job can write these at any time. */
const DERIVED_TABLES = ['customer_lists', 'customers'];

let businessTableNames: string[] | undefined;

/** Discovers the tables that have a `business_id` column. */
export async function listBusinessTableNames({context}: TestServer): Promise<string[]> {
  businessTableNames ??= (await context.database.introspection.getTables())
    .filter(({isView, columns}) => !isView && columns.some(({name}) => name === 'business_id'))
    .map(table => table.name);
  return businessTableNames;
}

/** Reads the data of a business from every table, in a stable order. */
export async function readBusinessRows(
  server: TestServer,
  businessId: string,
): Promise<{table_name: string; data: object}[]> {
  const tableNames = (await listBusinessTableNames(server)).filter(
    name => name !== CHANGE_RESULTS_TABLE && !DERIVED_TABLES.includes(name),
  );
  const selections = tableNames.map(
    name =>
      sql`select ${sql.lit(name)}, to_jsonb(item) from ${sql.table(name)} item where business_id = ${businessId}`,
  );
  const {rows} = await sql<{table_name: string; data: object}>`
    select 'businesses' as table_name, to_jsonb(businesses) - 'sync_version' as data
    from businesses where id = ${businessId}
    union all ${sql.join(selections, sql` union all `)}
    order by 1, 2
  `.execute(server.context.database);
  return rows;
}
