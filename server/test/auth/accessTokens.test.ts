import {decodeJwt, SignJWT, UnsecuredJWT, type JWTPayload} from 'jose';
import {expect, it, onTestFinished, vi} from 'vitest';
import {createApiClient, createTestBusiness, setUpTestServer} from '../support/index.ts';

const server = await setUpTestServer();

function signClaims(
  claims: JWTPayload,
  secret = server.context.config.JWT_SECRET,
): Promise<string> {
  return new SignJWT(claims).setProtectedHeader({alg: 'HS256'}).sign(Buffer.from(secret));
}

it.each<[string, number, (claims: JWTPayload) => string | Promise<string>]>([
  ['a valid token', 200, claims => signClaims(claims)],
  ['an expired token', 401, claims => signClaims({...claims, exp: claims.iat})],
  ['a token signed with another secret', 401, claims => signClaims(claims, 'another secret')],
  ['an unsigned token', 401, claims => new UnsecuredJWT(claims).encode()],
  ['text that is no token', 401, () => 'a.b.c'],
])('answers %s with %i', async (_description, expectedStatus, createToken) => {
  const {admin} = await createTestBusiness(server);
  const api = createApiClient(server.url, await createToken(decodeJwt(admin.accessToken)));

  expect((await api.get('/sync')).status).toBe(expectedStatus);
});

it('refuses a token that has expired since its last use', async () => {
  const {admin} = await createTestBusiness(server);
  await admin.api.get('/me').expect(200);
  onTestFinished(() => void vi.useRealTimers());

  vi.setSystemTime(Date.now() + 15 * 60_000);

  expect((await admin.api.get('/me')).status).toBe(401);
});
