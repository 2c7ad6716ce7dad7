import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {backUpDatabase, restoreDatabase} from '../../src/database/backups.ts';
import {migrateDatabase} from '../../src/database/migrator.ts';
import {
  createApiClient,
  createOrder,
  createTestBusiness,
  pullChanges,
  startTestServer,
} from '../support/index.ts';
import {createEmptyDatabase} from './emptyDatabase.ts';

let databaseUrl: string;
let backupPath: string;

beforeEach(async () => {
  databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  const directory = await mkdtemp(path.join(tmpdir(), 'packrun-backup-'));
  backupPath = path.join(directory, 'packrun.dump');
  return () => rm(directory, {recursive: true});
});

async function startServerOnDatabase(url: string) {
  const server = await startTestServer({DATABASE_URL: url});
  onTestFinished(() => server.stop());
  return server;
}

describe('backUpDatabase', () => {
  it('writes a file that only its owner can read', async () => {
    await backUpDatabase(databaseUrl, backupPath);

    expect((await stat(backupPath)).mode & 0o777).toBe(0o600);
  });

  it('does not overwrite an existing file', async () => {
    await writeFile(backupPath, 'earlier backup');

    await expect(backUpDatabase(databaseUrl, backupPath)).rejects.toThrow('EEXIST');

    expect(await readFile(backupPath, 'utf8')).toBe('earlier backup');
  });

  it('leaves no file when pg_dump fails', async () => {
    await expect(backUpDatabase(`${databaseUrl}_missing`, backupPath)).rejects.toThrow('pg_dump');

    expect(existsSync(backupPath)).toBe(false);
  });
});

describe('restoreDatabase', () => {
  it('gives a phone with an earlier cursor a full sync of the same records', async () => {
    const business = await createTestBusiness(await startServerOnDatabase(databaseUrl));
    await createOrder(business, {status: 'delivered'});
    const {cursor, orders, products} = await pullChanges(business.admin);
    await backUpDatabase(databaseUrl, backupPath);
    const restoredUrl = await createEmptyDatabase();

    await restoreDatabase(restoredUrl, backupPath);

    const api = createApiClient(
      (await startServerOnDatabase(restoredUrl)).url,
      business.admin.accessToken,
    );
    expect(await pullChanges({...business.admin, api}, cursor)).toMatchObject({
      is_full_sync: true,
      orders,
      products,
    });
  });

  it('refuses a database that has tables', async () => {
    await backUpDatabase(databaseUrl, backupPath);

    await expect(restoreDatabase(databaseUrl, backupPath)).rejects.toThrow('empty database');
  });
});
