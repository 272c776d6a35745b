import { getHeadwordKey } from './favorites';
import type { HomophoneFile, VocabCategory, VocabularyFile, VocabWord } from './vocabulary-format';

interface Vocabulary extends VocabularyFile {
  words: VocabWord[];
  wordsById: Map<number, VocabWord>;
  wordsByHeadword: Map<string, VocabWord[]>;
}

let loadedVocabulary: Vocabulary | undefined;

function loadVocabulary(): Vocabulary {
  const file: VocabularyFile = require('@/generated/vocabulary/vocabulary.json');
  const words = file.categories.flatMap((category) => category.words);
  const wordsById = new Map<number, VocabWord>();
  const wordsByHeadword = new Map<string, VocabWord[]>();
  for (const word of words) {
    const key = getHeadwordKey(word.english);
    wordsById.set(word.id, word);
    wordsByHeadword.set(key, [...(wordsByHeadword.get(key) ?? []), word]);
  }
  return { ...file, words, wordsById, wordsByHeadword };
}

function getVocabulary(): Vocabulary {
  return (loadedVocabulary ??= loadVocabulary());
}

export function listCategories(): VocabCategory[] {
  return getVocabulary().categories;
}

export function listVocabWords(): VocabWord[] {
  return getVocabulary().words;
}

export function listDailyWordIds(): number[] {
  return getVocabulary().dailyWordIds;
}

/** Returns undefined for an id from another version's backup. */
export function findVocabWord(id: number): VocabWord | undefined {
  return getVocabulary().wordsById.get(id);
}

/** Returns the words spelled `headword`, one for each part of speech. */
export function findVocabWordsByHeadword(headword: string): VocabWord[] {
  return getVocabulary().wordsByHeadword.get(getHeadwordKey(headword)) ?? [];
}

/** Returns the dictionary headwords that can sound like `headword`, in lower case. */
export function listHomophones(headword: string): string[] {
  const file: HomophoneFile = require('@/generated/vocabulary/homophones.json');
  const key = headword.toLowerCase();
  return Object.hasOwn(file, key) ? (file[key] ?? []) : [];
}
