import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import type { Parse } from '../../parsing/combinators';
import type { Reading, Token } from '../analysis/token';
import type { EnglishParser } from './symbols';

const QUOTATION_BONUS = 1.5;
const CONTRACTION_HOST_PATTERN = /^(he|she|it|that|there|here|what|who|where|when|how|why)$/;

/** Matches a word or an expression that has a reading in `partOfSpeech`. */
export function reading(
  partOfSpeech: PartOfSpeech,
  accepts: (reading: Reading) => boolean = () => true,
): EnglishParser<Reading> {
  return ({ tokens }, start) => {
    const parses: Parse<Reading>[] = [];
    for (const value of tokens[start]?.readings ?? []) {
      if (value.partOfSpeech !== partOfSpeech || !accepts(value)) continue;
      parses.push({ value, end: start + value.tokenCount, cost: value.cost });
    }
    return parses;
  };
}

export function token(accepts: (token: Token) => boolean): EnglishParser<Token> {
  return ({ tokens }, start) => {
    const value = tokens[start];
    return value && accepts(value) ? [{ value, end: start + 1, cost: 0 }] : [];
  };
}

/** Matches any of the given lower-case words, phrases and punctuation marks. */
export function word(...phrases: string[]): EnglishParser<string> {
  const phrasesByFirstWord = new Map<string, string[][]>();
  for (const words of phrases.map((phrase) => phrase.split(' '))) {
    const [firstWord = ''] = words;
    phrasesByFirstWord.set(firstWord, [...(phrasesByFirstWord.get(firstWord) ?? []), words]);
  }
  return ({ tokens }, start) => {
    const candidates = phrasesByFirstWord.get(tokens[start]?.key ?? '');
    if (!candidates) return [];
    return candidates
      .filter((words) => words.every((key, index) => tokens[start + index]?.key === key))
      .map((words) => ({ value: words.join(' '), end: start + words.length, cost: 0 }));
  };
}

/** Matches no token. It succeeds where the next token, or the end of the input, is accepted. */
export function lookahead(accepts: (next: Token | undefined) => boolean): EnglishParser<true> {
  return ({ tokens }, start) =>
    accepts(tokens[start]) ? [{ value: true, end: start, cost: 0 }] : [];
}

export const COMMA = word(',');

export const BRACKET = token(({ kind }) => kind === 'bracket');
export const BOUNDARY = lookahead((next) => !next || next.kind === 'punctuation');

/** Marks, and prefers, the parses of `parser` that span a quotation exactly. */
export function quotable<Value extends { quotationMark?: string }>(
  parser: EnglishParser<Value>,
): EnglishParser<Value> {
  return (input, start) => {
    const quotationMark = input.tokens[start]?.openingQuote;
    if (quotationMark === undefined) return parser(input, start);
    const end = input.tokens.findIndex((value, index) => index >= start && value.closesQuote) + 1;
    return parser(input, start).map((parse) =>
      parse.end === end && !parse.value.quotationMark
        ? { end, value: { ...parse.value, quotationMark }, cost: parse.cost - QUOTATION_BONUS }
        : parse,
    );
  };
}

/** Matches verb forms like `word`. After a noun, 's is more likely possessive than a verb. */
export function verbWord(...forms: string[]): EnglishParser<string> {
  const parser = word(...forms);
  return (input, start) => {
    const followsNoun =
      input.tokens[start]?.key === "'s" &&
      !CONTRACTION_HOST_PATTERN.test(input.tokens[start - 1]?.key ?? '');
    return followsNoun
      ? parser(input, start).map((parse) => ({ ...parse, cost: 3 }))
      : parser(input, start);
  };
}
