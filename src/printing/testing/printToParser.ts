import {EscPosParser, type Printout} from '../../../dev/fakes/printer/EscPosParser';
import {getPrintedLines} from '../../../dev/fakes/printer/printoutContent';
import {encodeLayout} from '../encodeLayout';
import {layoutDocument} from '../layout/layoutDocument';
import type {PrintDocument} from '../layout/types';
import {
  COLUMN_COUNTS,
  DEFAULT_PRINT_FORMAT,
  type PaperWidthMm,
  type PrintFormat,
} from '../printerConfig';

export function encodeDocument(blocks: PrintDocument, format: Partial<PrintFormat> = {}): number[] {
  const layout = layoutDocument(blocks, {...DEFAULT_PRINT_FORMAT, ...format});
  return [...encodeLayout(layout)].flatMap(segment => [...segment]);
}

/** Lays out and encodes `blocks`, and returns what the strict parser reads from the bytes. */
export function printToParser(blocks: PrintDocument, format: Partial<PrintFormat> = {}): Printout {
  const parser = new EscPosParser(COLUMN_COUNTS[format.width_mm ?? DEFAULT_PRINT_FORMAT.width_mm]);
  parser.write(Uint8Array.from(encodeDocument(blocks, format)));
  parser.end();
  const [printout] = parser.printouts;
  if (!printout || parser.printouts.length > 1) {
    throw new Error(`expected 1 printout, received ${parser.printouts.length}`);
  }
  return printout;
}

/** The printed lines without dividers, blank lines or padding, so they are equal at both widths. */
export function printContentLines(blocks: PrintDocument, widthMm: PaperWidthMm): string[] {
  return getPrintedLines(printToParser(blocks, {width_mm: widthMm}))
    .filter(line => !/^-*$/.test(line))
    .map(line => line.trim().replace(/ +/g, ' '));
}
