import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {getPhotoUrl, type Order} from '../../src/domain/index.ts';
import {
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  createTestMember,
  getOrder,
  requestAssignment,
  setUpTestServer,
  type TestUser,
} from '../support/index.ts';
import {requestUpload, SMALL_JPEG, uploadPhoto} from './photoRequests.ts';

const server = await setUpTestServer();
const business = await createTestBusiness(server);
const {admin, driver} = business;
const otherDriver = await createTestMember(server, business.id, 'driver');

/** The order is assigned to `driver`. */
async function createOrderWithProof(author: TestUser, photo_url: string): Promise<Order> {
  const {id} = await createOrder(business, {status: 'assigned'});
  await commitChange(author, {type: 'order.proof', order_id: id, photo_url});
  return getOrder(business, id);
}

it("gives a driver a manager's proof photo of their own order", async () => {
  const url = await uploadPhoto(admin);

  await createOrderWithProof(admin, url);

  expect((await driver.api.get(url)).status).toBe(200);
});

it('moves access to a proof photo when the order is reassigned', async () => {
  const url = await uploadPhoto(driver);
  const order = await createOrderWithProof(driver, url);

  await requestAssignment(admin, order, otherDriver.memberId).expect(200);

  expect((await driver.api.get(url)).status).toBe(404);
  expect((await otherDriver.api.get(url)).status).toBe(200);
});

it("returns 404 to a driver whose proof names another member's photo", async () => {
  const url = await uploadPhoto(otherDriver);

  await createOrderWithProof(driver, url);

  expect((await driver.api.get(url)).status).toBe(404);
});

it("returns 404 to a driver for a product's photo that a proof also names", async () => {
  const photo_url = await uploadPhoto(admin);
  await createProduct(business, {photo_url});

  await createOrderWithProof(admin, photo_url);

  expect((await driver.api.get(photo_url)).status).toBe(404);
});

it("refuses content for the photo that another member's proof is waiting for", async () => {
  const url = getPhotoUrl(randomUUID());
  await createOrderWithProof(driver, url);

  const response = await requestUpload(otherDriver, SMALL_JPEG, url);

  expect(response.status).toBe(409);
});

it("accepts a proof's photo from its author after the order is reassigned", async () => {
  const url = getPhotoUrl(randomUUID());
  const order = await createOrderWithProof(driver, url);
  await requestAssignment(admin, order, otherDriver.memberId).expect(200);

  const response = await requestUpload(driver, SMALL_JPEG, url);

  expect(response.status).toBe(204);
});
