import { router } from 'expo-router';
import { createContext, useCallback } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Direction } from '@/common/api/contract';
import type { Translation } from '@/src/lib/data/history';
import { useRequiredContext } from './use-required-context';
import { useUpdateSettings } from './use-settings';

/** The Translate screen's fields. They live above the screen so that other screens can fill them. */
export interface TranslateDraft {
  input: string;
  result: Translation | null;
}

export const TranslateDraftContext = createContext<StoreApi<TranslateDraft> | null>(null);

export function createTranslateDraftStore(): StoreApi<TranslateDraft> {
  return createStore<TranslateDraft>(() => ({ input: '', result: null }));
}

export function useTranslateDraftStore(): StoreApi<TranslateDraft> {
  return useRequiredContext(TranslateDraftContext, 'TranslateDraftContext');
}

type OpenInTranslate = (source: Translation | { sourceText: string; direction: Direction }) => void;

/** Returns a function that goes back to Translate. A stored result shows without a new request. */
export function useOpenInTranslate(): OpenInTranslate {
  const draftStore = useTranslateDraftStore();
  const updateSettings = useUpdateSettings();
  return useCallback(
    (source) => {
      updateSettings({ lastDirection: source.direction });
      draftStore.setState({
        input: source.sourceText,
        result: 'resultText' in source ? source : null,
      });
      router.dismissTo('/');
    },
    [draftStore, updateSettings],
  );
}
