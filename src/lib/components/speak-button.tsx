import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSnackbar } from '@/src/lib/hooks/use-snackbar';
import { useSpeech, useStopSpeechOnChange } from '@/src/lib/hooks/use-speech';
import { IconButton, type IconButtonProps } from './icon-button';

interface SpeakButtonProps extends Omit<IconButtonProps, 'icon' | 'label' | 'onPress'> {
  /** English text. */
  text: string;
  label?: string;
  onSpeak?(): void;
}

export function SpeakButton({ text, label, onSpeak, ...props }: SpeakButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isAvailable, speakingText, speak, stop } = useSpeech();
  const showSnackbar = useSnackbar();
  useStopSpeechOnChange(text);
  const speakLabel = label ?? t('common.speak');

  if (!isAvailable) {
    const explanation = t('common.noEnglishVoice');
    // A disabled button takes no touches, so its parent shows the tooltip.
    return (
      <Pressable accessible={false} onPress={() => showSnackbar(explanation)}>
        <IconButton
          {...props}
          disabled
          icon="volume-off"
          label={speakLabel}
          accessibilityHint={explanation}
        />
      </Pressable>
    );
  }

  if (speakingText === text) {
    return <IconButton {...props} icon="stop" label={t('common.stop')} onPress={stop} />;
  }

  function startSpeaking(): void {
    onSpeak?.();
    speak(text);
  }

  return <IconButton {...props} icon="volume-high" label={speakLabel} onPress={startSpeaking} />;
}
