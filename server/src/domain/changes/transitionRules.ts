import {DomainError} from '../errors.ts';
import {assertPermission} from '../permissions.ts';
import type {Order} from '../records.ts';
import {findTransition, isStatusForbidden} from '../statusFlow.ts';
import {assertValid, requireOrder, type ChangeContext} from './context.ts';
import type {Decision, OrderEffect, StockMovementEntry} from './effects.ts';
import {assertCanSell} from './orderStock.ts';
import {assertOrderVersion, assertStatusAllows, buildStatusEffect} from './orderVersioning.ts';
import {decidePackingCompletion} from './packingRules.ts';
import type {ChangePayload} from './payloads.ts';

type TransitionPayload = ChangePayload<'order.transition'>;

function assertTransitionAllowed(
  {actor}: ChangeContext,
  order: Order,
  {to_status, version}: TransitionPayload,
): void {
  if (isStatusForbidden(actor.role, to_status)) {
    throw new DomainError('forbidden', `role ${actor.role} cannot set status ${to_status}`);
  }
  assertOrderVersion(order, version);
  const transition = findTransition(order, to_status);
  assertStatusAllows(transition !== undefined, order, `to_status ${to_status}`);
  assertPermission(actor.role, transition.permission);
}

function decideCancellation(order: Order, effect: OrderEffect): Decision {
  if (order.status === 'new') {
    return {order: effect};
  }
  return {
    order: {...effect, fields: {needs_unpacking: order.lines.some(line => line.packed_qty > 0)}},
    stock_movements: order.lines.map(({product_id, qty}) => ({
      product_id,
      delta: qty,
      reason: 'cancel_return',
    })),
  };
}

export function decideTransition(payload: TransitionPayload, context: ChangeContext): Decision {
  const {to_status, reason, tracking_number = null} = payload;
  const order = requireOrder(context, payload.order_id);
  assertTransitionAllowed(context, order, payload);
  const effect = buildStatusEffect(context, order, to_status, {reason});

  switch (to_status) {
    case 'confirmed': {
      const sales = order.lines.map(({product_id, qty}): StockMovementEntry => ({
        product_id,
        delta: -qty,
        reason: 'sale',
      }));
      assertCanSell(context, sales, payload.allow_insufficient_stock);
      return {order: effect, stock_movements: sales};
    }
    case 'packed':
      return decidePackingCompletion(payload, context, order, effect);
    case 'delivered':
      return {
        order:
          order.fulfilment_method === 'carrier' ? {...effect, fields: {tracking_number}} : effect,
      };
    case 'failed':
      assertValid(Boolean(reason), 'reason', 'is required when to_status is failed');
      return {order: effect};
    case 'cancelled':
      return decideCancellation(order, effect);
    default:
      return {order: effect};
  }
}
