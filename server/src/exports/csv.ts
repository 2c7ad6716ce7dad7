import Papa from 'papaparse';

// Leading apostrophes count too, so that an import can always remove exactly one.
const FORMULA_PATTERN = /^(?:'*[=+\-@]|[\t\r])/;
// A spreadsheet drops a number's leading zeros and rounds a long one.
const FRAGILE_CODE_PATTERN = /^(?:0\d+|\d{12,}|\d+\.0|[\d.,]+e\+?\d+)$/i;

/** Puts an apostrophe before text that a spreadsheet would evaluate as a formula. */
export function escapeText(text: string | null): string | null {
  return text && FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Also protects a SKU, barcode or phone number that a spreadsheet would turn into a number. */
export function escapeCode(code: string | null): string | null {
  return code && FRAGILE_CODE_PATTERN.test(code) ? `'${code}` : escapeText(code);
}

export function formatFlag(isSet: boolean): string {
  return isSet ? 'yes' : 'no';
}

/** Also quotes semicolons and tabs, at which a spreadsheet in another locale starts a new cell. */
export function formatCsvRows(rows: (string | number | null)[][]): string {
  return `${Papa.unparse(rows, {quotes: value => /[;\t]/.test(String(value))})}\r\n`;
}
