import {setImmediate} from 'node:timers/promises';
import pLimit, {type LimitFunction} from 'p-limit';

/**
 * Runs this process's writes to one business one at a time. They would wait for the business row
 * anyway, and waiting here holds no database connection.
 */
export interface WriteQueue {
  runWrite<Result>(businessId: string, write: () => Promise<Result>): Promise<Result>;
}

export function createWriteQueue(): WriteQueue {
  const limitersByBusinessId = new Map<string, LimitFunction>();
  return {
    async runWrite(businessId, write) {
      const limiter = limitersByBusinessId.get(businessId) ?? pLimit(1);
      limitersByBusinessId.set(businessId, limiter);
      const result = await limiter(write);
      // Sends the next write first, so that PostgreSQL works on it while this caller responds.
      await setImmediate();
      return result;
    },
  };
}
