import {randomUUID} from 'node:crypto';
import type {LineInput, Order, OrderStatus, Role} from '../../../src/domain/index.ts';
import {
  advanceOrder,
  buildChange,
  buildLine,
  buildOrderPayload,
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  type QueuedPayload,
  type TestServer,
} from '../../support/index.ts';
import {
  DELIVERERS,
  MANAGERS,
  MEMBERS,
  PACKERS,
  SELLERS,
  STAFF,
  UNASSIGNED_ORDER,
  type PermissionRow,
  type RowFixture,
  type RowRequest,
} from '../permissionRow.ts';

type BuildRequest = (order: Order, fixture: RowFixture) => RowRequest | Promise<RowRequest>;

/** From `assigned` on, the order belongs to the business's driver. */
function buildOrderRow(
  subject: string,
  allowed: Role[],
  status: OrderStatus,
  buildRequest: BuildRequest,
  overrides?: Partial<PermissionRow>,
): PermissionRow {
  return {
    subject,
    variant: status,
    allowed,
    ...(['out_for_delivery', 'delivered'].includes(status)
      ? {namesRecord: true}
      : UNASSIGNED_ORDER),
    arrange: async fixture => buildRequest(await createOrder(fixture.business, {status}), fixture),
    ...overrides,
  };
}

function buildPayment(
  order: Order,
  amount_cents: number,
  holder_member_id?: string,
): QueuedPayload {
  return {
    type: 'payment.record',
    order_id: order.id,
    payment_id: randomUUID(),
    amount_cents,
    method: 'cash',
    holder_member_id,
  };
}

function buildHandIn(driver_member_id: string): RowRequest {
  return {
    payload: {type: 'cash.hand_in', driver_member_id, expected_cents: 500, received_cents: 500},
  };
}

async function createForeignLine(server: TestServer): Promise<LineInput> {
  return buildLine(await createProduct(await createTestBusiness(server)));
}

export const rows: PermissionRow[] = [
  buildOrderRow('pushChanges', [...SELLERS, 'driver'], 'out_for_delivery', order => ({
    body: {
      sent_at: new Date().toISOString(),
      changes: [buildChange(buildPayment(order, 500), {depends_on_change_id: undefined})],
    },
  })),
  buildOrderRow('listAppliedChanges', MEMBERS, 'delivered', () => ({query: {ids: randomUUID()}}), {
    namesRecord: false,
  }),
  buildOrderRow('pullChanges', MEMBERS, 'delivered', () => ({}), {namesRecord: false}),
  buildOrderRow(
    'listOrders',
    MEMBERS,
    'delivered',
    order => ({
      query: {driver_member_id: order.driver_member_id, product_id: order.lines[0]!.product_id},
    }),
    {namesRecord: false},
  ),
  buildOrderRow('getOrder', STAFF, 'new', ({id}) => ({params: {id}})),
  buildOrderRow('getOrder', MEMBERS, 'out_for_delivery', ({id}) => ({params: {id}})),
  {
    subject: 'order.create',
    allowed: SELLERS,
    namesRecord: true,
    arrange: async ({business}) => ({
      payload: buildOrderPayload([buildLine(await createProduct(business))]),
    }),
  },
  buildOrderRow('order.update', SELLERS, 'new', ({id, version, lines}) => ({
    payload: {type: 'order.update', order_id: id, version, changed_lines: [{...lines[0]!, qty: 3}]},
  })),
  buildOrderRow(
    'order.update',
    SELLERS,
    'new',
    async ({id, version}, {server}) => ({
      payload: {
        type: 'order.update',
        order_id: id,
        version,
        changed_lines: [await createForeignLine(server)],
      },
    }),
    {variant: 'foreign product', namesForeignRecord: true},
  ),
  buildOrderRow('order.pack', PACKERS, 'packing', ({id, lines}) => ({
    payload: {type: 'order.pack', order_id: id, line_id: lines[0]!.id, delta: 1},
  })),
  buildOrderRow('order.unpack', PACKERS, 'packed', async (order, {business}) => {
    await advanceOrder(business, order, 'cancelled');
    return {payload: {type: 'order.unpack', order_id: order.id}};
  }),
  buildOrderRow('order.dismiss_alert', MANAGERS, 'new', ({id}) => ({
    payload: {type: 'order.dismiss_alert', order_id: id},
  })),
  buildOrderRow('order.return', MANAGERS, 'delivered', ({id, version, lines}) => ({
    payload: {
      type: 'order.return',
      order_id: id,
      version,
      lines: [{line_id: lines[0]!.id, restock_qty: 1, write_off_qty: 0}],
    },
  })),
  ...(['packed', 'out_for_delivery'] as const).map(status =>
    buildOrderRow('order.proof', DELIVERERS, status, ({id}) => ({
      payload: {type: 'order.proof', order_id: id, recipient_name: 'Receptionist'},
    })),
  ),
  buildOrderRow('payment.record', SELLERS, 'new', order => ({payload: buildPayment(order, 500)})),
  buildOrderRow('payment.record', [...SELLERS, 'driver'], 'out_for_delivery', order => ({
    payload: buildPayment(order, 500),
  })),
  buildOrderRow(
    'payment.record',
    MANAGERS,
    'delivered',
    async (order, {business}) => {
      await commitChange(business.admin, buildPayment(order, 500));
      return {payload: buildPayment(order, -500)};
    },
    {variant: 'refund'},
  ),
  buildOrderRow(
    'payment.record',
    MANAGERS,
    'out_for_delivery',
    async (order, {server}) => ({
      payload: buildPayment(order, 500, (await createTestBusiness(server)).driver.memberId),
    }),
    {
      variant: 'foreign cash holder',
      // The same refusal as for any id that is not one of the order's drivers.
      exceptions: {admin: 'validation_failed', manager: 'validation_failed'},
    },
  ),
  buildOrderRow('cash.hand_in', MANAGERS, 'delivered', async (order, {business: {driver}}) => {
    await commitChange(driver, buildPayment(order, 500));
    return buildHandIn(driver.memberId);
  }),
];
