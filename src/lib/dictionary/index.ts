/** Search over the bundled dictionary. Importing this module loads no data. */
export { getEntries, getEntrySummaries } from './entries';
export { listTranslations, lookUpWord, searchDictionary } from './lookup';
export { findNearMatches } from './near-matches';
export { suggestWords } from './suggestions';
export type { DictEntry, EntrySummary, InflectedForm, MatchKind, Sense, WordMatch } from './types';
