import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { usePalette } from '@/src/lib/theme/theme-context';

interface SettingSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange(value: number): void;
}

export function SettingSlider({ label, value, range, onChange }: SettingSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      tapToSeek
      // The native slider reports single-precision floats, such as 1.5000001.
      onValueChange={(nextValue) => onChange(Number(nextValue.toFixed(2)))}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.muted}
      thumbTintColor={palette.accent}
      style={{ height: 48, marginHorizontal: 16, marginTop: -10 }}
    />
  );
}
