import {truncateText} from '../../channels/intake/text.ts';
import {ImportRowError} from './errors.ts';

interface ItemOrigin {
  /** For an order, the number of its first row. */
  row_number: number;
  label: string;
}

/** One product or order of a file, or the reason why it cannot be imported. */
export type ImportItem<Value> = ItemOrigin &
  ({value: Value; warnings: string[]} | {value: null; skip_reason: string});

const MAX_LABEL_LENGTH = 200;

/** Runs `readValue`, which can add to `warnings`, and turns an ImportRowError into a skipped item. */
export function readItem<Value>(
  rowNumber: number,
  name: string,
  readValue: (warnings: string[]) => Value,
): ImportItem<Value> {
  const label = truncateText(name, MAX_LABEL_LENGTH) || `Row ${rowNumber}`;
  const warnings: string[] = [];
  try {
    return {row_number: rowNumber, label, value: readValue(warnings), warnings};
  } catch (error) {
    if (error instanceof ImportRowError) {
      return {row_number: rowNumber, label, value: null, skip_reason: error.message};
    }
    throw error;
  }
}
