import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/common/text/detect-language';
import { ENGLISH_MESSAGES } from '@/locales/en';
import { GUJARATI_MESSAGES } from '@/locales/gu';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}

/** Each language is named in its own script, whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', gu: 'ગુજરાતી' };

/** Returns the first of the device's preferred languages that the app has. */
export function chooseSystemLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'gu') ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: ENGLISH_MESSAGES }, gu: { translation: GUJARATI_MESSAGES } },
    initAsync: false,
    // React Native renders text as text, so HTML escaping would only corrupt it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
