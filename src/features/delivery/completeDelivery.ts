import type {Order} from '../../domain';
import type {AppThunk} from '../../store';
import {queueChanges, savePhoto, type ChangeInput} from '../../sync';
import {buildTransition} from '../orders/orderPayloads';
import {buildEnteredPayment, type PaymentValues} from '../payments/paymentValues';

export interface DeliveryValues extends PaymentValues {
  recipientName: string;
  photoBase64: string | null;
  signaturePath: string | null;
}

/**
 * Queues the payment, the proof and the transition as separate changes, so that the first two
 * survive a rejected transition. An order that is no longer out for delivery gets only those two.
 */
export function completeDelivery(order: Order, values: DeliveryValues): AppThunk<Promise<void>> {
  return async dispatch => {
    const proof = {
      recipient_name: values.recipientName.trim() || null,
      photo_url: values.photoBase64 && (await dispatch(savePhoto(values.photoBase64))),
      signature_path: values.signaturePath,
    };
    const changes: ChangeInput[] =
      order.amount_due_cents > 0 ? buildEnteredPayment(order, values) : [];
    if (Object.values(proof).some(Boolean)) {
      changes.push({type: 'order.proof', order_id: order.id, ...proof});
    }
    if (order.status === 'out_for_delivery') {
      changes.push(buildTransition(order.id, 'delivered'));
    }
    await dispatch(queueChanges(changes));
  };
}
