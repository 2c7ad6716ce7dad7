import {parseOrderLabelCode, type OrderLabel} from '../../domain';
import type {Scan, ScanResult} from '../../scanning';

export const NOT_A_LABEL_RESULT: ScanResult = {
  status: 'error',
  title: 'Not an order label',
  detail: 'Scan the barcode on the shipping label',
};

/** A bare number counts only when typed: scanned, it is a product's barcode. */
export function parseScannedLabel({value, source}: Scan): OrderLabel | undefined {
  return parseOrderLabelCode(source === 'manual' ? value.replace(/^#?(?=\d+$)/, 'ORD-') : value);
}
