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
    name => `select '${name}', to_jsonb(item) from ${name} item where business_id = $1`,
  );
  // The statement is named, because planning it takes longer than running it.
  const {rows} = await server.context.pool.query({
    name: 'read-business-rows',
    text: `select 'businesses' as table_name, to_jsonb(businesses) - 'sync_version' as data
      from businesses where id = $1
      union all ${selections.join(' union all ')}
      order by 1, 2`,
    values: [businessId],
  });
  return rows;
}
