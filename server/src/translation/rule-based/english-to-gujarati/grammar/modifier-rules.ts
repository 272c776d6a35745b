import type { AdjectivePhrase, AdverbPhrase, PrepositionalPhrase } from '../../clause';
import { optional } from '../../parsing/combinators';
import { createPrepositionalPhrase } from '../sentence-tree';
import { ADJECTIVE_PREPOSITIONS } from '../tables/adjective-frames';
import { INTENSIFIERS, QUESTION_ADVERBS } from '../tables/adverbs';
import {
  ADJECTIVE_PHRASE,
  ADVERB_PHRASE,
  ATTRIBUTIVE_ADJECTIVE,
  GERUND,
  include,
  NOMINAL,
  PREPOSITIONAL_PHRASE,
  QUANTITY,
  SIMPLE_ADJECTIVE,
  type Rule,
} from './symbols';
import { reading, token, word } from './terminals';

const INTENSIFIER = word(
  ...[...INTENSIFIERS.keys()].filter((key) => !/^(how|enough|that|as possible|so that)$/.test(key)),
);
const MANNER_ADVERB = reading('adverb', ({ lemma }) => lemma.endsWith('ly'));

function intensify<Value extends AdjectivePhrase | AdverbPhrase>(
  intensifier: string,
  phrase: Value,
): Value {
  if (intensifier === 'more') return { ...phrase, degree: 'comparative' };
  if (intensifier === 'most') return { ...phrase, degree: 'superlative' };
  return { ...phrase, intensifiers: [intensifier, ...(phrase.intensifiers ?? [])] };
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
  SIMPLE_ADJECTIVE.createRule([INTENSIFIER, SIMPLE_ADJECTIVE], intensify, -0.1),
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
      word('old', 'long', 'tall', 'high', 'wide', 'deep', 'late', 'early', 'pregnant'),
    ],
    (quantity, { lemma, isPlural }, head) => ({
      type: 'adjective',
      head,
      complement: createPrepositionalPhrase('', {
        type: 'noun',
        category: 'common',
        head: lemma,
        isPlural,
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
    1.6,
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
  ADVERB_PHRASE.createRule([INTENSIFIER, ADVERB_PHRASE], intensify, 0),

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
];
