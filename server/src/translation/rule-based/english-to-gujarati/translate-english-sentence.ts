import type { Translation } from '../../translation-engine';
import { analyzeTokens } from './analysis/analyze-tokens';
import { tokenize } from './analysis/tokenize';
import { isReliableParse } from './confidence';
import { generateFragment } from './generation/fragments';
import { parseSentence } from './grammar/parse-sentence';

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
  const texts = parses.map(({ value }) =>
    generateFragment(value, { translateText, markApproximate }),
  );
  return { text: tidyPunctuation(texts.join(' ')), isApproximate };
}
