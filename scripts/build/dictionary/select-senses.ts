import { parseWordSet } from '@/common/english/word-list';
import { isMarginalSynset, listUsableExamples } from '@/server/src/definitions/sense-filters';
import type { WordNetSense } from '@/server/src/definitions/wordnet';
import type { Sense } from '@/src/lib/dictionary/types';
import type { EntryCatalog } from './entry-catalog';
import type { SourceEntry } from './source-entries';

export interface SenseSelection {
  senses: Sense[];
  /** The WordNet senses that `senses` shows or paraphrases. */
  sources: WordNetSense[];
}

const MAX_SENSES = 3;
/** Entries rarer than this keep one sense fewer, to bound the size of the app. */
const COMMON_ENTRY_FREQUENCY = 300;
const MAX_EXAMPLE_LENGTH = 110;
const MIN_DEFINITION_LENGTH = 30;

const ANIMAL_CATEGORY = 5;
const FOOD_CATEGORY = 13;
const PERSON_CATEGORY = 18;
const PLANT_CATEGORY = 20;

const STOP_WORDS = parseWordSet(`
  and any are been being but can especially for from had has have her his into its not one our
  people person she some someone something that the their them they thing this used usually very was
  were when where which who with you your`);

/** Returns crude stems of the content words, which is enough to tell related glosses apart. */
function listStems(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return new Set(
    words
      .filter((word) => !STOP_WORDS.has(word))
      .map((word) => word.replace(/(e?s|ed|ing|e)$/, '').slice(0, 6)),
  );
}

/** Counts the content words that `text` shares with the sense's gloss, apart from the headword. */
function countSharedStems(
  text: string | undefined,
  { synset }: WordNetSense,
  headword: string,
): number {
  if (text === undefined) return 0;
  const glossStems = listStems([synset.definition, ...synset.lemmas, ...synset.examples].join(' '));
  const headwordStems = listStems(headword);
  return [...listStems(text)].filter((stem) => glossStems.has(stem) && !headwordStems.has(stem))
    .length;
}

/** Scores how well the Gujarati meanings of the sense's other words agree with the entry's. */
function scoreMeaningAgreement(
  entry: SourceEntry,
  { synset }: WordNetSense,
  catalog: EntryCatalog,
): number {
  const synsets = synset.isSatellite
    ? [synset, ...catalog.followPointers(synset, 'similarTo')]
    : [synset];
  const otherMeanings = synsets
    .flatMap(catalog.findEntries)
    .filter(({ key }) => key !== entry.key)
    .flatMap(({ gujaratiMeanings }) => gujaratiMeanings);
  const meaningIndex = entry.gujaratiMeanings.findIndex((meaning) =>
    otherMeanings.includes(meaning),
  );
  if (meaningIndex < 0) return 0;
  return meaningIndex === 0 ? 1 : 0.3;
}

/** WordNet lists "a fierce person" before the animal for "tiger". */
function isAnimalMetaphor({ synset, tagCount }: WordNetSense, entry: SourceEntry): boolean {
  return (
    synset.category === PERSON_CATEGORY &&
    tagCount < 3 &&
    entry.wordNetSenses.some(
      (sense) => sense.synset.category === ANIMAL_CATEGORY && sense.senseNumber <= 2,
    )
  );
}

/** WordNet lists the tree before the fruit for "mango". */
function isFoodOfPlant({ synset }: WordNetSense, { wordNetSenses }: SourceEntry): boolean {
  return synset.category === FOOD_CATEGORY && wordNetSenses[0]?.synset.category === PLANT_CATEGORY;
}

/** Estimates how likely a sense is to be the everyday one that the lexicon row translates. */
function scoreSense(sense: WordNetSense, entry: SourceEntry, catalog: EntryCatalog): number {
  return (
    Math.log(1 + sense.tagCount) -
    0.6 * Math.log(sense.senseNumber) +
    scoreMeaningAgreement(entry, sense, catalog) +
    (isFoodOfPlant(sense, entry) ? 0.8 : 0) +
    1.2 * countSharedStems(entry.definition, sense, entry.headword) +
    0.5 * countSharedStems(entry.example, sense, entry.headword) -
    (isMarginalSynset(sense.synset) ? 1 : 0) -
    (isAnimalMetaphor(sense, entry) ? 2 : 0)
  );
}

function rankSenses(entry: SourceEntry, catalog: EntryCatalog): WordNetSense[] {
  if (entry.wordNetSenses.length < 2) return entry.wordNetSenses;
  return entry.wordNetSenses
    .map((sense) => ({ sense, score: scoreSense(sense, entry, catalog) }))
    .sort((first, second) => second.score - first.score)
    .map(({ sense }) => sense);
}

/** Drops the encyclopaedic remarks that WordNet appends to a full definition after a semicolon. */
function shortenDefinition({ synset: { definition } }: WordNetSense): string {
  const endIndex = definition.indexOf('; ', MIN_DEFINITION_LENGTH);
  const shortened = endIndex < 0 ? definition : definition.slice(0, endIndex);
  const isInsideParentheses = /\([^)]*$/.test(shortened);
  return isInsideParentheses ? definition : shortened;
}

/** Prefers a sentence to a fragment such as "a happy smile". */
function selectExample({ synset }: WordNetSense, headword: string): string | undefined {
  const examples = listUsableExamples(synset, headword).filter(
    ({ length }) => length <= MAX_EXAMPLE_LENGTH,
  );
  return examples.find((example) => example.split(' ').length >= 5) ?? examples[0];
}

/** Decides whether a sense after the first is worth its space in the bundle. */
function isSecondarySense(sense: WordNetSense, entry: SourceEntry, catalog: EntryCatalog): boolean {
  const isAttested = sense.tagCount > 0 || scoreMeaningAgreement(entry, sense, catalog) > 0;
  if (entry.definition !== undefined) {
    return isAttested && countSharedStems(entry.definition, sense, entry.headword) === 0;
  }
  // Unattested senses for people are mostly insults and metaphors: "dog", "tiger", "computer".
  const isPlain = !isMarginalSynset(sense.synset) && sense.synset.category !== PERSON_CATEGORY;
  const hasAttestedSense = entry.wordNetSenses.some(({ tagCount }) => tagCount >= 5);
  return isAttested || (sense.senseNumber <= 2 && isPlain && !hasAttestedSense);
}

/** Selects the senses to bundle. The row's own definition and example replace WordNet's first. */
export function selectSenses(entry: SourceEntry, catalog: EntryCatalog): SenseSelection {
  const { headword, definition, example, pos, frequency } = entry;
  const isOpenClass = ['noun', 'verb', 'adjective', 'adverb'].includes(pos);
  const [firstSense, ...otherSenses] =
    definition === undefined || isOpenClass ? rankSenses(entry, catalog) : [];
  if (firstSense === undefined) {
    return { senses: (definition ?? example) ? [{ definition, example }] : [], sources: [] };
  }
  const maxSenseCount = frequency >= COMMON_ENTRY_FREQUENCY ? MAX_SENSES : MAX_SENSES - 1;
  const secondarySenses = otherSenses
    .filter((sense) => isOpenClass && isSecondarySense(sense, entry, catalog))
    .slice(0, maxSenseCount - 1);
  // A definition that shares no word with WordNet's may describe a sense that WordNet lacks.
  const isFirstSenseShown =
    definition === undefined || countSharedStems(definition, firstSense, headword) > 0;
  return {
    senses: [
      {
        definition: definition ?? shortenDefinition(firstSense),
        example: example ?? (isFirstSenseShown ? selectExample(firstSense, headword) : undefined),
      },
      ...secondarySenses.map((sense) => ({
        definition: shortenDefinition(sense),
        example: selectExample(sense, headword),
      })),
    ],
    sources: isFirstSenseShown ? [firstSense, ...secondarySenses] : secondarySenses,
  };
}
