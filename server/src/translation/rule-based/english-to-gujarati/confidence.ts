import type { Parse } from '../parsing/combinators';
import type { Token } from './analysis/token';
import type { Fragment } from './grammar/parse-sentence';

/** Above this many words, some word or attachment is usually wrong even in a complete parse. */
const MAXIMUM_RELIABLE_WORD_COUNT = 16;
/** A costlier parse has used unlikely readings or rules. */
const MAXIMUM_RELIABLE_COST = 8;
/** Without a verb, the relations between more words than this are guesses. */
const MAXIMUM_RELIABLE_VERBLESS_WORD_COUNT = 3;

/** Set phrases, punctuation and a conjunction between fragments need no parse. */
function isContent({ value }: Parse<Fragment>): boolean {
  if (value.kind !== 'token') return value.kind === 'phrase';
  return value.token.kind !== 'punctuation' && !/^(and|but|so)$/.test(value.token.key);
}

/** Returns whether the sentence is short and was parsed whole, by likely rules. */
export function isReliableParse(tokens: Token[], parses: Parse<Fragment>[]): boolean {
  const [parse, ...otherParses] = parses.filter(isContent);
  if (!parse) return true;
  if (parse.value.kind !== 'phrase' || otherParses.length > 0) return false;
  const wordCount = tokens.filter(({ kind }) => kind !== 'punctuation').length;
  const { type } = parse.value.phrase;
  const hasVerb = type === 'clause' || type === 'clauseCoordination';
  const maximumWordCount = hasVerb
    ? MAXIMUM_RELIABLE_WORD_COUNT
    : MAXIMUM_RELIABLE_VERBLESS_WORD_COUNT;
  return wordCount <= maximumWordCount && parse.cost <= MAXIMUM_RELIABLE_COST;
}
