import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useSetting } from '@/src/lib/hooks/use-settings';
import type { ColorName } from '@/src/lib/theme/palette';
import { usePalette } from '@/src/lib/theme/theme-context';
import { createTextStyle, type FontWeight } from '@/src/lib/theme/typography';

const VARIANTS = {
  title: { size: 24, weight: 'bold' },
  heading: { size: 19, weight: 'semibold' },
  body: { size: 16, weight: 'regular' },
  small: { size: 14, weight: 'regular' },
  label: { size: 14, weight: 'semibold' },
  caption: { size: 13, weight: 'regular' },
} as const;

const MIN_CONTENT_FONT_SIZE = 13;

/** The bundled font has no italic, and iOS does not slant a font, so italics use the system's. */
const ITALIC_STYLE: TextStyle = { fontFamily: undefined, fontStyle: 'italic' };

interface BaseTextProps extends TextProps {
  color?: ColorName;
  weight?: FontWeight;
  isItalic?: boolean;
}

function SizedText({
  size,
  color = 'text',
  weight,
  isItalic = false,
  style,
  ...textProps
}: BaseTextProps & { size: number }): ReactElement {
  const palette = usePalette();
  const fontStyle = { ...createTextStyle(size, weight), ...(isItalic && ITALIC_STYLE) };
  return <Text {...textProps} style={[fontStyle, { color: palette[color] }, style]} />;
}

/** Interface text: titles, labels and messages. */
export function AppText({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  ...props
}: BaseTextProps & { variant?: keyof typeof VARIANTS }): ReactElement {
  return <SizedText size={VARIANTS[variant].size} weight={weight} {...props} />;
}

/** Returns the user's text size multiplied by `scale`. */
export function useContentFontSize(scale = 1): number {
  return Math.max(MIN_CONTENT_FONT_SIZE, Math.round(useSetting('textSize') * scale));
}

/** Text that follows the text size setting: translations, dictionary entries and notes. */
export function ContentText({ scale, ...props }: BaseTextProps & { scale?: number }): ReactElement {
  return <SizedText size={useContentFontSize(scale)} {...props} />;
}
