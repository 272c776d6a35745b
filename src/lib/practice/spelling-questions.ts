import { listSpellingVariants } from '@/common/english/spelling-variants';
import type { DeckCard, PracticeWord } from './deck';
import { haveSharedMeaning } from './meanings';
import { shuffleItems, type Random } from './random';
import { collectQuestions, iterateGameWords } from './word-selection';

const MIN_LETTER_COUNT = 3;
/** The slots of a longer word do not fit one line on a 320 dp screen. */
const MAX_LETTER_COUNT = 12;

/** The learner reads the Gujarati meaning of `word` and puts `letters` in order. */
export interface SpellingQuestion {
  word: PracticeWord;
  /** The lower-case letters of the word, never in the right order. */
  letters: string[];
}

function extractLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

function createQuestion(word: PracticeWord, random: Random): SpellingQuestion | undefined {
  const spelling = extractLetters(word.english);
  if (spelling.length < MIN_LETTER_COUNT || spelling.length > MAX_LETTER_COUNT) return undefined;
  const letters = shuffleItems([...spelling], random);
  if (letters.join('') === spelling) letters.push(...letters.splice(0, 1));
  return letters.join('') === spelling ? undefined : { word, letters };
}

export function createSpellingQuestions(
  deck: DeckCard[],
  today: string,
  random: Random,
): SpellingQuestion[] {
  return collectQuestions(iterateGameWords(deck, today, random), (word) =>
    createQuestion(word, random),
  );
}

export const EMPTY_SLOT = '_';

/** Returns the word with `letters` in place of its own, and `EMPTY_SLOT` for each one still missing. */
export function fillSlots({ english }: PracticeWord, letters: string[]): string {
  let index = 0;
  return english.replace(/[a-z]/gi, (original) => {
    const letter = letters[index++] ?? EMPTY_SLOT;
    return original === original.toLowerCase() ? letter : letter.toUpperCase();
  });
}

/** Also accepts the other spelling of the word (centre, center), and an anagram that is a synonym. */
export function isSpellingCorrect(word: PracticeWord, letters: string[]): boolean {
  const answer = fillSlots(word, letters).toLowerCase();
  const expected = word.english.toLowerCase();
  return (
    answer === expected ||
    listSpellingVariants(expected).includes(answer) ||
    haveSharedMeaning(expected, answer)
  );
}
