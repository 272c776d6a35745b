import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';

/** `present` is the finite form without -s, which is spelled like `base` except in "be". */
export type VerbForm =
  'base' | 'present' | 'thirdPerson' | 'past' | 'pastParticiple' | 'presentParticiple';

/** One way to read the words that start at a token. */
export interface Reading {
  partOfSpeech: PartOfSpeech;
  lemma: string;
  tokenCount: number;
  /** Grows as the reading becomes less likely. */
  cost: number;
  isPlural?: boolean;
  /** The meaning of a noun that another word of the sentence selects. */
  contextSense?: string;
  degree?: 'comparative' | 'superlative';
  verbForms?: VerbForm[];
}

export interface Token {
  /** `bracket` is a whole bracketed span. `literal` is copied: X1, B12, 5-3. */
  kind: 'word' | 'number' | 'literal' | 'bracket' | 'punctuation';
  text: string;
  /** Lower case, without the full stop of an abbreviation. */
  key: string;
  /** The quotation mark before the token. Quotation marks are not tokens themselves. */
  openingQuote?: string;
  closesQuote?: boolean;
  readings: Reading[];
}
