import type { Language } from '@/common/text/detect-language';
import { listTranslations, lookUpWord } from './lookup';

const MAX_HEADWORD_MEANINGS = 4;
const MAX_LISTED_WORDS = 30;
const MAX_LISTED_MEANINGS = 3;
const MAX_PHRASE_WORD_COUNT = 3;
const CLAUSE_BOUNDARY_PATTERN = /[.,;:!?\n\d૦-૯]/;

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

/** Returns the phrase or word of the dictionary that starts `words`, or else the first word. */
function findLongestHeadword(words: string[]): string[] {
  for (let wordCount = words.length; wordCount > 1; wordCount--) {
    const phrase = words.slice(0, wordCount);
    if (lookUpWord(phrase.join(' '))[0]?.kind === 'exact') return phrase;
  }
  return words.slice(0, 1);
}

/** Returns the first distinct words of `text`, with each phrase of the dictionary kept whole. */
function listTerms(text: string): string[] {
  const terms = new Set<string>();
  for (const clause of text.split(CLAUSE_BOUNDARY_PATTERN)) {
    const words: string[] = clause.toLowerCase().match(WORD_PATTERN) ?? [];
    while (words.length > 0 && terms.size < MAX_LISTED_WORDS) {
      const term = findLongestHeadword(words.slice(0, MAX_PHRASE_WORD_COUNT));
      terms.add(words.splice(0, term.length).join(' '));
    }
  }
  return [...terms];
}

/** Returns the meanings of the first distinct words and phrases of `text` that the dictionary has. */
export function listWordMeanings(text: string, language: Language): WordMeanings[] {
  return listTerms(text)
    .map((word) => ({
      word: word.replace(/\bi\b/g, 'I'),
      meanings: translateHeadword(word, language).slice(0, MAX_LISTED_MEANINGS),
    }))
    .filter(({ meanings }) => meanings.length > 0);
}
