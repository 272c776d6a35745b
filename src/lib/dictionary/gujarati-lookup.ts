import {
  listBaseFormCandidates,
  RANK_FACTORS,
  type BaseFormCandidate,
} from '@/common/gujarati/morphology/base-forms';
import { listDerivationStems } from '@/common/gujarati/morphology/derived-words';
import {
  listConjunctSpellings,
  standardizeSpelling,
} from '@/common/gujarati/morphology/informal-spellings';
import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { INFINITIVE_ENDING } from '@/common/gujarati/morphology/verb-inflection';
import { PARTS_OF_SPEECH } from '@/common/lexicon/lexicon-entry';
import { getGujaratiSpellingOrder, getWordIndex } from './bundled-data';
import type { MatchKind, WordMatch } from './types';
import {
  createMatch,
  findKeyIndex,
  findLowerBound,
  removeDuplicateMatches,
  sortByRank,
} from './word-index';

/** Returns the indices of the dictionary keys that count as `key`. */
type KeyFinder = (key: string) => number[];

/** The infinitive of a conjunct verb agrees with its noun: મદદ કરવી, પ્રયત્ન કરવો. */
const AGREEING_INFINITIVE_ENDINGS = ['વું', 'વી', 'વો', 'વા', 'વાં'];

/** A tense auxiliary after a verb form: કરે છે, કર્યું હતું. */
const AUXILIARY_PATTERN = / (છું|છે|છીએ|છો|હતો|હતી|હતું|હતા|હતાં|હશે|નથી)$/;

/** Some words exist only as the first half of a conjunct verb: શરૂ કરવું, પસાર થવું. */
const LIGHT_VERBS = ['કરવું', 'થવું'];

/** Added to each rank, so that a rank factor also demotes the commonest words. */
const RANK_OFFSET = 100;

/** Each part of a compound has at least this many characters. */
const MIN_COMPOUND_PART_LENGTH = 2;

function listAgreeingForms(infinitive: string): string[] {
  if (!infinitive.endsWith(INFINITIVE_ENDING)) return [infinitive];
  const stem = infinitive.slice(0, -INFINITIVE_ENDING.length);
  return AGREEING_INFINITIVE_ENDINGS.map((ending) => stem + ending);
}

function createPlainCandidate(baseForm: string, rankFactor: number): BaseFormCandidate {
  return { baseForm, partsOfSpeech: PARTS_OF_SPEECH, rankFactor };
}

/** In a phrase, the last word carries the inflection. */
function listCandidates(key: string): BaseFormCandidate[] {
  const lastWordIndex = key.lastIndexOf(' ') + 1;
  const candidates = listBaseFormCandidates(key.slice(lastWordIndex));
  if (lastWordIndex === 0) return candidates;
  const phraseCandidates = candidates.flatMap((candidate) =>
    listAgreeingForms(candidate.baseForm).map((form) => ({
      ...candidate,
      baseForm: key.slice(0, lastWordIndex) + form,
      partsOfSpeech: PARTS_OF_SPEECH,
    })),
  );
  const verbForm = key.replace(AUXILIARY_PATTERN, '');
  if (verbForm === key) return phraseCandidates;
  return [
    ...phraseCandidates,
    ...listCandidates(verbForm),
    createPlainCandidate(verbForm, RANK_FACTORS.regular),
  ];
}

function findExactKeys(key: string): number[] {
  const keyIndex = findKeyIndex(getWordIndex('gu'), key);
  return keyIndex === undefined ? [] : [keyIndex];
}

/** Returns the keys that differ from `key` by one space: ત્યારબાદ, ત્યાર બાદ. */
function findRespacedKeys(key: string): number[] {
  const words = key.split(' ');
  if (words.length > 1) return words.length === 2 ? findExactKeys(words.join('')) : [];
  const keyIndices: number[] = [];
  const lastIndex = key.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index++) {
    if (!/[અ-હ]/.test(key.charAt(index))) continue;
    keyIndices.push(...findExactKeys(`${key.slice(0, index)} ${key.slice(index)}`));
  }
  return keyIndices;
}

/**
 * Returns a finder of the keys that differ only as everyday spellings do: બેંક, બૅન્ક. It caches
 * spelling keys, because the binary searches for one word's base forms visit the same positions.
 */
function createVariantKeyFinder(): KeyFinder {
  const spellingKeys = new Map<number, string>();
  return (key) => {
    const index = getWordIndex('gu');
    const order = getGujaratiSpellingOrder();
    const getSpellingKey = (position: number): string => {
      const value =
        spellingKeys.get(position) ?? createSpellingKey(index.keys[order[position] ?? -1] ?? '');
      spellingKeys.set(position, value);
      return value;
    };
    const spellingKey = createSpellingKey(key);
    const startPosition = findLowerBound(order.length, getSpellingKey, spellingKey);
    let endPosition = startPosition;
    while (endPosition < order.length && getSpellingKey(endPosition) === spellingKey) endPosition++;
    return sortByRank(index, order.slice(startPosition, endPosition));
  };
}

function createMatches(keyIndices: number[], kind: MatchKind): WordMatch[] {
  return keyIndices.map((keyIndex) => createMatch(getWordIndex('gu'), keyIndex, kind));
}

/**
 * Returns the candidates that are words, with the entries that have the inflection. They are ordered
 * by frequency, since one ending has several readings: કરે is a form of કરવું more often than of કર.
 * Only the likeliest related verb is kept, such as the source of a passive; it follows the verb itself.
 */
function findBaseFormMatches(candidates: BaseFormCandidate[], findKeys: KeyFinder): WordMatch[] {
  const index = getWordIndex('gu');
  const baseForms = new Set(candidates.map(({ baseForm }) => baseForm));
  const keysByBaseForm = new Map([...baseForms].map((form) => [form, findKeys(form)]));
  const readings = candidates
    .flatMap(({ baseForm, partsOfSpeech, rankFactor, isRelatedVerb }) =>
      (keysByBaseForm.get(baseForm) ?? []).map((keyIndex) => {
        const match = createMatch(index, keyIndex, 'baseForm');
        const entries = match.entries.filter(({ pos }) => partsOfSpeech.includes(pos));
        const rank = ((index.ranks[keyIndex] ?? 0) + RANK_OFFSET) * rankFactor;
        return { match: { ...match, entries }, rank, isRelatedVerb };
      }),
    )
    .filter(({ match }) => match.entries.length > 0)
    .sort((first, second) => first.rank - second.rank);
  const directReadings = readings.filter(({ isRelatedVerb }) => !isRelatedVerb);
  const relatedReading = readings.find(({ isRelatedVerb }) => isRelatedVerb);
  const hasVerb = directReadings.some(({ match }) => match.entries[0]?.pos === 'verb');
  const orderedReadings =
    hasVerb && relatedReading
      ? [...directReadings, relatedReading]
      : readings.filter((reading) => !reading.isRelatedVerb || reading === relatedReading);
  return removeDuplicateMatches(orderedReadings.map(({ match }) => match));
}

/** Returns the matches of a word that is in the dictionary only in another spelling, or as a stem. */
function findApproximateMatches(key: string, candidates: BaseFormCandidate[]): WordMatch[] {
  const findVariantKeys = createVariantKeyFinder();
  const standardKey = standardizeSpelling(key);
  const standardCandidates = standardKey === key ? [] : listCandidates(standardKey);
  const allCandidates = [...standardCandidates, ...candidates];
  const directCandidates = allCandidates.filter(({ isRelatedVerb }) => !isRelatedVerb);
  const forms = new Set([key, standardKey, ...directCandidates.map(({ baseForm }) => baseForm)]);
  return findFirstMatches([
    () => createMatches(findVariantKeys(key), 'spellingVariant'),
    () => createMatches(findExactKeys(standardKey), 'spellingVariant'),
    () => findBaseFormMatches(standardCandidates, findExactKeys),
    () => createMatches(findVariantKeys(standardKey), 'spellingVariant'),
    () => findBaseFormMatches(allCandidates, findVariantKeys),
    () => findBaseFormMatches(directCandidates, findRespacedKeys),
    () => findBaseFormMatches([...forms].flatMap(listDerivationStems), findExactKeys),
    () => createMatches(listConjunctSpellings(key).flatMap(findVariantKeys), 'spellingVariant'),
  ]);
}

function findFirstMatches(strategies: (() => WordMatch[])[]): WordMatch[] {
  for (const findMatches of strategies) {
    const matches = findMatches();
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Returns the matches of a Gujarati lookup key: itself, then its base forms. Variant spellings can
 * be different words (દિન, દીન), so they count only when the spelling as typed finds nothing.
 */
export function lookUpGujaratiKey(key: string): WordMatch[] {
  const candidates = listCandidates(key);
  const wordMatches = findFirstMatches([
    () => createMatches(findExactKeys(key), 'exact'),
    () => createMatches(findRespacedKeys(key), 'spellingVariant'),
  ]);
  // A related verb alone is weak evidence: પૂરાવો misspells પુરાવો more often than it inflects પૂરવું.
  const hasDirectMatch =
    wordMatches.length > 0 ||
    candidates.some(
      ({ baseForm, isRelatedVerb }) => !isRelatedVerb && findExactKeys(baseForm).length > 0,
    );
  const baseFormMatches = hasDirectMatch ? findBaseFormMatches(candidates, findExactKeys) : [];
  return findFirstMatches([
    () => removeDuplicateMatches([...wordMatches, ...baseFormMatches]),
    () =>
      createMatches(
        LIGHT_VERBS.flatMap((verb) => findExactKeys(`${key} ${verb}`)),
        'phrase',
      ),
    () => findApproximateMatches(key, candidates),
  ]);
}
