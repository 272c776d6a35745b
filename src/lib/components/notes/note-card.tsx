import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { truncateText } from '@/common/text/truncate-text';
import type { Note } from '@/src/lib/data/notes';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { AppText, ContentText } from '../app-text';
import { openScreen } from '../navigation';
import { Touchable } from '../touchable';
import { NOTE_BACKGROUNDS } from './note-backgrounds';

const SNIPPET_LENGTH = 200;

export function NoteCard({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const snippet = truncateText(note.body, SNIPPET_LENGTH).trim().replace(/\n+/g, '\n');
  const date = formatDate(new Date(note.updatedAt));

  return (
    <Touchable
      testID="note-card"
      accessibilityHint={t(`notes.colors.${note.color}`)}
      onPress={() => openScreen({ pathname: '/note/[id]', params: { id: note.id } })}
      className={`m-[5px] min-h-36 grow gap-0.5 rounded-xl px-3.5 py-3 ${NOTE_BACKGROUNDS[note.color]}`}
    >
      {note.title !== '' && (
        <ContentText scale={0.9} weight="semibold" numberOfLines={2}>
          {note.title}
        </ContentText>
      )}
      <View className="grow">
        <ContentText scale={0.8} numberOfLines={4}>
          {snippet}
        </ContentText>
      </View>
      <AppText variant="caption" color="icon" className="pt-1">
        {note.isApproximate ? `${date} · ${t('translate.rough')}` : date}
      </AppText>
    </Touchable>
  );
}
