import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

const {builtins} = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (value: string) => Date;

// Rows have the types of the API: ISO timestamps, calendar dates as strings, and 64-bit integers
// as numbers. The domain's limits keep stored integers below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (value: string) => parseTimestamp(value).toISOString());
types.setTypeParser(builtins.DATE, (value: string) => value);
types.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, size: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    // PostgreSQL overestimates a page of orders, and would compile it for longer than it runs.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits this hook.
    onConnect: client => client.query('set jit = off'),
  });
  // An unhandled 'error' event would end the process. The pool discards the broken client, and
  // any query that was using it rejects with the same error.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}
