import type { Phrase, Sentence } from '../../clause';
import { findEntries } from '../../lexicon/lexicon';
import {
  createInput,
  defineRule,
  findCheapestCover,
  sequence,
  type Parse,
} from '../../parsing/combinators';
import type { Token } from '../analysis/token';
import { getFirstClause } from '../sentence-tree';
import { SET_PHRASES } from '../tables/set-phrases';
import { ADJUNCT_RULES } from './adjunct-rules';
import { AUXILIARY } from './auxiliaries';
import { CLAUSE_RULES, isBareVerbHomograph } from './clause-rules';
import { MODIFIER_RULES } from './modifier-rules';
import { NOUN_RULES } from './noun-rules';
import { QUANTITY_RULES } from './quantity-rules';
import { QUESTION_RULES } from './question-rules';
import { RELATIVE_RULES } from './relative-rules';
import { SIGN_RULES } from './sign-rules';
import {
  ADJECTIVE_PHRASE,
  EMBEDDED_QUESTION,
  FINITE_PREDICATE,
  LEADING_ADJUNCT,
  NOMINAL,
  PARTICIPLE_CLAUSE,
  SENTENCE,
  SENTENCE_WITH_SPEAKER,
  VERBLESS_CLAUSE,
  type EnglishParser,
} from './symbols';
import { COMMA, lookahead, word } from './terminals';
import { NOT, VERB_RULES } from './verb-rules';

/** A span of a sentence that is translated on its own. */
export type Fragment =
  | { kind: 'phrase'; phrase: Phrase; isNegated?: boolean }
  | { kind: 'setPhrase'; text: string }
  | { kind: 'token'; token: Token };

/** Longer sentences are divided, which keeps the time linear in the length. */
const MAXIMUM_TOKEN_COUNT = 60;
const STEPS_PER_TOKEN = 500;
/** What each fragment costs, so that one parse of the whole beats several of its parts. */
const FRAGMENT_COST = 5;
const MAXIMUM_SET_PHRASE_LENGTH = 8;
const MAXIMUM_HEADING_LENGTH = 10;

for (const { alternatives, parser } of [
  ...QUANTITY_RULES,
  ...NOUN_RULES,
  ...MODIFIER_RULES,
  ...VERB_RULES,
  ...ADJUNCT_RULES,
  ...CLAUSE_RULES,
  ...RELATIVE_RULES,
  ...QUESTION_RULES,
  ...SIGN_RULES,
]) {
  alternatives.push(parser);
}

function findSetPhrase(phrase: string): string | undefined {
  const entry = findEntries(phrase).find(
    ({ partOfSpeech }) =>
      partOfSpeech === 'interjection' || (partOfSpeech === 'phrase' && phrase.includes(' ')),
  );
  return SET_PHRASES.get(phrase) ?? entry?.meanings[0]?.text;
}

/** Matches a greeting or an idiom that stands between punctuation marks. */
const SET_PHRASE: EnglishParser<Fragment> = ({ tokens }, start) => {
  if (start > 0 && tokens[start - 1]?.kind !== 'punctuation') return [];
  const parses: Parse<Fragment>[] = [];
  for (
    let end = start + 1;
    end <= Math.min(tokens.length, start + MAXIMUM_SET_PHRASE_LENGTH);
    end++
  ) {
    const text = findSetPhrase(
      tokens
        .slice(start, end)
        .map(({ key }) => key)
        .join(' '),
    );
    const next = tokens[end];
    // After a request, "please" is an adverb of that request.
    if (start > 0 && tokens[start]?.key === 'please') break;
    const isDelimited = !next || next.kind === 'punctuation';
    const precedesName = next?.readings.some(
      ({ partOfSpeech, cost }) => partOfSpeech === 'name' && cost === 0,
    );
    if (text !== undefined && (isDelimited || precedesName))
      parses.push({
        value: { kind: 'setPhrase', text },
        end,
        cost: isDelimited ? -2 : FRAGMENT_COST - 1,
      });
  }
  return parses;
};

function definePhraseFragment<Value extends Phrase>(
  parser: EnglishParser<Value>,
  cost: number,
): EnglishParser<Fragment> {
  return sequence(
    [parser],
    (phrase: Value): Fragment => ({ kind: 'phrase', phrase }),
    FRAGMENT_COST + cost,
  );
}

/** A question mark calls for a question, and its absence for none. */
const PUNCTUATED_SENTENCE: EnglishParser<Sentence> = (input, start) => {
  const isQuestion = input.tokens.some(({ key }) => key === '?');
  return SENTENCE(input, start).map((parse) => {
    const { mood } = getFirstClause(parse.value);
    const mismatchCost = isQuestion
      ? mood === 'question'
        ? 0
        : mood === 'imperative'
          ? 3
          : 1
      : mood === 'question'
        ? input.tokens.at(-1)?.key === '.'
          ? 6
          : 1
        : 0;
    return { ...parse, cost: parse.cost + mismatchCost };
  });
};

/** Restricts `parser` to short text without final punctuation, such as a sign or a menu line. */
function inHeading<Value>(parser: EnglishParser<Value>): EnglishParser<Value> {
  return (input, start) => {
    const isHeading =
      input.tokens.length <= MAXIMUM_HEADING_LENGTH &&
      !/^[.?!]/.test(input.tokens.at(-1)?.key ?? '');
    return isHeading ? parser(input, start) : [];
  };
}

/** "…, isn't it?" asks for agreement. Its negation is not part of the meaning. */
const TAG_QUESTION = sequence(
  [
    COMMA,
    AUXILIARY,
    NOT,
    word('i', 'you', 'he', 'she', 'it', 'we', 'they', 'there'),
    lookahead((next) => next?.key === '?'),
  ],
  (): Fragment => ({ kind: 'setPhrase', text: ', ખરું ને' }),
);

const FRAGMENT = defineRule<Token, Fragment>(() => [
  SET_PHRASE,
  definePhraseFragment(PUNCTUATED_SENTENCE, 0),
  definePhraseFragment(SENTENCE_WITH_SPEAKER, 0),
  definePhraseFragment(inHeading(VERBLESS_CLAUSE), -0.7),
  definePhraseFragment(
    inHeading(
      sequence(
        [NOMINAL],
        (nominal) => nominal,
        (nominal) => (isBareVerbHomograph(nominal) ? 1.5 : 0),
      ),
    ),
    -1,
  ),
  definePhraseFragment(inHeading(PARTICIPLE_CLAUSE), 1.5),
  definePhraseFragment(NOMINAL, 1.5),
  TAG_QUESTION,
  definePhraseFragment(LEADING_ADJUNCT, 1.5),
  ...[LEADING_ADJUNCT, NOMINAL].map((parser: EnglishParser<Phrase>) =>
    sequence(
      [word('not'), parser],
      (_, phrase): Fragment => ({ kind: 'phrase', phrase, isNegated: true }),
      FRAGMENT_COST + 2,
    ),
  ),
  definePhraseFragment(ADJECTIVE_PHRASE, 1.8),
  definePhraseFragment(FINITE_PREDICATE, 3.8),
  definePhraseFragment(PARTICIPLE_CLAUSE, 3),
  definePhraseFragment(EMBEDDED_QUESTION, 3),
]);

/** Any token is a fragment, so that every sentence has a cover, even after the step limit. */
const FRAGMENT_OR_TOKEN: EnglishParser<Fragment> = (input, start) => {
  const token = input.tokens[start];
  if (!token) return [];
  const isConjunction = token.readings.some(({ partOfSpeech }) => partOfSpeech === 'conjunction');
  const cost = token.kind === 'punctuation' ? 0.5 : isConjunction ? 2 : FRAGMENT_COST + 5;
  return [...FRAGMENT(input, start), { value: { kind: 'token', token }, end: start + 1, cost }];
};

/** Divides after the last punctuation mark within the limit, or else at the limit. */
function divideTokens(tokens: Token[]): Token[][] {
  if (tokens.length <= MAXIMUM_TOKEN_COUNT) return [tokens];
  const markIndex = tokens
    .slice(0, MAXIMUM_TOKEN_COUNT)
    .findLastIndex(({ kind }) => kind === 'punctuation');
  const end = markIndex > MAXIMUM_TOKEN_COUNT / 3 ? markIndex + 1 : MAXIMUM_TOKEN_COUNT;
  return [tokens.slice(0, end), ...divideTokens(tokens.slice(end))];
}

function parsePart(tokens: Token[]): Parse<Fragment>[] {
  const input = createInput(tokens, STEPS_PER_TOKEN * tokens.length);
  // A cheap parse of the whole makes it unnecessary to look for fragments at the other tokens.
  const markIndex = tokens.findIndex(({ kind }) => kind === 'punctuation');
  const end = markIndex < 0 ? tokens.length : markIndex;
  const whole = FRAGMENT(input, 0).find(
    (parse) => parse.end === end && parse.cost < 2 * FRAGMENT_COST - 1,
  );
  if (whole && end >= tokens.length - 1) return [whole, ...FRAGMENT_OR_TOKEN(input, end)];
  return findCheapestCover(input, FRAGMENT_OR_TOKEN);
}

/** Returns the cheapest series of fragments that covers `tokens`, each with its cost. */
export function parseSentence(tokens: Token[]): Parse<Fragment>[] {
  let offset = 0;
  return divideTokens(tokens).flatMap((part) => {
    const parses = parsePart(part).map((parse) => ({ ...parse, end: offset + parse.end }));
    offset += part.length;
    return parses;
  });
}
