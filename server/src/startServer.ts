import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Logger} from 'pino';
import {createServerKeys} from './auth/keys.ts';
import {ChangeStateCache} from './changes/ChangeStateCache.ts';
import {createWriteQueue} from './changes/writeQueue.ts';
import type {ServerConfig} from './config.ts';
import type {ServerContext} from './context.ts';
import {createDatabase} from './database/database.ts';
import {createPool} from './database/pool.ts';
import {createApp} from './http/createApp.ts';
import {createDrainer} from './http/createDrainer.ts';
import {createHttpServer} from './http/createHttpServer.ts';
import {createJobQueue} from './jobs/jobQueue.ts';
import {jobDefinitions} from './jobs/registry.ts';
import {createLogger} from './logger.ts';
import {createMailer} from './mail/mailer.ts';
import {createRealtime} from './realtime/realtime.ts';
import {routes} from './routes.ts';

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Finishes requests, mail and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Starts the API and the job workers. The database must be migrated. */
export async function startServer(
  config: ServerConfig,
  logger: Logger = createLogger(config.LOG_LEVEL),
): Promise<RunningServer> {
  const keys = await createServerKeys(config.JWT_SECRET);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const database = createDatabase(pool);
  const jobs = createJobQueue(pool, logger);
  const mailer = createMailer({config, keys, jobs, logger});
  const realtime = createRealtime({config, keys, logger, pool, database});
  const writeQueue = createWriteQueue();
  const context: ServerContext = {
    config,
    keys,
    logger,
    database,
    pool,
    jobs,
    mailer,
    realtime,
    writeQueue,
    changeStates: new ChangeStateCache(),
  };

  const httpServer = createHttpServer(config, createApp(context, routes));
  await jobs.start(context, jobDefinitions);
  realtime.attachTo(httpServer);
  const drainConnections = createDrainer(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const {port} = httpServer.address() as AddressInfo;
  logger.info({host: config.HOST, port}, 'Server listening');

  async function stop(): Promise<void> {
    drainConnections();
    await realtime.stop();
    await mailer.flush();
    await jobs.stop();
    await pool.end();
  }

  return {context, port, stop};
}
