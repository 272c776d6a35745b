import path from 'node:path';
import { listSpellingVariants } from '@/common/english/spelling-variants';
import { convertPhonesToGujarati } from '@/common/gujarati/pronunciation';
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { listPhones } from './cmu-dictionary';
import { DATA_DIRECTORY } from './paths';
import { readTsv } from './tsv';

/** Keyed by `word` or `word:part_of_speech`. */
const EXCEPTIONS = new Map(
  readTsv(path.join(DATA_DIRECTORY, 'dictionary/pronunciations.tsv')).map((row) => [
    [row.word, row.part_of_speech].filter(Boolean).join(':'),
    row.pronunciation,
  ]),
);

/** Abbreviations such as "US" are read letter by letter. */
function spellOut(abbreviation: string): string {
  return [...abbreviation.toLowerCase()]
    .map((letter) => convertPhonesToGujarati(listPhones(`${letter}.`)[0] ?? '', letter))
    .join('');
}

/** Verbs differ from nouns by a later stress (record), a voiced ending (use) or a full -ate. */
function isVerbPronunciation(phones: string): boolean {
  return /^\D*[02].*1| Z$|EY2 T$/.test(phones);
}

function selectPhones(spelling: string, partOfSpeech?: PartOfSpeech): string | undefined {
  const variants = [spelling, ...listSpellingVariants(spelling)].flatMap(listPhones);
  if (partOfSpeech !== 'noun' && partOfSpeech !== 'verb') return variants[0];
  const isVerb = partOfSpeech === 'verb';
  return variants.find((phones) => isVerbPronunciation(phones) === isVerb) ?? variants[0];
}

function pronounceWord(word: string, partOfSpeech?: PartOfSpeech): string | undefined {
  if (/^[A-Z]{2,3}$/.test(word)) return spellOut(word);
  const spelling = word.toLowerCase();
  const exception = EXCEPTIONS.get(`${spelling}:${partOfSpeech}`) ?? EXCEPTIONS.get(spelling);
  if (exception !== undefined) return exception;
  const phones = selectPhones(spelling, partOfSpeech);
  return phones === undefined ? undefined : convertPhonesToGujarati(phones, spelling);
}

/**
 * Returns an English word or phrase in Gujarati script, or undefined if a word is unknown.
 * `partOfSpeech` distinguishes words such as "live" and "record".
 */
export function getPronunciation(phrase: string, partOfSpeech?: PartOfSpeech): string | undefined {
  const words = phrase.match(/[A-Za-z0-9']+/g) ?? [];
  const headIndex = partOfSpeech === 'verb' ? 0 : words.length - 1;
  const pronunciations = words.map((word, index) =>
    pronounceWord(word, index === headIndex ? partOfSpeech : undefined),
  );
  if (words.length === 0 || pronunciations.includes(undefined)) return undefined;
  return pronunciations.join(' ');
}
