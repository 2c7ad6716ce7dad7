import {Kysely, PostgresDialect, type Transaction} from 'kysely';
import type pg from 'pg';
import type {DB} from './generatedSchema.ts';
import {createStatementNamingPool} from './preparedStatements.ts';

/** A `DatabaseTransaction` is also a `Database`, so a query function can take either. */
export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({dialect: new PostgresDialect({pool: createStatementNamingPool(pool)})});
}
