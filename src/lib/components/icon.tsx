import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/src/lib/theme/palette';
import { usePalette } from '@/src/lib/theme/theme-context';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the screen-reader label. */
export function Icon({ name, size = 24, color = 'icon' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
