import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NOTE_COLORS, type NoteColor } from '@/src/lib/data/notes';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { NOTE_BACKGROUNDS } from './note-backgrounds';

interface ColorPickerProps {
  color: NoteColor | null;
  onChange(color: NoteColor): void;
}

/** The eight note colours. The swatches share the available width. */
export function ColorPicker({ color, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row">
      {NOTE_COLORS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === color}
          accessibilityLabel={t(`notes.colors.${option}`)}
          onPress={() => onChange(option)}
          className="min-h-12 flex-1 items-center justify-center rounded-full px-[3px]"
        >
          <View
            className={`aspect-square w-full max-w-10 items-center justify-center rounded-full border border-[#80808066] ${NOTE_BACKGROUNDS[option]}`}
          >
            {option === color && <Icon name="check" size={20} color="text" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
