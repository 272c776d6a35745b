import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoteColor } from '@/src/lib/data/notes';
import { Chip } from '../chip';
import { ColorPicker } from './color-picker';

interface ColorFilterProps {
  color: NoteColor | null;
  onChange(color: NoteColor | null): void;
}

export function ColorFilter({ color, onChange }: ColorFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 pl-3 pr-2">
      <Chip
        label={t('notes.all')}
        variant={color === null ? 'accent' : 'surface'}
        isSelected={color === null}
        onPress={() => onChange(null)}
      />
      <View className="flex-1">
        <ColorPicker
          color={color}
          onChange={(option) => onChange(option === color ? null : option)}
        />
      </View>
    </View>
  );
}
