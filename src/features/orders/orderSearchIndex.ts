import {getOrderSearchText, type Order} from '../../domain';
import {memoizeByRecord} from '../../sync';

const INDEX_BATCH_SIZE = 400;

export const getCachedSearchText = memoizeByRecord<Order, string>(getOrderSearchText);

/**
 * Fills the cache one batch per timer tick, so that the first keystroke of a search does not
 * normalise every order. Returns a function that stops it.
 */
export function startSearchIndexing(orders: Order[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const indexBatch = (startIndex: number) => {
    const endIndex = startIndex + INDEX_BATCH_SIZE;
    orders.slice(startIndex, endIndex).forEach(getCachedSearchText);
    if (endIndex < orders.length) {
      timer = setTimeout(() => indexBatch(endIndex), 0);
    }
  };
  indexBatch(0);
  return () => clearTimeout(timer);
}
