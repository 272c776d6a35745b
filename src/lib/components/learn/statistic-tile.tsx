import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import type { ColorName } from '@/src/lib/theme/palette';
import { AppText } from '../app-text';
import { Card } from '../card';
import { Icon, type IconName } from '../icon';

interface StatisticTileProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  value: number;
}

export function StatisticTile({ icon, iconColor, label, value }: StatisticTileProps): ReactElement {
  const formattedValue = useFormatters().formatNumber(value);
  return (
    <Card accessible accessibilityLabel={`${label}: ${formattedValue}`} className="flex-1">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={26} color={iconColor} />
        <AppText variant="title" className="shrink">
          {formattedValue}
        </AppText>
      </View>
      <AppText variant="small" color="muted">
        {label}
      </AppText>
    </Card>
  );
}
