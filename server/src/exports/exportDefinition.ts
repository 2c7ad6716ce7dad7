import {sql, type RawBuilder} from 'kysely';
import type {Business} from '../domain/index.ts';

export interface ExportScope {
  business: Business;
  /** The timestamp of the earliest order or movement to include. */
  since: string;
}

export interface ExportDefinition<Row> {
  /** Selects the key columns of each record, in the order of the file. */
  selectKeys(scope: ExportScope): RawBuilder<object>;
  /**
   * Selects the file's rows for a JSON array of those keys, in the same order. Each lookup is a
   * lateral subquery with a limit: for a business that is missing from the statistics, as after an
   * import, a plain join scans all of its rows for each page.
   */
  selectRows(scope: ExportScope, keysJson: string): RawBuilder<Row>;
  /** The value of each column, by header. */
  columns: Record<string, (row: Row, currency: string) => string | number | null>;
}

/** Formats a timestamp column in the business's time zone, in a form that spreadsheets read. */
export function formatLocalTime(column: string, {time_zone}: Business): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${time_zone}, 'YYYY-MM-DD HH24:MI:SS')`;
}
