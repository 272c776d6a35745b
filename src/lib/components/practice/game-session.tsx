import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePracticeSession, type Answer } from '@/src/lib/hooks/use-practice-session';
import type { DeckCard } from '@/src/lib/practice/deck';
import type { Random } from '@/src/lib/practice/random';
import { MIN_GAME_WORD_COUNT } from '@/src/lib/practice/word-selection';
import { BrowseCategoriesButton } from '../learn/browse-categories-button';
import { SessionHeader } from './session-header';
import { SessionResults } from './session-results';
import { UnavailableSession } from './unavailable-session';

export interface QuestionProps<Question> {
  question: Question;
  onAnswer(answer: Answer): void;
  onContinue(): void;
}

interface GameSessionProps<Question> {
  title: string;
  createQuestions(deck: DeckCard[], today: string, random: Random): Question[];
  /** Returns how many words a question asks for. The default is one. */
  countWords?(question: Question): number;
  QuestionView: ComponentType<QuestionProps<Question>>;
  onRestart(): void;
}

/** Runs a game from its first question to its results. */
export function GameSession<Question>({
  title,
  createQuestions,
  countWords = () => 1,
  QuestionView,
  onRestart,
}: GameSessionProps<Question>): ReactElement {
  const { t } = useTranslation();
  const { wordCount, questions, answers, recordGameAnswer } = usePracticeSession(createQuestions);
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const missingCount = MIN_GAME_WORD_COUNT - wordCount;

  if (missingCount > 0 || questions.length === 0) {
    return (
      <UnavailableSession
        title={title}
        pose="searching"
        heading={t('practice.getStartedTitle')}
        message={
          missingCount > 0
            ? t('practice.moreWords', { count: missingCount })
            : t('practice.noSuitableWords')
        }
      >
        <BrowseCategoriesButton />
      </UnavailableSession>
    );
  }

  if (question === undefined) {
    return (
      <SessionResults
        title={title}
        answers={answers}
        missedNote={t('practice.results.missedInGame')}
        restart={{ label: t('practice.results.playAgain'), onPress: onRestart }}
      />
    );
  }

  return (
    <>
      <SessionHeader
        completedCount={answers.length}
        totalCount={questions.reduce((sum, other) => sum + countWords(other), 0)}
      />
      <QuestionView
        key={index}
        question={question}
        onAnswer={recordGameAnswer}
        onContinue={() => setIndex(index + 1)}
      />
    </>
  );
}
