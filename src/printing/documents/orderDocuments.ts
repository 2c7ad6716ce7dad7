import {formatOrderNumber, type Business, type Order} from '../../domain';
import {formatCount} from '../../formatting';
import type {PrintRequest} from '../jobs/printJob';
import {createPackingSlip} from './packingSlip';
import {createReceipt} from './receipt';
import {createShippingLabel} from './shippingLabel';

export const ORDER_DOCUMENT_TYPES = ['label', 'slip', 'receipt'] as const;

export type OrderDocumentType = (typeof ORDER_DOCUMENT_TYPES)[number];

export const ORDER_DOCUMENT_LABELS: Record<OrderDocumentType, string> = {
  label: 'Label',
  slip: 'Slip',
  receipt: 'Receipt',
};

const DOCUMENT_FACTORIES = {
  label: createShippingLabel,
  slip: createPackingSlip,
  receipt: createReceipt,
};

export function createOrderPrintRequest(
  type: OrderDocumentType,
  orders: readonly Order[],
  business: Business,
): PrintRequest {
  const [firstOrder] = orders;
  return {
    title:
      firstOrder && orders.length === 1
        ? `${ORDER_DOCUMENT_LABELS[type]} ${formatOrderNumber(firstOrder)}`
        : formatCount(orders.length, type),
    documents: orders.map(order => DOCUMENT_FACTORIES[type](order, business)),
  };
}
