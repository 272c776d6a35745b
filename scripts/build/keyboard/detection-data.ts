import { romanizeText } from '@/common/gujarati/script/romanize';
import { createRomanizationKey, type DetectionData } from '@/src/lib/transliteration/data-format';
import { listCmuWords } from '../../support/cmu-dictionary';
import { getCorpusCount } from '../../support/corpus-counts';

/** Rarer English words, such as "mane" and "tame", more often stand for a Gujarati word. */
const MIN_ENGLISH_CORPUS_COUNT = 250;

function joinEntries(entries: string[]): string {
  return ` ${[...new Set(entries)].join(' ')} `;
}

export function createDetectionData(commonWords: string[]): DetectionData {
  const englishWords = listCmuWords().filter(
    (word) => getCorpusCount(word) >= MIN_ENGLISH_CORPUS_COUNT,
  );
  return {
    gujaratiKeys: joinEntries(commonWords.map((word) => createRomanizationKey(romanizeText(word)))),
    englishWords: joinEntries(englishWords),
  };
}
