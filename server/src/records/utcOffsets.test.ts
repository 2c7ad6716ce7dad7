import fc from 'fast-check';
import {DateTime} from 'luxon';
import {describe, expect, it} from 'vitest';
import {addDays, getBusinessDateTime, getBusinessDay, getDayStart} from '../domain/index.ts';
import {getUtcOffsets} from './utcOffsets.ts';

it('puts 11 January 11:30 UTC on 12 January in Pacific/Auckland', () => {
  expect(getBusinessDay('2027-01-11T11:30:00.000Z', getUtcOffsets('Pacific/Auckland', 2027))).toBe(
    '2027-01-12',
  );
});

// Santiago skips midnight in spring, and Havana repeats it in autumn.
describe.each(['UTC', 'Europe/London', 'Asia/Kathmandu', 'America/Santiago', 'America/Havana'])(
  'offsets of %s',
  zone => {
    const offsets = getUtcOffsets(zone, 2027);

    it('give the wall-clock time of the time zone database', () => {
      const dates = fc.date({
        min: new Date('2023-01-01'),
        max: new Date('2028-12-01'),
        noInvalidDate: true,
      });
      const property = fc.property(dates, date => {
        expect(getBusinessDateTime(date.toISOString(), offsets)).toBe(
          DateTime.fromJSDate(date, {zone}).toFormat("yyyy-MM-dd'T'HH:mm:ss"),
        );
      });

      fc.assert(property, {seed: 1});
    });

    it('give the first instant of every day of a year', () => {
      for (let day = '2027-01-01'; day < '2028'; day = addDays(day, 1)) {
        const start = getDayStart(day, offsets);
        const previousInstant = new Date(Date.parse(start) - 1).toISOString();

        expect([getBusinessDay(previousInstant, offsets), getBusinessDay(start, offsets)]).toEqual([
          addDays(day, -1),
          day,
        ]);
      }
    });
  },
);
