import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { countDaysBetween } from '@/src/lib/data/local-date';
import { reviewsCollection } from '@/src/lib/data/reviews';
import { createReview } from '@/test/support/learn-records';
import { createZonedTime } from '@/test/support/zoned-time';
import {
  countDaysUntilNextReview,
  createFlashcards,
  isDue,
  markDue,
  scheduleReview,
} from './schedule';

const WORD = { english: 'ticket', pos: 'noun', gujarati: 'ટિકિટ' };

function gradeWord(grade, timestamp, review?) {
  return scheduleReview(
    { word: WORD, review, direction: 'en-gu' },
    grade,
    createZonedTime(timestamp),
  );
}

function createCard(english, reviewFields?) {
  return {
    word: { ...WORD, english },
    review: reviewFields && createReview(english, reviewFields),
  };
}

test.each([
  ['forgot', '2026-03-11'],
  ['knew', '2026-03-12'],
  ['easy', '2026-03-18'],
])('a new word graded "%s" on 10 March is due on %s', (grade, expected) => {
  expect(gradeWord(grade, '2026-03-10T09:00:00+05:30').dueDate).toBe(expected);
});

test.each([
  ['2026-03-10T23:59:59+05:30', '2026-03-11'],
  ['2026-03-11T00:00:00+05:30', '2026-03-12'],
  ['2026-03-10T20:00:00-08:00', '2026-03-11'],
])('a word forgotten at %s is due on the next local date, %s', (timestamp, expected) => {
  expect(gradeWord('forgot', timestamp).dueDate).toBe(expected);
});

test.each([
  ['2026-01-05', false],
  ['2026-01-06', true],
  ['2026-02-01', true],
])('on %s, a word due on 6 January is due: %s', (today, expected) => {
  expect(isDue(createCard('ticket', { dueDate: '2026-01-06' }), today)).toBe(expected);
});

test('the memory state agrees with the card scheduler of ts-fsrs', () => {
  const scheduler = fsrs();
  let card = createEmptyCard();
  let review;
  for (const [grade, rating, timestamp] of [
    ['knew', Rating.Good, '2026-03-10T12:00:00Z'],
    ['easy', Rating.Easy, '2026-03-13T12:00:00Z'],
    ['forgot', Rating.Again, '2026-04-20T12:00:00Z'],
  ]) {
    card = scheduler.next(card, timestamp, rating).card;
    review = gradeWord(grade, timestamp, review);
    expect(review).toMatchObject({ stability: card.stability, difficulty: card.difficulty });
  }
});

test('intervals grow up to a year, and every state can be stored', () => {
  const intervals = [];
  let review;
  for (let count = 0; count < 12; count += 1) {
    review = gradeWord('knew', `${review?.dueDate ?? '2026-03-10'}T09:00:00+05:30`, review);
    intervals.push(countDaysBetween(review.reviewDate, review.dueDate));
    expect(reviewsCollection.schema.parse(review)).toEqual(review);
  }
  expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
  expect(intervals.at(-1)).toBe(365);
});

test('a forgotten word returns the next day, however strong it was', () => {
  const review = createReview('ticket', { stability: 300 });
  expect(gradeWord('forgot', '2026-10-01T09:00:00+05:30', review).dueDate).toBe('2026-10-02');
});

test('a review on an earlier local date, after travel westwards, counts as the same day', () => {
  const review = gradeWord('knew', '2026-03-11T01:00:00+05:30');
  expect(gradeWord('knew', '2026-03-10T20:00:00-08:00', review).stability).toBe(
    gradeWord('knew', '2026-03-11T09:30:00+05:30', review).stability,
  );
});

test('markDue brings forward only the given word', () => {
  const reviews = [createReview('bus'), createReview('ticket')];
  expect(markDue(reviews, WORD, '2026-01-03')).toEqual([
    reviews[0],
    { ...reviews[1], dueDate: '2026-01-03' },
  ]);
});

test('a session has the 20 longest overdue words', () => {
  const overdueCards = Array.from({ length: 20 }, (_, index) =>
    createCard(`overdue ${index}`, { dueDate: '2026-01-02' }),
  );
  const deck = [createCard('new'), createCard('due', { dueDate: '2026-01-06' }), ...overdueCards];
  const words = createFlashcards(deck, '2026-01-06', () => 0).map(({ word }) => word);
  expect(new Set(words)).toEqual(new Set(overdueCards.map(({ word }) => word)));
});

test('new words are asked in both directions', () => {
  const flashcards = createFlashcards(
    [createCard('bus'), createCard('car')],
    '2026-01-06',
    () => 0,
  );
  expect(flashcards.map(({ direction }) => direction)).toEqual(['en-gu', 'gu-en']);
});

test.each([
  ['en-gu', 'gu-en'],
  ['gu-en', 'en-gu'],
])('a word last asked as %s is next asked as %s', (direction, expected) => {
  const [flashcard] = createFlashcards([createCard('bus', { direction })], '2026-01-06', () => 0);
  expect(flashcard.direction).toBe(expected);
});

test('the next review is that of the earliest future word', () => {
  const deck = [
    createCard('bus', { dueDate: '2026-02-01' }),
    createCard('car', { dueDate: '2026-01-09' }),
  ];
  expect(countDaysUntilNextReview(deck, '2026-01-06')).toBe(3);
});
