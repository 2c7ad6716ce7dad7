import type {Test} from 'supertest';
import {describe, expect, it} from 'vitest';
import {createTestUser, createUniqueEmail, setUpTestServer} from '../support/index.ts';
import {backdateMailTokens, getWrongCode, requestMail} from '../support/mailTokens.ts';
import {PASSWORD, requestLogin} from './accountRequests.ts';

const server = await setUpTestServer();

function resetPassword(credential: object): Test {
  return server.api.post('/auth/reset/verify').send({password: PASSWORD, ...credential});
}

async function arrangeReset() {
  const user = await createTestUser(server);
  return {...user, ...(await requestMail(server, 'reset', user.email))};
}

describe('password reset', () => {
  it('sets the password with the mailed code', async () => {
    const {email, code} = await arrangeReset();

    await resetPassword({email, code}).expect(200);

    expect((await requestLogin(server, email)).status).toBe(200);
  });

  it('ends the earlier sessions', async () => {
    const {api, token} = await arrangeReset();

    await resetPassword({token}).expect(200);

    expect((await api.get('/me')).status).toBe(401);
  });

  it('refuses a reused link', async () => {
    const {token} = await arrangeReset();
    await resetPassword({token}).expect(200);

    expect((await resetPassword({token})).body.error.code).toBe('invalid_code');
  });

  it('refuses a guessed code', async () => {
    const {email, code} = await arrangeReset();

    expect((await resetPassword({email, code: getWrongCode(code)})).body.error.code).toBe(
      'invalid_code',
    );
  });

  it.each([
    ['29 minutes', 200],
    ['30 minutes', 400],
  ])('after %s returns %i', async (age, expectedStatus) => {
    const {email, token} = await arrangeReset();
    await backdateMailTokens(server, email, age);

    expect((await resetPassword({token})).status).toBe(expectedStatus);
  });

  it('returns the same response for an unknown address, and sends no mail', async () => {
    await server.api.post('/auth/reset').send({email: createUniqueEmail()}).expect(204);

    await server.context.mailer.flush();
    expect(server.inbox.messages).toEqual([]);
  });
});
