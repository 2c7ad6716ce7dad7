import {expect, it} from 'vitest';
import {
  deleteUnusedPhotosJob,
  UNUSED_PHOTO_RETENTION_DAYS,
} from '../../src/photos/deleteUnusedPhotosJob.ts';
import {
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  getDaysAgo,
  setUpTestServer,
} from '../support/index.ts';
import {uploadPhoto} from './photoRequests.ts';

const server = await setUpTestServer();
const business = await createTestBusiness(server);
const {admin} = business;

async function runJobAfterDays(dayCount: number): Promise<void> {
  await server.context.database
    .updateTable('photos')
    .set({created_at: getDaysAgo(dayCount)})
    .where('business_id', '=', business.id)
    .execute();
  await deleteUnusedPhotosJob.run(server.context, {});
}

it('deletes an unused photo after the retention period', async () => {
  const url = await uploadPhoto(admin);

  await runJobAfterDays(UNUSED_PHOTO_RETENTION_DAYS + 1);

  expect((await admin.api.get(url)).status).toBe(404);
});

it('keeps an unused photo during the retention period', async () => {
  const url = await uploadPhoto(admin);

  await runJobAfterDays(UNUSED_PHOTO_RETENTION_DAYS - 1);

  expect((await admin.api.get(url)).status).toBe(200);
});

it("keeps an archived product's photo", async () => {
  const photo_url = await uploadPhoto(admin);
  await createProduct(business, {photo_url, is_archived: true});

  await runJobAfterDays(UNUSED_PHOTO_RETENTION_DAYS + 1);

  expect((await admin.api.get(photo_url)).status).toBe(200);
});

it("keeps a proof's photo", async () => {
  const photo_url = await uploadPhoto(admin);
  const order = await createOrder(business, {status: 'delivered'});
  await commitChange(admin, {type: 'order.proof', order_id: order.id, photo_url});

  await runJobAfterDays(UNUSED_PHOTO_RETENTION_DAYS + 1);

  expect((await admin.api.get(photo_url)).status).toBe(200);
});
