import {randomUUID} from 'node:crypto';
import type {
  ChangePayload,
  LineInput,
  Order,
  OrderStatus,
  Product,
} from '../../src/domain/index.ts';
import {commitChange, getMinutesAgo, pullChanges, type TestChange} from './changes.ts';
import type {TestBusiness, TestUser} from './testBusiness.ts';

const MINUTES_PER_YEAR = 525_600;
const DELIVERY_FLOW: OrderStatus[] = [
  'new',
  'confirmed',
  'packing',
  'packed',
  'assigned',
  'out_for_delivery',
  'delivered',
];

export async function getProduct({admin}: TestBusiness, productId: string): Promise<Product> {
  return (await pullChanges(admin)).products.find(product => product.id === productId)!;
}

/** Creates a product with a stock of 10, a year ago so that tests can date changes after it. */
export async function createProduct(
  business: TestBusiness,
  fields: Partial<ChangePayload<'product.create'>> = {},
): Promise<Product> {
  const product_id = fields.product_id ?? randomUUID();
  await commitChange(
    business.admin,
    {
      type: 'product.create',
      product_id,
      name: 'Wildflower honey',
      sku: product_id,
      price_cents: 1000,
      stock: 10,
      ...fields,
    },
    {created_at: getMinutesAgo(MINUTES_PER_YEAR)},
  );
  return getProduct(business, product_id);
}

/** Returns `[reason, delta]` for each movement, oldest first. */
export async function listMovements(
  {admin}: TestBusiness,
  productId: string,
): Promise<[string, number][]> {
  const response = await admin.api.get(`/products/${productId}/movements`).expect(200);
  return response.body.movements.reverse().map(({reason, delta}) => [reason, delta]);
}

export function buildLine(product: Product, qty = 1): LineInput {
  return {id: randomUUID(), product_id: product.id, qty, unit_price_cents: product.price_cents};
}

export async function getOrder({admin}: TestBusiness, orderId: string): Promise<Order> {
  return (await admin.api.get(`/orders/${orderId}`).expect(200)).body.order;
}

export function buildOrderPayload(
  lines: LineInput[],
  fields: Partial<ChangePayload<'order.create'>> = {},
): ChangePayload<'order.create'> {
  return {
    type: 'order.create',
    order_id: randomUUID(),
    channel: 'phone',
    customer_name: 'Corner Café',
    address: '2 Station Road',
    lines,
    ...fields,
  };
}

/** Returns the response, successful or not. */
export function requestTransition(
  {api}: TestUser,
  order: Order,
  toStatus: OrderStatus,
  fields: object = {},
) {
  return api
    .post(`/orders/${order.id}/transition`)
    .send({version: order.version, to_status: toStatus, ...fields});
}

export function requestAssignment({api}: TestUser, order: Order, driverMemberId: string) {
  return api
    .post(`/orders/${order.id}/assign`)
    .send({version: order.version, driver_member_id: driverMemberId});
}

async function moveOrder(
  business: TestBusiness,
  order: Order,
  toStatus: OrderStatus,
): Promise<Order> {
  const {admin, driver} = business;
  if (toStatus === 'assigned') {
    return (await requestAssignment(admin, order, driver.memberId).expect(200)).body.order;
  }
  if (toStatus === 'packed') {
    for (const {id, qty, packed_qty} of order.lines.filter(line => line.packed_qty < line.qty)) {
      await commitChange(admin, {
        type: 'order.pack',
        order_id: order.id,
        line_id: id,
        delta: qty - packed_qty,
      });
    }
  }
  const fields = toStatus === 'failed' ? {reason: 'Nobody in'} : {};
  return (await requestTransition(admin, order, toStatus, fields).expect(200)).body.order;
}

/** Takes a delivery order through every step up to `status`, with the business's driver. */
export async function advanceOrder(
  business: TestBusiness,
  order: Order,
  status: OrderStatus,
): Promise<Order> {
  let currentOrder = order;
  while (currentOrder.status !== status) {
    const isLastStep = status === 'cancelled' || currentOrder.status === 'out_for_delivery';
    const nextStatus = isLastStep
      ? status
      : DELIVERY_FLOW[DELIVERY_FLOW.indexOf(currentOrder.status) + 1]!;
    currentOrder = await moveOrder(business, currentOrder, nextStatus);
  }
  return currentOrder;
}

/** Creates an order in any status. Without `lines`, it has 2 units of a new product at 10.00. */
export async function createOrder(
  business: TestBusiness,
  {status = 'new', ...fields}: Partial<ChangePayload<'order.create'>> & {status?: OrderStatus} = {},
  overrides?: Partial<TestChange>,
): Promise<Order> {
  const payload = buildOrderPayload(
    fields.lines ?? [buildLine(await createProduct(business), 2)],
    fields,
  );
  await commitChange(business.admin, payload, overrides);
  return advanceOrder(business, await getOrder(business, payload.order_id), status);
}
