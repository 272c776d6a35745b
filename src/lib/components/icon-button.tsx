import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import type { ColorName } from '@/src/lib/theme/palette';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  plain: { className: 'h-12 w-12', color: 'icon' },
  soft: { className: 'h-14 w-14 bg-accent-soft', color: 'accent' },
  surface: { className: 'h-12 w-12 bg-surface', color: 'accent' },
  filled: { className: 'h-14 w-14 bg-accent', color: 'on-accent' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = VARIANTS[variant].color,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  const opacity = props.disabled ? 'opacity-40' : '';
  return (
    <Touchable
      accessibilityLabel={label}
      className={`items-center justify-center rounded-full ${VARIANTS[variant].className} ${opacity} ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
