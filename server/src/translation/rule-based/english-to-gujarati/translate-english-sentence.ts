import type { Translation } from '../../translation-engine';
import { analyzeTokens } from './analysis/analyze-tokens';
import { tokenize } from './analysis/tokenize';
import { isComplete } from './completeness';
import { isReliableParse } from './confidence';
import { generateFragment } from './generation/fragments';
import { parseSentence, type Fragment } from './grammar/parse-sentence';

/** A sentence of this many words is taken to be written prose rather than conversation. */
const MINIMUM_FORMAL_WORD_COUNT = 14;

const PLAIN_VOWELS: Record<string, string> = { 'ૅ': 'ે', ઍ: 'એ', 'ૉ': 'ો', ઑ: 'ઓ' };

/** Dictionaries mark the open vowels of English loanwords; running text does so only in ડૉ. */
function simplifyVowels(text: string): string {
  return text.replace(/[ૅઍઑ]|ૉ(?!\.|ક્ટર)/g, (vowel) => PLAIN_VOWELS[vowel] ?? vowel);
}

function tidyPunctuation(text: string): string {
  return text
    .replace(/ {2,}/g, ' ')
    .replace(/ ([,;:.?!])(?!\d)/g, '$1')
    .replace(/,+(?=[,;:.?!])/g, '')
    .trim();
}

export function translateEnglishSentence(sentence: string): Translation {
  const tokens = analyzeTokens(tokenize(sentence));
  const parses = parseSentence(tokens);
  let isApproximate = !isReliableParse(tokens, parses);
  const markApproximate = (): void => {
    isApproximate = true;
  };
  const translateText = (text: string): string => {
    const translation = translateEnglishSentence(text);
    if (translation.isApproximate) markApproximate();
    return translation.text;
  };
  const isFormal = tokens.filter(({ kind }) => kind === 'word').length >= MINIMUM_FORMAL_WORD_COUNT;
  const generateText = (fragments: Fragment[]): string =>
    fragments
      .map((fragment) => generateFragment(fragment, { translateText, markApproximate, isFormal }))
      .join(' ');

  let text = generateText(parses.map(({ value }) => value));
  if (!isComplete(tokens, parses, text)) {
    text = generateText(tokens.map((token) => ({ kind: 'token', token })));
    markApproximate();
  }
  return { text: simplifyVowels(tidyPunctuation(text)), isApproximate };
}
