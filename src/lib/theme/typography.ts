import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'NotoSansGujarati_400Regular',
  medium: 'NotoSansGujarati_500Medium',
  semibold: 'NotoSansGujarati_600SemiBold',
  bold: 'NotoSansGujarati_700Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

/** A smaller ratio clips Gujarati vowel signs. */
const LINE_HEIGHT_RATIO = 1.55;

export function createTextStyle(fontSize: number, weight: FontWeight = 'regular'): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}
