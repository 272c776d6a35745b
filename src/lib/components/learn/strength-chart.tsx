import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import type { DeckCard } from '@/src/lib/practice/deck';
import { countWordsByStrength, STRENGTHS, type Strength } from '@/src/lib/practice/statistics';
import { Card } from '../card';
import { LegendRow } from './legend-row';

const BACKGROUNDS: Record<Strength, string> = {
  strong: 'bg-synonym',
  learning: 'bg-accent',
  new: 'bg-border',
};

export function StrengthChart({ deck }: { deck: DeckCard[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = countWordsByStrength(deck);
  return (
    <Card className="gap-1">
      <View aria-hidden className="mb-2 h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {STRENGTHS.filter((strength) => counts[strength] > 0).map((strength) => (
          <View
            key={strength}
            className={BACKGROUNDS[strength]}
            style={{ flex: counts[strength] }}
          />
        ))}
      </View>
      {STRENGTHS.map((strength) => (
        <LegendRow
          key={strength}
          swatchClassName={BACKGROUNDS[strength]}
          label={t(`learn.statistics.strengths.${strength}`)}
          value={formatNumber(counts[strength])}
        />
      ))}
    </Card>
  );
}
