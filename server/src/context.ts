import type pg from 'pg';
import type {Logger} from 'pino';
import type {ServerKeys} from './auth/keys.ts';
import type {ChangeStateCache} from './changes/ChangeStateCache.ts';
import type {WriteQueue} from './changes/writeQueue.ts';
import type {ServerConfig} from './config.ts';
import type {Database} from './database/database.ts';
import type {JobQueue} from './jobs/jobQueue.ts';
import type {Mailer} from './mail/mailer.ts';
import type {Realtime} from './realtime/realtime.ts';

/** The dependencies of route and job handlers. */
export interface ServerContext {
  config: ServerConfig;
  keys: ServerKeys;
  logger: Logger;
  database: Database;
  /** The pool under `database`, for named prepared statements. */
  pool: pg.Pool;
  jobs: JobQueue;
  mailer: Mailer;
  realtime: Realtime;
  writeQueue: WriteQueue;
  changeStates: ChangeStateCache;
}
