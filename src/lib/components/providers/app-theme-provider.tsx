import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '@/src/lib/hooks/use-settings';
import { PALETTES } from '@/src/lib/theme/palette';
import { ThemeScope } from '../theme-scope';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { background } = PALETTES[scheme];

  // This sets the native appearance, which the keyboard and the system pickers follow.
  useEffect(() => colorScheme.set(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme, background]);

  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeScope>
  );
}
