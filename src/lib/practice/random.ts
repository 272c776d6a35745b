/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** Yields `items` in random order (Fisher–Yates), lazily, since most callers stop early. */
export function* iterateShuffled<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const remainingItems = items.slice();
  for (let count = remainingItems.length; count > 0; count -= 1) {
    const index = Math.floor(random() * count);
    yield remainingItems[index] as Item;
    remainingItems[index] = remainingItems[count - 1] as Item;
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return [...iterateShuffled(items, random)];
}
