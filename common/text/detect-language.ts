export type Language = 'en' | 'gu';

const LINK_PATTERN = /\b(?:https?:\/\/|www\.)\S+/gi;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Returns the language whose script has more words in `text`, or null if it has neither script. */
export function detectLanguage(text: string): Language | null {
  const prose = text.replace(LINK_PATTERN, '');
  const gujaratiWordCount = countMatches(prose, /[\u0a81-\u0ae3]+/g);
  const latinWordCount = countMatches(prose, /[a-z]+/gi);
  if (gujaratiWordCount + latinWordCount === 0) return null;
  return gujaratiWordCount >= latinWordCount ? 'gu' : 'en';
}
