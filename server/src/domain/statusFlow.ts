import type {OrderStatus, Role} from './enums.ts';
import {hasPermission, type Permission} from './permissions.ts';
import type {Order} from './records.ts';

type OrderState = Pick<Order, 'status' | 'channel' | 'fulfilment_method'>;

/** An order in one of these statuses adds nothing to sales. */
export const UNSOLD_STATUSES: OrderStatus[] = ['new', 'cancelled'];

interface Transition {
  from: OrderStatus[];
  to: OrderStatus;
  permission: Permission;
  condition?: (order: OrderState) => boolean;
}

export function isCounterSale(order: Pick<Order, 'channel' | 'fulfilment_method'>): boolean {
  return order.channel === 'in_store' && order.fulfilment_method === 'collection';
}

// Assigning and returning also change the status; they are change types of their own.
const TRANSITIONS: Transition[] = [
  {from: ['new'], to: 'confirmed', permission: 'orders.edit'},
  {from: ['confirmed'], to: 'packing', permission: 'orders.pack'},
  {from: ['packing'], to: 'packed', permission: 'orders.pack'},
  {from: ['assigned'], to: 'out_for_delivery', permission: 'orders.deliver'},
  {from: ['out_for_delivery'], to: 'delivered', permission: 'orders.deliver'},
  {from: ['out_for_delivery'], to: 'failed', permission: 'orders.deliver'},
  {
    from: ['packed'],
    to: 'delivered',
    permission: 'orders.hand_over',
    condition: order => order.fulfilment_method !== 'delivery',
  },
  {from: ['confirmed'], to: 'delivered', permission: 'orders.hand_over', condition: isCounterSale},
  {from: ['new', 'confirmed'], to: 'cancelled', permission: 'orders.edit'},
  {
    from: ['packing', 'packed', 'assigned'],
    to: 'cancelled',
    permission: 'orders.cancel_after_packing',
  },
];

export function findTransition(order: OrderState, toStatus: OrderStatus): Transition | undefined {
  return TRANSITIONS.find(
    ({from, to, condition}) =>
      to === toStatus && from.includes(order.status) && (condition?.(order) ?? true),
  );
}

/** Whether the role may make this transition. Stock and packing checks are not included. */
export function canTransition(role: Role, order: OrderState, toStatus: OrderStatus): boolean {
  const transition = findTransition(order, toStatus);
  return transition !== undefined && hasPermission(role, transition.permission);
}

/** Whether transitions to the status exist and the role may make none of them. */
export function isStatusForbidden(role: Role, toStatus: OrderStatus): boolean {
  const transitions = TRANSITIONS.filter(({to}) => to === toStatus);
  return (
    transitions.length > 0 && !transitions.some(({permission}) => hasPermission(role, permission))
  );
}

export function isClosedStatus(status: OrderStatus): boolean {
  return status === 'delivered' || status === 'cancelled';
}

/** Whether a driver has been given the order and it is not closed yet. */
export function isDispatchedStatus(status: OrderStatus): boolean {
  return status === 'assigned' || status === 'out_for_delivery' || status === 'failed';
}

/** Whether stock has been taken for the order while its unscanned units are still on the shelf. */
export function isPackableStatus(status: OrderStatus): boolean {
  return status === 'confirmed' || status === 'packing';
}

export function canEditLines(status: OrderStatus): boolean {
  return status === 'new' || isPackableStatus(status);
}

export function canEditFulfilmentMethod(status: OrderStatus): boolean {
  return canEditLines(status) || status === 'packed';
}

export function isAssignable({status, fulfilment_method}: OrderState): boolean {
  return (
    fulfilment_method === 'delivery' &&
    (status === 'packed' || status === 'assigned' || status === 'failed')
  );
}

export function isReturnableStatus(status: OrderStatus): boolean {
  return status === 'failed' || status === 'delivered';
}
