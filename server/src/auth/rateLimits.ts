import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {ServerContext} from '../context.ts';
import {DomainError} from '../domain/index.ts';
import {hashToken} from './secretTokens.ts';

/** Each limit allows `points` uses in `duration` seconds. */
export const RATE_LIMITS = {
  /** For each client IP address, which a whole team may share. */
  authRequests: {points: 600, duration: 60},
  /** For each e-mail address. A correct password resets it. */
  passwordAttempts: {points: 10, duration: 15 * 60},
  /** For each e-mail address and purpose, across resends. A correct code or link resets it. */
  codeAttempts: {points: 5, duration: 24 * 3600},
  /** For each recipient and purpose. */
  mailToAddress: {points: 10, duration: 3600},
  /** For each client IP address. */
  mailFromClient: {points: 1000, duration: 3600},
};

export type RateLimitName = keyof typeof RATE_LIMITS;

// A limiter holds no state: the counters are rows, shared between server processes.
function createLimiter({pool}: ServerContext, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one use and returns how many remain, or throws `rate_limited`. `subject` is stored hashed. */
export async function consumeRateLimit(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<number> {
  try {
    return (await createLimiter(context, name).consume(hashToken(subject))).remainingPoints;
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const {points, duration} = RATE_LIMITS[name];
    throw new DomainError(
      'rate_limited',
      `${name} is limited to ${points} in ${duration} seconds`,
      {
        retry_after_seconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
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
