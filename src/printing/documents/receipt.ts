import {
  formatGroupedAmount,
  formatOrderNumber,
  type Business,
  type Order,
  type OrderLine,
  type Payment,
} from '../../domain';
import {PAYMENT_METHOD_LABELS} from '../../formatting';
import type {PairBlock, PrintBlock, PrintDocument} from '../layout/types';
import {
  createBalanceBlock,
  createOrderBarcode,
  formatPrintedDateTime,
  formatPrintedMoney,
} from './orderBlocks';

type LabelledAmount = [label: string, cents: number];

function createNonZeroAmounts(amounts: LabelledAmount[], currency: string): PairBlock[] {
  return amounts
    .filter(([, cents]) => cents !== 0)
    .map(([label, cents]) => ({type: 'pair', label, value: formatGroupedAmount(cents, currency)}));
}

function createLineBlocks(line: OrderLine, currency: string): PrintBlock[] {
  return [
    {type: 'text', text: line.name},
    {
      type: 'pair',
      indent: 2,
      label: `${line.qty} x ${formatGroupedAmount(line.unit_price_cents, currency)}`,
      value: formatGroupedAmount(line.qty * line.unit_price_cents, currency),
    },
    {
      type: 'text',
      prefix: '  ',
      text: line.returned_qty > 0 ? `${line.returned_qty} returned` : null,
    },
  ];
}

function createChargeBlocks(order: Order, currency: string): PairBlock[] {
  const charges = createNonZeroAmounts(
    [
      ['Delivery', order.delivery_fee_cents],
      ['Discount', -order.discount_cents],
      ['Tax', order.tax_cents],
    ],
    currency,
  );
  const subtotal = formatGroupedAmount(order.total_cents, currency);
  return charges.length > 0 ? [{type: 'pair', label: 'Subtotal', value: subtotal}, ...charges] : [];
}

function convertToLabelledAmount({amount_cents, method}: Payment): LabelledAmount {
  const action = amount_cents < 0 ? 'Refunded' : 'Paid';
  return [`${action} (${PAYMENT_METHOD_LABELS[method].toLowerCase()})`, amount_cents];
}

export function createReceipt(order: Order, business: Business): PrintDocument {
  const {currency, tax_number} = business;
  const returnLabel = order.status === 'cancelled' ? 'Cancelled' : 'Returned';
  return [
    {type: 'text', text: business.name, align: 'center', isBold: true},
    {type: 'text', text: business.address, align: 'center'},
    {type: 'text', text: business.phone, align: 'center'},
    {type: 'text', text: tax_number && `Tax no. ${tax_number}`, align: 'center'},
    {type: 'divider'},
    {type: 'pair', label: 'RECEIPT', value: formatOrderNumber(order), isBold: true},
    {type: 'text', text: formatPrintedDateTime(order.created_at, business)},
    {type: 'text', text: order.customer_name},
    {type: 'divider'},
    ...order.lines.flatMap(line => createLineBlocks(line, currency)),
    {type: 'divider'},
    ...createChargeBlocks(order, currency),
    {
      type: 'pair',
      label: 'TOTAL',
      value: formatPrintedMoney(order.grand_total_cents, currency),
      isBold: true,
    },
    ...createNonZeroAmounts(
      [[returnLabel, -order.returned_cents], ...order.payments.map(convertToLabelledAmount)],
      currency,
    ),
    {type: 'divider'},
    createBalanceBlock(order, currency),
    {type: 'blank'},
    createOrderBarcode(order),
    {type: 'text', text: business.receipt_footer, align: 'center'},
  ];
}
