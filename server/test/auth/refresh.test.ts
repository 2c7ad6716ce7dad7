import {sql} from 'kysely';
import {describe, expect, it} from 'vitest';
import {pruneCredentialsJob} from '../../src/auth/pruneCredentialsJob.ts';
import {createTestUser, setUpTestServer} from '../support/index.ts';
import {requestRefresh} from './accountRequests.ts';

const server = await setUpTestServer();

async function rotateToken(refreshToken: string): Promise<string> {
  return (await requestRefresh(server, refreshToken).expect(200)).body.refresh_token;
}

async function setIdleTime(userId: string, interval: string): Promise<void> {
  await server.context.database
    .updateTable('sessions')
    .set({last_used_at: sql`now() - ${interval}::interval`})
    .where('user_id', '=', userId)
    .execute();
}

describe('POST /auth/refresh', () => {
  it('keeps the session when a response is lost and the request is retried an hour later', async () => {
    const user = await createTestUser(server);
    await rotateToken(user.refreshToken);
    await setIdleTime(user.userId, '1 hour');

    const retriedToken = await rotateToken(user.refreshToken);

    expect((await requestRefresh(server, retriedToken)).status).toBe(200);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const user = await createTestUser(server);
    const latestToken = await rotateToken(await rotateToken(user.refreshToken));

    await requestRefresh(server, user.refreshToken).expect(401);

    expect((await requestRefresh(server, latestToken)).status).toBe(401);
  });

  it('accepts only one of two successors of the same token', async () => {
    const user = await createTestUser(server);
    const firstSuccessor = await rotateToken(user.refreshToken);
    await rotateToken(await rotateToken(user.refreshToken));

    const response = await requestRefresh(server, firstSuccessor);

    expect(response.status).toBe(401);
  });

  it.each([
    ['89 days', 200],
    ['91 days', 401],
  ])('after %s of idle time returns %i', async (idleTime, expectedStatus) => {
    const user = await createTestUser(server);
    await setIdleTime(user.userId, idleTime);

    const response = await requestRefresh(server, user.refreshToken);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('pruneCredentialsJob', () => {
  it('deletes only expired sessions', async () => {
    const [idleUser, activeUser] = [await createTestUser(server), await createTestUser(server)];
    await setIdleTime(idleUser.userId, '91 days');

    await pruneCredentialsJob.run(server.context, {});

    expect((await idleUser.api.get('/me')).status).toBe(401);
    expect((await requestRefresh(server, activeUser.refreshToken)).status).toBe(200);
  });
});
