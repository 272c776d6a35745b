import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { IconButton } from '@/src/lib/components/icon-button';
import { KeyboardPanel } from '@/src/lib/components/keyboard/keyboard-panel';
import { KeyboardToggle } from '@/src/lib/components/keyboard/keyboard-toggle';
import { navigateBack } from '@/src/lib/components/navigation';
import { ColorPicker } from '@/src/lib/components/notes/color-picker';
import { NOTE_BACKGROUNDS } from '@/src/lib/components/notes/note-backgrounds';
import { NoteFields, type NoteField } from '@/src/lib/components/notes/note-fields';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { isNoteEmpty } from '@/src/lib/data/notes';
import { useKeyboardHeight } from '@/src/lib/hooks/use-keyboard-height';
import { useNoteEditor } from '@/src/lib/hooks/use-note-editor';
import { usePhoneticKeyboard } from '@/src/lib/hooks/use-phonetic-keyboard';
import { useTextActions } from '@/src/lib/hooks/use-text-actions';

export default function NoteEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { content, edit, deleteNote } = useNoteEditor(id);
  const { shareText } = useTextActions();
  const isSystemKeyboardOpen = useKeyboardHeight() > 0;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [activeField, setActiveField] = useState<NoteField>('body');
  const keyboard = usePhoneticKeyboard(content[activeField], (text) =>
    edit({ [activeField]: text }),
  );

  function deleteAndClose(): void {
    deleteNote();
    navigateBack();
  }

  return (
    <Screen backgroundClassName={NOTE_BACKGROUNDS[content.color]}>
      <StackHeader>
        {isSystemKeyboardOpen && (
          <IconButton
            icon="check"
            label={t('notes.hideKeyboard')}
            onPress={() => Keyboard.dismiss()}
          />
        )}
        <KeyboardToggle keyboard={keyboard} />
        <IconButton
          icon="share-variant"
          label={t('common.share')}
          disabled={isNoteEmpty(content)}
          onPress={() => shareText(`${content.title}\n\n${content.body}`.trim())}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('notes.deleteNote')}
          disabled={isNoteEmpty(content)}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </StackHeader>
      <NoteFields
        content={content}
        onEdit={edit}
        activeField={activeField}
        onActivate={setActiveField}
        keyboard={keyboard}
      />
      {keyboard.isOpen ? (
        <KeyboardPanel
          keyboard={keyboard}
          onSubmit={activeField === 'title' ? () => setActiveField('body') : undefined}
        />
      ) : (
        <View className="px-3 py-1">
          <ColorPicker color={content.color} onChange={(color) => edit({ color })} />
        </View>
      )}
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteAndClose}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
