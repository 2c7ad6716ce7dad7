import {useEffect} from 'react';

const BATCH_SIZE = 400;

/**
 * Calls a memoised `getSearchText` for one batch of records per timer tick, so that the first
 * keystroke of a search does not have to normalise all of them.
 */
export function useSearchIndexing<Row>(
  records: Row[],
  getSearchText: (record: Row) => string,
): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const indexBatch = (startIndex: number) => {
      const endIndex = startIndex + BATCH_SIZE;
      records.slice(startIndex, endIndex).forEach(getSearchText);
      if (endIndex < records.length) {
        timer = setTimeout(() => indexBatch(endIndex), 0);
      }
    };
    indexBatch(0);
    return () => clearTimeout(timer);
  }, [records, getSearchText]);
}
