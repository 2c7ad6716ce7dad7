import {
  formatCount,
  formatDelta,
  formatLongDay,
  formatMoney,
  formatRelativeDay,
  formatRelativeTime,
  getToday,
} from '.';

const AUCKLAND_OFFSETS = [{starts_at: '2026-09-26T14:00:00.000Z', offset_minutes: 780}];

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T20:00:00.000Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  {cents: 184_250, currency: 'USD', expected: '$1,842.50'},
  {cents: -745, currency: 'EUR', expected: '−€7.45'},
  {cents: 2000, currency: 'CLP', expected: '$2,000'},
  {cents: 3765, currency: 'BHD', expected: 'BHD\u00A03.765'},
])('formats $cents $currency as $expected', ({cents, currency, expected}) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});

test('signs every delta except zero', () => {
  expect([1200, 0, -3].map(formatDelta)).toEqual(['+1,200', '0', '−3']);
});

test('uses the singular for a count of 1 only', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'item'))).toEqual([
    '0 items',
    '1 item',
    '2 items',
  ]);
});

test("takes today from the business's time zone", () => {
  expect(formatLongDay(getToday(AUCKLAND_OFFSETS))).toBe('Tuesday, 12 January');
});

test.each([
  {day: '2027-01-12', expected: 'Today'},
  {day: '2027-01-11', expected: 'Yesterday'},
  {day: '2027-01-07', expected: 'Thu 7 Jan'},
  {day: '2026-12-31', expected: 'Thu 31 Dec 2026'},
])('names the day $day "$expected"', ({day, expected}) => {
  expect(formatRelativeDay(day, '2027-01-12')).toBe(expected);
});

test.each([
  {timestamp: '2027-01-11T20:00:30.000Z', expected: 'just now'},
  {timestamp: '2027-01-11T19:35:00.000Z', expected: '25 min ago'},
  {timestamp: '2027-01-11T11:30:00.000Z', expected: '0:30'},
  {timestamp: '2027-01-11T10:30:00.000Z', expected: '11 Jan, 23:30'},
])('formats $timestamp as "$expected" in Auckland', ({timestamp, expected}) => {
  expect(formatRelativeTime(timestamp, AUCKLAND_OFFSETS)).toBe(expected);
});
