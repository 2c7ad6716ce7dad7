import {DateTime} from 'luxon';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME_PATTERN =
  /(?:T|,? )(\d{1,2}):(\d{2})(?::(\d{2}(?:\.\d+)?))? ?([ap]m)? ?(Z|UTC|GMT|[+-]\d{2}(?::?\d{2})?)?$/i;
const NAMED_MONTH_FORMATS = ['d MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];

function parseDay(text: string, order: DateOrder): string | null {
  const parts = text.replace(/[-/., ]+/g, ' ').trim();
  if (/^\d{4} \d{1,2} \d{1,2}$/.test(parts)) {
    return parts.replace(/\b\d\b/g, '0$&').replaceAll(' ', '-');
  }
  // The token "yy" takes two or four digits.
  for (const format of [order === 'day_first' ? 'd M yy' : 'M d yy', ...NAMED_MONTH_FORMATS]) {
    const date = DateTime.fromFormat(parts, format, {zone: 'utc', locale: 'en-US'});
    if (date.isValid && date.year >= 1900) {
      return date.toISODate();
    }
  }
  return null;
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
  const dateTime = `${day}T${time ? formatTime(time) : '00:00:00'}`;
  return day && DateTime.fromISO(dateTime, {zone: 'utc'}).isValid ? dateTime : null;
}
