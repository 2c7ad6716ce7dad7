import type {Order} from '../records.ts';
import {getShelfOffset, sumByProduct} from '../stock.ts';
import {applyOrderEffect} from './applyEffects.ts';
import type {ChangeContext} from './context.ts';
import type {
  ChangeEffects,
  Decision,
  ProductEffect,
  ShelfMovementEntry,
  StockMovementEntry,
} from './effects.ts';
import type {ChangeType} from './payloads.ts';

type ProductDelta = Pick<StockMovementEntry, 'product_id' | 'delta'>;

// A scan or handover is recorded as the units move. Any other change may be entered at another time.
const IMMEDIATE_CHANGE_TYPES: ChangeType[] = ['order.pack', 'order.transition'];

function listShelfOffsets(order: Order, sign: 1 | -1): ProductDelta[] {
  return order.lines.map(line => ({
    product_id: line.product_id,
    delta: sign * getShelfOffset(order, line),
  }));
}

/** The shelf changes by the stock movements plus the change in the order's shelf offsets. */
function buildShelfMovements(
  type: ChangeType,
  decision: Decision,
  {records}: ChangeContext,
): ShelfMovementEntry[] {
  const deltas: ProductDelta[] = [...(decision.stock_movements ?? [])];
  const order = decision.order && records.getOrder(decision.order.order_id);
  if (decision.order && order) {
    deltas.push(
      ...listShelfOffsets(order, -1),
      ...listShelfOffsets(applyOrderEffect(order, decision.order), 1),
    );
  }
  const is_manual = !IMMEDIATE_CHANGE_TYPES.includes(type);
  return [...sumByProduct(deltas, item => item.delta)].map(([product_id, delta]) => ({
    product_id,
    delta,
    is_manual,
  }));
}

function isAlreadyCounted({product_id}: ProductDelta, {records, at}: ChangeContext): boolean {
  const lastCountedAt = records.getProduct(product_id)?.last_counted_at;
  return typeof lastCountedAt === 'string' && at < lastCountedAt;
}

function mergeProductEffects(
  effects: ProductEffect[],
  movements: StockMovementEntry[],
  at: string,
): ProductEffect[] {
  const effectsByProductId = new Map(effects.map(effect => [effect.product_id, effect]));
  for (const {product_id, delta} of movements) {
    const effect = effectsByProductId.get(product_id) ?? {product_id, at};
    effectsByProductId.set(product_id, {...effect, stock_delta: (effect.stock_delta ?? 0) + delta});
  }
  return [...effectsByProductId.values()];
}

/** Completes a decision with its shelf movements, audit compensation and product stock deltas. */
export function addStockEffects(
  type: ChangeType,
  decision: Decision,
  context: ChangeContext,
): ChangeEffects {
  const shelfMovements = buildShelfMovements(type, decision, context);
  const stockMovements = (decision.stock_movements ?? []).filter(movement => movement.delta !== 0);

  // An applied audit has already recorded the units that moved before its count. Reverse its share.
  for (const {product_id, delta} of shelfMovements.filter(movement =>
    isAlreadyCounted(movement, context),
  )) {
    stockMovements.push({product_id, delta: -delta, reason: 'audit'});
    shelfMovements.push({product_id, delta: -delta, is_manual: true});
  }

  return {
    order: decision.order,
    products: mergeProductEffects(decision.products ?? [], stockMovements, context.at),
    audit: decision.audit,
    member: decision.member,
    ledger: {
      stock_movements: stockMovements,
      shelf_movements: shelfMovements,
      cash_hand_in: decision.cash_hand_in,
    },
  };
}
