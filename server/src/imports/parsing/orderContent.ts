import {
  formatAddress,
  type IncomingContent,
  type IncomingLine,
} from '../../channels/intake/incomingOrder.ts';
import {truncateText} from '../../channels/intake/text.ts';
import {
  MAX_LINE_QTY,
  MAX_NAME_LENGTH,
  MAX_ORDER_LINE_COUNT,
  MAX_TEXT_LENGTH,
  UNNAMED_CUSTOMER_NAME,
  MIN_LINE_QTY,
  type OrderChannel,
} from '../../domain/index.ts';
import {formatCount, ImportRowError} from './errors.ts';
import {readGrandTotal, readOrderAmount} from './orderAmounts.ts';
import {
  listOrderWarnings,
  readChannel,
  readFulfilmentMethod,
  readPaymentMethod,
  readPaymentStatus,
  type OrderRow,
  type OrderRows,
} from './orderStates.ts';

function assertCurrency(row: OrderRow): void {
  const {currency} = row.format;
  const rowCurrency = row.getRawText('currency').toUpperCase();
  const isForeignCode = rowCurrency !== '' && rowCurrency !== currency;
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

/** Rows that disagree belong to different orders, which must not be merged. */
function assertSingleOrder([firstRow, ...otherRows]: OrderRows): void {
  for (const field of ['customer_name', 'address', 'status', 'payment_status'] as const) {
    const expectedText = firstRow.getRawText(field).toLowerCase();
    const conflictingRow = otherRows.find(
      row => !['', expectedText].includes(row.getRawText(field).toLowerCase()),
    );
    if (conflictingRow) {
      throw conflictingRow.createError(
        field,
        `differs from row ${firstRow.rowNumber} of the same order. Make them agree, or give each order its own number`,
      );
    }
  }
}

function readCustomerName(row: OrderRow): string {
  const name = row.readText('customer_name')?.replace(/^(\d+)(?:\.0)?$/, 'Customer $1') ?? '';
  const lastName = row.readText('last_name') ?? '';
  const fullName = name.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`.trim();
  return (
    truncateText(fullName, MAX_NAME_LENGTH) || row.readText('billing_name') || UNNAMED_CUSTOMER_NAME
  );
}

function readPhone(row: OrderRow): string | null {
  const field = (['phone', 'billing_phone'] as const).find(
    name => row.getRawText(name) && !row.isDamagedCode(name),
  );
  return (field && row.readCode(field)) ?? null;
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
  assertSingleOrder(rows);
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
      customer_name: readCustomerName(row),
      customer_phone: readPhone(row),
      address: validateText(address, 'address'),
      note: validateText([...notes, ...listOrderWarnings(row)].join('\n'), 'note'),
      fulfilment_method: readFulfilmentMethod(row, channel),
      due_date: row.readDay('due_date') ?? null,
      delivery_fee_cents: readOrderAmount(rows, 'delivery_fee') ?? 0,
      discount_cents: readOrderAmount(rows, 'discount') ?? 0,
      tax_cents: readOrderAmount(rows, 'tax') ?? 0,
    },
    lines,
    grand_total_cents: readGrandTotal(rows, lines),
    payment_status: readPaymentStatus(row) ?? 'unpaid',
    payment_method: readPaymentMethod(row),
  };
}
