import { findEnglishBaseForms, type EnglishBaseForm } from '@/common/english/find-base-forms';
import { hasSuffixedDegrees } from '@/common/english/inflect';
import { listSpellingVariants } from '@/common/english/spelling-variants';
import { MODAL_VERBS } from '@/common/english/verb-tables';
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { createLookupKey } from '@/common/text/lookup-key';
import { getWordIndex } from './bundled-data';
import type { MatchKind, WordMatch } from './types';
import { createMatch, findKeyIndex } from './word-index';

/** The parts of speech that take the inflections of each word class. */
const INFLECTING_PARTS_OF_SPEECH: Record<EnglishBaseForm['partOfSpeech'], PartOfSpeech[]> = {
  noun: ['noun', 'name', 'numeral'],
  verb: ['verb', 'phrase'],
  adjective: ['adjective', 'adverb'],
};

/** English converts freely between these classes: "texted" from the noun, "locals" from the adjective. */
const CONVERTIBLE_PARTS_OF_SPEECH: Record<EnglishBaseForm['partOfSpeech'], PartOfSpeech[]> = {
  noun: ['adjective', 'pronoun', 'interjection'],
  verb: ['noun'],
  adjective: [],
};

/** The ending of a contraction that was typed without its apostrophe: dont, im, youre. */
const CONTRACTION_ENDING_PATTERN = /(?:(?<=n)t|(?<=^i)m|(?<=^(?:i|you|they))(?:re|ve|ll))$/;

function findMatches(keys: string[], kind: MatchKind): WordMatch[] {
  const index = getWordIndex('en');
  return keys
    .flatMap((key) => findKeyIndex(index, key) ?? [])
    .map((keyIndex) => createMatch(index, keyIndex, kind));
}

function listVariants(key: string): string[] {
  const otherForm = key.includes(' ')
    ? key.replaceAll(' ', '')
    : key.replace(CONTRACTION_ENDING_PATTERN, "'$&");
  return otherForm === key ? listSpellingVariants(key) : [...listSpellingVariants(key), otherForm];
}

/** Returns the matches of `base` or of its variant spelling, restricted to `partsOfSpeech`. */
function findBaseMatches(base: string, partsOfSpeech: PartOfSpeech[]): WordMatch[] {
  const directMatches = findMatches([base], 'baseForm');
  const matches =
    directMatches.length > 0 ? directMatches : findMatches(listVariants(base), 'baseForm');
  return matches.flatMap((match) => {
    const entries = match.entries.filter(({ pos }) => partsOfSpeech.includes(pos));
    return entries[0] ? [{ ...match, word: entries[0].headword, entries }] : [];
  });
}

/** Joins the matches of one headword: "books" is the plural of a noun and a form of a verb. */
function mergeMatches(matches: WordMatch[]): WordMatch[] {
  const matchesByWord = new Map<string, WordMatch>();
  for (const match of matches) {
    const knownEntries = matchesByWord.get(match.word)?.entries ?? [];
    const newEntries = match.entries.filter(
      ({ id }) => !knownEntries.some((entry) => entry.id === id),
    );
    matchesByWord.set(match.word, { ...match, entries: [...knownEntries, ...newEntries] });
  }
  return [...matchesByWord.values()];
}

function getRank({ word }: WordMatch): number {
  const index = getWordIndex('en');
  return index.ranks[findKeyIndex(index, createLookupKey(word)) ?? 0] ?? 0;
}

function findBaseFormMatches(
  baseForms: EnglishBaseForm[],
  partsOfSpeech: typeof INFLECTING_PARTS_OF_SPEECH,
): WordMatch[] {
  const matches = baseForms.flatMap(({ base, partOfSpeech }) =>
    findBaseMatches(base, partsOfSpeech[partOfSpeech]),
  );
  return mergeMatches(matches).sort((first, second) => getRank(first) - getRank(second));
}

/** A word in its own right must not link to an unusual reading: "offer" to "off". */
function isUsualForm({ base, partOfSpeech }: EnglishBaseForm): boolean {
  return (
    partOfSpeech !== 'adjective' ||
    hasSuffixedDegrees(base, 'adjective') ||
    hasSuffixedDegrees(base, 'adverb')
  );
}

/** Returns the matches of an English lookup key: itself or a variant spelling, then its base forms. */
export function lookUpEnglishKey(key: string): WordMatch[] {
  const exactMatches = findMatches([key], 'exact');
  const ownMatches =
    exactMatches.length > 0 ? exactMatches : findMatches(listVariants(key), 'spellingVariant');
  const baseForms = findEnglishBaseForms(key)
    .filter(({ base, partOfSpeech }) => partOfSpeech !== 'verb' || !MODAL_VERBS.has(base))
    .filter((form) => ownMatches.length === 0 || isUsualForm(form));
  const matches = [...ownMatches, ...findBaseFormMatches(baseForms, INFLECTING_PARTS_OF_SPEECH)];
  if (matches.length > 0) return matches;
  if (key.endsWith("'s")) {
    return lookUpEnglishKey(key.slice(0, -2)).map((match) => ({ ...match, kind: 'baseForm' }));
  }
  return findBaseFormMatches(baseForms, CONVERTIBLE_PARTS_OF_SPEECH);
}
