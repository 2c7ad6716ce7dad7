import {DateTime} from 'luxon';
import {formatCell} from './cells.ts';
import type {ImportField, ImportSource} from './columnAliases.ts';
import type {ColumnMapping} from './columnMapping.ts';
import {createUtcConverter, DATE_ORDERS, parseDateTime, type DateOrder} from './dates.ts';
import {ImportFileError, quoteValue} from './errors.ts';
import {createValueParser, type ValueParser} from './notation.ts';
import {
  createForeignSignTest,
  DECIMAL_SEPARATORS,
  parseDecimal,
  type DecimalSeparator,
} from './numbers.ts';
import type {Table} from './readTable.ts';

export interface FormatOptions {
  currency: string;
  time_zone: string;
  decimal_separator?: DecimalSeparator;
  date_order?: DateOrder;
}

/** What the rows of one file have in common. */
export interface FileFormat {
  table: Table;
  source: ImportSource;
  columnIndexes: Map<string, number>;
  currency: string;
  /** YYYY-MM-DD in the business's time zone. */
  today: string;
  convertToUtc: (dateTime: string) => string;
  isForeignSign: (sign: string) => boolean;
  parseNumber: ValueParser;
  parseDate: ValueParser;
}

const NUMBER_FIELDS: ImportField[] = [
  'price',
  'sale_price',
  'stock',
  'low_stock_threshold',
  'qty',
  'unit_price',
  'delivery_fee',
  'discount',
  'tax',
  'grand_total',
];
const DATE_FIELDS: ImportField[] = [
  'created_at',
  'due_date',
  'paid_at',
  'shipped_at',
  'sale_starts_at',
  'sale_ends_at',
];

function resolveColumnIndexes(headers: string[], mapping: ColumnMapping): Map<string, number> {
  const columnIndexes = new Map<string, number>();
  for (const [field, header] of Object.entries(mapping)) {
    if (!header) {
      continue;
    }
    if (!headers.includes(header)) {
      throw new ImportFileError(
        'missing_column',
        `This file has no column ${quoteValue(header)}. Choose another.`,
      );
    }
    columnIndexes.set(field, headers.indexOf(header));
  }
  return columnIndexes;
}

export function createFileFormat(
  table: Table,
  source: ImportSource,
  mapping: ColumnMapping,
  options: FormatOptions,
): FileFormat {
  const columnIndexes = resolveColumnIndexes(table.headers, mapping);

  function listTexts(fields: ImportField[]): string[] {
    return fields
      .flatMap(field => columnIndexes.get(field) ?? [])
      .flatMap(index => table.rows.map(row => row.cells[index]))
      .filter(cell => typeof cell === 'string')
      .map(formatCell);
  }

  return {
    table,
    source,
    columnIndexes,
    currency: options.currency,
    today: DateTime.now().setZone(options.time_zone).toFormat('yyyy-MM-dd'),
    convertToUtc: createUtcConverter(options.time_zone),
    isForeignSign: createForeignSignTest(options.currency),
    parseNumber: createValueParser({
      notations: DECIMAL_SEPARATORS,
      parse: parseDecimal,
      listFileValues: () => listTexts(NUMBER_FIELDS),
      selected: options.decimal_separator,
      sourceDefault: source === 'sheet' ? undefined : 'point',
    }),
    parseDate: createValueParser({
      notations: DATE_ORDERS,
      parse: parseDateTime,
      listFileValues: () => listTexts(DATE_FIELDS),
      selected: options.date_order,
      sourceDefault: source === 'etsy' ? 'month_first' : undefined,
    }),
  };
}
