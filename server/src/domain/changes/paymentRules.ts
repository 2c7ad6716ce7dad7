import {DomainError} from '../errors.ts';
import {MAX_ORDER_PAYMENT_COUNT} from '../limits.ts';
import {assertPermission, wasAssignedTo, type Actor} from '../permissions.ts';
import type {Order} from '../records.ts';
import {assertUnusedId, assertValid, requireRecord, type ChangeContext} from './context.ts';
import {requireDeliveryOrder} from './deliveryRules.ts';
import type {Decision} from './effects.ts';
import type {ChangePayload} from './payloads.ts';

function assertAmountAtMost(field: string, cents: number, maxCents: number): void {
  if (cents > maxCents) {
    throw new DomainError(
      'amount_exceeded',
      `${field} must be at most ${maxCents} in magnitude, received ${cents}`,
      {max_cents: maxCents},
    );
  }
}

/** A driver holds the cash that they take. A manager can record it on a driver's behalf. */
function resolveCashHolderId(
  {method, holder_member_id}: ChangePayload<'payment.record'>,
  actor: Actor,
  order: Order,
): string | null {
  if (method !== 'cash') {
    return null;
  }
  if (holder_member_id === undefined || holder_member_id === actor.member_id) {
    return wasAssignedTo(order, actor.member_id) ? actor.member_id : null;
  }
  assertPermission(actor.role, 'cash.receive');
  assertValid(
    wasAssignedTo(order, holder_member_id),
    'holder_member_id',
    'must name a driver who had the order',
  );
  return holder_member_id;
}

export function decidePayment(
  payload: ChangePayload<'payment.record'>,
  context: ChangeContext,
): Decision {
  const {order_id, payment_id, amount_cents, method} = payload;
  const {actor, at} = context;
  const order = requireDeliveryOrder(context, order_id, 'payments.record');
  if (amount_cents < 0) {
    assertPermission(actor.role, 'payments.refund');
    assertAmountAtMost('amount_cents', -amount_cents, order.paid_cents);
  }
  assertUnusedId(
    order.payments.find(payment => payment.id === payment_id),
    'payment_id',
    payment_id,
  );
  assertValid(
    order.payments.length < MAX_ORDER_PAYMENT_COUNT,
    'payments',
    `must have at most ${MAX_ORDER_PAYMENT_COUNT} items`,
  );
  const holderId = resolveCashHolderId(payload, actor, order);
  const payment = {
    id: payment_id,
    amount_cents,
    method,
    member_id: actor.member_id,
    holder_member_id: holderId,
    at,
  };
  return {
    order: {order_id, at, payment},
    member: holderId === null ? undefined : {member_id: holderId, cash_delta_cents: amount_cents},
  };
}

/** Clears expected_cents from the driver; the ledger keeps any difference to received_cents. */
export function decideCashHandIn(
  payload: ChangePayload<'cash.hand_in'>,
  context: ChangeContext,
): Decision {
  const {driver_member_id, expected_cents, received_cents, note = null} = payload;
  assertPermission(context.actor.role, 'cash.receive');
  const driver = requireRecord(
    context.records.getMember(driver_member_id),
    'driver_member_id',
    driver_member_id,
  );
  assertAmountAtMost('expected_cents', expected_cents, driver.cash_in_hand_cents);
  return {
    member: {member_id: driver_member_id, cash_delta_cents: -expected_cents},
    cash_hand_in: {driver_member_id, expected_cents, received_cents, note},
  };
}
