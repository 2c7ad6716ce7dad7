// A day is a YYYY-MM-DD string in the business's time zone.
import type {UtcOffset} from './records.ts';

const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

function getOffsetMs(timestamp: string, offsets: UtcOffset[]): number {
  let index = offsets.length - 1;
  while (index > 0 && (offsets[index]?.starts_at ?? '') > timestamp) {
    index -= 1;
  }
  return (offsets[index]?.offset_minutes ?? 0) * MS_PER_MINUTE;
}

/** Returns the business's wall-clock time as YYYY-MM-DDTHH:mm:ss. */
export function getBusinessDateTime(timestamp: string, offsets: UtcOffset[]): string {
  return new Date(Date.parse(timestamp) + getOffsetMs(timestamp, offsets))
    .toISOString()
    .slice(0, 19);
}

export function getBusinessDay(timestamp: string, offsets: UtcOffset[]): string {
  return getBusinessDateTime(timestamp, offsets).slice(0, 10);
}

/** Returns the first instant of the day, also where daylight saving skips or repeats midnight. */
export function getDayStart(day: string, offsets: UtcOffset[]): string {
  const utcMidnightMs = Date.parse(day);
  const candidates = [...new Set(offsets.map(offset => offset.offset_minutes))]
    .map(minutes => new Date(utcMidnightMs - minutes * MS_PER_MINUTE).toISOString())
    .sort();
  return (
    candidates.find(candidate => getBusinessDay(candidate, offsets) === day) ??
    new Date(utcMidnightMs).toISOString()
  );
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Counts both `firstDay` and `lastDay`. */
export function countDays(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / MS_PER_DAY + 1;
}
