// Translates an applied change into table rows.
import {
  getCustomerKey,
  getOrderSearchText,
  listBarcodes,
  normalizeBarcode,
  normalizeSku,
  type Audit,
  type AuditEffect,
  type Order,
  type OrderEffect,
  type Product,
} from '../domain/index.ts';
import type {RowBatch} from './RowBatch.ts';
import type {AppliedChange} from './types.ts';

function addOrderRows(batch: RowBatch, order: Order, effect: OrderEffect): void {
  const {lines, events, payments: _payments, proofs: _proofs, ...columns} = order;
  const order_id = order.id;
  batch.upsertRow('orders', {
    ...columns,
    number: order.number ?? 0,
    customer_key: getCustomerKey(order),
    search_text: getOrderSearchText(order),
    packed_at: events.find(event => event.to_status === 'packed')?.at ?? null,
  });

  const changedLineIds = new Set([
    ...(effect.created?.lines ?? effect.saved_lines ?? []).map(line => line.id),
    ...Object.keys({...effect.packed_deltas, ...effect.returned_deltas}),
  ]);
  for (const line of lines.filter(({id}) => changedLineIds.has(id))) {
    batch.upsertRow('order_lines', {...line, order_id, ordered_at: order.created_at});
  }
  for (const id of effect.removed_line_ids ?? []) {
    batch.deleteRow('order_lines', {order_id, id});
  }
  if (effect.event) {
    batch.insertRow('status_events', {...effect.event, order_id});
  }
  if (effect.payment) {
    batch.insertRow('payments', {...effect.payment, order_id});
  }
  if (effect.proof) {
    batch.insertRow('delivery_proofs', {...effect.proof, order_id});
  }
}

/** Records the order's previous customer_key, so that their totals are recomputed. */
function addReplacedCustomerRow(batch: RowBatch, order: Order, previousOrder: Order): void {
  const customer_key = getCustomerKey(previousOrder);
  if (customer_key !== getCustomerKey(order)) {
    batch.insertRow('replaced_customer_keys', {customer_key, sync_version: order.sync_version});
  }
}

function addProductRows(
  batch: RowBatch,
  product: Product,
  previousProduct: Product | undefined,
): void {
  batch.upsertRow('products', {...product, sku_key: normalizeSku(product.sku)});
  const keys = listBarcodes(product).map(normalizeBarcode);
  const previousKeys = previousProduct ? listBarcodes(previousProduct).map(normalizeBarcode) : [];
  for (const barcode_key of previousKeys.filter(key => !keys.includes(key))) {
    batch.deleteRow('product_barcodes', {barcode_key});
  }
  for (const barcode_key of keys.filter(key => !previousKeys.includes(key))) {
    batch.upsertRow('product_barcodes', {barcode_key, product_id: product.id});
  }
}

function addAuditRows(batch: RowBatch, {counts, ...columns}: Audit, effect: AuditEffect): void {
  const audit_id = columns.id;
  batch.upsertRow('audits', columns);
  const changedCounts =
    effect.fields?.counts ??
    effect.zero_counts ??
    counts.filter(count => count.product_id === effect.added_count?.product_id);
  for (const count of changedCounts) {
    batch.upsertRow('audit_counts', {...count, audit_id});
  }
  if (effect.reset) {
    batch.deleteRow('audit_counts', {audit_id, product_id: effect.reset.product_id});
  }
}

function addLedgerRows(
  batch: RowBatch,
  {effects, previousProducts, member_id, at}: AppliedChange,
): void {
  const {stock_movements, shelf_movements, cash_hand_in} = effects.ledger;
  const order_id = effects.order?.order_id ?? null;
  const balances = new Map<string, number>();
  for (const {product_id, delta, reason, note = null} of stock_movements) {
    const balance =
      (balances.get(product_id) ?? previousProducts.get(product_id)?.stock ?? 0) + delta;
    balances.set(product_id, balance);
    batch.insertRow('stock_movements', {
      product_id,
      delta,
      balance,
      reason,
      note,
      order_id,
      member_id,
      at,
    });
  }
  for (const movement of shelf_movements) {
    batch.insertRow('shelf_movements', {...movement, at});
  }
  if (cash_hand_in) {
    batch.insertRow('cash_hand_ins', {...cash_hand_in, member_id, at});
  }
}

export function addChangeRows(batch: RowBatch, change: AppliedChange): void {
  const {effects, records, previousProducts, previousOrder} = change;
  for (const product of records.products) {
    addProductRows(batch, product, previousProducts.get(product.id));
  }
  if (records.order && effects.order) {
    addOrderRows(batch, records.order, effects.order);
  }
  if (records.order && previousOrder) {
    addReplacedCustomerRow(batch, records.order, previousOrder);
  }
  if (records.audit && effects.audit) {
    addAuditRows(batch, records.audit, effects.audit);
  }
  if (records.member) {
    batch.upsertRow('members', records.member);
  }
  addLedgerRows(batch, change);
}
