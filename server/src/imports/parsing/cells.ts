import {normalizeMultilineText} from '../../channels/intake/text.ts';

/** A workbook's numbers and dates keep their type, which makes them unambiguous. */
export type Cell = string | number | Date;

export interface SheetRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  /** Without trailing blank cells. */
  cells: Cell[];
}

const SPREADSHEET_PRECISION = 15;
// Most cells are plain ASCII, which needs none of the slower normalisation.
const IRREGULAR_TEXT_PATTERN = /[^ -~]|^[ ']| $| {2}/;
const FORMULA_ERROR_PATTERN = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!|#{3,})$/;

export function formatCell(cell: Cell): string {
  if (typeof cell === 'number') {
    // Removes binary rounding noise, as the spreadsheet does: 0.30000000000000004 reads 0.3.
    return String(Number(cell.toPrecision(SPREADSHEET_PRECISION)));
  }
  if (cell instanceof Date) {
    // A workbook's date has no time zone; the reader returns its wall-clock time as UTC.
    return Number.isNaN(cell.getTime()) ? String(cell) : cell.toISOString().slice(0, -1);
  }
  if (!IRREGULAR_TEXT_PATTERN.test(cell)) {
    return cell;
  }
  // An export puts an apostrophe before text that a spreadsheet would evaluate as a formula.
  return normalizeMultilineText(cell).replace(/^'(?='*[=+\-@])/, '');
}

/** Whether the cell holds what people type for "none". */
export function isPlaceholder(cell: Cell): boolean {
  return typeof cell === 'string' && /^\s*(?:[-–—]+|n\/a)\s*$/i.test(cell);
}

export function isFormulaError(cell: Cell): boolean {
  return typeof cell === 'string' && FORMULA_ERROR_PATTERN.test(cell.trim());
}

/** Whether `text` labels a row of totals. */
export function isTotalLabel(text: string): boolean {
  return /^(grand |sub ?)?totals?:?$/i.test(text);
}

export function buildSheetRows(grid: Cell[][], firstRowNumber = 1): SheetRow[] {
  return grid.flatMap((cells, index) => {
    const lastIndex = cells.findLastIndex(cell => typeof cell !== 'string' || cell.trim() !== '');
    return lastIndex < 0
      ? []
      : [{rowNumber: firstRowNumber + index, cells: cells.slice(0, lastIndex + 1)}];
  });
}
