import { transliterateLiterally } from '@/common/gujarati/script/literal-rules';
import { getKeyboardData } from './bundled-data';
import { COSTS, WEIGHTS } from './costs';
import { rankSpellings, type RankedSpelling } from './rank-spellings';
import { getListedCost } from './word-cost';

const MAX_CANDIDATE_COUNT = 5;
const MAX_COMPLETION_COUNT = 2;

/** Returns the commonest words that start with `spelling` and are longer. */
function listCompletions({ text: prefix, ruleCost }: RankedSpelling): RankedSpelling[] {
  const { commonWords } = getKeyboardData();
  const completions: RankedSpelling[] = [];
  let lineStart = commonWords.indexOf(`\n${prefix}`);
  while (lineStart !== -1 && completions.length < MAX_COMPLETION_COUNT) {
    const lineEnd = commonWords.indexOf('\n', lineStart + 1);
    const text = commonWords.slice(lineStart + 1, lineEnd);
    const totalCost = ruleCost + WEIGHTS.word * getListedCost(text) + COSTS.completion;
    if (text !== prefix) completions.push({ text, ruleCost, totalCost });
    lineStart = commonWords.indexOf(`\n${prefix}`, lineEnd);
  }
  return completions;
}

/** Returns the likeliest spelling of a word of Latin letters. */
export function transliterateWord(word: string): string {
  return rankSpellings(word)[0]?.text ?? transliterateLiterally(word);
}

/**
 * Returns up to 5 spellings of a word of Latin letters, best first. The first is never a
 * completion, and the result of the literal rule table is always among them.
 */
export function listCandidates(word: string): string[] {
  const literalSpelling = transliterateLiterally(word);
  const [bestSpelling, ...otherSpellings] = rankSpellings(word);
  if (!bestSpelling) return [literalSpelling];
  const alternatives = [...otherSpellings, ...listCompletions(bestSpelling)].sort(
    (first, second) => first.totalCost - second.totalCost,
  );
  const texts = [bestSpelling, ...alternatives].map(({ text }) => text);
  const candidates = [...new Set(texts)].slice(0, MAX_CANDIDATE_COUNT);
  if (candidates.includes(literalSpelling)) return candidates;
  return [...candidates.slice(0, MAX_CANDIDATE_COUNT - 1), literalSpelling];
}
