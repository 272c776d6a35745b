import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Direction } from '@/common/api/contract';
import { getSourceLanguage, getTargetLanguage, reverseDirection } from '@/common/api/direction';
import { LANGUAGE_NAMES } from '@/src/lib/i18n';
import { AppText } from '../app-text';
import { IconButton } from '../icon-button';
import { Touchable } from '../touchable';

interface DirectionBarProps {
  direction: Direction;
  onChange(direction: Direction): void;
  onSwap(): void;
}

export function DirectionBar({ direction, onChange, onSwap }: DirectionBarProps): ReactElement {
  const { t } = useTranslation();

  function renderPill(labelKey: 'translate.from' | 'translate.to', language: string): ReactElement {
    return (
      <Touchable
        accessibilityLabel={t(labelKey, { language })}
        accessibilityHint={t('translate.toggleHint')}
        onPress={() => onChange(reverseDirection(direction))}
        className="min-h-12 flex-1 items-center justify-center rounded-xl bg-surface px-2"
      >
        <AppText weight="semibold">{language}</AppText>
      </Touchable>
    );
  }

  return (
    <View className="flex-row items-center gap-0.5">
      {renderPill('translate.from', LANGUAGE_NAMES[getSourceLanguage(direction)])}
      <IconButton
        icon="swap-horizontal"
        color="accent"
        label={t('translate.swap')}
        onPress={onSwap}
      />
      {renderPill('translate.to', LANGUAGE_NAMES[getTargetLanguage(direction)])}
    </View>
  );
}
