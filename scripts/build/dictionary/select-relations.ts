import { listSpellingVariants } from '@/common/english/spelling-variants';
import { POINTER_SYMBOLS, type Synset } from '@/server/src/definitions/parse-synset';
import {
  containsBlockedWord,
  isOffensiveDefinition,
  isOffensiveSynset,
} from '@/server/src/definitions/sense-filters';
import type { WordNetSense } from '@/server/src/definitions/wordnet';
import { sharesMeaning, type EntryCatalog } from './entry-catalog';
import type { SenseSelection } from './select-senses';
import type { SourceEntry } from './source-entries';

const MAX_SYNONYMS = 6;
const MAX_ANTONYMS = 4;
/** A word that is only similar, not synonymous, must be at least this frequent to be offered. */
const MIN_SIMILAR_WORD_FREQUENCY = 150;

export interface RelationContext {
  catalog: EntryCatalog;
  selections: Map<SourceEntry, SenseSelection>;
}

function isOffensiveEntry({ headword, definition = '' }: SourceEntry): boolean {
  return containsBlockedWord(headword) || isOffensiveDefinition(definition);
}

/** Returns the entries that show `synset`, so that a tapped chip leads to the related meaning. */
function findShowingEntries(
  synset: Synset,
  { catalog, selections }: RelationContext,
): SourceEntry[] {
  if (isOffensiveSynset(synset)) return [];
  return catalog
    .findEntries(synset)
    .filter((entry) =>
      selections.get(entry)?.sources.some((sense) => sense.synset.id === synset.id),
    );
}

/** Returns the entries whose first sense is an adjective similar to `synset`. */
function findSimilarEntries(synset: Synset, context: RelationContext): SourceEntry[] {
  if (synset.partOfSpeech !== 'adjective') return [];
  const { catalog, selections } = context;
  return [
    ...catalog.followPointers(synset, 'similarTo'),
    ...catalog.followPointers(synset, 'seeAlso'),
  ].flatMap((similarSynset) =>
    findShowingEntries(similarSynset, context).filter(
      (entry) =>
        entry.frequency >= MIN_SIMILAR_WORD_FREQUENCY &&
        selections.get(entry)?.sources[0]?.synset.id === similarSynset.id,
    ),
  );
}

function sortByFrequency(entries: SourceEntry[]): SourceEntry[] {
  return entries.sort((first, second) => second.frequency - first.frequency);
}

/** Words with a Gujarati meaning in common lead. Others count only if they fit the first sense. */
function findSynonyms(
  entry: SourceEntry,
  senses: WordNetSense[],
  context: RelationContext,
): SourceEntry[] {
  const firstSenseSynonyms = senses
    .slice(0, 1)
    .flatMap(({ synset }) => findShowingEntries(synset, context));
  const similarBySense = senses.map(({ synset }) =>
    sortByFrequency(findSimilarEntries(synset, context)),
  );
  const lemmaEntries = senses.flatMap(({ synset }) =>
    isOffensiveSynset(synset) ? [] : context.catalog.findEntries(synset),
  );
  const closestEntries = [...lemmaEntries, ...similarBySense.flat()].filter((other) =>
    sharesMeaning(entry, other),
  );
  return [
    ...sortByFrequency(closestEntries),
    ...sortByFrequency(firstSenseSynonyms),
    ...(similarBySense[0] ?? []),
  ];
}

/** Returns the antonyms of one lemma of `synset`, or of all its lemmas, with their close synonyms. */
function findDirectAntonyms(
  synset: Synset,
  lemmaIndex: number | undefined,
  context: RelationContext,
): SourceEntry[] {
  return synset.pointers
    .filter(({ symbol }) => symbol === POINTER_SYMBOLS.antonym)
    .filter(({ sourceLemmaIndex }) => lemmaIndex === undefined || sourceLemmaIndex === lemmaIndex)
    .flatMap(({ synsetId, targetLemmaIndex = 0 }) => {
      const target = context.catalog.getSynset(synsetId);
      const targetEntries = context.catalog.findEntries(target);
      const antonym = targetEntries.find(
        ({ headword }) => headword === target.lemmas[targetLemmaIndex],
      );
      if (antonym === undefined || isOffensiveSynset(target)) return [];
      const relatedEntries = [
        ...findShowingEntries(target, context),
        ...findSimilarEntries(target, context),
      ];
      return [
        antonym,
        ...sortByFrequency(relatedEntries.filter((other) => sharesMeaning(antonym, other))),
      ];
    });
}

function findAntonyms(senses: WordNetSense[], context: RelationContext): SourceEntry[] {
  const antonyms = senses.flatMap(({ synset, lemmaIndex }) =>
    findDirectAntonyms(synset, lemmaIndex, context),
  );
  const firstSynset = senses[0]?.synset;
  if (antonyms.length > 0 || firstSynset === undefined) return antonyms;
  // A satellite adjective has the antonyms of its head: "huge" is opposed to "small" through "large".
  const headSynsets = firstSynset.isSatellite
    ? context.catalog.followPointers(firstSynset, 'similarTo')
    : [firstSynset];
  return headSynsets.flatMap((synset) => findDirectAntonyms(synset, undefined, context));
}

function listHeadwords(entry: SourceEntry, relatedEntries: SourceEntry[]): string[] {
  const removeSeparators = (key: string): string => key.replace(/[ .]/g, '');
  const seenSpellings = new Set<string>();
  const headwords: string[] = [];
  for (const candidate of [entry, ...relatedEntries]) {
    if (seenSpellings.has(removeSeparators(candidate.key))) continue;
    for (const key of [candidate.key, ...listSpellingVariants(candidate.key)])
      seenSpellings.add(removeSeparators(key));
    if (candidate !== entry && !isOffensiveEntry(candidate)) headwords.push(candidate.headword);
  }
  return headwords;
}

/** Selects inoffensive headwords as the synonyms and antonyms of the entry's bundled senses. */
export function selectRelations(
  entry: SourceEntry,
  context: RelationContext,
): { synonyms: string[]; antonyms: string[] } {
  const senses = isOffensiveEntry(entry) ? [] : (context.selections.get(entry)?.sources ?? []);
  const antonyms = listHeadwords(entry, findAntonyms(senses, context));
  const synonyms = listHeadwords(entry, findSynonyms(entry, senses, context));
  return {
    synonyms: synonyms.filter((word) => !antonyms.includes(word)).slice(0, MAX_SYNONYMS),
    antonyms: antonyms.slice(0, MAX_ANTONYMS),
  };
}
