import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeech } from '@/src/lib/hooks/use-speech';
import { getWordKey, type PracticeWord } from '@/src/lib/practice/deck';
import type { ListeningQuestion } from '@/src/lib/practice/listening-questions';
import { AppText } from '../app-text';
import { Card } from '../card';
import { SpeakButton } from '../speak-button';
import { FeedbackPanel } from './feedback-panel';
import type { QuestionProps } from './game-session';
import { OptionTile, type OptionState } from './option-tile';
import { QuestionBody } from './question-body';

export function ListeningQuestionView({
  question,
  onAnswer,
  onContinue,
}: QuestionProps<ListeningQuestion>): ReactElement {
  const { t } = useTranslation();
  const { word, options } = question;
  const { speak } = useSpeech();
  const [chosenOption, setChosenOption] = useState<PracticeWord | null>(null);
  const speakWord = useEffectEvent(() => speak(word.english));
  useEffect(() => speakWord(), []);

  function chooseOption(option: PracticeWord): void {
    setChosenOption(option);
    onAnswer({ word, isCorrect: option === word });
  }

  function getOptionState(option: PracticeWord): OptionState {
    if (chosenOption && option === word) return 'correct';
    return option === chosenOption ? 'incorrect' : 'idle';
  }

  return (
    <>
      <QuestionBody prompt={t('practice.listen.prompt')}>
        {/* The height limit leaves room for the feedback, so that the options do not move. */}
        <Card className="max-h-48 grow items-center justify-center gap-2">
          <SpeakButton text={word.english} label={t('practice.listen.replay')} variant="filled" />
          <AppText aria-hidden variant="small" color="muted">
            {t('practice.listen.replay')}
          </AppText>
        </Card>
        {options.map((option) => (
          <OptionTile
            key={getWordKey(option)}
            text={option.gujarati}
            state={getOptionState(option)}
            disabled={chosenOption !== null}
            onPress={() => chooseOption(option)}
          />
        ))}
      </QuestionBody>
      {chosenOption && (
        <FeedbackPanel
          isCorrect={chosenOption === word}
          detail={`${word.english}: ${word.gujarati}`}
          onContinue={onContinue}
        />
      )}
    </>
  );
}
