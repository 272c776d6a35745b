import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THEMES } from '@/src/lib/data/settings';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { AppText } from '../app-text';
import { Touchable } from '../touchable';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('settings.theme')}
      className="mx-4 my-3 flex-row rounded-xl bg-background p-[3px]"
    >
      {THEMES.map((theme) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => updateSettings({ theme })}
            className={`min-h-10 flex-1 items-center justify-center rounded-[9px] ${isSelected ? 'bg-accent' : 'bg-background'}`}
          >
            <AppText
              color={isSelected ? 'on-accent' : 'text'}
              weight={isSelected ? 'semibold' : 'regular'}
            >
              {t(`settings.themes.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
