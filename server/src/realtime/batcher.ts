export interface Batcher<Item> {
  addItems(items: Item[]): void;
  /** Sends the waiting items now. */
  flushBatch(): void;
}

/** Sends items at once when idle, and otherwise together, `intervalMs` after the previous batch. */
export function createBatcher<Item>(
  intervalMs: number,
  sendBatch: (items: Item[]) => void,
): Batcher<Item> {
  const waitingItems: Item[] = [];
  let timer: NodeJS.Timeout | undefined;

  function flushBatch(): void {
    clearTimeout(timer);
    timer = undefined;
    if (waitingItems.length > 0) {
      timer = setTimeout(flushBatch, intervalMs);
      sendBatch(waitingItems.splice(0));
    }
  }

  return {
    flushBatch,
    addItems(items) {
      waitingItems.push(...items);
      if (!timer) {
        flushBatch();
      }
    },
  };
}
