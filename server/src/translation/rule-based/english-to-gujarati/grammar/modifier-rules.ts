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
  GERUND,
  include,
  INFINITIVE,
  LEADING_ADJUNCT,
  NOMINAL,
  PARTICIPLE_CLAUSE,
  PREPOSITIONAL_PHRASE,
  QUANTITY,
  SENTENCE,
  SIMPLE_ADJECTIVE,
  SIMPLE_NOUN_PHRASE,
  SUBORDINATE_CLAUSE,
  TIME_ADVERBIAL,
  type Rule,
} from './symbols';
import { BRACKET, lookahead, reading, token, word } from './terminals';

const INTENSIFIER = word(
  ...[...INTENSIFIERS.keys()].filter((key) => !/^(how|enough|that|as possible|so that)$/.test(key)),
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
  if (/^(today|tomorrow|yesterday|tonight)$/.test(getHead(object))) return 2;
  // "To" before a bare singular is more often an infinitive.
  const isBare =
    object.type === 'noun' &&
    object.category === 'common' &&
    !object.isPlural &&
    !object.determiner &&
    !object.possessor;
  if (preposition === 'to' && isBare && !/^(work|school|bed)$/.test(object.head)) return 1;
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
  SIMPLE_ADJECTIVE.createRule([reading('adjective')], ({ lemma, degree }) => ({
    type: 'adjective',
    head: lemma,
    degree,
  })),
  SIMPLE_ADJECTIVE.createRule(
    [reading('numeral', ({ lemma }) => /(first|second|third|th)$/.test(lemma))],
    ({ lemma }) => ({ type: 'adjective', head: lemma }),
  ),
  SIMPLE_ADJECTIVE.createRule(
    [token(({ text }) => /^\d+(st|nd|rd|th)$/.test(text))],
    ({ text }) => ({
      type: 'adjective',
      head: text,
    }),
  ),
  SIMPLE_ADJECTIVE.createRule([INTENSIFIER, SIMPLE_ADJECTIVE], intensify, (intensifier) =>
    intensifier === 'as' ? 2 : -0.1,
  ),
  SIMPLE_ADJECTIVE.createRule(
    [MANNER_ADVERB, SIMPLE_ADJECTIVE],
    ({ lemma }, adjective) => intensify(lemma, adjective),
    0.4,
  ),
  // "ten years old", "two metres long"
  SIMPLE_ADJECTIVE.createRule(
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
  ATTRIBUTIVE_ADJECTIVE.createRule(
    [SIMPLE_ADJECTIVE, word('and', 'or', 'but'), SIMPLE_ADJECTIVE],
    (first, conjunction, phrase) => ({ ...first, conjunct: { conjunction, phrase } }),
    0.3,
  ),
  ATTRIBUTIVE_ADJECTIVE.createRule(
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
  // "two years younger than me"
  ADJECTIVE_PHRASE.createRule(
    [QUANTITY, reading('noun'), ADJECTIVE_PHRASE],
    (quantity, { lemma }, adjective) =>
      adjective.degree === 'comparative'
        ? { ...adjective, measure: { type: 'noun', category: 'common', head: lemma, quantity } }
        : undefined,
    -0.5,
  ),
  // "worth seeing", "used to waiting"
  ADJECTIVE_PHRASE.createRule(
    [word('worth', 'used to', 'busy'), GERUND],
    (head, object) => ({
      type: 'adjective',
      head: `${head}/gerund`,
      complement: createPrepositionalPhrase(head, object),
    }),
    -0.5,
  ),
  ADJECTIVE_PHRASE.createRule([SIMPLE_ADJECTIVE, word('enough')], (adjective, enough) =>
    intensify(enough, adjective),
  ),
  ADJECTIVE_PHRASE.createRule(
    [SIMPLE_ADJECTIVE, PREPOSITIONAL_PHRASE],
    (adjective, complement) => ({ ...adjective, complement }),
    getAdjectiveComplementCost,
  ),
  ADJECTIVE_PHRASE.createRule(
    [word('as'), SIMPLE_ADJECTIVE, word('as'), NOMINAL],
    (_, adjective, __, object) => ({
      ...adjective,
      complement: createPrepositionalPhrase('as much as', object),
    }),
    -1,
  ),
  ADJECTIVE_PHRASE.createRule(
    [SIMPLE_ADJECTIVE, word('and', 'or', 'but', ',', ', and', ', but'), ADJECTIVE_PHRASE],
    (first, conjunction, phrase) => ({
      ...first,
      conjunct: { conjunction: conjunction.replace(', ', ''), phrase },
    }),
    0.4,
  ),

  ADVERB_PHRASE.createRule(
    [reading('adverb', ({ lemma }) => !QUESTION_ADVERBS.has(lemma))],
    ({ lemma, degree }) => ({ type: 'adverb', head: lemma, degree }),
  ),
  ADVERB_PHRASE.createRule([INTENSIFIER, ADVERB_PHRASE], intensify, (intensifier) =>
    intensifier === 'as' ? 2 : 0,
  ),

  ADVERB_PHRASE.createRule(
    [word('as'), ADVERB_PHRASE, word('as possible', 'as you can')],
    (_, adverb) => intensify('as possible', adverb),
    -2,
  ),
  ADJECTIVE_PHRASE.createRule(
    [word('as'), SIMPLE_ADJECTIVE, word('as possible')],
    (_, adjective) => intensify('as possible', adjective),
    -2,
  ),

  PREPOSITIONAL_PHRASE.createRule(
    [PREPOSITION, NOMINAL],
    ({ lemma }, object) => createPrepositionalPhrase(lemma, object),
    ({ lemma }, object) => getObjectCost(lemma, object),
  ),
  PREPOSITIONAL_PHRASE.createRule(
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
  PREPOSITIONAL_PHRASE.createRule(
    [SIMPLE_NOUN_PHRASE, word(...ENGLISH_POSTPOSITIONS)],
    (object, postposition) => createPrepositionalPhrase(postposition, object),
    (object, postposition) =>
      TIME_UNITS.has(object.head) || (postposition === 'away' && object.quantity) ? -1 : Infinity,
  ),

  TIME_ADVERBIAL.createRule(
    [SIMPLE_NOUN_PHRASE],
    (object) => createPrepositionalPhrase('', object),
    getTimeAdverbialCost,
  ),
  // "tomorrow morning"
  TIME_ADVERBIAL.createRule(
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

  SUBORDINATE_CLAUSE.createRule(
    [reading('conjunction', ({ lemma }) => SUBORDINATORS.has(lemma)), SENTENCE],
    ({ lemma }, clause) => ({ type: 'subordinate', conjunction: lemma, clause }),
    ({ lemma }, clause) =>
      (lemma === 'as' || lemma === 'where' ? 1 : 0.3) +
      (getFirstClause(clause).mood === 'statement' ? 0 : 5),
  ),
  // "if possible", "when needed"
  SUBORDINATE_CLAUSE.createRule(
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
  SUBORDINATE_CLAUSE.createRule(
    [word('if', 'when', 'once', 'unless', 'until', 'as'), PARTICIPLE_CLAUSE],
    (conjunction, clause) =>
      clause.isPassive
        ? { type: 'subordinate', conjunction, clause: { ...clause, nonFiniteForm: undefined } }
        : undefined,
    1,
  ),
  SUBORDINATE_CLAUSE.createRule(
    [optional(word('in order', 'so as')), INFINITIVE],
    (_, clause) => ({ type: 'subordinate', conjunction: '', clause }),
    (marker) => (marker ? -1.5 : 1),
  ),

  include(LEADING_ADJUNCT, ADVERB_PHRASE, 0.3),
  include(LEADING_ADJUNCT, PREPOSITIONAL_PHRASE, 0.5),
  include(LEADING_ADJUNCT, TIME_ADVERBIAL, 0.6),
  include(LEADING_ADJUNCT, SUBORDINATE_CLAUSE),
  LEADING_ADJUNCT.createRule(
    [PARTICIPLE_CLAUSE, lookahead((next) => next?.key === ',')],
    (clause) => ({ type: 'subordinate', conjunction: '', clause }),
    1.5,
  ),
  LEADING_ADJUNCT.createRule([BRACKET], ({ text }) => ({
    type: 'apposition',
    phrase: createLiteral(text),
    isBracketed: true,
  })),
];
