import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {Migrator, type Migration} from 'kysely';
import {runWithAdvisoryLock} from './advisoryLock.ts';
import {createDatabase} from './database.ts';
import {createPool} from './pool.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

// Kysely's FileMigrationProvider imports from inside node_modules, where Vitest cannot load
// TypeScript.
async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (/\.[jt]s$/.test(fileName)) {
      const fileUrl = new URL(fileName, MIGRATIONS_DIRECTORY);
      migrations[path.parse(fileName).name] = (await import(fileUrl.href)) as Migration;
    }
  }
  return migrations;
}

/** Applies pending migrations and returns their names. Concurrent calls run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const pool = createPool(databaseUrl, 2);
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: {getMigrations},
    allowUnorderedMigrations: true,
  });
  try {
    const {error, results = []} = await runWithAdvisoryLock(pool, 'migrations', () =>
      migrator.migrateToLatest(),
    );
    if (error) {
      const failedName = results.find(result => result.status === 'Error')?.migrationName;
      throw new Error(`Cannot apply ${failedName ?? 'migrations'}`, {cause: error});
    }
    return results.map(result => result.migrationName);
  } finally {
    await pool.end();
  }
}
