import { listVocabWords } from '@/src/lib/data/vocabulary';
import { getEntrySummaries } from '@/src/lib/dictionary';
import { createLearnProgress } from '@/test/support/learn-records';
import { createFavorite } from '@/test/support/records';
import { listPracticeWords } from './deck';

const [WORD] = listVocabWords();

test('a word that is both learned and a favourite is practised once', () => {
  expect(listPracticeWords(createLearnProgress([WORD]), [createFavorite(WORD.english)])).toEqual([
    WORD,
  ]);
});

test('a favourite outside the vocabulary takes its first dictionary meaning', () => {
  const [{ pos, gujaratiMeanings }] = getEntrySummaries('hypothesis');
  expect(listPracticeWords([], [createFavorite('hypothesis')])).toEqual([
    { english: 'hypothesis', pos, gujarati: gujaratiMeanings[0] },
  ]);
});

test('unmarked words, unknown ids and removed entries are left out', () => {
  const learnProgress = [
    { vocabWordId: WORD.id, learned: false, learnedAt: null },
    ...createLearnProgress([{ id: -1 }]),
  ];
  expect(listPracticeWords(learnProgress, [createFavorite('xqzvkw')])).toEqual([]);
});
