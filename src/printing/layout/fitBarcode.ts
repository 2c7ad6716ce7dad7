import {COLUMN_WIDTH_DOTS} from '../printerConfig';
import type {Barcode, BarcodeRow} from './types';

const BARCODE_HEIGHT_DOTS = 80;
/** Widest first. A module of one dot does not scan reliably on thermal paper. */
const MODULE_WIDTHS_DOTS = [3, 2];
/** Excludes `{`, which switches the code set, and characters that printers treat differently. */
const CODE128_PATTERN = /^[0-9A-Z-]+$/;

/** The barcode's width in modules, including both quiet zones. */
function countModules({symbology, value}: Barcode): number {
  switch (symbology) {
    case 'code128':
      return 11 * value.length + 55;
    case 'ean13':
    case 'upca':
      return 113;
    case 'ean8':
      return 81;
  }
}

/** Returns null when `barcode` cannot be printed: printers silently omit an oversized one. */
export function fitBarcode(barcode: Barcode, columnCount: number): BarcodeRow | null {
  if (barcode.symbology === 'code128' && !CODE128_PATTERN.test(barcode.value)) {
    return null;
  }
  const moduleWidthDots = MODULE_WIDTHS_DOTS.find(
    width => width * countModules(barcode) <= columnCount * COLUMN_WIDTH_DOTS,
  );
  return moduleWidthDots
    ? {type: 'barcode', ...barcode, moduleWidthDots, heightDots: BARCODE_HEIGHT_DOTS}
    : null;
}
