// The system pickers work in the phone's time zone, so both conversions use local time.

export function parseCalendarDate(calendarDate: string): Date {
  // Local noon exists on every day; a daylight saving transition can skip midnight.
  return new Date(`${calendarDate}T12:00:00`);
}

export function formatCalendarDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
