import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

const DURATION_MS = 220;

const KEYFRAMES = {
  rise: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
  slide: { from: { opacity: 0, transform: [{ translateX: 32 }] } },
  grow: { from: { opacity: 0, transform: [{ scale: 0.6 }] } },
  pulse: { '50%': { transform: [{ scale: 1.04 }] } },
  shake: { '25%': { transform: [{ translateX: -6 }] }, '75%': { transform: [{ translateX: 6 }] } },
} satisfies Record<string, CSSAnimationKeyframes>;

export type MotionEffect = keyof typeof KEYFRAMES;

interface MotionProps extends PropsWithChildren {
  effect: MotionEffect | undefined;
  style?: ViewStyle;
}

/** Plays `effect` once on mount and whenever it changes, unless the user has reduced motion. */
export function Motion({ effect, style, children }: MotionProps): ReactElement {
  const isAnimated = !useReducedMotion() && effect !== undefined;
  return (
    <Animated.View
      style={[
        style,
        isAnimated && { animationName: KEYFRAMES[effect], animationDuration: DURATION_MS },
      ]}
    >
      {children}
    </Animated.View>
  );
}
