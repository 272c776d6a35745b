function measureSuffixDistance(
  first: string,
  second: string,
  firstIndex: number,
  secondIndex: number,
  limit: number,
): number {
  let firstLength = first.length - firstIndex;
  let secondLength = second.length - secondIndex;
  if (firstLength - secondLength > limit || secondLength - firstLength > limit) return limit + 1;
  while (firstLength > 0 && first[firstIndex] === second[secondIndex]) {
    firstIndex++;
    secondIndex++;
    firstLength--;
    secondLength--;
  }
  if (firstLength === 0 || secondLength === 0) return firstLength + secondLength;
  if (limit === 0) return 1;
  const substitution = measureSuffixDistance(
    first,
    second,
    firstIndex + 1,
    secondIndex + 1,
    limit - 1,
  );
  const deletion = measureSuffixDistance(first, second, firstIndex + 1, secondIndex, limit - 1);
  const insertion = measureSuffixDistance(first, second, firstIndex, secondIndex + 1, limit - 1);
  return 1 + Math.min(substitution, deletion, insertion);
}

/**
 * Returns the Levenshtein distance, or `limit + 1` if it exceeds `limit`. It branches at each
 * mismatch, which for a `limit` of 2 takes at most 13 passes and allocates nothing.
 */
export function measureEditDistance(first: string, second: string, limit: number): number {
  return measureSuffixDistance(first, second, 0, 0, limit);
}

/** Returns the strings that result from swapping two adjacent characters of `text`. */
export function listTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2),
  );
}
