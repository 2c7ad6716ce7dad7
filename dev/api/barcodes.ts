import {computeGtinCheckDigit} from '../../src/domain';

/** Returns a valid EAN-13 under prefix 952, which GS1 reserves for demonstrations. */
export function buildBarcode(itemNumber: number): string {
  const digits = `952${String(itemNumber).padStart(9, '0')}`;
  return `${digits}${computeGtinCheckDigit(digits)}`;
}
