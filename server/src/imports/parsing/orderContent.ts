import {
  formatAddress,
  type IncomingContent,
  type IncomingLine,
} from '../../channels/intake/incomingOrder.ts';
import {
  MAX_LINE_QTY,
  MAX_ORDER_LINE_COUNT,
  MAX_TEXT_LENGTH,
  UNNAMED_CUSTOMER_NAME,
  MIN_LINE_QTY,
  type OrderChannel,
} from '../../domain/index.ts';
import type {OrderField} from './columnAliases.ts';
import {formatCount, ImportRowError} from './errors.ts';
import {
  listOrderWarnings,
  readChannel,
  readFulfilmentMethod,
  readPaymentMethod,
  readPaymentStatus,
  type OrderRow,
} from './orderStates.ts';

/** The rows of one order, one for each line. */
export type OrderRows = [OrderRow, ...OrderRow[]];

function assertCurrency(row: OrderRow): void {
  const {currency} = row.format;
  const isForeignCode = (row.getRawText('currency').toUpperCase() || currency) !== currency;
  const field = isForeignCode
    ? 'currency'
    : (['unit_price', 'grand_total'] as const).find(name => row.hasForeignSign(name));
  if (field) {
    throw row.createError(field, `is not your business’s currency, ${currency}`);
  }
}

/** Removes the "#", and the thousands separator that a spreadsheet puts in "1,001". */
function readOrderNumber(row: OrderRow): string | null {
  const text = row.readCode('order_number')?.replace(/^#/, '') ?? '';
  return (/^[1-9]\d{0,2}([,. ]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text) || null;
}

function readLine(row: OrderRow): IncomingLine {
  row.assertAligned();
  const sku = row.readCode('sku') ?? null;
  const name = [row.readText('product_name'), row.readText('variation')]
    .filter(Boolean)
    .join(' - ');
  const qty = row.readInteger('qty', MIN_LINE_QTY, MAX_LINE_QTY);
  const unitPriceCents = row.readAmount('unit_price') ?? null;
  assertCurrency(row);
  if (!sku && !name) {
    throw new ImportRowError(`Row ${row.rowNumber} has no product name or SKU.`);
  }
  if (qty === undefined) {
    throw new ImportRowError(`Row ${row.rowNumber} has no quantity.`);
  }
  return {sku, name: name || null, qty, unit_price_cents: unitPriceCents};
}

/** An amount of the whole order stands in one of its rows, or is repeated in each. */
function readOrderAmount(rows: OrderRows, field: OrderField): number | undefined {
  let orderCents: number | undefined;
  for (const row of rows) {
    const cents = row.readAmount(field, {ignoresSign: field === 'discount'});
    if (cents && orderCents && cents !== orderCents) {
      throw row.createError(
        field,
        'differs from the order’s other rows. Give one amount for the whole order, or leave that column out',
      );
    }
    orderCents ||= cents ?? orderCents;
  }
  return orderCents;
}

/** A plain sheet's "Total" is often each line's own total, which says nothing about the order's. */
function hasLineTotals(rows: OrderRows, lines: IncomingLine[]): boolean {
  return (
    rows[0].format.source === 'sheet' &&
    lines.every(
      ({qty, unit_price_cents}, index) =>
        unit_price_cents !== null &&
        rows[index]?.readAmount('grand_total') === qty * unit_price_cents,
    )
  );
}

function validateText(text: string | null, label: string): string | null {
  if (text && text.length > MAX_TEXT_LENGTH) {
    throw new ImportRowError(
      `The ${label} is longer than ${formatCount(MAX_TEXT_LENGTH)} characters.`,
    );
  }
  return text || null;
}

export function readOrderContent(rows: OrderRows, defaultChannel: OrderChannel): IncomingContent {
  if (rows.length > MAX_ORDER_LINE_COUNT) {
    throw new ImportRowError(
      `It has ${formatCount(rows.length)} lines, and the limit is ${formatCount(MAX_ORDER_LINE_COUNT)}.`,
    );
  }
  const [row] = rows;
  const lines = rows.map(readLine);
  const channel = readChannel(row) ?? defaultChannel;
  const notes = new Set(rows.flatMap(lineRow => lineRow.readMultilineText('note') ?? []));
  const address = formatAddress({
    streetLines: [row.readMultilineText('address'), row.readText('address_2')],
    city: row.readText('city'),
    region: row.readText('region'),
    postcode: row.readCode('postcode'),
    country: row.readText('country'),
  });
  return {
    external_number: readOrderNumber(row),
    created_at: row.readTimestamp('created_at') ?? null,
    fields: {
      channel,
      customer_name:
        row.readText('customer_name')?.replace(/^(\d+)(?:\.0)?$/, 'Customer $1') ??
        row.readText('billing_name') ??
        UNNAMED_CUSTOMER_NAME,
      customer_phone: row.readCode('phone') ?? row.readCode('billing_phone') ?? null,
      address: validateText(address, 'address'),
      note: validateText([...notes, ...listOrderWarnings(row)].join('\n'), 'note'),
      fulfilment_method: readFulfilmentMethod(row, channel),
      due_date: row.readDay('due_date') ?? null,
      delivery_fee_cents: readOrderAmount(rows, 'delivery_fee') ?? 0,
      discount_cents: readOrderAmount(rows, 'discount') ?? 0,
      tax_cents: readOrderAmount(rows, 'tax') ?? 0,
    },
    lines,
    grand_total_cents: hasLineTotals(rows, lines)
      ? null
      : (readOrderAmount(rows, 'grand_total') ?? null),
    payment_status: readPaymentStatus(row) ?? 'unpaid',
    payment_method: readPaymentMethod(row),
  };
}
