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
import { defineRule, sequence, type Parser, type ValuesOf } from '../../parsing/combinators';
import type { Token, VerbForm } from '../analysis/token';
import { hasGap } from './gaps';

export type EnglishParser<Value> = Parser<Token, Value>;

/** A nonterminal. parse-sentence.ts fills `alternatives` from the rule tables. */
export type GrammarSymbol<Value> = EnglishParser<Value> & {
  alternatives: EnglishParser<Value>[];
  /** Rewrites the symbol as `parsers`. `build` returns undefined to reject a match. */
  createRule: <Parsers extends EnglishParser<unknown>[]>(
    parsers: [...Parsers],
    build: (...values: ValuesOf<Parsers>) => Value | undefined,
    cost?: number | ((...values: ValuesOf<Parsers>) => number),
  ) => Rule;
};

export interface Rule {
  /** The list that the rule belongs in: that of the symbol which it rewrites. */
  alternatives: unknown[];
  parser: unknown;
}

/** A clause without its subject. `verbForms` are those that its first verb can be. */
export interface VerbPhrase extends Clause {
  verbForms: VerbForm[];
}

function declareSymbol<Value>(
  getSignature?: (value: Value) => string | number | boolean | undefined,
): GrammarSymbol<Value> {
  const alternatives: EnglishParser<Value>[] = [];
  const createRule: GrammarSymbol<Value>['createRule'] = (parsers, build, cost) => ({
    alternatives,
    parser: sequence(parsers, build, cost),
  });
  return Object.assign(
    defineRule(() => alternatives, getSignature),
    { alternatives, createRule },
  );
}

/** A rule that makes every match of `parser` a `symbol`. */
export function include<Value>(
  symbol: GrammarSymbol<Value>,
  parser: EnglishParser<NoInfer<Value>>,
  cost = 0,
): Rule {
  return cost === 0
    ? { alternatives: symbol.alternatives, parser }
    : symbol.createRule([parser], (value: Value) => value, cost);
}

function getVerbPhraseSignature(phrase: VerbPhrase): string {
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
/** Speech that is followed by who said it. */
export const SENTENCE_WITH_SPEAKER = declareSymbol<Sentence>();
/** A sign or a heading that omits "be". */
export const VERBLESS_CLAUSE = declareSymbol<Clause>();
