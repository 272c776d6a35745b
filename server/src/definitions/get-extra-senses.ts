import type { DefineResponse } from '@/common/api/contract';
import { findEnglishBaseForms } from '@/common/english/find-base-forms';
import { createLookupKey } from '@/common/text/lookup-key';
import { isCapitalisedSense, isOffensiveSynset, listUsableExamples } from './sense-filters';
import { loadWordNet, type WordNet, type WordNetSense } from './wordnet';

/** The ids of the synsets that the app already shows, by the lookup key of their headword. */
export type BundledSynsetIds = [key: string, synsetIds: string[]][];

const PART_OF_SPEECH_ORDER = ['noun', 'verb', 'adjective', 'adverb'];

interface LemmaSense extends WordNetSense {
  lemma: string;
}

let wordNetPromise: Promise<WordNet> | undefined;
let bundledSynsetIds: Map<string, string[]> | undefined;

function isBundled({ lemma, synset }: LemmaSense): boolean {
  bundledSynsetIds ??= new Map(
    require('@/generated/dictionary/bundled-synset-ids.json') as BundledSynsetIds,
  );
  return bundledSynsetIds.get(createLookupKey(lemma))?.includes(synset.id) ?? false;
}

/** Returns the senses of the word itself or, if it has none, those of its base forms. */
function findLemmaSenses(wordNet: WordNet, word: string): LemmaSense[] {
  const key = createLookupKey(word);
  if (key === '') return [];
  // The key lacks the final period of an abbreviation such as "a.m.".
  for (const lemma of [word.trim(), key]) {
    const senses = wordNet.findSenses(lemma);
    if (senses.length > 0) return senses.map((sense) => ({ ...sense, lemma }));
  }
  return findEnglishBaseForms(key).flatMap(({ base, partOfSpeech }) =>
    wordNet
      .findSenses(base)
      .filter(({ synset }) => synset.partOfSpeech === partOfSpeech)
      .map((sense) => ({ ...sense, lemma: base })),
  );
}

function getSortOrder({ synset }: LemmaSense): number {
  return PART_OF_SPEECH_ORDER.indexOf(synset.partOfSpeech);
}

/** Returns WordNet's senses of `word` that the bundled dictionary does not show. */
export async function getExtraSenses(word: string): Promise<DefineResponse['senses']> {
  const wordNet = await (wordNetPromise ??= loadWordNet());
  const allSenses = findLemmaSenses(wordNet, word);
  // "bush" is a plant, not a president; "Bush" can be either.
  const excludesNames = !/[A-Z]/.test(word) && !allSenses.every(isCapitalisedSense);
  const senses = allSenses.filter(
    (sense, index) =>
      allSenses.findIndex(({ synset }) => synset.id === sense.synset.id) === index &&
      !(excludesNames && isCapitalisedSense(sense)) &&
      !isOffensiveSynset(sense.synset) &&
      !isBundled(sense),
  );
  return senses
    .sort((first, second) => getSortOrder(first) - getSortOrder(second))
    .map(({ lemma, synset }) => ({
      partOfSpeech: synset.partOfSpeech,
      definition: synset.definition,
      examples: listUsableExamples(synset, lemma),
    }));
}
