import type { ReactElement } from 'react';
import type { ColorName } from '@/src/lib/theme/palette';
import { AppText, ContentText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  surface: { background: 'bg-surface', color: 'text' },
  accent: { background: 'bg-accent', color: 'on-accent' },
  soft: { background: 'bg-accent-soft', color: 'accent' },
  warning: { background: 'bg-warning-soft', color: 'warning' },
  synonym: { background: 'bg-synonym-soft', color: 'synonym' },
  antonym: { background: 'bg-antonym-soft', color: 'antonym' },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isSelected?: boolean;
  /** The label follows the text size setting. */
  isContent?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  variant = 'surface',
  isSelected,
  isContent = false,
}: ChipProps): ReactElement {
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      hitSlop={6}
      onPress={onPress}
      className={`min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1 ${background}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      {isContent ? (
        <ContentText scale={0.83} color={color} className="shrink">
          {label}
        </ContentText>
      ) : (
        <AppText variant="small" color={color} className="shrink">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
