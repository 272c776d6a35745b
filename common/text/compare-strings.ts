/**
 * Compares by UTF-16 code unit, as the `<` operator does. `localeCompare` creates a collator on every
 * call in Hermes.
 */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
