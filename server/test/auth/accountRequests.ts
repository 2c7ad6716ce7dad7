import {decodeJwt} from 'jose';
import type {Test} from 'supertest';
import type {Tokens} from '../../src/auth/schemas.ts';
import {
  createApiClient,
  createUniqueEmail,
  type TestServer,
  type TestUser,
} from '../support/index.ts';

export const PASSWORD = 'correct horse battery';

export async function signUp(
  server: TestServer,
  fields: {email?: string; device_id?: string} = {},
): Promise<TestUser> {
  const email = fields.email ?? createUniqueEmail();
  const response = await server.api
    .post('/auth/signup')
    .send({email, password: PASSWORD, name: 'Shop owner', ...fields})
    .expect(200);
  const {access_token: accessToken, refresh_token: refreshToken} = response.body as Tokens;
  const userId = String(decodeJwt(accessToken).sub);
  return {userId, email, accessToken, refreshToken, api: createApiClient(server.url, accessToken)};
}

export function requestRefresh(server: TestServer, refreshToken: string): Test {
  return server.api.post('/auth/refresh').send({refresh_token: refreshToken});
}

export function requestLogin(server: TestServer, email: string, password = PASSWORD): Test {
  return server.api.post('/auth/login').send({email, password});
}
