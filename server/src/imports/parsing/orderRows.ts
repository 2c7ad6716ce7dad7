import {createHash} from 'node:crypto';
import type {
  IncomingContent,
  IncomingLine,
  IncomingOrder,
} from '../../channels/intake/incomingOrder.ts';
import type {OrderChannel} from '../../domain/index.ts';
import {isTotalLabel} from './cells.ts';
import {ImportRowError} from './errors.ts';
import {readItem, type ImportItem} from './importItems.ts';
import {listChargeWarnings} from './orderAmounts.ts';
import {readOrderContent} from './orderContent.ts';
import {listOrderWarnings, readStoreState, type OrderRow, type OrderRows} from './orderStates.ts';

export interface ImportedOrder extends IncomingOrder {
  content: IncomingContent;
  /** Set in a file that Packrun exported. */
  packrun_order_id: string | null;
}

function getGroupKey(row: OrderRow): string {
  const customerName = row.getRawText('customer_name') + row.getRawText('last_name');
  return (
    row.getRawText('order_number') ||
    (customerName &&
      `${customerName}\n${row.getRawText('created_at')}\n${row.getRawText('due_date')}`)
  );
}

/**
 * Groups rows by order number or, without one, by customer and dates. A row with neither a number
 * nor a customer continues the order above it.
 */
function groupRows(rows: OrderRow[]): OrderRows[] {
  const groups = new Map<string, OrderRows>();
  let key = '';
  for (const row of rows) {
    key = getGroupKey(row) || key;
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return [...groups.values()];
}

/**
 * Two shops, or two weeks' sheets, can use the same order number, so the id also holds the day or,
 * without one, the customer. An order without a number is identified by its lines.
 */
function buildExternalId(row: OrderRow, {external_number, fields, lines}: IncomingContent): string {
  const day = row.readDay('created_at');
  const identity = external_number
    ? [external_number, day ?? fields.customer_name]
    : [day, fields.customer_name, fields.due_date, lines];
  return createHash('sha256').update(JSON.stringify(identity)).digest('base64url');
}

function readOrder(rows: OrderRows, channel: OrderChannel, warnings: string[]): ImportedOrder {
  const [row] = rows;
  const content = readOrderContent(rows, channel);
  warnings.push(...listOrderWarnings(row));
  if (content.grand_total_cents === null) {
    warnings.push(...listChargeWarnings(rows));
  }
  const unpricedRow = rows.find(lineRow => !lineRow.getRawText('unit_price'));
  if (unpricedRow && row.getHeader('unit_price')) {
    warnings.push(`Row ${unpricedRow.rowNumber} has no price, so your catalogue price is used.`);
  }
  return {
    external_id: buildExternalId(row, content),
    state: readStoreState(row),
    modified_at: null,
    content,
    packrun_order_id: row.readCode('packrun_order_id') ?? null,
  };
}

/** Whether a row, such as a total or a footnote, is no line of any order. */
function isFooterRow(row: OrderRow): boolean {
  const product = row.getRawText('sku') + row.getRawText('product_name');
  return isTotalLabel(product) || (!product && (!row.getRawText('qty') || !getGroupKey(row)));
}

/** Gives a line without a name the name that its SKU has elsewhere in the file. */
function fillMissingNames(lines: IncomingLine[]): void {
  const namesBySku = new Map(lines.filter(line => line.name).map(line => [line.sku, line.name]));
  for (const line of lines) {
    line.name ??= namesBySku.get(line.sku) ?? null;
  }
}

export function readOrderItems(
  rows: OrderRow[],
  channel: OrderChannel,
): ImportItem<ImportedOrder>[] {
  const footerItems = rows.filter(isFooterRow).map(({rowNumber}) => ({
    row_number: rowNumber,
    label: `Row ${rowNumber}`,
    value: null,
    skip_reason: 'It has no product name or SKU.',
  }));
  const rowNumbersById = new Map<string, number>();
  const orderItems = groupRows(rows.filter(row => !isFooterRow(row))).map(group => {
    const [row] = group;
    const label = row.getRawText('order_number') || row.getRawText('customer_name');
    return readItem(row.rowNumber, label, warnings => {
      const order = readOrder(group, channel, warnings);
      const firstRowNumber = rowNumbersById.get(order.external_id);
      if (firstRowNumber !== undefined) {
        throw new ImportRowError(`It repeats the order in row ${firstRowNumber}.`);
      }
      rowNumbersById.set(order.external_id, row.rowNumber);
      return order;
    });
  });
  fillMissingNames(orderItems.flatMap(item => item.value?.content.lines ?? []));
  return [...orderItems, ...footerItems];
}
