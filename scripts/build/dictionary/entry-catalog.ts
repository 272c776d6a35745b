import { POINTER_SYMBOLS, type Synset } from '@/server/src/definitions/parse-synset';
import type { WordNet } from '@/server/src/definitions/wordnet';
import type { SourceEntry } from './source-entries';

/** Joins WordNet to the lexicon. */
export interface EntryCatalog {
  /** Returns the entries of the lemmas of `synset` that have it as a sense. */
  findEntries(synset: Synset): SourceEntry[];
  followPointers(synset: Synset, relation: keyof typeof POINTER_SYMBOLS): Synset[];
  getSynset(id: string): Synset;
}

export function createEntryCatalog(entries: SourceEntry[], wordNet: WordNet): EntryCatalog {
  const synsetsById = new Map<string, Synset>();
  const entriesBySynsetId = new Map<string, SourceEntry[]>();
  for (const entry of entries) {
    for (const { synset } of entry.wordNetSenses) {
      synsetsById.set(synset.id, synset);
      entriesBySynsetId.set(synset.id, [...(entriesBySynsetId.get(synset.id) ?? []), entry]);
    }
  }

  function getSynset(id: string): Synset {
    const synset = synsetsById.get(id) ?? wordNet.getSynset(id);
    synsetsById.set(id, synset);
    return synset;
  }

  return {
    getSynset,
    findEntries: (synset) => entriesBySynsetId.get(synset.id) ?? [],
    followPointers: (synset, relation) =>
      synset.pointers
        .filter(({ symbol }) => symbol === POINTER_SYMBOLS[relation])
        .map(({ synsetId }) => getSynset(synsetId)),
  };
}

export function sharesMeaning(first: SourceEntry, second: SourceEntry): boolean {
  return first.gujaratiMeanings.some((meaning) => second.gujaratiMeanings.includes(meaning));
}
