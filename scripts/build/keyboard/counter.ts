/** A count, or a fractional weight, for each key. */
export type Counter = Map<string, number>;

export function incrementCount(counter: Counter, key: string, amount = 1): void {
  counter.set(key, (counter.get(key) ?? 0) + amount);
}

export function sumCounts(counter: Counter): number {
  return [...counter.values()].reduce((sum, amount) => sum + amount, 0);
}
