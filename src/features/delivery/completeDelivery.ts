import {sumBy, type Order} from '../../domain';
import type {AppThunk} from '../../store';
import {queueChanges, savePhoto, selectOrderById, type ChangeInput} from '../../sync';
import {buildTransition} from '../orders/orderPayloads';
import {buildEnteredPayment, type PaymentValues} from '../payments/paymentValues';
import {computeTotalsAfterReturn, type QtyByLineId} from '../returns/returnDraft';

export interface DeliveryValues extends PaymentValues {
  recipientName: string;
  photoBase64: string | null;
  signaturePath: string | null;
  refusedQtyByLineId: QtyByLineId;
}

export function countRefusedUnits(qtyByLineId: QtyByLineId): number {
  return sumBy(Object.values(qtyByLineId), qty => qty);
}

/** Returns the order with the totals that it will have once the refused units are returned. */
export function deductRefusedUnits(order: Order, qtyByLineId: QtyByLineId): Order {
  return countRefusedUnits(qtyByLineId) > 0
    ? {...order, ...computeTotalsAfterReturn(order, qtyByLineId)}
    : order;
}

/**
 * Queues the payment, the proof and the transition as separate changes, so that the first two
 * survive a rejected transition. The proof is queued even when empty, as it is then the only
 * record of the delivery. An order that is no longer out for delivery gets no transition.
 */
export function completeDelivery(order: Order, values: DeliveryValues): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const payableOrder = deductRefusedUnits(order, values.refusedQtyByLineId);
    const changes: ChangeInput[] =
      payableOrder.amount_due_cents > 0 ? buildEnteredPayment(payableOrder, values) : [];
    changes.push({
      type: 'order.proof',
      order_id: order.id,
      recipient_name: values.recipientName.trim() || null,
      photo_url: values.photoBase64 && (await dispatch(savePhoto(values.photoBase64))),
      signature_path: values.signaturePath,
      refused_lines: Object.entries(values.refusedQtyByLineId)
        .map(([line_id, qty]) => ({line_id, qty}))
        .filter(({qty}) => qty > 0),
    });
    if (selectOrderById(getState(), order.id)?.status === 'out_for_delivery') {
      changes.push(buildTransition(order.id, 'delivered'));
    }
    await dispatch(queueChanges(changes, {fallbackOrder: order}));
  };
}
