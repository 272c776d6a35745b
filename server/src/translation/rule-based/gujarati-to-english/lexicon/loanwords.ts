import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { findEntry } from '../../lexicon/lexicon';
import { readGeneratedJson } from '../../lexicon/read-generated';
import { createSoundKey, foldConsonant } from './sound-key';

export interface Loanword {
  english: string;
  /** Zero where the spelling is the expected one. */
  distance: number;
}

/** Comma-separated rows of `english gujarati count`, by sound key. */
const ROWS_BY_KEY = new Map(
  Object.entries(readGeneratedJson<Record<string, string>>('loanwords.json')),
);

const VOWEL_SIGNS: Record<string, string> = { અ: '', આ: 'ા', ઇ: 'િ', ઉ: 'ુ', એ: 'ે', ઓ: 'ો' };
const SIMILAR_VOWELS = ['ાે', 'ાો', 'િે', 'ુો', 'િય', 'ેૈ', 'ોૌ'];
const VOWEL_PATTERN = /[ા-ૌય]/;
const DISTANCE_PER_LETTER = 0.17;
const FREQUENCY_WEIGHT = 0.05;
/** Most borrowed words are nouns and names. */
const NOUN_BONUS = 0.25;

function normalizeSound(word: string): string {
  return createSpellingKey(word)
    .replace(/[અઆઇઉએઓ]/g, (vowel) => VOWEL_SIGNS[vowel] ?? vowel)
    .replaceAll('્', '')
    .replaceAll('ં', 'ન')
    .replace(/(?<=િ)ય/g, '');
}

function getInsertionCost(letter: string): number {
  return VOWEL_PATTERN.test(letter) ? 0.45 : 0.7;
}

function getSubstitutionCost(first: string, second: string): number {
  if (first === second) return 0;
  if (VOWEL_PATTERN.test(first) && VOWEL_PATTERN.test(second)) {
    return SIMILAR_VOWELS.some((pair) => pair.includes(first) && pair.includes(second))
      ? 0.35
      : 0.7;
  }
  if (foldConsonant(first) !== foldConsonant(second)) return 2;
  return /[નમ]/.test(first) ? 0.9 : 0.45;
}

function computeEditDistance(first: string, second: string): number {
  let row = [0];
  for (const letter of second) row.push((row.at(-1) ?? 0) + getInsertionCost(letter));
  for (const letter of first) {
    const previousRow = row;
    row = [(previousRow[0] ?? 0) + getInsertionCost(letter)];
    for (let index = 0; index < second.length; index++) {
      const other = second.charAt(index);
      const substitution = (previousRow[index] ?? 0) + getSubstitutionCost(letter, other);
      const deletion = (previousRow[index + 1] ?? 0) + getInsertionCost(letter);
      row.push(Math.min(substitution, deletion, (row[index] ?? 0) + getInsertionCost(other)));
    }
  }
  return row.at(-1) ?? 0;
}

/** Returns the English word or name that sounds like `word`. Of close matches, the commoner wins. */
export function findLoanword(word: string): Loanword | undefined {
  const sound = normalizeSound(word);
  const maximumDistance = DISTANCE_PER_LETTER * (sound.length - 2) + 0.1;
  let best: Loanword | undefined;
  let bestRank = Infinity;
  for (const row of ROWS_BY_KEY.get(createSoundKey(word))?.split(',') ?? []) {
    const [english = '', expectedSpelling = '', count] = row.split(' ');
    if (Math.abs(expectedSpelling.length - word.length) > 3) continue;
    const distance = computeEditDistance(sound, normalizeSound(expectedSpelling));
    const isNoun = /^[A-Z]/.test(english) || (findEntry(english, 'noun')?.taggedCount ?? 0) > 0;
    const rank = distance - FREQUENCY_WEIGHT * Math.log(Number(count)) - (isNoun ? NOUN_BONUS : 0);
    if (distance > maximumDistance || !(rank < bestRank)) continue;
    best = { english, distance };
    bestRank = rank;
  }
  return best;
}

/** Returns whether `word` is the English word `english` in Gujarati script. */
export function isLoanwordOf(word: string, english: string): boolean {
  const isCandidate = ROWS_BY_KEY.get(createSoundKey(word))?.includes(`${english} `) ?? false;
  return isCandidate && findLoanword(word)?.english === english;
}
