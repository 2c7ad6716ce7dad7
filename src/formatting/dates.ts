// Hermes has unreliable time zone support, so these use the business's UTC offsets, not Intl.
// A day is a YYYY-MM-DD string, and a timestamp an ISO 8601 string.
import {addDays, getBusinessDateTime, getBusinessDay, type UtcOffset} from '../domain';

const MS_PER_MINUTE = 60_000;
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function getDayParts(day: string) {
  const date = new Date(day);
  return {
    weekday: WEEKDAY_NAMES[date.getUTCDay()] ?? '',
    dayOfMonth: date.getUTCDate(),
    month: MONTH_NAMES[date.getUTCMonth()] ?? '',
    year: date.getUTCFullYear(),
  };
}

export function getToday(offsets: UtcOffset[]): string {
  return getBusinessDay(new Date().toISOString(), offsets);
}

/** Returns "9 Jan 2027", or "9 Jan" when `today` is given and in the same year. */
export function formatDay(day: string, today?: string): string {
  const {dayOfMonth, month, year} = getDayParts(day);
  const dayAndMonth = `${dayOfMonth} ${month.slice(0, 3)}`;
  return today?.startsWith(`${year}-`) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** Returns "Saturday, 9 January". */
export function formatLongDay(day: string): string {
  const {weekday, dayOfMonth, month} = getDayParts(day);
  return `${weekday}, ${dayOfMonth} ${month}`;
}

/** Returns "Sat". */
export function formatWeekday(day: string): string {
  return getDayParts(day).weekday.slice(0, 3);
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Thu 7 Jan". */
export function formatRelativeDay(day: string, today: string): string {
  const namesByDay = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  return namesByDay[day] ?? `${formatWeekday(day)} ${formatDay(day, today)}`;
}

/** Returns "9:12" or "17:05". */
export function formatTime(timestamp: string, offsets: UtcOffset[]): string {
  return getBusinessDateTime(timestamp, offsets).slice(11, 16).replace(/^0/, '');
}

/** Returns "9:12" for a time today, and otherwise "7 Jan, 9:12". */
export function formatDateTime(timestamp: string, offsets: UtcOffset[]): string {
  const day = getBusinessDay(timestamp, offsets);
  const today = getToday(offsets);
  const time = formatTime(timestamp, offsets);
  return day === today ? time : `${formatDay(day, today)}, ${time}`;
}

/** Returns "just now" or "25 min ago" within an hour, and otherwise the date and time. */
export function formatRelativeTime(timestamp: string, offsets: UtcOffset[]): string {
  const minuteCount = Math.floor((Date.now() - Date.parse(timestamp)) / MS_PER_MINUTE);
  if (minuteCount < 1) {
    return 'just now';
  }
  return minuteCount < 60 ? `${minuteCount} min ago` : formatDateTime(timestamp, offsets);
}
