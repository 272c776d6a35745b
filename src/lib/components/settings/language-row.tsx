import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_LANGUAGES, type Settings } from '@/src/lib/data/settings';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { LANGUAGE_NAMES } from '@/src/lib/i18n';
import { AppText } from '../app-text';
import { Dialog } from '../dialog';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { LinkRow } from './link-row';

/** The label is bilingual in both locales, so that a reader of either language finds it. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const names = { ...LANGUAGE_NAMES, system: t('settings.systemLanguage') };

  function selectLanguage(language: Settings['language']): void {
    setIsOpen(false);
    updateSettings({ language });
  }

  return (
    <>
      <LinkRow
        icon="web"
        label={t('settings.language')}
        value={names[selectedLanguage]}
        onPress={() => setIsOpen(true)}
      />
      <Dialog isOpen={isOpen} title={t('settings.language')} onClose={() => setIsOpen(false)}>
        {APP_LANGUAGES.map((language) => {
          const isSelected = language === selectedLanguage;
          return (
            <Touchable
              key={language}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectLanguage(language)}
              className="min-h-12 flex-row items-center gap-3.5 rounded-xl"
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'icon'}
              />
              <AppText>{names[language]}</AppText>
            </Touchable>
          );
        })}
      </Dialog>
    </>
  );
}
