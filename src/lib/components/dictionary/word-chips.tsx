import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text';
import { Chip, type ChipProps } from '../chip';
import { openWord } from '../navigation';

interface WordChipsProps {
  title: string;
  words: string[];
  variant: ChipProps['variant'];
}

/** Related words, each of which opens its own entry. It renders nothing without words. */
export function WordChips({ title, words, variant }: WordChipsProps): ReactElement | null {
  if (words.length === 0) return null;
  return (
    <View className="gap-1">
      <AppText variant="small" color="muted">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {words.map((word) => (
          <Chip
            key={word}
            isContent
            label={word}
            variant={variant}
            onPress={() => openWord(word)}
          />
        ))}
      </View>
    </View>
  );
}
