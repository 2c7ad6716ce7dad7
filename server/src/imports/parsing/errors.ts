// The messages of these errors are user text: they name the cause and the fix.
import {truncateText} from '../../channels/intake/text.ts';

export const IMPORT_PROBLEM_CODES = [
  'unreadable_file',
  'missing_column',
  'ambiguous_number',
  'ambiguous_date',
] as const;
export type ImportProblemCode = (typeof IMPORT_PROBLEM_CODES)[number];

/** Stops the import of the whole file. */
export class ImportFileError extends Error {
  readonly code: ImportProblemCode;

  constructor(code: ImportProblemCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Skips one product or order. */
export class ImportRowError extends Error {}

const MAX_QUOTED_LENGTH = 40;

export function quoteValue(value: string): string {
  return `“${truncateText(value, MAX_QUOTED_LENGTH)}”`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}
