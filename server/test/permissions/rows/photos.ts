import {randomUUID} from 'node:crypto';
import {basename} from 'node:path';
import {SMALL_JPEG, uploadPhoto} from '../../photos/photoRequests.ts';
import {commitChange, createOrder, createProduct} from '../../support/index.ts';
import {DELIVERERS, MEMBERS, type PermissionRow} from '../permissionRow.ts';

export const rows: PermissionRow[] = [
  {
    subject: 'uploadPhoto',
    allowed: DELIVERERS,
    arrange: () => ({params: {id: randomUUID()}, body: {base64: SMALL_JPEG.toString('base64')}}),
  },
  {
    subject: 'getPhoto',
    variant: 'of a product',
    allowed: MEMBERS,
    namesRecord: true,
    exceptions: {driver: 'not_found'},
    async arrange({business}) {
      const photo_url = await uploadPhoto(business.admin);
      await createProduct(business, {photo_url});
      return {params: {id: basename(photo_url)}};
    },
  },
  {
    subject: 'getPhoto',
    variant: "of the driver's delivery",
    allowed: MEMBERS,
    namesRecord: true,
    async arrange({business}) {
      const photo_url = await uploadPhoto(business.driver);
      const order = await createOrder(business, {status: 'assigned'});
      await commitChange(business.driver, {type: 'order.proof', order_id: order.id, photo_url});
      return {params: {id: basename(photo_url)}, query: {size: 'full'}};
    },
  },
];
