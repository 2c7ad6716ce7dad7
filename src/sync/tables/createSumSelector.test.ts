import {createSumSelector} from './createSumSelector';
import {RecordTable} from './recordTable';

interface Row {
  id: string;
  group?: string;
  amount: number;
}

const table = new RecordTable<Row>().update([
  {id: '01', group: 'web', amount: 5},
  {id: '02', group: 'web', amount: 7},
  {id: '03', group: 'phone', amount: 1},
  {id: '04', amount: 100},
]);

function createSelector() {
  return createSumSelector(
    (rows: RecordTable<Row>) => rows,
    row => row.group,
    row => row.amount,
  );
}

it('sums the rows of each group', () => {
  expect(createSelector()(table)).toEqual({web: 12, phone: 1});
});

it('moves the value of a row whose group changes', () => {
  const selectSums = createSelector();
  selectSums(table);

  const sums = selectSums(table.update([{id: '01', group: 'phone', amount: 6}]));

  expect(sums).toEqual({web: 7, phone: 7});
});

it('omits a group once its last row is removed', () => {
  const selectSums = createSelector();
  selectSums(table);

  expect(selectSums(table.update([], ['03']))).toEqual({web: 12});
});

it('returns the same object when an update changes no sum', () => {
  const selectSums = createSelector();
  const sums = selectSums(table);

  expect(selectSums(table.update([{id: '01', group: 'web', amount: 5}]))).toBe(sums);
});
