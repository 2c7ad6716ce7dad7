import {getMinorUnitDigits} from '../../domain';
import {formatDay, formatRelativeDay} from '../../formatting';
import type {ReportPeriod} from '../../services/generatedApi';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

const MAGNITUDES = [
  {divisor: 1e9, suffix: 'bn'},
  {divisor: 1e6, suffix: 'm'},
  {divisor: 1e3, suffix: 'k'},
];

/** Returns "Today" or "3 Jan – 9 Jan". */
export function formatPeriod(
  {first_day, last_day}: Pick<ReportPeriod, 'first_day' | 'last_day'>,
  today: string,
): string {
  return first_day === last_day
    ? formatRelativeDay(first_day, today)
    : `${formatDay(first_day, last_day)} – ${formatDay(last_day, today)}`;
}

/** Returns "25 min", "2h 5m" or "3d 4h". */
export function formatDuration(seconds: number): string {
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (hours >= HOURS_PER_DAY) {
    return `${Math.floor(hours / HOURS_PER_DAY)}d ${hours % HOURS_PER_DAY}h`;
  }
  if (hours > 0) {
    return `${hours}h ${minutes % MINUTES_PER_HOUR}m`;
  }
  return minutes > 0 ? `${minutes} min` : '<1 min';
}

/** Returns a rounded label for a chart axis: "250" or "1.5k". */
export function formatAxisAmount(cents: number, currency: string): string {
  const amount = cents / 10 ** getMinorUnitDigits(currency);
  const {divisor = 1, suffix = ''} =
    MAGNITUDES.find(magnitude => amount >= magnitude.divisor) ?? {};
  return `${Number((amount / divisor).toPrecision(3))}${suffix}`;
}
