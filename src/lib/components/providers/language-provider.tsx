import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSetting } from '@/src/lib/hooks/use-settings';
import { chooseSystemLanguage, createI18n } from '@/src/lib/i18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const setting = useSetting('language');
  const languageCodes = useLocales().map((locale) => locale.languageCode);
  const language = setting === 'system' ? chooseSystemLanguage(languageCodes) : setting;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
