// Counts effects in the server's records, without relying on the results that it stored.
import assert from 'node:assert/strict';
import {validate as isUuid} from 'uuid';

import {
  sumBy,
  type Audit,
  type ChangePayload,
  type Order,
  type OrderLine,
  type QueuedChangeType,
} from '../../src/domain';
import type {SyncPage} from '../../src/services/generatedApi';
import {getSubjectId, type QueuedPayload} from '../../src/sync';
import type {TestShop} from '../testShop';

function filterByType<Type extends QueuedChangeType>(
  payloads: QueuedPayload[],
  type: Type,
): ChangePayload<Type>[] {
  return payloads.filter(
    (payload): payload is QueuedPayload & ChangePayload<Type> => payload.type === type,
  );
}

function assertSameItems(label: string, actual: unknown[], expected: unknown[]): void {
  assert.deepEqual({[label]: actual.toSorted()}, {[label]: expected.toSorted()});
}

/** A scan made offline before a cancellation can follow the override that filled the line. */
function replayPackedQty(line: OrderLine, initialQty: number, payloads: QueuedPayload[]): number {
  let packedQty = initialQty;
  for (const payload of payloads) {
    if (payload.type === 'order.pack' && payload.line_id === line.id) {
      packedQty += payload.delta;
    } else if (
      payload.type === 'order.transition' &&
      payload.to_status === 'packed' &&
      payload.packing_override === 'in_parcel'
    ) {
      packedQty = line.qty;
    }
  }
  return packedQty;
}

function checkLineEffects(
  order: Order,
  initialOrder: Order | undefined,
  payloads: QueuedPayload[],
): void {
  const returns = filterByType(payloads, 'order.return').flatMap(({lines}) => lines);
  for (const line of order.lines) {
    const initialQty = initialOrder?.lines.find(({id}) => id === line.id)?.packed_qty ?? 0;
    const returnedQty = sumBy(returns, item =>
      item.line_id === line.id ? item.restock_qty + item.write_off_qty : 0,
    );
    assert.equal(
      line.packed_qty,
      replayPackedQty(line, initialQty, payloads),
      `packed_qty of line ${line.id} differs from its scans`,
    );
    assert.equal(
      line.returned_qty,
      returnedQty,
      `returned_qty of line ${line.id} differs from its returns`,
    );
  }
}

function checkOrderEffects(
  order: Order,
  initialOrder: Order | undefined,
  payloads: QueuedPayload[],
): void {
  const transitionReasons = filterByType(payloads, 'order.transition').map(({reason}) => reason);
  // Every generated transition has an id as its reason.
  const eventReasons = order.events.map(({reason}) => reason).filter(isUuid);
  assertSameItems('transitions', eventReasons, transitionReasons);
  assertSameItems(
    'payments',
    order.payments.map(({id}) => id),
    filterByType(payloads, 'payment.record').map(({payment_id}) => payment_id),
  );
  assertSameItems(
    'proofs',
    order.proofs.map(proof => proof.recipient_name),
    filterByType(payloads, 'order.proof').map(proof => proof.recipient_name),
  );
  assert.equal(
    order.note,
    filterByType(payloads, 'order.update').at(-1)?.note ?? null,
    `note of order ${order.id} is not its last edit`,
  );
  checkLineEffects(order, initialOrder, payloads);
}

/** Skips recounted products: whether a count precedes a recount depends on the phones' clocks. */
function checkAuditEffects(audit: Audit, payloads: QueuedPayload[]): void {
  const counts = filterByType(payloads, 'audit.count');
  for (const productId of new Set([...counts, ...audit.counts].map(count => count.product_id))) {
    const isProduct = (item: {product_id: string}) => item.product_id === productId;
    if (!audit.resets.some(isProduct)) {
      assert.equal(
        audit.counts.find(isProduct)?.counted,
        sumBy(counts.filter(isProduct), ({delta}) => delta),
        `counted of product ${productId} differs from its counts`,
      );
    }
  }
}

/** `payloads` are the applied changes of every phone, in the order in which they were applied. */
export async function checkEffects(
  shop: TestShop,
  initialView: SyncPage,
  view: SyncPage,
  payloads: QueuedPayload[],
): Promise<void> {
  const listPayloads = (id: string) => payloads.filter(payload => getSubjectId(payload) === id);
  const listIds = (records: {id: string}[]) => records.map(({id}) => id);
  const listCreatedIds = (type: QueuedChangeType) => filterByType(payloads, type).map(getSubjectId);
  const listNotes = (rows: {note?: string | null}[]) => rows.map(({note}) => note);

  assertSameItems('orders', listIds(view.orders), [
    ...listIds(initialView.orders),
    ...listCreatedIds('order.create'),
  ]);
  assertSameItems('products', listIds(view.products), [
    ...listIds(initialView.products),
    ...listCreatedIds('product.create'),
  ]);
  assertSameItems('audits', listIds(view.audits), listCreatedIds('audit.start'));
  for (const order of view.orders) {
    checkOrderEffects(
      order,
      initialView.orders.find(({id}) => id === order.id),
      listPayloads(order.id),
    );
  }
  view.audits.forEach(audit => checkAuditEffects(audit, listPayloads(audit.id)));

  const adjustments = await shop.queryRows(
    'select note from stock_movements where business_id = $1 and note is not null',
  );
  const handIns = await shop.queryRows('select note from cash_hand_ins where business_id = $1');
  assertSameItems(
    'adjustments',
    listNotes(adjustments),
    listNotes(filterByType(payloads, 'stock.adjust')),
  );
  assertSameItems('handIns', listNotes(handIns), listNotes(filterByType(payloads, 'cash.hand_in')));
}
