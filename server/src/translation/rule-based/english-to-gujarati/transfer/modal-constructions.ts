/** English verbs with an infinitive that Gujarati expresses as a form of the infinitive's verb. */
import type { Clause, Modality } from '../../clause';
import { getHead } from '../sentence-tree';
import type { Construction, DraftPlan } from './clause-plan';

/** Replaces the clause's verb by its infinitive complement, or by an infinitive of purpose. */
function raiseInfinitive(clause: Clause, features: Partial<Clause>): DraftPlan | undefined {
  const purpose = clause.adjuncts.find(
    (adjunct) => adjunct.type === 'subordinate' && adjunct.conjunction === '',
  );
  const inner = clause.complement ?? (purpose?.type === 'subordinate' ? purpose.clause : undefined);
  if (
    inner?.type !== 'clause' ||
    inner.nonFiniteForm !== 'infinitive' ||
    inner.mood === 'question' ||
    clause.object
  )
    return undefined;
  const { subject, mood, isYesNoQuestion, tense, nonFiniteForm, leadingAdjuncts, quotationMark } =
    clause;
  return {
    ...inner,
    ...{ subject, mood, isYesNoQuestion, tense, nonFiniteForm, leadingAdjuncts, quotationMark },
    isNegative: clause.isNegative || inner.isNegative,
    adjuncts: [...clause.adjuncts.filter((adjunct) => adjunct !== purpose), ...inner.adjuncts],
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
    rewrite: (clause) => (matches(clause) ? raiseInfinitive(clause, { modality }) : undefined),
  };
}

export const MODAL_CONSTRUCTIONS: Construction[] = [
  {
    example: 'I would like tea → મને ચા જોઈએ છે',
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
        ? raiseInfinitive(clause, { modality: 'ability', isNegative: !clause.isNegative })
        : undefined,
  },
  {
    example: 'Prices tend to rise → ભાવ વધે છે',
    rewrite: (clause) =>
      /^(tend|get|happen)$/.test(clause.verb) ? raiseInfinitive(clause, {}) : undefined,
  },
  {
    example: 'Can you help? → તમે મદદ કરી શકશો?',
    rewrite: (clause) => {
      if (clause.mood !== 'question' || getHead(clause.subject) !== 'you' || clause.isPerfect)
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
    example: 'Could I sit here? → હું અહીં બેસી શકું?',
    rewrite: (clause) =>
      clause.mood === 'question' &&
      clause.modality === 'ability' &&
      /^(i|we)$/.test(getHead(clause.subject))
        ? { ...clause, tense: 'present' }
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
