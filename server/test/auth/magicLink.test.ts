import {randomUUID} from 'node:crypto';
import {decodeJwt} from 'jose';
import type {Test} from 'supertest';
import {describe, expect, it} from 'vitest';
import {
  createApiClient,
  createTestBusiness,
  createUniqueEmail,
  setUpTestServer,
} from '../support/index.ts';
import {
  backdateMailTokens,
  getWrongCode,
  requestMail,
  takeMailedSecrets,
} from '../support/mailTokens.ts';
import {requestLogin, signUp} from './accountRequests.ts';

const server = await setUpTestServer();

function verifyCredential(body: object): Test {
  return server.api.post('/auth/magic/verify').send(body);
}

async function requestMagicLink(email = createUniqueEmail()) {
  return {email, ...(await requestMail(server, 'magic', email))};
}

async function submitWrongCodes(
  {email, code}: {email: string; code: string},
  attemptCount: number,
): Promise<void> {
  await Promise.all(
    Array.from({length: attemptCount}, () =>
      verifyCredential({email, code: getWrongCode(code)}).expect(400),
    ),
  );
}

describe('magic link', () => {
  it('signs a member in to their business', async () => {
    const {sales} = await createTestBusiness(server);
    const {token} = await requestMagicLink(sales.email);

    const response = await verifyCredential({token});

    expect(decodeJwt(response.body.access_token).member_id).toBe(sales.memberId);
  });

  it('creates a confirmed user for an unknown address', async () => {
    const {email, code} = await requestMagicLink();

    const {body: tokens} = await verifyCredential({email, code});

    const {body} = await createApiClient(server.url, tokens.access_token).get('/me');
    expect(body.user).toMatchObject({
      email,
      is_email_confirmed: true,
      has_password: false,
      needs_new_password: false,
    });
  });

  it('is not consumed by opening its page', async () => {
    const {token} = await requestMagicLink();
    await server.api
      .get('/links/magic')
      .query({token})
      .expect(200, new RegExp(`packrun://magic\\?token=${token}`));

    expect((await verifyCredential({token})).status).toBe(200);
  });

  it('works once when its link and code are used together', async () => {
    const {email, token, code} = await requestMagicLink();

    const responses = await Promise.all([
      verifyCredential({token}),
      verifyCredential({token}),
      verifyCredential({email, code}),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    ['14 minutes', 200],
    ['15 minutes', 400],
  ])('after %s returns %i', async (age, expectedStatus) => {
    const {email, code} = await requestMagicLink();
    await backdateMailTokens(server, email, age);

    expect((await verifyCredential({email, code})).status).toBe(expectedStatus);
  });

  it('is stored without its token or code', async () => {
    const {email, token, code} = await requestMagicLink();

    const row = await server.context.database
      .selectFrom('mail_tokens')
      .select(['token_hash', 'code_hash'])
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${token}|${code}`));
  });

  it('refuses a confirmation token', async () => {
    const {token} = await takeMailedSecrets(server, (await signUp(server)).email);

    expect((await verifyCredential({token})).body.error.code).toBe('invalid_code');
  });
});

describe('guessed codes', () => {
  it('leave the code valid after 4 wrong attempts', async () => {
    const {email, code} = await requestMagicLink();
    await submitWrongCodes({email, code}, 4);

    expect((await verifyCredential({email, code})).status).toBe(200);
  });

  it('invalidate the code after 5 wrong attempts across a resend', async () => {
    const firstMail = await requestMagicLink();
    await submitWrongCodes(firstMail, 3);
    const {email, code} = await requestMagicLink(firstMail.email);
    await submitWrongCodes({email, code}, 2);

    const response = await verifyCredential({email, code});

    expect(response.body.error).toMatchObject({
      code: 'invalid_code',
      details: {remaining_attempt_count: 0},
    });
  });

  it('leave the link valid', async () => {
    const mail = await requestMagicLink();
    await submitWrongCodes(mail, 6);

    expect((await verifyCredential({token: mail.token})).status).toBe(200);
  });
});

describe('magic link for an unconfirmed address', () => {
  async function arrangeUnconfirmedUser() {
    const device_id = randomUUID();
    const user = await signUp(server, {device_id});
    await server.inbox.takeMail(user.email);
    return {user, device_id, ...(await requestMagicLink(user.email))};
  }

  it('revokes the earlier password and sessions on another device', async () => {
    const {user, token} = await arrangeUnconfirmedUser();

    await verifyCredential({token, device_id: randomUUID()}).expect(200);

    expect((await requestLogin(server, user.email)).status).toBe(401);
    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('keeps the password on the device that signed up', async () => {
    const {user, token, device_id} = await arrangeUnconfirmedUser();

    await verifyCredential({token, device_id}).expect(200);

    expect((await requestLogin(server, user.email)).status).toBe(200);
  });
});
