import {
  canEditFulfilmentMethod,
  canEditLines,
  ORDER_FIELD_NAMES,
  type Order,
  type OrderFields,
} from '../../../domain';
import type {DraftLine} from './draftLines';

/** What a form changed in an order. `changedLines` includes added lines. */
export interface OrderEdits {
  fields: Partial<OrderFields>;
  changedLines: DraftLine[];
  removedLineIds: string[];
}

export function findOrderEdits(order: Order, fields: OrderFields, lines: DraftLine[]): OrderEdits {
  const savedLinesById = new Map(order.lines.map(line => [line.id, line]));
  const keptLineIds = new Set(lines.map(line => line.id));
  const changedNames = ORDER_FIELD_NAMES.filter(name => fields[name] !== order[name]);
  return {
    fields: Object.fromEntries(changedNames.map(name => [name, fields[name]])),
    changedLines: lines.filter(({id, qty, unit_price_cents}) => {
      const savedLine = savedLinesById.get(id);
      return savedLine?.qty !== qty || savedLine.unit_price_cents !== unit_price_cents;
    }),
    removedLineIds: order.lines.map(line => line.id).filter(id => !keptLineIds.has(id)),
  };
}

export function hasOrderEdits({fields, changedLines, removedLineIds}: OrderEdits): boolean {
  return Object.keys(fields).length + changedLines.length + removedLineIds.length > 0;
}

/** Repeats `edits` on a later version of the order, except those that its status now forbids. */
export function applyOrderEdits(
  order: Order,
  edits: OrderEdits,
): {fields: OrderFields; lines: DraftLine[]} {
  const fields = {...order, ...edits.fields};
  if (!canEditFulfilmentMethod(order.status)) {
    fields.fulfilment_method = order.fulfilment_method;
  }
  const linesById = new Map<string, DraftLine>(order.lines.map(line => [line.id, line]));
  if (canEditLines(order.status)) {
    edits.changedLines.forEach(line => linesById.set(line.id, line));
    edits.removedLineIds.forEach(id => linesById.delete(id));
  }
  return {fields, lines: [...linesById.values()]};
}
