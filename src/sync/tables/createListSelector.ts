import {RecordTable, type Identified} from './recordTable';
import {compareText, updateSortedList, type Compare} from './sortedList';

interface ListOptions<Row> {
  /** Must depend on the record alone. */
  filter?: (row: Row) => boolean;
  compare: (left: Row, right: Row) => number;
}

/**
 * Creates a selector for a filtered, sorted list. It processes only the records that changed since
 * its last call, and returns the same array when none of those passes `filter`.
 */
export function createListSelector<State, Row extends Identified>(
  selectTable: (state: State) => RecordTable<Row>,
  {filter = () => true, compare}: ListOptions<NoInfer<Row>>,
): (state: State) => Row[] {
  const compareRows: Compare<Row> = (left, right) =>
    compare(left, right) || compareText(left.id, right.id);
  const getMatchingRow = (row?: Row) => (row && filter(row) ? row : undefined);
  let previousTable = new RecordTable<Row>();
  let list: Row[] = [];

  return state => {
    const table = selectTable(state);
    if (table !== previousTable) {
      const differences = table
        .listDifferences(previousTable)
        .map(({id, before, after}) => ({
          id,
          before: getMatchingRow(before),
          after: getMatchingRow(after),
        }))
        .filter(({before, after}) => before || after);
      list = updateSortedList(list, differences, compareRows);
      previousTable = table;
    }
    return list;
  };
}
