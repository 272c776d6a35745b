import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ScrollView } from 'react-native';
import { countDaysBetween } from '@/src/lib/data/local-date';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { useServices } from '@/src/lib/hooks/use-services';
import { addWordDetails } from '@/src/lib/practice/deck';
import { GRADES, scheduleReview, type Flashcard, type Grade } from '@/src/lib/practice/schedule';
import type { ColorName } from '@/src/lib/theme/palette';
import { AppText } from '../app-text';
import { Button } from '../button';
import { Divider } from '../card';
import { PartOfSpeechLabel } from '../dictionary/part-of-speech-label';
import { EnglishWord, GujaratiMeaning, WordExample } from '../learn/word-parts';
import { SpeakButton } from '../speak-button';
import { Touchable } from '../touchable';
import { Motion } from './motion';
import { QuestionBody } from './question-body';

const GRADE_APPEARANCES: Record<Grade, { background: string; color: ColorName }> = {
  forgot: { background: 'bg-antonym-soft', color: 'antonym' },
  knew: { background: 'bg-accent', color: 'on-accent' },
  easy: { background: 'bg-synonym-soft', color: 'synonym' },
};

interface FlashcardViewProps {
  flashcard: Flashcard;
  /** The word was forgotten earlier in the session, so this grade does not change its schedule. */
  isRepeat: boolean;
  onGrade(grade: Grade): void;
}

function GradeButtons({ flashcard, isRepeat, onGrade }: FlashcardViewProps): ReactElement[] {
  const { t } = useTranslation();
  const { clock } = useServices();

  function describeInterval(grade: Grade): string {
    if (grade === 'forgot') return t('practice.review.repeat');
    const { reviewDate, dueDate } = scheduleReview(
      flashcard,
      isRepeat ? 'forgot' : grade,
      clock.getCurrentTime(),
    );
    return t('practice.review.interval', { count: countDaysBetween(reviewDate, dueDate) });
  }

  return GRADES.filter((grade) => !isRepeat || grade !== 'easy').map((grade) => {
    const { background, color } = GRADE_APPEARANCES[grade];
    const [label, interval] = [t(`practice.review.grades.${grade}`), describeInterval(grade)];
    return (
      <Touchable
        key={grade}
        accessibilityLabel={`${label}, ${interval}`}
        onPress={() => onGrade(grade)}
        className={`flex-1 justify-center rounded-xl px-1 py-1.5 ${background}`}
      >
        <AppText weight="semibold" color={color} className="text-center">
          {label}
        </AppText>
        <AppText variant="caption" color={color} className="text-center">
          {interval}
        </AppText>
      </Touchable>
    );
  });
}

export function FlashcardView(props: FlashcardViewProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = props.flashcard;
  const [word] = useState(() => addWordDetails(props.flashcard.word));
  const [isRevealed, setIsRevealed] = useState(false);
  const bodyRef = useRef<ScrollView>(null);
  const isEnglishFirst = direction === 'en-gu';
  const prompt = t(`practice.review.prompt.${direction}`);
  const [frontText, backText] = isEnglishFirst
    ? [word.english, word.gujarati]
    : [word.gujarati, word.english];
  useAnnouncement(isRevealed ? backText : `${prompt} ${frontText}`);

  const englishSide = (
    <View className="items-center gap-2">
      <EnglishWord word={word} />
      <SpeakButton text={word.english} variant="soft" />
    </View>
  );
  const gujaratiSide = <GujaratiMeaning word={word} />;

  return (
    <>
      <QuestionBody ref={bodyRef} prompt={prompt}>
        <Pressable
          accessible={false}
          onPress={() => setIsRevealed(true)}
          className="grow justify-center gap-4 rounded-xl bg-surface p-4"
        >
          <View className="items-center">
            <PartOfSpeechLabel pos={word.pos} />
            {isEnglishFirst ? englishSide : gujaratiSide}
          </View>
          {isRevealed && (
            // With large text, the answer can start below the visible part of the card.
            <View
              onLayout={({ nativeEvent }) => bodyRef.current?.scrollTo({ y: nativeEvent.layout.y })}
            >
              <Motion effect="rise" style={{ gap: 16 }}>
                <Divider />
                {isEnglishFirst ? gujaratiSide : englishSide}
                <WordExample word={word} />
              </Motion>
            </View>
          )}
        </Pressable>
      </QuestionBody>
      <View className="min-h-[72px] flex-row gap-2 px-3 pb-3">
        {isRevealed ? (
          <GradeButtons {...props} />
        ) : (
          <Button
            label={t('practice.review.showAnswer')}
            className="flex-1"
            onPress={() => setIsRevealed(true)}
          />
        )}
      </View>
    </>
  );
}
