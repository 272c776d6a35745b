import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeech } from '@/src/lib/hooks/use-speech';
import { createListeningQuestions } from '@/src/lib/practice/listening-questions';
import { createMatchingBoards } from '@/src/lib/practice/matching-boards';
import { createSpellingQuestions } from '@/src/lib/practice/spelling-questions';
import { GameSession } from './game-session';
import { ListeningQuestionView } from './listening-question-view';
import { MatchingBoardView } from './matching-board-view';
import { ReviewSession } from './review-session';
import { SpellingQuestionView } from './spelling-question-view';
import { UnavailableSession } from './unavailable-session';

function ListeningSession({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const title = t('practice.modes.listen');
  return useSpeech().isAvailable ? (
    <GameSession
      title={title}
      createQuestions={createListeningQuestions}
      QuestionView={ListeningQuestionView}
      onRestart={onRestart}
    />
  ) : (
    <UnavailableSession
      title={title}
      pose="drifting"
      heading={t('practice.needsVoiceTitle')}
      message={t('common.noEnglishVoice')}
    />
  );
}

/** One session of the review or game that the route parameter `mode` names. */
export function Session({ mode, onRestart }: { mode: string; onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  switch (mode) {
    case 'review':
      return <ReviewSession onRestart={onRestart} />;
    case 'listen':
      return <ListeningSession onRestart={onRestart} />;
    case 'match':
      return (
        <GameSession
          title={t('practice.modes.match')}
          createQuestions={createMatchingBoards}
          countWords={({ words }) => words.length}
          QuestionView={MatchingBoardView}
          onRestart={onRestart}
        />
      );
    case 'spell':
      return (
        <GameSession
          title={t('practice.modes.spell')}
          createQuestions={createSpellingQuestions}
          QuestionView={SpellingQuestionView}
          onRestart={onRestart}
        />
      );
    default:
      return <Redirect href="/practice" />;
  }
}
