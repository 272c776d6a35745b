import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { KITE_PATHS } from '@/src/lib/theme/kite-paths';
import { KITE_TAIL_COLOR } from '@/src/lib/theme/palette';
import { usePalette } from '@/src/lib/theme/theme-context';

const CLOUD = 'q-9 0-9-7t9-7q2-9 12-8t10 8q8 0 8 7t-8 7z';

/** `transform` places the kite in a 140-unit square. `line` is its string and its scenery. */
const POSES = {
  flying: { transform: 'translate(80 54) rotate(16)', line: 'M80 54q-4 26-22 38t-26 36' },
  resting: {
    transform: 'translate(62 74) rotate(-14)',
    line: 'M14 119H126M62 74q22 8 30 30t18 12q8-6 0-9t-4 12',
  },
  searching: {
    transform: 'translate(56 58) rotate(-22)',
    line: 'M56 58q14 40-14 70M106 74a13 13 0 1 0 .1 0M115 97l12 13',
  },
  writing: {
    transform: 'translate(84 48) rotate(28)',
    line: 'M84 48q-10 34-42 44t-16 14q10-12 14 0t14 0t14 0t14 0M24 124H104',
  },
  drifting: {
    transform: 'translate(72 58) rotate(62)',
    line: `M72 58q6 24-8 36M56 104q-10 8-8 24M100 116${CLOUD}`,
  },
  tangled: {
    transform: 'translate(72 68) rotate(152)',
    line: 'M72 68q-34 4-44 26t12 20t2-14t-18 14t24 12',
  },
  celebrating: {
    transform: 'translate(70 56)',
    line: 'M70 56q14 40 0 56t-4 20M22 26l9 7M14 56h10M24 86l8-6M118 26l-9 7M126 56h-10M116 86l-8-6',
  },
};

export type KitePose = keyof typeof POSES;

export function Kite({ pose, size = 132 }: { pose: KitePose; size?: number }): ReactElement {
  const palette = usePalette();
  const { transform, line } = POSES[pose];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 140 140">
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={line} stroke={palette.muted} strokeWidth={1.8} />
          <G transform={transform} stroke={palette.text} strokeWidth={2.4}>
            <Path d={KITE_PATHS.leftSail} fill={palette['accent-soft']} />
            <Path d={KITE_PATHS.rightSail} fill={palette.accent} />
            <Path d={KITE_PATHS.bow} />
            <Path d={KITE_PATHS.tail} fill={KITE_TAIL_COLOR} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
