import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { VocabWord } from '@/src/lib/data/vocabulary-format';
import { FavoriteButton } from '../dictionary/favorite-button';
import { PartOfSpeechLabel } from '../dictionary/part-of-speech-label';
import { IconButton } from '../icon-button';
import { openWord } from '../navigation';
import { SpeakButton } from '../speak-button';
import { EnglishWord, GujaratiMeaning, WordExample } from './word-parts';

export function WordCard({ word }: { word: VocabWord }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 overflow-hidden rounded-xl bg-surface">
      <View className="flex-row items-center pl-4 pr-1 pt-1">
        <View className="flex-1">
          <PartOfSpeechLabel pos={word.pos} />
        </View>
        <IconButton
          icon="book-open-page-variant-outline"
          label={t('learn.viewInDictionary')}
          onPress={() => openWord(word.english)}
        />
        <FavoriteButton headword={word.english} />
      </View>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-4 px-4 pb-6">
        <EnglishWord word={word} />
        <GujaratiMeaning word={word} />
        <SpeakButton text={word.english} variant="soft" />
        <View className="items-center pt-2">
          <WordExample word={word} />
          <SpeakButton text={word.example} label={t('learn.speakExample')} color="muted" />
        </View>
      </ScrollView>
    </View>
  );
}
