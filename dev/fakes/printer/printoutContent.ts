import type {Printout} from './EscPosParser';

/** The text lines of `printout` with their indentation, without the trailing paper feed. */
export function getPrintedLines(printout: Printout): string[] {
  return printout.rows
    .flatMap(row => (row.type === 'text' ? [' '.repeat(row.indent) + row.text] : []))
    .join('\n')
    .trimEnd()
    .split('\n');
}

/** The values that a scanner reads from `printout`. */
export function getPrintedBarcodes(printout: Printout): string[] {
  return printout.rows.flatMap(row => (row.type === 'barcode' ? [row.value] : []));
}
