import {
  MAX_AMOUNT_CENTS,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  parseAmount,
} from '../../domain/index.ts';
import {formatCell, isFormulaError, isPlaceholder, type Cell, type SheetRow} from './cells.ts';
import type {ImportField} from './columnAliases.ts';
import {formatCount, ImportFileError, ImportRowError, quoteValue} from './errors.ts';
import type {FileFormat} from './fileFormat.ts';
import {findCurrencySign} from './numbers.ts';

const TRUE_PATTERN = /^(y|yes|true|1|x|s|sí|si|sim|oui|ja)$/i;
const FALSE_PATTERN = /^(n|no|false|0|não|non|nein)$/i;
const DAMAGED_CODE_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;

/** Reads typed values from one row. A blank cell is undefined, and an invalid one throws. */
export class RowReader<Field extends ImportField> {
  readonly rowNumber: number;
  readonly format: FileFormat;
  private readonly cells: Cell[];

  constructor(row: SheetRow, format: FileFormat) {
    this.rowNumber = row.rowNumber;
    this.cells = row.cells;
    this.format = format;
  }

  /** Returns the cell as unvalidated text, which is empty for a blank cell or a placeholder. */
  getRawText(field: Field): string {
    const cell = this.getCell(field);
    return cell === '' || isPlaceholder(cell) ? '' : formatCell(cell);
  }

  hasPlaceholder(field: Field): boolean {
    return isPlaceholder(this.getCell(field));
  }

  /** Returns undefined for a field without a column. */
  getHeader(field: Field): string | undefined {
    return this.format.table.headers[this.format.columnIndexes.get(field) ?? -1];
  }

  describeCell(field: Field): string {
    const value = quoteValue(formatCell(this.getCell(field)));
    return `${this.getHeader(field)} ${value} in row ${this.rowNumber}`;
  }

  createError(field: Field, reason: string): ImportRowError {
    return new ImportRowError(`${this.describeCell(field)} ${reason}.`);
  }

  assertAligned(): void {
    const {isDelimited, headers} = this.format.table;
    if (isDelimited && this.cells.length > headers.length) {
      throw new ImportRowError(
        `Row ${this.rowNumber} has more cells than there are column names. Name every column, and put values that contain a comma in quotation marks.`,
      );
    }
  }

  assertNoFormulaError(field: Field): void {
    if (isFormulaError(this.getCell(field))) {
      throw this.createError(field, 'is a spreadsheet error. Correct that cell');
    }
  }

  readMultilineText(field: Field, maxLength = MAX_TEXT_LENGTH): string | undefined {
    this.assertNoFormulaError(field);
    const text = this.getRawText(field);
    if (text.length > maxLength) {
      throw this.createError(field, `is longer than ${formatCount(maxLength)} characters`);
    }
    return text || undefined;
  }

  readText(field: Field, maxLength = MAX_NAME_LENGTH): string | undefined {
    return this.readMultilineText(field, maxLength)?.replaceAll('\n', ' ');
  }

  /** Whether a spreadsheet rounded a long code to scientific notation, such as 3.65275E+11. */
  isDamagedCode(field: Field): boolean {
    return DAMAGED_CODE_PATTERN.test(this.getRawText(field));
  }

  /** Removes the apostrophe that protects leading zeros, and the ".0" that a data tool appends. */
  readCode(field: Field): string | undefined {
    if (this.isDamagedCode(field)) {
      throw this.createError(field, 'was shortened by a spreadsheet. Format that column as text');
    }
    if (this.getCell(field) instanceof Date) {
      throw this.createError(field, 'was turned into a date. Format that column as text');
    }
    return this.readText(field, MAX_CODE_LENGTH)
      ?.replace(/^'(?=\d)/, '')
      .replace(/^(\d{3,})\.0$/, '$1');
  }

  readBoolean(field: Field): boolean | undefined {
    const text = this.getRawText(field);
    if (text && !TRUE_PATTERN.test(text) && !FALSE_PATTERN.test(text)) {
      throw this.createError(field, 'must be yes or no');
    }
    return text ? TRUE_PATTERN.test(text) : undefined;
  }

  readInteger(field: Field, min: number, max: number): number | undefined {
    const decimal = this.readDecimal(field);
    if (decimal === undefined) {
      return undefined;
    }
    const value = Number(decimal);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw this.createError(
        field,
        `must be a whole number from ${formatCount(min)} to ${formatCount(max)}`,
      );
    }
    return value;
  }

  hasForeignSign(field: Field): boolean {
    const sign = findCurrencySign(this.getRawText(field));
    return sign !== undefined && this.format.isForeignSign(sign);
  }

  /** Returns minor units. `ignoresSign` is for discounts, which some sources write as negative. */
  readAmount(field: Field, {ignoresSign = false} = {}): number | undefined {
    const decimal = this.readDecimal(field);
    if (decimal === undefined) {
      return undefined;
    }
    if (decimal.startsWith('-') && !ignoresSign) {
      throw this.createError(field, 'must be 0 or more');
    }
    const cents = parseAmount(decimal.replace(/^-/, ''), this.format.currency);
    if (cents === null && !Number.isInteger(Number(decimal))) {
      throw this.createError(field, `has too many decimal places for ${this.format.currency}`);
    }
    if (cents === null || cents > MAX_AMOUNT_CENTS) {
      throw this.createError(field, 'is too large');
    }
    return cents;
  }

  /** Whether the cell holds a date, which may be ambiguous. */
  hasDate(field: Field): boolean {
    return this.readDateCandidates(field).length > 0;
  }

  /** Returns the day as the file has it, as YYYY-MM-DD. */
  readDay(field: Field): string | undefined {
    return this.readDateTime(field)?.slice(0, 10);
  }

  /** A time without an offset is in the business's time zone. */
  readTimestamp(field: Field): string | undefined {
    const dateTime = this.readDateTime(field);
    return dateTime && this.format.convertToUtc(dateTime);
  }

  private readDateCandidates(field: Field): string[] {
    const text = this.readText(field);
    const values = text ? this.format.parseDate(text) : [];
    if (text && values.length === 0) {
      throw this.createError(field, 'is not a date. Write it like 2027-01-31');
    }
    return values;
  }

  private readDateTime(field: Field): string | undefined {
    const [value, otherValue] = this.readDateCandidates(field);
    if (otherValue) {
      throw new ImportFileError(
        'ambiguous_date',
        `${this.describeCell(field)} could have the day or the month first. Choose which this file uses.`,
      );
    }
    return value;
  }

  private getCell(field: Field): Cell {
    const index = this.format.columnIndexes.get(field);
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  private readDecimal(field: Field): string | undefined {
    const text = this.readText(field);
    if (text === undefined || typeof this.getCell(field) === 'number') {
      return text;
    }
    const [value, otherValue] = this.format.parseNumber(text);
    if (value === undefined) {
      throw this.createError(field, 'is not a number');
    }
    if (otherValue) {
      throw new ImportFileError(
        'ambiguous_number',
        `${this.describeCell(field)} could mean ${value} or ${otherValue}. Choose the decimal separator that this file uses.`,
      );
    }
    return value;
  }
}
