import { fsrs, Rating } from 'ts-fsrs';
import type { Direction } from '@/common/api/contract';
import { compareStrings } from '@/common/text/compare-strings';
import { addDays, countDaysBetween, formatLocalDate } from '@/src/lib/data/local-date';
import { reviewsCollection, type Review } from '@/src/lib/data/reviews';
import { getWordKey, type DeckCard, type PracticeWord } from './deck';
import { shuffleItems, type Random } from './random';

const MAX_FLASHCARD_COUNT = 20;
const MAX_INTERVAL_DAYS = 365;

const RATINGS = { forgot: Rating.Again, knew: Rating.Good, easy: Rating.Easy } as const;
export type Grade = keyof typeof RATINGS;
export const GRADES = Object.keys(RATINGS) as Grade[];

export interface Flashcard extends DeckCard {
  direction: Direction;
}

// The algorithm is given elapsed days directly, because its card scheduler counts UTC days.
const algorithm = fsrs({ maximum_interval: MAX_INTERVAL_DAYS });

/** A word without a review is due at once. */
export function isDue({ review }: DeckCard, today: string): boolean {
  return review === undefined || review.dueDate <= today;
}

/** Returns the review state of `flashcard` after it is graded at `time`. */
export function scheduleReview(flashcard: Flashcard, grade: Grade, time: Date): Review {
  const { word, review, direction } = flashcard;
  const today = formatLocalDate(time);
  // After travel westwards, today can precede the last review date.
  const elapsedDays = review ? Math.max(0, countDaysBetween(review.reviewDate, today)) : 0;
  const { stability, difficulty } = algorithm.next_state(
    review ?? null,
    elapsedDays,
    RATINGS[grade],
  );
  const intervalDays = grade === 'forgot' ? 1 : algorithm.next_interval(stability, elapsedDays);
  return {
    headword: word.english,
    pos: word.pos,
    stability,
    difficulty,
    direction,
    reviewedAt: time.toISOString(),
    reviewDate: today,
    dueDate: addDays(today, intervalDays),
  };
}

/** Makes `word` due on `today`, and leaves its memory state alone. */
export function markDue(reviews: Review[], word: PracticeWord, today: string): Review[] {
  const key = getWordKey(word);
  return reviews.map((review) =>
    review.dueDate > today && reviewsCollection.getKey(review) === key
      ? { ...review, dueDate: today }
      : review,
  );
}

/** A word changes direction at each review. New words alternate by `index`. */
function chooseDirection({ review }: DeckCard, index: number): Direction {
  const isEnglishFirst = review ? review.direction === 'gu-en' : index % 2 === 0;
  return isEnglishFirst ? 'en-gu' : 'gu-en';
}

/** Returns one session of due words. The longest overdue have priority, and new words come last. */
export function createFlashcards(deck: DeckCard[], today: string, random: Random): Flashcard[] {
  const dueCards = deck.filter((card) => isDue(card, today));
  const reviewedCards = dueCards
    .filter(({ review }) => review !== undefined)
    .sort((first, second) =>
      compareStrings(first.review?.dueDate ?? '', second.review?.dueDate ?? ''),
    );
  const newCards = dueCards.filter(({ review }) => review === undefined);
  return shuffleItems([...reviewedCards, ...newCards].slice(0, MAX_FLASHCARD_COUNT), random).map(
    (card, index) => ({ ...card, direction: chooseDirection(card, index) }),
  );
}

/** Returns the number of days until the next word that is not yet due, if there is one. */
export function countDaysUntilNextReview(deck: DeckCard[], today: string): number | undefined {
  const futureDates = deck
    .map(({ review }) => review?.dueDate ?? today)
    .filter((date) => date > today);
  if (futureDates.length === 0) return undefined;
  return countDaysBetween(
    today,
    futureDates.reduce((earliest, date) => (date < earliest ? date : earliest)),
  );
}
