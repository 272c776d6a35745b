import type { ReactElement } from 'react';
import type { ColorName } from '@/src/lib/theme/palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'on-accent' },
  secondary: { background: 'bg-accent-soft', color: 'accent' },
  text: { background: '', color: 'accent' },
  danger: { background: 'bg-danger', color: 'surface' },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPill?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPill = false,
  disabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const background = disabled && variant !== 'text' ? 'bg-border' : VARIANTS[variant].background;
  const color = disabled ? 'muted' : VARIANTS[variant].color;
  const shape = isPill ? 'min-h-14 rounded-full' : 'min-h-12 rounded-xl';
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 px-4 py-2 ${shape} ${background} ${className}`}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText weight="semibold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
