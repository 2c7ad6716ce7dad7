import {shallowEqual} from 'react-redux';

import {RecordTable, type Identified} from './recordTable';

type Sums<Key extends string> = Partial<Record<Key, number>>;

/**
 * Creates a selector for the sum of `getValue` in each group of records. It processes only the
 * records that changed since its last call, and returns the same object while no sum changes.
 * A record whose key is undefined belongs to no group, and a sum of 0 is omitted.
 */
export function createSumSelector<State, Row extends Identified, Key extends string>(
  selectTable: (state: State) => RecordTable<Row>,
  getKey: (row: Row) => Key | undefined,
  getValue: (row: Row) => number,
): (state: State) => Sums<Key> {
  let previousTable = new RecordTable<Row>();
  let sums: Sums<Key> = {};

  function addRow(target: Sums<Key>, row: Row | undefined, sign: 1 | -1): void {
    const key = row && getKey(row);
    if (row && key !== undefined) {
      target[key] = (target[key] ?? 0) + sign * getValue(row);
      if (target[key] === 0) {
        delete target[key];
      }
    }
  }

  return state => {
    const table = selectTable(state);
    if (table !== previousTable) {
      const nextSums = {...sums};
      for (const {before, after} of table.listDifferences(previousTable)) {
        addRow(nextSums, before, -1);
        addRow(nextSums, after, 1);
      }
      sums = shallowEqual(sums, nextSums) ? sums : nextSums;
      previousTable = table;
    }
    return sums;
  };
}
