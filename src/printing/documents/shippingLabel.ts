import type {Business, FulfilmentMethod, Order} from '../../domain';
import {formatDay} from '../../formatting';
import type {PrintDocument} from '../layout/types';
import {
  createBalanceBlock,
  createCustomerBlocks,
  createOptionalPair,
  createOrderBarcode,
  createOrderHeading,
} from './orderBlocks';

const RECIPIENT_HEADINGS: Record<FulfilmentMethod, string> = {
  delivery: 'DELIVER TO',
  collection: 'FOR COLLECTION BY',
  carrier: 'SHIP TO',
};

export function createShippingLabel(order: Order, business: Business): PrintDocument {
  // A carrier needs the sender's address to return an undelivered parcel.
  const senderAddress = order.fulfilment_method === 'carrier' ? business.address : null;
  return [
    {type: 'text', text: business.name, align: 'center'},
    {type: 'text', text: senderAddress, align: 'center'},
    createOrderHeading(order),
    {type: 'divider'},
    {type: 'text', text: RECIPIENT_HEADINGS[order.fulfilment_method]},
    ...createCustomerBlocks(order),
    {type: 'divider'},
    ...createOptionalPair('Due date', order.due_date && formatDay(order.due_date)),
    ...createOptionalPair('Tracking', order.tracking_number),
    createBalanceBlock(order, business.currency),
    {type: 'blank'},
    createOrderBarcode(order),
  ];
}
