import type {Logger} from 'pino';
import {afterAll} from 'vitest';
import {loadConfig} from '../../src/config.ts';
import {startServer, type RunningServer} from '../../src/startServer.ts';
import {createApiClient, type ApiClient} from './apiClient.ts';
import {startMailInbox, type MailInbox} from './mailInbox.ts';
import {TEST_DATABASE_URL} from './testDatabaseUrl.ts';

export interface TestServer extends RunningServer {
  url: string;
  /** Sends no access token. */
  api: ApiClient;
  inbox: MailInbox;
}

/** Starts the real server on a free port. `environment` overrides its configuration. */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  logger?: Logger,
): Promise<TestServer> {
  const inbox = await startMailInbox();
  const config = loadConfig({
    DATABASE_URL: TEST_DATABASE_URL,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
    MAIL_FROM: 'Packrun <packrun@example.com>',
    RATE_LIMIT_PER_IP: '1000000',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const server = await startServer(config, logger);
  const url = `${config.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    api: createApiClient(url),
    inbox,
    async stop() {
      await server.stop();
      await inbox.stop();
    },
  };
}

/** Starts a server for one test file. Call it at the top level: `const server = await setUpTestServer()`. */
export async function setUpTestServer(
  environment: NodeJS.ProcessEnv = {},
  logger?: Logger,
): Promise<TestServer> {
  const server = await startTestServer(environment, logger);
  afterAll(() => server.stop());
  return server;
}
