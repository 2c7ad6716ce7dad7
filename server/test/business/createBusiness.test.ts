import {decodeJwt} from 'jose';
import {describe, expect, it} from 'vitest';
import {signUp} from '../auth/accountRequests.ts';
import {
  createTestBusiness,
  createTestUser,
  createUniqueEmail,
  setUpTestServer,
} from '../support/index.ts';
import {inviteByMail} from '../support/mailTokens.ts';

const server = await setUpTestServer();
const restrictedServer = await setUpTestServer({ALLOW_NEW_BUSINESSES: 'false'});
const NEW_BUSINESS = {name: 'Riverside Bakery', currency: 'NZD', time_zone: 'Pacific/Auckland'};

describe('POST /business', () => {
  it('returns an access token that carries the Admin membership', async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/business').send(NEW_BUSINESS);

    expect(decodeJwt(response.body.access_token)).toMatchObject({
      sub: user.userId,
      business_id: expect.any(String),
      member_id: expect.any(String),
      role: 'admin',
    });
  });

  it('creates one business for two concurrent requests', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all([
      user.api.post('/business').send(NEW_BUSINESS),
      user.api.post('/business').send(NEW_BUSINESS),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('returns already_member to a member of another business', async () => {
    const {sales} = await createTestBusiness(server);

    const response = await sales.api.post('/business').send(NEW_BUSINESS);

    expect(response.body.error.code).toBe('already_member');
  });

  it.each([{currency: 'ZZZ'}, {time_zone: 'Mars/Olympus'}, {time_zone: '+05:00'}, {name: ' '}])(
    'returns 400 for %o',
    async invalidFields => {
      const user = await createTestUser(server);

      const response = await user.api.post('/business').send({...NEW_BUSINESS, ...invalidFields});

      expect(response.status).toBe(400);
    },
  );
});

describe('ALLOW_NEW_BUSINESSES=false', () => {
  it('returns business_creation_disabled for POST /business', async () => {
    const user = await createTestUser(restrictedServer);

    const response = await user.api.post('/business').send(NEW_BUSINESS);

    expect([response.status, response.body.error.code]).toEqual([
      403,
      'business_creation_disabled',
    ]);
  });

  it('lets an invited person sign up and join', async () => {
    const business = await createTestBusiness(restrictedServer);
    const email = createUniqueEmail();
    const {token} = await inviteByMail(restrictedServer, business, email, 'driver');
    const {api} = await signUp(restrictedServer, {email});

    const response = await api.post('/invites/accept').send({token});

    expect(decodeJwt(response.body.access_token).business_id).toBe(business.id);
  });
});
