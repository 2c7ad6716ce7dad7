import {createListSelector} from './createListSelector';
import {RecordTable} from './recordTable';
import {compareText} from './sortedList';

interface Row {
  id: string;
  rank: number;
}

const filter = ({rank}: Row) => rank % 5 !== 0;
const compare = (left: Row, right: Row) => left.rank - right.rank;

// Small steps splice the list and large ones sort it again.
it.each([1, 7, 120])('equals a full filter and sort after each update of %i rows', rowCount => {
  const selectRows = createListSelector((table: RecordTable<Row>) => table, {filter, compare});
  const expectedRows = new Map<string, Row>();
  let table = new RecordTable<Row>();

  for (let step = 1; step <= 40; step += 1) {
    const rows = Array.from({length: rowCount}, (_value, index) => ({
      id: ((step * 7 + index * 3) % (rowCount * 5)).toString(16),
      rank: (step * (index + 3)) % 23,
    }));
    const removedIds = [...expectedRows.keys()].filter((_id, index) => index % 4 === 3);
    removedIds.forEach(id => expectedRows.delete(id));
    rows.forEach(row => expectedRows.set(row.id, row));
    table = table.update(rows, removedIds);

    expect(selectRows(table)).toEqual(
      [...expectedRows.values()]
        .filter(filter)
        .sort((left, right) => compare(left, right) || compareText(left.id, right.id)),
    );
  }
});
