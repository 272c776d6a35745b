import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoteContent } from '@/src/lib/data/notes';
import { useContentFontSize } from '../app-text';
import { TextField } from '../text-field';
import { RoughLabel } from '../translate/rough-label';

interface NoteFieldsProps {
  content: NoteContent;
  onEdit(changes: Partial<NoteContent>): void;
}

export function NoteFields({ content, onEdit }: NoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const titleFontSize = useContentFontSize(1.2);
  const bodyFontSize = useContentFontSize();
  return (
    <View className="flex-1 gap-2 px-4">
      <TextField
        accessibilityLabel={t('notes.title')}
        placeholder={t('notes.title')}
        placeholderColor="icon"
        value={content.title}
        onChangeText={(title) => onEdit({ title })}
        fontSize={titleFontSize}
        weight="semibold"
        style={{ minHeight: 48 }}
      />
      {content.isApproximate && (
        <View className="flex-row">
          <RoughLabel />
        </View>
      )}
      <TextField
        multiline
        accessibilityLabel={t('notes.body')}
        placeholder={t('notes.bodyPlaceholder')}
        placeholderColor="icon"
        value={content.body}
        onChangeText={(body) => onEdit({ body })}
        fontSize={bodyFontSize}
        style={{ flex: 1 }}
      />
    </View>
  );
}
