import { vars } from 'nativewind';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from '@/src/lib/theme/palette';
import { ColorSchemeContext } from '@/src/lib/theme/theme-context';

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color])),
  );
}

const VARIABLES_BY_SCHEME = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** Applies a colour scheme to classes and to `usePalette`. Without `scheme`, it repeats the outer one. */
export function ThemeScope({
  scheme,
  children,
}: PropsWithChildren<{ scheme?: ColorScheme }>): ReactElement {
  const outerScheme = use(ColorSchemeContext);
  const activeScheme = scheme ?? outerScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View className="flex-1" style={VARIABLES_BY_SCHEME[activeScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
