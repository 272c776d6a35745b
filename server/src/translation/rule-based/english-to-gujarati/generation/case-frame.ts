/** Decides the case of each argument of a clause, and what its verb agrees with. */
import { DEFAULT_AGREEMENT, type VerbAgreement } from '@/common/gujarati/morphology/features';
import { inflectModifier } from '@/common/gujarati/morphology/nominal-inflection';
import { ERGATIVE_SUFFIX } from '@/common/gujarati/morphology/postpositions';
import type { Nominal } from '../../clause';
import { getHead } from '../sentence-tree';
import { ADDRESSING_VERBS } from '../tables/verb-frames';
import { NON_ERGATIVE_VERBS } from '../tables/verb-senses';
import type { ClausePlan } from '../transfer/clause-plan';
import { OBLIGATIVE } from '../transfer/possession-constructions';
import { getAgreement, getNounClass, isAnimate } from '../transfer/nouns';
import { transferClause } from '../transfer/transfer-clause';

export interface CaseFrame {
  subjectPostposition: string;
  objectPostposition: string;
  subjectAgreement: VerbAgreement;
  /** What a finite verb agrees with. */
  verbAgreement: VerbAgreement;
  /** What an infinitive agrees with. */
  infinitiveAgreement: VerbAgreement;
  /** What a variable adjective in the verb or the predicate agrees with. */
  predicateAgreement: VerbAgreement;
}

const DATIVE = 'ને';
const GENITIVE = 'નું';
const OBLIGATIVE_MODALITIES = ['advice', 'obligation', 'need', 'desire'];

function isPerfective({
  tense,
  isPerfect,
  isProgressive,
  modality,
  nonFiniteForm,
}: ClausePlan): boolean {
  if (isProgressive || nonFiniteForm) return false;
  return modality
    ? isPerfect === true && modality !== 'ability' && modality !== 'advice'
    : isPerfect || tense === 'past';
}

/** A person as the object takes ને, unless it is indefinite: મને જોયો, but એક ડૉક્ટર જોઈએ. */
function selectObjectPostposition(plan: ClausePlan, object: Nominal | undefined): string {
  const { objectPostposition, nounAgreement, transitivity } = plan.gujaratiVerb;
  if (objectPostposition && !(objectPostposition === DATIVE && plan.indirectObject))
    return objectPostposition;
  if (transitivity === 'dative' || plan.indirectObject) return '';
  if (nounAgreement && transitivity === 'transitive')
    return inflectModifier(GENITIVE, nounAgreement);
  return getNounClass(object) === 'person' ||
    (isAnimate(object) && object?.type === 'noun' && !object.quantity) ||
    plan.predicate?.type === 'noun'
    ? DATIVE
    : '';
}

/** The agreement of the noun of a conjunct verb where that is the object, or else of the object. */
function getObjectAgreement(
  { gujaratiVerb, complement }: ClausePlan,
  object: Nominal | undefined,
): VerbAgreement {
  const { nounAgreement, objectPostposition, prefix, subjectPostposition } = gujaratiVerb;
  if (nounAgreement) return { ...nounAgreement, person: 3 };
  if (gujaratiVerb.transitivity === 'intransitive' && objectPostposition) return DEFAULT_AGREEMENT;
  const isNeuterConjunct =
    prefix !== '' && (objectPostposition !== undefined || subjectPostposition === GENITIVE);
  if (isNeuterConjunct) return DEFAULT_AGREEMENT;
  // A verb of liking agrees with its infinitive: ચા પીવી ગમે છે.
  if (
    gujaratiVerb.infinitive === 'ગમવું' &&
    complement?.type === 'clause' &&
    complement.nonFiniteForm
  ) {
    return getObjectAgreement(transferClause(complement), complement.object);
  }
  return getAgreement(object);
}

function selectPassiveFrame(plan: ClausePlan): CaseFrame {
  const { subject, object } = plan;
  // One who is told or asked is not the object, so the verb does not agree with them.
  const patient =
    ADDRESSING_VERBS.has(plan.verb) && isAnimate(subject) ? object : (object ?? subject);
  const agreement = { ...getObjectAgreement(plan, patient), person: 3 as const };
  return {
    subjectPostposition:
      object || (plan.complement && isAnimate(subject))
        ? DATIVE
        : selectObjectPostposition(plan, subject),
    objectPostposition: '',
    subjectAgreement: getAgreement(subject),
    verbAgreement: agreement,
    infinitiveAgreement: agreement,
    predicateAgreement: agreement,
  };
}

function selectSubjectPostposition(
  plan: ClausePlan,
  subject: Nominal | undefined,
  objectAgreement: VerbAgreement,
): string {
  const { subjectPostposition, transitivity, nounAgreement, infinitive } = plan.gujaratiVerb;
  if (subjectPostposition) return inflectModifier(subjectPostposition, objectAgreement);
  if (transitivity === 'dative')
    return infinitive === 'જોઈવું' && /^(i|we|you)$/.test(getHead(subject)) ? OBLIGATIVE : DATIVE;
  // The noun of the conjunct verb is the grammatical subject: તેનો જન્મ થયો.
  if (transitivity === 'intransitive' && nounAgreement)
    return inflectModifier(GENITIVE, nounAgreement);
  const isAgent =
    transitivity === 'transitive' || isAnimate(subject) || getNounClass(subject) === 'group';
  if (isAgent && OBLIGATIVE_MODALITIES.includes(plan.modality ?? '')) return OBLIGATIVE;
  const isErgative =
    transitivity === 'transitive' && isPerfective(plan) && !NON_ERGATIVE_VERBS.has(infinitive);
  return isErgative ? ERGATIVE_SUFFIX : '';
}

export function selectCaseFrame(plan: ClausePlan): CaseFrame {
  if (plan.isPassive) return selectPassiveFrame(plan);
  const { subject, object } = plan;
  const subjectAgreement =
    !subject && plan.mood === 'imperative'
      ? { person: 2 as const, isPlural: true, gender: 'masculine' as const }
      : getAgreement(subject);
  const objectAgreement = getObjectAgreement(plan, object);
  const subjectPostposition = selectSubjectPostposition(plan, subject, objectAgreement);
  const isNominative = subjectPostposition === '';
  const agreesWithPredicate =
    plan.predicate?.type === 'noun' && /^(it|this|that)$/.test(getHead(subject));
  const nominativeAgreement = agreesWithPredicate
    ? getAgreement(plan.predicate as Nominal)
    : subjectAgreement;
  const isDativeSubject = plan.gujaratiVerb.transitivity === 'dative';
  return {
    subjectPostposition,
    objectPostposition: selectObjectPostposition(plan, object),
    subjectAgreement,
    verbAgreement: isNominative
      ? nominativeAgreement
      : isDativeSubject
        ? objectAgreement
        : { ...objectAgreement, person: 3 },
    infinitiveAgreement: {
      ...(isNominative && plan.modality ? subjectAgreement : objectAgreement),
      person: 3,
    },
    predicateAgreement:
      object || isDativeSubject || plan.gujaratiVerb.transitivity === 'transitive'
        ? objectAgreement
        : subjectAgreement,
  };
}
