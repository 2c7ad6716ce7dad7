import type pg from 'pg';
import {createPool} from '../database/pool.ts';

/** One connection listens and one notifies. A second notifying connection would reorder events. */
const ADAPTER_POOL_SIZE = 2;

/**
 * The adapter never releases its LISTEN client when that connection is lost, so two losses would
 * exhaust the pool. This pool releases a client that ends while it is checked out.
 */
export function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  const checkedOutClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => {
      if (checkedOutClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}
