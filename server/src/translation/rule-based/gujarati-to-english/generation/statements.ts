import { hasCategory, isQuestionPhrase, isRelativePhrase, removePhrases } from '../phrases';
import { OBJECT_PREPOSITIONS } from '../tables/postpositions';
import { NEGATIVE_FORMS } from '../tables/pronouns';
import { type ClauseStyle } from '../transfer/refine-features';
import type { Roles } from '../transfer/roles';
import { DATIVE, type Phrase } from '../tree';
import { renderAdjunct, renderComplements, renderPredicate } from './complements';
import type { Context } from './context';
import { renderNounPhrase } from './noun-phrases';
import { joinWords } from './orthography';
import { inferSubject, registerSubject, selectThirdPerson } from './subjects';
import { conjugateVerb } from './verb-phrases';

/** Removes the interrogative or relative phrase from `roles`, and returns its English. */
function extractFrontedPhrase(roles: Roles, context: Context): string | undefined {
  const isFronted = (phrase?: Phrase): phrase is Phrase =>
    phrase !== undefined && (isQuestionPhrase(phrase) || isRelativePhrase(phrase));
  const { subject, object, indirectObject, predicate } = roles;
  const assertiveContext = { ...context, isNonAssertive: false };
  if (isFronted(subject)) return undefined;
  if (isFronted(predicate)) {
    roles.predicate = undefined;
    return renderPredicate(predicate, roles, assertiveContext);
  }
  if (isFronted(object)) {
    roles.object = undefined;
    roles.verb = joinWords(roles.verb, OBJECT_PREPOSITIONS.get(roles.verb));
    return renderNounPhrase(object, 'object', assertiveContext);
  }
  const adjunct =
    roles.adjuncts.find(isFronted) ??
    (isFronted(indirectObject) ? { ...indirectObject, marker: DATIVE } : undefined);
  if (!adjunct) return undefined;
  if (!roles.adjuncts.includes(adjunct)) roles.indirectObject = undefined;
  roles.adjuncts = removePhrases(roles.adjuncts, adjunct);
  return renderAdjunct(adjunct, assertiveContext).replace('from where', 'where');
}

/** Moves a negation into an indefinite subject: "no one came", "there is no water". */
function negateSubject(text: string, isExistential: boolean | undefined): string | undefined {
  const [first = '', ...others] = text.split(' ');
  const negativeForm = NEGATIVE_FORMS.get(first);
  if (negativeForm) return joinWords(negativeForm, ...others);
  return isExistential && first !== 'enough'
    ? joinWords('no', /^an?$/.test(first) ? '' : first, ...others)
    : undefined;
}

/** Moves a clause that is the subject of an adjective to the end: "it is safe to travel". */
function extraposeSubject(roles: Roles): Phrase | undefined {
  const { subject, predicate } = roles;
  const isEvaluated =
    roles.verb === 'seem' || (roles.verb === 'be' && hasCategory(predicate, 'adjective'));
  if (!subject?.verb || !isEvaluated) return subject;
  const nonFiniteForm = subject.verb.nonFiniteForm && 'infinitive';
  roles.adjuncts = [...roles.adjuncts, { ...subject, verb: { ...subject.verb, nonFiniteForm } }];
  return undefined;
}

interface SubjectText {
  text: string;
  /** The pronoun with which the verb agrees. */
  pronoun: string;
  /** The subject has absorbed the negation. */
  isNegative?: boolean;
  isQuestion?: boolean;
}

function renderSubject(roles: Roles, style: ClauseStyle, context: Context): SubjectText {
  const { isExistential, features } = roles;
  const subject = extraposeSubject(roles);
  if (!subject && style.omitsSubject)
    return { text: '', pronoun: context.discourse.subjectPronoun ?? 'it' };
  if (!subject) {
    const pronoun = inferSubject(roles, context, style.isQuestion ?? false);
    if (pronoun !== 'it') context.discourse.subjectPronoun = pronoun;
    return { text: pronoun, pronoun };
  }
  const thirdPersonPronoun = selectThirdPerson(roles, context);
  const subjectContext = {
    ...context,
    isNonAssertive: style.isQuestion || style.isCondition,
    thirdPersonPronoun,
  };
  const text = renderNounPhrase(subject, isExistential ? 'existential' : 'subject', subjectContext);
  const negativeText = features.isNegative ? negateSubject(text, isExistential) : undefined;
  return {
    text: negativeText ?? text,
    pronoun: registerSubject(subject, subjectContext),
    isNegative: negativeText !== undefined,
    isQuestion: isQuestionPhrase(subject),
  };
}

/** Renders a statement or a question. `adverbs` stand before the main verb. */
export function renderStatement(
  source: Roles,
  adverbs: string[],
  style: ClauseStyle,
  context: Context,
): string {
  const roles = { ...source };
  const subject = renderSubject(roles, style, context);
  const needsNegation = Boolean(roles.features.isNegative) && !subject.isNegative;
  const isNever = needsNegation && adverbs.includes('ever');
  const hasNot = needsNegation && !isNever;
  const frontedText = extractFrontedPhrase(roles, context);
  const isInverted = Boolean(style.isQuestion) && !subject.isQuestion && subject.text !== '';
  const { operator, rest } = conjugateVerb(
    roles.verb,
    roles.features,
    subject.pronoun,
    hasNot || isInverted,
  );
  // "There is water", but "how many are there".
  const [first, second] =
    roles.isExistential && !subject.isQuestion
      ? ['there', subject.text]
      : [subject.text, roles.isExistential && 'there'];
  return joinWords(
    frontedText,
    ...(isInverted ? [operator, first] : [first, operator]),
    hasNot && 'not',
    ...adverbs.map((adverb) => (isNever && adverb === 'ever' ? 'never' : adverb)),
    renderComplements(joinWords(rest, second), roles, context),
  ).replace(/\bcan not\b/, 'cannot');
}
