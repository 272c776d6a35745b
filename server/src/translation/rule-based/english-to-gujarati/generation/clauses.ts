import { inflectModifier } from '@/common/gujarati/morphology/nominal-inflection';
import type { Clause, Nominal, Sentence } from '../../clause';
import { getFirstClause, getHead, updateAllClauses } from '../sentence-tree';
import { RELATIVE_PRONOUN } from '../tables/pronouns';
import { BENEFACTIVE_VERBS, REPORTING_VERBS } from '../tables/verb-frames';
import { COMPLEMENT_ENDINGS } from '../tables/verb-senses';
import type { ClausePlan } from '../transfer/clause-plan';
import { transferClause } from '../transfer/transfer-clause';
import { isUncertainClause } from '../transfer/uncertain-clauses';
import {
  generateAdjunct,
  selectAdjuncts,
  type AdjunctHost,
  type AdjunctPosition,
} from './adjuncts';
import { selectCaseFrame, type CaseFrame } from './case-frame';
import { generateVerb, hasNounAsSubject } from './clause-verb';
import {
  createScope,
  joinWords,
  quote,
  translateConjunction,
  type ClauseOptions,
  type GenerationContext,
} from './context';
import { generateAdjective, inflectPhrase } from './modifiers';
import { generateNominal } from './nominals';
import { isNonFinite } from './noun-core';
import { mirrorPhrases, selectWordOrder } from './word-order';

/** Gives a relative pronoun the features of its antecedent, which select senses and agreement. */
function resolveRelativePronoun(
  nominal: Nominal | undefined,
  { antecedent }: GenerationContext,
): Nominal | undefined {
  return antecedent && getHead(nominal) === RELATIVE_PRONOUN
    ? { ...antecedent.phrase, isRelativePronoun: true }
    : nominal;
}

function generatePredicate(
  { predicate, subject, object }: ClausePlan,
  frame: CaseFrame,
  context: GenerationContext,
): string {
  if (!predicate) return '';
  const target = {
    nominal: object ?? subject,
    agreement: frame.predicateAgreement,
    isPredicate: true,
  };
  if (predicate.type === 'adjective') return generateAdjective(predicate, target, context);
  // A relative clause on a predicate follows the verb: આ તે જગ્યા છે જ્યાં …
  const isIdentified =
    predicate.type === 'noun' &&
    predicate.determiner === 'the' &&
    predicate.postmodifiers?.some(
      (modifier) => modifier.type === 'relative' && !isNonFinite(modifier),
    );
  const text = generateNominal(
    isIdentified ? { ...predicate, determiner: 'that' } : predicate,
    '',
    context,
  );
  // "Mine", "which" and "how much" agree with the subject.
  const isModifier =
    predicate.type === 'noun' &&
    (predicate.head === '' || /^(which|how much)$/.test(predicate.head));
  return isModifier ? inflectPhrase(text, target) : text;
}

function generateNonFiniteComplement(plan: ClausePlan, context: GenerationContext): string {
  const { complement, verb, gujaratiVerb } = plan;
  if (!complement || !getFirstClause(complement).nonFiniteForm) return '';
  if (
    /^(know|teach|learn)$/.test(verb) &&
    complement.type === 'clause' &&
    getHead(complement.adjuncts.at(-1)) === 'how'
  ) {
    return generateSentence(
      { ...complement, adjuncts: complement.adjuncts.slice(0, -1) },
      context,
      { ending: 'while' },
    );
  }
  if (getFirstClause(complement).mood === 'question')
    return joinWords(generateSentence(complement, context, { ending: 'direct' }), 'તે');
  // "Happy to see you" gives the cause of a feeling: તમને જોઈને ખુશ.
  const isEmotion =
    /^(happy|glad|sad|pleased|surprised|shocked|sorry|delighted)$/.test(getHead(plan.predicate)) ||
    /^(આનંદ|નવાઈ)$/.test(gujaratiVerb.prefix);
  const genitive = inflectModifier(
    'નું',
    gujaratiVerb.nounAgreement ?? { gender: 'neuter', isPlural: false },
  );
  return generateSentence(complement, context, {
    ending: isEmotion ? 'conjunctive' : (COMPLEMENT_ENDINGS.get(verb) ?? genitive),
  });
}

/** Gujarati reports speech in the tense in which it was spoken: "said that he was ill" → બીમાર છે. */
function undoBackshift(sentence: Sentence): Sentence {
  return updateAllClauses(sentence, (clause) => {
    const isBackshifted =
      clause.tense === 'past' &&
      clause.modality !== 'habit' &&
      (clause.isProgressive ||
        clause.isPerfect ||
        clause.modality ||
        (/^(be|have|want|need|know)$/.test(clause.verb) && !clause.isPassive));
    return isBackshifted ? { ...clause, tense: 'present' } : clause;
  });
}

function generateReportedClause(
  { complement, tense, verb }: ClausePlan,
  context: GenerationContext,
): string {
  if (!complement || getFirstClause(complement).nonFiniteForm) return '';
  const text = generateSentence(
    tense === 'past' && REPORTING_VERBS.has(verb) && !complement.quotationMark
      ? undoBackshift(complement)
      : complement,
    context,
    { isEmbedded: !complement.quotationMark },
  );
  return complement.quotationMark ? `, ${text}` : `કે ${text}`;
}

/** શું marks a yes-no question, but not a request or a proposal, nor one that follows another clause. */
function selectSentenceParticle(plan: ClausePlan, options: ClauseOptions): string {
  if (options.isContinuation) return '';
  if (plan.mood === 'hortative') return 'ચાલો';
  const isRequest =
    plan.modality === 'proposal' || (plan.tense === 'future' && getHead(plan.subject) === 'you');
  const startsWithClause = selectAdjuncts(plan, 'initial').some(
    ({ type }) => type === 'subordinate',
  );
  return plan.isYesNoQuestion && !options.isEmbedded && !isRequest && !startsWithClause ? 'શું' : '';
}

function generateLeadingAdjuncts(
  plan: ClausePlan,
  host: AdjunctHost,
  context: GenerationContext,
): string {
  const texts = (plan.leadingAdjuncts ?? []).map(
    (adjunct) =>
      generateAdjunct(adjunct, host, { ...context, isInSubject: true }) +
      (adjunct.isDetached && adjunct.type !== 'subordinate' ? ',' : ''),
  );
  return joinWords(...texts);
}

function selectRecipientPostposition({ verb, object, gujaratiVerb }: ClausePlan): string {
  if (BENEFACTIVE_VERBS.has(verb) && object && !gujaratiVerb.prefix) return 'માટે';
  return !object && gujaratiVerb.objectPostposition === 'નો' ? 'નો' : 'ને';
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
  const hasImpliedSubject =
    options.omitsSubject || (!clause.subject && options.impliedSubject !== undefined);
  const plan = transferClause({
    ...clause,
    subject: resolveRelativePronoun(clause.subject ?? options.impliedSubject, context),
    object: resolveRelativePronoun(clause.object, context),
  });
  if (plan.gujaratiVerb.isGuess || isUncertainClause(plan)) context.markApproximate();
  const { subject } = plan;
  const frame = selectCaseFrame(plan);
  const host = {
    clause: plan,
    subject,
    agreement: frame.predicateAgreement,
    subjectAgreement: frame.subjectPostposition === '' ? frame.subjectAgreement : undefined,
  };
  const generateAdjuncts = (position: AdjunctPosition): string[] =>
    selectAdjuncts(plan, position).map((adjunct) => generateAdjunct(adjunct, host, context, true));

  const generateArgument = (
    nominal: Nominal | undefined,
    postposition: string,
    isInSubject = context.isInSubject,
  ): string => (nominal ? generateNominal(nominal, postposition, { ...context, isInSubject }) : '');

  const constituents = {
    leading: generateLeadingAdjuncts(plan, host, context),
    particle: selectSentenceParticle(plan, options),
    initial: joinWords(...generateAdjuncts('initial')),
    subject: generateArgument(
      hasImpliedSubject ? undefined : subject,
      frame.subjectPostposition,
      !plan.isExistential,
    ),
    subjectNoun: hasNounAsSubject(plan, frame) ? plan.gujaratiVerb.prefix : '',
    time: joinWords(...generateAdjuncts('time')),
    recipient: generateArgument(plan.indirectObject, selectRecipientPostposition(plan)),
    middle: joinWords(
      ...mirrorPhrases(selectAdjuncts(plan, 'middle')).map((adjunct) =>
        generateAdjunct(adjunct, host, context, true),
      ),
    ),
    object: generateArgument(plan.object, frame.objectPostposition),
    complement: generateNonFiniteComplement(plan, context),
    preverbal: joinWords(...generateAdjuncts('preverbal'), ...generateAdjuncts('question')),
    predicate: generatePredicate(plan, frame, context),
  };
  const beforeVerb = selectWordOrder(plan).map((name) => constituents[name]);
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
  // In "do not go there and wait", the negation may or may not extend to the second verb.
  const { isNegative, mood } = getFirstClause(first);
  if (conjunction === 'and' && mood === 'imperative' && isNegative) context.markApproximate();
  const sharesSubject = getFirstClause(second).mood !== 'imperative';
  const impliedSubject = sharesSubject
    ? (getLastSubject(first) ?? options.impliedSubject)
    : undefined;
  // In "hurry, or you will be late", "or" introduces a consequence.
  const isWarning = mood === 'imperative' && getFirstClause(second).mood === 'statement';
  const link = conjunction.replace(/[a-z][a-z ]*/, (words) =>
    translateConjunction(isWarning && words === 'or' ? 'otherwise' : words, context),
  );
  const text = joinWords(
    generateSentence(first, context, options),
    link,
    generateSentence(second, context, {
      ...options,
      impliedSubject,
      isContinuation: getFirstClause(first).mood === getFirstClause(second).mood,
    }),
  );
  return quote(text, sentence.quotationMark);
}
