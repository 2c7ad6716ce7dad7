import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {createBatcher, type Batcher} from './batcher.ts';

const INTERVAL_MS = 20;

describe('createBatcher', () => {
  let batches: number[][];
  let batcher: Batcher<number>;

  beforeEach(() => {
    vi.useFakeTimers();
    batches = [];
    batcher = createBatcher(INTERVAL_MS, items => batches.push(items));
  });
  afterEach(() => vi.useRealTimers());

  it('sends the items of one interval together', () => {
    [1, 2, 3].forEach(item => batcher.addItems([item]));

    vi.advanceTimersByTime(INTERVAL_MS);

    expect(batches).toEqual([[1], [2, 3]]);
  });

  it('sends at once after an idle interval', () => {
    batcher.addItems([1]);
    vi.advanceTimersByTime(INTERVAL_MS);

    batcher.addItems([2]);

    expect(batches).toEqual([[1], [2]]);
  });

  it('sends waiting items on flush', () => {
    [1, 2].forEach(item => batcher.addItems([item]));

    batcher.flushBatch();

    expect(batches).toEqual([[1], [2]]);
  });
});
