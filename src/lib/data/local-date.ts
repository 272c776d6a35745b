/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(time: Date): string {
  return new Date(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()))
    .toISOString()
    .slice(0, 10);
}
