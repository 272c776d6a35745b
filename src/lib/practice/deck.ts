import type { Collections } from '@/src/lib/data/collections';
import { getReviewKey, reviewsCollection, type Review } from '@/src/lib/data/reviews';
import { findVocabWord, findVocabWordsByHeadword } from '@/src/lib/data/vocabulary';
import type { VocabWord } from '@/src/lib/data/vocabulary-format';
import { getEntries, getEntrySummaries } from '@/src/lib/dictionary';

/** A vocabulary word, or a favourite from the dictionary, which has only the required fields. */
export type PracticeWord = Pick<VocabWord, 'english' | 'pos' | 'gujarati'> & Partial<VocabWord>;

export interface DeckCard {
  word: PracticeWord;
  /** Undefined until the word's first flashcard. */
  review?: Review;
}

/** Returns undefined if the headword's entry has left the dictionary. */
function resolveFavorite(headword: string): PracticeWord | undefined {
  const vocabWord = findVocabWordsByHeadword(headword).find(({ english }) => english === headword);
  if (vocabWord) return vocabWord;
  const [entry] = getEntrySummaries(headword);
  const gujarati = entry?.gujaratiMeanings[0];
  return entry && gujarati ? { english: entry.headword, pos: entry.pos, gujarati } : undefined;
}

export function listLearnedWords(learnProgress: Collections['learnProgress']): VocabWord[] {
  return learnProgress
    .filter(({ learned }) => learned)
    .map(({ vocabWordId }) => findVocabWord(vocabWordId))
    .filter((word) => word !== undefined);
}

/** Returns the learned words, then the favourites that are not among them. */
export function listPracticeWords(
  learnProgress: Collections['learnProgress'],
  favorites: Collections['favorites'],
): PracticeWord[] {
  const learnedWords = listLearnedWords(learnProgress);
  const learnedHeadwords = new Set(learnedWords.map(({ english }) => english));
  const favoriteWords = favorites
    .map(({ headword }) => resolveFavorite(headword))
    .filter((word) => word !== undefined)
    .filter(({ english }) => !learnedHeadwords.has(english));
  return [...learnedWords, ...new Map(favoriteWords.map((word) => [word.english, word])).values()];
}

export function createDeck(words: PracticeWord[], reviews: Review[]): DeckCard[] {
  const reviewsByKey = new Map<string | number, Review>();
  for (const review of reviews) reviewsByKey.set(reviewsCollection.getKey(review), review);
  return words.map((word) => ({ word, review: reviewsByKey.get(getWordKey(word)) }));
}

export function getWordKey({ english, pos }: PracticeWord): string {
  return getReviewKey(english, pos);
}

/** Adds the dictionary's example and pronunciation to a favourite. It loads a dictionary shard. */
export function addWordDetails(word: PracticeWord): PracticeWord {
  if (word.example !== undefined) return word;
  const [entry] = getEntries(word.english);
  return { ...word, example: entry?.examples[0], pronunciation: entry?.pronunciation };
}
