/** English verbs with an infinitive that Gujarati expresses as a form of the infinitive's verb. */
import type { Clause, Modality } from '../../clause';
import { getHead } from '../sentence-tree';
import type { Construction, DraftPlan } from './clause-plan';
import { isAnimate } from './nouns';
import { parseVerb } from './verbs';

/** Replaces the clause's verb by its non-finite complement, or by an infinitive of purpose. */
function raiseComplement(clause: Clause, features: Partial<DraftPlan>): DraftPlan | undefined {
  const purpose = clause.adjuncts.find(
    (adjunct) => adjunct.type === 'subordinate' && adjunct.conjunction === '',
  );
  const inner = clause.complement ?? (purpose?.type === 'subordinate' ? purpose.clause : undefined);
  if (
    inner?.type !== 'clause' ||
    !inner.nonFiniteForm ||
    inner.nonFiniteForm === 'participle' ||
    inner.mood === 'question' ||
    clause.object
  )
    return undefined;
  const isUncertain =
    !features.phase && (clause.modality === 'possibility' || clause.modality === 'permission');
  const { subject, mood, isYesNoQuestion, tense, nonFiniteForm, leadingAdjuncts, quotationMark } =
    clause;
  return {
    ...inner,
    ...{ subject, mood, isYesNoQuestion, tense, nonFiniteForm, leadingAdjuncts, quotationMark },
    ...(features.phase && { modality: clause.modality, isPerfect: clause.isPerfect }),
    isNegative: clause.isNegative || inner.isNegative,
    adjuncts: [
      ...(isUncertain ? [{ type: 'adverb' as const, head: 'perhaps' }] : []),
      ...clause.adjuncts.filter((adjunct) => adjunct !== purpose),
      ...inner.adjuncts,
    ],
    ...features,
  };
}

function defineModal(
  example: string,
  modality: Modality,
  matches: (clause: Clause) => boolean | undefined,
): Construction {
  return {
    example,
    rewrite: (clause) => (matches(clause) ? raiseComplement(clause, { modality }) : undefined),
  };
}

export const MODAL_CONSTRUCTIONS: Construction[] = [
  {
    example: 'I would like tea → મારે ચા જોઈએ છે',
    rewrite: (clause) =>
      /^(like|love)$/.test(clause.verb) && clause.modality === 'conditional'
        ? { ...clause, verb: 'want', modality: undefined }
        : undefined,
  },
  defineModal(
    'I want to go → મારે જવું છે',
    'desire',
    ({ verb, subject }) => /^(want|wish)$/.test(verb) && /^(i|we|you)$/.test(getHead(subject)),
  ),
  defineModal('I have to go → મારે જવું પડશે', 'obligation', ({ verb }) => verb === 'have'),
  defineModal('I need to go → મારે જવાની જરૂર છે', 'need', ({ verb }) => verb === 'need'),
  defineModal(
    'I am going to buy it → હું તે ખરીદવાનો છું',
    'intention',
    ({ verb, isProgressive, adjuncts }) =>
      verb === 'go' && isProgressive && !adjuncts.some(({ type }) => type === 'preposition'),
  ),
  defineModal(
    'He is to go → તે જવાનો છે',
    'intention',
    ({ verb, predicate, adjuncts }) =>
      verb === 'be' &&
      (!predicate || getHead(predicate) === 'due') &&
      adjuncts.every((adjunct) => adjunct.type === 'adverb'),
  ),
  defineModal(
    'I was able to go → હું જઈ શક્યો',
    'ability',
    ({ verb, predicate }) => verb === 'be' && getHead(predicate) === 'able',
  ),
  defineModal(
    'He is supposed to go → તેણે જવું જોઈએ',
    'advice',
    ({ verb, isPassive, predicate }) =>
      (/^(suppose|require)$/.test(verb) && isPassive) || getHead(predicate) === 'supposed',
  ),
  defineModal(
    'It is likely to rain → વરસાદ પડી શકે છે',
    'possibility',
    ({ verb, predicate, isPassive }) =>
      getHead(predicate) === 'likely' || (verb === 'expect' && isPassive),
  ),
  {
    example: 'I am unable to go → હું જઈ શકતો નથી',
    rewrite: (clause) =>
      getHead(clause.predicate) === 'unable'
        ? raiseComplement(clause, { modality: 'ability', isNegative: !clause.isNegative })
        : undefined,
  },
  {
    example: 'Prices tend to rise → કિંમતો વધે છે',
    rewrite: (clause) =>
      /^(tend|get|happen)$/.test(clause.verb) ? raiseComplement(clause, {}) : undefined,
  },
  {
    example: 'Can you help? → તમે મદદ કરી શકશો?',
    rewrite: (clause) => {
      if (!clause.isYesNoQuestion || getHead(clause.subject) !== 'you' || clause.isPerfect)
        return undefined;
      if (clause.modality === 'conditional')
        return { ...clause, modality: undefined, tense: 'future' };
      const isRequest =
        clause.modality === 'ability' &&
        !/^(speak|see|hear|swim|read|understand)$/.test(clause.verb);
      return isRequest ? { ...clause, tense: 'future' } : undefined;
    },
  },
  {
    example: 'Could I sit here? → શું હું અહીં બેસી શકું?',
    rewrite: (clause) =>
      clause.mood === 'question' &&
      clause.modality === 'ability' &&
      /^(i|we)$/.test(getHead(clause.subject))
        ? { ...clause, tense: 'present' }
        : undefined,
  },
  {
    example: 'How do I open it? → હું તે કેવી રીતે ખોલું?',
    rewrite: (clause) => {
      const asksForAdvice =
        clause.mood === 'question' &&
        getHead(clause.subject) === 'i' &&
        clause.adjuncts.some((adjunct) => /^(how|where)$/.test(getHead(adjunct)));
      if (
        !asksForAdvice ||
        clause.modality ||
        clause.tense !== 'present' ||
        clause.verb === 'be' ||
        clause.isProgressive ||
        clause.isPerfect
      )
        return undefined;
      return /^(get|find)$/.test(clause.verb) && clause.object
        ? { ...clause, tense: 'future' }
        : { ...clause, modality: 'proposal' };
    },
  },
  {
    example: 'I cannot come tomorrow → હું કાલે આવી નહીં શકું',
    rewrite: (clause) => {
      const isAhead = clause.adjuncts.some((adjunct) =>
        /^(today|tonight|tomorrow)$/.test(getHead(adjunct)),
      );
      return clause.modality === 'ability' &&
        clause.tense === 'present' &&
        clause.mood === 'statement' &&
        isAhead
        ? { ...clause, tense: 'future' }
        : undefined;
    },
  },
  {
    example: 'It could be true → તે સાચું હોઈ શકે છે',
    rewrite: (clause) => {
      const isPossibility =
        clause.modality === 'ability' &&
        clause.tense === 'past' &&
        !clause.isNegative &&
        !clause.isPerfect &&
        !isAnimate(clause.subject);
      return isPossibility ? { ...clause, tense: 'present' } : undefined;
    },
  },
  {
    example: 'It started raining → વરસાદ પડવા લાગ્યો',
    rewrite: (clause) => {
      const isUnintended =
        /^(start|begin)$/.test(clause.verb) &&
        !isAnimate(clause.subject) &&
        clause.subject !== undefined;
      return isUnintended ? raiseComplement(clause, { phase: 'inceptive' }) : undefined;
    },
  },
  {
    example: 'Prices keep rising → કિંમતો વધતી રહે છે',
    rewrite: (clause) =>
      /^keep( on)?$/.test(clause.verb)
        ? raiseComplement(clause, { phase: 'continuative' })
        : undefined,
  },
  {
    example: 'She is standing here → તે અહીં ઊભી છે',
    rewrite: (clause) =>
      clause.verb === 'stand' && clause.isProgressive && !clause.nonFiniteForm && !clause.isPerfect
        ? { ...clause, isProgressive: false, gujaratiVerb: parseVerb('ઊભું હોવું:i') }
        : undefined,
  },
  {
    example: 'She is sitting here → તે અહીં બેઠી છે',
    rewrite: (clause) =>
      clause.isProgressive &&
      !clause.nonFiniteForm &&
      /^(sit|wear|sleep)$/.test(clause.verb) &&
      !clause.isPerfect
        ? { ...clause, isProgressive: false, isPerfect: true }
        : undefined,
  },
  {
    example: 'Shall we go? → આપણે જઈએ?',
    rewrite: (clause) =>
      getHead(clause.subject) === 'we' &&
      (clause.modality === 'proposal' || clause.modality === 'advice')
        ? { ...clause, subject: { type: 'noun', category: 'pronoun', head: 'inclusive we' } }
        : undefined,
  },
];
