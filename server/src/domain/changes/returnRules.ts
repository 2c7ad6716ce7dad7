import {DomainError} from '../errors.ts';
import {assertPermission} from '../permissions.ts';
import {isReturnableStatus} from '../statusFlow.ts';
import {assertValid, requireLine, requireOrder, type ChangeContext} from './context.ts';
import type {Decision, DeltaByLineId, StockMovementEntry} from './effects.ts';
import {assertOrderVersion, assertStatusAllows, buildStatusEffect} from './orderVersioning.ts';
import type {ChangePayload} from './payloads.ts';

/** Returns chosen units of a delivered order, or every unit of a failed one, which it cancels. */
export function decideReturn(
  payload: ChangePayload<'order.return'>,
  context: ChangeContext,
): Decision {
  const {order_id, reason} = payload;
  const order = requireOrder(context, order_id);
  assertPermission(context.actor.role, 'orders.return');
  assertOrderVersion(order, payload.version);
  assertStatusAllows(isReturnableStatus(order.status), order, 'returning');

  const returned_deltas: DeltaByLineId = {};
  const stock_movements: StockMovementEntry[] = [];
  for (const {line_id, restock_qty, write_off_qty} of payload.lines) {
    const {product_id, name, qty, returned_qty} = requireLine(order, line_id);
    const returnQty = (returned_deltas[line_id] ?? 0) + restock_qty + write_off_qty;
    if (returnQty > qty - returned_qty) {
      throw new DomainError(
        'quantity_exceeded',
        `line ${line_id} has ${qty - returned_qty} unit(s) to return, received ${returnQty}`,
        {line_id, product_name: name},
      );
    }
    returned_deltas[line_id] = returnQty;
    stock_movements.push(
      {product_id, delta: restock_qty + write_off_qty, reason: 'cancel_return', note: reason},
      {product_id, delta: -write_off_qty, reason: 'damaged', note: reason},
    );
  }

  if (order.status === 'delivered') {
    assertValid(
      Object.values(returned_deltas).some(qty => qty > 0),
      'lines',
      'must return at least one unit',
    );
    return {
      order: {order_id, at: context.at, is_versioned: true, returned_deltas},
      stock_movements,
    };
  }
  assertValid(
    order.lines.every(line => returned_deltas[line.id] === line.qty),
    'lines',
    'must return every unit of a failed order',
  );
  return {
    order: {...buildStatusEffect(context, order, 'cancelled', {reason}), returned_deltas},
    stock_movements,
  };
}
