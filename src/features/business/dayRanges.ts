import {addDays, MAX_REPORT_DAY_COUNT} from '../../domain';

/** Both days are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export function getRecentRange(dayCount: number, today: string): DayRange {
  return {firstDay: addDays(today, 1 - dayCount), lastDay: today};
}

function clampDay(day: string, minDay: string, maxDay: string): string {
  if (day < minDay) {
    return minDay;
  }
  return day > maxDay ? maxDay : day;
}

/** Moves `lastDay` too where the range would be empty or too long. */
export function changeFirstDay({lastDay}: DayRange, firstDay: string): DayRange {
  const maxDay = addDays(firstDay, MAX_REPORT_DAY_COUNT - 1);
  return {firstDay, lastDay: clampDay(lastDay, firstDay, maxDay)};
}

/** Moves `firstDay` too where the range would be empty or too long. */
export function changeLastDay({firstDay}: DayRange, lastDay: string): DayRange {
  const minDay = addDays(lastDay, 1 - MAX_REPORT_DAY_COUNT);
  return {firstDay: clampDay(firstDay, minDay, lastDay), lastDay};
}
