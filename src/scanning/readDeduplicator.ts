import {normalizeBarcode} from '../domain';

/** The camera sends no event when a code leaves the view, so a period without reads implies it. */
export const OUT_OF_VIEW_TIMEOUT_MS = 1000;

interface ReadDeduplicator {
  /** Returns true when `code` has just entered the view. */
  registerRead(code: string): boolean;
  reset(): void;
}

/**
 * Tracks each code separately, because two visible codes can alternate between frames.
 * It uses timers, not timestamps: after the JavaScript thread was blocked, the queued reads run
 * before the overdue timer, so a code that stayed in view is not counted twice.
 */
export function createReadDeduplicator(): ReadDeduplicator {
  const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();

  return {
    registerRead(code) {
      const key = normalizeBarcode(code);
      const previousTimer = timersByKey.get(key);
      if (previousTimer !== undefined) {
        clearTimeout(previousTimer);
      }
      const timer = setTimeout(() => timersByKey.delete(key), OUT_OF_VIEW_TIMEOUT_MS);
      timersByKey.set(key, timer);
      return previousTimer === undefined;
    },
    reset() {
      timersByKey.forEach(timer => clearTimeout(timer));
      timersByKey.clear();
    },
  };
}
