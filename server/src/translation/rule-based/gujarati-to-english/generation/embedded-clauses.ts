import { inflect } from '@/common/english/inflect';
import { isQuestionPhrase, isRelativePhrase, removePhrases } from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import {
  CLAUSE_CONJUNCTIONS,
  CLAUSE_PREPOSITIONS,
  FINITE_CONJUNCTIONS,
  GOVERNED_INTRODUCERS,
  PREPOSITIONS,
} from '../tables/postpositions';
import { hasDoubtfulRoles } from '../transfer/assess-reliability';
import { assignRoles } from '../transfer/assign-roles';
import type { Roles } from '../transfer/roles';
import { GENITIVE, type Phrase, type VerbGroup } from '../tree';
import { renderAdjunct, renderComplements } from './complements';
import type { Context } from './context';
import { renderFiniteClause } from './finite-clauses';
import { renderCoordination } from './modifiers';
import { joinWords } from './orthography';
import { renderNonFiniteVerb } from './verb-phrases';

function renderVerbPhrase(roles: Roles, context: Context, form?: 'presentParticiple'): string {
  const verb = joinWords(
    roles.features.isNegative && 'not',
    renderNonFiniteVerb(roles.verb, roles.features, form),
  );
  const { subject, object, adjuncts } = roles;
  const withSubject =
    subject && (object ? { adjuncts: [subject, ...adjuncts] } : { object: subject });
  return renderComplements(verb, { ...roles, ...withSubject }, { ...context, verb: roles.verb });
}

function renderWithTense(
  clause: Phrase,
  roles: Roles,
  context: Context,
  omitsSubject: boolean,
): string {
  const isPast =
    context.isPast ||
    (roles.features.nonFiniteForm === 'perfective' && clause.head.lemma !== COPULA);
  const features: VerbGroup = {
    ...roles.features,
    tense: isPast ? 'past' : 'present',
    nonFiniteForm: undefined,
    isPerfect: roles.features.isPerfect && !isPast,
  };
  const discourse = {
    ...context.discourse,
    subjectPronoun: omitsSubject ? 'it' : context.discourse.subjectPronoun,
  };
  const text = renderFiniteClause(
    clause,
    { ...roles, features },
    { omitsSubject },
    { ...context, discourse },
  );
  context.discourse.isApproximate ||= discourse.isApproximate;
  return text;
}

function getPastParticiple(verb: string): string {
  if (verb === 'become') return 'made';
  return verb.startsWith('be ') ? verb.slice('be '.length) : inflect(verb, 'pastParticiple');
}

/** Renders a participle or an infinitive that modifies a noun. */
function renderModifyingClause(clause: Phrase, roles: Roles, context: Context): string {
  const { nonFiniteForm, isProgressive, isPassive, isNegative } = roles.features;
  if (nonFiniteForm === 'infinitive') {
    if (clause.head.lemma === COPULA && roles.subject)
      return `that ${renderWithTense(clause, roles, context, false)}`;
    return `to ${renderVerbPhrase(roles, context)}`;
  }
  if (nonFiniteForm === 'agentive') return `who ${renderWithTense(clause, roles, context, true)}`;
  if (roles.subject && roles.subject.head.marker)
    return `that ${renderWithTense(clause, roles, context, false)}`;
  if (roles.verb === 'happen')
    return renderComplements('that took place', { ...roles, object: roles.subject }, context)
      .replace(/^that took place(?= (in|on|at) )/, '')
      .trim();
  if (roles.verb === 'have') return renderComplements('with', roles, context);
  const isPassiveParticiple = isPassive || (nonFiniteForm === 'perfective' && !isProgressive);
  if (!isPassiveParticiple) return renderVerbPhrase(roles, context, 'presentParticiple');
  const participle = getPastParticiple(roles.verb);
  const complements = {
    ...roles,
    object: roles.object ?? roles.subject,
    adjuncts: roles.object && roles.subject ? [roles.subject, ...roles.adjuncts] : roles.adjuncts,
  };
  return renderComplements(joinWords(isNegative && 'not', participle), complements, {
    ...context,
    verb: roles.verb,
  });
}

function selectIntroducer({ marker, verb }: Phrase, governor: string): string {
  const link = marker || (verb?.nonFiniteForm ?? '');
  return (
    GOVERNED_INTRODUCERS.get(`${governor} ${link}`) ??
    CLAUSE_PREPOSITIONS.get(link) ??
    PREPOSITIONS.get(link) ??
    ''
  );
}

/** Renders a relative clause, or a clause that a pronoun resumed: "before he comes". */
function renderFiniteDependent(
  clause: Phrase,
  roles: Roles,
  context: Context,
  isModifier: boolean,
): string {
  const discourse = { ...context.discourse };
  const hasOwnLink = clause.dependents.some(
    (phrase) => isRelativePhrase(phrase) || isQuestionPhrase(phrase),
  );
  const omitsSubject =
    isModifier &&
    !roles.subject &&
    !hasOwnLink &&
    roles.features.agreements.some(({ person }) => person === 3);
  if (omitsSubject) discourse.subjectPronoun = 'it';
  const style = {
    omitsSubject,
    isCondition:
      /^(પહેલા|પછી|બાદ|સુધી)/.test(clause.marker) ||
      Boolean(roles.features.isImperative && roles.subject && isModifier),
  };
  const text = renderFiniteClause(clause, roles, style, { ...context, discourse });
  context.discourse.isApproximate ||= discourse.isApproximate;
  if (roles.features.isImperative === undefined)
    context.discourse.subjectPronoun ??= discourse.subjectPronoun;
  if (roles.features.hasAlternative) return `whether ${text}`;
  if (hasOwnLink)
    return joinWords(
      !isModifier && clause.marker !== GENITIVE && PREPOSITIONS.get(clause.marker),
      text,
    );
  return joinWords(
    FINITE_CONJUNCTIONS.get(clause.marker) ?? CLAUSE_CONJUNCTIONS.get(clause.marker) ?? 'that',
    text,
  );
}

function renderSingleClause(clause: Phrase, context: Context, isModifier: boolean): string {
  if (!clause.verb) return '';
  const roles = assignRoles(clause, clause.verb, {
    isModifier,
    canOmitSubject:
      Boolean(clause.verb.nonFiniteForm) ||
      (isModifier && !clause.dependents.some(isRelativePhrase)),
  });
  if (hasDoubtfulRoles(clause, roles)) context.discourse.isApproximate = true;
  if (!clause.verb.nonFiniteForm) return renderFiniteDependent(clause, roles, context, isModifier);
  if (isModifier && (!clause.marker || clause.verb.nonFiniteForm === 'infinitive'))
    return renderModifyingClause(clause, roles, context);
  if (clause.verb.nonFiniteForm === 'agentive')
    return `the one ${renderModifyingClause(clause, roles, context)}`;
  const isImmediate =
    clause.particle === 'જ' && clause.verb.nonFiniteForm === 'imperfective' && !clause.marker;
  const conjunction = isImmediate ? 'as soon as' : CLAUSE_CONJUNCTIONS.get(clause.marker);
  if (conjunction && (roles.subject || clause.head.lemma === COPULA)) {
    return `${conjunction} ${renderWithTense(clause, roles, context, false)}`;
  }
  const question =
    roles.adjuncts.find(isQuestionPhrase) ??
    (roles.object && isQuestionPhrase(roles.object) ? roles.object : undefined);
  if (question && clause.verb.nonFiniteForm === 'gerund') {
    const rest = {
      ...roles,
      object: roles.object === question ? undefined : roles.object,
      adjuncts: removePhrases(roles.adjuncts, question),
    };
    return `${renderAdjunct(question, context)} to ${renderVerbPhrase(rest, context)}`;
  }
  const introducer = selectIntroducer(clause, context.verb?.replace(' very ', ' ') ?? '');
  return joinWords(
    introducer,
    renderVerbPhrase(
      roles,
      introducer === 'without' ? { ...context, isNonAssertive: true } : context,
      /^(how )?to$/.test(introducer) ? undefined : 'presentParticiple',
    ),
  );
}

/** Renders a clause that is part of another clause, or that modifies a noun. */
export function renderEmbeddedClause(
  clause: Phrase,
  context: Context,
  isModifier: boolean,
): string {
  return renderCoordination(clause, (item) => renderSingleClause(item, context, isModifier));
}
