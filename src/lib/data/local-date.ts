/** Calendar dates as YYYY-MM-DD. Arithmetic runs in UTC, where every day has the same length. */
const MS_PER_DAY = 86_400_000;

/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(time: Date): string {
  return new Date(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()))
    .toISOString()
    .slice(0, 10);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

/** Returns noon of `date` in the device's time zone, for formatting. */
export function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}
