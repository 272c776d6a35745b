import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { isWellFormedWord } from '@/common/gujarati/script/letters';
import type { LexiconEntry } from '@/common/lexicon/lexicon-entry';
import { listCmuWords } from '../../support/cmu-dictionary';
import { getCorpusCount } from '../../support/corpus-counts';
import { groupBy } from '../../support/group-by';
import { getPronunciation } from '../../support/read-pronunciations';
import type { Counter } from './counter';

const ENGLISH_WORD_PATTERN = /^[a-z]{3,}$/;
/** A word that Gujarati text is not known to borrow is included only if it is this common. */
const MIN_UNATTESTED_CORPUS_COUNT = 30;
const MIN_CORPUS_COUNT = 2;
const MAX_SPELLING_COUNT = 3;

/** Also ignores what varies between spellings of a loanword: conjuncts, સ or ઝ, and આય or આઇ. */
function createLoanwordKey(word: string): string {
  return createSpellingKey(word)
    .replaceAll('્', '')
    .replace(/ઝ$/, 'સ')
    .replaceAll('ઝ', 'જ')
    .replaceAll('ાય', 'ાઇ');
}

/** Everyday writing has no open vowels: બૅંક is written બેંક. */
function closeVowels(word: string): string {
  return word.replaceAll('ૅ', 'ે').replaceAll('ૉ', 'ો').replaceAll('ઍ', 'એ').replaceAll('ઑ', 'ઓ');
}

function getConsonantSkeleton(word: string): string {
  return createLoanwordKey(word)
    .replace(/[નમ]/g, 'ં')
    .replace(/[^ંક-હ]|ય/g, '');
}

/** Returns the lexicon's meanings that are the headword itself in Gujarati script. */
function listBorrowedMeanings(
  entries: LexiconEntry[],
  pronunciation: string | undefined,
): string[] {
  const skeleton = getConsonantSkeleton(pronunciation ?? '');
  return entries.flatMap(({ meanings }) =>
    meanings
      .map(({ text }) => text)
      .filter((text) => isWellFormedWord(text) && getConsonantSkeleton(text) === skeleton),
  );
}

/** Maps English words to their Gujarati spellings: the known forms that match their pronunciation. */
export function listLoanwords(
  lexicon: LexiconEntry[],
  probabilities: Counter,
): Map<string, string[]> {
  const entriesByHeadword = groupBy(lexicon, ({ headword }) => headword.toLowerCase());
  const formsByKey = groupBy([...probabilities.keys()], createLoanwordKey);
  const englishWords = listCmuWords().filter(
    (word) =>
      ENGLISH_WORD_PATTERN.test(word) &&
      (entriesByHeadword.has(word) || getCorpusCount(word) >= MIN_CORPUS_COUNT),
  );
  const loanwords = new Map<string, string[]>();
  for (const word of englishWords) {
    const pronunciation = getPronunciation(word);
    if (pronunciation === undefined || !isWellFormedWord(pronunciation)) continue;
    const borrowedMeanings = listBorrowedMeanings(entriesByHeadword.get(word) ?? [], pronunciation);
    const knownForms = [pronunciation, ...borrowedMeanings]
      .flatMap((form) => formsByKey.get(createLoanwordKey(form)) ?? [])
      .sort((first, second) => (probabilities.get(second) ?? 0) - (probabilities.get(first) ?? 0));
    if (knownForms.length > 0)
      loanwords.set(word, [...new Set(knownForms)].slice(0, MAX_SPELLING_COUNT));
    else if (getCorpusCount(word) >= MIN_UNATTESTED_CORPUS_COUNT)
      loanwords.set(word, [closeVowels(pronunciation)]);
  }
  return loanwords;
}
