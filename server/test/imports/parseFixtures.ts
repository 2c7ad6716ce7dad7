import {strToU8, zipSync} from 'fflate';
import type {ImportItem} from '../../src/imports/parsing/importItems.ts';
import type {ImportedOrder} from '../../src/imports/parsing/orderRows.ts';
import {
  parseImportFile,
  type FileDescription,
  type ParseOptions,
} from '../../src/imports/parsing/parseImportFile.ts';
import type {ImportedProduct} from '../../src/imports/parsing/productRows.ts';

type Content = string | Uint8Array;
type Result<Value> = FileDescription & {items: ImportItem<Value>[]; values: Value[]};

async function parseFile<Value>(
  content: Content,
  options: Partial<ParseOptions>,
): Promise<Result<Value>> {
  const file = await parseImportFile(Buffer.from(content), {
    kind: 'products',
    currency: 'GBP',
    time_zone: 'UTC',
    ...options,
  });
  const items = file.items as ImportItem<Value>[];
  return {...file, items, values: items.flatMap(item => (item.value ? [item.value] : []))};
}

export function parseProducts(
  content: Content,
  options: Partial<ParseOptions> = {},
): Promise<Result<ImportedProduct>> {
  return parseFile(content, options);
}

export function parseOrders(
  content: Content,
  options: Partial<ParseOptions> = {},
): Promise<Result<ImportedOrder>> {
  return parseFile(content, {kind: 'orders', ...options});
}

const UNIX_EPOCH_SERIAL = 25_569;

function buildCellXml(value: string | number | Date, reference: string): string {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${UNIX_EPOCH_SERIAL + value.getTime() / 86_400_000}</v></c>`;
  }
  if (value === '#N/A') {
    return `<c r="${reference}" t="e"><v>${value}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Builds a minimal XLSX file with one sheet of up to 26 columns. */
export function buildWorkbook(rows: (string | number | Date)[][]): Uint8Array {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((value, index) =>
      buildCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
    ),
  });
}
