import {v4 as createUuid} from 'uuid';
import {
  MAX_LINE_QTY,
  sumByProduct,
  type LineInput,
  type Order,
  type Product,
  type QtyByProductId,
} from '../../../domain';

export interface DraftLine extends LineInput {
  name: string;
}

/** The line copies the product's price, so a later price change does not affect it. */
export function createDraftLine(product: Product, qty = 1): DraftLine {
  return {
    id: createUuid(),
    product_id: product.id,
    name: product.name,
    qty,
    unit_price_cents: product.price_cents,
  };
}

export function replaceLine(lines: DraftLine[], changedLine: DraftLine): DraftLine[] {
  return lines.map(line => (line.id === changedLine.id ? changedLine : line));
}

/** Adds one unit to the product's first line, or appends a line for it. */
export function addProductUnit(lines: DraftLine[], product: Product): DraftLine[] {
  const line = lines.find(({product_id}) => product_id === product.id);
  return line
    ? replaceLine(lines, {...line, qty: Math.min(line.qty + 1, MAX_LINE_QTY)})
    : [...lines, createDraftLine(product)];
}

/** Returns the units of each product that `lines` need beyond the stock taken for `savedOrder`. */
export function computeRequiredQtys(
  lines: DraftLine[],
  savedOrder: Order | undefined,
): QtyByProductId {
  const takenLines = savedOrder && savedOrder.status !== 'new' ? savedOrder.lines : [];
  const credits = takenLines.map(line => ({...line, qty: -line.qty}));
  return sumByProduct([...lines, ...credits], line => line.qty);
}
