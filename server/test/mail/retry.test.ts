import {describe, expect, it, vi} from 'vitest';
import {getLocalDatabaseUrl, resetDatabase} from '../../scripts/localDatabase.ts';
import {createUniqueEmail, setUpTestServer} from '../support/index.ts';
import {backdateMailTokens, takeMailedSecrets} from '../support/mailTokens.ts';

// In the shared database, the server of another test file could take the job.
const DATABASE_URL = getLocalDatabaseUrl('_test_mail');
await resetDatabase(DATABASE_URL);
const server = await setUpTestServer({DATABASE_URL, LOG_LEVEL: 'silent'});

/** Returns the recipient. */
async function requestMailDuringOutage(): Promise<string> {
  const email = createUniqueEmail();
  server.inbox.isAvailable = false;
  await server.api.post('/auth/magic').send({email}).expect(204);
  await server.context.mailer.flush();
  return email;
}

async function listRetryJobs(): Promise<{state: string; data: string}[]> {
  const {rows} = await server.context.pool.query(
    `select state, data::text from pgboss.job where name = 'retry-mail'`,
  );
  return rows;
}

async function waitForRetryJobs(): Promise<void> {
  await vi.waitUntil(async () => (await listRetryJobs()).every(job => job.state === 'completed'), {
    timeout: 20_000,
  });
}

describe('mail that was requested during an SMTP outage', () => {
  it('arrives afterwards with a working link', async () => {
    const email = await requestMailDuringOutage();

    server.inbox.isAvailable = true;

    const {token} = await takeMailedSecrets(server, email);
    expect((await server.api.post('/auth/magic/verify').send({token})).status).toBe(200);
  });

  it('is stored encrypted', async () => {
    const email = await requestMailDuringOutage();

    server.inbox.isAvailable = true;

    const {token} = await takeMailedSecrets(server, email);
    expect(JSON.stringify(await listRetryJobs())).not.toMatch(new RegExp(`${token}|${email}`));
  });

  it('is not sent once its link has expired', async () => {
    const email = await requestMailDuringOutage();
    await backdateMailTokens(server, email, '15 minutes');

    server.inbox.isAvailable = true;

    await waitForRetryJobs();
    expect(server.inbox.messages).toEqual([]);
  });
});
