import { inflectModifier } from '@/common/gujarati/morphology/nominal-inflection';
import { GENITIVE_SUFFIXES } from '@/common/gujarati/morphology/postpositions';
import { isVariableModifier } from '../../lexicon/lexicon';
import { getHead } from '../sentence-tree';
import type { ClausePlan } from '../transfer/clause-plan';
import { type CaseFrame } from './case-frame';
import { joinWords, type ClauseOptions, type GenerationContext } from './context';
import { conjugateVerb, inflectNonFiniteVerb, type VerbGroup } from './verb-group';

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
    .map((word) => (isVariableModifier(word) ? inflectModifier(word, agreement) : word))
    .join(' ');
}

function isNarrated(
  plan: ClausePlan,
  options: ClauseOptions,
  { isFormal }: GenerationContext,
): boolean {
  const isSimplePast =
    plan.tense === 'past' && !plan.modality && !plan.isProgressive && !options.isSubjunctive;
  return isFormal && isSimplePast && plan.gujaratiVerb.infinitive !== 'હોવું';
}

/** The noun of the conjunct verb follows the genitive that it governs: તેનો જન્મ 1990માં થયો. */
export function hasNounAsSubject(
  { subject, isPassive, nonFiniteForm }: ClausePlan,
  { subjectPostposition }: CaseFrame,
): boolean {
  return (
    subject !== undefined &&
    !isPassive &&
    !nonFiniteForm &&
    GENITIVE_SUFFIXES.includes(subjectPostposition)
  );
}

export function generateVerb(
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
    isPerfect: plan.isPerfect || isNarrated(plan, options, context),
    isHabitual: plan.adjuncts.some((adjunct) =>
      /^(always|often|usually|frequently|sometimes|daily|every day)$/.test(getHead(adjunct)),
    ),
    isSubjunctive: options.isSubjunctive,
    isCounterfactual: options.isCounterfactual,
  };
  const verb = plan.nonFiniteForm ? inflectNonFiniteVerb(group, options) : conjugateVerb(group);
  return joinWords(
    !hasNounAsSubject(plan, frame) && inflectPrefix(plan, frame, options),
    !plan.isVerbless && verb,
  );
}
