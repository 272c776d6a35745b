import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { isNoteEmpty, type NoteContent } from '@/src/lib/data/notes';
import type { PhoneticKeyboard } from '@/src/lib/hooks/use-phonetic-keyboard';
import { useContentFontSize } from '../app-text';
import { TextField, type TextFieldProps } from '../text-field';
import { RoughLabel } from '../translate/rough-label';

export type NoteField = 'title' | 'body';

interface NoteFieldsProps {
  content: NoteContent;
  onEdit(changes: Partial<NoteContent>): void;
  /** The field that last had focus, which `keyboard` types into. */
  activeField: NoteField;
  onActivate(field: NoteField): void;
  keyboard: PhoneticKeyboard;
}

export function NoteFields({
  content,
  onEdit,
  activeField,
  onActivate,
  keyboard,
}: NoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const bodyRef = useRef<TextInput>(null);
  const titleFontSize = useContentFontSize(1.2);
  const bodyFontSize = useContentFontSize();

  function getFieldProps(field: NoteField): Partial<TextFieldProps> {
    if (field === activeField) return keyboard.fieldProps;
    return {
      value: content[field],
      onChangeText: (text) => onEdit({ [field]: text }),
      onFocus: () => onActivate(field),
      // A tap can report its selection before the render that makes the field active.
      onSelectionChange: ({ nativeEvent }) =>
        keyboard.setCursor(content[field], nativeEvent.selection),
    };
  }

  return (
    <View className="flex-1 gap-2 px-4">
      <TextField
        accessibilityLabel={t('notes.title')}
        placeholder={t('notes.title')}
        placeholderColor="icon"
        {...getFieldProps('title')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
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
        ref={bodyRef}
        multiline
        autoFocus={isNoteEmpty(content)}
        accessibilityLabel={t('notes.body')}
        placeholder={t('notes.bodyPlaceholder')}
        placeholderColor="icon"
        {...getFieldProps('body')}
        fontSize={bodyFontSize}
        style={{ flex: 1 }}
      />
    </View>
  );
}
