import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Stands in for two lines of text while they load. */
export function Skeleton({ label }: { label: string }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : PULSE_STYLE}>
      <View accessible role="progressbar" accessibilityLabel={label} className="gap-3 py-2">
        <View className="h-5 w-4/5 rounded-full bg-muted opacity-25" />
        <View className="h-3.5 w-1/2 rounded-full bg-muted opacity-25" />
      </View>
    </Animated.View>
  );
}
