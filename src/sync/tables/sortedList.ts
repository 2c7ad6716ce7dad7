import type {RecordDifference} from './recordTable';

/** Must return 0 only for two versions of one record. */
export type Compare<Row> = (left: Row, right: Row) => number;

/** Above this count, one sort is cheaper than a splice for each difference. */
const MAX_SPLICE_COUNT = 32;

function findInsertionIndex<Row>(list: readonly Row[], row: Row, compare: Compare<Row>): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(list[middle] as Row, row) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Applies `differences` to a sorted list. Returns the same list when there are none. */
export function updateSortedList<Row>(
  list: Row[],
  differences: readonly RecordDifference<Row>[],
  compare: Compare<Row>,
): Row[] {
  if (differences.length === 0) {
    return list;
  }
  const nextList = list.slice();
  const removedRows = new Set<Row>();
  const addedRows: Row[] = [];
  for (const {before, after} of differences) {
    if (before) {
      const index = findInsertionIndex(list, before, compare);
      if (after && compare(before, after) === 0) {
        nextList[index] = after;
        continue;
      }
      removedRows.add(list[index] as Row);
    }
    if (after) {
      addedRows.push(after);
    }
  }
  if (removedRows.size + addedRows.length > MAX_SPLICE_COUNT) {
    return nextList
      .filter(row => !removedRows.has(row))
      .concat(addedRows)
      .sort(compare);
  }
  removedRows.forEach(row => nextList.splice(findInsertionIndex(nextList, row, compare), 1));
  addedRows.forEach(row => nextList.splice(findInsertionIndex(nextList, row, compare), 0, row));
  return nextList;
}

/** Compares by code unit, which orders ISO timestamps and is far cheaper than a collator. */
export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
