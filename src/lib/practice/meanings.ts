import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { findVocabWordsByHeadword, listHomophones } from '@/src/lib/data/vocabulary';
import { getEntries, getEntrySummaries } from '@/src/lib/dictionary';

/** Separates the alternatives in a meaning, and the digits in `પાંચ (૫)`. */
const SEPARATOR_PATTERN = /[,;/()?!.]/;

const meaningKeysByHeadword = new Map<string, string[]>();
const synonymsByHeadword = new Map<string, string[]>();

function createMeaningKeys(headword: string): string[] {
  const meanings = new Set([
    ...findVocabWordsByHeadword(headword).map(({ gujarati }) => gujarati),
    ...getEntrySummaries(headword).flatMap(({ gujaratiMeanings }) => gujaratiMeanings),
  ]);
  return [...meanings]
    .flatMap((meaning) => meaning.split(SEPARATOR_PATTERN))
    .filter((part) => part.trim() !== '')
    .map(createSpellingKey);
}

/** Returns the keys of every vocabulary and dictionary meaning of `headword`, in any part of speech. */
function getMeaningKeys(headword: string): string[] {
  const keys = meaningKeysByHeadword.get(headword) ?? createMeaningKeys(headword);
  meaningKeysByHeadword.set(headword, keys);
  return keys;
}

export function haveSharedMeaning(firstHeadword: string, secondHeadword: string): boolean {
  const firstKeys = getMeaningKeys(firstHeadword);
  return getMeaningKeys(secondHeadword).some((key) => firstKeys.includes(key));
}

/**
 * Synonyms can lack a shared meaning and still fit each other's: duty (ફરજ), responsibility (જવાબદારી).
 * It loads the dictionary shard of `headword`.
 */
function hasSynonym(headword: string, otherHeadword: string): boolean {
  const synonyms =
    synonymsByHeadword.get(headword) ?? getEntries(headword).flatMap((entry) => entry.synonyms);
  synonymsByHeadword.set(headword, synonyms);
  return synonyms.includes(otherHeadword);
}

export function areSynonyms(firstHeadword: string, secondHeadword: string): boolean {
  return hasSynonym(firstHeadword, secondHeadword) || hasSynonym(secondHeadword, firstHeadword);
}

/** Returns whether a meaning of `otherHeadword` also fits the sound of `spokenHeadword`. */
export function isAmbiguousWhenSpoken(spokenHeadword: string, otherHeadword: string): boolean {
  const headwords = [spokenHeadword, ...listHomophones(spokenHeadword)];
  return (
    headwords.some((headword) => haveSharedMeaning(headword, otherHeadword)) ||
    hasSynonym(spokenHeadword, otherHeadword)
  );
}
