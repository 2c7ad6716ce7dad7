import {unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {buildSheetRows, type Cell, type SheetRow} from './cells.ts';
import {ImportFileError} from './errors.ts';

const MAX_EXPANDED_MB = 200;
const ERROR_CELL_PATTERN = /<c r="([A-Z]{1,3}\d{1,7})"[^<>]* t="e"/;

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).toString('latin1') === 'PK\x03\x04';
}

function assertExpandedSize(bytes: Uint8Array): void {
  let expandedBytes = 0;
  unzipSync(bytes, {
    filter(entry) {
      expandedBytes += entry.originalSize;
      return false;
    },
  });
  if (expandedBytes > MAX_EXPANDED_MB * 1024 * 1024) {
    throw new ImportFileError(
      'unreadable_file',
      `This workbook holds more than ${MAX_EXPANDED_MB} MB of data. Save only the sheet you need as “CSV UTF-8”.`,
    );
  }
}

/** read-excel-file returns a cell with a formula error as blank, and reports nothing. */
export function listFormulaErrorNotices(bytes: Uint8Array): string[] {
  const sheets = unzipSync(bytes, {filter: entry => entry.name.startsWith('xl/worksheets/sheet')});
  const reference = Object.values(sheets)
    .map(xml => ERROR_CELL_PATTERN.exec(Buffer.from(xml).toString('latin1'))?.[1])
    .find(Boolean);
  return reference
    ? [`Cell ${reference} has a formula error, such as #N/A. Every such cell is read as blank.`]
    : [];
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'boolean') {
    return String(value);
  }
  return typeof value === 'string' || typeof value === 'number' || value instanceof Date
    ? value
    : '';
}

/** Returns the rows of each sheet. */
export async function readWorkbook(bytes: Uint8Array): Promise<SheetRow[][]> {
  try {
    assertExpandedSize(bytes);
    const sheets = await readExcelFile(Buffer.from(bytes));
    return sheets.map(({data}) => buildSheetRows(data.map(row => row.map(convertCell))));
  } catch (error) {
    if (error instanceof ImportFileError) {
      throw error;
    }
    throw new ImportFileError(
      'unreadable_file',
      'This file is damaged or is not an Excel workbook. Save it as .xlsx or “CSV UTF-8” and try again.',
    );
  }
}
