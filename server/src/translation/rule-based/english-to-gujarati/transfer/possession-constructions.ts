/** Gujarati has no verb "have": the possessor takes a postposition that depends on what is had. */
import type { Clause } from '../../clause';
import { findPhrase, getHead } from '../sentence-tree';
import { CONDITIONS, ENGAGEMENTS, EVENT_OBJECTS, RELATIVES } from '../tables/noun-kinds';
import type { Construction } from './clause-plan';
import { findMeasuredNominal, getNounClass, isAnimate } from './nouns';
import { parseVerb } from './verbs';

/** The postposition of the subject of an obligation or a kinship: મારે. */
export const OBLIGATIVE = 'obligative';

/** "A stone in the kidney" is a condition, whatever the noun. */
function isInBody({ object, adjuncts }: Clause): boolean {
  const phrases = [...adjuncts, ...(object?.type === 'noun' ? (object.postmodifiers ?? []) : [])];
  return phrases.some(
    (phrase) =>
      phrase.type === 'preposition' &&
      /^(in|on)$/.test(phrase.preposition) &&
      getHead(phrase.object) !== 'hand' &&
      getNounClass(phrase.object) === 'body',
  );
}

function selectPossessorPostposition(clause: Clause): string {
  const { subject, object } = clause;
  const first = object?.type === 'nounCoordination' ? object.items[0] : object;
  const head = getHead((first?.type === 'noun' ? findMeasuredNominal(first) : undefined) ?? first);
  if (
    !isAnimate(subject) &&
    !/^(company|government|team|shop|bank)$/.test(getHead(subject)) &&
    !(subject?.type === 'noun' && subject.category === 'name')
  )
    return 'માં';
  if (
    CONDITIONS.has(head) ||
    isInBody(clause) ||
    /ache$|pain$|attack$/.test(head) ||
    getNounClass(object) === 'condition'
  )
    return 'ને';
  if (RELATIVES.has(head)) return /^(i|we|you)$/.test(getHead(subject)) ? OBLIGATIVE : 'ને';
  if (ENGAGEMENTS.has(head) && /^(i|we|you)$/.test(getHead(subject))) return OBLIGATIVE;
  return ENGAGEMENTS.has(head) ||
    getNounClass(object) === 'event' ||
    getNounClass(object) === 'body'
    ? 'નું'
    : 'પાસે';
}

export const POSSESSION_CONSTRUCTIONS: Construction[] = [
  {
    example: 'We are out of milk → અમારી પાસે દૂધ ખલાસ થઈ ગયું છે',
    rewrite: (clause) => {
      const phrase =
        clause.verb === 'be' && !clause.predicate && isAnimate(clause.subject)
          ? findPhrase(clause, 'out of')
          : undefined;
      if (!phrase || !/^(food|substance)$/.test(getNounClass(phrase.object) ?? ''))
        return undefined;
      return {
        ...clause,
        object: phrase.object,
        adjuncts: clause.adjuncts.filter((adjunct) => adjunct !== phrase),
        isPerfect: true,
        gujaratiVerb: parseVerb('ખલાસ થઈ જવું:d@પાસે'),
      };
    },
  },
  {
    example: 'I have a fever → મને તાવ છે',
    rewrite: (clause) => {
      const isEating =
        getNounClass(clause.object) === 'food' &&
        clause.mood !== 'question' &&
        (clause.tense !== 'present' || clause.modality || clause.isProgressive || clause.isPerfect);
      const isEvent = EVENT_OBJECTS.has(getHead(clause.object));
      if (
        clause.verb !== 'have' ||
        !clause.object ||
        isEating ||
        isEvent ||
        clause.mood === 'imperative' ||
        clause.mood === 'hortative'
      )
        return undefined;
      if (
        clause.mood === 'question' &&
        (clause.modality === 'ability' || clause.modality === 'permission')
      )
        return { ...clause, verb: 'get' };
      if (clause.isPerfect && /^baby\b/.test(getHead(clause.object)))
        return { ...clause, gujaratiVerb: parseVerb('આવવું:d') };
      if (/^(breakfast|lunch|dinner)$/.test(getHead(findPhrase(clause, 'for')?.object)))
        return { ...clause, verb: 'eat' };
      return {
        ...clause,
        isPerfect: false,
        gujaratiVerb: parseVerb(`હોવું:d@${selectPossessorPostposition(clause)}`),
      };
    },
  },
];
