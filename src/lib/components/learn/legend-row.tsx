import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text';

interface LegendRowProps {
  label: string;
  value: string;
  swatchClassName?: string;
}

export function LegendRow({ label, value, swatchClassName = '' }: LegendRowProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      className="flex-row items-center gap-2.5"
    >
      <View className={`h-3 w-3 rounded-sm ${swatchClassName}`} />
      <AppText variant="small" className="flex-1">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}
