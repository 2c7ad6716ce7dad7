import PgBoss from 'pg-boss';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {ServerContext} from '../context.ts';
import {runWithAdvisoryLock} from '../database/advisoryLock.ts';
import type {JobDefinition} from './defineJob.ts';

const STOP_TIMEOUT_MS = 10_000;

export interface JobQueue {
  start(context: ServerContext, definitions: JobDefinition[]): Promise<void>;
  enqueue<Data extends object>(
    job: JobDefinition<Data>,
    data: Data,
    options?: PgBoss.JobOptions,
  ): Promise<void>;
  stop(): Promise<void>;
}

export function createJobQueue(pool: pg.Pool, logger: Logger): JobQueue {
  const boss = new PgBoss({
    db: {executeSql: (text, values) => pool.query(text, values)},
    // Finished jobs can hold business data, so they are kept for two hours at most.
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  });
  boss.on('error', error => logger.error({err: error}, 'Job queue error'));
  const workerIdsByJobName = new Map<string, string>();

  async function registerJob(context: ServerContext, job: JobDefinition): Promise<void> {
    await boss.createQueue(job.name);
    if (job.schedule) {
      await boss.schedule(job.name, job.schedule, {}, job.options);
    }
    const workerId = await boss.work<object>(job.name, async batch => {
      for (const {data} of batch) {
        await job.run(context, data).catch((error: unknown) => {
          logger.error({err: error, job: job.name}, 'Job failed');
          throw error;
        });
      }
    });
    workerIdsByJobName.set(job.name, workerId);
  }

  return {
    // Creating a queue creates a table partition, which can deadlock with another process.
    start: (context, definitions) =>
      runWithAdvisoryLock(pool, 'job-queue-start', async () => {
        await boss.start();
        for (const job of definitions) {
          await registerJob(context, job);
        }
      }),
    async enqueue(job, data, options) {
      const workerId = workerIdsByJobName.get(job.name);
      if (!workerId) {
        throw new Error(`Job ${job.name} is not listed in jobs/registry.ts`);
      }
      await boss.send(job.name, data, {...job.options, ...options});
      boss.notifyWorker(workerId);
    },
    stop: () => boss.stop({timeout: STOP_TIMEOUT_MS}),
  };
}
