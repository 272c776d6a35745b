export type Tally = Map<string, number>;

export function addToTally(tally: Tally, key: string, amount = 1): void {
  tally.set(key, (tally.get(key) ?? 0) + amount);
}

export function sumTally(tally: Tally): number {
  return [...tally.values()].reduce((sum, amount) => sum + amount, 0);
}
