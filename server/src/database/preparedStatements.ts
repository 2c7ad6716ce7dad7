import {CompiledQuery, type PostgresPool, type PostgresPoolClient} from 'kysely';
import type pg from 'pg';
import type {Database} from './database.ts';

const statementNamesByText = new Map<string, string>();

/**
 * Runs SQL as a named statement, which each connection parses and plans once. Connections keep
 * every statement, so `text` must come from a small fixed set.
 */
export async function executePrepared<Row>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `prepared-${statementNamesByText.size}`);
  }
  return (await database.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Kysely cannot name a statement, so this pool adds the name for those of executePrepared. */
export function createStatementNamingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({name: statementNamesByText.get(text), text, values});
      // The cast drops the overload for cursors, which the dialect is not configured to use.
      return {query, release: () => client.release()} as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
