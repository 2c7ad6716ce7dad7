import {RecordTable} from '../../sync/tables/recordTable';
import {buildOrder} from '../../testing/factories';
import {filterOrders, type OrderFilter} from './orderFilter';
import {buildHistoryQuery} from './orderHistory';
import {computeDailyTotals} from './orderStatistics';

const AUCKLAND = {
  today: '2027-01-12',
  utcOffsets: [{starts_at: '2026-09-26T14:00:00.000Z', offset_minutes: 780}],
};

const order = buildOrder({
  number: 1047,
  status: 'confirmed',
  channel: 'web',
  customer_name: 'Corner Café',
  customer_phone: '01632 960117',
  created_at: '2027-01-11T11:30:00.000Z',
});

test.each<OrderFilter>([
  {search: '#1047'},
  {search: 'CAFE'},
  {search: '960 117'},
  {status: 'confirmed', channel: 'web', isUnpaid: true},
  {fromDay: '2027-01-12', toDay: '2027-01-12'},
])('keeps the order for %j', filter => {
  expect(filterOrders([order], filter, AUCKLAND)).toEqual([order]);
});

test.each<OrderFilter>([
  {search: '1048'},
  {status: 'new'},
  {channel: 'phone'},
  {toDay: '2027-01-11'},
  {fromDay: '2027-01-13'},
  {isClosedToday: true},
])('omits the order for %j', filter => {
  expect(filterOrders([order], filter, AUCKLAND)).toEqual([]);
});

test("adds an order to the sales of its day in the business's time zone", () => {
  const days = computeDailyTotals(new RecordTable<typeof order>().update([order]), AUCKLAND);

  expect(days.map(day => day.salesCents)).toEqual([0, 0, 0, 0, 0, 0, 1000]);
});

test('requests history up to the end of the first fully cached day', () => {
  expect(buildHistoryQuery({isUnpaid: true}, AUCKLAND)).toEqual({
    unpaid: true,
    createdTo: '2027-01-06',
  });
});

test('requests no history for days that the cache covers', () => {
  expect(buildHistoryQuery({fromDay: '2027-01-11'}, AUCKLAND)).toBeNull();
});
