export function getPercentile(values: number[], percentile: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.max(0, Math.ceil((percentile / 100) * values.length) - 1)] ?? NaN;
}

/** Returns the duration of `operation` in milliseconds. */
export function measureDuration(operation: () => unknown): number {
  const startTime = performance.now();
  operation();
  return performance.now() - startTime;
}

export async function measureAsyncDuration(operation: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await operation();
  return performance.now() - startTime;
}

export function printDurations(label: string, durations: number[]): void {
  const [median, p95] = [50, 95].map((value) => getPercentile(durations, value).toFixed(2));
  console.log(`${label}: median ${median} ms, p95 ${p95} ms (${durations.length} runs)`);
}
