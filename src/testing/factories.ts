import {v4 as createUuid} from 'uuid';

import {
  computeOrderTotals,
  isClosedStatus,
  type Audit,
  type Business,
  type Member,
  type Order,
  type OrderLine,
  type OrderTotals,
  type Product,
  type StatusEvent,
} from '../domain';

const TEST_BUSINESS_ID = '00000000-0000-4000-8000-0000000000b1';
/** The member whom createTestStore signs in. */
export const TEST_MEMBER_ID = '00000000-0000-4000-8000-0000000000a1';

let lastSerialNumber = 1000;

function getNextSerialNumber(): number {
  lastSerialNumber += 1;
  return lastSerialNumber;
}

function buildRecordFields() {
  return {id: createUuid(), business_id: TEST_BUSINESS_ID, sync_version: 1};
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: TEST_BUSINESS_ID,
    name: 'Harbour Provisions',
    currency: 'USD',
    time_zone: 'UTC',
    utc_offsets: [{starts_at: '1970-01-01T00:00:00.000Z', offset_minutes: 0}],
    address: null,
    phone: null,
    tax_number: null,
    receipt_footer: null,
    created_at: '2026-01-01T09:00:00.000Z',
    deletion_requested_at: null,
    sync_version: 1,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildRecordFields(),
    user_id: createUuid(),
    email: `member${getNextSerialNumber()}@example.com`,
    name: 'Van driver',
    role: 'driver',
    status: 'active',
    cash_in_hand_cents: 0,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...buildRecordFields(),
    name: 'Espresso beans 1 kg',
    sku: `SKU-${getNextSerialNumber()}`,
    barcode: null,
    alternate_barcodes: [],
    price_cents: 1000,
    stock: 10,
    low_stock_threshold: 2,
    available: true,
    photo_url: null,
    category: null,
    shelf_location: null,
    is_stock_tracked: true,
    is_archived: false,
    last_counted_at: null,
    updated_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildOrderLine(
  product = buildProduct(),
  overrides: Partial<OrderLine> = {},
): OrderLine {
  return {
    id: createUuid(),
    product_id: product.id,
    name: product.name,
    sku: product.sku,
    qty: 1,
    unit_price_cents: product.price_cents,
    packed_qty: 0,
    returned_qty: 0,
    ...overrides,
  };
}

export function buildStatusEvent(overrides: Partial<StatusEvent> = {}): StatusEvent {
  return {
    id: createUuid(),
    order_version: 2,
    from_status: 'new',
    to_status: 'confirmed',
    member_id: TEST_MEMBER_ID,
    driver_member_id: null,
    reason: null,
    at: new Date().toISOString(),
    ...overrides,
  };
}

/** Derives the totals, `closed_at`, and the assignment event of an order with a driver. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const {
    status = 'new',
    driver_member_id = null,
    created_at = new Date().toISOString(),
  } = overrides;
  const order: Omit<Order, keyof OrderTotals> = {
    ...buildRecordFields(),
    number: getNextSerialNumber(),
    external_number: null,
    channel: 'phone',
    customer_name: 'Riverside Bakery',
    customer_phone: null,
    address: '12 Mill Lane',
    note: null,
    status,
    fulfilment_method: 'delivery',
    due_date: null,
    tracking_number: null,
    delivery_fee_cents: 0,
    discount_cents: 0,
    tax_cents: 0,
    driver_member_id,
    needs_unpacking: false,
    alert: null,
    created_by: TEST_MEMBER_ID,
    created_at,
    updated_at: created_at,
    closed_at: isClosedStatus(status) ? created_at : null,
    version: 1,
    lines: [buildOrderLine()],
    events: driver_member_id
      ? [
          buildStatusEvent({
            from_status: 'packed',
            to_status: 'assigned',
            order_version: 1,
            driver_member_id,
          }),
        ]
      : [],
    payments: [],
    proofs: [],
    ...overrides,
  };
  return {...computeOrderTotals(order), ...order};
}

export function buildAudit(overrides: Partial<Audit> = {}): Audit {
  return {
    ...buildRecordFields(),
    status: 'open',
    started_by: TEST_MEMBER_ID,
    started_at: new Date().toISOString(),
    closed_at: null,
    counts: [],
    resets: [],
    ...overrides,
  };
}
