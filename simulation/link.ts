import type {Random} from './random';
import type {Scheduler} from './scheduler';

/** Longer than the request timeout, so that a request can arrive after its own retry. */
const MAX_DELAY_MS = 25_000;

export type LinkMode = 'reliable' | 'flaky' | 'writes_failing';

/** The state of the path between one phone and the server. */
export interface Link {
  scheduler: Scheduler;
  random: Random;
  mode: LinkMode;
  /** Calls `deliver` after a random latency, which reorders whatever is in transit. */
  transmit(deliver: () => void, isDelayed: boolean): void;
  /** The server's clock is real, so an expired token is replaced with one that it refuses. */
  presentToken(accessToken: string): string;
  expireTokens(): void;
  /** Tokens issued within one real second are identical, so a new one can equal an expired one. */
  renewToken(accessToken: string): void;
}

export function createLink(scheduler: Scheduler, random: Random): Link {
  const usedTokens = new Set<string>();
  let expiredTokens = new Set<string>();
  return {
    scheduler,
    random,
    mode: 'flaky',
    transmit(deliver, isDelayed) {
      scheduler.startTimer(deliver, random.getInteger(5, isDelayed ? MAX_DELAY_MS : 400));
    },
    presentToken(accessToken) {
      usedTokens.add(accessToken);
      return expiredTokens.has(accessToken) ? 'expired' : accessToken;
    },
    expireTokens() {
      expiredTokens = new Set(usedTokens);
    },
    renewToken(accessToken) {
      expiredTokens.delete(accessToken);
    },
  };
}
