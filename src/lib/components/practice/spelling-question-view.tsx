import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import {
  EMPTY_SLOT,
  fillSlots,
  isSpellingCorrect,
  type SpellingQuestion,
} from '@/src/lib/practice/spelling-questions';
import { AppText } from '../app-text';
import { Button } from '../button';
import { Card } from '../card';
import { IconButton } from '../icon-button';
import { DisplayText } from '../learn/display-text';
import { SpeakButton } from '../speak-button';
import { Touchable } from '../touchable';
import { FeedbackPanel } from './feedback-panel';
import type { QuestionProps } from './game-session';
import { Motion } from './motion';
import { QuestionBody } from './question-body';

/** The slots of a word share the width of a card, so they cannot follow a large system font. */
const MAX_SLOT_SCALE = 1.1;
const MAX_LARGE_SLOT_COUNT = 9;

function AnswerSlots({ text, label }: { text: string; label: string }): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={label}
      className="flex-row flex-wrap justify-center gap-x-5 gap-y-1"
    >
      {text.split(' ').map((part, partIndex) => (
        <View key={partIndex} className="max-w-full flex-row gap-1">
          {[...part].map((character, index) => (
            <View
              key={index}
              className={`w-7 shrink items-center border-b-2 ${character === EMPTY_SLOT ? 'border-muted' : 'border-accent'}`}
            >
              <AppText
                variant={part.length > MAX_LARGE_SLOT_COUNT ? 'heading' : 'title'}
                weight="semibold"
                maxFontSizeMultiplier={MAX_SLOT_SCALE}
              >
                {character === EMPTY_SLOT ? '\u00a0' : character}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function LetterTile({
  letter,
  isUsed,
  onPress,
}: {
  letter: string;
  isUsed: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      accessibilityLabel={letter}
      disabled={isUsed}
      onPress={onPress}
      className={`min-h-12 min-w-12 items-center justify-center rounded-xl border-2 ${isUsed ? 'border-border bg-background' : 'border-accent-soft bg-accent-soft'}`}
    >
      {!isUsed && (
        <AppText variant="title" weight="semibold" color="accent">
          {letter}
        </AppText>
      )}
    </Touchable>
  );
}

export function SpellingQuestionView({
  question,
  onAnswer,
  onContinue,
}: QuestionProps<SpellingQuestion>): ReactElement {
  const { t } = useTranslation();
  const { word, letters } = question;
  const [usedIndices, setUsedIndices] = useState<number[]>([]);
  const [isCorrect, setIsCorrect] = useState<boolean | null>(null);
  const enteredLetters = usedIndices.map((index) => letters[index] ?? '');
  const prompt = t('practice.spell.prompt');
  const answerLabel = t('practice.spell.answer', {
    enteredCount: enteredLetters.length,
    totalCount: letters.length,
    letters: enteredLetters.join(', '),
  });
  useAnnouncement(enteredLetters.length > 0 ? answerLabel : `${prompt}: ${word.gujarati}`);

  function submitAnswer(isAnswerCorrect: boolean): void {
    setIsCorrect(isAnswerCorrect);
    onAnswer({ word, isCorrect: isAnswerCorrect });
  }

  return (
    <>
      <QuestionBody prompt={prompt}>
        <Card className="grow items-center justify-center gap-3">
          <DisplayText
            text={word.gujarati}
            scale={1.4}
            weight="medium"
            color="accent"
            className="text-center"
          />
          <SpeakButton text={word.english} variant="soft" />
          <Motion
            effect={isCorrect === false ? 'shake' : undefined}
            style={{ alignSelf: 'stretch' }}
          >
            <AnswerSlots text={fillSlots(word, enteredLetters)} label={answerLabel} />
          </Motion>
        </Card>
        {isCorrect === null && (
          <View className="flex-row flex-wrap justify-center gap-2 py-2">
            {letters.map((letter, index) => (
              <LetterTile
                key={index}
                letter={letter}
                isUsed={usedIndices.includes(index)}
                onPress={() => setUsedIndices((indices) => [...new Set([...indices, index])])}
              />
            ))}
          </View>
        )}
      </QuestionBody>
      {isCorrect === null ? (
        <View className="flex-row items-center gap-2 px-3 pb-3">
          <Button
            variant="text"
            label={t('practice.spell.skip')}
            onPress={() => submitAnswer(false)}
          />
          <Button
            label={t('practice.spell.check')}
            className="flex-1"
            disabled={enteredLetters.length < letters.length}
            onPress={() => submitAnswer(isSpellingCorrect(word, enteredLetters))}
          />
          <IconButton
            icon="backspace-outline"
            variant="surface"
            label={t('practice.spell.removeLetter')}
            disabled={enteredLetters.length === 0}
            onPress={() => setUsedIndices((indices) => indices.slice(0, -1))}
          />
        </View>
      ) : (
        <FeedbackPanel isCorrect={isCorrect} detail={word.english} onContinue={onContinue} />
      )}
    </>
  );
}
