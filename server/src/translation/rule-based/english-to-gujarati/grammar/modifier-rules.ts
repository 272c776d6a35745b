import type {
  AdjectivePhrase,
  AdverbPhrase,
  Nominal,
  NounPhrase,
  PrepositionalPhrase,
} from '../../clause';
import { optional } from '../../parsing/combinators';
import { createLiteral, getFirstClause, getHead } from '../sentence-tree';
import { ADJECTIVE_PREPOSITIONS } from '../tables/adjective-frames';
import { INTENSIFIERS, NOMINAL_ADVERBS, QUESTION_ADVERBS } from '../tables/adverbs';
import { SUBORDINATORS } from '../tables/conjunctions';
import {
  DAY_PARTS,
  OTHER_TIME_NOUNS,
  TIME_MODIFIERS,
  TIME_UNITS,
  WEEKDAYS,
} from '../tables/noun-kinds';
import { ENGLISH_POSTPOSITIONS, GERUND_PREPOSITIONS } from '../tables/prepositions';
import { SUBJECT_PRONOUNS } from '../tables/pronouns';
import {
  ADJECTIVE_PHRASE,
  ADVERB_PHRASE,
  ATTRIBUTIVE_ADJECTIVE,
  include,
  INFINITIVE,
  LEADING_ADJUNCT,
  NOMINAL,
  PARTICIPLE_CLAUSE,
  PREPOSITIONAL_PHRASE,
  QUANTITY,
  rule,
  SENTENCE,
  SIMPLE_ADJECTIVE,
  SIMPLE_NOUN_PHRASE,
  SUBORDINATE_CLAUSE,
  TIME_ADVERBIAL,
  type Rule,
} from './symbols';
import { BRACKET, lookahead, reading, token, word } from './terminals';

const INTENSIFIER = word(
  ...[...INTENSIFIERS.keys()].filter((key) => !/^(how|enough|that)$/.test(key)),
);
const PREPOSITION = reading('preposition', ({ lemma }) => !ENGLISH_POSTPOSITIONS.has(lemma));
const MANNER_ADVERB = reading('adverb', ({ lemma }) => lemma.endsWith('ly'));

function intensify<Value extends AdjectivePhrase | AdverbPhrase>(
  intensifier: string,
  phrase: Value,
): Value {
  if (intensifier === 'more') return { ...phrase, degree: 'comparative' };
  if (intensifier === 'most') return { ...phrase, degree: 'superlative' };
  return { ...phrase, intensifiers: [intensifier, ...(phrase.intensifiers ?? [])] };
}

function createPrepositionalPhrase(preposition: string, object: Nominal): PrepositionalPhrase {
  return { type: 'preposition', preposition, object };
}

function getObjectCost(preposition: string, object: Nominal): number {
  if (SUBJECT_PRONOUNS.has(getHead(object))) return 5;
  if (object.type === 'clause') return -0.8;
  return GERUND_PREPOSITIONS.has(preposition) ? Infinity : 0;
}

function getTimeAdverbialCost(phrase: NounPhrase): number {
  const head = getHead(phrase);
  if (![TIME_UNITS, DAY_PARTS, WEEKDAYS, OTHER_TIME_NOUNS].some((nouns) => nouns.has(head)))
    return Infinity;
  const words = [phrase.determiner ?? '', ...(phrase.modifiers ?? []).map(getHead)];
  if (words.some((modifier) => TIME_MODIFIERS.has(modifier))) return -0.5;
  // "three times" and "two hours" are adverbials, unless the verb needs an object.
  if (head === 'time' && phrase.isPlural) return 0;
  return phrase.quantity || /^(a|an|a few|many|some)$/.test(phrase.determiner ?? '')
    ? 1.2
    : WEEKDAYS.has(head)
      ? 2.5
      : Infinity;
}

function getAdjectiveComplementCost(
  adjective: AdjectivePhrase,
  { preposition }: PrepositionalPhrase,
): number {
  if (ADJECTIVE_PREPOSITIONS.has(`${adjective.head} ${preposition}`)) return -0.3;
  return preposition === 'than' || preposition === 'of' ? 0 : Infinity;
}

export const MODIFIER_RULES: Rule[] = [
  rule(SIMPLE_ADJECTIVE, [reading('adjective')], ({ lemma, degree }) => ({
    type: 'adjective',
    head: lemma,
    degree,
  })),
  rule(
    SIMPLE_ADJECTIVE,
    [reading('numeral', ({ lemma }) => /(first|second|third|th)$/.test(lemma))],
    ({ lemma }) => ({ type: 'adjective', head: lemma }),
  ),
  rule(SIMPLE_ADJECTIVE, [token(({ text }) => /^\d+(st|nd|rd|th)$/.test(text))], ({ text }) => ({
    type: 'adjective',
    head: text,
  })),
  rule(SIMPLE_ADJECTIVE, [INTENSIFIER, SIMPLE_ADJECTIVE], intensify, (intensifier) =>
    intensifier === 'as' ? 2 : -0.1,
  ),
  rule(
    SIMPLE_ADJECTIVE,
    [MANNER_ADVERB, SIMPLE_ADJECTIVE],
    ({ lemma }, adjective) => intensify(lemma, adjective),
    0.4,
  ),
  // "ten years old", "two metres long"
  rule(
    SIMPLE_ADJECTIVE,
    [
      QUANTITY,
      reading('noun'),
      word('old', 'long', 'tall', 'high', 'wide', 'deep', 'late', 'early'),
    ],
    (quantity, { lemma }, head) => ({
      type: 'adjective',
      head,
      complement: createPrepositionalPhrase('', {
        type: 'noun',
        category: 'common',
        head: lemma,
        quantity,
      }),
    }),
    -1,
  ),

  include(ATTRIBUTIVE_ADJECTIVE, SIMPLE_ADJECTIVE),
  rule(
    ATTRIBUTIVE_ADJECTIVE,
    [SIMPLE_ADJECTIVE, word('and', 'or', 'but'), SIMPLE_ADJECTIVE],
    (first, conjunction, phrase) => ({ ...first, conjunct: { conjunction, phrase } }),
    0.3,
  ),
  rule(
    ATTRIBUTIVE_ADJECTIVE,
    [
      optional(MANNER_ADVERB),
      reading(
        'verb',
        ({ verbForms, tokenCount }) =>
          tokenCount === 1 && !!verbForms?.some((form) => form.endsWith('Participle')),
      ),
    ],
    (adverb, { lemma, verbForms }) => ({
      type: 'adjective',
      head: lemma,
      participle: verbForms?.includes('pastParticiple') ? 'past' : 'present',
      intensifiers: adverb && [adverb.lemma],
    }),
    2,
  ),

  include(ADJECTIVE_PHRASE, SIMPLE_ADJECTIVE),
  rule(ADJECTIVE_PHRASE, [SIMPLE_ADJECTIVE, word('enough')], (adjective, enough) =>
    intensify(enough, adjective),
  ),
  rule(
    ADJECTIVE_PHRASE,
    [SIMPLE_ADJECTIVE, PREPOSITIONAL_PHRASE],
    (adjective, complement) => ({ ...adjective, complement }),
    getAdjectiveComplementCost,
  ),
  rule(
    ADJECTIVE_PHRASE,
    [word('as'), SIMPLE_ADJECTIVE, word('as'), NOMINAL],
    (_, adjective, __, object) => ({
      ...adjective,
      complement: createPrepositionalPhrase('as much as', object),
    }),
    -1,
  ),
  rule(
    ADJECTIVE_PHRASE,
    [SIMPLE_ADJECTIVE, word('and', 'or', 'but', ',', ', and', ', but'), ADJECTIVE_PHRASE],
    (first, conjunction, phrase) => ({
      ...first,
      conjunct: { conjunction: conjunction.replace(', ', ''), phrase },
    }),
    0.4,
  ),

  rule(
    ADVERB_PHRASE,
    [reading('adverb', ({ lemma }) => !QUESTION_ADVERBS.has(lemma))],
    ({ lemma, degree }) => ({ type: 'adverb', head: lemma, degree }),
  ),
  rule(ADVERB_PHRASE, [INTENSIFIER, ADVERB_PHRASE], intensify, (intensifier) =>
    intensifier === 'as' ? 2 : 0,
  ),

  rule(
    PREPOSITIONAL_PHRASE,
    [PREPOSITION, NOMINAL],
    ({ lemma }, object) => createPrepositionalPhrase(lemma, object),
    ({ lemma }, object) => getObjectCost(lemma, object),
  ),
  rule(
    PREPOSITIONAL_PHRASE,
    [
      word(
        'from',
        'since',
        'until',
        'till',
        'by',
        'for',
        'near',
        'before',
        'after',
        'than',
        'of',
        'in',
        'around',
      ),
      word(...NOMINAL_ADVERBS.keys()),
    ],
    (preposition, head) =>
      QUESTION_ADVERBS.has(head)
        ? undefined
        : createPrepositionalPhrase(preposition, { type: 'noun', category: 'common', head }),
    -0.5,
  ),
  rule(
    PREPOSITIONAL_PHRASE,
    [SIMPLE_NOUN_PHRASE, word(...ENGLISH_POSTPOSITIONS)],
    (object, postposition) => createPrepositionalPhrase(postposition, object),
    (object, postposition) =>
      TIME_UNITS.has(object.head) || (postposition === 'away' && object.quantity) ? -1 : Infinity,
  ),

  rule(
    TIME_ADVERBIAL,
    [SIMPLE_NOUN_PHRASE],
    (object) => createPrepositionalPhrase('', object),
    getTimeAdverbialCost,
  ),
  // "tomorrow morning"
  rule(
    TIME_ADVERBIAL,
    [word('tomorrow', 'yesterday', 'today', ...WEEKDAYS), word(...DAY_PARTS)],
    (day, head) =>
      createPrepositionalPhrase('', {
        type: 'noun',
        category: 'common',
        head,
        modifiers: [{ type: 'noun', category: 'date', head: day }],
      }),
    -1,
  ),

  rule(
    SUBORDINATE_CLAUSE,
    [reading('conjunction', ({ lemma }) => SUBORDINATORS.has(lemma)), SENTENCE],
    ({ lemma }, clause) => ({ type: 'subordinate', conjunction: lemma, clause }),
    ({ lemma }, clause) =>
      (lemma === 'as' || lemma === 'where' ? 1 : 0.3) +
      (getFirstClause(clause).mood === 'statement' ? 0 : 5),
  ),
  // "if possible", "when needed"
  rule(
    SUBORDINATE_CLAUSE,
    [word('if', 'when', 'unless', 'although', 'though', 'until'), ADJECTIVE_PHRASE],
    (conjunction, predicate) => ({
      type: 'subordinate',
      conjunction,
      clause: {
        type: 'clause',
        mood: 'statement',
        tense: 'present',
        verb: 'be',
        predicate,
        adjuncts: [],
      },
    }),
    1.5,
  ),
  rule(
    SUBORDINATE_CLAUSE,
    [word('if', 'when', 'once', 'unless', 'until', 'as'), PARTICIPLE_CLAUSE],
    (conjunction, clause) =>
      clause.isPassive
        ? { type: 'subordinate', conjunction, clause: { ...clause, nonFiniteForm: undefined } }
        : undefined,
    1,
  ),
  rule(
    SUBORDINATE_CLAUSE,
    [optional(word('in order', 'so as')), INFINITIVE],
    (_, clause) => ({ type: 'subordinate', conjunction: '', clause }),
    (marker) => (marker ? -1.5 : 1),
  ),

  include(LEADING_ADJUNCT, ADVERB_PHRASE, 0.3),
  include(LEADING_ADJUNCT, PREPOSITIONAL_PHRASE, 0.5),
  include(LEADING_ADJUNCT, TIME_ADVERBIAL, 0.6),
  include(LEADING_ADJUNCT, SUBORDINATE_CLAUSE),
  rule(
    LEADING_ADJUNCT,
    [PARTICIPLE_CLAUSE, lookahead((next) => next?.key === ',')],
    (clause) => ({ type: 'subordinate', conjunction: '', clause }),
    1.5,
  ),
  rule(LEADING_ADJUNCT, [BRACKET], ({ text }) => ({
    type: 'apposition',
    phrase: createLiteral(text),
    isBracketed: true,
  })),
];
