import type {Clock} from '../services/clock';

export interface VirtualClock extends Clock {
  /** Runs the timers due within `durationMs` in order, awaiting `waitUntilIdle` after each. */
  advanceTime(durationMs: number): Promise<void>;
}

interface Timer {
  dueMs: number;
  callback(): void;
}

/** A clock whose timers fire only in `advanceTime`. It reads `getBaseTime` plus the time advanced. */
export function createVirtualClock(
  getBaseTime: () => number,
  waitUntilIdle: () => Promise<void>,
): VirtualClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(({dueMs}) => dueMs <= endMs)
      .sort((left, right) => left.dueMs - right.dueMs)[0];
  }

  return {
    getTime: () => getBaseTime() + Math.floor(elapsedMs),
    getJitter: () => 0.5,
    startTimer(callback, delayMs) {
      const timer = {dueMs: elapsedMs + delayMs, callback};
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      await waitUntilIdle();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await waitUntilIdle();
      }
      elapsedMs = endMs;
    },
  };
}
