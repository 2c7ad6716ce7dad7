import {unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {buildSheetRows, type Cell, type SheetRow} from './cells.ts';
import {ImportFileError} from './errors.ts';

const MAX_EXPANDED_MB = 200;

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

function convertCell(value: unknown): Cell {
  if (typeof value === 'boolean') {
 return String(value);
 }
 return typeof value === 'string' || typeof value === 'number' || value instanceof Date ? value : '';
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
