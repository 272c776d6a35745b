import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Direction } from '@/common/api/contract';
import type { RecognizedText } from '@/src/lib/hooks/use-recognized-text';
import { MessageCard } from '../message-card';
import { RequestErrorCard } from './request-error-card';
import { ResultCard, ResultSkeleton } from './result-card';

interface RecognizedTextResultProps {
  recognizedText: RecognizedText;
  direction: Direction;
  isAutoSpoken?: boolean;
}

/** The translation of a transcript or of extracted text, or why there is none. */
export function RecognizedTextResult({
  recognizedText,
  direction,
  isAutoSpoken,
}: RecognizedTextResultProps): ReactElement {
  const { t } = useTranslation();
  const { translation, errorKind, excessCharacterCount, retry } = recognizedText;

  if (excessCharacterCount > 0) {
    const message = t('translate.tooLong', { count: excessCharacterCount });
    return <MessageCard icon="alert-circle-outline" message={message} />;
  }
  if (errorKind) return <RequestErrorCard errorKind={errorKind} onRetry={retry} />;
  if (!translation) return <ResultSkeleton direction={direction} />;
  return <ResultCard translation={translation} isAutoSpoken={isAutoSpoken} />;
}
