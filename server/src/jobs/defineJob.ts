import type PgBoss from 'pg-boss';
import type {ServerContext} from '../context.ts';

export interface JobDefinition<Data extends object = object> {
  name: string;
  /** Cron expression in UTC. One server process runs each occurrence. */
  schedule?: string;
  options?: PgBoss.RetryOptions & PgBoss.ExpirationOptions;
  run(context: ServerContext, data: Data): Promise<void>;
}

export function defineJob<Data extends object>(job: JobDefinition<Data>): JobDefinition<Data> {
  return job;
}
