import pg from 'pg';
import {migrateDatabase} from '../src/database/migrator.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/packrun_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns DATABASE_URL, or the development default, with `nameSuffix` after the database name. */
export function getLocalDatabaseUrl(nameSuffix = ''): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += nameSuffix;
  return url.href;
}

async function runWithClient(
  url: URL,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL (${url.host})`, {cause});
  });
  await action(client).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  await runWithClient(maintenanceUrl, async client => {
    const {rowCount} = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
    }
  });
}

/** Leaves the database empty and fully migrated, deleting everything that it held. */
export async function resetDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runWithClient(new URL(databaseUrl), client =>
    client.query('drop schema if exists public, pgboss cascade; create schema public'),
  );
  await migrateDatabase(databaseUrl);
}
