import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TEXT_LENGTH } from '@/common/api/contract';
import type { TranslateSession } from '@/src/lib/hooks/use-translate-session';
import { MessageCard } from '../message-card';
import { DictionaryFallback } from './dictionary-fallback';
import { ResultCard, ResultSkeleton } from './result-card';
import { WelcomeState } from './welcome-state';

/** The area under the input: the first-run hint, a result, or why there is none. */
export function TranslateOutput({ session }: { session: TranslateSession }): ReactElement {
  const { t } = useTranslation();
  const { input, direction, result, errorKind } = session;

  if (session.isTooLong) {
    const count = session.characterCount - MAX_TEXT_LENGTH;
    return <MessageCard icon="alert-circle-outline" message={t('translate.tooLong', { count })} />;
  }
  if (input.trim() === '')
    return <WelcomeState direction={direction} onSelect={session.setInput} />;
  if (errorKind) return <DictionaryFallback session={session} errorKind={errorKind} />;
  if (!result) return <ResultSkeleton direction={direction} />;
  return (
    <ResultCard
      translation={result}
      isStale={!session.isResultCurrent}
      isUpdating={session.isPending}
      onAction={session.finalizeHistoryItem}
    />
  );
}
