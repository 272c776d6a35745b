import { getDayNumber } from '@/src/lib/data/local-date';
import { findVocabWord, listDailyWordIds } from '@/src/lib/data/vocabulary';
import type { VocabWord } from '@/src/lib/data/vocabulary-format';

/** Returns the word of a local `date`. A word recurs only after the whole cycle. */
export function getWordOfTheDay(date: string): VocabWord {
  const wordIds = listDailyWordIds();
  const word = findVocabWord(wordIds.at(getDayNumber(date) % wordIds.length) ?? -1);
  if (!word) throw new RangeError(`dailyWordIds has no word for date ${date}`);
  return word;
}
