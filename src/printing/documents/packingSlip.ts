import type {Business, Order, OrderLine} from '../../domain';
import {formatUnitCount} from '../../features/orders/unitCount';
import {formatDay, FULFILMENT_LABELS} from '../../formatting';
import type {PrintDocument, TextBlock} from '../layout/types';
import {
  createCustomerBlocks,
  createOptionalPair,
  createOrderBarcode,
  createOrderHeading,
  formatPrintedDateTime,
} from './orderBlocks';

function createChecklist(lines: OrderLine[]): TextBlock[] {
  const qtyWidth = Math.max(...lines.map(line => String(line.qty).length));
  return lines.flatMap((line): TextBlock[] => {
    const prefix = `[ ] ${String(line.qty).padStart(qtyWidth)} x `;
    return [
      {type: 'text', prefix, text: line.name, isBold: true},
      {type: 'text', prefix: ' '.repeat(prefix.length), text: line.sku},
    ];
  });
}

/** Lists what goes into the parcel. It has no prices, so that it can accompany a gift. */
export function createPackingSlip(order: Order, business: Business): PrintDocument {
  return [
    {type: 'text', text: business.name, align: 'center'},
    {type: 'text', text: 'PACKING SLIP', align: 'center'},
    createOrderHeading(order),
    {type: 'divider'},
    ...createCustomerBlocks(order),
    {type: 'pair', label: 'Ordered', value: formatPrintedDateTime(order.created_at, business)},
    ...createOptionalPair('Due date', order.due_date && formatDay(order.due_date)),
    ...createOptionalPair('Store order', order.external_number),
    {type: 'divider'},
    ...createChecklist(order.lines),
    {type: 'divider'},
    {
      type: 'pair',
      label: FULFILMENT_LABELS[order.fulfilment_method],
      value: formatUnitCount(order.lines),
      isBold: true,
    },
    {type: 'text', prefix: 'Note: ', text: order.note},
    {type: 'blank'},
    createOrderBarcode(order),
  ];
}
