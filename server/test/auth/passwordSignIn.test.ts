import {describe, expect, it} from 'vitest';
import {createUniqueEmail, setUpTestServer} from '../support/index.ts';
import {PASSWORD, signUp} from './accountRequests.ts';

const server = await setUpTestServer();

describe('POST /auth/signup', () => {
  it('stores the password as an argon2id hash', async () => {
    const {email} = await signUp(server);

    const user = await server.context.database
      .selectFrom('users')
      .select('password_hash')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    expect(user.password_hash).toMatch(/^\$argon2id\$/);
  });

  it('returns email_taken for an address that differs only in case', async () => {
    const {email} = await signUp(server);

    const response = await server.api
      .post('/auth/signup')
      .send({email: email.toUpperCase(), password: PASSWORD, name: 'Shop owner'});

    expect([response.status, response.body.error.code]).toEqual([409, 'email_taken']);
  });

  it('names the field when the password has 7 characters', async () => {
    const response = await server.api
      .post('/auth/signup')
      .send({email: createUniqueEmail(), password: '1234567', name: 'Shop owner'});

    expect(response.body.error).toMatchObject({
      code: 'validation_failed',
      details: {issues: [{path: 'password'}]},
    });
  });
});

describe('POST /auth/login', () => {
  it('ignores case and outer spaces in the address', async () => {
    const {email} = await signUp(server);

    const response = await server.api
      .post('/auth/login')
      .send({email: ` ${email.toUpperCase()} `, password: PASSWORD});

    expect(response.body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
    });
  });

  it('returns the same 401 for a wrong password and an unknown address', async () => {
    const {email} = await signUp(server);

    const [wrongPassword, unknownAddress] = await Promise.all([
      server.api.post('/auth/login').send({email, password: 'wrong password'}),
      server.api.post('/auth/login').send({email: createUniqueEmail(), password: PASSWORD}),
    ]);

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });
});
