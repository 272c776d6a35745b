import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Direction } from '@/common/api/contract';
import { Chip } from '../chip';
import { EmptyState } from '../empty-state';

/** These follow the source language, not the app's language. */
const EXAMPLES: Record<Direction, string[]> = {
  'en-gu': ['How much is this?', 'I need a doctor.'],
  'gu-en': ['તમે કેમ છો?', 'મને પાણી જોઈએ છે.'],
};

interface WelcomeStateProps {
  direction: Direction;
  onSelect(example: string): void;
}

export function WelcomeState({ direction, onSelect }: WelcomeStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState pose="flying" message={t('translate.welcome')}>
      <View className="flex-row flex-wrap justify-center gap-2">
        {EXAMPLES[direction].map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </View>
    </EmptyState>
  );
}
