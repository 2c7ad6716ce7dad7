import {formatOrderNumber, sumBy, type ChangePayload, type OrderStatus} from '../../domain';
import {formatCount, formatDelta, formatNumber, PAYMENT_METHOD_LABELS} from '../../formatting';
import type {RootState} from '../../store';
import {
  selectMemberById,
  selectOrderById,
  type PendingChange,
  type QueuedPayload,
} from '../../sync';
import {formatAmount, getProductName, listChangedFields} from './changeFields';

type OrderPayload = Extract<QueuedPayload, {order_id: string}>;

const TRANSITION_VERBS: Partial<Record<OrderStatus, string>> = {
  confirmed: 'Confirmed',
  packing: 'Started packing',
  packed: 'Finished packing',
  out_for_delivery: 'Picked up',
  delivered: 'Delivered',
  failed: 'Failed delivery of',
  cancelled: 'Cancelled',
};

/** Returns "Address change" for an edit of one field, and otherwise "Changes". */
function describeEdit(payload: ChangePayload<'order.update' | 'product.update'>): string {
  const labels = listChangedFields(payload).map(({label}) => label);
  if (
    payload.type === 'order.update' &&
    (payload.changed_lines?.length || payload.removed_line_ids?.length)
  ) {
    labels.push('Item');
  }
  return labels.length === 1 ? `${labels[0]} change` : 'Changes';
}

function describeOrderChange(state: RootState, payload: OrderPayload, orderNumber: string): string {
  switch (payload.type) {
    case 'order.create':
      return `New order for ${payload.customer_name}`;
    case 'order.update':
      return `${describeEdit(payload)} on ${orderNumber}`;
    case 'order.transition':
      return `${TRANSITION_VERBS[payload.to_status] ?? 'Updated'} ${orderNumber}`;
    case 'order.return': {
      const qty = sumBy(payload.lines, line => line.restock_qty + line.write_off_qty);
      return `Returned ${formatCount(qty, 'item')} from ${orderNumber}`;
    }
    case 'order.pack':
      return payload.delta < 0
        ? `Took ${formatCount(-payload.delta, 'item')} out of ${orderNumber}`
        : `Packed ${formatCount(payload.delta, 'item')} on ${orderNumber}`;
    case 'order.unpack':
      return `Put ${orderNumber} back on the shelf`;
    case 'order.proof':
      return `Proof of delivery for ${orderNumber}`;
    case 'order.dismiss_alert':
      return `Dismissed the alert on ${orderNumber}`;
    case 'payment.record': {
      const kind = payload.amount_cents < 0 ? 'refund' : 'payment';
      const amount = formatAmount(state, Math.abs(payload.amount_cents));
      return `${PAYMENT_METHOD_LABELS[payload.method]} ${kind} of ${amount} on ${orderNumber}`;
    }
  }
}

function describeAdjustment({delta, reason}: ChangePayload<'stock.adjust'>, name: string): string {
  return reason === 'received' && delta > 0
    ? `Received ${formatNumber(delta)} × ${name}`
    : `Stock ${formatDelta(delta)} for ${name}`;
}

/** Returns the title of a change in the user's words. */
export function describeChange(state: RootState, {payload, order_number}: PendingChange): string {
  if ('order_id' in payload) {
    const number = selectOrderById(state, payload.order_id)?.number ?? order_number ?? null;
    return describeOrderChange(state, payload, formatOrderNumber({id: payload.order_id, number}));
  }
  switch (payload.type) {
    case 'product.create':
      return `New product: ${payload.name}`;
    case 'product.update':
      return `${describeEdit(payload)} for ${getProductName(state, payload.product_id)}`;
    case 'product.link_barcode':
      return `Linked ${payload.barcode} to ${getProductName(state, payload.product_id)}`;
    case 'stock.adjust':
      return describeAdjustment(payload, getProductName(state, payload.product_id));
    case 'cash.hand_in': {
      const name = selectMemberById(state, payload.driver_member_id)?.name ?? 'a driver';
      return `${formatAmount(state, payload.received_cents)} handed in by ${name}`;
    }
    case 'audit.start':
      return 'Started a stock audit';
    case 'audit.apply':
      return 'Applied a stock audit';
    case 'audit.discard':
      return 'Discarded a stock audit';
    case 'audit.count':
      return `Counted ${formatNumber(payload.delta)} × ${getProductName(state, payload.product_id)}`;
    case 'audit.count_zero':
      return `Counted ${formatCount(payload.product_ids.length, 'product')} as zero`;
    case 'audit.reset_count':
      return `Recount of ${getProductName(state, payload.product_id)}`;
  }
}
