import type { Nominal, NounPhrase } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { defineRule, optional, sequence } from '../../parsing/combinators';
import { type Token } from '../analysis/token';
import {
  createLiteral,
  createPrepositionalPhrase,
  getFirstClause,
  getHead,
} from '../sentence-tree';
import { NOMINAL_ADVERBS, QUESTION_ADVERBS } from '../tables/adverbs';
import { SUBORDINATORS } from '../tables/conjunctions';
import {
  DAY_PARTS,
  MONTHS,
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
  SENTENCE,
  SIMPLE_NOUN_PHRASE,
  SUBORDINATE_CLAUSE,
  TIME_ADVERBIAL,
  type Rule,
} from './symbols';
import { BOUNDARY, BRACKET, lookahead, reading, token, word } from './terminals';

const PREPOSITION = reading('preposition', ({ lemma }) => !ENGLISH_POSTPOSITIONS.has(lemma));

const ORDINAL = token(({ key }) =>
  /^(first|second|third|(four|fif|six|seven|eigh|nin|ten|eleven|twelf|[a-z]+teen|[a-z]+tie)th)$/.test(
    key,
  ),
);
const MONTH_OF_DATE = sequence([word('of'), SIMPLE_NOUN_PHRASE], (_, phrase) =>
  getHead(phrase) === 'month' || MONTHS.has(getHead(phrase)) ? phrase : undefined,
);
const FREQUENCY = defineRule<Token, string[]>(() => [
  sequence([word('once', 'twice')], (adverb) => [adverb === 'once' ? 'one' : 'two']),
  sequence([QUANTITY, word('times', 'time')], (quantity) => quantity),
]);

function getObjectCost(preposition: string, object: Nominal): number {
  if (SUBJECT_PRONOUNS.has(getHead(object))) return 5;
  if (object.type === 'clause') return -0.8;
  if (GERUND_PREPOSITIONS.has(preposition)) return Infinity;
  if (/^(today|tomorrow|yesterday|tonight)$/.test(getHead(object))) return 2;
  // "To" before a bare singular is more often an infinitive.
  const isBare =
    object.type === 'noun' &&
    object.category === 'common' &&
    !object.isPlural &&
    !object.determiner &&
    !object.possessor;
  // "After washing" has the verb, although "washing" is also a noun.
  if (
    isBare &&
    object.head.endsWith('ing') &&
    !object.modifiers &&
    !DAY_PARTS.has(object.head) &&
    !/^(building|meeting|wedding|training|parking)$/.test(object.head)
  )
    return 3;
  if (preposition === 'to' && isBare && !/^(work|school|bed)$/.test(object.head)) return 1;
  return 0;
}

function getTimeAdverbialCost(phrase: NounPhrase): number {
  const head = getHead(phrase);
  if (
    ![TIME_UNITS, DAY_PARTS, WEEKDAYS, OTHER_TIME_NOUNS].some((nouns) => nouns.has(head)) &&
    findEntry(head, phrase.category === 'name' ? 'name' : 'noun')?.nounClass !== 'time'
  )
    return Infinity;
  const words = [phrase.determiner ?? '', ...(phrase.modifiers ?? []).map(getHead)];
  if (words.some((modifier) => TIME_MODIFIERS.has(modifier) || modifier === 'same')) return -0.5;
  // "three times" and "two hours" are adverbials, unless the verb needs an object.
  if (head === 'time' && phrase.isPlural) return 0;
  return phrase.quantity ||
    /^(a|an|half an?|a few|many|some|one more|another)$/.test(phrase.determiner ?? '')
    ? 1.2
    : WEEKDAYS.has(head)
      ? 2.5
      : Infinity;
}

export const ADJUNCT_RULES: Rule[] = [
  // "described as unsafe"
  PREPOSITIONAL_PHRASE.createRule(
    [word('as'), ATTRIBUTIVE_ADJECTIVE],
    (preposition, adjective) =>
      createPrepositionalPhrase(preposition, {
        type: 'noun',
        category: 'common',
        head: '',
        modifiers: [adjective],
      }),
    1,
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

  // "on the seventh", "from the first of next month"
  PREPOSITIONAL_PHRASE.createRule(
    [
      word('on', 'by', 'from', 'until', 'till', 'before'),
      word('the'),
      ORDINAL,
      optional(MONTH_OF_DATE),
      BOUNDARY,
    ],
    (preposition, _, { key }, possessor) =>
      createPrepositionalPhrase(preposition, {
        type: 'noun',
        category: 'common',
        head: 'date',
        modifiers: [{ type: 'adjective', head: key }],
        possessor,
      }),
    -1,
  ),
  TIME_ADVERBIAL.createRule(
    [SIMPLE_NOUN_PHRASE],
    (object) => createPrepositionalPhrase('', object),
    getTimeAdverbialCost,
  ),
  // "twice a day", "three times a week"
  TIME_ADVERBIAL.createRule(
    [FREQUENCY, word('a', 'an', 'per', 'every', 'in a'), word(...TIME_UNITS)],
    (count, _, head) =>
      createPrepositionalPhrase('', {
        type: 'noun',
        category: 'common',
        head: 'time',
        quantity: count,
        postmodifiers: [
          createPrepositionalPhrase('into', { type: 'noun', category: 'common', head }),
        ],
      }),
    -2,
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
