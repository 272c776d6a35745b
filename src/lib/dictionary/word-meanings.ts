import type { Language } from '@/common/text/detect-language';
import { listTranslations, lookUpWord } from './lookup';

const MAX_HEADWORD_MEANINGS = 4;
const MAX_LISTED_WORDS = 30;
const MAX_LISTED_MEANINGS = 3;

/** Matches a word of either script. The group makes `split` keep the words, at odd indices. */
export const WORD_PATTERN = /([a-z]+(?:['’-][a-z]+)*|[\u0a81-\u0ae3\u200c\u200d]+)/gi;

export interface WordMeanings {
  word: string;
  meanings: string[];
}

/** Returns the meanings of `text` if all of it is one dictionary word or phrase of `language`. */
export function translateHeadword(text: string, language: Language): string[] {
  // Lookup trims symbols, and a result without the input's number would be wrong.
  if (/[\d૦-૯]/.test(text)) return [];
  const [match] = lookUpWord(text);
  return match?.language === language
    ? listTranslations(match).slice(0, MAX_HEADWORD_MEANINGS)
    : [];
}

/** Returns the meanings of the first distinct words of `text` that the dictionary has. */
export function listWordMeanings(text: string, language: Language): WordMeanings[] {
  const words = [...new Set(text.toLowerCase().match(WORD_PATTERN))].slice(0, MAX_LISTED_WORDS);
  return words
    .map((word) => ({
      word,
      meanings: translateHeadword(word, language).slice(0, MAX_LISTED_MEANINGS),
    }))
    .filter(({ meanings }) => meanings.length > 0);
}
