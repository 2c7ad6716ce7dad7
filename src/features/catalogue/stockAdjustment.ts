import {MAX_STOCK_QTY, type AdjustmentReason, type ChangePayload} from '../../domain';

export const DIRECTIONS = ['add', 'remove'] as const;
type Direction = (typeof DIRECTIONS)[number];

export interface AdjustmentValues {
  direction: Direction;
  /** Unsigned, since a phone's number pad has no minus key. */
  qty: string;
  reason: AdjustmentReason;
  note: string;
}

export const INITIAL_ADJUSTMENT: AdjustmentValues = {
  direction: 'add',
  qty: '',
  reason: 'received',
  note: '',
};

// Received goods always add and damaged goods always remove. Only a correction goes either way.

export function setDirection(values: AdjustmentValues, direction: Direction): AdjustmentValues {
  if (values.reason === 'correction') {
    return {...values, direction};
  }
  return {...values, direction, reason: direction === 'add' ? 'received' : 'damaged'};
}

export function setReason(values: AdjustmentValues, reason: AdjustmentReason): AdjustmentValues {
  if (reason === 'correction') {
    return {...values, reason};
  }
  return {...values, reason, direction: reason === 'received' ? 'add' : 'remove'};
}

/** Returns the signed quantity, or 0 while `qty` is not an integer from 1 to MAX_STOCK_QTY. */
export function getAdjustmentDelta({direction, qty}: AdjustmentValues): number {
  const units = Number(qty);
  if (!Number.isInteger(units) || units < 1 || units > MAX_STOCK_QTY) {
    return 0;
  }
  return direction === 'add' ? units : -units;
}

export function buildAdjustment(
  productId: string,
  delta: number,
  reason: AdjustmentReason,
  note = '',
): ChangePayload<'stock.adjust'> {
  return {type: 'stock.adjust', product_id: productId, delta, reason, note: note.trim() || null};
}
