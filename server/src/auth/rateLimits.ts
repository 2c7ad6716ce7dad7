import {RateLimiterPostgres} from 'rate-limiter-flexible';
import type {ServerConfig} from '../config.ts';
import type {ServerContext} from '../context.ts';
import {DomainError} from '../domain/index.ts';
import {hashToken} from './secretTokens.ts';

/** Each limit allows `points` uses in `duration` seconds. */
function getRateLimits(config: ServerConfig) {
  return {
    /** For each IP address. */
    clientRequests: {points: config.RATE_LIMIT_PER_IP, duration: 60},
    /** For each e-mail address. A correct password resets it. */
    passwordAttempts: {points: 10, duration: 15 * 60},
    /** For each e-mail address, across resends. A correct code or link resets it. */
    codeAttempts: {points: 5, duration: 24 * 3600},
    /** For each recipient and kind of mail. */
    mailMessages: {points: 10, duration: 3600},
  };
}

type RateLimitName = keyof ReturnType<typeof getRateLimits>;

interface AttemptResult {
  isAllowed: boolean;
  remainingCount: number;
  retryAfterSeconds: number;
}

// A limiter holds no state: its counters are rows, shared between server processes.
function createLimiter({config, pool}: ServerContext, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...getRateLimits(config)[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** `subject` is stored hashed. Takes a pool connection, so never call it inside a transaction. */
export async function countAttempt(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<AttemptResult> {
  const limiter = createLimiter(context, name);
  // Unlike `consume`, `penalty` resolves when the limit is exceeded.
  const counter = await limiter.penalty(hashToken(subject));
  return {
    isAllowed: counter.consumedPoints <= limiter.points,
    remainingCount: counter.remainingPoints,
    retryAfterSeconds: Math.ceil(counter.msBeforeNext / 1000),
  };
}

/** Counts one use, and throws `rate_limited` if it exceeds the limit. */
export async function consumeRateLimit(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const {isAllowed, retryAfterSeconds} = await countAttempt(context, name, subject);
  if (!isAllowed) {
    const {points, duration} = getRateLimits(context.config)[name];
    throw new DomainError(
      'rate_limited',
      `${name} is limited to ${points} in ${duration} seconds`,
      {retry_after_seconds: retryAfterSeconds},
    );
  }
}

export async function resetRateLimit(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, name).delete(hashToken(subject));
}
