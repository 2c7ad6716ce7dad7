import {RecordTable, type Identified} from './recordTable';

/**
 * Creates a selector for the records that have a key. It reindexes only the records that changed
 * since its last call. Each call returns a new array.
 */
export function createIndexSelector<State, Row extends Identified>(
  selectTable: (state: State) => RecordTable<Row>,
  listKeys: (row: Row) => string[],
): (state: State, key: string) => Row[] {
  const rowsByKey = new Map<string, Set<Row>>();
  let previousTable = new RecordTable<Row>();

  return (state, key) => {
    const table = selectTable(state);
    for (const {before, after} of table.listDifferences(previousTable)) {
      if (before) {
        listKeys(before).forEach(rowKey => rowsByKey.get(rowKey)?.delete(before));
      }
      if (after) {
        listKeys(after).forEach(rowKey =>
          rowsByKey.set(rowKey, (rowsByKey.get(rowKey) ?? new Set<Row>()).add(after)),
        );
      }
    }
    previousTable = table;
    return [...(rowsByKey.get(key) ?? [])];
  };
}
