import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeck } from '@/src/lib/hooks/use-deck';
import { usePracticeSession, type Answer } from '@/src/lib/hooks/use-practice-session';
import { createFlashcards, type Flashcard, type Grade } from '@/src/lib/practice/schedule';
import { BrowseCategoriesButton } from '../learn/browse-categories-button';
import { FlashcardView } from './flashcard-view';
import { SessionHeader } from './session-header';
import { SessionResults } from './session-results';
import { UnavailableSession } from './unavailable-session';

function ReviewResults({
  answers,
  onRestart,
}: {
  answers: Answer[];
  onRestart(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { dueCount } = useDeck();
  const restart = { label: t('practice.results.reviewMore'), onPress: onRestart };
  return (
    <SessionResults
      title={t('practice.modes.review')}
      answers={answers}
      missedNote={t('practice.results.missedInReview')}
      restart={dueCount > 0 ? restart : undefined}
    />
  );
}

/** Flashcards for the due words. A forgotten word returns at the end until it is known. */
export function ReviewSession({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const { wordCount, questions, answers, recordGrade } = usePracticeSession(createFlashcards);
  const [repeatedCards, setRepeatedCards] = useState<Flashcard[]>([]);
  const [index, setIndex] = useState(0);
  const flashcard = [...questions, ...repeatedCards][index];

  if (questions.length === 0) {
    return (
      <UnavailableSession
        title={t('practice.modes.review')}
        pose="resting"
        heading={t(wordCount > 0 ? 'practice.caughtUp' : 'practice.getStartedTitle')}
        message={t('practice.getStarted')}
      >
        <BrowseCategoriesButton />
      </UnavailableSession>
    );
  }
  if (!flashcard) return <ReviewResults answers={answers} onRestart={onRestart} />;

  function gradeCard(card: Flashcard, grade: Grade): void {
    recordGrade(card, grade);
    if (grade === 'forgot') setRepeatedCards([...repeatedCards, card]);
    setIndex(index + 1);
  }

  return (
    <>
      <SessionHeader completedCount={index - repeatedCards.length} totalCount={questions.length} />
      <FlashcardView
        key={index}
        flashcard={flashcard}
        isRepeat={index >= questions.length}
        onGrade={(grade) => gradeCard(flashcard, grade)}
      />
    </>
  );
}
