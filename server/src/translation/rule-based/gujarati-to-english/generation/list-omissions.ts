import type { Word } from '../tree';

/** English words and prefixes that carry a negation, or that replace one as "until" does. */
const NEGATION_PATTERN = /\b(not|no|never|nothing|cannot|without|until|unless|whether|nor|none)\b/i;
/** Numerals that English rewords: "a", "half past", "twice". */
const REWORDED_NUMERAL_PATTERN = /^one$|half|quarter/;

function isNegation({ category, forms }: Word): boolean {
  return category === 'negation' || (forms?.[0]?.isNegative ?? false);
}

function isOmitted(word: Word, text: string): boolean {
  if (isNegation(word)) return !NEGATION_PATTERN.test(text);
  const isEssential =
    word.category === 'name' ||
    (word.category === 'numeral' && !REWORDED_NUMERAL_PATTERN.test(word.english));
  return isEssential && !text.toLowerCase().includes(word.english.toLowerCase());
}

/** Returns the English of each name, number and negation of `words` that `text` lacks. */
export function listOmissions(words: Word[], text: string): string[] {
  // An unknown word before a verb can be part of that verb.
  const omissions = words.filter(
    (word, index) =>
      isOmitted(word, text) && !(word.isGuess && words[index + 1]?.category === 'verb'),
  );
  return [...new Set(omissions.map((word) => (isNegation(word) ? 'not' : word.english)))];
}
