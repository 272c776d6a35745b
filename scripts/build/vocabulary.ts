import { createHash } from 'node:crypto';
import { compareStrings } from '@/common/text/compare-strings';
import type { VocabularyFile, VocabWord } from '@/src/lib/data/vocabulary-format';
import { VOCABULARY_DATA_SET } from '../support/ids/locked-data-sets';
import { readLexicon } from '../support/read-lexicon';
import { getPronunciation } from '../support/read-pronunciations';
import { writeGeneratedJson } from '../support/write-generated';
import { findHomophones } from './vocabulary/find-homophones';
import { readVocabulary } from './vocabulary/read-vocabulary';

/** Lists each headword once. Sorting by a hash mixes the categories, the same way on every build. */
function createDailyWordCycle(words: VocabWord[]): number[] {
  const wordsByHeadword = new Map(words.map((word) => [word.english.toLowerCase(), word]));
  return [...wordsByHeadword.values()]
    .filter(({ pos }) => pos !== 'numeral')
    .map(({ id }) => ({ id, hash: createHash('sha256').update(String(id)).digest('hex') }))
    .sort((first, second) => compareStrings(first.hash, second.hash))
    .map(({ id }) => id);
}

function addPronunciation(word: VocabWord): VocabWord {
  return { ...word, pronunciation: getPronunciation(word.english, word.pos) };
}

export default function buildVocabulary(): void {
  const categories = readVocabulary(VOCABULARY_DATA_SET.directory).map((category) => ({
    ...category,
    words: category.words.map(addPronunciation),
  }));
  const dailyWordIds = createDailyWordCycle(categories.flatMap(({ words }) => words));
  writeGeneratedJson('vocabulary/vocabulary.json', {
    categories,
    dailyWordIds,
  } satisfies VocabularyFile);
  writeGeneratedJson(
    'vocabulary/homophones.json',
    findHomophones(readLexicon().map(({ headword }) => headword)),
  );
}
