/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or NaN if there are none. */
export function getQuantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? NaN;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the larger of two positive values divided by the smaller. */
export function getRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}
