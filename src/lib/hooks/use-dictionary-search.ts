import { useDeferredValue, useMemo } from 'react';
import { searchDictionary, type WordMatch } from '@/src/lib/dictionary';

interface DictionarySearch {
  /** The query that `matches` answers. It trails the typed query by a frame. */
  query: string;
  matches: WordMatch[];
}

export function useDictionarySearch(typedQuery: string): DictionarySearch {
  const query = useDeferredValue(typedQuery).trim();
  return useMemo(() => ({ query, matches: query === '' ? [] : searchDictionary(query) }), [query]);
}
