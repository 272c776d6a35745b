import { convertToAsciiDigits } from '@/common/text/digits';
import { createSearchKey } from '@/common/text/search-key';

export interface Token {
  text: string;
  kind: 'word' | 'number' | 'literal' | 'punctuation';
  /** No space precedes the token: the suffix in 1969માં. */
  isAttached: boolean;
}

const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<amount>(?<![ઁ-ૣ])ર[ૂુ]\. ?\d+(?:[.,]\d+)*)`,
    // Initials and abbreviations keep their full stops: યુ.એસ., ડૉ.
    String.raw`(?<word>(?:[ઁ-ૣ]{1,4}\.){2,}|[ઁ-ૣ]{1,4}\.(?= )|[ઁ-ૣ\u200c\u200d]+)`,
    String.raw`(?<number>[$₹£€¥]?\d+(?:[.,:/–-]\d+)*%?(?![A-Za-z\d]))`,
    String.raw`(?<literal>(?:(?![ઁ-ૣ])[\p{L}\p{M}\p{N}])+(?:[-.,:'&/][A-Za-z\d]+)*)`,
    String.raw`\S`,
  ].join('|'),
  'gu',
);

/** A hyphen between Gujarati words joins them like a space. */
const INNER_HYPHEN_PATTERN = /(?<=[ઁ-ૣ\d])-(?=[ઁ-ૣ])/g;

/** A colon that stands for the visarga: સંભવત:, પુન:. */
const VISARGA_PATTERN = /(?<=વત|ન્યત|મશ|પુન|મૂળત|અંશત|દુ):/g;

export function tokenize(sentence: string): Token[] {
  const text = convertToAsciiDigits(sentence)
    .replace(VISARGA_PATTERN, 'ઃ')
    .replace(INNER_HYPHEN_PATTERN, ' ')
    .replace(/"+/g, '"');
  return [...text.matchAll(TOKEN_PATTERN)].map((match): Token => {
    if (match.groups?.amount)
      return { text: match[0].replace(/^\D+/, 'Rs. '), kind: 'number', isAttached: false };
    const kinds = ['word', 'number', 'literal'] as const;
    const kind = kinds.find((name) => match.groups?.[name]) ?? 'punctuation';
    return {
      text: kind === 'word' ? createSearchKey(match[0]) : match[0],
      kind,
      isAttached: match.index > 0 && !/\s/.test(text.charAt(match.index - 1)),
    };
  });
}
