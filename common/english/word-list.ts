/** Parses a whitespace-separated word list. */
export function parseWordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}

/** Parses comma-separated rows of `key value...` into the values of each key. */
export function parseWordTable(table: string): ReadonlyMap<string, string[]> {
  return new Map(
    table.split(',').map((row) => {
      const [key = '', ...values] = row.trim().split(/\s+/);
      return [key, values];
    }),
  );
}
