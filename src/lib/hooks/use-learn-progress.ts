import { useMemo } from 'react';
import { addActivity } from '@/src/lib/data/daily-activity';
import { learnProgressCollection } from '@/src/lib/data/learn-progress';
import { formatLocalDate } from '@/src/lib/data/local-date';
import { upsertRecord } from '@/src/lib/data/upsert-record';
import type { VocabWord } from '@/src/lib/data/vocabulary-format';
import { listLearnedWords } from '@/src/lib/practice/deck';
import { useServices } from './use-services';
import { useCollection, useUserData } from './use-user-data';

export function useLearnedWords(): Set<VocabWord> {
  const learnProgress = useCollection('learnProgress');
  return useMemo(() => new Set(listLearnedWords(learnProgress)), [learnProgress]);
}

export function useToggleLearned(): (word: VocabWord) => void {
  const { clock, haptics } = useServices();
  const userData = useUserData();

  function addLearnedCount(date: string, learnedCount: number): void {
    void userData.update('dailyActivity', (records) =>
      addActivity(records, date, { learnedCount }),
    );
  }

  return ({ id }) => {
    const time = clock.getCurrentTime();
    const today = formatLocalDate(time);
    const previous = userData
      .getRecords('learnProgress')
      .find(({ vocabWordId }) => vocabWordId === id);
    const learned = !previous?.learned;
    const progress = { vocabWordId: id, learned, learnedAt: learned ? time.toISOString() : null };
    haptics.playImpact();
    void userData.update('learnProgress', (records) =>
      upsertRecord(learnProgressCollection, records, progress),
    );
    // Unmarking takes back only today's count, so that it cannot break a streak already earned.
    if (learned) addLearnedCount(today, 1);
    else if (previous?.learnedAt && formatLocalDate(new Date(previous.learnedAt)) === today) {
      addLearnedCount(today, -1);
    }
  };
}
