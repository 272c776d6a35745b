import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Note, NoteColor } from '@/src/lib/data/notes';
import { useUserDataState } from '@/src/lib/hooks/use-user-data';
import { AppText } from '../app-text';
import { Button } from '../button';
import { Icon } from '../icon';
import { Sheet } from '../sheet';
import { ColorPicker } from './color-picker';

interface SavedNoteSheetProps {
  note: Note;
  onColorChange(color: NoteColor): void;
  onClose(): void;
}

export function SavedNoteSheet({
  note,
  onColorChange,
  onClose,
}: SavedNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const isUnsaved = useUserDataState((state) => state.unsavedNames.includes('notes'));

  function openNote(): void {
    onClose();
    router.push({ pathname: '/note/[id]', params: { id: note.id } });
  }

  return (
    <Sheet onClose={onClose}>
      <View className="flex-row gap-2.5">
        <Icon
          name={isUnsaved ? 'alert-circle' : 'check-circle'}
          size={28}
          color={isUnsaved ? 'danger' : 'synonym'}
        />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {t(isUnsaved ? 'notes.notSaved' : 'notes.saved')}
          </AppText>
          <AppText color="muted">{note.title}</AppText>
        </View>
      </View>
      <ColorPicker color={note.color} onChange={onColorChange} />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t('notes.openNote')}
          onPress={openNote}
          className="flex-1"
        />
        <Button label={t('common.done')} onPress={onClose} className="flex-1" />
      </View>
    </Sheet>
  );
}
