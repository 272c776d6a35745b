import { detectLanguage } from '@/common/text/detect-language';
import { createLookupKey } from '@/common/text/lookup-key';
import { lookUpEnglishKey } from './english-lookup';
import { lookUpGujaratiKey } from './gujarati-lookup';
import { findNearMatches, MAX_NEAR_MATCHES } from './near-matches';
import { findPhrasesContaining, MAX_SUGGESTIONS, suggestWords } from './suggestions';
import type { WordMatch } from './types';
import { removeDuplicateMatches, selectWordIndex } from './word-index';

/** Leaves room for the near matches within `MAX_SUGGESTIONS` rows. */
const MAX_PHRASES = 10;

/** What learners type around a word: "to run", "an apple", "meaning of happy", "happy in Gujarati". */
const QUERY_FRAME_PATTERN =
  /^(?:meaning of |(?:to|an?|the) )|(?: meaning)?(?: in (?:gujarati|english))?$/g;

/**
 * Returns the dictionary words that `query` is a form of, in either script: the word itself or its
 * variant spelling first, then its base forms. "saw" gives "saw" and "see".
 */
export function lookUpWord(query: string): WordMatch[] {
  const key = createLookupKey(query);
  if (key === '') return [];
  return selectWordIndex(key).language === 'en' ? lookUpEnglishKey(key) : lookUpGujaratiKey(key);
}

/** Returns the distinct Gujarati meanings of an English match, or the headwords of a Gujarati one. */
export function listTranslations({ language, entries }: WordMatch): string[] {
  const words = entries.flatMap((entry) =>
    language === 'en' ? entry.gujaratiMeanings : [entry.headword],
  );
  return [...new Set(words)];
}

/** Returns the matches of `query` or, if it has none, of the word inside its frame. */
function lookUpQuery(query: string): WordMatch[] {
  const matches = lookUpWord(query);
  if (matches.length > 0) return matches;
  return lookUpWord(createLookupKey(query).replace(QUERY_FRAME_PATTERN, ''));
}

/**
 * Returns the rows of the search screen, at most 20: the matches of `lookUpWord`, then words that
 * start with `query`. If `query` is not itself a word and starts few words, phrases that contain it
 * and near matches follow.
 */
export function searchDictionary(query: string): WordMatch[] {
  const matches = lookUpQuery(query);
  const rows = removeDuplicateMatches([...matches, ...suggestWords(query)]);
  if (matches.length > 0 || rows.length >= MAX_NEAR_MATCHES) return rows.slice(0, MAX_SUGGESTIONS);
  const fallbackRows = [
    ...findPhrasesContaining(query).slice(0, MAX_PHRASES),
    // Every short word is within two edits of a short number.
    ...(detectLanguage(query) ? findNearMatches(query) : []),
  ];
  return removeDuplicateMatches([...rows, ...fallbackRows]);
}
