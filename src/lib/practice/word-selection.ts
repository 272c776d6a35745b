import { listVocabWords } from '@/src/lib/data/vocabulary';
import type { DeckCard, PracticeWord } from './deck';
import { haveSharedMeaning } from './meanings';
import { iterateShuffled, type Random } from './random';
import { isDue } from './schedule';

export const QUESTION_COUNT = 10;
export const MIN_GAME_WORD_COUNT = 4;
/** The rest of a game is drawn from the whole deck, so that a replay differs. */
const PRIORITY_WORD_COUNT = 5;

/** Yields each word of `deck` once: some due words, then the others in random order. */
export function* iterateGameWords(
  deck: DeckCard[],
  today: string,
  random: Random,
): Generator<PracticeWord> {
  const priorityCards: DeckCard[] = [];
  for (const card of iterateShuffled(
    deck.filter((other) => isDue(other, today)),
    random,
  )) {
    if (priorityCards.length === PRIORITY_WORD_COUNT) break;
    priorityCards.push(card);
    yield card.word;
  }
  for (const card of iterateShuffled(deck, random)) {
    if (!priorityCards.includes(card)) yield card.word;
  }
}

/** Yields the learner's own words first, since an unfamiliar distractor is easy to rule out. */
export function* iterateDistractors(deck: DeckCard[], random: Random): Generator<PracticeWord> {
  for (const { word } of iterateShuffled(deck, random)) yield word;
  yield* iterateShuffled(listVocabWords(), random);
}

/**
 * Returns `words` extended from `candidates` to at most `count` words that have one part of speech
 * and no meaning in common. `isAllowed` is a further condition on a candidate.
 */
export function extendWordGroup(
  words: PracticeWord[],
  candidates: Iterable<PracticeWord>,
  count: number,
  isAllowed: (candidate: PracticeWord, group: PracticeWord[]) => boolean,
): PracticeWord[] {
  const group = [...words];
  for (const candidate of candidates) {
    if (group.length >= count) break;
    const isDistinct = group.every(
      ({ english, pos }) => pos === candidate.pos && !haveSharedMeaning(english, candidate.english),
    );
    if (isDistinct && isAllowed(candidate, group)) group.push(candidate);
  }
  return group;
}

/** Returns up to `QUESTION_COUNT` questions. `createQuestion` returns undefined to skip a word. */
export function collectQuestions<Question>(
  words: Iterable<PracticeWord>,
  createQuestion: (word: PracticeWord) => Question | undefined,
): Question[] {
  const questions: Question[] = [];
  for (const word of words) {
    const question = createQuestion(word);
    if (question !== undefined) questions.push(question);
    if (questions.length === QUESTION_COUNT) break;
  }
  return questions;
}
