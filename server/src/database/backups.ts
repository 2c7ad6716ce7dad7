import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm, writeFile} from 'node:fs/promises';
import {createPool} from './pool.ts';

async function runPostgresTool(
  command: string,
  databaseUrl: string,
  options: string[],
): Promise<void> {
  // Other users of the machine can read a process's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const PGPASSWORD = decodeURIComponent(url.password) || process.env.PGPASSWORD;
  url.password = '';
  const child = spawn(command, [`--dbname=${url.href}`, '--no-password', ...options], {
    env: {...process.env, PGPASSWORD},
    stdio: 'inherit',
  });
  await once(child, 'close').catch((cause: unknown) => {
    throw new Error(`Cannot run ${command}; the PostgreSQL client tools must be on PATH`, {cause});
  });
  if (child.exitCode !== 0) {
    throw new Error(`${command} exited with ${child.exitCode ?? child.signalCode}`);
  }
}

/** Writes a consistent snapshot to a new file that only its owner can read. */
export async function backUpDatabase(databaseUrl: string, filePath: string): Promise<void> {
  await writeFile(filePath, '', {flag: 'wx', mode: 0o600});
  try {
    await runPostgresTool('pg_dump', databaseUrl, [
      '--format=custom',
      '--no-unlogged-table-data',
      `--file=${filePath}`,
    ]);
  } catch (error) {
    await rm(filePath);
    throw error;
  }
}

/** Restores all of a backup or none of it. The database must be empty, so nothing is overwritten. */
export async function restoreDatabase(databaseUrl: string, filePath: string): Promise<void> {
  const pool = createPool(databaseUrl, 1);
  try {
    const {rows: tables} = await pool.query('select from pg_stat_user_tables');
    if (tables.length > 0) {
      throw new Error(
        `DATABASE_URL must name an empty database, but it has ${tables.length} table(s); create one with createdb`,
      );
    }
    await runPostgresTool('pg_restore', databaseUrl, [
      '--single-transaction',
      '--no-owner',
      '--no-privileges',
      '--',
      filePath,
    ]);
    // Phones may have seen sync_version values that the restored database will now reuse.
    await pool.query('update database_epoch set id = default');
    await pool.query('analyze');
  } finally {
    await pool.end();
  }
}
