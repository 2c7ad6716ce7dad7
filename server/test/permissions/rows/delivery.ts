import {createOrder} from '../../support/index.ts';
import {createTrackingToken} from '../../delivery/trackingRequests.ts';
import {
  DELIVERERS,
  MANAGERS,
  MEMBERS,
  UNASSIGNED_ORDER,
  type PermissionRow,
} from '../permissionRow.ts';

export const rows: PermissionRow[] = [
  {
    subject: 'assignOrders',
    allowed: MANAGERS,
    namesRecord: true,
    async arrange({business}) {
      const {id, version} = await createOrder(business, {status: 'packed'});
      return {
        body: {driver_member_id: business.driver.memberId, orders: [{order_id: id, version}]},
      };
    },
  },
  {subject: 'listCashHandIns', allowed: DELIVERERS, arrange: () => ({})},
  {
    subject: 'createTrackingLink',
    allowed: MEMBERS,
    ...UNASSIGNED_ORDER,
    arrange: async ({business}) => ({params: {id: (await createOrder(business)).id}}),
  },
  {
    subject: 'createTrackingLink',
    variant: "the driver's order",
    allowed: MEMBERS,
    namesRecord: true,
    arrange: async ({business}) => ({
      params: {id: (await createOrder(business, {status: 'assigned'})).id},
    }),
  },
  {
    subject: 'getTrackingPage',
    allowed: 'anyone',
    arrange: async ({business}) => ({
      query: {token: await createTrackingToken(business.admin, await createOrder(business))},
    }),
  },
];
