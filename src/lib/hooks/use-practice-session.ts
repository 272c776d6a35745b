import { useState } from 'react';
import { addActivity } from '@/src/lib/data/daily-activity';
import { formatLocalDate } from '@/src/lib/data/local-date';
import { reviewsCollection } from '@/src/lib/data/reviews';
import { upsertRecord } from '@/src/lib/data/upsert-record';
import {
  createDeck,
  listPracticeWords,
  type DeckCard,
  type PracticeWord,
} from '@/src/lib/practice/deck';
import type { Random } from '@/src/lib/practice/random';
import { markDue, scheduleReview, type Flashcard, type Grade } from '@/src/lib/practice/schedule';
import { useServices } from './use-services';
import { useUserData } from './use-user-data';

export interface Answer {
  word: PracticeWord;
  isCorrect: boolean;
}

export interface PracticeSession<Question> {
  /** The size of the deck that `questions` were drawn from. */
  wordCount: number;
  questions: Question[];
  /** The first answer for each word so far. A later attempt at the same word is not recorded. */
  answers: Answer[];
  recordGameAnswer(answer: Answer): void;
  recordGrade(flashcard: Flashcard, grade: Grade): void;
}

/** Creates its questions once, on mount. Each answer is stored at once, so leaving loses nothing. */
export function usePracticeSession<Question>(
  createQuestions: (deck: DeckCard[], today: string, random: Random) => Question[],
): PracticeSession<Question> {
  const { clock, haptics } = useServices();
  const userData = useUserData();
  const getToday = (): string => formatLocalDate(clock.getCurrentTime());
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [{ wordCount, questions }] = useState(() => {
    const { learnProgress, favorites, reviews } = userData.store.getState().collections;
    const deck = createDeck(listPracticeWords(learnProgress, favorites), reviews);
    return { wordCount: deck.length, questions: createQuestions(deck, getToday(), Math.random) };
  });

  /** Returns whether `answer` is the first for its word. */
  function recordAnswer(answer: Answer): boolean {
    if (answers.some(({ word }) => word === answer.word)) return false;
    setAnswers([...answers, answer]);
    const increments = { answerCount: 1, correctCount: Number(answer.isCorrect) };
    void userData.update('dailyActivity', (records) =>
      addActivity(records, getToday(), increments),
    );
    return true;
  }

  function recordGameAnswer(answer: Answer): void {
    haptics.playNotification(answer.isCorrect ? 'success' : 'error');
    if (!recordAnswer(answer) || answer.isCorrect) return;
    void userData.update('reviews', (reviews) => markDue(reviews, answer.word, getToday()));
  }

  function recordGrade(flashcard: Flashcard, grade: Grade): void {
    haptics.playImpact();
    if (!recordAnswer({ word: flashcard.word, isCorrect: grade !== 'forgot' })) return;
    const review = scheduleReview(flashcard, grade, clock.getCurrentTime());
    void userData.update('reviews', (reviews) => upsertRecord(reviewsCollection, reviews, review));
  }

  return { wordCount, questions, answers, recordGameAnswer, recordGrade };
}
