import type {FulfilmentMethod, OrderStatus, Role} from '../../../src/domain/index.ts';
import {
  commitChange,
  createOrder,
  createProduct,
  buildLine,
  createTestBusiness,
  createTestMember,
  requestAssignment,
  type TestBusiness,
} from '../../support/index.ts';
import {
  DELIVERERS,
  MANAGERS,
  PACKERS,
  SELLERS,
  STAFF,
  UNASSIGNED_ORDER,
  type PermissionRow,
} from '../permissionRow.ts';

interface TransitionCase {
  from: OrderStatus;
  to: OrderStatus;
  allowed: Role[];
  method?: FulfilmentMethod;
  stock?: number;
  fields?: object;
}

const TRANSITION_CASES: TransitionCase[] = [
  {from: 'new', to: 'confirmed', allowed: SELLERS},
  {
    from: 'new',
    to: 'confirmed',
    allowed: MANAGERS,
    stock: 0,
    fields: {allow_insufficient_stock: true},
  },
  {from: 'confirmed', to: 'cancelled', allowed: SELLERS},
  {from: 'confirmed', to: 'packing', allowed: PACKERS},
  {from: 'packing', to: 'cancelled', allowed: MANAGERS},
  {from: 'packing', to: 'packed', allowed: PACKERS},
  {
    from: 'packing',
    to: 'packed',
    allowed: MANAGERS,
    fields: {packing_override: 'in_parcel', reason: 'Torn label'},
  },
  {from: 'packed', to: 'delivered', allowed: STAFF, method: 'collection'},
  {from: 'assigned', to: 'out_for_delivery', allowed: DELIVERERS},
  {from: 'out_for_delivery', to: 'delivered', allowed: DELIVERERS},
  {from: 'out_for_delivery', to: 'failed', allowed: DELIVERERS, fields: {reason: 'Nobody in'}},
];

async function arrangeTransition(
  business: TestBusiness,
  {from, to, method, stock = 10, fields}: TransitionCase,
) {
  const line = buildLine(await createProduct(business, {stock}));
  const {id, version} = await createOrder(business, {
    status: from,
    fulfilment_method: method,
    lines: [line],
  });
  if (to === 'packed' && !fields) {
    await commitChange(business.admin, {
      type: 'order.pack',
      order_id: id,
      line_id: line.id,
      delta: 1,
    });
  }
  return {params: {id}, body: {version, to_status: to, ...fields}};
}

/** A transition can be sent as a direct call or as a change. */
function listTransitionRows(transitionCase: TransitionCase): PermissionRow[] {
  const {from, to, allowed, fields = {}} = transitionCase;
  const row = {
    variant: [`${from} to ${to}`, ...Object.keys(fields)].join(', '),
    allowed,
    ...(allowed === DELIVERERS ? {namesRecord: true} : UNASSIGNED_ORDER),
  };
  return [
    {
      ...row,
      subject: 'transitionOrder',
      arrange: ({business}) => arrangeTransition(business, transitionCase),
    },
    {
      ...row,
      subject: 'order.transition',
      async arrange({business}) {
        const {params, body} = await arrangeTransition(business, transitionCase);
        return {payload: {type: 'order.transition', order_id: params.id, ...body}};
      },
    },
  ];
}

async function arrangeAssignment(business: TestBusiness, driverMemberId: string) {
  const {id, version} = await createOrder(business, {status: 'packed'});
  return {params: {id}, body: {version, driver_member_id: driverMemberId}};
}

export const rows: PermissionRow[] = [
  ...TRANSITION_CASES.flatMap(listTransitionRows),
  {
    subject: 'transitionOrder',
    variant: "another driver's order",
    allowed: MANAGERS,
    ...UNASSIGNED_ORDER,
    async arrange({server, business}) {
      const {memberId} = await createTestMember(server, business.id, 'driver');
      const packedOrder = await createOrder(business, {status: 'packed'});
      const {order} = (await requestAssignment(business.admin, packedOrder, memberId)).body;
      return {
        params: {id: order.id},
        body: {version: order.version, to_status: 'out_for_delivery'},
      };
    },
  },
  {
    subject: 'assignOrder',
    allowed: MANAGERS,
    ...UNASSIGNED_ORDER,
    arrange: ({business}) => arrangeAssignment(business, business.driver.memberId),
  },
  {
    subject: 'assignOrder',
    variant: 'foreign driver',
    allowed: MANAGERS,
    ...UNASSIGNED_ORDER,
    namesForeignRecord: true,
    arrange: async ({server, business}) =>
      arrangeAssignment(business, (await createTestBusiness(server)).driver.memberId),
  },
];
