import { GENITIVE_SUFFIXES } from '@/common/gujarati/morphology/postpositions';
import type { Adjunct, Nominal, Postmodifier } from '../../clause';
import { getHead, isPronoun } from '../sentence-tree';
import { QUESTION_WORDS } from '../tables/pronouns';
import { type ClausePlan } from '../transfer/clause-plan';
import { isAnimate } from '../transfer/nouns';

/** The constituents before the verb, in their neutral order. */
const NEUTRAL_ORDER = [
  'leading',
  'particle',
  'initial',
  'subject',
  'subjectNoun',
  'time',
  'recipient',
  'middle',
  'object',
  'complement',
  'preverbal',
  'predicate',
] as const;

type Constituent = (typeof NEUTRAL_ORDER)[number];

interface Movement {
  /** An example of the resulting order. */
  example: string;
  moves: Constituent;
  before: Constituent;
  applies: (clause: ClausePlan) => boolean | undefined;
}

function isQuestioned(nominal: Nominal | undefined): boolean {
  return nominal?.type === 'noun' && QUESTION_WORDS.has(nominal.determiner ?? nominal.head);
}

function isDefinite(nominal: Nominal | undefined): boolean {
  if (nominal?.type !== 'noun' || isQuestioned(nominal)) return false;
  if (isPronoun(nominal)) return !/thing/.test(nominal.head);
  return /^(this|these|that|those|my|your|his|her|our|their)$/.test(nominal.determiner ?? '');
}

/** The English subject is a thing, and in Gujarati only the genitive of the conjunct verb's noun. */
function hasGenitiveTopic({ subject, gujaratiVerb, mood }: ClausePlan): boolean {
  return (
    mood !== 'question' &&
    subject !== undefined &&
    !isAnimate(subject) &&
    gujaratiVerb.transitivity === 'intransitive' &&
    gujaratiVerb.nounAgreement !== undefined
  );
}

/** What is known comes early, and what is new or asked about stands next to the verb. */
const MOVEMENTS: Movement[] = [
  {
    example: 'આજે દુકાન બંધ છે',
    moves: 'time',
    before: 'subject',
    applies: ({ subject, nonFiniteForm, adjuncts }) =>
      !nonFiniteForm &&
      !adjuncts.some((adjunct) =>
        /^(yet|still|already|never|always|also|just|again|often|only|really)$/.test(
          getHead(adjunct),
        ),
      ) &&
      !isPronoun(subject) &&
      !isAnimate(subject),
  },
  {
    example: 'મંદિરમાં ફોટોગ્રાફીની મનાઈ છે',
    moves: 'middle',
    before: 'subject',
    applies: hasGenitiveTopic,
  },
  {
    example: 'અંદર ફોટોગ્રાફીની મનાઈ છે',
    moves: 'preverbal',
    before: 'subject',
    applies: hasGenitiveTopic,
  },
  {
    example: 'આ પત્ર ટેબલ પર મૂકો',
    moves: 'object',
    before: 'middle',
    applies: ({ object, adjuncts }) =>
      isDefinite(object) && !adjuncts.some(({ type }) => type === 'subordinate'),
  },
  {
    example: 'તમે અહીં શું કરો છો',
    moves: 'object',
    before: 'predicate',
    applies: ({ object }) => isQuestioned(object),
  },
  {
    example: 'હું અહીં તમારી રાહ જોઈશ',
    moves: 'object',
    before: 'predicate',
    applies: ({ gujaratiVerb }) =>
      GENITIVE_SUFFIXES.includes(gujaratiVerb.objectPostposition ?? ''),
  },
  {
    example: 'આ કોણે લખ્યું',
    moves: 'subject',
    before: 'preverbal',
    applies: ({ subject, gujaratiVerb }) =>
      isPronoun(subject) && isQuestioned(subject) && !gujaratiVerb.prefix,
  },
  {
    example: 'જે મેં વાંચ્યું',
    moves: 'object',
    before: 'subject',
    applies: ({ object }) =>
      object?.type === 'noun' && object.isRelativePronoun && object.determiner !== 'the',
  },
];

export function selectWordOrder(clause: ClausePlan): Constituent[] {
  return MOVEMENTS.filter(({ applies }) => applies(clause)).reduce<Constituent[]>(
    (order, { moves, before }) =>
      order
        .filter((name) => name !== moves)
        .flatMap((name) => (name === before ? [moves, name] : [name])),
    [...NEUTRAL_ORDER],
  );
}

/** Gujarati mirrors the English order of phrases, except that a source still precedes its goal. */
export function mirrorPhrases<Item extends Adjunct | Postmodifier>(phrases: Item[]): Item[] {
  const findIndex = (preposition: string): number =>
    phrases.findIndex(
      (phrase) => phrase.type === 'preposition' && phrase.preposition === preposition,
    );
  const [sourceIndex, goalIndex] = [findIndex('from'), findIndex('to')];
  const source = sourceIndex < goalIndex ? phrases[sourceIndex] : undefined;
  const mirrored = phrases.filter((phrase) => phrase !== source).reverse();
  return source ? [source, ...mirrored] : mirrored;
}
