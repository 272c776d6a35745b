import type { DeckCard, PracticeWord } from './deck';
import { isAmbiguousWhenSpoken } from './meanings';
import { shuffleItems, type Random } from './random';
import {
  collectQuestions,
  extendWordGroup,
  iterateDistractors,
  iterateGameWords,
} from './word-selection';

const OPTION_COUNT = 4;

/** The learner hears `word` and chooses its Gujarati meaning. */
export interface ListeningQuestion {
  word: PracticeWord;
  /** Includes `word`. */
  options: PracticeWord[];
}

export function createListeningQuestions(
  deck: DeckCard[],
  today: string,
  random: Random,
): ListeningQuestion[] {
  return collectQuestions(iterateGameWords(deck, today, random), (word) => {
    const options = extendWordGroup(
      [word],
      iterateDistractors(deck, random),
      OPTION_COUNT,
      (candidate) => !isAmbiguousWhenSpoken(word.english, candidate.english),
    );
    return options.length > 1 ? { word, options: shuffleItems(options, random) } : undefined;
  });
}
