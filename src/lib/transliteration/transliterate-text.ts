import { transliterateWord } from './candidates';
import { removeMacrons, splitTokens, type Token } from './tokens';

/** Words that a screen converts in one step, so that a pasted message does not block it. */
export const WORDS_PER_BATCH = 2;

export function hasUnconvertedWords(tokens: Token[]): boolean {
  return tokens.some(({ output }) => output === undefined);
}

/** Converts the first `maxWordCount` distinct unconverted words, wherever they occur. */
export function convertTokens(tokens: Token[], maxWordCount: number): Token[] {
  const outputsByWord = new Map<string, string>();
  return tokens.map((token) => {
    const { source, output } = token;
    if (output !== undefined) return token;
    if (!outputsByWord.has(source) && outputsByWord.size < maxWordCount) {
      outputsByWord.set(source, transliterateWord(removeMacrons(source)));
    }
    return { ...token, output: outputsByWord.get(source) };
  });
}

/** Returns the text of `tokens`, with unconverted words as they were typed. */
export function joinTokens(tokens: Token[]): string {
  return tokens.map(({ source, output }) => output ?? source).join('');
}

/** Converts a romanised message to Gujarati script in one call. Screens convert in batches. */
export function transliterateText(text: string): string {
  return joinTokens(convertTokens(splitTokens(text), Infinity));
}
