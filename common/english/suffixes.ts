import { DOUBLING_WORDS } from './verb-tables';

const CONSONANT_Y_PATTERN = /([^aeiou]|qu)y$/;
const SHORT_SYLLABLE_PATTERN = /(^|[^aeiou]|qu)[aeiou][bdfgklmnprstvz]$/;

/** Estimates the syllable count of a lower-case word from its spelling. */
export function countSyllables(word: string): number {
  const withoutSilentE = /[^aeiou]le$/.test(word) ? word : word.replace(/e$/, '');
  return Math.max(1, withoutSilentE.match(/[aeiouy]+/g)?.length ?? 0);
}

/** Adds the -s of a plural or a third-person verb. */
export function addSuffixS(word: string): string {
  if (/(s|x|z|ch|sh)$/.test(word)) return `${word}es`;
  return CONSONANT_Y_PATTERN.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

/** Returns the stems that precede a vowel suffix, the British spelling first. */
function listStems(word: string): string[] {
  if (/[aeiou]c$/.test(word)) return [`${word}k`];
  if (!SHORT_SYLLABLE_PATTERN.test(word) && !/(ial|uel|ual)$/.test(word)) return [word];
  const doubledStem = word + word.slice(-1);
  if (countSyllables(word) === 1 && !/(ial|uel)$/.test(word)) return [doubledStem];
  const isDoubled = DOUBLING_WORDS.has(word) || (word.endsWith('l') && word !== 'parallel');
  return isDoubled ? [doubledStem, word] : [word, doubledStem];
}

/** Returns the spellings of `word` with -ed, -er or -est, the usual one first. */
export function addSuffixE(word: string, suffix: 'ed' | 'er' | 'est'): string[] {
  if (word.endsWith('e')) return [word + suffix.slice(1)];
  if (CONSONANT_Y_PATTERN.test(word)) return [`${word.slice(0, -1)}i${suffix}`];
  return listStems(word).map((stem) => stem + suffix);
}

/** Returns the spellings of `word` with -ing, the usual one first. */
export function addSuffixIng(word: string): string[] {
  if (word.endsWith('ie')) return [`${word.slice(0, -2)}ying`];
  if (/[^eoy]e$/.test(word)) return [`${word.slice(0, -1)}ing`];
  return listStems(word).map((stem) => `${stem}ing`);
}
