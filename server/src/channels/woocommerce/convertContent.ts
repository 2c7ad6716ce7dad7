import {
  getMinorUnitDigits,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  UNNAMED_CUSTOMER_NAME,
  prorateAmount,
  type PaymentMethod,
} from '../../domain/index.ts';
import {
  formatAddress,
  type IncomingContent,
  type IncomingLine,
  type StoreState,
} from '../intake/incomingOrder.ts';
import {truncateText} from '../intake/text.ts';
import type {WooCommerceOrder} from './orderSchema.ts';

const PAYMENT_METHODS_BY_GATEWAY = new Map<string, PaymentMethod>([
  ['cod', 'cash'],
  ['bacs', 'transfer'],
  ['cheque', 'transfer'],
]);
const COLLECTION_METHOD_IDS = ['local_pickup', 'pickup_location'];

/** Rounds to minor units, since a store can be set to more decimals than its currency has. */
function convertAmount(amount: string, currency: string): number {
  const digitCount = getMinorUnitDigits(currency) + 1;
  const [whole, fraction = ''] = amount.split('.');
  const tenthsOfCent = Number(whole + fraction.padEnd(digitCount, '0').slice(0, digitCount));
  return prorateAmount(Math.max(0, tenthsOfCent), 1, 10);
}

function convertLines({line_items, currency}: WooCommerceOrder): IncomingLine[] {
  return line_items
    .filter(item => item.quantity > 0)
    .map(item => ({
      sku: item.sku || null,
      name: item.name || 'Unnamed product',
      ...(item.variation_id ? {variant_id: String(item.variation_id)} : {}),
      qty: item.quantity,
      // `subtotal` is before the discount, which the order carries as a whole.
      unit_price_cents: prorateAmount(convertAmount(item.subtotal, currency), 1, item.quantity),
    }));
}

/** Completing a cash-on-delivery order sets its paid date, whether or not a driver has the cash. */
function getPaymentStatus(
  order: WooCommerceOrder,
  state: StoreState,
): IncomingContent['payment_status'] {
  if (order.status === 'refunded') {
    return 'refunded';
  }
  const isPaid = order.date_paid_gmt || ['processing', 'completed'].includes(order.status);
  const isPaymentPending = state === 'draft' || state === 'awaiting_payment';
  return isPaid && !isPaymentPending && order.payment_method !== 'cod' ? 'paid' : 'unpaid';
}

function buildNote({customer_note, refunds, currency}: WooCommerceOrder): string | null {
  const refundNotes = refunds.map(
    ({total}) => `${total.replace('-', '')} ${currency} was refunded in the store.`,
  );
  return truncateText([...refundNotes, customer_note].join('\n').trim(), MAX_TEXT_LENGTH) || null;
}

export function convertContent(order: WooCommerceOrder, state: StoreState): IncomingContent {
  const {billing, shipping, currency} = order;
  const contact = shipping.address_1 ? shipping : billing;
  const isCollection = order.shipping_lines.some(line =>
    COLLECTION_METHOD_IDS.includes(line.method_id),
  );
  const name = `${contact.first_name} ${contact.last_name}`.trim() || contact.company;
  const streetLines = contact.address_1
    ? [contact.company, contact.address_1, contact.address_2]
    : [];
  return {
    external_number: order.number || String(order.id),
    created_at: order.date_created_gmt ?? null,
    fields: {
      channel: 'web',
      customer_name: truncateText(name, MAX_NAME_LENGTH) || UNNAMED_CUSTOMER_NAME,
      customer_phone: shipping.phone || billing.phone || null,
      address: isCollection
        ? null
        : formatAddress({...contact, streetLines, region: contact.state}),
      note: buildNote(order),
      fulfilment_method: isCollection ? 'collection' : 'delivery',
      due_date: null,
      delivery_fee_cents: convertAmount(order.shipping_total, currency),
      discount_cents: convertAmount(order.discount_total, currency),
      tax_cents: convertAmount(order.total_tax, currency),
    },
    lines: convertLines(order),
    grand_total_cents: convertAmount(order.total, currency),
    payment_status: getPaymentStatus(order, state),
    payment_method: PAYMENT_METHODS_BY_GATEWAY.get(order.payment_method) ?? 'online',
  };
}
