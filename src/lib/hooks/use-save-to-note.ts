import { useState } from 'react';
import type { Translation } from '@/src/lib/data/history';
import {
  createTranslationContent,
  upsertNote,
  type Note,
  type NoteColor,
  type NoteContent,
} from '@/src/lib/data/notes';
import { useServices } from './use-services';
import { useUserData, useUserDataState } from './use-user-data';

interface SaveToNote {
  /** The note that was just created, until `finish` is called. */
  savedNote: Note | undefined;
  save(translation: Translation): void;
  setColor(color: NoteColor): void;
  finish(): void;
}

export function useSaveToNote(): SaveToNote {
  const userData = useUserData();
  const { clock, createId } = useServices();
  const [savedId, setSavedId] = useState<string | null>(null);
  const savedNote = useUserDataState(({ collections }) =>
    savedId === null ? undefined : collections.notes.find((note) => note.id === savedId),
  );

  function writeNote(id: string, content: NoteContent): void {
    void userData.update('notes', (notes) =>
      upsertNote(notes, id, content, clock.getCurrentTime()),
    );
    setSavedId(id);
  }

  return {
    savedNote,
    save: (translation) => writeNote(createId(), createTranslationContent(translation)),
    setColor: (color) => savedNote && writeNote(savedNote.id, { ...savedNote, color }),
    finish: () => setSavedId(null),
  };
}
