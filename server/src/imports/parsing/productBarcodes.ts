import {
  computeGtinCheckDigit,
  MAX_ALTERNATE_BARCODE_COUNT,
  MAX_CODE_LENGTH,
  normalizeBarcode,
} from '../../domain/index.ts';
import {isFormulaError} from './cells.ts';
import type {ProductField} from './columnAliases.ts';
import type {ProductRow} from './productValues.ts';

interface ProductBarcodes {
  barcode?: string;
  alternate_barcodes?: string[];
}

const BARCODE_LIST_PATTERN = /^\d{8,14}(?:[,;|/ ]+\d{8,14})+$/;

/** Whether `code` is a valid UPC-A once the zero that a spreadsheet drops is put back. */
function lacksLeadingZero(code: string): boolean {
  return /^\d{11}$/.test(code) && computeGtinCheckDigit(code.slice(0, -1)) === Number(code.at(-1));
}

/** Returns the codes of the barcode cell, the main one first. */
function readBarcodeCell(row: ProductRow, warnings: string[]): string[] {
  const code = row.readCode('barcode');
  if (code === undefined) {
    return [];
  }
  if (row.format.source === 'packrun') {
    return [code];
  }
  if (BARCODE_LIST_PATTERN.test(code)) {
    return code.split(/\D+/);
  }
  if (lacksLeadingZero(code)) {
    warnings.push(`Barcode ${code} seems to have lost its first zero, so 0${code} is added too.`);
    return [code, `0${code}`];
  }
  // A lookup formula returns 0 for a blank cell.
  return code === '0' ? [] : [code];
}

function readAlternateBarcodes(row: ProductRow): string[] | undefined {
  const codes = row
    .readMultilineText('alternate_barcodes')
    ?.replace(/^'(?=\d)/, '')
    .split(/\s*\|\s*/)
    .filter(Boolean);
  if (
    codes &&
    (codes.length > MAX_ALTERNATE_BARCODE_COUNT ||
      codes.some(code => code.length > MAX_CODE_LENGTH))
  ) {
    throw row.createError(
      'alternate_barcodes',
      `must be up to ${MAX_ALTERNATE_BARCODE_COUNT} barcodes separated by |`,
    );
  }
  return codes;
}

/** Leaves out, with a warning, a damaged barcode and one that an earlier row has. */
export function readBarcodes(
  row: ProductRow,
  rowNumbersByBarcode: Map<string, number>,
  warnings: string[],
): ProductBarcodes {
  function checkBarcodeCell(field: ProductField): boolean {
    if (isFormulaError(row.getRawText(field))) {
      warnings.push(`${row.describeCell(field)} is a spreadsheet error, so it is left out.`);
      return false;
    }
    if (row.isDamagedCode(field)) {
      warnings.push(
        `${row.describeCell(field)} was shortened by a spreadsheet, so it is left out.`,
      );
      return false;
    }
    return true;
  }

  function reserveBarcode(code: string): boolean {
    const key = normalizeBarcode(code);
    const firstRowNumber = rowNumbersByBarcode.get(key);
    if (firstRowNumber !== undefined) {
      warnings.push(`Barcode ${code} is repeated from row ${firstRowNumber}, so it is left out.`);
      return false;
    }
    rowNumbersByBarcode.set(key, row.rowNumber);
    return true;
  }

  const [barcode, ...extraBarcodes] = checkBarcodeCell('barcode')
    ? readBarcodeCell(row, warnings)
    : [];
  const listedBarcodes = checkBarcodeCell('alternate_barcodes') ? readAlternateBarcodes(row) : [];
  const alternates = [...extraBarcodes, ...(listedBarcodes ?? [])];
  return {
    barcode: barcode && reserveBarcode(barcode) ? barcode : undefined,
    alternate_barcodes: alternates.length > 0 ? alternates.filter(reserveBarcode) : undefined,
  };
}
