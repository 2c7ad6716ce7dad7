import {DomainError} from '../errors.ts';
import {prorateAmount} from '../money.ts';
import {computeLinesTotal} from '../orderTotals.ts';
import {assertPermission} from '../permissions.ts';
import type {Order, OrderLine} from '../records.ts';
import {isPackableStatus} from '../statusFlow.ts';
import {isLinePacked} from '../stock.ts';
import {assertValid, requireLine, requireOrder, type ChangeContext} from './context.ts';
import type {Decision, LineValues, OrderEffect} from './effects.ts';
import {buildLineMovements} from './orderStock.ts';
import {assertStatusAllows} from './orderVersioning.ts';
import type {ChangePayload} from './payloads.ts';

export function decidePack(
  {order_id, line_id, delta}: ChangePayload<'order.pack'>,
  context: ChangeContext,
): Decision {
  const order = requireOrder(context, order_id);
  assertPermission(context.actor.role, 'orders.pack');
  // A unit scanned offline before the cancellation is in the parcel and has to be unpacked.
  const isBeforeCancellation =
    order.status === 'cancelled' && order.closed_at !== null && context.at < order.closed_at;
  const isUnpacked = !order.needs_unpacking && order.lines.some(line => line.packed_qty > 0);
  assertStatusAllows(
    isPackableStatus(order.status) || (isBeforeCancellation && !isUnpacked),
    order,
    'scanning',
  );

  const line = requireLine(order, line_id);
  const packedQty = line.packed_qty + delta;
  if (packedQty < 0 || packedQty > line.qty) {
    throw new DomainError(
      'quantity_exceeded',
      `packed_qty must be between 0 and ${line.qty}, received ${packedQty}`,
      {line_id, product_name: line.name},
    );
  }
  const fields = isBeforeCancellation ? {needs_unpacking: true} : undefined;
  return {order: {order_id, at: context.at, packed_deltas: {[line_id]: delta}, fields}};
}

export function decideUnpack(
  {order_id}: ChangePayload<'order.unpack'>,
  context: ChangeContext,
): Decision {
  const order = requireOrder(context, order_id);
  assertPermission(context.actor.role, 'orders.pack');
  assertStatusAllows(order.status === 'cancelled', order, 'unpacking');
  return {order: {order_id, at: context.at, fields: {needs_unpacking: false}}};
}

function reduceLineToPackedQty({
  id,
  product_id,
  name,
  sku,
  unit_price_cents,
  packed_qty,
}: OrderLine): LineValues {
  return {id, product_id, name, sku, unit_price_cents, qty: packed_qty};
}

/** Takes the unscanned units out of the order, with their share of its discount and tax. */
function decideMissingUnits(order: Order, effect: OrderEffect): Decision {
  const lines = order.lines.map(reduceLineToPackedQty);
  const keptLines = lines.filter(line => line.qty > 0);
  if (keptLines.length === 0) {
    throw new DomainError(
      'packing_incomplete',
      'packing_override missing requires at least one scanned unit',
    );
  }
  const keptCents = computeLinesTotal(keptLines);
  return {
    order: {
      ...effect,
      saved_lines: keptLines,
      removed_line_ids: lines.filter(line => line.qty === 0).map(line => line.id),
      fields: {
        discount_cents: prorateAmount(order.discount_cents, keptCents, order.total_cents),
        tax_cents: prorateAmount(order.tax_cents, keptCents, order.total_cents),
      },
    },
    stock_movements: buildLineMovements(order.lines, keptLines),
  };
}

export function decidePackingCompletion(
  {packing_override, reason}: ChangePayload<'order.transition'>,
  context: ChangeContext,
  order: Order,
  effect: OrderEffect,
): Decision {
  const incompleteLines = order.lines.filter(line => !isLinePacked(line));
  if (incompleteLines.length === 0) {
    return {order: effect};
  }
  if (!packing_override) {
    throw new DomainError(
      'packing_incomplete',
      `packed_qty is below qty on ${incompleteLines.length} line(s)`,
    );
  }
  assertPermission(context.actor.role, 'orders.override');
  assertValid(Boolean(reason), 'reason', 'is required with packing_override');
  if (packing_override === 'missing') {
    return decideMissingUnits(order, effect);
  }
  const packed_deltas = Object.fromEntries(
    incompleteLines.map(line => [line.id, line.qty - line.packed_qty]),
  );
  return {order: {...effect, packed_deltas}};
}
