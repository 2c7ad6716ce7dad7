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

export async function signUp(server: TestServer, email = createUniqueEmail()): Promise<TestUser> {
  const response = await server.api
    .post('/auth/signup')
    .send({email, password: PASSWORD, name: 'Shop owner'})
    .expect(200);
  const {access_token: accessToken, refresh_token: refreshToken} = response.body as Tokens;
  const userId = String(decodeJwt(accessToken).sub);
  return {userId, email, accessToken, refreshToken, api: createApiClient(server.url, accessToken)};
}

export function requestRefresh(server: TestServer, refreshToken: string): Test {
  return server.api.post('/auth/refresh').send({refresh_token: refreshToken});
}
