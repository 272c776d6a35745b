/** Changes of voice, aspect and modality that depend on the Gujarati verb. */
import { DEFAULT_AGREEMENT } from '@/common/gujarati/morphology/features';
import { inflectVerb } from '@/common/gujarati/morphology/verb-inflection';
import { createPronoun, findPhrase, getHead } from '../sentence-tree';
import { TIME_ADVERBS } from '../tables/adverbs';
import { STATIVE_PASSIVE_VERBS } from '../tables/verb-frames';
import type { ClausePlan, Construction } from './clause-plan';
import { getAgreement } from './nouns';
import type { GujaratiVerb } from './verbs';

function convertToActive(plan: ClausePlan, changes: Partial<GujaratiVerb> = {}): ClausePlan {
  return {
    ...plan,
    isPassive: false,
    gujaratiVerb: { ...plan.gujaratiVerb, transitivity: 'intransitive', ...changes },
  };
}

function addAuxiliary(verb: GujaratiVerb, participle: string, auxiliary: string): GujaratiVerb {
  return { ...verb, prefix: `${verb.prefix} ${participle}`.trim(), infinitive: auxiliary };
}

function hasPassiveVoice({ transitivity, infinitive, prefix }: GujaratiVerb): boolean {
  return transitivity === 'transitive' || /^(લાવવું|બોલવું|રમવું)$/.test(infinitive) || prefix === 'લઈ';
}

/** "My name is spelt wrongly" describes one thing, so it is a state rather than a habit. */
function hasSpecificSubject({ subject, adjuncts }: ClausePlan): boolean {
  return (
    subject?.type === 'noun' &&
    !subject.isPlural &&
    /^(my|your|his|her)$/.test(subject.determiner ?? '') &&
    !adjuncts.some(
      (adjunct) =>
        TIME_ADVERBS.has(getHead(adjunct)) ||
        (adjunct.type === 'preposition' && adjunct.preposition === ''),
    )
  );
}

export const VERB_CONSTRUCTIONS: Construction<ClausePlan>[] = [
  {
    example: 'He was bitten by a dog → કૂતરો તેને કરડ્યો',
    rewrite: (plan) => {
      const agent = findPhrase(plan, 'by');
      if (
        !plan.isPassive ||
        !agent ||
        plan.nonFiniteForm ||
        plan.object ||
        !(plan.gujaratiVerb.objectPostposition && !hasPassiveVoice(plan.gujaratiVerb))
      )
        return undefined;
      return {
        ...plan,
        isPassive: false,
        subject: agent.object,
        object: plan.subject,
        adjuncts: plan.adjuncts.filter((adjunct) => adjunct !== agent),
      };
    },
  },
  {
    example: 'He was born here → તેનો જન્મ અહીં થયો',
    rewrite: (plan) => {
      if (!plan.isPassive || hasPassiveVoice(plan.gujaratiVerb)) return undefined;
      // A state in English is the result of an event in Gujarati: "is stuck" → ફસાયો છે.
      const isState =
        plan.tense === 'present' &&
        !plan.modality &&
        !plan.isProgressive &&
        /^(જવું|ફસાવું)$/.test(plan.gujaratiVerb.infinitive);
      return {
        ...convertToActive(plan),
        isPerfect: plan.isPerfect || isState,
        isResultative: plan.nonFiniteForm === 'participle',
      };
    },
  },
  {
    example: 'It is written here → તે અહીં લખેલું છે',
    rewrite: (plan) => {
      const isSimple =
        !plan.modality &&
        !plan.isPerfect &&
        !plan.isProgressive &&
        !plan.nonFiniteForm &&
        plan.tense === 'present';
      const isState =
        plan.isPassive &&
        isSimple &&
        (STATIVE_PASSIVE_VERBS.has(plan.verb) ||
          hasSpecificSubject(plan) ||
          (plan.verb === 'make' &&
            (findPhrase(plan, 'of') ?? findPhrase(plan, 'from')) !== undefined)) &&
        !findPhrase(plan, 'by') &&
        !plan.gujaratiVerb.nounAgreement;
      if (!isState) return undefined;
      // The first word of a conjunct verb is itself the state: બંધ છે.
      const isConjunct = plan.gujaratiVerb.prefix !== '' && plan.gujaratiVerb.infinitive === 'કરવું';
      return isConjunct
        ? convertToActive(plan, { infinitive: 'હોવું' })
        : { ...convertToActive(plan), isResultative: true };
    },
  },
  {
    example: 'The flight was cancelled → ફ્લાઇટ રદ થઈ',
    rewrite: (plan) => {
      const { prefix, infinitive, objectPostposition, nounAgreement } = plan.gujaratiVerb;
      const isAdjectival =
        prefix !== '' && infinitive === 'કરવું' && !objectPostposition && !nounAgreement;
      const isAgentless =
        plan.isPassive &&
        !findPhrase(plan, 'by') &&
        !plan.object &&
        !plan.nonFiniteForm &&
        !plan.modality;
      return isAdjectival && isAgentless ? convertToActive(plan, { infinitive: 'થવું' }) : undefined;
    },
  },
  {
    example: 'Prices keep rising → કિંમતો વધતી રહે છે',
    rewrite: (plan) => {
      const { phase, gujaratiVerb } = plan;
      if (!phase) return undefined;
      const agreement =
        gujaratiVerb.nounAgreement && gujaratiVerb.transitivity !== 'transitive'
          ? { ...gujaratiVerb.nounAgreement, person: 3 as const }
          : getAgreement(plan.subject ?? createPronoun('you'));
      const participle =
        phase === 'inceptive'
          ? inflectVerb(gujaratiVerb.infinitive, 'infinitive', DEFAULT_AGREEMENT, 'oblique')
          : inflectVerb(gujaratiVerb.infinitive, 'imperfective', agreement);
      return {
        ...plan,
        gujaratiVerb: addAuxiliary(
          gujaratiVerb,
          participle,
          phase === 'inceptive' ? 'લાગવું' : 'રહેવું',
        ),
      };
    },
  },
  {
    example: 'I cannot see it → મને તે દેખાતું નથી',
    rewrite: (plan) => {
      const { transitivity, infinitive } = plan.gujaratiVerb;
      if (
        transitivity !== 'dative' ||
        (plan.modality !== 'ability' && plan.modality !== 'permission')
      )
        return undefined;
      // "May have" and "may feel" state a possibility, which stays.
      if (
        plan.mood === 'statement' &&
        infinitive !== 'મળવું' &&
        (plan.modality === 'permission' || infinitive === 'હોવું')
      )
        return undefined;
      if (infinitive === 'મળવું' && plan.tense === 'present')
        return { ...plan, modality: undefined, tense: plan.isNegative ? 'present' : 'future' };
      return {
        ...plan,
        modality: undefined,
        tense: plan.tense === 'future' && plan.mood === 'question' ? 'present' : plan.tense,
      };
    },
  },
  {
    example: 'The bus has already come → બસ આવી ગઈ છે',
    rewrite: (plan) => {
      const { infinitive, transitivity } = plan.gujaratiVerb;
      const already = plan.adjuncts.find((adjunct) => getHead(adjunct) === 'already');
      const isCompleted =
        plan.isPerfect &&
        !plan.isNegative &&
        !plan.isPassive &&
        !plan.isProgressive &&
        !plan.modality &&
        !plan.nonFiniteForm;
      const takesAuxiliary = already
        ? !/^(જવું|હોવું|લેવું|દેવું|જોઈવું)$/.test(infinitive)
        : infinitive === 'થવું' && transitivity === 'intransitive';
      if (
        !isCompleted ||
        !takesAuxiliary ||
        plan.adjuncts.some((adjunct) => /never|ever/.test(getHead(adjunct)))
      )
        return undefined;
      const auxiliary = transitivity === 'transitive' ? 'દેવું' : 'જવું';
      const gujaratiVerb = addAuxiliary(
        plan.gujaratiVerb,
        inflectVerb(infinitive, 'connective'),
        auxiliary,
      );
      return {
        ...plan,
        gujaratiVerb,
        adjuncts: plan.adjuncts.filter((adjunct) => adjunct !== already),
      };
    },
  },
];
