import { createContext, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SpeechPlayer } from '@/src/lib/services/speech-player';
import { useRequiredContext } from './use-required-context';
import { useSetting } from './use-settings';
import { useSnackbar } from './use-snackbar';

export const SpeechPlayerContext = createContext<SpeechPlayer | null>(null);

interface Speech {
  /** False if the phone has no on-board English voice. */
  isAvailable: boolean;
  speakingText: string | null;
  /** Reads English `text` aloud at the user's rate, and shows a failure. */
  speak(text: string): void;
  stop(): void;
}

export function useSpeech(): Speech {
  const { t } = useTranslation();
  const player = useRequiredContext(SpeechPlayerContext, 'SpeechPlayerContext');
  const { voice, speakingText } = useStore(player.store);
  const rate = useSetting('speechRate');
  const showSnackbar = useSnackbar();

  const speak = useCallback(
    (text: string) => {
      player.speak(text, rate).catch(() => {
        const hasVoice = player.store.getState().voice !== null;
        showSnackbar(t(hasVoice ? 'common.speechFailed' : 'common.noEnglishVoice'));
      });
    },
    [player, rate, showSnackbar, t],
  );
  const stop = useCallback(() => {
    player.stop().catch(() => showSnackbar(t('common.speechFailed')));
  }, [player, showSnackbar, t]);

  return { isAvailable: voice !== null, speakingText, speak, stop };
}

/** Stops `text` when the calling component unmounts or moves on to another text. */
export function useStopSpeechOnChange(text: string): void {
  const player = useRequiredContext(SpeechPlayerContext, 'SpeechPlayerContext');
  useEffect(
    () => () => {
      if (player.store.getState().speakingText === text) player.stop().catch(() => undefined);
    },
    [player, text],
  );
}
