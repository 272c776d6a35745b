import { isUncountableNoun } from '@/common/english/inflect';
import type { Nominal, NounPhrase } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { defineExtension, extend, optional, sequence } from '../../parsing/combinators';
import type { Reading } from '../analysis/token';
import { createLiteral, createPronoun, isPronoun } from '../sentence-tree';
import { NOMINAL_ADVERBS } from '../tables/adverbs';
import { LIMITERS, PLURAL_DETERMINERS, SINGULAR_DETERMINERS } from '../tables/determiners';
import { TIME_UNITS } from '../tables/noun-kinds';
import { POSSESSIVE_PRONOUNS, QUANTIFIER_PRONOUNS, QUESTION_WORDS } from '../tables/pronouns';
import { NUMBERED_NOUNS } from '../tables/noun-frames';
import { getNounClass } from '../transfer/nouns';
import { addModifier, POSTMODIFIERS } from './noun-postmodifiers';
import {
  ATTRIBUTIVE_ADJECTIVE,
  GERUND,
  include,
  NOMINAL,
  NOUN_GROUP,
  NOUN_LIST,
  NOUN_PHRASE,
  QUANTITY,
  SIMPLE_ADJECTIVE,
  SIMPLE_NOUN_PHRASE,
  type Rule,
} from './symbols';
import { COMMA, lookahead, quotable, reading, token, word } from './terminals';

const DETERMINER = reading('determiner', ({ lemma }) => !QUESTION_WORDS.has(lemma));
const QUOTABLE_NOUN_GROUP = quotable(NOUN_GROUP);
const CONJUNCTION = word('and', 'or', 'as well as', 'nor', '/', 'but not', 'but also');
const LABEL = token(
  ({ kind, text }) => kind === 'number' || kind === 'literal' || /^[A-HJ-Z]$/.test(text),
);

function createNoun({ lemma, isPlural, contextSense }: Reading): NounPhrase {
  return { type: 'noun', category: 'common', head: lemma, isPlural, contextSense };
}

function createName({ lemma }: Reading): NounPhrase {
  return { type: 'noun', category: 'name', head: lemma };
}

function addLabel(phrase: NounPhrase, label: string): NounPhrase {
  return { ...phrase, label };
}

/** "Next week" takes no further modifier, so a word before it belongs to another phrase. */
function isDeicticTime({ head, modifiers }: NounPhrase): boolean {
  return TIME_UNITS.has(head) && /^(next|last)$/.test(modifiers?.[0]?.head ?? '');
}

function getCompoundCost(modifier: Reading, group: NounPhrase): number {
  const precedesAdjective = group.modifiers?.[0]?.type === 'adjective';
  const isTitle = findEntry(modifier.lemma, 'noun')?.nounClass === 'person';
  const nameCost = group.category === 'name' && !isTitle ? 1 : 0;
  // In "a kind woman", "kind" is the adjective.
  const adjectiveCost =
    getNounClass(group) === 'person' && findEntry(modifier.lemma, 'adjective') ? 2 : 0;
  return 1 + (modifier.isPlural ? 2 : 0) + (precedesAdjective ? 2 : 0) + nameCost + adjectiveCost;
}

function getDeterminerCost(determiner: string, group: NounPhrase, quantity?: string[]): number {
  if (NOMINAL_ADVERBS.has(group.head) && !/^(outside|inside)$/.test(group.head)) return Infinity;
  if (quantity) return 0.3;
  const disagrees = group.isPlural
    ? SINGULAR_DETERMINERS.has(determiner)
    : PLURAL_DETERMINERS.has(determiner) && group.head !== 'people';
  return disagrees ? 3 : 0;
}

/** A countable noun in the singular usually has a determiner. */
function getBareNounCost({ category, isPlural, head, label }: NounPhrase): number {
  if (category !== 'common' || isPlural || label) return 0.1;
  return isUncountableNoun(head) ? 0.3 : 0.9;
}

const POSSESSED_GROUP = defineExtension(
  sequence([word("'s"), optional(QUANTITY), NOUN_GROUP], (_, quantity, group) => ({
    ...group,
    quantity,
  })),
  (possessor: NounPhrase, group): NounPhrase => ({ ...group, possessor }),
  (possessor) => (isPronoun(possessor) && !/one|body|other/.test(possessor.head) ? Infinity : 0),
);

function coordinate(first: Nominal, conjunction: string, rest: Nominal): Nominal {
  const continuesList =
    rest.type === 'nounCoordination' && [',', rest.conjunction].includes(conjunction);
  return continuesList
    ? { ...rest, items: [first, ...rest.items] }
    : { type: 'nounCoordination', conjunction, items: [first, rest] };
}

/** Conjuncts tend to be of one kind. */
function getCoordinationCost(first: NounPhrase, second: Nominal): number {
  const next = second.type === 'nounCoordination' ? second.items[0] : second;
  const isAlike = next?.type === 'noun' && next.category === first.category;
  return (
    (isAlike ? 0.6 : 1.3) +
    (first.postmodifiers?.length && !(next?.type === 'noun' && next.determiner) ? 0.4 : 0)
  );
}

export const NOUN_RULES: Rule[] = [
  NOUN_GROUP.createRule([reading('noun')], createNoun),
  NOUN_GROUP.createRule([reading('name')], createName),
  NOUN_GROUP.createRule([token(({ kind }) => kind === 'literal')], ({ text }) =>
    createLiteral(text),
  ),
  // "room 12", "vitamin D"
  NOUN_GROUP.createRule(
    [reading('noun'), LABEL],
    (noun, { text }) => addLabel(createNoun(noun), text),
    (noun) => (noun.isPlural ? 3 : 1.2),
  ),
  // "gate number 2"
  NOUN_GROUP.createRule(
    [reading('noun'), word('number'), LABEL],
    (noun, _, { text }) =>
      addModifier(
        { ...createNoun(noun), isModifier: true },
        { type: 'noun', category: 'common', head: 'number', label: text },
      ),
    0.3,
  ),
  NOUN_GROUP.createRule(
    [reading('name'), LABEL],
    (name, { text }) => addLabel(createName(name), text),
    1.2,
  ),
  NOUN_GROUP.createRule(
    [word(...NUMBERED_NOUNS), reading('numeral')],
    (head, { lemma }) => ({ type: 'noun', category: 'common', head, label: lemma }),
    0.5,
  ),
  NOUN_GROUP.createRule([ATTRIBUTIVE_ADJECTIVE, NOUN_GROUP], addModifier, (_, group) =>
    isDeicticTime(group) ? 4 : group.category === 'name' ? 0.8 : 0.2,
  ),
  NOUN_GROUP.createRule(
    [ATTRIBUTIVE_ADJECTIVE, COMMA, NOUN_GROUP],
    (adjective, _, group) =>
      group.modifiers?.[0]?.type === 'adjective' ? addModifier(adjective, group) : undefined,
    1,
  ),
  NOUN_GROUP.createRule(
    [reading('noun'), NOUN_GROUP],
    (noun, group) => addModifier({ ...createNoun(noun), isModifier: true }, group),
    getCompoundCost,
  ),
  NOUN_GROUP.createRule(
    [reading('name'), NOUN_GROUP],
    (name, group) => addModifier(createName(name), group),
    (_, group) => (group.category === 'name' && group.modifiers?.[0]?.type !== 'adjective' ? 0 : 1),
  ),
  NOUN_GROUP.createRule(
    [token(({ kind }) => kind === 'literal'), NOUN_GROUP],
    ({ text }, group) => addModifier(createLiteral(text), group),
    1,
  ),
  // "a ten minute walk", "the last two days"
  NOUN_GROUP.createRule(
    [QUANTITY, reading('noun'), NOUN_GROUP],
    (quantity, unit, group) => addModifier({ ...createNoun(unit), quantity }, group),
    (_, unit) => (unit.isPlural ? 3 : 1.2),
  ),
  NOUN_GROUP.createRule(
    [ATTRIBUTIVE_ADJECTIVE, QUANTITY, NOUN_GROUP],
    (adjective, quantity, group) => addModifier(adjective, { ...group, quantity }),
    1,
  ),
  // "the red one"
  NOUN_GROUP.createRule([SIMPLE_ADJECTIVE, word('one', 'ones')], (adjective, one) => ({
    type: 'noun',
    category: 'common',
    head: '',
    isPlural: one === 'ones',
    modifiers: [adjective],
  })),

  SIMPLE_NOUN_PHRASE.createRule([QUOTABLE_NOUN_GROUP], (group) => group, getBareNounCost),
  SIMPLE_NOUN_PHRASE.createRule(
    [QUANTITY, NOUN_GROUP],
    (quantity, group) => ({ ...group, quantity }),
    (quantity, group) => (group.isPlural || /^(one|1)$/.test(quantity.join()) ? 0 : 0.6),
  ),
  SIMPLE_NOUN_PHRASE.createRule(
    [DETERMINER, optional(QUANTITY), QUOTABLE_NOUN_GROUP],
    ({ lemma }, quantity, group) => ({
      ...group,
      determiner: lemma,
      quantity: quantity ?? group.quantity,
    }),
    ({ lemma }, quantity, group) => getDeterminerCost(lemma, group, quantity),
  ),
  // "all my friends"
  SIMPLE_NOUN_PHRASE.createRule(
    [word('all', 'all of', 'both'), DETERMINER, NOUN_GROUP],
    (quantifier, { lemma }, group) => ({
      ...addModifier({ type: 'adjective', head: quantifier.replace(' of', '') }, group),
      determiner: lemma,
    }),
    -0.2,
  ),
  // "the poor"
  SIMPLE_NOUN_PHRASE.createRule(
    [word('the'), SIMPLE_ADJECTIVE],
    (_, adjective) => ({ type: 'noun', category: 'common', head: '', modifiers: [adjective] }),
    (_, { degree }) => (degree ? 1.5 : 3),
  ),
  SIMPLE_NOUN_PHRASE.createRule(
    [reading('pronoun', ({ lemma }) => !QUESTION_WORDS.has(lemma))],
    ({ lemma }) => createPronoun(lemma),
    ({ lemma }) => (QUANTIFIER_PRONOUNS.has(lemma) ? 1 : 0),
  ),
  SIMPLE_NOUN_PHRASE.createRule([word('those'), lookahead((next) => next?.key === 'who')], () =>
    createPronoun('those people'),
  ),
  // "these two"
  SIMPLE_NOUN_PHRASE.createRule(
    [word('these', 'those', 'the', 'all'), QUANTITY],
    (determiner, quantity) => ({
      type: 'noun',
      category: 'number',
      head: '',
      determiner,
      quantity,
    }),
    1.3,
  ),
  // "not all students"
  SIMPLE_NOUN_PHRASE.createRule(
    [
      word('not'),
      lookahead((next) =>
        /^(all|every|everyone|everybody|everything|many|much)$/.test(next?.key ?? ''),
      ),
      SIMPLE_NOUN_PHRASE,
    ],
    (limiter, _, phrase) => (phrase.limiter ? undefined : { ...phrase, limiter }),
    3,
  ),
  SIMPLE_NOUN_PHRASE.createRule([word('another one', 'one more')], () => createPronoun('another')),
  // "something cold"
  SIMPLE_NOUN_PHRASE.createRule(
    [word('something', 'anything', 'nothing'), SIMPLE_ADJECTIVE],
    (head, adjective) => addModifier(adjective, createPronoun(head)),
    0.3,
  ),
  SIMPLE_NOUN_PHRASE.createRule(
    [word(...POSSESSIVE_PRONOUNS.keys())],
    (pronoun) => ({
      type: 'noun',
      category: 'common',
      head: '',
      determiner: POSSESSIVE_PRONOUNS.get(pronoun),
    }),
    (pronoun) => (/^(his|whose)$/.test(pronoun) ? 3 : -0.5),
  ),
  SIMPLE_NOUN_PHRASE.createRule(
    [word(...LIMITERS.keys()), SIMPLE_NOUN_PHRASE],
    (limiter, phrase) => (phrase.limiter ? undefined : { ...phrase, limiter }),
    (limiter, phrase) =>
      phrase.quantity || /half/.test(phrase.determiner ?? '')
        ? -0.2
        : /^(only|even|especially|just|almost|nearly)$/.test(limiter)
          ? 0.8
          : Infinity,
  ),

  include(
    NOUN_PHRASE,
    quotable(extend(extend(SIMPLE_NOUN_PHRASE, [POSSESSED_GROUP]), POSTMODIFIERS)),
  ),

  NOUN_LIST.createRule(
    [NOUN_PHRASE, optional(COMMA), CONJUNCTION, NOMINAL],
    (first, _, conjunction, rest) => coordinate(first, conjunction, rest),
    (first, comma, _, rest) => getCoordinationCost(first, rest) + (comma ? 1.2 : 0),
  ),
  // "tea, not coffee"
  NOUN_LIST.createRule(
    [NOUN_PHRASE, word(', not', 'and not'), NOUN_PHRASE],
    (first, _, second) => coordinate(first, 'but not', second),
    0.5,
  ),
  NOUN_LIST.createRule(
    [NOUN_PHRASE, COMMA, NOUN_LIST],
    coordinate,
    (first, _, rest) => getCoordinationCost(first, rest) - 0.5,
  ),
  include(NOMINAL, NOUN_PHRASE),
  include(NOMINAL, NOUN_LIST),
  NOMINAL.createRule(
    [word('both', 'either', 'neither', 'not only'), NOUN_LIST],
    (first, list) =>
      first === 'not only' && list.type === 'nounCoordination'
        ? { ...list, conjunction: first }
        : list,
    -1,
  ),
  include(NOMINAL, GERUND, 1.3),
  // "giving or taking a bribe"
  NOMINAL.createRule([GERUND, word('and', 'or'), GERUND], coordinate, 1.5),
];
