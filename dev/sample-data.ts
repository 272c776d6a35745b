import type { Collections } from '@/src/lib/data/collections';
import { addDays, formatLocalDate } from '@/src/lib/data/local-date';
import type { Review } from '@/src/lib/data/reviews';
import { listCategories } from '@/src/lib/data/vocabulary';
import type { VocabWord } from '@/src/lib/data/vocabulary-format';
import { scheduleReview } from '@/src/lib/practice/schedule';

const HISTORY = [
  [0.2, 'text', 'en-gu', 'Where is the station?', 'સ્ટેશન ક્યાં છે?'],
  [0.5, 'text', 'en-gu', 'How much is the ticket?', 'ટિકિટ કેટલાની છે?'],
  [0.8, 'voice', 'gu-en', 'મને પાણી જોઈએ છે.', 'I want water.'],
  [24, 'scan', 'en-gu', 'Please remove your shoes here', 'કૃપા કરીને તમારા બૂટ અહીં ઉતારો'],
  [24.5, 'text', 'gu-en', 'તમે કેમ છો?', 'How are you?'],
  [
    96,
    'text',
    'en-gu',
    'Take one tablet after dinner for 5 days.',
    '5 દિવસ રાત્રે જમ્યા પછી એક ગોળી લો.',
  ],
] as const;

const NOTES = [
  ['green', 'Where is the station?', 'Where is the station?\n\nસ્ટેશન ક્યાં છે?'],
  ['yellow', 'Market list', 'બટાકા, ડુંગળી, ટામેટાં, કોથમીર અને લીંબુ'],
  ['blue', 'At the clinic', 'I have a fever.\n\nમને તાવ છે.'],
  ['pink', 'કીર્તિ હૂંફ ટ્રુ', 'ખૂબ ખૂબ અભિનંદન!'],
  ['neutral', 'Words from class', 'although, borrow, receipt, schedule'],
] as const;

const FAVORITE_HEADWORDS = ['borrow', 'happy', 'journey', 'receipt', 'schedule', 'station'];

/** The learned share of each of the first categories. */
const LEARNED_RATIOS = [0.6, 0.2, 0.35, 1, 0, 0.1];

/** The answers of each recent day, today first. */
const ANSWER_COUNTS = [
  6, 24, 31, 12, 20, 0, 16, 22, 10, 28, 35, 18, 14, 20, 0, 0, 9, 26, 12, 15, 8,
];

function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * 3_600_000).toISOString();
}

/** Every second word has had an earlier review, and every 16th is overdue. */
function createSampleReview(word: VocabWord, index: number): Review {
  const flashcard = { word, direction: index % 3 === 0 ? 'gu-en' : 'en-gu' } as const;
  const earlierReview = scheduleReview(flashcard, 'easy', new Date(getTimeHoursAgo(480)));
  return scheduleReview(
    { ...flashcard, review: index % 2 === 1 ? earlierReview : undefined },
    'knew',
    new Date(getTimeHoursAgo(index % 16 === 0 ? 96 : 24)),
  );
}

function createLearningData(): Partial<Collections> {
  const today = formatLocalDate(new Date());
  const learnedWords = listCategories().flatMap(({ words }, index) =>
    words.slice(0, Math.round(words.length * (LEARNED_RATIOS[index] ?? 0))),
  );
  return {
    learnProgress: learnedWords.map(({ id }) => ({
      vocabWordId: id,
      learned: true,
      learnedAt: getTimeHoursAgo(500),
    })),
    reviews: learnedWords.map(createSampleReview),
    dailyActivity: ANSWER_COUNTS.map((answerCount, daysAgo) => ({
      date: addDays(today, -daysAgo),
      learnedCount: answerCount % 11,
      answerCount,
      correctCount: Math.round(answerCount * 0.85),
    })),
  };
}

export function createSampleData(): Partial<Collections> {
  return {
    ...createLearningData(),
    history: HISTORY.map(([hoursAgo, inputMode, direction, sourceText, resultText], index) => ({
      id: `history-${index}`,
      sourceText,
      resultText,
      direction,
      inputMode,
      createdAt: getTimeHoursAgo(hoursAgo),
    })),
    notes: NOTES.map(([color, title, body], index) => ({
      id: `note-${index}`,
      title,
      body,
      color,
      createdAt: getTimeHoursAgo(index * 20),
      updatedAt: getTimeHoursAgo(index * 20),
    })),
    favorites: FAVORITE_HEADWORDS.map((headword, index) => ({
      id: `favorite-${index}`,
      headword,
      entryId: 0,
      addedAt: getTimeHoursAgo(index),
    })),
    recentLookups: ['journey', 'happy', 'receipt'].map((headword, index) => ({
      headword,
      viewedAt: getTimeHoursAgo(index),
    })),
  };
}
