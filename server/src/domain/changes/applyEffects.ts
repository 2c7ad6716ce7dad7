// Each function returns a new record and keeps the identity of every part that did not change.
import {computeOrderTotals} from '../orderTotals.ts';
import type {Audit, AuditCount, Member, Order, OrderLine, Product} from '../records.ts';
import {isClosedStatus} from '../statusFlow.ts';
import type {AuditEffect, MemberEffect, OrderEffect, ProductEffect} from './effects.ts';

function appendItem<Item>(items: Item[], item: Item | undefined): Item[] {
  return item === undefined ? items : [...items, item];
}

function applyLineEdits(lines: OrderLine[], effect: OrderEffect): OrderLine[] {
  if (!effect.saved_lines && !effect.removed_line_ids) {
    return lines;
  }
  const linesById = new Map(lines.map(line => [line.id, line]));
  for (const values of effect.saved_lines ?? []) {
    linesById.set(values.id, {
      packed_qty: 0,
      returned_qty: 0,
      ...linesById.get(values.id),
      ...values,
    });
  }
  for (const lineId of effect.removed_line_ids ?? []) {
    linesById.delete(lineId);
  }
  return [...linesById.values()];
}

function applyLineDeltas(
  lines: OrderLine[],
  {packed_deltas, returned_deltas}: OrderEffect,
): OrderLine[] {
  if (!packed_deltas && !returned_deltas) {
    return lines;
  }
  return lines.map(line => {
    const packedDelta = packed_deltas?.[line.id] ?? 0;
    const returnedDelta = returned_deltas?.[line.id] ?? 0;
    if (packedDelta === 0 && returnedDelta === 0) {
      return line;
    }
    return {
      ...line,
      packed_qty: line.packed_qty + packedDelta,
      returned_qty: line.returned_qty + returnedDelta,
    };
  });
}

/** For a record that does not exist yet, pass `effect.created`. The same holds below. */
export function applyOrderEffect(order: Order, effect: OrderEffect): Order {
  const status = effect.event?.to_status ?? order.status;
  const updatedOrder: Order = {
    ...order,
    ...effect.fields,
    status,
    closed_at: isClosedStatus(status) ? (order.closed_at ?? effect.at) : null,
    updated_at: effect.at,
    version: effect.is_versioned ? order.version + 1 : order.version,
    lines: applyLineDeltas(applyLineEdits(order.lines, effect), effect),
    events: appendItem(order.events, effect.event),
    payments: appendItem(order.payments, effect.payment),
    proofs: appendItem(order.proofs, effect.proof),
  };
  return Object.assign(updatedOrder, computeOrderTotals(updatedOrder));
}

export function applyProductEffect(product: Product, effect: ProductEffect): Product {
  return {
    ...product,
    ...effect.fields,
    stock: product.stock + (effect.stock_delta ?? 0),
    updated_at: effect.at,
  };
}

function addCount(counts: AuditCount[], addedCount: AuditCount): AuditCount[] {
  const existingCount = counts.find(count => count.product_id === addedCount.product_id);
  if (!existingCount) {
    return [...counts, addedCount];
  }
  const earliestCount =
    addedCount.first_counted_at < existingCount.first_counted_at ? addedCount : existingCount;
  const mergedCount = {...earliestCount, counted: existingCount.counted + addedCount.counted};
  return counts.map(count => (count === existingCount ? mergedCount : count));
}

export function applyAuditEffect(audit: Audit, effect: AuditEffect): Audit {
  const {fields, added_count, zero_counts, reset} = effect;
  if (added_count) {
    return {...audit, counts: addCount(audit.counts, added_count)};
  }
  if (zero_counts) {
    const countedIds = new Set(audit.counts.map(count => count.product_id));
    const newCounts = zero_counts.filter(count => !countedIds.has(count.product_id));
    return {...audit, counts: [...audit.counts, ...newCounts]};
  }
  if (reset) {
    const isOtherProduct = (item: {product_id: string}): boolean =>
      item.product_id !== reset.product_id;
    return {
      ...audit,
      counts: audit.counts.filter(isOtherProduct),
      resets: [...audit.resets.filter(isOtherProduct), reset],
    };
  }
  return {...audit, ...fields};
}

export function applyMemberEffect(member: Member, effect: MemberEffect): Member {
  return {...member, cash_in_hand_cents: member.cash_in_hand_cents + effect.cash_delta_cents};
}
