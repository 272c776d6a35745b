import type {
  AdjectivePhrase,
  Adjunct,
  AdverbPhrase,
  Clause,
  Nominal,
  NounPhrase,
  PrepositionalPhrase,
  RelativeClause,
  Sentence,
  SubordinateClause,
} from '../../clause';
import { defineRule, sequence, type Parser } from '../../parsing/combinators';
import type { Token, VerbForm } from '../analysis/token';
import { hasGap } from './gaps';

export type EnglishParser<Value> = Parser<Token, Value>;

/** A nonterminal. parse-sentence.ts fills `alternatives` from the rule tables. */
export type GrammarSymbol<Value> = EnglishParser<Value> & { alternatives: EnglishParser<Value>[] };

export interface Rule {
  symbol: { alternatives: unknown[] };
  parser: EnglishParser<unknown>;
}

/** A clause without its subject. `verbForms` are those that its first verb can be. */
export interface VerbPhrase extends Clause {
  verbForms: VerbForm[];
}

function declareSymbol<Value>(
  getSignature?: (value: Value) => string | number | boolean | undefined,
): GrammarSymbol<Value> {
  const alternatives: EnglishParser<Value>[] = [];
  return Object.assign(
    defineRule(() => alternatives, getSignature),
    { alternatives },
  );
}

/** A rule that rewrites `symbol` as `parsers`. `build` returns undefined to reject a match. */
export function rule<Value, Values extends unknown[]>(
  symbol: GrammarSymbol<Value>,
  parsers: [...{ [Index in keyof Values]: EnglishParser<Values[Index]> }],
  build: (...values: Values) => Value | undefined,
  cost: number | ((...values: Values) => number) = 0,
): Rule {
  return {
    symbol,
    parser: sequence<Token, Values, Value>(
      parsers as Parameters<typeof sequence<Token, Values, Value>>[0],
      build,
      cost,
    ),
  };
}

/** A rule that makes every match of `parser` a `symbol`. */
export function include<Value>(
  symbol: GrammarSymbol<Value>,
  parser: EnglishParser<NoInfer<Value>>,
  cost = 0,
): Rule {
  return cost === 0 ? { symbol, parser } : rule(symbol, [parser], (value: Value) => value, cost);
}

export function getVerbPhraseSignature(phrase: VerbPhrase): string {
  return `${phrase.verbForms[0]}${phrase.verbForms.length}${hasGap(phrase)}`;
}

/** A noun with the adjectives and nouns before it. */
export const NOUN_GROUP = declareSymbol<NounPhrase>();
export const QUANTITY = declareSymbol<string[]>();
export const DATE_OR_TIME = declareSymbol<NounPhrase>();
/** A noun phrase without postmodifiers. */
export const SIMPLE_NOUN_PHRASE = declareSymbol<NounPhrase>();
export const NOUN_PHRASE = declareSymbol<NounPhrase>();
export const NOUN_LIST = declareSymbol<Nominal>();
export const NOMINAL = declareSymbol<Nominal>();
export const RELATIVE_CLAUSE = declareSymbol<RelativeClause>();

export const ATTRIBUTIVE_ADJECTIVE = declareSymbol<AdjectivePhrase>();
export const SIMPLE_ADJECTIVE = declareSymbol<AdjectivePhrase>();
export const ADJECTIVE_PHRASE = declareSymbol<AdjectivePhrase>();
export const ADVERB_PHRASE = declareSymbol<AdverbPhrase>();
export const PREPOSITIONAL_PHRASE = declareSymbol<PrepositionalPhrase>();
export const TIME_ADVERBIAL = declareSymbol<PrepositionalPhrase>();
export const SUBORDINATE_CLAUSE = declareSymbol<SubordinateClause>();
export const LEADING_ADJUNCT = declareSymbol<Adjunct>();

export const VERB_PHRASE = declareSymbol<VerbPhrase>(getVerbPhraseSignature);
/** A verb phrase, or several that share a subject. */
export const FINITE_PREDICATE = declareSymbol<Sentence>(hasGap);
export const INFINITIVE = declareSymbol<Sentence>(hasGap);
export const GERUND = declareSymbol<Clause>();
export const PARTICIPLE_CLAUSE = declareSymbol<Clause>();

/** A subject and its predicate. */
export const STATEMENT = declareSymbol<Sentence>(hasGap);
/** An auxiliary, a subject and a verb phrase. */
export const INVERTED_CLAUSE = declareSymbol<Clause>(hasGap);
export const QUESTION = declareSymbol<Sentence>();
export const EMBEDDED_QUESTION = declareSymbol<Sentence>();
export const IMPERATIVE = declareSymbol<Sentence>();
/** A statement, question or imperative with the adjuncts before it. */
export const MAIN_CLAUSE = declareSymbol<Sentence>();
export const SENTENCE = declareSymbol<Sentence>();
export const REPORTED_CLAUSE = declareSymbol<Sentence>();
