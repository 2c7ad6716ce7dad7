import {
  MAX_ALTERNATE_BARCODE_COUNT,
  MAX_CODE_LENGTH,
  normalizeBarcode,
} from '../../domain/index.ts';
import type {ProductField} from './columnAliases.ts';
import type {RowReader} from './rowReader.ts';

interface ProductBarcodes {
  barcode?: string;
  alternate_barcodes?: string[];
}

function readAlternateBarcodes(row: RowReader<ProductField>): string[] | undefined {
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
  row: RowReader<ProductField>,
  rowNumbersByBarcode: Map<string, number>,
  warnings: string[],
): ProductBarcodes {
  function checkIntact(field: ProductField): boolean {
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

  const barcode = checkIntact('barcode') ? row.readCode('barcode') : undefined;
  const alternates = checkIntact('alternate_barcodes') ? readAlternateBarcodes(row) : undefined;
  return {
    barcode: barcode && reserveBarcode(barcode) ? barcode : undefined,
    alternate_barcodes: alternates?.filter(reserveBarcode),
  };
}
