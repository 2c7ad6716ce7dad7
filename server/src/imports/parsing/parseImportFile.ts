import type {OrderChannel} from '../../domain/index.ts';
import {normalizeText, truncateText} from '../../channels/intake/text.ts';
import {formatCell} from './cells.ts';
import type {ImportField, ImportKind, ImportSource} from './columnAliases.ts';
import {detectSource, mapColumns, type ColumnMapping} from './columnMapping.ts';
import {formatCount, ImportFileError, type ImportProblemCode} from './errors.ts';
import {createFileFormat, type FormatOptions} from './fileFormat.ts';
import type {ImportItem} from './importItems.ts';
import {readOrderItems, type ImportedOrder} from './orderRows.ts';
import {getDefaultChannel} from './orderStates.ts';
import {readProductItems, type ImportedProduct} from './productRows.ts';
import {readTable, type Table} from './readTable.ts';
import {RowReader} from './rowReader.ts';

export interface ParseOptions extends FormatOptions {
  kind: ImportKind;
  column_mapping?: ColumnMapping;
  channel?: OrderChannel;
}

export interface FileDescription {
  source: ImportSource;
  channel: OrderChannel;
  columns: {header: string; sample: string}[];
  column_mapping: ColumnMapping;
  notices: string[];
  /** What the user must choose before the file can be imported. */
  problem: {code: ImportProblemCode; message: string} | null;
}

interface ParsedFile extends FileDescription {
  items: ImportItem<ImportedProduct | ImportedOrder>[];
}

const SAMPLE_ROW_COUNT = 50;
const MAX_SAMPLE_LENGTH = 60;

const REQUIRED_COLUMNS: Record<ImportKind, {anyOf: ImportField[]; label: string}[]> = {
  products: [{anyOf: ['name', 'sku'], label: 'the product’s name or SKU'}],
  orders: [
    {anyOf: ['order_number', 'customer_name'], label: 'the order number or the customer'},
    {anyOf: ['product_name', 'sku'], label: 'the product’s name or SKU'},
    {anyOf: ['qty'], label: 'the quantity'},
  ],
};

function assertRequiredColumns(kind: ImportKind, mapping: ColumnMapping): void {
  const missing = REQUIRED_COLUMNS[kind].find(({anyOf}) => !anyOf.some(field => mapping[field]));
  if (missing) {
    throw new ImportFileError('missing_column', `Choose the column that holds ${missing.label}.`);
  }
}

function describeColumns({headers, rows}: Table): FileDescription['columns'] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headers.map((header, index) => {
    const sample = sampleRows.map(row => formatCell(row.cells[index] ?? '')).find(Boolean) ?? '';
    return {header, sample: normalizeText(truncateText(sample, MAX_SAMPLE_LENGTH))};
  });
}

function listClosedOrderNotices(items: ImportItem<ImportedOrder>[]): string[] {
  const count = items.filter(({value}) => value && value.state !== 'open').length;
  const subject = count === 1 ? '1 order is' : `${formatCount(count)} orders are`;
  return count > 0 ? [`${subject} already fulfilled or cancelled, and not added.`] : [];
}

/** Throws ImportFileError for an unreadable file. Returns any other problem with the columns. */
export async function parseImportFile(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedFile> {
  const {kind} = options;
  const table = await readTable(bytes, kind);
  const source = detectSource(table.headers);
  const {mapping, notices} = mapColumns(kind, table.headers, options.column_mapping ?? {});
  const description: FileDescription = {
    source,
    channel: options.channel ?? getDefaultChannel(source),
    columns: describeColumns(table),
    column_mapping: mapping,
    notices: [...table.notices, ...notices],
    problem: null,
  };

  try {
    assertRequiredColumns(kind, mapping);
    const format = createFileFormat(table, source, mapping, options);
    const rows = table.rows.map(row => new RowReader(row, format));
    if (kind === 'products') {
      return {...description, items: readProductItems(rows)};
    }
    const items = readOrderItems(rows, description.channel);
    return {
      ...description,
      notices: [...description.notices, ...listClosedOrderNotices(items)],
      items,
    };
  } catch (error) {
    if (error instanceof ImportFileError) {
      return {...description, problem: {code: error.code, message: error.message}, items: []};
    }
    throw error;
  }
}
