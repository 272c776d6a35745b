import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_500Medium } from '@expo-google-fonts/noto-sans-gujarati/500Medium';
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: NotoSansGujarati_400Regular,
  [FONT_FAMILIES.medium]: NotoSansGujarati_500Medium,
  [FONT_FAMILIES.semibold]: NotoSansGujarati_600SemiBold,
  [FONT_FAMILIES.bold]: NotoSansGujarati_700Bold,
};
