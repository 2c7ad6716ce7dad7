import {isUtf8} from 'node:buffer';
import Papa from 'papaparse';
import {buildSheetRows, type SheetRow} from './cells.ts';
import type {ImportKind} from './columnAliases.ts';
import {ImportFileError} from './errors.ts';
import {findBestHeader, HEADER_SEARCH_ROW_COUNT} from './findHeader.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 100_000;

function decodeText(bytes: Uint8Array): string {
  if (!isUtf8(bytes)) {
    throw new ImportFileError(
      'unreadable_file',
      'This file is not UTF-8 text, so names could be misread. Open it in your spreadsheet and save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
    );
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** Papa Parse's own guess counts cells, which title rows and decimal commas mislead. */
function detectDelimiter(text: string, kind: ImportKind): string {
  const samples = DELIMITERS.map(delimiter =>
    buildSheetRows(
      Papa.parse<string[]>(text, {delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT}).data,
    ),
  );
  return DELIMITERS[findBestHeader(samples, kind)?.sheetIndex ?? -1] ?? ',';
}

/** Papa Parse opens a quoted cell only directly after a delimiter, and people type `a, "b"`. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** Stops after `maxRowCount` rows that are not empty. */
export function readCsv(bytes: Uint8Array, kind: ImportKind, maxRowCount: number): SheetRow[] {
  const text = decodeText(bytes);
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH), kind);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removePaddingBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole file before the first step.
    fastMode: false,
    step({data, errors}, parser) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ImportFileError(
          'unreadable_file',
          `Row ${rowNumber} has a quotation mark that is not closed properly. Correct it, or save the file again from your spreadsheet.`,
        );
      }
      rows.push(...buildSheetRows([data], rowNumber));
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}
