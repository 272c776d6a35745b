/** The textbook dynamic-programming Levenshtein distance, with no pruning. */
export function measureLevenshteinDistance(first: string, second: string): number {
  let previousRow = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let rowIndex = 1; rowIndex <= first.length; rowIndex++) {
    const row = [rowIndex];
    for (let column = 1; column <= second.length; column++) {
      const cost = first[rowIndex - 1] === second[column - 1] ? 0 : 1;
      row[column] = Math.min(
        (previousRow[column - 1] ?? 0) + cost,
        (previousRow[column] ?? 0) + 1,
        (row[column - 1] ?? 0) + 1,
      );
    }
    previousRow = row;
  }
  return previousRow[second.length] ?? 0;
}
