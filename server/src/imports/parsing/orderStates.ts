import type {IncomingContent, StoreState} from '../../channels/intake/incomingOrder.ts';
import {
  ORDER_CHANNELS,
  type FulfilmentMethod,
  type OrderChannel,
  type PaymentMethod,
} from '../../domain/index.ts';
import type {ImportSource, OrderField} from './columnAliases.ts';
import type {RowReader} from './rowReader.ts';

export type OrderRow = RowReader<OrderField>;

/** The rows of one order, one for each line. */
export type OrderRows = [OrderRow, ...OrderRow[]];

const CANCELLED_PATTERN = /^(cancell?ed\b.*|void(ed)?|refunded|restocked|expired)$/i;
const FULFILLED_PATTERN =
  /^(fulfilled|shipped|d[ie]spatched|sent|posted|delivered|completed?|done|collected|picked up)$/i;
const OPEN_PATTERN =
  /^(|unfulfilled|partial.*|new|open|ordered|pending|processing|confirmed|to (do|pack)|(un)?paid)$/i;
// An authorised card is charged by the store, so nothing is left to collect.
const PAID_PATTERN = /^(paid|authori[sz]ed|partially.refunded|y|yes|true|1|x|✓|✔)$/i;
const UNPAID_PATTERN = /^(|unpaid|not paid|pending|due|cod|voided|expired|n|no|false|0)$/i;

const CHANNELS_BY_SOURCE: Partial<Record<ImportSource, OrderChannel>> = {
  shopify: 'web',
  woocommerce: 'web',
  etsy: 'marketplace',
};

export function getDefaultChannel(source: ImportSource): OrderChannel {
  return CHANNELS_BY_SOURCE[source] ?? 'other';
}

export function readChannel(row: OrderRow): OrderChannel | undefined {
  const text = row.getRawText('channel').toLowerCase().replace(/[ -]/, '_');
  return ORDER_CHANNELS.find(channel => channel === text);
}

export function readStoreState(row: OrderRow): StoreState {
  const status = row.getRawText('status');
  if (
    row.hasDate('cancelled_at') ||
    CANCELLED_PATTERN.test(status) ||
    CANCELLED_PATTERN.test(row.getRawText('payment_status'))
  ) {
    return 'cancelled';
  }
  return FULFILLED_PATTERN.test(status) || row.hasDate('shipped_at') ? 'fulfilled' : 'open';
}

/** Returns undefined for a status, such as "partially_paid", that does not say what is owed. */
export function readPaymentStatus(row: OrderRow): IncomingContent['payment_status'] | undefined {
  const status = row.getRawText('payment_status');
  if (status.toLowerCase() === 'refunded') {
    return 'refunded';
  }
  const isPaid = status
    ? PAID_PATTERN.test(status)
    : row.getRawText('status').toLowerCase() === 'paid' || row.hasDate('paid_at');
  if (isPaid) {
    return 'paid';
  }
  return UNPAID_PATTERN.test(status) ? 'unpaid' : undefined;
}

export function readPaymentMethod(row: OrderRow): PaymentMethod {
  const text = row.getRawText('payment_method');
  if (/^cash\b(?! app)|\bcod\b/i.test(text)) {
    return 'cash';
  }
  if (/transfer|bank/i.test(text)) {
    return 'transfer';
  }
  return /card/i.test(text) ? 'card' : 'online';
}

export function readFulfilmentMethod(row: OrderRow, channel: OrderChannel): FulfilmentMethod {
  const text = row.getRawText('shipping_method');
  if (/pick.?up|collect/i.test(text)) {
    return 'collection';
  }
  const isCarrier = text ? /carrier|courier/i.test(text) : channel === 'marketplace';
  return isCarrier ? 'carrier' : 'delivery';
}

/** Lists what the team must check before they pack the order or ask for money. */
export function listOrderWarnings(row: OrderRow): string[] {
  const warnings: string[] = [];
  if (readPaymentStatus(row) === undefined) {
    warnings.push(
      `Payment status was “${row.readText('payment_status')}”. Check what is still owed.`,
    );
  }
  if (/^partial/i.test(row.getRawText('status'))) {
    warnings.push('Part of this order was already sent. Check what is left to pack.');
  }
  if (readStoreState(row) === 'open' && !OPEN_PATTERN.test(row.getRawText('status'))) {
    warnings.push(`Its status was “${row.readText('status')}”. Check that it still needs packing.`);
  }
  if (row.isDamagedCode('phone')) {
    warnings.push('The phone number was shortened by a spreadsheet, so it is left out.');
  }
  return warnings;
}
