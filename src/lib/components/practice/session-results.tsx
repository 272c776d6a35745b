import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import type { Answer } from '@/src/lib/hooks/use-practice-session';
import { getWordKey, type PracticeWord } from '@/src/lib/practice/deck';
import { AppText, ContentText } from '../app-text';
import { Button } from '../button';
import { RowGroup } from '../card';
import { Kite } from '../kite';
import { openWord, navigateBack } from '../navigation';
import { StackHeader } from '../screen-header';
import { ScrollBody } from '../scroll-body';
import { SectionHeader } from '../section-header';
import { SpeakButton } from '../speak-button';
import { Touchable } from '../touchable';
import { Motion } from './motion';
import { StreakCard } from './streak-card';

const GOOD_SCORE_RATIO = 0.6;

function getScoreLevel(scoreRatio: number): 'perfect' | 'good' | 'low' {
  if (scoreRatio === 1) return 'perfect';
  return scoreRatio >= GOOD_SCORE_RATIO ? 'good' : 'low';
}

function MissedWordRow({ word }: { word: PracticeWord }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        accessibilityHint={t('learn.openWord')}
        onPress={() => openWord(word.english)}
        className="flex-1 py-2.5 pl-4"
      >
        <ContentText scale={0.94} weight="semibold">
          {word.english}
        </ContentText>
        <ContentText scale={0.86} color="muted">
          {word.gujarati}
        </ContentText>
      </Touchable>
      <SpeakButton text={word.english} label={`${t('common.speak')}: ${word.english}`} />
    </View>
  );
}

interface SessionResultsProps {
  title: string;
  answers: Answer[];
  /** Says when the missed words come back. */
  missedNote: string;
  restart?: { label: string; onPress(): void };
}

export function SessionResults({
  title,
  answers,
  missedNote,
  restart,
}: SessionResultsProps): ReactElement {
  const { t } = useTranslation();
  const missedWords = answers.filter(({ isCorrect }) => !isCorrect).map(({ word }) => word);
  const correctCount = answers.length - missedWords.length;
  const heading = t(`practice.results.${getScoreLevel(correctCount / answers.length)}`);
  const score = t('practice.results.score', { correctCount, totalCount: answers.length });
  useAnnouncement(`${heading} ${score}`);

  return (
    <>
      <StackHeader title={title} />
      <ScrollBody>
        <View className="grow items-center justify-center pb-2">
          <Motion effect="grow">
            <Kite pose="celebrating" />
          </Motion>
          <AppText role="heading" variant="title">
            {heading}
          </AppText>
          <AppText color="muted">{score}</AppText>
        </View>
        <StreakCard />
        {missedWords.length > 0 && (
          <>
            <View>
              <SectionHeader title={t('practice.results.missed')} />
              <AppText variant="small" color="muted" className="px-1">
                {missedNote}
              </AppText>
            </View>
            <RowGroup>
              {missedWords.map((word) => (
                <MissedWordRow key={getWordKey(word)} word={word} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
      <View className="flex-row gap-2.5 px-3 pb-3 pt-2">
        {restart && <Button variant="secondary" className="flex-1" {...restart} />}
        <Button label={t('common.done')} className="flex-1" onPress={navigateBack} />
      </View>
    </>
  );
}
