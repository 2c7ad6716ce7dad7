import {sql} from 'kysely';
import type {Database} from '../database/database.ts';
import {formatCsvRows} from './csv.ts';
import type {ExportDefinition, ExportScope} from './exportDefinition.ts';

/** A phone holds a whole file in memory to share it, so it fetches a long history in parts. */
const PART_RECORD_COUNT = 25_000;
const PAGE_RECORD_COUNT = 500;

interface Exporter {
  countRecords(
    database: Database,
    scope: ExportScope,
  ): Promise<{record_count: number; part_count: number}>;
  /** Yields the CSV text of one part or, without `part`, of every record. */
  generateCsv(database: Database, scope: ExportScope, part?: number): AsyncGenerator<string>;
}

export function createExporter<Row>(definition: ExportDefinition<Row>): Exporter {
  const columns = Object.values(definition.columns);

  /** Each page is a query of its own, so a slow download holds no database connection. */
  async function* generatePart(
    database: Database,
    scope: ExportScope,
    part: number,
  ): AsyncGenerator<string, boolean> {
    const {rows: keys} = await sql`${definition.selectKeys(scope)}
      offset ${(part - 1) * PART_RECORD_COUNT} limit ${PART_RECORD_COUNT}`.execute(database);
    for (let start = 0; start < keys.length; start += PAGE_RECORD_COUNT) {
      const keysJson = JSON.stringify(keys.slice(start, start + PAGE_RECORD_COUNT));
      const {rows} = await definition.selectRows(scope, keysJson).execute(database);
      yield formatCsvRows(
        rows.map(row => columns.map(getValue => getValue(row, scope.business.currency))),
      );
    }
    return keys.length === PART_RECORD_COUNT;
  }

  return {
    async countRecords(database, scope) {
      const {rows} = await sql<{
        count: number;
      }>`select count(*) from (${definition.selectKeys(scope)}) keys`.execute(database);
      const count = rows[0]?.count ?? 0;
      return {record_count: count, part_count: Math.ceil(count / PART_RECORD_COUNT)};
    },
    async *generateCsv(database, scope, part) {
      // Excel reads a file without a byte-order mark in the system's legacy encoding.
      yield `\uFEFF${formatCsvRows([Object.keys(definition.columns)])}`;
      let hasMore = true;
      for (let partNumber = part ?? 1; hasMore; partNumber += 1) {
        const isFull = yield* generatePart(database, scope, partNumber);
        hasMore = isFull && part === undefined;
      }
    },
  };
}
