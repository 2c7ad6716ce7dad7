import {createOrder} from '../../support/index.ts';
import {createTrackingToken} from '../../delivery/trackingRequests.ts';
import {DELIVERERS, MEMBERS, UNASSIGNED_ORDER, type PermissionRow} from '../permissionRow.ts';

export const rows: PermissionRow[] = [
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
