import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Translation } from '@/src/lib/data/history';
import { useSaveToNote } from '@/src/lib/hooks/use-save-to-note';
import { useTextActions } from '@/src/lib/hooks/use-text-actions';
import type { IconName } from '../icon';
import { IconButton } from '../icon-button';
import { SavedNoteSheet } from '../notes/saved-note-sheet';
import { SpeakButton } from '../speak-button';

interface ResultActionsProps {
  translation: Translation;
  disabled: boolean;
  onAction?(): void;
}

export function ResultActions({
  translation,
  disabled,
  onAction,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const { savedNote, save, setColor, finish } = useSaveToNote();
  const { resultText, direction } = translation;

  function renderAction(icon: IconName, label: string, runAction: () => void): ReactElement {
    function handlePress(): void {
      onAction?.();
      runAction();
    }
    return (
      <IconButton
        icon={icon}
        label={label}
        color="accent"
        disabled={disabled}
        onPress={handlePress}
      />
    );
  }

  return (
    <View className="-mx-3 -mb-3 flex-row">
      {direction === 'gu-en' && (
        <SpeakButton text={resultText} color="accent" disabled={disabled} onSpeak={onAction} />
      )}
      <View className="flex-1" />
      {renderAction('content-copy', t('common.copy'), () => copyText(resultText))}
      {renderAction('share-variant', t('common.share'), () => shareText(resultText))}
      {renderAction('note-plus-outline', t('notes.saveToNote'), () => save(translation))}
      {savedNote && <SavedNoteSheet note={savedNote} onColorChange={setColor} onClose={finish} />}
    </View>
  );
}
