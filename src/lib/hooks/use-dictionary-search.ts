import { useDeferredValue, useMemo } from 'react';
import { lookUpWord, searchDictionary, type WordMatch } from '@/src/lib/dictionary';
import { MAX_SUGGESTIONS } from '@/src/lib/dictionary/suggestions';
import { removeDuplicateMatches } from '@/src/lib/dictionary/word-index';
import { findKnownWords } from '@/src/lib/transliteration/known-words';
import { transliterateText } from '@/src/lib/transliteration/transliterate-text';

const MAX_ROMANIZED_MATCH_COUNT = 3;
const PHRASE_PATTERN = /^[a-z]+(?: [a-z]+){1,3}$/i;

interface DictionarySearch {
  /** The query that `matches` answers. It trails the typed query by a frame. */
  query: string;
  matches: WordMatch[];
}

/** Returns the Gujarati words that `query` spells in Latin letters: pani → પાણી. */
function findRomanizedMatches(query: string, isEnglish: boolean): WordMatch[] {
  const readings =
    !isEnglish && PHRASE_PATTERN.test(query)
      ? [transliterateText(query)]
      : findKnownWords(query, isEnglish ? 'strict' : 'loose');
  // Only the best reading is trusted to be an inflected form.
  const matches = readings.flatMap((reading, index) =>
    lookUpWord(reading)
      .slice(0, 1)
      .filter(({ kind }) => index === 0 || kind !== 'baseForm'),
  );
  return removeDuplicateMatches(matches).slice(0, MAX_ROMANIZED_MATCH_COUNT);
}

/** Romanised Gujarati words follow the query's own entries, and precede the suggestions. */
function findMatches(query: string): WordMatch[] {
  if (query === '') return [];
  const ownMatches = lookUpWord(query);
  const romanizedMatches = findRomanizedMatches(query, ownMatches.length > 0);
  return removeDuplicateMatches([
    ...ownMatches,
    ...romanizedMatches,
    ...searchDictionary(query),
  ]).slice(0, MAX_SUGGESTIONS);
}

export function useDictionarySearch(typedQuery: string): DictionarySearch {
  const query = useDeferredValue(typedQuery).trim();
  return useMemo(() => ({ query, matches: findMatches(query) }), [query]);
}
