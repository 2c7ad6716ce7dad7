import type pg from 'pg';

/** Runs `action` while no other process of this database holds the lock named `lockName`. */
export async function runWithAdvisoryLock<Result>(
  pool: pg.Pool,
  lockName: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    return await action();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
