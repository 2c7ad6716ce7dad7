import {afterEach, describe, expect, it, vi} from 'vitest';
import {createLogger} from '../../src/logger.ts';
import {PASSWORD, signUp} from '../auth/accountRequests.ts';
import {createOrder, createTestBusiness, setUpTestServer} from '../support/index.ts';

const logLines: string[] = [];
const server = await setUpTestServer(
  {},
  createLogger('debug', {write: line => void logLines.push(line)}),
);
const {pool} = server.context;

afterEach(() => vi.restoreAllMocks());

/** Makes the server's queries fail with the error that PostgreSQL gives for `statement`. */
async function injectQueryError(statement: string): Promise<void> {
  const error = await pool.query(statement).catch((failure: unknown) => failure);
  vi.spyOn(pool, 'query').mockRejectedValue(error);
}

describe('error responses', () => {
  it('hide the text of an unexpected error', async () => {
    await injectQueryError('select from missing_table');

    const response = await server.api.get('/health').expect(500);

    expect(response.body).toEqual({
      error: {code: 'internal_error', message: 'Internal server error'},
    });
  });

  it('report a lost database connection as 503', async () => {
    await injectQueryError('select pg_terminate_backend(pg_backend_pid())');

    expect((await server.api.get('/health')).status).toBe(503);
  });

  it('name the limit of an oversized body', async () => {
    const response = await server.api.post('/auth/login').send({email: 'x'.repeat(300_000)});

    expect(response.body.error).toMatchObject({
      code: 'payload_too_large',
      details: {max_bytes: 262_144},
    });
  });

  it('report malformed JSON as 400', async () => {
    expect((await server.api.post('/auth/login').type('json').send('{"email":')).status).toBe(400);
  });

  it('report an unknown path as not_found', async () => {
    expect((await server.api.get('/unknown')).body.error.code).toBe('not_found');
  });
});

describe('logs', () => {
  it('record requests without credentials or customer details', async () => {
    const business = await createTestBusiness(server);
    const user = await signUp(server);
    await createOrder(business, {customer_name: 'Confidential'});

    await business.admin.api.get('/orders').query({search: 'Confidential'}).expect(200);

    await expect.poll(() => logLines.join()).toContain('"path":"/orders"');
    for (const secret of [
      'Confidential',
      PASSWORD,
      user.email,
      user.refreshToken,
      business.admin.accessToken,
    ]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  it('record a database error without the value that it quotes', async () => {
    await injectQueryError(`select 'Confidential'::uuid`);

    await server.api.get('/health').expect(500);

    expect(logLines.join()).toContain('"code":"22P02"');
    expect(logLines.join()).not.toContain('Confidential');
  });
});
