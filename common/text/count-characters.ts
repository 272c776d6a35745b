const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Returns the number of Unicode code points in `text`. Every length limit uses this unit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}
