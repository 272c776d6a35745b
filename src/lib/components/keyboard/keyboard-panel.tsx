import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import type { PhoneticKeyboard } from '@/src/lib/hooks/use-phonetic-keyboard';
import { getLatinLine, getPreview } from '@/src/lib/transliteration/composition';
import { AppText, ContentText } from '../app-text';
import { IconButton } from '../icon-button';
import { TextField } from '../text-field';
import { CandidateRow } from './candidate-row';
import { KeyboardHelpSheet } from './keyboard-help-sheet';

/** Stays scrolled to its end, where the pending word is. */
function Preview({ text }: { text: string }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      className="max-w-[50%] grow-0"
      contentContainerClassName="items-center"
    >
      <ContentText
        testID="keyboard-preview"
        scale={0.9}
        color="accent"
        weight="medium"
        numberOfLines={1}
      >
        {text}
      </ContentText>
    </ScrollView>
  );
}

interface KeyboardPanelProps {
  keyboard: PhoneticKeyboard;
  /** What the Return key does. The default inserts a line break. */
  onSubmit?(): void;
}

/** The Latin line and its candidates, docked above the system keyboard. */
export function KeyboardPanel({ keyboard, onSubmit }: KeyboardPanelProps): ReactElement {
  const { t } = useTranslation();
  const lineRef = useRef<TextInput>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { composition, isConverting } = keyboard;
  const candidates = composition && !isConverting ? composition.candidates : [];
  const pendingToken = candidates.length > 0 ? composition?.tokens.at(-1) : undefined;

  function closeHelp(): void {
    setIsHelpOpen(false);
    lineRef.current?.focus();
  }

  return (
    <View testID="keyboard-panel" className="gap-2 border-t border-border bg-surface py-2">
      {pendingToken ? (
        <CandidateRow
          candidates={candidates}
          pendingToken={pendingToken}
          onChoose={keyboard.choose}
        />
      ) : (
        <View className="flex-row items-center pl-4 pr-1">
          <AppText variant="small" color="muted" className="flex-1">
            {t(isConverting ? 'keyboard.converting' : 'keyboard.hint')}
          </AppText>
          <IconButton
            icon="help-circle-outline"
            label={t('keyboard.help')}
            onPress={() => setIsHelpOpen(true)}
          />
        </View>
      )}
      <View className="flex-row items-center pl-3 pr-1">
        <View className="flex-1 flex-row items-center gap-3 rounded-full bg-background px-4">
          <TextField
            ref={lineRef}
            autoFocus
            accessibilityLabel={t('keyboard.line')}
            placeholder={t('keyboard.line')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            keyboardType="ascii-capable"
            returnKeyType={onSubmit ? 'done' : 'default'}
            submitBehavior="submit"
            value={composition ? getLatinLine(composition) : ''}
            onChangeText={keyboard.typeLine}
            onSubmitEditing={isConverting ? undefined : (onSubmit ?? keyboard.insertLineBreak)}
            style={{ flex: 1, minHeight: 48 }}
          />
          <Preview text={composition ? getPreview(composition) : ''} />
        </View>
        <IconButton icon="keyboard-close" label={t('keyboard.close')} onPress={keyboard.close} />
      </View>
      {isHelpOpen && <KeyboardHelpSheet onClose={closeHelp} />}
    </View>
  );
}
