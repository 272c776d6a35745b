import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { MAX_TEXT_LENGTH, type Direction } from '@/common/api/contract';
import { getSourceLanguage, reverseDirection } from '@/common/api/direction';
import { countCharacters } from '@/common/text/count-characters';
import type { Translation } from '@/src/lib/data/history';
import { translateHeadword } from '@/src/lib/dictionary/word-meanings';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { useRecordHistory } from './use-record-history';
import { useServices } from './use-services';
import { useSetting, useUpdateSettings } from './use-settings';
import { useTranslateDraftStore } from './use-translate-draft';
import { useTranslationRequest } from './use-translation-request';

const TYPING_PAUSE_MS = 800;

type Trigger = 'pause' | 'button' | 'retry';

export interface TranslateSession {
  input: string;
  direction: Direction;
  characterCount: number;
  isTooLong: boolean;
  canTranslate: boolean;
  result: Translation | null;
  /** False while `result` belongs to an earlier input or direction. */
  isResultCurrent: boolean;
  isPending: boolean;
  /** Null while the result is current, so that a failed repeat request does not hide it. */
  errorKind: ApiErrorKind | null;
  /** The meanings of a single word, shown when the request gave no result. */
  dictionaryMeanings: string[];
  setInput(text: string): void;
  setDirection(direction: Direction): void;
  /** Reverses the direction, and moves the output into the input if the output is current. */
  swap(): void;
  translate(trigger: Exclude<Trigger, 'pause'>): void;
  /** Keeps the latest History item even if the user types on. */
  finalizeHistoryItem(): void;
}

export function useTranslateSession(): TranslateSession {
  const { haptics } = useServices();
  const draftStore = useTranslateDraftStore();
  const { input, result } = useStore(draftStore);
  const direction = useSetting('lastDirection');
  const updateSettings = useUpdateSettings();
  const recordHistory = useRecordHistory();
  const { send, cancel, isPending, errorKind: requestErrorKind } = useTranslationRequest();
  const pauseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const provisionalIdRef = useRef<string | null>(null);
  const isFocusedRef = useRef(true);

  const text = input.trim();
  const characterCount = countCharacters(input);
  const isTooLong = characterCount > MAX_TEXT_LENGTH;
  const canTranslate = text !== '' && !isTooLong;
  const isResultCurrent = result?.sourceText.trim() === text && result.direction === direction;
  const errorKind = isResultCurrent ? null : requestErrorKind;
  const dictionaryMeanings = errorKind ? translateHeadword(text, getSourceLanguage(direction)) : [];

  function finalizeHistoryItem(): void {
    provisionalIdRef.current = null;
  }

  async function requestTranslation(trigger: Trigger): Promise<void> {
    clearTimeout(pauseTimerRef.current);
    if (!canTranslate) return;
    const translation = await send({ text, direction }, { isRetry: trigger === 'retry' });
    if (!translation) {
      if (trigger === 'button' && isResultCurrent) finalizeHistoryItem();
      return;
    }
    draftStore.setState({ result: translation });
    const id = recordHistory(translation, 'text', provisionalIdRef.current);
    provisionalIdRef.current = trigger === 'pause' && isFocusedRef.current ? id : null;
  }

  const handleTypingPause = useEffectEvent(() => {
    if (!isResultCurrent) void requestTranslation('pause');
  });

  useEffect(() => {
    pauseTimerRef.current = setTimeout(() => handleTypingPause(), TYPING_PAUSE_MS);
    return () => {
      clearTimeout(pauseTimerRef.current);
      cancel();
    };
  }, [text, direction, isTooLong, cancel]);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        provisionalIdRef.current = null;
      };
    }, []),
  );

  function setInput(nextInput: string): void {
    if (nextInput.trim() !== '') return draftStore.setState({ input: nextInput });
    finalizeHistoryItem();
    draftStore.setState({ input: nextInput, result: null });
  }

  function setDirection(nextDirection: Direction): void {
    updateSettings({ lastDirection: nextDirection });
  }

  function swap(): void {
    const currentOutput = isResultCurrent ? result?.resultText : dictionaryMeanings[0];
    haptics.playImpact();
    finalizeHistoryItem();
    setDirection(reverseDirection(direction));
    draftStore.setState({ input: currentOutput ?? input, result: null });
  }

  return {
    input,
    direction,
    characterCount,
    isTooLong,
    canTranslate,
    result,
    isResultCurrent,
    isPending,
    errorKind,
    dictionaryMeanings,
    setInput,
    setDirection,
    swap,
    translate: (trigger) => void requestTranslation(trigger),
    finalizeHistoryItem,
  };
}
