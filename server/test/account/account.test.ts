import {describe, expect, it} from 'vitest';
import {PASSWORD, requestLogin, requestRefresh, signUp} from '../auth/accountRequests.ts';
import {readBusinessRows} from '../support/businessRows.ts';
import {
  connectSocket,
  createOrder,
  createTestBusiness,
  createTestSession,
  createTestUser,
  getOrder,
  pullChanges,
  setUpTestServer,
} from '../support/index.ts';
import {takeMailedSecrets} from '../support/mailTokens.ts';

const server = await setUpTestServer();

describe('account settings', () => {
  it('confirms the address with the code mailed at sign-up', async () => {
    const {api, email} = await signUp(server);
    const {code} = await takeMailedSecrets(server, email);

    await api.post('/me/confirmation/verify').send({code}).expect(204);

    expect((await api.get('/me')).body.user.is_email_confirmed).toBe(true);
  });

  it("refuses another user's confirmation link", async () => {
    const {token} = await takeMailedSecrets(server, (await signUp(server)).email);
    const {api} = await createTestUser(server);

    const response = await api.post('/me/confirmation/verify').send({token});

    expect(response.body.error.code).toBe('wrong_recipient');
  });

  it('syncs a new name to the team', async () => {
    const {admin, sales} = await createTestBusiness(server);
    const {cursor} = await pullChanges(admin);

    await sales.api.patch('/me').send({name: 'Head baker'}).expect(204);

    expect((await pullChanges(admin, cursor)).members).toMatchObject([{name: 'Head baker'}]);
  });

  it('keeps only the current session after a password change', async () => {
    const user = await signUp(server);
    const otherSession = await createTestSession(server, user);

    await user.api
      .put('/me/password')
      .send({current_password: PASSWORD, password: 'another password'})
      .expect(204);

    expect((await user.api.get('/me')).status).toBe(200);
    expect((await otherSession.api.get('/me')).status).toBe(401);
  });

  it('refuses a password change without the current password', async () => {
    const {api} = await signUp(server);

    const response = await api.put('/me/password').send({password: 'another password'});

    expect(response.body.error.code).toBe('wrong_password');
  });

  it('ends the access token at sign-out', async () => {
    const user = await createTestUser(server);

    await server.api.post('/auth/logout').send({refresh_token: user.refreshToken}).expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("ends another phone's session and socket when signing out everywhere", async () => {
    const {sales} = await createTestBusiness(server);
    const otherSession = await createTestSession(server, sales);
    const {socket} = await connectSocket(server.url, otherSession.accessToken);

    await sales.api.delete('/me/sessions').expect(204);

    await expect.poll(() => socket.connected, {timeout: 10_000}).toBe(false);
    expect((await requestRefresh(server, otherSession.refreshToken)).status).toBe(401);
  });
});

describe('POST /me/deletion', () => {
  it('requires the password', async () => {
    const {api, email} = await signUp(server);

    await api.post('/me/deletion').send({current_password: 'wrong password'}).expect(400);

    expect((await requestLogin(server, email)).status).toBe(200);
  });

  it('frees the address for a new account', async () => {
    const {api, email, userId} = await signUp(server);

    await api.post('/me/deletion').send({current_password: PASSWORD}).expect(204);

    expect((await signUp(server, {email})).userId).not.toBe(userId);
  });

  it("leaves no name or address in the business's records", async () => {
    const {id, sales} = await createTestBusiness(server);

    await sales.api.post('/me/deletion').expect(204);

    expect(JSON.stringify(await readBusinessRows(server, id))).not.toMatch(
      new RegExp(`Test sales|${sales.email}|${sales.userId}`),
    );
  });

  it("returns a driver's orders to the dispatch board", async () => {
    const business = await createTestBusiness(server);
    const order = await createOrder(business, {status: 'assigned'});

    await business.driver.api.post('/me/deletion').expect(204);

    expect(await getOrder(business, order.id)).toMatchObject({
      status: 'packed',
      driver_member_id: null,
    });
  });

  it('accepts the last Admin once the deletion of the business is requested', async () => {
    const {admin} = await createTestBusiness(server);
    await admin.api.post('/business/deletion').expect(200);

    expect((await admin.api.post('/me/deletion')).status).toBe(204);
  });
});
