import type { VerbAgreement } from '@/common/gujarati/morphology/features';
import type {
  Adjunct,
  Clause,
  Nominal,
  NounPhrase,
  PrepositionalPhrase,
  SubordinateClause,
} from '../../clause';
import { getFirstClause, getHead, isPronoun, updateAllClauses } from '../sentence-tree';
import { QUESTION_ADVERBS, TIME_ADVERBS } from '../tables/adverbs';
import { NON_FINITE_SUBORDINATORS, SUBORDINATORS } from '../tables/conjunctions';
import { MOTION_VERBS } from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import { getNounClass } from '../transfer/nouns';
import {
  listObjectKinds,
  selectNonAgentPostposition,
  selectPostposition,
} from '../transfer/postpositions';
import type { GenerationContext } from './context';
import { generateAdverb, inflectPhrase } from './modifiers';
import { generateBracket, generateNominal } from './nominals';

/** Where an adjunct stands in a Gujarati clause, in this order. */
export type AdjunctPosition = 'initial' | 'time' | 'middle' | 'preverbal' | 'question' | 'final';

export interface AdjunctHost {
  clause?: Clause;
  subject?: Nominal;
  agreement: VerbAgreement;
  /** Set where the subject is in the nominative, so that adverbs such as એકલું agree with it. */
  subjectAgreement?: VerbAgreement;
}

function isTimePhrase({ object }: PrepositionalPhrase): boolean {
  return (
    object !== undefined &&
    listObjectKinds(object).some((kind) => /duration|day|date|month|[tT]ime/.test(kind))
  );
}

function getAdjunctPosition(adjunct: Adjunct, clause: Clause): AdjunctPosition {
  switch (adjunct.type) {
    case 'apposition':
      return 'final';
    case 'subordinate': {
      if (adjunct.conjunction === '') return 'middle';
      return SUBORDINATORS.get(adjunct.conjunction)?.trailingPattern ? 'final' : 'initial';
    }
    case 'adverb':
      if (/^(please|kindly|here is)$/.test(adjunct.head)) return 'initial';
      if (QUESTION_ADVERBS.has(adjunct.head)) return 'question';
      if (clause.isExistential) return 'initial';
      if (/^(here|there)$/.test(adjunct.head) && clause.object) return 'middle';
      return TIME_ADVERBS.has(adjunct.head) ? 'time' : 'preverbal';
    case 'preposition':
      if (isTimePhrase(adjunct) && clause.isExistential) return 'time';
      if (
        clause.isExistential ||
        /^(because of|due to|according to|despite)$/.test(adjunct.preposition)
      )
        return 'initial';
      if (isTimePhrase(adjunct) || namesHour(adjunct)) return 'time';
      return /^(as|into|like)$/.test(adjunct.preposition) ? 'preverbal' : 'middle';
  }
}

function namesHour(adjunct: Adjunct): boolean {
  const object = adjunct.type === 'preposition' ? adjunct.object : undefined;
  return (
    object?.type === 'noun' &&
    adjunct.type === 'preposition' &&
    (object.category === 'clockTime' || isHour(adjunct.preposition, object))
  );
}

/** Returns the adjuncts in one position. An hour follows its day: સોમવારે પાંચ વાગ્યે. */
export function selectAdjuncts(clause: Clause, position: AdjunctPosition): Adjunct[] {
  return clause.adjuncts
    .filter((adjunct) => getAdjunctPosition(adjunct, clause) === position)
    .sort((first, second) => Number(namesHour(first)) - Number(namesHour(second)));
}

/** "It takes an hour", "how long does it take". */
function takesTime(clause: Clause | undefined): boolean {
  return clause?.verb === 'take' && (!clause.object || getNounClass(clause.object) === 'time');
}

function generateNonFiniteAdjunct(
  { clause }: SubordinateClause,
  host: AdjunctHost,
  context: GenerationContext,
): string {
  const { nonFiniteForm, isPassive } = getFirstClause(clause);
  // English leaves open how a participle clause relates to its main clause.
  if (nonFiniteForm === 'participle') context.markApproximate();
  const purposeEnding =
    MOTION_VERBS.has(host.clause?.verb ?? '') && host.clause?.verb !== 'take' ? 'bare' : 'માટે';
  const ending =
    nonFiniteForm === 'infinitive'
      ? takesTime(host.clause)
        ? 'while'
        : purposeEnding
      : isPassive
        ? 'attributive'
        : 'conjunctive';
  return context.generateSentence(clause, context, {
    ending,
    headAgreement: { ...host.agreement, isOblique: false },
  });
}

function generateSubordinateClause(
  adjunct: SubordinateClause,
  host: AdjunctHost,
  isTrailing: boolean,
  context: GenerationContext,
): string {
  const subordinator = SUBORDINATORS.get(adjunct.conjunction);
  if (!subordinator) return generateNonFiniteAdjunct(adjunct, host, context);
  const { clause: inner } = adjunct;
  const ending = NON_FINITE_SUBORDINATORS.get(adjunct.conjunction);
  if (
    ending &&
    inner.type === 'clause' &&
    !(isTrailing && subordinator.trailingPattern) &&
    !inner.modality &&
    !inner.isPassive
  ) {
    const sharesSubject =
      isPronoun(inner.subject) && getHead(inner.subject) === (getHead(host.subject) || 'you');
    const isReducible = /^(before|after)$/.test(adjunct.conjunction)
      ? sharesSubject
      : inner.verb === 'be';
    if (isReducible)
      return context.generateSentence({ ...inner, nonFiniteForm: 'gerund' }, context, {
        ending,
        omitsSubject: sharesSubject,
      });
  }
  const { pattern, trailingPattern, isSubjunctive, isNegated } = subordinator;
  // "Do not go until he comes" is "as long as he does not come, do not go".
  const negates =
    isNegated || (/^(until|till)$/.test(adjunct.conjunction) && host.clause?.isNegative);
  const isCondition = pattern.includes('તો');
  const isCounterfactual =
    isCondition &&
    getFirstClause(adjunct.clause).tense === 'past' &&
    (host.clause?.modality === 'conditional' ||
      (host.clause?.modality !== undefined && host.clause.isPerfect));
  const isFutureCondition =
    isCondition && host.clause?.tense === 'future' && host.clause.mood === 'statement';
  const clause = updateAllClauses(adjunct.clause, (inner) => ({
    ...inner,
    isNegative: negates ? !inner.isNegative : inner.isNegative,
    tense:
      isFutureCondition &&
      inner.tense === 'present' &&
      !inner.modality &&
      !/^(be|have|want|need)$/.test(inner.verb) &&
      !inner.isPerfect
        ? 'future'
        : inner.tense,
  }));
  const text = context.generateSentence(clause, context, { isSubjunctive, isCounterfactual });
  return ((isTrailing && trailingPattern) || pattern).replace('_', () => text);
}

/** "At five", "after 6". */
function isHour(
  preposition: string,
  { category, quantity = [], postmodifiers }: NounPhrase,
): boolean {
  const isSmallNumber =
    /^([1-9]|1[0-2]|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)$/.test(
      quantity.join(),
    );
  return (
    category === 'number' &&
    isSmallNumber &&
    !postmodifiers &&
    /^(at|after|before|since|until|till|by)$/.test(preposition)
  );
}

function generatePrepositionalPhrase(
  phrase: PrepositionalPhrase,
  host: AdjunctHost,
  context: GenerationContext,
): string {
  const { preposition, object } = phrase;
  if (!object) {
    context.markApproximate();
    return '';
  }
  // "For no reason" negates the noun, not the verb.
  if (object.type === 'noun' && object.determiner === 'no' && /^(for|with)$/.test(preposition)) {
    return generateNominal({ ...object, determiner: undefined }, 'વગર', context);
  }
  if (object.type === 'clause' && preposition === 'by')
    return context.generateSentence(object, context, { ending: 'conjunctive' });
  const isGoverned = VERB_PREPOSITIONS.has(`${host.clause?.verb} ${preposition}`);
  if (object.type === 'noun' && isHour(preposition, object) && !isGoverned) {
    return generatePrepositionalPhrase(
      { ...phrase, object: { ...object, category: 'clockTime', head: "o'clock" } },
      host,
      context,
    );
  }
  const isPredicative =
    /^(be|look|seem|sound|taste)$/.test(host.clause?.verb ?? '') && !host.clause?.predicate;
  const postposition =
    isPredicative && preposition === 'like' ? 'જેવું' : selectPostposition(phrase, host.clause?.verb);
  if (preposition === 'by' && postposition === 'દ્વારા' && host.clause && !host.clause.isPassive) {
    const nonAgentPostposition = selectNonAgentPostposition(object);
    if (nonAgentPostposition) return generateNominal(object, nonAgentPostposition, context);
    context.markApproximate();
  }
  // ખાતે is bookish.
  const isPlainLocative = postposition === 'ખાતે' && !context.isFormal;
  return generateNominal(
    object,
    isPlainLocative ? 'માં' : inflectPhrase(postposition, host),
    context,
  );
}

export function generateAdjunct(
  adjunct: Adjunct,
  host: AdjunctHost,
  context: GenerationContext,
  isTrailing = false,
): string {
  switch (adjunct.type) {
    case 'adverb':
      return generateAdverb(
        adjunct,
        context,
        adjunct.head === 'back' ? host.agreement : (host.subjectAgreement ?? host.agreement),
      );
    case 'preposition':
      return generatePrepositionalPhrase(adjunct, host, context);
    case 'subordinate':
      return generateSubordinateClause(adjunct, host, isTrailing, context);
    case 'apposition':
      return generateBracket(adjunct, context);
  }
}
