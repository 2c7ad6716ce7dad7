import {
  computeOrderTotals,
  isReturnableStatus,
  type Order,
  type OrderLine,
  type OrderTotals,
  type ReturnLineInput,
} from '../../domain';

export type QtyByLineId = Record<string, number>;
export type ReturnQtyField = 'restock_qty' | 'write_off_qty';

export interface DraftReturnLine extends Pick<ReturnLineInput, ReturnQtyField> {
  line: OrderLine;
}

export function getReturnableQty(line: OrderLine): number {
  return line.qty - line.returned_qty;
}

export function isReturnable(order: Order): boolean {
  return isReturnableStatus(order.status) && order.lines.some(line => getReturnableQty(line) > 0);
}

export function getReturnQty({restock_qty, write_off_qty}: DraftReturnLine): number {
  return restock_qty + write_off_qty;
}

export function createReturnDraft(
  order: Order,
  {isFullReturn}: {isFullReturn: boolean},
): DraftReturnLine[] {
  return order.lines
    .filter(line => getReturnableQty(line) > 0)
    .map(line => ({
      line,
      restock_qty: isFullReturn ? getReturnableQty(line) : 0,
      write_off_qty: 0,
    }));
}

/**
 * Sets one quantity and adjusts the other, so that their sum never exceeds the returnable units.
 * With `isFullReturn` the sum always equals them.
 */
export function setReturnQty(
  draftLine: DraftReturnLine,
  field: ReturnQtyField,
  qty: number,
  {isFullReturn}: {isFullReturn: boolean},
): DraftReturnLine {
  const otherField = field === 'restock_qty' ? 'write_off_qty' : 'restock_qty';
  const remainingQty = getReturnableQty(draftLine.line) - qty;
  const otherQty = isFullReturn ? remainingQty : Math.min(draftLine[otherField], remainingQty);
  return {...draftLine, [field]: qty, [otherField]: otherQty};
}

export function buildReturnLines(draft: DraftReturnLine[]): ReturnLineInput[] {
  return draft
    .filter(draftLine => getReturnQty(draftLine) > 0)
    .map(({line, ...quantities}) => ({line_id: line.id, ...quantities}));
}

export function computeTotalsAfterReturn(order: Order, qtyByLineId: QtyByLineId): OrderTotals {
  const lines = order.lines.map(line => ({
    ...line,
    returned_qty: line.returned_qty + (qtyByLineId[line.id] ?? 0),
  }));
  return computeOrderTotals({...order, lines});
}

/** Negative when the return leaves a refund due. */
export function computeAmountDueAfterReturn(order: Order, draft: DraftReturnLine[]): number {
  const qtyByLineId = Object.fromEntries(
    draft.map(draftLine => [draftLine.line.id, getReturnQty(draftLine)]),
  );
  const status = order.status === 'failed' ? 'cancelled' : order.status;
  return computeTotalsAfterReturn({...order, status}, qtyByLineId).amount_due_cents;
}
