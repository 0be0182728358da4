/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function formatCalendarDate(time: Date): string {
  const month = String(time.getMonth() + 1).padStart(2, '0');
  const day = String(time.getDate()).padStart(2, '0');
  return `${time.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of `date`, which no daylight-saving change moves to another day. */
export function parseCalendarDate(date: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function addDays(date: string, dayCount: number): string {
  const time = parseCalendarDate(date);
  time.setDate(time.getDate() + dayCount);
  return formatCalendarDate(time);
}

/** Returns `date` if it is a Sunday, and otherwise the Sunday after it. */
export function getUpcomingSunday(date: string): string {
  return addDays(date, (7 - parseCalendarDate(date).getDay()) % 7);
}
