import type {Services} from '../api/accounts';
import {createMailInbox} from '../api/mailInbox';
import {buildLocalUrl, LOOPBACK_HOST, type ServicePorts} from './addresses';

export function connectServices(ports: ServicePorts): Services {
  return {
    serverUrl: buildLocalUrl(ports.server),
    inbox: createMailInbox(buildLocalUrl(ports.inbox)),
  };
}

/** The server's settings for development and end-to-end tests. */
export function buildServerEnvironment(
  ports: ServicePorts,
  databaseUrl: string,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    PORT: String(ports.server),
    PUBLIC_URL: buildLocalUrl(ports.preview),
    JWT_SECRET: 'development-only-secret-for-a-loopback-server',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'Packrun <packrun@example.com>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    // Every phone and test connects from the loopback address.
    RATE_LIMIT_PER_IP: '100000',
  };
}
