import {setImmediate} from 'node:timers/promises';

import {createVirtualClock, type VirtualClock} from '../src/testing/virtualClock';

/** Virtual time that is paused during real server requests, so that no timeout depends on load. */
export interface Scheduler extends VirtualClock {
  pauseUntil(operation: Promise<unknown>): void;
}

export function createScheduler(): Scheduler {
  const startMs = Date.now();
  const operations: Promise<unknown>[] = [];

  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(operations.splice(0));
      await setImmediate();
    } while (operations.length > 0);
  }

  return {
    ...createVirtualClock(() => startMs, waitUntilIdle),
    pauseUntil: operation => operations.push(operation),
  };
}
