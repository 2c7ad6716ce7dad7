import {isPackableStatus, type Order} from '../../domain/index.ts';
import {isActiveState, type StoreState} from './incomingOrder.ts';
import {planAlert, type PartialPlan} from './partialPlan.ts';
import {createPlan, type PlannedChange} from './plan.ts';

const HOLD_ALERT = 'On hold in the store until it is paid.';

/** Flags a new order whose payment is on its way, so that no driver collects it as well. */
export function planInitialAlert(orderId: string, state: StoreState): PlannedChange[] {
  return state === 'awaiting_payment'
    ? [{payload: {type: 'order.raise_alert', order_id: orderId, alert: HOLD_ALERT}}]
    : [];
}

/** Dismisses the alert of an order that is no longer on hold, unless it says anything else too. */
export function planHoldRelease(order: Order, state: StoreState): PartialPlan | undefined {
  if (order.alert !== HOLD_ALERT || state === 'draft' || state === 'awaiting_payment') {
    return undefined;
  }
  const payload = {type: 'order.dismiss_alert' as const, order_id: order.id};
  return {...createPlan('updated', 'No longer on hold.', [{payload}]), dismissesAlert: true};
}

/** Plans the response to a store order that entered `state`, if it needs any. */
export function planStateChange(order: Order, state: StoreState): PartialPlan | undefined {
  const {id: order_id, version, status} = order;
  if (status === 'cancelled') {
    return isActiveState(state) ? planAlert('The store reopened this cancelled order.') : undefined;
  }
  if (state === 'cancelled' && status === 'new') {
    return createPlan('updated', 'Cancelled in the store.', [
      {
        payload: {
          type: 'order.transition',
          order_id,
          version,
          to_status: 'cancelled',
          reason: 'Cancelled in the store',
        },
      },
    ]);
  }
  if (state === 'cancelled') {
    return planAlert('The store cancelled this order.');
  }
  if (state === 'draft' || state === 'awaiting_payment') {
    return order.alert?.startsWith(HOLD_ALERT) ? undefined : planAlert(HOLD_ALERT);
  }
  if (state === 'fulfilled' && (status === 'new' || isPackableStatus(status))) {
    return planAlert('The store marked this order as fulfilled before it was packed.');
  }
  return state === 'open' && order.alert && order.alert !== HOLD_ALERT
    ? planAlert('The store marked this order as ready again.')
    : undefined;
}
