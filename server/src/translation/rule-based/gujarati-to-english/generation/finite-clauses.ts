import {
  hasCategory,
  isAnimate,
  isNominal,
  isQuestionPhrase,
  isRelativePhrase,
  isTime,
  removePhrases,
} from '../phrases';
import { hasDoubtfulRoles } from '../transfer/assess-reliability';
import { isHortative, refineFeatures, type ClauseStyle } from '../transfer/refine-features';
import type { Roles } from '../transfer/roles';
import { DATIVE, type Phrase } from '../tree';
import { isConcessive, PREVERBAL_ADVERBS, renderAdjunct, renderComplements } from './complements';
import type { Context } from './context';
import { renderNounPhrase } from './noun-phrases';
import { joinWords } from './orthography';
import { renderStatement } from './statements';
import { registerSubject, selectThirdPerson } from './subjects';
import { renderNonFiniteVerb } from './verb-phrases';

const LEADING_ADVERB_PATTERN =
  /^(please|come on|then|perhaps|for example|in addition|meanwhile|as a result|in fact|since then|unfortunately|fortunately|in this way)$/;
/** A longer clause keeps its opening adjuncts in front. */
const LONG_CLAUSE_LENGTH = 9;

function countWords(phrase: Phrase): number {
  return phrase.dependents.reduce((count, dependent) => count + countWords(dependent), 1);
}

function extractAdjuncts(roles: Roles, matches: (phrase: Phrase) => boolean): Phrase[] {
  const adjuncts = roles.adjuncts.filter(matches);
  roles.adjuncts = removePhrases(roles.adjuncts, ...adjuncts);
  return adjuncts;
}

function extractLeadingAdjuncts(roles: Roles, clause: Phrase, style: ClauseStyle): Phrase[] {
  const subjectIndex = clause.dependents.findIndex(({ head }) => head === roles.subject?.head);
  const isLong =
    countWords(clause) >= LONG_CLAUSE_LENGTH &&
    !style.isQuestion &&
    !clause.dependents.some(isRelativePhrase);
  return extractAdjuncts(roles, (phrase) => {
    if (isRelativePhrase(phrase) || isQuestionPhrase(phrase)) return false;
    if (phrase.head.english === 'please' && style.isQuestion) return false;
    if (phrase.head.lemma === 'પછી' && clause.dependents.indexOf(phrase) > 0) return false;
    if (hasCategory(phrase, 'adverb') && LEADING_ADVERB_PATTERN.test(phrase.head.english))
      return true;
    const index = clause.dependents.indexOf(phrase);
    if (index < 0 || (subjectIndex >= 0 && index > subjectIndex)) return false;
    const isSetting =
      phrase.verb !== undefined ||
      isTime(phrase) ||
      /^(માં|પછી|બાદ|મુજબ|અનુસાર|દરમિયાન|કારણે|છતાં)$/.test(phrase.marker);
    return Boolean(phrase.hasComma) || (isLong && index === 0 && subjectIndex > 0 && isSetting);
  });
}

function renderPreverbalAdverbs(roles: Roles, context: Context): string[] {
  const adverbs = extractAdjuncts(
    roles,
    ({ head, marker }) =>
      !marker &&
      PREVERBAL_ADVERBS.has(head.english) &&
      !(head.english === 'still' && roles.features.isNegative),
  ).map((phrase) => renderAdjunct(phrase, { ...context, isNonAssertive: false }));
  const phrases = [
    roles.subject,
    roles.object,
    roles.indirectObject,
    roles.predicate,
    ...roles.adjuncts,
  ];
  const hasAdditive = phrases.some(
    (phrase) => phrase && /^(પણ|ય|યે)$/.test(phrase.particle ?? '') && !isConcessive(phrase),
  );
  return hasAdditive ? [...adverbs, roles.features.isNegative ? 'even' : 'also'] : adverbs;
}

function renderCommand(roles: Roles, adverbs: string[], context: Context): string {
  const verb = renderNonFiniteVerb(roles.verb, roles.features);
  return joinWords(
    roles.features.isNegative && 'do not',
    ...adverbs,
    renderComplements(verb, roles, context),
  );
}

/** Renders કરીને clauses as predicates that precede the main verb and share its tense. */
function renderPriorActions(roles: Roles, style: ClauseStyle, context: Context): string[] {
  const { subject, features } = roles;
  const isEmotion =
    subject?.head.marker === DATIVE || /^be .*(glad|sorry|surprised)$/.test(roles.verb);
  const isCoordinated =
    !isEmotion &&
    (features.isImperative ||
      (subject &&
        isAnimate(subject) &&
        !features.modality &&
        !features.isPassive &&
        !isRelativePhrase(subject)));
  if (style.isQuestion || features.isNegative || !isCoordinated) return [];
  const actions = extractAdjuncts(
    roles,
    ({ verb }) => verb?.nonFiniteForm === 'conjunctive' && !verb.isNegative,
  );
  if (subject && actions.length > 0)
    registerSubject(subject, { ...context, thirdPersonPronoun: selectThirdPerson(roles, context) });
  return actions.map((action, index) => {
    const actor = subject && index === 0 ? [{ ...subject, marker: subject.head.marker }] : [];
    const verb = {
      ...features,
      vector: action.verb?.vector,
      catenative: undefined,
      isImperative: features.isImperative || index > 0,
    };
    const clause = { ...action, dependents: [...actor, ...action.dependents], verb };
    return `${context.renderEmbeddedClause(clause, context, false)} and`.replace(/^that /, '');
  });
}

/** Renders a finite clause in English word order. */
export function renderFiniteClause(
  clause: Phrase,
  source: Roles,
  style: ClauseStyle,
  outer: Context,
): string {
  const roles = refineFeatures(source, style);
  const isNonAssertive = roles.features.isNegative || style.isQuestion || style.isCondition;
  const context = {
    ...outer,
    verb: roles.verb,
    isPerfect: roles.features.isPerfect,
    isPast: roles.features.tense === 'past',
    isNonAssertive,
    thirdPersonPronoun: outer.discourse.personPronoun,
  };
  if (hasDoubtfulRoles(clause, roles)) context.discourse.isApproximate = true;

  const leadingTexts = extractLeadingAdjuncts(roles, clause, style).map((phrase) => {
    const isVocative = phrase.hasComma && !phrase.marker && isNominal(phrase) && !phrase.verb;
    const text = isVocative
      ? renderNounPhrase(phrase, 'fragment', context)
      : renderAdjunct(phrase, { ...context, verb: undefined });
    return /^(please|then|perhaps)$/.test(text) ? text : `${text},`;
  });
  const priorActions = renderPriorActions(roles, style, context);
  const adverbs = renderPreverbalAdverbs(roles, context);
  if (isHortative(roles, style)) {
    const opening = leadingTexts.filter((text) => text !== 'come on,');
    context.discourse.subjectPronoun = 'we';
    return joinWords(
      ...opening,
      "let's",
      renderCommand(roles, adverbs, context).replace(/^do not /, 'not '),
    );
  }
  if (!roles.features.isImperative) {
    const isContinued = priorActions.length > 0;
    const statement = isContinued
      ? renderStatement(
          { ...roles, subject: undefined },
          adverbs,
          { ...style, omitsSubject: true },
          context,
        ).replace(/^(will|have|has) /, '')
      : renderStatement(roles, adverbs, style, context);
    return joinWords(...leadingTexts, ...priorActions, statement);
  }
  context.discourse.subjectPronoun = 'you';
  return joinWords(...leadingTexts, ...priorActions, renderCommand(roles, adverbs, context));
}
