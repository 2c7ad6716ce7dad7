import {DateTime, Info} from 'luxon';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// Luxon's fromFormat compiles a pattern on every call, which is too slow for 50,000 rows.
const TIME_PATTERN =
  /(?:T|,? )([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d{1,9})?))? ?([ap]m)? ?(Z|UTC|GMT|[+-][01]\d(?::?[0-5]\d)?)?$/i;
const YEAR_FIRST_PATTERN = /^(?<year>\d{4}) (?<month>\d\d?) (?<day>\d\d?)$/;
const DAY_FIRST_PATTERN = /^(?<day>\d\d?) (?<month>\d\d?|[a-z]{3,}) (?<year>\d\d|\d{4})$/;
const MONTH_FIRST_PATTERN = /^(?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?) (?<year>\d\d|\d{4})$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:st|nd|rd|th)\b/;
const MONTH_NAMES = Info.months('long', {locale: 'en'}).map(name => name.toLowerCase());

function matchDay(words: string, order: DateOrder): RegExpExecArray | null {
  if (/[a-z]/.test(words)) {
    return DAY_FIRST_PATTERN.exec(words) ?? MONTH_FIRST_PATTERN.exec(words);
  }
  return (
    YEAR_FIRST_PATTERN.exec(words) ??
    (order === 'day_first' ? DAY_FIRST_PATTERN : MONTH_FIRST_PATTERN).exec(words)
  );
}

function parseDay(text: string, order: DateOrder): string | null {
  const words = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  const {year, month, day} = matchDay(words, order)?.groups ?? {};
  if (!year || !month) {
    return null;
  }
  const monthNumber = Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  const date = DateTime.utc(Number(year.padStart(4, '20')), monthNumber, Number(day));
  return date.year >= 1900 && date.year < 3000 ? date.toISODate() : null;
}

function formatTime([
  ,
  hours,
  minutes,
  seconds = '00',
  meridiem,
  offset = '',
]: RegExpExecArray): string {
  const hour = meridiem ? (Number(hours) % 12) + (/pm/i.test(meridiem) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}:${seconds}${offset.replace(/UTC|GMT/i, 'Z')}`;
}

/**
 * Returns the date and time in ISO 8601, with an offset only if `text` has one, or null if `text`
 * is not a date in that order.
 */
export function parseDateTime(text: string, order: DateOrder): string | null {
  const time = TIME_PATTERN.exec(text);
  const day = parseDay(text.slice(0, time?.index), order);
  return day && `${day}T${time ? formatTime(time) : '00:00:00'}`;
}

/** Returns a function that converts a result of parseDateTime to UTC, by default from `timeZone`. */
export function createUtcConverter(timeZone: string): (dateTime: string) => string {
  // A time zone lookup is slow, so it is done once for each day on which the clocks do not change.
  const offsetsByDay = new Map<string, string | null>();

  function getFixedOffset(day: string): string | null {
    if (!offsetsByDay.has(day)) {
      const start = DateTime.fromISO(day, {zone: timeZone});
      offsetsByDay.set(
        day,
        start.offset === start.endOf('day').offset ? start.toFormat('ZZ') : null,
      );
    }
    return offsetsByDay.get(day) ?? null;
  }

  return dateTime => {
    const hasOffset = /T.*[Z+-]/i.test(dateTime);
    const offset = hasOffset ? null : getFixedOffset(dateTime.slice(0, 10));
    const date = offset
      ? new Date(dateTime + offset)
      : DateTime.fromISO(dateTime, {zone: timeZone, setZone: true}).toJSDate();
    return date.toISOString();
  };
}
