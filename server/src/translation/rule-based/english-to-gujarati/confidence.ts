import type { Parse } from '../parsing/combinators';
import type { Token } from './analysis/token';
import type { Fragment } from './grammar/parse-sentence';

/** Above this many words, some word or attachment is usually wrong even in a complete parse. */
const MAXIMUM_RELIABLE_WORD_COUNT = 16;
/** A costlier parse has used unlikely readings or rules. */
const MAXIMUM_RELIABLE_COST = 11;

/** Returns whether the sentence is short and was parsed whole, by likely rules. */
export function isReliableParse(tokens: Token[], parses: Parse<Fragment>[]): boolean {
  const contentParses = parses.filter(
    ({ value }) =>
      value.kind === 'phrase' || (value.kind === 'token' && value.token.kind !== 'punctuation'),
  );
  const wordCount = tokens.filter(({ kind }) => kind !== 'punctuation').length;
  return (
    wordCount <= MAXIMUM_RELIABLE_WORD_COUNT &&
    contentParses.length <= 1 &&
    contentParses.every(
      ({ value, cost }) => value.kind === 'phrase' && cost <= MAXIMUM_RELIABLE_COST,
    )
  );
}
