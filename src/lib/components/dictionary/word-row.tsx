import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { listTranslations, type WordMatch } from '@/src/lib/dictionary';
import { ContentText } from '../app-text';
import { Icon } from '../icon';
import { openWord } from '../navigation';
import { Touchable } from '../touchable';
import { PartOfSpeechLabel } from './part-of-speech-label';

const MAX_TRANSLATION_COUNT = 4;

interface WordRowProps extends PropsWithChildren {
  match: WordMatch;
  /** The typed prefix, shown in bold. */
  query?: string;
}

/** A word and its translations. `children` is a control that replaces the chevron. */
export function WordRow({ match, query = '', children }: WordRowProps): ReactElement {
  const { word, language, entries } = match;
  // A change of font inside a Gujarati word would break its conjuncts.
  const isHighlighted = language === 'en' && word.toLowerCase().startsWith(query.toLowerCase());
  const boldLength = isHighlighted && query !== '' ? query.length : word.length;
  const translations = listTranslations(match).slice(0, MAX_TRANSLATION_COUNT);

  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => openWord(word)}
        className="min-h-14 flex-1 flex-row items-center py-2.5 pl-4 pr-3"
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <ContentText scale={0.94} weight="semibold" className="shrink">
              {word.slice(0, boldLength)}
              <ContentText scale={0.94} weight="regular">
                {word.slice(boldLength)}
              </ContentText>
            </ContentText>
            {entries[0] && <PartOfSpeechLabel pos={entries[0].pos} />}
          </View>
          <ContentText scale={0.86} color="muted" numberOfLines={2}>
            {translations.join(', ')}
          </ContentText>
        </View>
        {children === undefined && <Icon name="chevron-right" />}
      </Touchable>
      {children}
    </View>
  );
}
