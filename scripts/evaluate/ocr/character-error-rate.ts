import { measureLevenshteinDistance } from '../../support/levenshtein-distance';

function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Levenshtein distance divided by the length of `reference`, capped at 1. Whitespace is collapsed. */
export function getCharacterErrorRate(reference: string, result: string): number {
  const expectedText = normalizeText(reference);
  const distance = measureLevenshteinDistance(expectedText, normalizeText(result));
  return Math.min(1, distance / Math.max(1, expectedText.length));
}
