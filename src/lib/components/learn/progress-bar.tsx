import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/src/lib/theme/theme-context';

const TRANSITION_STYLE = { transitionProperty: 'width', transitionDuration: 200 } as const;

interface ProgressBarProps {
  value: number;
  max: number;
  /** Without a label the bar is decorative, and the control around it states the progress. */
  label?: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const backgroundColor = usePalette().accent;
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-[5px] flex-row overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[
          { width: `${(100 * value) / max}%`, backgroundColor },
          !isMotionReduced && TRANSITION_STYLE,
        ]}
      />
    </View>
  );
}
