import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '@/src/lib/theme/palette';
import { Icon, type IconName } from '../icon';
import { DisplayText } from '../learn/display-text';
import { Touchable } from '../touchable';
import { Motion, type MotionEffect } from './motion';

export type OptionState = 'idle' | 'selected' | 'correct' | 'incorrect';

interface Appearance {
  className: string;
  color: ColorName;
  icon?: IconName;
  effect?: MotionEffect;
}

const APPEARANCES: Record<OptionState, Appearance> = {
  idle: { className: 'border-surface bg-surface', color: 'text' },
  selected: { className: 'border-accent bg-accent-soft', color: 'accent' },
  correct: {
    className: 'border-synonym bg-synonym-soft',
    color: 'synonym',
    icon: 'check-circle',
    effect: 'pulse',
  },
  incorrect: {
    className: 'border-antonym bg-antonym-soft',
    color: 'antonym',
    icon: 'close-circle',
    effect: 'shake',
  },
};

interface OptionTileProps {
  text: string;
  state: OptionState;
  disabled: boolean;
  /** The part of the window's width, in dp, that the text cannot use. */
  horizontalInset?: number;
  onPress(): void;
}

export function OptionTile({
  text,
  state,
  disabled,
  horizontalInset,
  onPress,
}: OptionTileProps): ReactElement {
  const { t } = useTranslation();
  const { className, color, icon, effect } = APPEARANCES[state];
  const isJudged = state === 'correct' || state === 'incorrect';
  return (
    <Motion effect={effect}>
      <Touchable
        accessibilityLabel={isJudged ? `${text}, ${t(`practice.${state}`)}` : text}
        aria-selected={state === 'selected'}
        disabled={disabled}
        onPress={onPress}
        className={`min-h-16 justify-center rounded-xl border-2 px-2 py-2 ${className}`}
      >
        <DisplayText
          text={text}
          scale={1}
          horizontalInset={horizontalInset}
          weight="medium"
          color={color}
          className="text-center"
        />
      </Touchable>
      {icon && (
        <View className="absolute -right-1 -top-1 rounded-full bg-background">
          <Icon name={icon} size={22} color={color} />
        </View>
      )}
    </Motion>
  );
}
