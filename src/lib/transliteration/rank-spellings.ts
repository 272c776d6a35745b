import { isWellFormedWord } from '@/common/gujarati/script/letters';
import { COSTS, WEIGHTS } from './costs';
import { searchSpellings, type Spelling } from './search-spellings';
import { getWordCost } from './word-cost';

const MAX_WORD_LENGTH = 40;
const LATIN_WORD_PATTERN = /^[A-Za-z]+$/;

export interface RankedSpelling {
  text: string;
  ruleCost: number;
  totalCost: number;
}

function rankSpelling({ text, ruleCost, modelState }: Spelling): RankedSpelling {
  const unlistedCost = modelState.cost + COSTS.unlistedWord;
  const wordCost = -Math.log(Math.exp(-getWordCost(text)) + Math.exp(-unlistedCost));
  const totalCost = ruleCost + WEIGHTS.word * wordCost + WEIGHTS.letterModel * modelState.cost;
  return { text, ruleCost, totalCost };
}

/** Returns the spellings of `word`, likeliest first, or none unless it is 1 to 40 Latin letters. */
export function rankSpellings(word: string): RankedSpelling[] {
  if (word.length > MAX_WORD_LENGTH || !LATIN_WORD_PATTERN.test(word)) return [];
  const isUpperCase = word.length > 1 && word === word.toUpperCase();
  return searchSpellings(isUpperCase ? word.toLowerCase() : word)
    .filter(({ text }) => isWellFormedWord(text))
    .map(rankSpelling)
    .sort((first, second) => first.totalCost - second.totalCost);
}
