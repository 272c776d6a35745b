import type { DeckCard, PracticeWord } from './deck';
import { areSynonyms } from './meanings';
import { shuffleItems, type Random } from './random';
import {
  extendWordGroup,
  iterateDistractors,
  iterateGameWords,
  QUESTION_COUNT,
} from './word-selection';

const MAX_PAIR_COUNT = 5;
const MIN_OPTION_COUNT = 4;

/** The learner pairs each English word with its Gujarati meaning. A board has one part of speech. */
export interface MatchingBoard {
  words: PracticeWord[];
  /** `words` in another order, with distractors if they are few. */
  options: PracticeWord[];
}

function isUnrelated(candidate: PracticeWord, group: PracticeWord[]): boolean {
  return !group.some(({ english }) => areSynonyms(english, candidate.english));
}

export function createMatchingBoards(
  deck: DeckCard[],
  today: string,
  random: Random,
): MatchingBoard[] {
  const boards: MatchingBoard[] = [];
  const usedWords = new Set<PracticeWord>();
  for (const firstWord of iterateGameWords(deck, today, random)) {
    if (usedWords.size === QUESTION_COUNT) break;
    if (usedWords.has(firstWord)) continue;
    const words = extendWordGroup(
      [firstWord],
      iterateGameWords(deck, today, random),
      Math.min(MAX_PAIR_COUNT, QUESTION_COUNT - usedWords.size),
      (candidate, group) => !usedWords.has(candidate) && isUnrelated(candidate, group),
    );
    const options = extendWordGroup(
      words,
      iterateDistractors(deck, random),
      MIN_OPTION_COUNT,
      isUnrelated,
    );
    if (options.length === 1) continue;
    for (const word of words) usedWords.add(word);
    boards.push({ words, options: shuffleItems(options, random) });
  }
  return boards;
}
