/** Gujarati has no verb "have": the possessor takes a postposition that depends on what is had. */
import type { Clause } from '../../clause';
import { findPhrase, getHead } from '../sentence-tree';
import { CONDITIONS, ENGAGEMENTS, RELATIVES } from '../tables/noun-kinds';
import type { Construction } from './clause-plan';
import { findMeasuredNominal, getNounClass, isAnimate } from './nouns';
import { parseVerb } from './verbs';

/** The postposition of the subject of an obligation or a kinship: મારે. */
export const OBLIGATIVE = 'obligative';

function selectPossessorPostposition({ subject, object }: Clause): string {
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
      const isMeal = /^(breakfast|lunch|dinner|accident|operation|surgery|dream|fun)$/.test(
        getHead(clause.object),
      );
      if (
        clause.verb !== 'have' ||
        !clause.object ||
        isEating ||
        isMeal ||
        clause.mood === 'imperative' ||
        clause.mood === 'hortative'
      )
        return undefined;
      if (
        clause.mood === 'question' &&
        (clause.modality === 'ability' || clause.modality === 'permission')
      )
        return { ...clause, verb: 'get' };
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
