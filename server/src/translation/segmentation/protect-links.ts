import { LINK_PATTERN } from './patterns';

const PLACEHOLDER_PATTERN = /(?<![A-Za-z])X\d+/g;

export interface ProtectedSentence {
  /** The sentence with a placeholder, such as `X1`, for each URL and e-mail address. */
  text: string;
  linksByPlaceholder: Map<string, string>;
}

export function protectLinks(sentence: string): ProtectedSentence {
  const existingTokens = new Set(sentence.match(PLACEHOLDER_PATTERN));
  const linksByPlaceholder = new Map<string, string>();
  let placeholderNumber = 0;
  const text = sentence.replace(LINK_PATTERN, (link) => {
    do placeholderNumber += 1;
    while (existingTokens.has(`X${placeholderNumber}`));
    linksByPlaceholder.set(`X${placeholderNumber}`, link);
    return `X${placeholderNumber}`;
  });
  return { text, linksByPlaceholder };
}

/** Replaces the placeholders in `translation` with their links. */
export function restoreLinks(
  translation: string,
  { linksByPlaceholder }: ProtectedSentence,
): string {
  return translation.replace(PLACEHOLDER_PATTERN, (token, index: number) => {
    const link = linksByPlaceholder.get(token);
    if (link === undefined) return token;
    // An attached case ending, as in X1ને, would become part of the address.
    return /\p{L}/u.test(translation.charAt(index + token.length)) ? `${link} ` : link;
  });
}
