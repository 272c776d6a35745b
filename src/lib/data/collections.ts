import type { CollectionDefinition } from './collection-definition';
import { dailyActivityCollection, type DailyActivity } from './daily-activity';
import { favoritesCollection, type FavoriteWord } from './favorites';
import { historyCollection, type HistoryItem } from './history';
import { learnProgressCollection, type LearnProgress } from './learn-progress';
import { notesCollection, type Note } from './notes';
import { recentLookupsCollection, type RecentLookup } from './recent-lookups';
import { reviewsCollection, type Review } from './reviews';
import { settingsCollection, type Settings } from './settings';

export interface RecordTypes {
  settings: Settings;
  history: HistoryItem;
  notes: Note;
  favorites: FavoriteWord;
  recentLookups: RecentLookup;
  learnProgress: LearnProgress;
  reviews: Review;
  dailyActivity: DailyActivity;
}
export type CollectionName = keyof RecordTypes;
export type Collections = { [Name in CollectionName]: RecordTypes[Name][] };

export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]> } = {
  settings: settingsCollection,
  history: historyCollection,
  notes: notesCollection,
  favorites: favoritesCollection,
  recentLookups: recentLookupsCollection,
  learnProgress: learnProgressCollection,
  reviews: reviewsCollection,
  dailyActivity: dailyActivityCollection,
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Builds a value with one list of records for each of `names`. */
export function mapCollections<Names extends CollectionName>(
  names: readonly Names[],
  getRecords: <Name extends Names>(name: Name) => RecordTypes[Name][],
): Pick<Collections, Names> {
  const entries = names.map((name) => [name, getRecords(name)]);
  return Object.fromEntries(entries) as Pick<Collections, Names>;
}
