import {
  hasCategory,
  isAnimate,
  isNominal,
  isPersonalPronoun,
  isTime,
  removeMarker,
  removePhrases,
} from '../phrases';
import { TIME_UNITS } from '../tables/noun-classes';
import { COLLOCATIONS } from '../tables/verb-senses';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';
import { assignCopularRoles } from './copular-roles';
import { detachSubject } from './detach-subject';
import type { Roles } from './roles';
import { selectVerb, type VerbChoice } from './select-verb';

export interface ClauseSetting {
  /** A clause with કે follows, and is the object. */
  hasComplement?: boolean;
  /** An earlier clause supplies the subject. */
  canOmitSubject?: boolean;
}

const COPULAR_VERBS = ['be', 'become', 'seem', 'remain', 'look'];
const OBLIGATIONS = ['advice', 'obligation', 'desire', 'intention'];

/** Returns whether a time noun in the direct case is an adverbial: આખી રાત, બે કલાક. */
function isDuration(phrase: Phrase): boolean {
  const isMeasure = TIME_UNITS.has(phrase.head.english) || phrase.head.lemma === 'વાર';
  return isTime(phrase) && isMeasure && phrase.dependents.length > 0;
}

function isArgument(phrase: Phrase): boolean {
  return !phrase.marker && isNominal(phrase) && !isDuration(phrase);
}

function findMarkedSubject(
  { phrases, sense }: VerbChoice,
  features: VerbGroup,
): Phrase | undefined {
  const ergatives = phrases.filter(
    (phrase) => phrase.marker === ERGATIVE && !isTime(phrase) && !phrase.verb,
  );
  const dative = phrases.find((phrase) => phrase.marker === DATIVE && !phrase.verb);
  const agent = ergatives.find(isAnimate);
  if (sense.frame.includes('d')) return dative ?? agent;
  if (
    phrases.some(
      (phrase) => isArgument(phrase) && isPersonalPronoun(phrase) && phrase.head.english !== 'he',
    )
  )
    return undefined;
  if (OBLIGATIONS.includes(features.modality ?? '')) {
    return agent ?? (features.modality === 'desire' || sense.frame === 'i' ? dative : undefined);
  }
  if (features.nonFiniteForm || features.isImperative) return agent;
  if (!features.isPerfective || features.isPassive) return ergatives.find(isPersonalPronoun);
  if (sense.frame === 'i')
    return (
      ergatives.find((phrase) => isAnimate(phrase) && !hasCategory(phrase, 'name')) ??
      (phrases.some(isArgument) ? undefined : agent)
    );
  return agent ?? ergatives.find(({ head }) => head.nounClass !== 'location') ?? ergatives[0];
}

function agreesWithSpeaker({ agreements, isImperative }: VerbGroup): boolean {
  return Boolean(isImperative) || agreements.every(({ person }) => person < 3);
}

/** Returns whether the only direct noun phrase of a clause without a marked subject is its subject. */
function isSoleArgumentSubject(
  phrase: Phrase,
  choice: VerbChoice,
  features: VerbGroup,
  setting: ClauseSetting,
): boolean {
  if (isPersonalPronoun(phrase) && phrase.head.english !== 'he') return true;
  if (agreesWithSpeaker(features)) return false;
  if (features.isPassive || choice.sense.frame === 'i') return true;
  if (choice.sense.frame.includes('d') || features.nonFiniteForm) return false;
  const hasObject =
    choice.possessor ||
    choice.phrases.some(
      ({ marker, verb }) => marker === DATIVE || verb?.nonFiniteForm === 'infinitive',
    );
  if (features.isPerfective && !setting.hasComplement && !hasObject) return false;
  return (
    Boolean(hasObject || setting.hasComplement) ||
    (isAnimate(phrase) && !OBLIGATIONS.includes(features.modality ?? ''))
  );
}

function findDirectSubject(
  choice: VerbChoice,
  features: VerbGroup,
  setting: ClauseSetting,
): Phrase | undefined {
  const candidates = choice.phrases.filter(isArgument);
  const [first] = candidates;
  const pronoun = candidates.find(
    (phrase) => isPersonalPronoun(phrase) && phrase.head.english !== 'he',
  );
  if (pronoun || !first) return pronoun;
  if (agreesWithSpeaker(features)) return undefined;
  if (candidates.length === 1)
    return isSoleArgumentSubject(first, choice, features, setting) ? first : undefined;
  const isInverted = !isAnimate(first) && candidates.some(({ head }) => head.english === 'who');
  return isInverted ? candidates.find(isAnimate) : first;
}

function findSubject(
  choice: VerbChoice,
  features: VerbGroup,
  setting: ClauseSetting,
): [Phrase | undefined, Phrase[]] {
  const subject =
    findMarkedSubject(choice, features) ?? findDirectSubject(choice, features, setting);
  const needsNoSubject =
    features.nonFiniteForm || agreesWithSpeaker(features) || choice.sense.frame.includes('d');
  const isIntransitive = features.isPassive || choice.sense.frame === 'i';
  if (subject || needsNoSubject || (isIntransitive && choice.possessor))
    return [subject, choice.phrases];
  if (!isIntransitive && (features.isPerfective || OBLIGATIONS.includes(features.modality ?? '')))
    return [undefined, choice.phrases];
  const needsAgent = !isIntransitive && (setting.canOmitSubject ?? false);
  const phrases =
    detachSubject(choice.phrases, needsAgent || !isIntransitive) ??
    (needsAgent ? undefined : detachSubject(choice.phrases, false));
  return phrases ? [phrases.find(isArgument), phrases] : [undefined, choice.phrases];
}

/** Resolves forms whose meaning depends on the case of the subject: હું જવાનો છું, મારે જવાનું છે. */
function refineFeatures(features: VerbGroup, subject: Phrase | undefined): VerbGroup {
  if (features.modality === 'intention' && (!subject || subject.marker))
    return { ...features, modality: 'obligation' };
  if (features.isImperative && subject?.marker === ERGATIVE)
    return { ...features, isImperative: false, modality: 'advice' };
  return features;
}

function assignVerbalRoles(choice: VerbChoice, group: VerbGroup, setting: ClauseSetting): Roles {
  const { sense, possessor, isCausative } = choice;
  let [subject, phrases] = findSubject(choice, group, setting);
  const features = refineFeatures(group, subject);
  phrases = removePhrases(phrases, subject);
  const dative = phrases.find((phrase) => phrase.marker === DATIVE && !phrase.verb);
  const framedObject =
    sense.objectMarker && sense.objectMarker !== GENITIVE
      ? phrases.findLast(({ marker, verb }) => marker === sense.objectMarker && !verb)
      : undefined;
  const directPhrase =
    phrases.findLast(isArgument) ??
    (/^(take|spend|need)$/.test(sense.english)
      ? phrases.findLast((phrase) => !phrase.marker && isDuration(phrase))
      : undefined);
  let object =
    possessor ??
    (framedObject?.marker === DATIVE
      ? (directPhrase ?? framedObject)
      : (framedObject ?? directPhrase)) ??
    (sense.frame === 'i' ? undefined : dative);
  if (possessor && directPhrase && possessor.verb) object = directPhrase;
  const extra = possessor && object !== possessor ? [possessor] : [];
  let indirectObject = dative === object || sense.frame === 'i' ? undefined : dative;
  const predicate = phrases.findLast(
    (phrase) => hasCategory(phrase, 'adjective') && !phrase.marker,
  );
  const adjuncts = [...extra, ...removePhrases(phrases, object, indirectObject, predicate)];
  if (
    !subject &&
    object &&
    !object.verb &&
    !features.nonFiniteForm &&
    !agreesWithSpeaker(features)
  ) {
    const isAgentless =
      !setting.canOmitSubject && !sense.frame.includes('d') && features.modality !== 'desire';
    if (features.isPassive || sense.frame === 'i' || isAgentless) {
      [subject, object] = [object, undefined];
      if (sense.frame !== 'i') features.isPassive = true;
    }
  } else if (
    features.isPassive &&
    indirectObject &&
    subject &&
    /^(give|tell|ask|call|consider|name)$/.test(sense.english)
  ) {
    [subject, object, indirectObject] = [indirectObject, subject, undefined];
  }
  const collocate = object ?? subject;
  const verb =
    COLLOCATIONS.get(`${sense.english} ${collocate?.head.english}`) ??
    COLLOCATIONS.get(`${sense.english} ${collocate?.head.nounClass}`) ??
    sense.english;
  return {
    ...{ verb, features, predicate, adjuncts, isCausative },
    subject: subject && removeMarker(subject),
    object: object && removeMarker(object),
    indirectObject: indirectObject && removeMarker(indirectObject),
    isUncertain: sense.score === -Infinity,
  };
}

/** Chooses the English verb of `clause` and gives each of its dependents a role. */
export function assignRoles(clause: Phrase, group: VerbGroup, setting: ClauseSetting): Roles {
  const choice = selectVerb(clause, group, setting.hasComplement ?? false);
  const features = { ...group, isPassive: group.isPassive || choice.isPassive };
  const { english, frame } = choice.sense;
  if (COPULAR_VERBS.includes(english) && frame !== 'd' && choice.phrases === clause.dependents) {
    const canOmitSubject = Boolean(setting.canOmitSubject || group.isImperative);
    return assignCopularRoles(english, features, choice.phrases, canOmitSubject);
  }
  return assignVerbalRoles(choice, features, setting);
}
