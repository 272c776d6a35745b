import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { useKeyboardHeight } from '@/src/lib/hooks/use-keyboard-height';
import { useSpeech } from '@/src/lib/hooks/use-speech';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const TABS = [
  { routeName: 'index', titleKey: 'tabs.translate', icon: 'translate' },
  { routeName: 'dictionary', titleKey: 'tabs.dictionary', icon: 'book-open-variant' },
  { routeName: 'learn', titleKey: 'tabs.learn', icon: 'school' },
  { routeName: 'notes', titleKey: 'tabs.notes', icon: 'note-text' },
  { routeName: 'settings', titleKey: 'tabs.settings', icon: 'cog' },
] as const;

/** Five labels share the width of the screen, so they cannot follow a large system font fully. */
const MAX_LABEL_SCALE = 1.15;

/** iOS has a trait for the "tabbar" role only, which Android does not accept. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { speakingText, stop } = useSpeech();
  if (useKeyboardHeight() > 0) return null;

  /** A tab stays mounted when it is left, so its speech would continue with Stop out of sight. */
  function selectTab(routeName: string): void {
    if (speakingText !== null) stop();
    navigation.navigate(routeName);
  }

  return (
    <View {...ROLE_PROPS} className="flex-row bg-surface" style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ routeName, titleKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={t(titleKey)}
            onPress={() => selectTab(routeName)}
            className="min-h-14 flex-1 items-center pb-1 pt-2"
          >
            <Icon name={icon} size={26} color={color} />
            <AppText
              color={color}
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={{ fontSize: 12, lineHeight: 19 }}
            >
              {t(titleKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
