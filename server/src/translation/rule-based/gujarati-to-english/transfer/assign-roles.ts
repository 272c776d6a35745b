import {
  isAnimate,
  createPhrase,
  createWord,
  isRelativePhrase,
  hasCategory,
  isArgument,
  isDuration,
  removeMarker,
  removePhrases,
} from '../phrases';
import { COLLOCATIONS } from '../tables/verb-senses';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';
import { assignCopularRoles } from './copular-roles';
import { agreesWithSpeechParticipant, findSubject } from './find-subject';
import type { ClauseSetting, Roles } from './roles';
import { selectVerb, type VerbChoice } from './select-verb';
import { isIntransitive } from './verb-frames';
import { inflect } from '@/common/english/inflect';
import { detachDestination, detachObject } from './detach-subject';
import { restructureClause } from './restructure-clause';
import { parseWordSet } from '@/common/english/word-list';

const COPULAR_VERBS = ['be', 'become', 'seem', 'remain', 'look'];
/** English verbs that take "it" where Gujarati leaves the object out. */
const OBJECT_REQUIRING_VERBS = parseWordSet(`
  give take get bring keep put send use buy like find make do show return reduce fix repair wear`);
const DURATION_VERB_PATTERN = /^(take|spend|need|last|give)$/;

/** Resolves forms whose meaning depends on the case of the subject: હું જવાનો છું, મારે જવાનું છે. */
function refineFeatures(features: VerbGroup, subject: Phrase | undefined): VerbGroup {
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

/** A perfective verb agrees with its object, and can show a plural that the noun does not. */
function inferObjectNumber(object: Phrase, { isPerfective, agreements }: VerbGroup): Phrase {
  const { head } = object;
  const matching = agreements.filter(({ gender }) => gender === head.gender);
  const isPlural =
    isPerfective &&
    !head.marker &&
    head.category === 'noun' &&
    !isAnimate(object) &&
    matching.length > 0 &&
    matching.every((agreement) => agreement.isPlural);
  return isPlural ? { ...object, head: { ...head, isPlural } } : object;
}

function isQuantity({ head }: Phrase): boolean {
  return /^(a lot|a little|more|less|too much|so)$/.test(head.english);
}

function findObject(
  { sense, possessor }: VerbChoice,
  phrases: Phrase[],
  dative?: Phrase,
): Phrase | undefined {
  const direct =
    phrases.findLast((phrase) => isArgument(phrase) && !(phrase.hasComma && isAnimate(phrase))) ??
    phrases.findLast(
      (phrase) => !phrase.marker && isDuration(phrase) && DURATION_VERB_PATTERN.test(sense.english),
    );
  if (possessor) return possessor.verb && direct ? direct : possessor;
  const hasFrame =
    sense.objectMarker && sense.objectMarker !== GENITIVE && sense.objectMarker !== DATIVE;
  const framed = hasFrame
    ? phrases.findLast(({ marker, verb }) => marker === sense.objectMarker && !verb)
    : undefined;
  return framed ?? direct ?? (isIntransitive(sense) ? undefined : dative);
}

/** Makes the object the subject where the clause names no agent: દાંત પાડવો પડશે. */
function promoteObject(roles: Roles, { sense }: VerbChoice, setting: ClauseSetting): Roles {
  const { subject, object, features } = roles;
  if (subject || !object || object.verb || agreesWithSpeechParticipant(features)) return roles;
  const promoted = { ...roles, subject: object, object: undefined };
  if (sense.frame === 'p') return roles;
  if (features.isPassive || isIntransitive(sense)) return promoted;
  const hasImpliedAgent =
    setting.canOmitSubject || sense.frame.includes('d') || features.modality === 'desire';
  if (hasImpliedAgent || features.nonFiniteForm) return roles;
  return { ...promoted, features: { ...features, isPassive: true }, isUncertain: true };
}

function selectCollocation({ verb, object, subject, adjuncts }: Roles): string {
  const { english, nounClass } = (object ?? subject)?.head ?? {};
  const hasClause = !object && adjuncts.at(-1)?.verb?.nonFiniteForm === 'infinitive';
  const keys = [hasClause && 'clause', english, english?.split(' ').at(-1), nounClass];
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
  const roles = assignVerbalRoles(choice, features, { ...setting, canOmitSubject: true });
  const adjuncts = dative && roles.object ? [...roles.adjuncts, roles.object] : roles.adjuncts;
  return {
    ...roles,
    verb: 'let',
    resultVerb: roles.verb,
    object: dative ? removeMarker(dative) : roles.object,
    adjuncts,
  };
}

function assignVerbalRoles(choice: VerbChoice, features: VerbGroup, setting: ClauseSetting): Roles {
  const { sense, possessor, isCausative } = choice;
  const dependents = /^(go|come|reach|stop|return)$/.test(sense.english)
    ? detachDestination(choice.phrases)
    : choice.phrases;
  const { subject, phrases: allPhrases } = findSubject({
    ...choice,
    ...setting,
    features,
    phrases: dependents,
  });
  const otherPhrases = removePhrases(allPhrases, subject);
  const lacksObject =
    /^(tn?|d)$/.test(sense.frame) &&
    !features.isPassive &&
    !possessor &&
    !setting.hasComplement &&
    choice.lacksNoun &&
    !otherPhrases.some((phrase) => isArgument(phrase) || (phrase.verb && !phrase.marker));
  const phrases = (lacksObject && detachObject(otherPhrases)) || otherPhrases;
  const dative = phrases.find(({ marker, verb }) => marker === DATIVE && !verb);
  const object = findObject(choice, phrases, dative);
  const indirectObject =
    dative === object || (isIntransitive(sense) && sense.frame !== 'p') ? undefined : dative;
  const predicate = phrases.findLast(
    (phrase) => hasCategory(phrase, 'adjective') && !phrase.marker,
  );
  const roles = promoteObject(
    {
      verb: sense.english,
      features: refineFeatures(features, subject),
      subject: subject && removeMarker(subject),
      object: object && removeMarker(inferObjectNumber(object, features)),
      indirectObject: indirectObject && removeMarker(indirectObject),
      predicate,
      adjuncts: removePhrases(
        [...phrases, ...(possessor ? [possessor] : [])],
        object,
        indirectObject,
        predicate,
      ),
      isUncertain: sense.score < 0,
    },
    choice,
    setting,
  );
  const verb = selectCollocation(roles);
  const lacksPronoun =
    !roles.object &&
    !roles.predicate &&
    !roles.features.isPassive &&
    !features.nonFiniteForm &&
    !setting.hasComplement &&
    !roles.adjuncts.some(
      (phrase) =>
        (phrase.verb && phrase.verb.nonFiniteForm !== 'conjunctive') ||
        isRelativePhrase(phrase) ||
        isQuantity(phrase),
    );
  if (lacksPronoun && OBJECT_REQUIRING_VERBS.has(verb))
    roles.object = createPhrase(createWord('', 'pronoun', { english: 'it' }));

  if (!isCausative || !roles.object) return restructureClause({ ...roles, verb });
  return { ...roles, verb: 'get', resultVerb: inflect(verb, 'pastParticiple') };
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
export function assignRoles(clause: Phrase, group: VerbGroup, setting: ClauseSetting): Roles {
  if (group.catenative === 'let') return assignPermissionRoles(clause, group, setting);
  const hasComplement = setting.hasComplement ?? false;
  const phrases = hasComplement ? removeAnticipators(clause.dependents) : clause.dependents;
  const choice = selectVerb(clause, { phrases, features: group, hasComplement });
  const features = { ...group, isPassive: group.isPassive || choice.isPassive };
  const { english, frame } = choice.sense;
  if (COPULAR_VERBS.includes(english) && frame !== 'd' && choice.isSimple) {
    return restructureClause(assignCopularRoles(english, features, phrases, setting));
  }
  return assignVerbalRoles(choice, features, setting);
}
