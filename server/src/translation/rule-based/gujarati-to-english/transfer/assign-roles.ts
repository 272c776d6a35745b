import { inflect } from '@/common/english/inflect';
import { parseWordSet } from '@/common/english/word-list';
import type { VerbSense } from '../lexicon/verb-index';
import {
  createPhrase,
  createWord,
  isRelativePhrase,
  removeMarker,
  removePhrases,
} from '../phrases';
import { COLLOCATIONS } from '../tables/verb-senses';
import { DATIVE, ERGATIVE, type Phrase, type VerbGroup } from '../tree';
import { hasUnexpectedObject } from './assess-reliability';
import { assignCopularRoles } from './copular-roles';
import { detachDestination } from './detach-phrases';
import { findComplements } from './find-complements';
import { agreesWithSpeechParticipant, findSubject } from './find-subject';
import { restructureClause } from './restructure-clause';
import type { ClauseSetting, Roles } from './roles';
import { selectVerb, type VerbChoice } from './select-verb';
import { isIntransitive } from './verb-frames';

const MOTION_VERBS = ['go', 'come', 'reach', 'stop', 'return'];
const COPULAR_VERBS = ['be', 'become', 'seem', 'remain', 'look'];
/** A causative sense whose object precedes the participle: "get the key made". */
const CAUSATIVE_SENSE_PATTERN = /^get (\w+ed|made|done|cut|built|written|sewn)$/;
/** English verbs that take "it" where Gujarati leaves the object out. */
const OBJECT_REQUIRING_VERBS = parseWordSet(`
  give take get bring keep put send use buy like find make do show return reduce fix repair wear
  enjoy carry exchange`);

/** Resolves forms whose meaning depends on the case of the subject: હું જવાનો છું, મારે જવાનું છે. */
function resolveModality(features: VerbGroup, subject: Phrase | undefined): VerbGroup {
  if (
    features.modality === 'intention' &&
    (subject ? subject.marker : !agreesWithSpeechParticipant(features))
  ) {
    return { ...features, modality: features.isNegative ? 'advice' : 'obligation' };
  }
  if (features.isImperative && subject?.marker === ERGATIVE) {
    return { ...features, isImperative: false, modality: 'advice' };
  }
  return features;
}

/** Supplies "it" for a verb that cannot stand without an object in English. */
function supplyObject(roles: Roles, setting: ClauseSetting): Roles {
  const { verb, object, predicate, features, adjuncts } = roles;
  const isComplete =
    object ||
    predicate ||
    features.isPassive ||
    features.nonFiniteForm ||
    setting.hasComplement ||
    setting.isModifier;
  if (isComplete || !OBJECT_REQUIRING_VERBS.has(verb) || adjuncts.some(standsForObject))
    return roles;
  return { ...roles, object: createPhrase(createWord('', 'pronoun', { english: 'it' })) };
}

function standsForObject(phrase: Phrase): boolean {
  if (phrase.verb) return phrase.verb.nonFiniteForm !== 'conjunctive';
  return (
    isRelativePhrase(phrase) || /^(a lot|a little|more|less|too much|so)$/.test(phrase.head.english)
  );
}

/** Makes the object the subject where the clause names no agent: દાંત પાડવો પડશે. */
function promoteObject(roles: Roles, { sense }: VerbChoice, setting: ClauseSetting): Roles {
  const { subject, object, features } = roles;
  if (subject || !object || object.verb || agreesWithSpeechParticipant(features)) return roles;
  const promoted = { ...roles, subject: object, object: undefined };
  if (sense.frame === 'p') return roles;
  if (features.isPassive || isIntransitive(sense)) return promoted;
  const hasImpliedAgent =
    setting.canOmitSubject ||
    sense.frame.includes('d') ||
    features.modality === 'desire' ||
    (object.head.lemma === 'શું' && !features.modality);
  if (hasImpliedAgent || features.nonFiniteForm) return roles;
  return { ...promoted, features: { ...features, isPassive: true }, isUncertain: true };
}

/** The agent of a transitive verb selects no collocation. */
function selectCollocation(roles: Roles, sense: VerbSense): string {
  const { verb, object, subject, adjuncts, features } = roles;
  const isAgent =
    sense.frame === 't' && !features.isPassive && subject?.head.nounClass === 'person';
  const { english, nounClass } = (object ?? (isAgent ? undefined : subject))?.head ?? {};
  const hasClause = !object && adjuncts.at(-1)?.verb?.nonFiniteForm === 'infinitive';
  const keys = [
    hasClause && 'clause',
    english,
    english?.split(' ').at(-1),
    english !== 'he' && nounClass,
  ];
  return keys.flatMap((key) => COLLOCATIONS.get(`${verb} ${key}`) ?? [])[0] ?? verb;
}

/** Puts the person who is allowed between the verbs: તેને જવા દો, "let him go". */
function assignPermissionRoles(clause: Phrase, group: VerbGroup, setting: ClauseSetting): Roles {
  const dative = clause.dependents.find(({ marker }) => marker === DATIVE);
  const phrases = removePhrases(clause.dependents, dative);
  const features = { ...group, catenative: undefined };
  const choice = selectVerb(clause, {
    phrases,
    features: { ...features, isImperative: true },
    hasComplement: false,
  });
  const roles = assignVerbalRoles(clause, choice, features, { ...setting, canOmitSubject: true });
  const adjuncts = dative && roles.object ? [...roles.adjuncts, roles.object] : roles.adjuncts;
  return {
    ...roles,
    verb: 'let',
    resultVerb: roles.verb === 'live' ? 'stay' : roles.verb,
    object: dative ? removeMarker(dative) : roles.object,
    adjuncts,
  };
}

function assignVerbalRoles(
  clause: Phrase,
  choice: VerbChoice,
  features: VerbGroup,
  setting: ClauseSetting,
): Roles {
  const { sense } = choice;
  const dependents = MOTION_VERBS.includes(sense.english)
    ? detachDestination(choice.phrases)
    : choice.phrases;
  const { subject, phrases } = findSubject({
    ...choice,
    ...setting,
    features,
    phrases: dependents,
  });
  const possessor = choice.possessor === subject ? undefined : choice.possessor;
  const literalRoles: Roles = {
    ...findComplements(
      { ...choice, possessor, phrases: removePhrases(phrases, subject) },
      features,
      setting,
    ),
    verb: sense.english,
    features: resolveModality(features, subject),
    subject: subject && removeMarker(subject),
    isUncertain: sense.score < 0,
  };
  const promotedRoles = promoteObject(literalRoles, choice, setting);
  const verb = selectCollocation(promotedRoles, sense);
  const isUncertain =
    promotedRoles.isUncertain || hasUnexpectedObject({ ...promotedRoles, verb }, sense);
  const roles = supplyObject({ ...promotedRoles, verb, isUncertain }, setting);
  const causee = roles.adjuncts.find((phrase) => phrase.marker === DATIVE && !phrase.verb);
  if (choice.isCausative && isIntransitive(sense) && causee && !roles.object) {
    const adjuncts = removePhrases(roles.adjuncts, causee);
    return { ...roles, verb: 'make', resultVerb: verb, object: removeMarker(causee), adjuncts };
  }
  const participle = sense.frame === 't' ? CAUSATIVE_SENSE_PATTERN.exec(verb)?.[1] : undefined;
  if (participle && roles.object) return { ...roles, verb: 'get', resultVerb: participle };
  if (!choice.isCausative || !roles.object) return restructureClause(roles, clause.head.lemma);
  return { ...roles, verb: 'get', resultVerb: inflect(roles.verb, 'pastParticiple') };
}

/** Removes એવું and એમ, which only announce a following clause with કે. */
function removeAnticipators(phrases: Phrase[]): Phrase[] {
  return phrases
    .filter(({ head, marker }) => marker || !/^(એવું|એમ)$/.test(head.lemma))
    .map((phrase) =>
      phrase.verb ? phrase : { ...phrase, dependents: removeAnticipators(phrase.dependents) },
    );
}

/** Chooses the English verb of `clause` and gives each of its dependents a role. */
export function assignRoles(clause: Phrase, verbGroup: VerbGroup, setting: ClauseSetting): Roles {
  // Without an experiencer, જોવા મળે છે is the passive "is seen".
  const isImpersonal =
    verbGroup.catenative === 'get to' && !clause.dependents.some(({ marker }) => marker === DATIVE);
  const group = isImpersonal ? { ...verbGroup, catenative: undefined, isPassive: true } : verbGroup;
  if (group.catenative === 'let') return assignPermissionRoles(clause, group, setting);
  const hasComplement = setting.hasComplement ?? false;
  const phrases = hasComplement ? removeAnticipators(clause.dependents) : clause.dependents;
  const choice = selectVerb(clause, { phrases, features: group, hasComplement });
  const features = { ...group, isPassive: group.isPassive || choice.isPassive };
  const { english, frame } = choice.sense;
  if (COPULAR_VERBS.includes(english) && frame !== 'd' && choice.isSimple) {
    const roles = assignCopularRoles(english, features, phrases, setting);
    const verb = roles.predicate ? roles.verb : selectCollocation(roles, choice.sense);
    return restructureClause({ ...roles, verb }, clause.head.lemma);
  }
  return assignVerbalRoles(clause, choice, features, setting);
}
