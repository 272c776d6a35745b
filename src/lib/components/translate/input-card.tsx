import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getSourceLanguage } from '@/common/api/direction';
import { detectLanguage } from '@/common/text/detect-language';
import type { PhoneticKeyboard } from '@/src/lib/hooks/use-phonetic-keyboard';
import { useSnackbar } from '@/src/lib/hooks/use-snackbar';
import { useTextActions } from '@/src/lib/hooks/use-text-actions';
import type { TranslateSession } from '@/src/lib/hooks/use-translate-session';
import { useContentFontSize } from '../app-text';
import { CharacterCounter } from '../character-counter';
import { IconButton } from '../icon-button';
import { KeyboardToggle } from '../keyboard/keyboard-toggle';
import { SpeakButton } from '../speak-button';
import { TextField } from '../text-field';
import { ScriptOffer } from './script-offer';

/** A long input scrolls inside the card, so that the result stays within reach. */
const MAX_HEIGHT_RATIO = 0.3;
/** Clearing at least this many characters offers Undo. */
const MIN_UNDO_LENGTH = 60;

interface InputCardProps {
  session: TranslateSession;
  keyboard: PhoneticKeyboard;
  /** Called when the user accepts the offer to convert romanised Gujarati. */
  onConvert(): void;
}

export function InputCard({ session, keyboard, onConvert }: InputCardProps): ReactElement {
  const { t } = useTranslation();
  const { readClipboardText } = useTextActions();
  const showSnackbar = useSnackbar();
  const { height } = useWindowDimensions();
  const fontSize = useContentFontSize(1.1);
  const { input, direction, characterCount, isTooLong, setInput } = session;
  const sourceLanguage = getSourceLanguage(direction);
  const inputLanguage = isTooLong ? null : detectLanguage(input);
  const isComposing = keyboard.isOpen && keyboard.composition !== null;

  async function pasteText(): Promise<void> {
    const text = await readClipboardText();
    if (text !== null) setInput(/\S$/.test(input) ? `${input} ${text}` : input + text);
  }

  function clearText(): void {
    setInput('');
    if (characterCount < MIN_UNDO_LENGTH) return;
    showSnackbar(t('translate.cleared'), {
      label: t('common.undo'),
      onPress: () => setInput(input),
    });
  }

  return (
    <View className="rounded-xl bg-surface">
      <View className="flex-row items-start pl-4 pr-1 pt-1">
        <TextField
          multiline
          accessibilityLabel={t('translate.inputLabel')}
          placeholder={t(`translate.placeholder.${sourceLanguage}`)}
          {...keyboard.fieldProps}
          fontSize={fontSize}
          style={{ flex: 1, minHeight: 92, maxHeight: height * MAX_HEIGHT_RATIO, marginTop: 9 }}
        />
        {input !== '' && (
          <IconButton icon="close" label={t('translate.clear')} onPress={clearText} />
        )}
      </View>
      {inputLanguage !== null && !isComposing && (
        <ScriptOffer session={session} inputLanguage={inputLanguage} onConvert={onConvert} />
      )}
      <View className="flex-row items-center pb-1 pl-1 pr-4">
        <IconButton
          icon="content-paste"
          label={t('translate.paste')}
          onPress={() => void pasteText()}
        />
        <KeyboardToggle keyboard={keyboard} />
        {direction === 'en-gu' && inputLanguage === 'en' && (
          <SpeakButton text={input.trim()} label={t('translate.speakInput')} />
        )}
        <CharacterCounter count={characterCount} className="flex-1 text-right" />
      </View>
    </View>
  );
}
