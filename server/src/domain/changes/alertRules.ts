import {assertPermission} from '../permissions.ts';
import {requireOrder, type ChangeContext} from './context.ts';
import type {Decision} from './effects.ts';
import type {ChangePayload} from './payloads.ts';

export function decideOrderAlert(
  payload: ChangePayload<'order.raise_alert' | 'order.dismiss_alert'>,
  context: ChangeContext,
): Decision {
  const order = requireOrder(context, payload.order_id);
  assertPermission(context.actor.role, 'orders.override');
  const alert = payload.type === 'order.raise_alert' ? payload.alert : null;
  return {order: {order_id: order.id, at: context.at, fields: {alert}}};
}
