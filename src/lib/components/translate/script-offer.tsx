import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDirectionFrom, getSourceLanguage } from '@/common/api/direction';
import type { Language } from '@/common/text/detect-language';
import type { TranslateSession } from '@/src/lib/hooks/use-translate-session';
import { isRomanizedGujarati } from '@/src/lib/transliteration/detect-romanized';
import { Chip } from '../chip';

/** The start of an English word can look Gujarati, so one word is not enough in English mode. */
const MIN_ROMANIZED_WORD_COUNTS: Record<Language, number> = { en: 2, gu: 1 };

interface ScriptOfferProps {
  session: TranslateSession;
  /** The language whose script the input is in. */
  inputLanguage: Language;
  onConvert(): void;
}

/** Offers to convert romanised Gujarati, or else to translate from the input's language. */
export function ScriptOffer({
  session,
  inputLanguage,
  onConvert,
}: ScriptOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { input } = session;
  const sourceLanguage = getSourceLanguage(session.direction);
  const isRomanized = useMemo(
    () =>
      inputLanguage === 'en' &&
      isRomanizedGujarati(input, MIN_ROMANIZED_WORD_COUNTS[sourceLanguage]),
    [input, inputLanguage, sourceLanguage],
  );
  if (!isRomanized && inputLanguage === sourceLanguage) return null;

  return (
    <View className="flex-row px-3 py-1">
      {isRomanized ? (
        <Chip variant="soft" icon="auto-fix" label={t('keyboard.convert')} onPress={onConvert} />
      ) : (
        <Chip
          variant="soft"
          icon="swap-horizontal"
          label={t(`translate.switchTo.${inputLanguage}`)}
          onPress={() => session.setDirection(getDirectionFrom(inputLanguage))}
        />
      )}
    </View>
  );
}
