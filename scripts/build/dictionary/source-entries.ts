import { MODAL_VERBS } from '@/common/english/verb-tables';
import type { LexiconEntry, PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { createLookupKey } from '@/common/text/lookup-key';
import { isCapitalisedSense, isOffensiveSynset } from '@/server/src/definitions/sense-filters';
import { POINTER_SYMBOLS, type WordNetPartOfSpeech } from '@/server/src/definitions/parse-synset';
import type { WordNet, WordNetSense } from '@/server/src/definitions/wordnet';
import { listInflectedForms } from '@/src/lib/dictionary/inflected-forms';
import type { EntrySummary } from '@/src/lib/dictionary/types';
import { getCorpusCount } from '../../support/corpus-counts';
import { groupBy } from '../../support/group-by';

/** A lexicon row with its WordNet senses and its estimated frequency. */
export interface SourceEntry extends EntrySummary {
  key: string;
  definition?: string;
  example?: string;
  /** The senses that can define the entry, in WordNet's order. */
  wordNetSenses: WordNetSense[];
  /** Estimated occurrences of this part of speech in the 51 million words of SUBTLEX. */
  frequency: number;
}

const WORDNET_PARTS_OF_SPEECH: Partial<Record<PartOfSpeech, WordNetPartOfSpeech[]>> = {
  noun: ['noun'],
  name: ['noun'],
  verb: ['verb'],
  adjective: ['adjective'],
  adverb: ['adverb'],
  determiner: ['adjective'],
  numeral: ['adjective', 'noun'],
  phrase: ['adverb', 'adjective', 'verb', 'noun'],
};

/** WordNet has no tag counts for function words, so these stand in when a headword's count is divided. */
const ASSUMED_TAG_COUNTS: Partial<Record<PartOfSpeech, number>> = {
  pronoun: 400,
  determiner: 400,
  conjunction: 50,
  preposition: 60,
  numeral: 100,
  interjection: 3,
};
const MODAL_TAG_COUNT = 1000;
/** Converts a tag count to a SUBTLEX count. It lifts the written words that subtitles lack. */
const CORPUS_COUNT_PER_TAG = 40;
/** WordNet's corpus tags every name as "person", "group" or "location", which inflates those. */
const MAX_COUNTED_TAGS = 200;
/** SUBTLEX counts single words. A phrase is assumed to be this fraction of its rarest word. */
const PHRASE_FREQUENCY_RATIO = 1 / 500;

function isNamedIndividual({ synset }: WordNetSense): boolean {
  return synset.pointers.some(({ symbol }) => symbol === POINTER_SYMBOLS.instanceOf);
}

/** Keeps the senses that satisfy `predicate`, unless none does. */
function preferSenses(
  senses: WordNetSense[],
  predicate: (sense: WordNetSense) => boolean,
): WordNetSense[] {
  return senses.some(predicate) ? senses.filter(predicate) : senses;
}

function findDefiningSenses(
  { headword, partOfSpeech }: LexiconEntry,
  wordNet: WordNet,
): WordNetSense[] {
  if (partOfSpeech === 'verb' && MODAL_VERBS.has(headword)) return [];
  const isCapitalised = partOfSpeech !== 'phrase' && /[A-Z]/.test(headword);
  const senses = wordNet
    .findSenses(headword)
    .filter(({ synset }) => WORDNET_PARTS_OF_SPEECH[partOfSpeech]?.includes(synset.partOfSpeech))
    .filter((sense) => isCapitalised || !(isCapitalisedSense(sense) && isNamedIndividual(sense)))
    .filter((sense) => partOfSpeech !== 'name' || isCapitalisedSense(sense));
  const sameCaseSenses = preferSenses(
    senses,
    (sense) => isCapitalisedSense(sense) === isCapitalised,
  );
  return preferSenses(sameCaseSenses, ({ synset }) => !isOffensiveSynset(synset));
}

function countTags({ wordNetSenses }: SourceEntry): number {
  return wordNetSenses.reduce((sum, { tagCount }) => sum + tagCount, 0);
}

/** The entry's share of its headword's occurrences, before normalising. */
function getShare(entry: SourceEntry): number {
  if (entry.pos === 'verb' && MODAL_VERBS.has(entry.headword)) return MODAL_TAG_COUNT;
  return 1 + countTags(entry) + (ASSUMED_TAG_COUNTS[entry.pos] ?? 0);
}

/** Counts a headword with the inflections that are not headwords themselves. */
function countOccurrences(
  key: string,
  entries: SourceEntry[],
  headwordKeys: Map<string, unknown>,
): number {
  if (key.includes(' '))
    return Math.min(...key.split(' ').map(getCorpusCount)) * PHRASE_FREQUENCY_RATIO;
  const forms = entries
    .flatMap(({ pos }) => listInflectedForms(key, pos).map(({ text }) => text))
    .filter((form) => !headwordKeys.has(form));
  return [...new Set([key, ...forms])].reduce((sum, form) => sum + getCorpusCount(form), 0);
}

export function createSourceEntries(lexicon: LexiconEntry[], wordNet: WordNet): SourceEntry[] {
  const entries = lexicon.map((row): SourceEntry => ({
    id: row.id,
    headword: row.headword,
    pos: row.partOfSpeech,
    gujaratiMeanings: [...new Set(row.meanings.map(({ text }) => text))],
    key: createLookupKey(row.headword),
    definition: row.definition,
    example: row.example,
    wordNetSenses: findDefiningSenses(row, wordNet),
    frequency: 0,
  }));
  const entriesByKey = groupBy(entries, ({ key }) => key);
  return [...entriesByKey].flatMap(([key, keyEntries]) => {
    const occurrenceCount = 1 + countOccurrences(key, keyEntries, entriesByKey);
    const totalShare = keyEntries.reduce((sum, entry) => sum + getShare(entry), 0);
    return keyEntries.map((entry) => ({
      ...entry,
      frequency:
        (occurrenceCount * getShare(entry)) / totalShare +
        Math.min(countTags(entry), MAX_COUNTED_TAGS) * CORPUS_COUNT_PER_TAG,
    }));
  });
}
