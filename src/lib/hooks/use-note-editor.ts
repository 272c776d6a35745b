import { useAppState } from '@react-native-community/hooks';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@/common/text/count-characters';
import {
  EMPTY_NOTE_CONTENT,
  isNoteEmpty,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  upsertNote,
  type NoteContent,
} from '@/src/lib/data/notes';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';
import { useUserData } from './use-user-data';

/** The longest time that an edit stays unsaved, also during continuous typing. */
const AUTOSAVE_DELAY_MS = 500;

interface NoteEditor {
  content: NoteContent;
  /** An edit that would exceed a length limit is refused whole, with a message. */
  edit(changes: Partial<NoteContent>): void;
  deleteNote(): void;
}

/** Edits the note `id`, which is created by its first non-empty save. */
export function useNoteEditor(id: string): NoteEditor {
  const { t } = useTranslation();
  const { clock } = useServices();
  const userData = useUserData();
  const showSnackbar = useSnackbar();
  const appState = useAppState();
  const [content, setContent] = useState<NoteContent>(
    () => userData.getRecords('notes').find((note) => note.id === id) ?? EMPTY_NOTE_CONTENT,
  );
  const unsavedContentRef = useRef<NoteContent | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function removeNote(): void {
    unsavedContentRef.current = null;
    void userData.update('notes', (notes) => notes.filter((note) => note.id !== id));
  }

  /** An emptied note keeps its last saved text until the editor closes. */
  function saveEdits(): void {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const unsavedContent = unsavedContentRef.current;
    if (!unsavedContent || isNoteEmpty(unsavedContent)) return;
    unsavedContentRef.current = null;
    const time = clock.getCurrentTime();
    void userData.update('notes', (notes) => upsertNote(notes, id, unsavedContent, time));
  }

  const handleAppStateChange = useEffectEvent(saveEdits);
  useEffect(() => handleAppStateChange(), [appState]);

  const handleClose = useEffectEvent(() => {
    saveEdits();
    if (unsavedContentRef.current) removeNote();
  });
  useEffect(() => () => handleClose(), []);

  function edit(changes: Partial<NoteContent>): void {
    const nextContent = { ...content, ...changes };
    if (countCharacters(nextContent.title) > MAX_TITLE_LENGTH) {
      return showSnackbar(t('notes.titleTooLong'));
    }
    if (countCharacters(nextContent.body) > MAX_BODY_LENGTH) {
      return showSnackbar(t('notes.bodyTooLong'));
    }
    setContent(nextContent);
    unsavedContentRef.current = nextContent;
    timerRef.current ??= setTimeout(saveEdits, AUTOSAVE_DELAY_MS);
  }

  function deleteNote(): void {
    saveEdits();
    const deletedNotes = userData.getRecords('notes').filter((note) => note.id === id);
    removeNote();
    showSnackbar(t('notes.deleted'), {
      label: t('common.undo'),
      onPress: () => void userData.merge('notes', deletedNotes),
    });
  }

  return { content, edit, deleteNote };
}
