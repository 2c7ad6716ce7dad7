import {DateTime} from 'luxon';
import {z} from 'zod';
import {addDays, countDays, MAX_REPORT_DAY_COUNT} from '../domain/index.ts';
import {dateSchema} from '../http/schemas.ts';
import type {Comparison, Period} from './schemas.ts';

export const dayRangeSchema = z
  .object({
    first_day: dateSchema.meta({description: "A day in the business's time zone"}),
    last_day: dateSchema.meta({description: 'The last included day'}),
  })
  .refine(
    ({first_day, last_day}) =>
      first_day <= last_day && countDays(first_day, last_day) <= MAX_REPORT_DAY_COUNT,
    {path: ['last_day'], error: `must end a range of 1 to ${MAX_REPORT_DAY_COUNT} days`},
  );

export type DayRange = z.output<typeof dayRangeSchema>;

/** An hour that daylight saving skips starts with the next one. */
export function getHourStart(day: string, hour: number, zone: string): string {
  return DateTime.fromISO(day, {zone}).set({hour}).toJSDate().toISOString();
}

export function getZonedDay(timestamp: string, zone: string): string {
  return DateTime.fromISO(timestamp, {zone}).toFormat('yyyy-MM-dd');
}

export function buildPeriod({first_day, last_day}: DayRange, zone: string): Period {
  return {
    first_day,
    last_day,
    starts_at: getHourStart(first_day, 0, zone),
    ends_at: getHourStart(addDays(last_day, 1), 0, zone),
  };
}

/** Pairs the range with the equally many days before it. */
export function buildPeriods(range: DayRange, zone: string): Comparison<Period> {
  const previousRange = {
    first_day: addDays(range.first_day, -countDays(range.first_day, range.last_day)),
    last_day: addDays(range.first_day, -1),
  };
  return {current: buildPeriod(range, zone), previous: buildPeriod(previousRange, zone)};
}

export async function readBothPeriods<Figures>(
  periods: Comparison<Period>,
  readFigures: (period: Period) => Promise<Figures>,
): Promise<Comparison<Figures>> {
  const [current, previous] = await Promise.all([
    readFigures(periods.current),
    readFigures(periods.previous),
  ]);
  return {current, previous};
}
