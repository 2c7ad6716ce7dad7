import {TABLES_BY_CHANGE_TYPE} from '../../domain';
import type {PendingChange, QueuedPayload} from '../../sync';
import {
  buildMember,
  buildOrder,
  buildOrderLine,
  buildProduct,
  createTestStore,
} from '../../testing';
import {describeChange, listChangeDetails} from '.';

const product = buildProduct({name: 'Rigatoni'});
const line = buildOrderLine(product, {qty: 2});
const order = buildOrder({number: 1043, lines: [line]});
const driver = buildMember({name: 'Van driver'});
const records = {products: [product], orders: [order], members: [driver]};

const product_id = product.id;
const order_id = order.id;
const audit_id = 'audit-1';

function buildChange(payload: QueuedPayload, fields: Partial<PendingChange> = {}): PendingChange {
  return {
    id: 'change-1',
    change_id: 'change-1',
    sequence: 1,
    payload,
    created_at: order.created_at,
    attempts: 0,
    outcome: {status: 'waiting'},
    effects: {products: []},
    ...fields,
  };
}

const PAYLOADS_BY_TITLE: Record<string, QueuedPayload> = {
  'New product: Honey': {
    type: 'product.create',
    product_id,
    name: 'Honey',
    sku: 'H',
    price_cents: 1,
  },
  'Price change for Rigatoni': {type: 'product.update', product_id, price_cents: 1},
  'Linked 12345 to Rigatoni': {type: 'product.link_barcode', product_id, barcode: '12345'},
  'Received 5 × Rigatoni': {type: 'stock.adjust', product_id, delta: 5, reason: 'received'},
  'Stock −2 for Rigatoni': {type: 'stock.adjust', product_id, delta: -2, reason: 'damaged'},
  'New order for Corner Café': {
    type: 'order.create',
    order_id,
    channel: 'web',
    customer_name: 'Corner Café',
    lines: [],
  },
  'Changes on #1043': {type: 'order.update', order_id, version: 1, note: null, address: 'A'},
  'Item change on #1043': {type: 'order.update', order_id, version: 1, removed_line_ids: [line.id]},
  'Delivered #1043': {type: 'order.transition', order_id, version: 1, to_status: 'delivered'},
  'Returned 2 items from #1043': {
    type: 'order.return',
    order_id,
    version: 1,
    lines: [{line_id: line.id, restock_qty: 1, write_off_qty: 1}],
  },
  'Took 1 item out of #1043': {type: 'order.pack', order_id, line_id: line.id, delta: -1},
  'Put #1043 back on the shelf': {type: 'order.unpack', order_id},
  'Proof of delivery for #1043': {type: 'order.proof', order_id, recipient_name: 'Reception'},
  'Dismissed the alert on #1043': {type: 'order.dismiss_alert', order_id},
  'Cash refund of $40.00 on #1043': {
    type: 'payment.record',
    order_id,
    payment_id: 'payment-1',
    amount_cents: -4000,
    method: 'cash',
  },
  '$39.00 handed in by Van driver': {
    type: 'cash.hand_in',
    driver_member_id: driver.id,
    expected_cents: 4000,
    received_cents: 3900,
  },
  'Started a stock audit': {type: 'audit.start', audit_id},
  'Applied a stock audit': {type: 'audit.apply', audit_id},
  'Discarded a stock audit': {type: 'audit.discard', audit_id},
  'Counted 3 × Rigatoni': {type: 'audit.count', audit_id, product_id, delta: 3},
  'Counted 1 product as zero': {type: 'audit.count_zero', audit_id, product_ids: [product_id]},
  'Recount of Rigatoni': {type: 'audit.reset_count', audit_id, product_id},
};

it.each(Object.entries(PAYLOADS_BY_TITLE))('describes a change as "%s"', async (title, payload) => {
  const {store} = await createTestStore(records);

  expect(describeChange(store.getState(), buildChange(payload))).toBe(title);
});

it('has a case for every change type', () => {
  const describedTypes = Object.values(PAYLOADS_BY_TITLE).map(({type}) => type);

  expect(new Set(describedTypes)).toEqual(new Set(Object.keys(TABLES_BY_CHANGE_TYPE)));
});

it('names an order that has left the phone', async () => {
  const {store} = await createTestStore();
  const change = buildChange({type: 'order.proof', order_id}, {order_number: 1043});

  expect(describeChange(store.getState(), change)).toBe('Proof of delivery for #1043');
});

it("compares an edit's fields and lines with the current order", async () => {
  const {store} = await createTestStore(records);
  const change = buildChange({
    type: 'order.update',
    order_id,
    version: 1,
    discount_cents: 500,
    changed_lines: [{...line, qty: 5}],
  });

  expect(listChangeDetails(store.getState(), change)).toEqual([
    {label: 'Discount', enteredText: '$5.00', currentText: '$0.00'},
    {label: 'Rigatoni', enteredText: '5 × $10.00', currentText: '2 × $10.00'},
  ]);
});
