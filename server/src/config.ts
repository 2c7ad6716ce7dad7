import {BlockList, isIP} from 'node:net';
import {z} from 'zod';

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet('127.0.0.0', 8);
LOOPBACK_ADDRESSES.addAddress('::1', 'ipv6');

/** Accepts a host name, an IP address, or a bracketed IPv6 address as `URL.hostname` gives it. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  return (
    address === 'localhost' ||
    LOOPBACK_ADDRESSES.check(address, isIP(address) === 6 ? 'ipv6' : 'ipv4')
  );
}

const hopCountSchema = z
  .string()
  .regex(/^[1-9]\d*$/)
  .transform(Number);
const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(entry => entry.trim()))
  .pipe(z.array(z.union([z.cidrv4(), z.cidrv6(), z.ipv4(), z.ipv6()])));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({protocol: /^https?$/}).transform(url => url.replace(/\/+$/, '')),
  JWT_SECRET: z.string().min(32),
  // Nodemailer reads options from a query string, which could switch TLS off.
  SMTP_URL: z
    .url({protocol: /^smtps?$/})
    .refine(url => !url.includes('?'), 'must have no query string'),
  MAIL_FROM: z.string().includes('@'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .union(
      [hopCountSchema, addressListSchema],
      'must be a hop count or a comma-separated CIDR list',
    )
    .optional(),
  ALLOW_NEW_BUSINESSES: z.stringbool('must be true or false').default(true),
  /** Sign-in and mail requests each minute from one IP address, which a whole team may share. */
  RATE_LIMIT_PER_IP: z.coerce.number().int().min(1).default(300),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = z.output<typeof environmentSchema>;

function findTransportProblem(config: ServerConfig): string | undefined {
  const publicUrl = new URL(config.PUBLIC_URL);
  if (Boolean(config.TLS_CERT_FILE) !== Boolean(config.TLS_KEY_FILE)) {
    return 'TLS_CERT_FILE and TLS_KEY_FILE must be set together';
  }
  if (config.TLS_CERT_FILE || config.TRUST_PROXY) {
    return publicUrl.protocol === 'https:' ? undefined : 'PUBLIC_URL must be an https:// URL';
  }
  if (!isLoopbackHost(config.HOST) || !isLoopbackHost(publicUrl.hostname)) {
    return 'set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY, unless HOST and PUBLIC_URL are both loopback addresses';
  }
  return undefined;
}

/** Validates environment variables. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  const transportProblem = findTransportProblem(result.data);
  if (transportProblem) {
    throw new Error(`Invalid configuration: ${transportProblem}`);
  }
  return result.data;
}
