import {MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH} from '../../domain/index.ts';
import {normalizeText} from '../../channels/intake/text.ts';
import {formatCell, type SheetRow} from './cells.ts';
import type {ImportKind} from './columnAliases.ts';
import {formatCount, ImportFileError} from './errors.ts';
import {findBestHeader, HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT} from './findHeader.ts';
import {readCsv} from './readCsv.ts';
import {isWorkbook, listFormulaErrorNotices, readWorkbook} from './readWorkbook.ts';

export interface Table {
  /** Distinct and not blank. */
  headers: string[];
  rows: SheetRow[];
  /** True for CSV, where an unquoted delimiter shifts the cells that follow it. */
  isDelimited: boolean;
  notices: string[];
}

function buildHeaders({cells}: SheetRow): string[] {
  const headers = new Set<string>();
  for (const [index, cell] of cells.entries()) {
    const text = normalizeText(formatCell(cell).slice(0, MAX_NAME_LENGTH));
    const header = text || `Column ${index + 1}`;
    headers.add(headers.has(header) ? `${header} (column ${index + 1})` : header);
  }
  return [...headers];
}

function assertWithinLimit(count: number, limit: number, unit: 'rows' | 'columns'): void {
  if (count > limit) {
    throw new ImportFileError(
      'unreadable_file',
      `This file has too many ${unit}: the limit is ${formatCount(limit)}. Split it into smaller files.`,
    );
  }
}

/** Reads a CSV or XLSX file and drops its empty rows and the rows above the header. */
export async function readTable(bytes: Uint8Array, kind: ImportKind): Promise<Table> {
  const isDelimited = !isWorkbook(bytes);
  const sheets = isDelimited
    ? [readCsv(bytes, kind, HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1)]
    : await readWorkbook(bytes);
  const {sheetIndex = 0, rowIndex = 0} = findBestHeader(sheets, kind) ?? {};
  const [headerRow, ...rows] = sheets[sheetIndex]?.slice(rowIndex) ?? [];
  if (!headerRow || rows.length === 0) {
    throw new ImportFileError(
      'unreadable_file',
      `This file has no ${kind}. It needs a row of column names with at least one row below it.`,
    );
  }
  assertWithinLimit(rows.length, MAX_IMPORT_ROW_COUNT, 'rows');
  assertWithinLimit(headerRow.cells.length, MAX_COLUMN_COUNT, 'columns');

  const hasOtherSheets = sheets.filter(sheet => sheet.length > 0).length > 1;
  const notices = hasOtherSheets
    ? [
        `Only sheet ${sheetIndex + 1} of this workbook is read. Save any other sheet as a file of its own.`,
      ]
    : [];
  if (!isDelimited) {
    notices.push(...listFormulaErrorNotices(bytes));
  }
  return {headers: buildHeaders(headerRow), rows, isDelimited, notices};
}
