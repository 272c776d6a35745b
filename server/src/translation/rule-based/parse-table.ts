/** Parses rows of `key, key = value`, which are separated by line breaks or semicolons. */
export function parseTable(table: string): ReadonlyMap<string, string> {
  const rows = table.split(/[;\n]/).filter((row) => row.trim() !== '');
  return new Map(
    rows.flatMap((row) => {
      const [keys = '', value] = row.split('=');
      if (value === undefined) throw new SyntaxError(`Expected "key = value", received "${row}"`);
      return keys.split(',').map((key): [string, string] => [key.trim(), value.trim()]);
    }),
  );
}

/** Parses a comma-separated list of words and phrases. */
export function parsePhraseSet(list: string): ReadonlySet<string> {
  return new Set(list.split(',').map((phrase) => phrase.trim()));
}
