import { FlashList } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Note, NoteColor } from '@/src/lib/data/notes';
import { useRecordSearch } from '@/src/lib/hooks/use-record-search';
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
  const visibleNotes = useRecordSearch(notes, query).filter(
    (note) => color === null || note.color === color,
  );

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
