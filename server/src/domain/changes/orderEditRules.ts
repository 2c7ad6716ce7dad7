import {DomainError} from '../errors.ts';
import {MAX_AMOUNT_CENTS, MAX_ORDER_LINE_COUNT} from '../limits.ts';
import {computeOrderTotals} from '../orderTotals.ts';
import {assertPermission} from '../permissions.ts';
import type {Order, OrderTotals} from '../records.ts';
import {
  canEditFulfilmentMethod,
  canEditLines,
  isClosedStatus,
  isDispatchedStatus,
} from '../statusFlow.ts';
import {applyOrderEffect} from './applyEffects.ts';
import {
  assertUnusedId,
  assertValid,
  pickDefinedFields,
  requireOrder,
  requireProduct,
  type ChangeContext,
} from './context.ts';
import {assertHasAddress} from './deliveryRules.ts';
import type {Decision, LineValues, OrderEffect} from './effects.ts';
import {assertCanSell, buildLineMovements} from './orderStock.ts';
import {assertOrderVersion, assertStatusAllows} from './orderVersioning.ts';
import {ORDER_FIELD_NAMES, type ChangePayload, type LineInput} from './payloads.ts';

/** A new line copies its product's name and SKU; an existing line keeps its own. */
function buildLineValues(
  context: ChangeContext,
  inputs: LineInput[],
  existingLines: LineValues[],
): LineValues[] {
  assertValid(
    new Set(inputs.map(line => line.id)).size === inputs.length,
    'lines',
    'must have distinct ids',
  );
  const existingLinesById = new Map(existingLines.map(line => [line.id, line]));
  return inputs.map(({id, product_id, qty, unit_price_cents}) => {
    const existingLine = existingLinesById.get(id);
    assertValid(
      !existingLine || existingLine.product_id === product_id,
      'product_id',
      `of line ${id} cannot change`,
    );
    const {name, sku} = existingLine ?? requireProduct(context, product_id);
    return {id, product_id, name, sku, qty, unit_price_cents};
  });
}

function assertOrderWithinLimits({lines, total_cents, grand_total_cents}: Order): void {
  assertValid(
    lines.length >= 1 && lines.length <= MAX_ORDER_LINE_COUNT,
    'lines',
    `must have 1 to ${MAX_ORDER_LINE_COUNT} items, received ${lines.length}`,
  );
  assertValid(
    total_cents <= MAX_AMOUNT_CENTS,
    'total_cents',
    `must be at most ${MAX_AMOUNT_CENTS}`,
  );
  assertValid(grand_total_cents >= 0, 'discount_cents', 'must not exceed the value of the order');
}

function assertPackedUnitsKept(order: Order, updatedOrder: Order): void {
  const qtyByLineId = new Map(updatedOrder.lines.map(line => [line.id, line.qty]));
  const line = order.lines.find(({id, packed_qty}) => packed_qty > (qtyByLineId.get(id) ?? 0));
  if (line) {
    throw new DomainError(
      'quantity_exceeded',
      `qty of line ${line.id} must be at least its packed_qty ${line.packed_qty}`,
      {line_id: line.id, product_name: line.name, packed_qty: line.packed_qty},
    );
  }
}

export function decideOrderCreate(
  payload: ChangePayload<'order.create'>,
  context: ChangeContext,
): Decision {
  const {order_id} = payload;
  const {actor, at} = context;
  assertPermission(actor.role, 'orders.edit');
  assertUnusedId(context.records.getOrder(order_id), 'order_id', order_id);
  const order: Omit<Order, keyof OrderTotals> = {
    id: order_id,
    business_id: actor.business_id,
    number: null,
    external_number: payload.external_number ?? null,
    channel: payload.channel,
    customer_name: payload.customer_name,
    customer_phone: null,
    address: null,
    note: null,
    status: 'new',
    fulfilment_method: 'delivery',
    due_date: null,
    tracking_number: null,
    delivery_fee_cents: 0,
    discount_cents: 0,
    tax_cents: 0,
    driver_member_id: null,
    needs_unpacking: false,
    alert: null,
    created_by: actor.member_id,
    created_at: at,
    updated_at: at,
    closed_at: null,
    version: 1,
    sync_version: 0,
    lines: buildLineValues(context, payload.lines, []).map(line => ({
      ...line,
      packed_qty: 0,
      returned_qty: 0,
    })),
    events: [],
    payments: [],
    proofs: [],
    ...pickDefinedFields(payload, ORDER_FIELD_NAMES),
  };
  const created = {...order, ...computeOrderTotals(order)};
  assertOrderWithinLimits(created);
  return {order: {order_id, at, created}};
}

export function decideOrderUpdate(
  payload: ChangePayload<'order.update'>,
  context: ChangeContext,
): Decision {
  const {changed_lines = [], removed_line_ids = []} = payload;
  const order = requireOrder(context, payload.order_id);
  assertPermission(context.actor.role, 'orders.edit');
  assertOrderVersion(order, payload.version);
  assertStatusAllows(!isClosedStatus(order.status), order, 'editing');

  const effect: OrderEffect = {
    order_id: order.id,
    at: context.at,
    is_versioned: true,
    fields: pickDefinedFields(payload, ORDER_FIELD_NAMES),
  };
  if (changed_lines.length > 0 || removed_line_ids.length > 0) {
    assertStatusAllows(canEditLines(order.status), order, 'editing lines');
    effect.saved_lines = buildLineValues(context, changed_lines, order.lines);
    effect.removed_line_ids = removed_line_ids;
  }

  const updatedOrder = applyOrderEffect(order, effect);
  if (updatedOrder.fulfilment_method !== order.fulfilment_method) {
    assertStatusAllows(canEditFulfilmentMethod(order.status), order, 'changing fulfilment_method');
  }
  if (isDispatchedStatus(order.status)) {
    assertHasAddress(updatedOrder);
  }
  assertOrderWithinLimits(updatedOrder);
  assertPackedUnitsKept(order, updatedOrder);

  const movements =
    order.status === 'new' ? [] : buildLineMovements(order.lines, updatedOrder.lines);
  assertCanSell(context, movements, payload.allow_insufficient_stock);
  return {order: effect, stock_movements: movements};
}
