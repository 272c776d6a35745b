import type { Clause } from '../../clause';
import { getFirstClause, getHead, updateFirstClause } from '../sentence-tree';
import { ADDRESSING_VERBS } from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import type { ClausePlan, Construction, DraftPlan } from './clause-plan';
import { COPULA_CONSTRUCTIONS } from './copula-constructions';
import { MODAL_CONSTRUCTIONS } from './modal-constructions';
import { isAnimate } from './nouns';
import { listObjectKinds } from './postpositions';
import { translateVerb } from './verbs';

const ARGUMENT_CONSTRUCTIONS: Construction[] = [
  {
    example: 'I want you to come → હું ઇચ્છું છું કે તમે આવો',
    rewrite: (clause) => {
      const { verb, object, complement } = clause;
      if (!/^(want|need|expect|cause)$/.test(verb) || !object || !complement) return undefined;
      const finite = updateFirstClause(complement, (inner) => ({
        ...inner,
        subject: object,
        nonFiniteForm: undefined,
        modality: 'proposal',
      }));
      return {
        ...clause,
        object: undefined,
        complement: finite,
        gujaratiVerb: translateVerb({ ...clause, verb: verb === 'need' ? 'want' : verb }),
      };
    },
  },
  {
    example: 'He is said to be rich → કહેવાય છે કે તે ધનવાન છે',
    rewrite: (clause) => {
      const { verb, subject, complement, isPassive } = clause;
      const isRaising = isPassive
        ? /^(say|believe|think|report|know|consider)$/.test(verb)
        : /^(seem|appear)$/.test(verb);
      if (!isRaising || !complement || !getFirstClause(complement).nonFiniteForm) return undefined;
      return {
        ...clause,
        subject: undefined,
        complement: updateFirstClause(complement, (inner) => ({
          ...inner,
          subject,
          nonFiniteForm: undefined,
        })),
      };
    },
  },
  {
    example: 'We reached Surat → અમે સુરત પહોંચ્યા',
    rewrite: (clause) =>
      clause.verb === 'reach' && clause.object
        ? {
            ...clause,
            object: undefined,
            adjuncts: [
              { type: 'preposition', preposition: 'to', object: clause.object },
              ...clause.adjuncts,
            ],
          }
        : undefined,
  },
  {
    example: 'Wait for me → મારી રાહ જુઓ',
    rewrite: (clause) => {
      const phrase = clause.adjuncts.find(
        (adjunct) =>
          adjunct.type === 'preposition' &&
          VERB_PREPOSITIONS.get(`${clause.verb} ${adjunct.preposition}`) === 'object' &&
          !(adjunct.object && listObjectKinds(adjunct.object).includes('duration')),
      );
      if (phrase?.type !== 'preposition') return undefined;
      const withObject = { ...clause, indirectObject: clause.object, object: phrase.object };
      return {
        ...withObject,
        gujaratiVerb: translateVerb({ ...withObject, indirectObject: undefined }),
        adjuncts: clause.adjuncts.filter((adjunct) => adjunct !== phrase),
      };
    },
  },
  {
    example: 'She told me → તેણે મને કહ્યું',
    rewrite: (clause) => {
      const { verb, object, complement } = clause;
      const isAddressee =
        (ADDRESSING_VERBS.has(verb) && isAnimate(object)) ||
        (complement && object && !/^(see|hear|watch|find|keep|take)$/.test(verb));
      if (!isAddressee || clause.indirectObject) return undefined;
      return {
        ...clause,
        gujaratiVerb: clause.gujaratiVerb ?? translateVerb(clause),
        indirectObject: object,
        object: undefined,
      };
    },
  },
  {
    example: 'I have been waiting for an hour → હું એક કલાકથી રાહ જોઈ રહ્યો છું',
    rewrite: (clause) => {
      if (!clause.isPerfect || clause.modality) return undefined;
      const adjuncts = clause.adjuncts.map((adjunct) =>
        adjunct.type === 'preposition' &&
        adjunct.preposition === 'for' &&
        adjunct.object &&
        listObjectKinds(adjunct.object).includes('duration')
          ? { ...adjunct, preposition: 'since' }
          : adjunct,
      );
      const continues = adjuncts.some(
        (adjunct) =>
          (adjunct.type === 'preposition' && adjunct.preposition === 'since') ||
          /^(how long|since when)$/.test(getHead(adjunct)),
      );
      const isState = /^(be|have|live|know|work|stay)$/.test(clause.verb) && !clause.isPassive;
      return { ...clause, adjuncts, isPerfect: !(clause.isProgressive || (continues && isState)) };
    },
  },
];

/** Each construction applies to the result of those before it. */
const CONSTRUCTIONS = [...MODAL_CONSTRUCTIONS, ...ARGUMENT_CONSTRUCTIONS, ...COPULA_CONSTRUCTIONS];

/** Removes the features that the meaning of the Gujarati verb already contains. */
function adaptToVerb(plan: ClausePlan): ClausePlan {
  const { transitivity, infinitive } = plan.gujaratiVerb;
  const isDative = transitivity === 'dative';
  const isPassive =
    plan.isPassive &&
    (transitivity === 'transitive' ||
      /^(લાવવું|બોલવું|રમવું)$/.test(infinitive) ||
      plan.gujaratiVerb.prefix === 'લઈ');
  if (plan.isPassive && isDative)
    return {
      ...plan,
      isPassive,
      gujaratiVerb: { ...plan.gujaratiVerb, transitivity: 'intransitive' },
    };
  if (isDative && plan.modality === 'ability') {
    const tense =
      infinitive === 'મળવું' && !plan.isNegative && plan.tense === 'present' ? 'future' : plan.tense;
    return {
      ...plan,
      modality: undefined,
      tense: plan.mood === 'question' && infinitive !== 'મળવું' ? 'present' : tense,
    };
  }
  return { ...plan, isPassive };
}

export function transferClause(clause: Clause): ClausePlan {
  const draft = CONSTRUCTIONS.reduce<DraftPlan>(
    (plan, { rewrite }) => rewrite(plan) ?? plan,
    clause,
  );
  return adaptToVerb({ ...draft, gujaratiVerb: draft.gujaratiVerb ?? translateVerb(draft) });
}
