import {resetDatabase} from '../../scripts/localDatabase.ts';
import {exitWithError} from '../../src/commandLine.ts';
import {TEST_DATABASE_URL} from './testDatabaseUrl.ts';

export async function setup(): Promise<void> {
  await resetDatabase(TEST_DATABASE_URL).catch(exitWithError);
}
