import {
  formatGroupedAmount,
  formatOrderNumber,
  getBusinessDay,
  getOrderLabelCode,
  type Business,
  type Order,
} from '../../domain';
import {formatDay, formatTime} from '../../formatting';
import type {BarcodeBlock, PairBlock, TextBlock} from '../layout/types';

/** Returns "EUR 1,842.50". Most currency symbols are missing from printer code pages. */
export function formatPrintedMoney(cents: number, currency: string): string {
  return `${currency} ${formatGroupedAmount(cents, currency)}`;
}

export function formatPrintedDateTime(timestamp: string, {utc_offsets}: Business): string {
  return `${formatDay(getBusinessDay(timestamp, utc_offsets))} ${formatTime(timestamp, utc_offsets)}`;
}

export function createOptionalPair(label: string, value: string | null): PairBlock[] {
  return value ? [{type: 'pair', label, value}] : [];
}

export function createOrderHeading(order: Order): TextBlock {
  return {
    type: 'text',
    text: formatOrderNumber(order),
    align: 'center',
    isBold: true,
    isLarge: true,
  };
}

export function createCustomerBlocks(order: Order): TextBlock[] {
  return [
    {type: 'text', text: order.customer_name, isBold: true},
    {type: 'text', text: order.address},
    {type: 'text', text: order.customer_phone},
  ];
}

export function createOrderBarcode(order: Order): BarcodeBlock {
  return {type: 'barcode', candidates: [{symbology: 'code128', value: getOrderLabelCode(order)}]};
}

/** States whether the order is paid, or how much is due to or from the customer. */
export function createBalanceBlock(order: Order, currency: string): PairBlock | TextBlock {
  if (order.amount_due_cents === 0) {
    const isPaid = order.status !== 'cancelled' && order.paid_cents > 0;
    return {type: 'text', text: isPaid ? 'PAID' : 'NOTHING DUE', align: 'center', isBold: true};
  }
  return {
    type: 'pair',
    label: order.amount_due_cents > 0 ? 'AMOUNT DUE' : 'REFUND DUE',
    value: formatPrintedMoney(Math.abs(order.amount_due_cents), currency),
    isBold: true,
  };
}
