import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/src/lib/hooks/use-today';
import { getWordOfTheDay } from '@/src/lib/practice/word-of-the-day';
import { AppText, ContentText } from '../app-text';
import { openWord } from '../navigation';
import { SpeakButton } from '../speak-button';
import { Touchable } from '../touchable';
import { DisplayText } from './display-text';

/** The card's gutters and padding, and the Speak button. */
const HEADWORD_INSET = 112;

export function WordOfTheDayCard(): ReactElement {
  const { t } = useTranslation();
  const { english, gujarati, example } = getWordOfTheDay(useToday());
  return (
    <View>
      <Touchable
        accessibilityHint={t('learn.openWord')}
        onPress={() => openWord(english)}
        className="gap-1 rounded-xl bg-accent px-4 py-3.5"
      >
        <View className="pr-14">
          <AppText variant="caption" weight="semibold" color="on-accent">
            {t('learn.wordOfTheDay')}
          </AppText>
          <DisplayText
            text={english}
            scale={1.55}
            horizontalInset={HEADWORD_INSET}
            weight="bold"
            color="on-accent"
          />
          <ContentText scale={1.1} color="on-accent">
            {gujarati}
          </ContentText>
        </View>
        <ContentText scale={0.89} color="on-accent">
          {example}
        </ContentText>
      </Touchable>
      {/* A sibling, because a screen reader cannot reach a button inside a button. */}
      <View className="absolute right-4 top-10">
        <SpeakButton text={english} variant="surface" />
      </View>
    </View>
  );
}
