import {formatCell, type SheetRow} from './cells.ts';
import type {ImportKind} from './columnAliases.ts';
import {matchColumns} from './columnMapping.ts';

export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 1_000;
// One recognised header is not sufficient: a title row can read "Date", and a product can be "Stock".
const MIN_MATCH_COUNT = 2;

interface HeaderCandidate {
  sheetIndex: number;
  rowIndex: number;
  matchCount: number;
  /** The number of cells that begin with a letter, as a header does. */
  labelCount: number;
}

function scoreRow(
  row: SheetRow,
  kind: ImportKind,
): Pick<HeaderCandidate, 'matchCount' | 'labelCount'> {
  const texts = row.cells.slice(0, MAX_COLUMN_COUNT).map(formatCell);
  const matchCount = matchColumns(kind, texts).size;
  return {
    matchCount: matchCount >= MIN_MATCH_COUNT ? matchCount : 0,
    labelCount: texts.filter(text => /^\p{L}/u.test(text)).length,
  };
}

/** Finds the first row, of any sheet, with the most recognised headers, then the most labels. */
export function findBestHeader(
  sheets: SheetRow[][],
  kind: ImportKind,
): HeaderCandidate | undefined {
  const candidates = sheets.flatMap((rows, sheetIndex) =>
    rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row, rowIndex) => ({sheetIndex, rowIndex, ...scoreRow(row, kind)})),
  );
  return candidates.sort(
    (a, b) => b.matchCount - a.matchCount || b.labelCount - a.labelCount || a.rowIndex - b.rowIndex,
  )[0];
}
