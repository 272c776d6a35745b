import fc from 'fast-check';
import { listSpellingVariants } from '@/common/english/spelling-variants';
import { listHomophones, listVocabWords } from '@/src/lib/data/vocabulary';
import { readLexicon } from '@/scripts/support/read-lexicon';
import { createLearnProgress, createReview } from '@/test/support/learn-records';
import { createFavorite } from '@/test/support/records';
import { createDeck, listPracticeWords } from './deck';
import { createListeningQuestions } from './listening-questions';
import { createMatchingBoards } from './matching-boards';
import { createSpellingQuestions, fillSlots, isSpellingCorrect } from './spelling-questions';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 200 };
const TODAY = '2026-03-10';
const WORDS = listVocabWords();
const LEXICON = readLexicon();

/** The oracle reads the lexicon's source files, not the index that the generators use. */
const MEANINGS = new Map();
for (const [headword, meanings] of [
  ...LEXICON.map((entry) => [entry.headword, entry.meanings.map(({ text }) => text)]),
  ...WORDS.map(({ english, gujarati }) => [english, [gujarati]]),
]) {
  const key = headword.toLowerCase();
  MEANINGS.set(key, [...(MEANINGS.get(key) ?? []), ...meanings]);
}

function listRightOptions(headwords, options) {
  const meanings = headwords.flatMap((headword) => MEANINGS.get(headword.toLowerCase()) ?? []);
  return options.filter(({ gujarati }) => meanings.includes(gujarati));
}

/** A Lehmer generator. */
function createRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function createFavoritesDeck(headwords) {
  return createDeck(listPracticeWords([], headwords.map(createFavorite)), []);
}

function createWordsDeck(...rows) {
  return rows.map(([english, gujarati]) => ({ word: { english, gujarati, pos: 'noun' } }));
}

const randomArbitrary = fc.integer({ min: 1, max: 2 ** 31 - 2 }).map(createRandom);
const wordIndexArbitrary = fc.nat(WORDS.length - 1);

/** Neighbouring words of a category, and headwords that share a meaning, are the likely clashes. */
const deckArbitrary = fc.oneof(
  fc
    .tuple(
      wordIndexArbitrary,
      fc.integer({ min: 1, max: 40 }),
      fc.array(fc.nat(LEXICON.length - 1)),
    )
    .map(([startIndex, count, entryIndices]) =>
      createDeck(
        listPracticeWords(
          createLearnProgress(WORDS.slice(startIndex, startIndex + count)),
          entryIndices.map((index) => createFavorite(LEXICON[index].headword)),
        ),
        [],
      ),
    ),
  wordIndexArbitrary.map((index) => {
    const { english, gujarati } = WORDS[index];
    const synonyms = LEXICON.filter(({ meanings }) =>
      meanings.some(({ text }) => text === gujarati),
    );
    return createFavoritesDeck([
      english,
      ...listHomophones(english),
      ...synonyms.map(({ headword }) => headword),
    ]);
  }),
);

function assertForEveryDeck(check) {
  fc.assert(fc.property(deckArbitrary, randomArbitrary, check), PROPERTY_OPTIONS);
}

test('every listening question has one right option, and one part of speech', () => {
  assertForEveryDeck((deck, random) => {
    for (const { word, options } of createListeningQuestions(deck, TODAY, random)) {
      expect(listRightOptions([word.english, ...listHomophones(word.english)], options)).toEqual([
        word,
      ]);
      expect(new Set(options.map(({ pos }) => pos)).size).toBe(1);
      expect(options.length).toBeGreaterThan(1);
    }
  });
});

test('every word of a matching board has one right option, and a board one part of speech', () => {
  assertForEveryDeck((deck, random) => {
    for (const { words, options } of createMatchingBoards(deck, TODAY, random)) {
      for (const word of words) expect(listRightOptions([word.english], options)).toEqual([word]);
      expect(new Set(options.map(({ pos }) => pos)).size).toBe(1);
    }
  });
});

test('every spelling question has the letters of its word, out of order', () => {
  assertForEveryDeck((deck, random) => {
    for (const { word, letters } of createSpellingQuestions(deck, TODAY, random)) {
      const expectedLetters = word.english.toLowerCase().match(/[a-z]/g);
      expect([...letters].sort()).toEqual([...expectedLetters].sort());
      expect(fillSlots(word, letters)).not.toBe(word.english);
      expect(isSpellingCorrect(word, expectedLetters)).toBe(true);
    }
  });
});

test('the letters of a vocabulary word spell no other headword of that meaning', () => {
  const createAnagramKey = (text) => [...text.toLowerCase()].sort().join('');
  const anagrams = new Map();
  for (const headword of MEANINGS.keys()) {
    const key = createAnagramKey(headword);
    anagrams.set(key, [...(anagrams.get(key) ?? []), headword]);
  }
  const ambiguousWords = WORDS.filter(({ english, gujarati }) => {
    const spellings = [english.toLowerCase(), ...listSpellingVariants(english.toLowerCase())];
    return anagrams
      .get(createAnagramKey(english))
      .some((other) => !spellings.includes(other) && MEANINGS.get(other).includes(gujarati));
  });
  expect(ambiguousWords).toEqual([]);
});

test.each([
  ['listening', createListeningQuestions],
  ['matching', createMatchingBoards],
  ['spelling', createSpellingQuestions],
])('a %s game asks ten different words of the deck', (_, createQuestions) => {
  const deck = createDeck(WORDS.slice(0, 100), []);
  const words = createQuestions(deck, TODAY, createRandom(7)).flatMap(
    (question) => question.words ?? question.word,
  );
  expect(words).toHaveLength(10);
  expect(WORDS.slice(0, 100).filter((word) => words.includes(word))).toHaveLength(10);
});

test('a game starts with the due words', () => {
  const [dueWord, ...otherWords] = WORDS.slice(0, 100);
  const reviews = otherWords.map(({ english, pos }) =>
    createReview(english, { pos, dueDate: '2026-04-01' }),
  );
  const deck = createDeck([...otherWords, dueWord], reviews);
  expect(createListeningQuestions(deck, TODAY, createRandom(7))[0].word).toBe(dueWord);
});

test.each([
  ['a homophone', ['flour', 'લોટ'], ['flower', 'ફૂલ']],
  ['a synonym of a homophone', ['sun', 'સૂરજ'], ['boy', 'દીકરો']],
  ['a dictionary synonym', ['duty', 'ફરજ'], ['responsibility', 'જવાબદારી']],
  ['a second dictionary meaning', ['house', 'મકાન'], ['home', 'ઘર']],
])('%s is not a listening distractor', (_, spokenRow, otherRow) => {
  const questions = createListeningQuestions(
    createWordsDeck(spokenRow, otherRow),
    TODAY,
    createRandom(7),
  );
  const { options } = questions.find(({ word }) => word.english === spokenRow[0]);
  expect(options.map(({ english }) => english)).not.toContain(otherRow[0]);
});

test('dictionary synonyms are on separate matching boards', () => {
  const deck = createWordsDeck(['duty', 'ફરજ'], ['responsibility', 'જવાબદારી']);
  const boards = createMatchingBoards(deck, TODAY, createRandom(7));
  expect(boards.map(({ words }) => words.length)).toEqual([1, 1]);
});

test.each([
  ['centre', 'center', true],
  ['ticket', 'tikcet', false],
  ['dog', 'god', false],
])('"%s" spelled as "%s" is correct: %s', (english, answer, expected) => {
  expect(isSpellingCorrect({ english }, [...answer])).toBe(expected);
});

test('slots keep the capitals, spaces and punctuation of a phrase', () => {
  expect(fillSlots({ english: "I'm fine" }, [...'imf'])).toBe("I'm f___");
});
