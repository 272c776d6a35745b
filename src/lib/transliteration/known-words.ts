import { rankSpellings } from './rank-spellings';
import { getListedCost } from './word-cost';

/** `strict` admits everyday spellings only, and so no English word that is read as a loanword. */
const MAX_RULE_COSTS = { strict: 2, loose: 4.5 };
const MIN_WORD_LENGTH = 2;
const MAX_WORD_COUNT = 5;

/** Returns the listed Gujarati words that `word` plausibly romanises, best first. */
export function findKnownWords(word: string, tolerance: keyof typeof MAX_RULE_COSTS): string[] {
  if (word.length < MIN_WORD_LENGTH) return [];
  return rankSpellings(word)
    .slice(0, MAX_WORD_COUNT)
    .filter(
      ({ text, ruleCost }) =>
        ruleCost <= MAX_RULE_COSTS[tolerance] && getListedCost(text) < Infinity,
    )
    .map(({ text }) => text);
}
