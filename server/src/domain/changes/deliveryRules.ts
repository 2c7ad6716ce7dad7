import {DomainError} from '../errors.ts';
import {MAX_ORDER_PROOF_COUNT} from '../limits.ts';
import {assertPermission, wasAssignedTo, type Permission} from '../permissions.ts';
import type {Member, Order} from '../records.ts';
import {isAssignable, isDispatchedStatus} from '../statusFlow.ts';
import {assertValid, requireOrder, requireRecord, type ChangeContext} from './context.ts';
import {buildDeliveryAlert} from './deliveryAlerts.ts';
import type {Decision} from './effects.ts';
import {assertOrderVersion, assertStatusAllows, buildStatusEffect} from './orderVersioning.ts';
import type {ChangePayload} from './payloads.ts';

export function isActiveDriver(member: Member): boolean {
  return member.role === 'driver' && member.status === 'active';
}

export function assertHasAddress(order: Order): void {
  if (!order.address) {
    throw new DomainError(
      'address_required',
      `order ${order.id} needs an address to have a driver`,
    );
  }
}

/**
 * Returns the order for a payment or proof. Any driver who had the order may record these, because
 * that phone may have been offline when the order was reassigned. Others need the permission.
 */
export function requireDeliveryOrder(
  context: ChangeContext,
  orderId: string,
  permission: Permission,
): Order {
  const order = context.records.getOrder(orderId);
  if (order && wasAssignedTo(order, context.actor.member_id)) {
    return order;
  }
  const readableOrder = requireOrder(context, orderId);
  assertPermission(context.actor.role, permission);
  return readableOrder;
}

function buildAssignment(
  context: ChangeContext,
  order: Order,
  driver_member_id: string,
  reason?: string,
): Decision {
  assertHasAddress(order);
  const driver = requireRecord(
    context.records.getMember(driver_member_id),
    'driver_member_id',
    driver_member_id,
  );
  assertValid(isActiveDriver(driver), 'driver_member_id', 'must name an active driver');
  const effect = buildStatusEffect(context, order, 'assigned', {driver_member_id, reason});
  return {order: {...effect, fields: {driver_member_id}}};
}

export function decideAssign(
  {order_id, version, driver_member_id}: ChangePayload<'order.assign'>,
  context: ChangeContext,
): Decision {
  const order = requireOrder(context, order_id);
  assertPermission(context.actor.role, 'orders.assign');
  assertOrderVersion(order, version);
  assertStatusAllows(isAssignable(order), order, 'assigning');
  return buildAssignment(context, order, driver_member_id);
}

/**
 * Takes an open order from a driver who is leaving. Without a new driver, a parcel that was not
 * picked up is packed again, and one that left the shop counts as a failed delivery.
 */
export function decideTransfer(
  {order_id, driver_member_id, reason}: ChangePayload<'order.transfer'>,
  context: ChangeContext,
): Decision {
  const order = requireOrder(context, order_id);
  assertPermission(context.actor.role, 'orders.assign');
  assertStatusAllows(isDispatchedStatus(order.status), order, 'transferring');
  if (driver_member_id !== null) {
    return buildAssignment(context, order, driver_member_id, reason);
  }
  const effect =
    order.status === 'failed'
      ? {order_id, at: context.at, is_versioned: true}
      : buildStatusEffect(context, order, order.status === 'assigned' ? 'packed' : 'failed', {
          reason,
        });
  return {order: {...effect, fields: {driver_member_id}}};
}

/** An empty proof still records who delivered the order, and when. */
export function decideProof(
  payload: ChangePayload<'order.proof'>,
  context: ChangeContext,
): Decision {
  const {order_id, recipient_name = null, photo_url = null, signature_path = null} = payload;
  const {actor, at} = context;
  const order = requireDeliveryOrder(context, order_id, 'orders.deliver');
  assertValid(
    order.proofs.length < MAX_ORDER_PROOF_COUNT,
    'proofs',
    `must have at most ${MAX_ORDER_PROOF_COUNT} items`,
  );
  const proof = {recipient_name, photo_url, signature_path, member_id: actor.member_id, at};
  const alert = buildDeliveryAlert(order, payload, context);
  return {order: {order_id, at, proof, fields: alert === undefined ? undefined : {alert}}};
}
