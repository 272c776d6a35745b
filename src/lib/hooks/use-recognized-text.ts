import { useState } from 'react';
import { MAX_TEXT_LENGTH, type Direction } from '@/common/api/contract';
import { countCharacters } from '@/common/text/count-characters';
import type { InputMode, Translation } from '@/src/lib/data/history';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { useRecordHistory } from './use-record-history';
import { useTranslationRequest } from './use-translation-request';

export interface SourceText {
  sourceText: string;
  direction: Direction;
}

export interface RecognizedText {
  /** It stays if the translation fails. */
  source: SourceText | null;
  translation: Translation | null;
  errorKind: ApiErrorKind | null;
  /** Text with a count above 0 is kept whole, and is not translated. */
  excessCharacterCount: number;
  translate(source: SourceText): void;
  retry(): void;
  clear(): void;
}

function countExcessCharacters(text: string): number {
  return Math.max(0, countCharacters(text) - MAX_TEXT_LENGTH);
}

/** A transcript or extracted text with its translation. Each success writes a History item. */
export function useRecognizedText(
  inputMode: InputMode,
  onTranslated?: (translation: Translation) => void,
): RecognizedText {
  const recordHistory = useRecordHistory();
  const { send, cancel, errorKind } = useTranslationRequest();
  const [source, setSource] = useState<SourceText | null>(null);
  const [translation, setTranslation] = useState<Translation | null>(null);

  function replaceSource(nextSource: SourceText | null): void {
    cancel();
    setSource(nextSource);
    setTranslation(null);
  }

  async function translate(nextSource: SourceText, isRetry: boolean): Promise<void> {
    const { sourceText, direction } = nextSource;
    replaceSource(nextSource);
    if (countExcessCharacters(sourceText) > 0) return;
    const result = await send({ text: sourceText, direction }, { isRetry });
    if (!result) return;
    setTranslation(result);
    recordHistory(result, inputMode);
    onTranslated?.(result);
  }

  return {
    source,
    translation,
    errorKind,
    excessCharacterCount: countExcessCharacters(source?.sourceText ?? ''),
    translate: (nextSource) => void translate(nextSource, false),
    retry: () => void (source && translate(source, true)),
    clear: () => replaceSource(null),
  };
}
