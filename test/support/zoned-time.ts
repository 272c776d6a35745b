/**
 * Returns the time `timestamp` as a device in its offset would, such as 2026-03-10T23:59:00+05:30.
 * A Jest test cannot change the time zone of its process.
 */
export function createZonedTime(timestamp: string): Date {
  const [year, month, day] = timestamp.slice(0, 10).split('-').map(Number);
  return Object.assign(new Date(timestamp), {
    getFullYear: () => year,
    getMonth: () => month - 1,
    getDate: () => day,
  });
}

/** A clock service that stays at one time until `setTime` is called. */
export function createFakeClock(timestamp: string) {
  let currentTimestamp = timestamp;
  return {
    getCurrentTime: () => createZonedTime(currentTimestamp),
    setTime(newTimestamp: string) {
      currentTimestamp = newTimestamp;
    },
  };
}
