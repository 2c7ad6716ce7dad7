import {expect, it} from 'vitest';
import {computeChangeTime} from './changeTime.ts';

const RECEIVED_AT = '2027-01-09T12:00:00.000Z';

it("corrects created_at by the error of the phone's clock", () => {
  expect(
    computeChangeTime(
      '2020-05-05T08:00:00.000Z',
      '2020-05-05T09:30:00.000Z',
      Date.parse(RECEIVED_AT),
    ),
  ).toBe('2027-01-09T10:30:00.000Z');
});

it('returns no time in the future', () => {
  expect(computeChangeTime('2027-01-09T13:00:00.000Z', RECEIVED_AT, Date.parse(RECEIVED_AT))).toBe(
    RECEIVED_AT,
  );
});
