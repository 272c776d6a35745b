import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeck } from '@/src/lib/hooks/use-deck';
import { useStreak } from '@/src/lib/hooks/use-streak';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

export function PracticeCard(): ReactElement {
  const { t } = useTranslation();
  const { deck, dueCount } = useDeck();
  const streak = useStreak();
  const idleStatus = t(deck.length > 0 ? 'practice.caughtUp' : 'practice.noWords');
  const status = dueCount > 0 ? t('practice.due', { count: dueCount }) : idleStatus;
  return (
    <Touchable
      accessibilityLabel={[t('practice.title'), status, t('learn.streak', { count: streak })].join(
        ', ',
      )}
      onPress={() => router.push('/practice')}
      className="flex-row items-center gap-3 rounded-xl bg-surface py-2.5 pl-4 pr-3"
    >
      <Icon name="cards-outline" size={28} color="accent" />
      <View className="flex-1">
        <AppText weight="semibold">{t('practice.title')}</AppText>
        <AppText variant="small" color="muted">
          {status}
        </AppText>
      </View>
      {streak > 0 && (
        <View className="flex-row items-center gap-0.5">
          <Icon name="fire" size={22} color="star" />
          <AppText weight="bold">{streak}</AppText>
        </View>
      )}
      <Icon name="chevron-right" />
    </Touchable>
  );
}
