/** English clauses with "be" that are not a plain copula in Gujarati. */
import type { AdjectivePhrase, Clause, NounPhrase } from '../../clause';
import { findPhrase, getFirstClause, getHead, isPronoun } from '../sentence-tree';
import {
  AMBIENT_ADJECTIVES,
  RESULT_ADJECTIVES,
  STATE_ADJECTIVES,
} from '../tables/adjective-frames';
import { WEEKDAYS } from '../tables/noun-kinds';
import type { Construction, DraftPlan } from './clause-plan';
import { getNounClass, isAnimate } from './nouns';
import { parseVerb } from './verbs';

function getAdjective({ verb, predicate, object }: Clause): AdjectivePhrase | undefined {
  const isLinking = /^(be|feel|get|go|become)$/.test(verb) && !object;
  return isLinking && predicate?.type === 'adjective' && !predicate.conjunct
    ? predicate
    : undefined;
}

function hasDummySubject({ subject }: Clause): boolean {
  return getHead(subject) === 'it' && isPronoun(subject);
}

/** Replaces an adjective by the verb that `table` lists for it. Its complement becomes the object. */
function convertAdjectiveToVerb(
  clause: Clause,
  table: ReadonlyMap<string, string>,
): DraftPlan | undefined {
  const adjective = getAdjective(clause);
  if (!adjective) return undefined;
  const { head, complement, intensifiers = [] } = adjective;
  const keys = [
    `${head}/${clause.mood}`,
    `${head}/${clause.verb}`,
    `${head}/${getHead(clause.subject)}`,
    complement?.type === 'preposition' ? `${head}/+${complement.preposition}` : '',
    isAnimate(clause.subject) ? `${head}/person` : '',
    hasDummySubject(clause) ? `${head}/dummy` : '',
    head,
  ];
  const notation = keys.map((key) => table.get(key)).find((value) => value !== undefined);
  if (notation === undefined) return undefined;
  const gujaratiVerb = parseVerb(notation);
  const phrase = complement?.type === 'preposition' ? complement : undefined;
  const object = gujaratiVerb.objectPostposition ? phrase?.object : undefined;
  const adverbs = intensifiers.map((intensifier) => ({
    type: 'adverb' as const,
    head: intensifier === 'so' || intensifier === 'too' ? 'a lot' : intensifier,
  }));
  const adjuncts = [...adverbs, ...clause.adjuncts, ...(phrase && !object ? [phrase] : [])];
  const subject =
    hasDummySubject(clause) && gujaratiVerb.transitivity === 'dative' ? undefined : clause.subject;
  return { ...clause, subject, predicate: undefined, object, adjuncts, gujaratiVerb };
}

function isTimeOfDay(predicate: Clause['predicate']): predicate is NounPhrase {
  return predicate?.type === 'noun' && predicate.category === 'clockTime';
}

export const COPULA_CONSTRUCTIONS: Construction[] = [
  {
    example: 'It is hard to say → કહેવું અઘરું છે',
    rewrite: (clause) => {
      const { complement, verb, predicate } = clause;
      if (!hasDummySubject(clause) || !complement) return undefined;
      const isSubjectClause =
        verb === 'be' && predicate && complement.type === 'clause' && complement.nonFiniteForm;
      if (isSubjectClause)
        return {
          ...clause,
          subject: { ...complement, nonFiniteForm: 'gerund' },
          complement: undefined,
        };
      return verb === 'be' && !getFirstClause(complement).nonFiniteForm
        ? undefined
        : { ...clause, subject: undefined };
    },
  },
  {
    example: 'It is hot today → આજે ગરમી છે',
    rewrite: (clause) => {
      const isAmbient =
        hasDummySubject(clause) &&
        (clause.adjuncts.length > 0 ||
          !!getAdjective(clause)?.intensifiers ||
          !/^(hot|warm|cold)$/.test(getHead(clause.predicate)));
      const plan = isAmbient
        ? convertAdjectiveToVerb({ ...clause, subject: undefined }, AMBIENT_ADJECTIVES)
        : undefined;
      // "It is getting dark" is a change.
      return plan?.gujaratiVerb && clause.verb !== 'be'
        ? { ...plan, gujaratiVerb: { ...plan.gujaratiVerb, infinitive: 'થવું' } }
        : plan;
    },
  },
  {
    example: 'It is raining → વરસાદ પડી રહ્યો છે',
    rewrite: (clause) => {
      const isImpersonal =
        /^(rain|snow)$/.test(clause.verb) ||
        (clause.verb === 'take' &&
          (!clause.object ||
            getNounClass(clause.object) === 'time' ||
            /^(courage|patience|practice|skill|effort)$/.test(getHead(clause.object)))) ||
        (clause.verb === 'hurt' && !clause.object) ||
        (clause.verb === 'cost' && clause.tense === 'future') ||
        (clause.verb === 'be' &&
          (WEEKDAYS.has(getHead(clause.predicate)) ||
            /^(time|birthday|holiday|anniversary)$/.test(getHead(clause.predicate))));
      return hasDummySubject(clause) && isImpersonal
        ? { ...clause, subject: undefined }
        : undefined;
    },
  },
  {
    example: "It is five o'clock → પાંચ વાગ્યા છે",
    rewrite: (clause) => {
      const { predicate } = clause;
      return clause.verb === 'be' &&
        isTimeOfDay(predicate) &&
        (hasDummySubject(clause) || getHead(clause.subject) === 'time')
        ? { ...clause, subject: undefined }
        : undefined;
    },
  },
  {
    example: 'What time is it there? → ત્યાં કેટલા વાગ્યા છે?',
    rewrite: (clause) => {
      const adjuncts = clause.adjuncts.filter((adjunct) => getHead(adjunct) !== 'what time');
      const asksTime =
        clause.verb === 'be' && hasDummySubject(clause) && adjuncts.length < clause.adjuncts.length;
      return asksTime
        ? { ...clause, subject: undefined, adjuncts, gujaratiVerb: parseVerb('કેટલા વાગ્યા હોવા:i') }
        : undefined;
    },
  },
  {
    example: 'Today is Monday → આજે સોમવાર છે',
    rewrite: (clause) => {
      const head = getHead(clause.subject);
      if (
        clause.verb !== 'be' ||
        !/^(today|tomorrow|yesterday|tonight)$/.test(head) ||
        clause.predicate?.type !== 'noun'
      )
        return undefined;
      return {
        ...clause,
        subject: clause.predicate,
        predicate: undefined,
        isExistential: true,
        adjuncts: [{ type: 'adverb', head }, ...clause.adjuncts],
      };
    },
  },
  {
    example: 'What is wrong with the fan? → પંખાને શું થયું છે?',
    rewrite: (clause) => {
      const sufferer = findPhrase(clause, 'with')?.object;
      if (
        clause.verb !== 'be' ||
        getHead(clause.predicate) !== 'wrong' ||
        !sufferer ||
        !isPronoun(clause.subject)
      )
        return undefined;
      return {
        ...clause,
        subject: sufferer,
        object: clause.subject,
        predicate: undefined,
        adjuncts: clause.adjuncts.filter(({ type }) => type !== 'preposition'),
        isPerfect: true,
        gujaratiVerb: parseVerb('થવું:d'),
      };
    },
  },
  {
    example: 'How old are you? → તમારી ઉંમર કેટલી છે?',
    rewrite: (clause) => {
      const adjective = getAdjective(clause);
      if (
        adjective?.head !== 'old' ||
        adjective.intensifiers?.[0] !== 'how' ||
        !isAnimate(clause.subject)
      )
        return undefined;
      return { ...clause, predicate: undefined, gujaratiVerb: parseVerb('ઉંમર કેટલી હોવી:i') };
    },
  },
  {
    example: 'How much is this pen? → આ પેનની કિંમત કેટલી છે?',
    rewrite: (clause) => {
      const asksAmount =
        getHead(clause.predicate ?? clause.object) === 'how much' &&
        /^(be|cost)$/.test(clause.verb) &&
        clause.tense === 'present';
      if (
        !asksAmount ||
        /^(fare|fee|price|rent|bill|charge|cost|salary|total|fine|discount)$/.test(
          getHead(clause.subject),
        )
      )
        return undefined;
      return {
        ...clause,
        predicate: undefined,
        object: undefined,
        gujaratiVerb: parseVerb('કિંમત કેટલી હોવી:i'),
      };
    },
  },
  {
    example: 'I have been to Goa → હું ગોવા ગયો છું',
    rewrite: (clause) =>
      clause.verb === 'be' && clause.isPerfect && !clause.predicate && findPhrase(clause, 'to')
        ? { ...clause, verb: 'go' }
        : undefined,
  },
  {
    example: 'I will be back → હું પાછો આવીશ',
    rewrite: (clause) => {
      const isBack = clause.predicate
        ? clause.predicate.type === 'adjective' && clause.predicate.head === 'back'
        : clause.adjuncts.some((adjunct) => getHead(adjunct) === 'back');
      if (clause.verb !== 'be' || !isBack) return undefined;
      const adjuncts = clause.adjuncts.filter((adjunct) => getHead(adjunct) !== 'back');
      return {
        ...clause,
        verb: 'come back',
        predicate: undefined,
        adjuncts,
        isPerfect: clause.tense === 'present' && !clause.modality,
      };
    },
  },
  {
    example: 'There was an accident → અકસ્માત થયો',
    rewrite: (clause) =>
      clause.isExistential &&
      clause.tense === 'past' &&
      /^(accident|explosion|earthquake|quarrel|fight|delay|mistake|misunderstanding|theft)$/.test(
        getHead(clause.subject),
      )
        ? { ...clause, gujaratiVerb: parseVerb('થવું:i') }
        : undefined,
  },
  {
    example: 'She is from Surat → તે સુરતની છે',
    rewrite: (clause) => {
      const origin =
        clause.verb === 'be' && !clause.predicate && !clause.isExistential
          ? findPhrase(clause, 'from')
          : undefined;
      if (
        !origin ||
        findPhrase(clause, 'to') ||
        clause.adjuncts.some((adjunct) => /far/.test(getHead(adjunct)))
      )
        return undefined;
      return {
        ...clause,
        adjuncts: clause.adjuncts.map((adjunct) =>
          adjunct === origin ? { ...origin, preposition: 'of' } : adjunct,
        ),
      };
    },
  },
  {
    example: 'How was the film? → ફિલ્મ કેવી હતી?',
    rewrite: (clause) => {
      const how = clause.adjuncts.find((adjunct) => getHead(adjunct) === 'how');
      if (!how || clause.predicate || !/^(be|feel|look|taste|like)$/.test(clause.verb))
        return undefined;
      const head = clause.verb === 'be' && isAnimate(clause.subject) ? 'how/person' : 'how/thing';
      return {
        ...clause,
        predicate: { type: 'adjective', head },
        adjuncts: clause.adjuncts.filter((adjunct) => adjunct !== how),
      };
    },
  },
  {
    example: 'I am afraid → મને ડર લાગે છે',
    rewrite: (clause) => {
      const plan = convertAdjectiveToVerb(clause, STATE_ADJECTIVES);
      return plan && { ...plan, isProgressive: false };
    },
  },
  {
    example: 'I am hungry → મને ભૂખ લાગી છે',
    rewrite: (clause) => {
      const plan = convertAdjectiveToVerb(clause, RESULT_ADJECTIVES);
      return (
        plan && {
          ...plan,
          isPerfect:
            plan.isPerfect ||
            (clause.verb === 'be' &&
              (clause.tense !== 'future' || getHead(clause.predicate) !== 'late') &&
              !clause.modality &&
              plan.gujaratiVerb?.infinitive !== 'હોવું'),
        }
      );
    },
  },
];
