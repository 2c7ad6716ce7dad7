import {decodeJwt} from 'jose';
import type {Test} from 'supertest';
import {describe, expect, it} from 'vitest';
import {requestRefresh} from '../auth/accountRequests.ts';
import {
  connectSocket,
  createOrder,
  createTestBusiness,
  createTestMember,
  getOrder,
  setUpTestServer,
  type TestMember,
} from '../support/index.ts';

const server = await setUpTestServer();

function removeMember(admin: TestMember, member: TestMember, body = {}): Test {
  return admin.api.post(`/members/${member.memberId}/remove`).send(body);
}

function demoteMember(admin: TestMember, member: TestMember, body = {}): Test {
  return admin.api.patch(`/members/${member.memberId}`).send({role: 'warehouse', ...body});
}

describe.each([
  ['removal', removeMember],
  ['role change', demoteMember],
])('%s', (_name, changeMember) => {
  it('applies to an access token that was issued earlier', async () => {
    const {id, admin} = await createTestBusiness(server);
    const secondAdmin = await createTestMember(server, id, 'admin');

    await changeMember(admin, secondAdmin).expect(200);

    expect((await secondAdmin.api.post('/business/deletion')).status).toBe(403);
  });

  it("disconnects the member's socket", async () => {
    const {admin, sales} = await createTestBusiness(server);
    const {socket} = await connectSocket(server.url, sales.accessToken);

    await changeMember(admin, sales).expect(200);

    await expect.poll(() => socket.connected, {timeout: 10_000}).toBe(false);
  });

  it('is refused for the last Admin', async () => {
    const {admin} = await createTestBusiness(server);

    expect((await changeMember(admin, admin)).body.error.code).toBe('last_admin');
  });

  it('leaves one Admin when two apply it to each other at once', async () => {
    const {id, admin} = await createTestBusiness(server);
    const secondAdmin = await createTestMember(server, id, 'admin');

    const responses = await Promise.all([
      changeMember(admin, secondAdmin),
      changeMember(secondAdmin, admin),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it("is refused without a choice for a driver's open orders", async () => {
    const business = await createTestBusiness(server);
    await createOrder(business, {status: 'assigned'});
    await createOrder(business, {status: 'delivered'});

    const response = await changeMember(business.admin, business.driver);

    expect(response.body.error).toMatchObject({
      code: 'driver_has_open_orders',
      details: {order_count: 1},
    });
  });

  it.each(['assigned', 'out_for_delivery', 'failed'] as const)(
    'assigns an order in status %s to the replacement',
    async status => {
      const business = await createTestBusiness(server);
      const {memberId} = await createTestMember(server, business.id, 'driver');
      const order = await createOrder(business, {status});

      await changeMember(business.admin, business.driver, {replacement_driver_id: memberId}).expect(
        200,
      );

      expect(await getOrder(business, order.id)).toMatchObject({
        status: 'assigned',
        driver_member_id: memberId,
      });
    },
  );
});

describe('a removed member', () => {
  it('keeps the session without the membership', async () => {
    const {admin, sales} = await createTestBusiness(server);
    await removeMember(admin, sales).expect(200);

    const response = await requestRefresh(server, sales.refreshToken);

    expect(decodeJwt(response.body.access_token).member_id).toBeNull();
  });

  it('receives the reason in membership_end', async () => {
    const {admin, sales} = await createTestBusiness(server);
    await removeMember(admin, sales).expect(200);

    const response = await sales.api.get('/me');

    expect(response.body.membership_end).toEqual({
      reason: 'membership_ended',
      business_name: 'Riverside Bakery',
    });
  });
});
