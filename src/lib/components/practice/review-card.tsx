import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeckCard } from '@/src/lib/practice/deck';
import { countDaysUntilNextReview } from '@/src/lib/practice/schedule';
import { AppText } from '../app-text';
import { Button } from '../button';
import { Card } from '../card';
import { Kite } from '../kite';

interface ReviewCardProps {
  deck: DeckCard[];
  dueCount: number;
  today: string;
}

export function ReviewCard({ deck, dueCount, today }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const hasDueWords = dueCount > 0;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <AppText role="heading" variant="label" color="accent">
            {t('practice.modes.review')}
          </AppText>
          <AppText variant="heading">
            {hasDueWords ? t('practice.due', { count: dueCount }) : t('practice.caughtUp')}
          </AppText>
          <AppText variant="small" color="muted">
            {hasDueWords
              ? t('practice.reviewDescription')
              : t('practice.nextReview', { count: countDaysUntilNextReview(deck, today) ?? 1 })}
          </AppText>
        </View>
        <Kite pose={hasDueWords ? 'flying' : 'resting'} size={80} />
      </View>
      {hasDueWords && (
        <Button
          icon="cards-outline"
          label={t('practice.startReview')}
          onPress={() => router.push('/practice/review')}
        />
      )}
    </Card>
  );
}
