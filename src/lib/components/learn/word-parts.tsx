import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import type { PracticeWord } from '@/src/lib/practice/deck';
import { ContentText } from '../app-text';
import { RomanizedText } from '../romanized-text';
import { DisplayText } from './display-text';

interface WordPartProps {
  word: PracticeWord;
}

export function EnglishWord({ word }: WordPartProps): ReactElement {
  const { pronunciation, gujarati } = word;
  // The pronunciation of a loanword would only repeat its meaning.
  const hasPronunciation =
    pronunciation !== undefined && createSpellingKey(pronunciation) !== createSpellingKey(gujarati);
  return (
    <View accessible className="items-center">
      <DisplayText text={word.english} scale={2} weight="bold" className="text-center" />
      {hasPronunciation && (
        <ContentText scale={0.83} color="muted" className="text-center">
          {pronunciation}
        </ContentText>
      )}
    </View>
  );
}

export function GujaratiMeaning({ word }: WordPartProps): ReactElement {
  return (
    <View accessible className="items-center">
      <DisplayText
        text={word.gujarati}
        scale={1.65}
        weight="medium"
        color="accent"
        className="text-center"
      />
      {word.transliteration === undefined ? (
        <RomanizedText text={word.gujarati} scale={0.83} className="text-center" />
      ) : (
        <ContentText scale={0.83} color="muted" className="text-center">
          {word.transliteration}
        </ContentText>
      )}
    </View>
  );
}

export function WordExample({ word }: WordPartProps): ReactElement | null {
  if (word.example === undefined) return null;
  return (
    <View accessible className="items-center gap-0.5">
      <ContentText className="text-center">{word.example}</ContentText>
      {word.gujaratiExample !== undefined && (
        <ContentText scale={0.94} color="muted" className="text-center">
          {word.gujaratiExample}
        </ContentText>
      )}
    </View>
  );
}
