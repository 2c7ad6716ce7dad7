import type {CancelTimer, Clock} from '../../services/clock';

const BASE_DELAY_MS = 1_000;

interface RetryTimer {
  /** Schedules the callback, each time after a longer delay. */
  schedule(): void;
  isScheduled(): boolean;
  cancel(): void;
  /** Cancels, and returns to the shortest delay. */
  reset(): void;
}

/** Exponential backoff. The jitter spreads out the phones that a server restart disconnected. */
export function createRetryTimer(clock: Clock, maxDelayMs: number, retry: () => void): RetryTimer {
  let failureCount = 0;
  let cancelTimer: CancelTimer | undefined;

  function cancelRetry(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  return {
    schedule() {
      cancelRetry();
      failureCount += 1;
      const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, maxDelayMs);
      cancelTimer = clock.startTimer(
        () => {
          cancelTimer = undefined;
          retry();
        },
        (delayMs * (1 + clock.getJitter())) / 2,
      );
    },
    isScheduled: () => cancelTimer !== undefined,
    cancel: cancelRetry,
    reset() {
      cancelRetry();
      failureCount = 0;
    },
  };
}
