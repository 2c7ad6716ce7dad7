export type CancelTimer = () => void;

/** Time, timers and jitter for the data layer. The sync simulation supplies virtual ones. */
export interface Clock {
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Returns a number in [0, 1). */
  getJitter(): number;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getJitter: () => Math.random(),
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
