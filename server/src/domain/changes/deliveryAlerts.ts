import type {Order} from '../records.ts';
import {assertValid, requireLine, type ChangeContext} from './context.ts';
import type {ChangePayload} from './payloads.ts';

/** Covers a driver whose `delivered` transition will be rejected although the parcel is gone. */
function describeDeliveryConflict(
  order: Order,
  {actor, records}: ChangeContext,
): string | undefined {
  if (actor.role !== 'driver' || actor.member_id === null) {
    return undefined;
  }
  const driverName = records.getMember(actor.member_id)?.name ?? 'A driver';
  if (order.driver_member_id !== actor.member_id) {
    return `${driverName} delivered this order, but it was reassigned meanwhile. Don't send it out again.`;
  }
  if (order.status === 'cancelled' || order.status === 'failed') {
    return `${driverName} delivered this order, but it was marked ${order.status} meanwhile. Check the stock and payment.`;
  }
  return undefined;
}

function describeRefusedLines(
  order: Order,
  {refused_lines = []}: ChangePayload<'order.proof'>,
): string | undefined {
  const items = refused_lines.map(({line_id, qty}) => {
    const line = requireLine(order, line_id);
    assertValid(
      qty <= line.qty,
      'refused_lines',
      `qty must be at most ${line.qty}, received ${qty}`,
    );
    return `${qty} × ${line.name}`;
  });
  return items.length > 0
    ? `Refused at the door: ${items.join(', ')}. Return to stock once the driver is back.`
    : undefined;
}

/** Returns the order's alert with this delivery's problems first, or undefined if it had none. */
export function buildDeliveryAlert(
  order: Order,
  payload: ChangePayload<'order.proof'>,
  context: ChangeContext,
): string | undefined {
  const problems = [describeDeliveryConflict(order, context), describeRefusedLines(order, payload)];
  return problems.some(Boolean) ? [...problems, order.alert].filter(Boolean).join('\n') : undefined;
}
