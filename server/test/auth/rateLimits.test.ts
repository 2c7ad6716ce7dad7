import type {Test} from 'supertest';
import {describe, expect, it} from 'vitest';
import {createUniqueEmail, setUpTestServer} from '../support/index.ts';
import {PASSWORD, requestLogin, signUp} from './accountRequests.ts';

const server = await setUpTestServer();
const proxiedServer = await setUpTestServer({
  TRUST_PROXY: '1',
  PUBLIC_URL: 'https://orders.example.com',
  RATE_LIMIT_PER_IP: '2',
});

function repeatRequest(count: number, sendRequest: () => Test): Promise<unknown> {
  return Promise.all(Array.from({length: count}, sendRequest));
}

function forwardRequest(request: Test, forwardedFor: string): Test {
  return request.set({'X-Forwarded-Proto': 'https', 'X-Forwarded-For': forwardedFor});
}

function requestLoginFromAddress(forwardedFor: string): Test {
  return forwardRequest(requestLogin(proxiedServer, createUniqueEmail()), forwardedFor);
}

describe('rate limits', () => {
  it('refuse a password on every server after 10 wrong attempts on one', async () => {
    const {email} = await signUp(server);
    await repeatRequest(10, () => requestLogin(server, email, 'wrong password').expect(401));

    const response = await forwardRequest(requestLogin(proxiedServer, email), '192.0.2.1');

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('reset the attempt count after a correct password', async () => {
    const {email} = await signUp(server);
    await repeatRequest(9, () => requestLogin(server, email, 'wrong password'));
    await requestLogin(server, email).expect(200);

    expect((await requestLogin(server, email)).status).toBe(200);
  });

  it('refuse an 11th mail to one address', async () => {
    const email = createUniqueEmail();
    await repeatRequest(10, () => server.api.post('/auth/magic').send({email}).expect(204));

    expect((await server.api.post('/auth/magic').send({email})).status).toBe(429);
  });

  it('refuse an 11th sign-up mail to an address whose account is deleted each time', async () => {
    const email = createUniqueEmail();
    for (let signUpCount = 0; signUpCount < 10; signUpCount++) {
      const {api} = await signUp(server, {email});
      await api.post('/me/deletion').send({current_password: PASSWORD}).expect(204);
    }

    const response = await server.api
      .post('/auth/signup')
      .send({email, password: PASSWORD, name: 'Shop owner'});

    expect(response.status).toBe(429);
  });

  it('count the client address that the proxy appended, not one that the client claims', async () => {
    await repeatRequest(2, () => requestLoginFromAddress('192.0.2.2'));

    expect((await requestLoginFromAddress('192.0.2.99, 192.0.2.2')).status).toBe(429);
  });

  it('count each client behind the proxy separately', async () => {
    await repeatRequest(3, () => requestLoginFromAddress('192.0.2.3'));

    expect((await requestLoginFromAddress('192.0.2.4')).status).toBe(401);
  });
});
