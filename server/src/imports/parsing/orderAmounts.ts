import type {IncomingLine} from '../../channels/intake/incomingOrder.ts';
import type {OrderField} from './columnAliases.ts';
import type {OrderRows} from './orderStates.ts';

const CHARGE_FIELDS = ['delivery_fee', 'discount', 'tax'] as const;

/** An amount of the whole order appears in one of its rows, or is repeated in each. */
export function readOrderAmount(rows: OrderRows, field: OrderField): number | undefined {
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
  const [firstRow] = rows;
  return (
    firstRow.format.source === 'sheet' &&
    !/order|grand/i.test(firstRow.getHeader('grand_total') ?? '') &&
    lines.every(
      ({qty, unit_price_cents}, index) =>
        unit_price_cents !== null &&
        rows[index]?.readAmount('grand_total') === qty * unit_price_cents,
    )
  );
}

export function readGrandTotal(rows: OrderRows, lines: IncomingLine[]): number | null {
  return hasLineTotals(rows, lines) ? null : (readOrderAmount(rows, 'grand_total') ?? null);
}

/** Lists a plain sheet's charges that could also be per line, or percentages. */
export function listChargeWarnings(rows: OrderRows): string[] {
  const {source, table, currency} = rows[0].format;
  if (source !== 'sheet') {
    return [];
  }
  return CHARGE_FIELDS.flatMap(field => {
    const [row, otherRow] = rows.filter(lineRow => lineRow.readAmount(field, {ignoresSign: true}));
    // A workbook stores 10% as 0.1.
    if (row && !table.isDelimited && row.getRawText(field).startsWith('0.')) {
      return `${row.describeCell(field)} is taken as ${currency}, not as a percentage.`;
    }
    return otherRow ? `${otherRow.describeCell(field)} repeats, and is counted once.` : [];
  });
}
