import { findMissingNumbers } from '@/common/text/digits';
import type { Parse } from '../parsing/combinators';
import { GRAMMAR_WORDS } from './analysis/common-readings';
import type { Token } from './analysis/token';
import type { Fragment } from './grammar/parse-sentence';
import { CURRENCIES } from './tables/noun-kinds';
import { translateHead } from './transfer/nouns';

const ENGLISH_NEGATION_PATTERN = /^(not|no|never|nothing|nobody|none|nowhere|nor)$/;
const GUJARATI_NEGATION_PATTERN = /(^|[ ("'])(ન|ના|નહીં|નથી|મનાઈ|વગર)(?![ઁ-ૣ])|નહોત/;

/** Returns the tokens outside set phrases, whose translations need not contain their words. */
function listComposedTokens(tokens: Token[], parses: Parse<Fragment>[]): Token[] {
  return parses.flatMap(({ value, end }, index) =>
    value.kind === 'setPhrase' ? [] : tokens.slice(parses[index - 1]?.end ?? 0, end),
  );
}

/** Returns whether a multi-word expression, such as "for nothing" or "New York", can cover a token. */
function isInExpression(tokens: Token[], index: number): boolean {
  return tokens
    .slice(0, index + 1)
    .some(({ readings }, start) =>
      readings.some(({ tokenCount }) => tokenCount > 1 && start + tokenCount > index),
    );
}

function keepsNegation(tokens: Token[], translation: string): boolean {
  const hasNegation = tokens.some(
    ({ key }, index) =>
      ENGLISH_NEGATION_PATTERN.test(key) && (key === 'not' || !isInExpression(tokens, index)),
  );
  // "Unless he does not come" has two negations, which cancel.
  const canCancel = tokens.some(({ key }) => /^(unless|until|till)$/.test(key));
  return !hasNegation || canCancel || GUJARATI_NEGATION_PATTERN.test(translation);
}

/** Returns the words that can only be names. */
function listNames(tokens: Token[]): string[] {
  return tokens.flatMap(({ key, readings }, index) => {
    const [reading] = readings;
    const isName =
      readings.length === 1 &&
      reading?.partOfSpeech === 'name' &&
      !GRAMMAR_WORDS.has(key) &&
      !CURRENCIES.has(key);
    return isName && !isInExpression(tokens, index) ? [reading.lemma] : [];
  });
}

/** Returns whether `translation` has every negation, number and name of the parsed tokens. */
export function isComplete(
  tokens: Token[],
  parses: Parse<Fragment>[],
  translation: string,
): boolean {
  const composedTokens = listComposedTokens(tokens, parses);
  const numbers = composedTokens.filter(({ kind }) => kind === 'number').map(({ text }) => text);
  return (
    keepsNegation(composedTokens, translation) &&
    findMissingNumbers(numbers.join(' '), translation).length === 0 &&
    listNames(composedTokens).every((head) =>
      translation.includes(translateHead({ type: 'noun', category: 'name', head }).text),
    )
  );
}
