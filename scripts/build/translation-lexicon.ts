/** Writes the rule-based translator's lexicon, and the pronunciations that it transliterates. */
import type {
  NounClass,
  TranslationEntry,
} from '@/server/src/translation/rule-based/lexicon/translation-entry';
import { listCmuWords, listPhones } from '../support/cmu-dictionary';
import { CORPUS_WORDS } from '../support/corpus-counts';
import { readLexicon } from '../support/read-lexicon';
import { writeGeneratedFile, writeGeneratedJson } from '../support/write-generated';
import { readSenseStatistics } from './translation-lexicon/read-sense-statistics';

/** What a name denotes, by the words of its definition. The first match applies. */
const NAME_CLASSES: [RegExp, NounClass][] = [
  [/\b(given name|first name|surname|family name)\b/i, 'person'],
  [/\bfestival\b/i, 'time'],
  [
    /\b(city|town|village|state|country|district|region|capital|area|river|lake|hill|mountain|island|port)\b/i,
    'location',
  ],
];

function classifyName(definition: string): NounClass | undefined {
  return NAME_CLASSES.find(([pattern]) => pattern.test(definition))?.[1];
}

/** Sorted lines of a word, a tab and its first pronunciation. */
function formatPronunciations(): string {
  return listCmuWords()
    .map((word) => `${word}\t${listPhones(word)[0]}\n`)
    .sort()
    .join('');
}

export default function buildTranslationLexicon(): void {
  const senseStatistics = readSenseStatistics();
  const frequencies = new Map(CORPUS_WORDS.map(({ word, count }) => [word.toLowerCase(), count]));
  const entries = readLexicon().map(
    ({ headword, partOfSpeech, meanings, definition }): TranslationEntry => {
      const lemma = headword.toLowerCase();
      const statistics = senseStatistics.get(
        `${lemma}/${partOfSpeech === 'name' ? 'noun' : partOfSpeech}`,
      );
      const frequency = frequencies.get(lemma) ?? 0;
      const nameClass = partOfSpeech === 'name' ? classifyName(definition ?? '') : undefined;
      const nounClass = nameClass ?? statistics?.nounClass;
      return {
        headword,
        partOfSpeech,
        meanings,
        frequency,
        taggedCount: statistics?.taggedCount ?? 0,
        nounClass,
      };
    },
  );
  writeGeneratedJson('translation/lexicon.json', entries);
  writeGeneratedFile('translation/pronunciations.tsv', formatPronunciations());
}
