import type {Insertable} from 'kysely';
import type {Database} from '../database/database.ts';
import type {DB} from '../database/generatedSchema.ts';
import {executePrepared} from '../database/preparedStatements.ts';
import type {BusinessCounters} from './types.ts';

/** The primary key, after business_id, of each table whose rows can be replaced or deleted. */
const KEY_COLUMNS = {
  products: ['id'],
  product_barcodes: ['barcode_key'],
  orders: ['id'],
  order_lines: ['order_id', 'id'],
  audits: ['id'],
  audit_counts: ['audit_id', 'product_id'],
  members: ['id'],
} as const;

type KeyedTable = keyof typeof KEY_COLUMNS;
type AnyRow = Record<string, unknown>;
/** jsonb columns take their value itself, not its serialisation. */
type JsonColumn = 'resets' | 'error';
type Row<Table extends keyof DB> = Omit<Insertable<DB[Table]>, 'business_id' | JsonColumn> &
  Record<JsonColumn & keyof DB[Table], unknown>;

interface TableWrite {
  operation: 'insert' | 'upsert' | 'delete';
  table: keyof DB;
  rows: AnyRow[];
}

// Each write joins the `business` CTE, so it has no effect when that update matched no row.
function buildWriteSql({operation, table, rows}: TableWrite, parameter: string): string {
  const source = `business, json_populate_recordset(null::${table}, ${parameter}) source`;
  const columns = Object.keys(rows[0] ?? {})
    .filter(column => column !== 'business_id')
    .sort();
  if (operation === 'delete') {
    const conditions = columns.map(column => `${table}.${column} = source.${column}`);
    return `delete from ${table} using ${source}
      where ${table}.business_id = $1 and ${conditions.join(' and ')}`;
  }
  const insert = `insert into ${table} (business_id, ${columns.join()})
    select business.id, ${columns.map(column => `source.${column}`).join()} from ${source}`;
  if (operation === 'insert') {
    return insert;
  }
  const keyColumns: readonly string[] = KEY_COLUMNS[table as KeyedTable];
  const assignments = columns
    .filter(column => !keyColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  return `${insert} on conflict (business_id, ${keyColumns.join()}) do update set ${assignments.join()}`;
}

const statementsByWriteNames = new Map<string, string>();

function getWriteName({operation, table}: TableWrite): string {
  return `${operation}_${table}`;
}

function getStatement(writes: TableWrite[]): string {
  const writeNames = writes.map(getWriteName).join();
  // Updating the business row first locks it, so sync_version order equals commit order.
  const statement =
    statementsByWriteNames.get(writeNames) ??
    `with business as (update businesses set sync_version = $3, last_order_number = $4
      where id = $1 and xmin = $2 returning id, xmin)
    ${writes.map((write, index) => `, ${getWriteName(write)} as (${buildWriteSql(write, `$${index + 5}`)})`).join('')}
    select xmin from business`;
  statementsByWriteNames.set(writeNames, statement);
  return statement;
}

/** Collects row writes for one business and saves them in one statement. */
export class RowBatch {
  private readonly insertedRows: [keyof DB, AnyRow][] = [];
  /** A statement may touch a row once, so only the last write to each key is kept. */
  private readonly keyedWrites = new Map<string, ['upsert' | 'delete', KeyedTable, AnyRow]>();

  /** All rows of one table must have the same columns. */
  insertRow<Table extends keyof DB>(table: Table, row: Row<Table>): void {
    this.insertedRows.push([table, row]);
  }

  upsertRow<Table extends KeyedTable>(table: Table, row: Row<Table>): void {
    this.setKeyedWrite('upsert', table, row);
  }

  deleteRow<Table extends KeyedTable>(
    table: Table,
    key: Record<(typeof KEY_COLUMNS)[Table][number], string>,
  ): void {
    this.setKeyedWrite('delete', table, key);
  }

  /**
   * Saves the rows and `counters`, and returns the counters with their new row_version. Returns
   * undefined, having written nothing, when the business no longer has `counters.row_version`.
   */
  async saveRows(
    database: Database,
    businessId: string,
    counters: BusinessCounters,
  ): Promise<BusinessCounters | undefined> {
    const writes = this.groupWrites();
    const [row] = await executePrepared<{xmin: string}>(database, getStatement(writes), [
      businessId,
      counters.row_version,
      counters.sync_version,
      counters.last_order_number,
      ...writes.map(write => JSON.stringify(write.rows)),
    ]);
    return row && {...counters, row_version: row.xmin};
  }

  private setKeyedWrite(operation: 'upsert' | 'delete', table: KeyedTable, row: AnyRow): void {
    const keyValues = KEY_COLUMNS[table].map(column => row[column]);
    this.keyedWrites.set([table, ...keyValues].join(), [operation, table, row]);
  }

  private groupWrites(): TableWrite[] {
    const writes = new Map<string, TableWrite>();
    function addRow(operation: TableWrite['operation'], table: keyof DB, row: AnyRow): void {
      const write = writes.get(operation + table) ?? {operation, table, rows: []};
      write.rows.push(row);
      writes.set(operation + table, write);
    }
    this.keyedWrites.forEach(([operation, table, row]) => addRow(operation, table, row));
    this.insertedRows.forEach(([table, row]) => addRow('insert', table, row));
    return [...writes.values()];
  }
}
