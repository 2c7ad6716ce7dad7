import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type {BarcodeRow, PrintLayout, TextRow} from './layout/types';
import {CODE_PAGE_NUMBERS, COLUMN_COUNTS, type PrintFormat} from './printerConfig';

const INITIALIZE = [0x1b, 0x40];
const CANCEL_DOUBLE_BYTE_MODE = [0x1c, 0x2e];
const SELECT_CODE_PAGE = [0x1b, 0x74];

/** Moves the last printed line past the tear bar or cutter. */
const TRAILING_FEED_LINE_COUNT = 4;
const ROWS_PER_SEGMENT = 8;

function createEncoder(format: PrintFormat): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNTS[format.width_mm],
    codepageMapping: CODE_PAGE_NUMBERS,
    newline: '\n',
    feedBeforeCut: TRAILING_FEED_LINE_COUNT,
    feedAfterBlock: false,
    errors: 'strict',
  }).codepage(format.code_page);
}

function appendText(encoder: ReceiptPrinterEncoder, row: TextRow): void {
  const scale = row.isLarge ? 2 : 1;
  encoder.text(' '.repeat(row.indent));
  encoder.bold(row.isBold).size(scale, scale).text(row.text);
  encoder.bold(false).size(1, 1).newline();
}

function appendBarcode(encoder: ReceiptPrinterEncoder, row: BarcodeRow): void {
  // The encoder emits a module width one dot greater than its `width` option.
  const options = {width: row.moduleWidthDots - 1, height: row.heightDots, text: false};
  encoder.align('center').barcode(row.value, row.symbology, options).align('left');
}

/**
 * Yields the ESC/POS bytes of `layout` in segments that end on a command boundary. The first
 * segment prints nothing. Encoding is lazy, so a long document never blocks the JavaScript thread.
 */
export function* encodeLayout({format, rows}: PrintLayout): Generator<Uint8Array, void> {
  // Initialising restores double-byte mode on many printers, so this order is fixed.
  yield Uint8Array.of(
    ...INITIALIZE,
    ...CANCEL_DOUBLE_BYTE_MODE,
    ...SELECT_CODE_PAGE,
    CODE_PAGE_NUMBERS[format.code_page],
  );

  for (let start = 0; start < rows.length; start += ROWS_PER_SEGMENT) {
    const encoder = createEncoder(format);
    for (const row of rows.slice(start, start + ROWS_PER_SEGMENT)) {
      if (row.type === 'text') {
        appendText(encoder, row);
      } else {
        appendBarcode(encoder, row);
      }
    }
    yield encoder.encode();
  }

  const encoder = createEncoder(format);
  yield (format.has_cutter ? encoder.cut() : encoder.newline(TRAILING_FEED_LINE_COUNT)).encode();
}
