import {randomUUID} from 'node:crypto';
import {onTestFinished} from 'vitest';
import {createPool} from '../../src/database/pool.ts';
import {TEST_DATABASE_URL} from '../support/testDatabaseUrl.ts';

/** Returns the URL of a database without tables, which is dropped after the current test. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseName = `packrun_test_${randomUUID().replaceAll('-', '')}`;
  const pool = createPool(TEST_DATABASE_URL, 1);
  await pool.query(`create database ${databaseName}`);
  onTestFinished(async () => {
    await pool.query(`drop database ${databaseName} with (force)`);
    await pool.end();
  });
  return Object.assign(new URL(TEST_DATABASE_URL), {pathname: databaseName}).href;
}
