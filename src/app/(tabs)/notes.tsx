import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { IconButton } from '@/src/lib/components/icon-button';
import { openScreen } from '@/src/lib/components/navigation';
import { ColorFilter } from '@/src/lib/components/notes/color-filter';
import { NoteGrid } from '@/src/lib/components/notes/note-grid';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SearchField } from '@/src/lib/components/search-field';
import type { NoteColor } from '@/src/lib/data/notes';
import { useBackPress } from '@/src/lib/hooks/use-back-press';
import { useServices } from '@/src/lib/hooks/use-services';
import { useCollection } from '@/src/lib/hooks/use-user-data';

export default function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const notes = useCollection('notes');
  const [color, setColor] = useState<NoteColor | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null && notes.length > 0;
  useBackPress(isSearching, () => setQuery(null));

  function createNote(): void {
    // The new note must be visible in the grid when the editor closes.
    setColor(null);
    openScreen({ pathname: '/note/[id]', params: { id: createId() } });
  }

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.notes')}>
        {notes.length > 0 && (
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'notes.closeSearch' : 'notes.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )}
      </TabHeader>
      {notes.length === 0 ? (
        <ScrollBody>
          <EmptyState
            pose="writing"
            title={t('notes.emptyTitle')}
            message={t('notes.emptyMessage')}
          >
            <Button label={t('notes.writeNote')} onPress={createNote} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <>
          <ColorFilter color={color} onChange={setColor} />
          <NoteGrid notes={notes} color={color} query={query ?? ''} />
        </>
      )}
      {isSearching ? (
        <SearchField
          autoFocus
          placeholder={t('notes.search')}
          value={query}
          onChangeText={setQuery}
        />
      ) : (
        <IconButton
          variant="filled"
          icon="plus"
          label={t('notes.newNote')}
          onPress={createNote}
          className="absolute bottom-4 right-4"
        />
      )}
    </Screen>
  );
}
