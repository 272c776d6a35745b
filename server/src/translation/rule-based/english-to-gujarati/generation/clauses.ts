import { inflectModifier } from '@/common/gujarati/morphology/nominal-inflection';
import type { Clause, Nominal, Sentence } from '../../clause';
import { isVariableAdjective } from '../../lexicon/lexicon';
import { getFirstClause, getHead, isPronoun } from '../sentence-tree';
import { COORDINATORS } from '../tables/conjunctions';
import { RELATIVE_PRONOUN } from '../tables/pronouns';
import { BENEFACTIVE_VERBS } from '../tables/verb-frames';
import { COMPLEMENT_ENDINGS } from '../tables/verb-senses';
import type { ClausePlan } from '../transfer/clause-plan';
import { transferClause } from '../transfer/transfer-clause';
import { generateAdjunct, getAdjunctPosition, type AdjunctPosition } from './adjuncts';
import { selectCaseFrame, type CaseFrame } from './case-frame';
import {
  createScope,
  joinWords,
  quote,
  type ClauseOptions,
  type GenerationContext,
} from './context';
import { generateAdjective, inflectPhrase } from './modifiers';
import { generateNominal } from './nominals';
import { conjugateVerb, inflectNonFiniteVerb, type VerbGroup } from './verb-group';

function resolveNominal(
  nominal: Nominal | undefined,
  context: GenerationContext,
): Nominal | undefined {
  return getHead(nominal) === RELATIVE_PRONOUN ? context.antecedent?.phrase : nominal;
}

function generatePredicate(
  { predicate, subject, object }: ClausePlan,
  frame: CaseFrame,
  context: GenerationContext,
): string {
  if (!predicate) return '';
  const target = {
    nominal: resolveNominal(object ?? subject, context),
    agreement: frame.predicateAgreement,
    isPredicate: true,
  };
  if (predicate.type === 'adjective') return generateAdjective(predicate, target, context);
  const text = generateNominal(predicate, '', context);
  // "Mine", "which" and "how much" agree with the subject.
  const isModifier =
    predicate.type === 'noun' &&
    (predicate.head === '' || /^(which|how much)$/.test(predicate.head));
  return isModifier ? inflectPhrase(text, target) : text;
}

function generateNonFiniteComplement(plan: ClausePlan, context: GenerationContext): string {
  const { complement, verb, gujaratiVerb } = plan;
  if (!complement || !getFirstClause(complement).nonFiniteForm) return '';
  if (getFirstClause(complement).mood === 'question')
    return joinWords(generateSentence(complement, context, { ending: 'direct' }), 'તે');
  const genitive = inflectModifier(
    'નું',
    gujaratiVerb.nounAgreement ?? { gender: 'neuter', isPlural: false },
  );
  return generateSentence(complement, context, {
    ending: COMPLEMENT_ENDINGS.get(verb) ?? genitive,
  });
}

function generateReportedClause({ complement }: ClausePlan, context: GenerationContext): string {
  if (!complement || getFirstClause(complement).nonFiniteForm) return '';
  const text = generateSentence(complement, context, { isEmbedded: !complement.quotationMark });
  return complement.quotationMark ? `, ${text}` : `કે ${text}`;
}

/** A variable adjective in a conjunct verb agrees: ઊભી રહી, પૂરો કર્યો. */
function inflectPrefix(
  { gujaratiVerb }: ClausePlan,
  frame: CaseFrame,
  options: ClauseOptions,
): string {
  const { prefix, nounAgreement } = gujaratiVerb;
  if (nounAgreement) return prefix;
  const agreement =
    options.ending === 'attributive' && options.headAgreement
      ? options.headAgreement
      : frame.predicateAgreement;
  return prefix
    .split(' ')
    .map((word) => (isVariableAdjective(word) ? inflectModifier(word, agreement) : word))
    .join(' ');
}

function generateVerb(
  plan: ClausePlan,
  frame: CaseFrame,
  options: ClauseOptions,
  context: GenerationContext,
): string {
  const group: VerbGroup = {
    ...plan,
    infinitive: plan.gujaratiVerb.infinitive,
    isNegative: plan.isNegative || context.scope.isNegated,
    agreement: frame.verbAgreement,
    infinitiveAgreement: frame.infinitiveAgreement,
    isSubjunctive: options.isSubjunctive,
    isCounterfactual: options.isCounterfactual,
  };
  const verb = plan.nonFiniteForm ? inflectNonFiniteVerb(group, options) : conjugateVerb(group);
  return joinWords(inflectPrefix(plan, frame, options), verb);
}

function generateClause(
  clause: Clause,
  outerContext: GenerationContext,
  options: ClauseOptions,
): string {
  // A non-finite clause cannot be followed by a relative clause, so its outer clause takes that.
  const trailingClauses = clause.nonFiniteForm ? outerContext.scope.trailingClauses : [];
  const context = {
    ...outerContext,
    isInSubject: clause.nonFiniteForm && outerContext.isInSubject,
    scope: { ...createScope(), trailingClauses },
  };
  const hasImpliedSubject = !clause.subject && options.impliedSubject !== undefined;
  const plan = transferClause(
    hasImpliedSubject ? { ...clause, subject: options.impliedSubject } : clause,
  );
  if (plan.gujaratiVerb.isUnknown) context.markApproximate();
  const subject = resolveNominal(plan.subject, context);
  const frame = selectCaseFrame(plan, { subject, object: resolveNominal(plan.object, context) });
  const host = { clause: plan, subject, agreement: frame.predicateAgreement };
  const generateAdjuncts = (position: AdjunctPosition): string[] =>
    plan.adjuncts
      .filter((adjunct) => getAdjunctPosition(adjunct, plan) === position)
      .map((adjunct) => generateAdjunct(adjunct, host, context, true));

  const subjectContext = { ...context, isInSubject: !plan.isExistential };
  const recipientPostposition = BENEFACTIVE_VERBS.has(plan.verb)
    ? 'માટે'
    : plan.object
      ? 'ને'
      : plan.gujaratiVerb.objectPostposition === 'નો'
        ? 'નો'
        : 'ને';
  const beforeVerb = [
    ...(plan.leadingAdjuncts ?? []).map(
      (adjunct) =>
        generateAdjunct(adjunct, host, { ...context, isInSubject: true }) +
        (adjunct.isDetached && adjunct.type !== 'subordinate' ? ',' : ''),
    ),
    plan.mood === 'hortative' && 'ચાલો',
    ...generateAdjuncts('initial'),
    plan.subject &&
      !hasImpliedSubject &&
      generateNominal(plan.subject, frame.subjectPostposition, subjectContext),
    ...generateAdjuncts('time'),
    plan.indirectObject && generateNominal(plan.indirectObject, recipientPostposition, context),
    ...(isPronoun(plan.object) && !isQuestionWord(plan.object)
      ? [
          plan.object && generateNominal(plan.object, frame.objectPostposition, context),
          ...generateAdjuncts('middle').reverse(),
        ]
      : [
          ...generateAdjuncts('middle').reverse(),
          plan.object && generateNominal(plan.object, frame.objectPostposition, context),
        ]),
    generateNonFiniteComplement(plan, context),
    ...generateAdjuncts('preverbal'),
    generatePredicate(plan, frame, context),
  ];
  const verb = generateVerb(plan, frame, options, context);
  const afterVerb = [generateReportedClause(plan, context), ...generateAdjuncts('final')];
  if (plan.nonFiniteForm) {
    trailingClauses.push(...afterVerb.filter(Boolean));
    return joinWords(...beforeVerb, verb);
  }
  const isIndirectYesNoQuestion = options.isEmbedded && plan.isYesNoQuestion;
  return joinWords(
    ...beforeVerb,
    verb,
    isIndirectYesNoQuestion && 'કે નહીં',
    ...trailingClauses,
    ...afterVerb,
  );
}

function isQuestionWord(nominal: Nominal | undefined): boolean {
  return /^(what|how much|how many|which|something|anything|nothing)/.test(getHead(nominal));
}

function getLastSubject(sentence: Sentence): Nominal | undefined {
  return sentence.type === 'clause'
    ? sentence.subject
    : (getLastSubject(sentence.second) ?? getLastSubject(sentence.first));
}

export function generateSentence(
  sentence: Sentence,
  context: GenerationContext,
  options: ClauseOptions = {},
): string {
  if (sentence.type === 'clause')
    return quote(generateClause(sentence, context, options), sentence.quotationMark);
  const { first, second, conjunction } = sentence;
  const sharesSubject = getFirstClause(second).mood !== 'imperative';
  const impliedSubject = sharesSubject
    ? (getLastSubject(first) ?? options.impliedSubject)
    : undefined;
  const link = conjunction.replace(/[a-z][a-z ]*/, (words) => COORDINATORS.get(words) ?? words);
  const text = joinWords(
    generateSentence(first, context, options),
    link,
    generateSentence(second, context, { ...options, impliedSubject }),
  );
  return quote(text, sentence.quotationMark);
}
