import {decodeJwt} from 'jose';
import type {Test} from 'supertest';
import {describe, expect, it} from 'vitest';
import {signUp} from '../auth/accountRequests.ts';
import {
  createTestBusiness,
  createTestUser,
  createUniqueEmail,
  setUpTestServer,
  type TestUser,
} from '../support/index.ts';
import {backdateMailTokens, getWrongCode, inviteByMail} from '../support/mailTokens.ts';

const server = await setUpTestServer();

async function arrangeInvite() {
  const [business, user] = await Promise.all([createTestBusiness(server), createTestUser(server)]);
  return {business, user, ...(await inviteByMail(server, business, user.email, 'warehouse'))};
}

function acceptInvite(user: TestUser, credential: object): Test {
  return user.api.post('/invites/accept').send(credential);
}

describe('invites', () => {
  it.each(['token', 'code'] as const)('give the invited role for the mailed %s', async field => {
    const {business, user, memberId, ...secrets} = await arrangeInvite();

    const response = await acceptInvite(user, {[field]: secrets[field]});

    expect(decodeJwt(response.body.access_token)).toMatchObject({
      business_id: business.id,
      member_id: memberId,
      role: 'warehouse',
    });
  });

  it('are accepted only by their addressee', async () => {
    const {token} = await arrangeInvite();

    const response = await acceptInvite(await createTestUser(server), {token});

    expect(response.body.error.code).toBe('wrong_recipient');
  });

  it('cannot be reused after removal', async () => {
    const {business, user, memberId, token} = await arrangeInvite();
    await acceptInvite(user, {token}).expect(200);
    await business.admin.api.post(`/members/${memberId}/remove`).expect(200);

    expect((await acceptInvite(user, {token})).body.error.code).toBe('invalid_code');
  });

  it.each([
    ['6 days', 200],
    ['7 days 1 hour', 400],
  ])('after %s return %i', async (age, expectedStatus) => {
    const {user, token} = await arrangeInvite();
    await backdateMailTokens(server, user.email, age);

    expect((await acceptInvite(user, {token})).status).toBe(expectedStatus);
  });

  it('lose their code after 5 wrong attempts', async () => {
    const {user, code} = await arrangeInvite();
    await Promise.all(
      Array.from({length: 5}, () => acceptInvite(user, {code: getWrongCode(code)})),
    );

    expect((await acceptInvite(user, {code})).body.error.code).toBe('invalid_code');
  });

  it.each([
    ['previewed', (token: string) => server.api.get('/invites/preview').query({token})],
    [
      'used by another user',
      async (token: string) => acceptInvite(await createTestUser(server), {token}),
    ],
  ])('keep the count of wrong codes when their link is %s', async (_action, sendLinkRequest) => {
    const {user, token, code} = await arrangeInvite();
    await acceptInvite(user, {code: getWrongCode(code)});
    await sendLinkRequest(token);

    const response = await acceptInvite(user, {code: getWrongCode(code)});

    expect(response.body.error.details).toEqual({remaining_attempt_count: 3});
  });

  it('are listed as expired after 7 days', async () => {
    const {business, user, memberId} = await arrangeInvite();
    await inviteByMail(server, business, createUniqueEmail());
    await backdateMailTokens(server, user.email, '7 days 1 hour');

    const response = await business.admin.api.get('/invites/expired');

    expect(response.body.member_ids).toEqual([memberId]);
  });

  it('stop working when revoked', async () => {
    const {business, user, memberId, token} = await arrangeInvite();
    await business.admin.api.delete(`/invites/${memberId}`).expect(200);

    expect((await acceptInvite(user, {token})).body.error.code).toBe('invalid_code');
  });

  it('are replaced by a resend', async () => {
    const {business, user, token} = await arrangeInvite();

    const resentInvite = await inviteByMail(server, business, user.email);

    expect((await acceptInvite(user, {token})).status).toBe(400);
    expect((await acceptInvite(user, {token: resentInvite.token})).status).toBe(200);
  });

  it('stay valid while the addressee leaves another business', async () => {
    const {sales} = await createTestBusiness(server);
    const {token} = await inviteByMail(server, await createTestBusiness(server), sales.email);
    await acceptInvite(sales, {token}).expect(409);
    await sales.api.post('/business/leave').expect(200);

    expect((await acceptInvite(sales, {token})).status).toBe(200);
  });

  it('give a removed member no access before they accept', async () => {
    const business = await createTestBusiness(server);
    await business.admin.api.post(`/members/${business.sales.memberId}/remove`).expect(200);

    await inviteByMail(server, business, business.sales.email);

    expect((await business.sales.api.get('/sync')).status).toBe(403);
  });

  it('are refused for an active member', async () => {
    const {admin, sales} = await createTestBusiness(server);

    const response = await admin.api.post('/invites').send({email: sales.email, role: 'admin'});

    expect(response.body.error.code).toBe('already_member');
  });

  it('are listed for a confirmed address', async () => {
    const {user} = await arrangeInvite();

    expect((await user.api.get('/me')).body.invites).toMatchObject([
      {business_name: 'Riverside Bakery', role: 'warehouse'},
    ]);
  });

  it('are hidden from an unconfirmed address', async () => {
    const email = createUniqueEmail();
    await inviteByMail(server, await createTestBusiness(server), email);

    const {api} = await signUp(server, {email});

    expect((await api.get('/me')).body.invites).toEqual([]);
  });
});
