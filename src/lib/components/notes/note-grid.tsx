import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Note, NoteColor } from '@/src/lib/data/notes';
import { searchRecords } from '@/src/lib/data/record-search';
import { LIST_PROPS } from '../card-list';
import { NoMatchesState } from '../no-matches-state';
import { useColumnCount } from '@/src/lib/hooks/use-column-count';
import { NoteCard } from './note-card';

/** Each card has a margin of 5. The bottom padding clears the "+" button. */
const GRID_STYLE = { paddingHorizontal: 7, paddingBottom: 88 };

interface NoteGridProps {
  notes: Note[];
  color: NoteColor | null;
  query: string;
}

export function NoteGrid({ notes, color, query }: NoteGridProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const deferredQuery = useDeferredValue(query);
  const visibleNotes = useMemo(() => {
    const notesOfColor = notes.filter((note) => color === null || note.color === color);
    return searchRecords(notesOfColor, deferredQuery, (note) => `${note.title}\n${note.body}`);
  }, [notes, color, deferredQuery]);

  if (visibleNotes.length === 0) return <NoMatchesState message={t('notes.noMatches')} />;
  return (
    <FlashList
      {...LIST_PROPS}
      contentContainerStyle={GRID_STYLE}
      numColumns={columnCount}
      data={visibleNotes}
      keyExtractor={(note) => note.id}
      renderItem={({ item }) => <NoteCard note={item} />}
    />
  );
}
