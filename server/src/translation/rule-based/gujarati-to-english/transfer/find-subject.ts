import { parseWordSet } from '@/common/english/word-list';
import { hasCategory, isAnimate, isArgument, isPersonalPronoun, isTime } from '../phrases';
import { DATIVE, ERGATIVE, type Phrase, type VerbGroup } from '../tree';
import { detachExperiencer, detachSubject } from './detach-phrases';
import type { ClauseSetting } from './roles';
import type { VerbChoice } from './select-verb';
import { isIntransitive } from './verb-frames';

interface Evidence extends VerbChoice, ClauseSetting {
  features: VerbGroup;
}

/** Modalities whose subject is in the ergative or the dative: મારે જવું પડે. */
const OBLIGATIONS = ['advice', 'obligation', 'desire', 'intention'];

/** Transitive verbs whose Gujarati subject stays in the direct case in the perfective. */
const INTRANSITIVE_AGREEMENT = parseWordSet(
  'win lose bring understand learn forget speak say bite study',
);

function isObligation({ modality }: VerbGroup): boolean {
  return OBLIGATIONS.includes(modality ?? '');
}

/** તે can also be an object. The other personal pronouns cannot, in the direct case. */
function isSubjectPronoun(phrase: Phrase): boolean {
  return isArgument(phrase) && isPersonalPronoun(phrase) && phrase.head.english !== 'he';
}

export function agreesWithSpeechParticipant({ agreements, isImperative }: VerbGroup): boolean {
  return Boolean(isImperative) || agreements.every(({ person }) => person < 3);
}

function findMarkedSubject({ phrases, sense, features, isSimple }: Evidence): Phrase | undefined {
  const nounPhrases = phrases.filter((phrase) => !phrase.verb && !isTime(phrase));
  const ergatives = nounPhrases.filter(({ marker }) => marker === ERGATIVE);
  const dative = nounPhrases.find(({ marker }) => marker === DATIVE);
  const agent = ergatives.find(isAnimate);
  const hasArgument = phrases.some(isArgument);
  if (sense.frame.includes('d') || features.catenative === 'get to') return dative ?? agent;
  if (phrases.some(isSubjectPronoun)) return undefined;
  if (
    features.isPassive &&
    dative &&
    (!hasArgument || /^(give|call|consider|name|make|appoint|elect)$/.test(sense.english))
  )
    return dative;
  if (isObligation(features)) {
    return agent ?? (features.modality === 'desire' || isIntransitive(sense) ? dative : undefined);
  }
  if (features.isImperative) return agent ?? ergatives.find(({ head }) => head.isPlural);
  if (features.nonFiniteForm)
    return ergatives.find((phrase) => isAnimate(phrase) && !phrase.head.isGuess);
  if (!features.isPerfective || features.isPassive) return ergatives.find(isPersonalPronoun);
  if (isIntransitive(sense) && hasArgument) return ergatives.find(isPersonalPronoun);
  if (isIntransitive(sense) && isSimple) return agent;
  const agents = ergatives.filter(({ head }) => head.nounClass !== 'body');
  return agent ?? agents.find(({ head }) => head.nounClass !== 'location') ?? agents[0];
}

/** Returns whether the only direct noun phrase of a clause is its subject and not its object. */
function isSoleArgumentSubject(phrase: Phrase, evidence: Evidence): boolean {
  const { features, sense, phrases, possessor, hasComplement } = evidence;
  if (sense.frame === 'p') return !isTime(phrase);
  if (features.isPassive || isIntransitive(sense)) return true;
  if (sense.frame.includes('d') || features.nonFiniteForm || phrase.verb) return false;
  const hasObject = phrases.some(
    ({ marker, verb }) =>
      (marker === DATIVE && !isObligation(features)) ||
      marker === sense.objectMarker ||
      (verb && !marker && verb.nonFiniteForm !== 'conjunctive'),
  );
  if (possessor || hasComplement) return true;
  if (features.isPerfective && INTRANSITIVE_AGREEMENT.has(sense.english)) return isAnimate(phrase);
  if (features.isPerfective || isObligation(features))
    return isAnimate(phrase) && Boolean(hasObject || hasCategory(phrase, 'pronoun'));
  return hasObject || isAnimate(phrase);
}

function findDirectSubject(evidence: Evidence): Phrase | undefined {
  const candidates = evidence.phrases.filter(isArgument);
  const [first] = candidates;
  const pronoun = candidates.find(isSubjectPronoun);
  if (pronoun || !first) return pronoun;
  if (agreesWithSpeechParticipant(evidence.features)) return undefined;
  if (candidates.length === 1) return isSoleArgumentSubject(first, evidence) ? first : undefined;
  // An animate object would take -ને, so an animate phrase in the direct case is the subject.
  const actor = candidates.find(
    (phrase) => phrase.head.nounClass === 'person' && phrase.head.english !== 'he',
  );
  return isAnimate(first) || evidence.features.isPassive || !actor ? first : actor;
}

/** Returns the subject, and the dependents, which differ if the subject was split off a phrase. */
export function findSubject(evidence: Evidence): { subject?: Phrase; phrases: Phrase[] } {
  const { phrases, features, sense, possessor, canOmitSubject } = evidence;
  const hasNoObject = features.isPassive || isIntransitive(sense);
  // In તેમનું અવસાન થયું, the possessor is the subject.
  const isImpersonal = features.isPassive || evidence.lightVerb === 'થવું';
  if (possessor && !possessor.verb && hasNoObject && isImpersonal)
    return { subject: possessor, phrases };
  const subject = findMarkedSubject(evidence) ?? findDirectSubject(evidence);
  const liftedPhrases =
    !subject && sense.frame.includes('d') && !features.nonFiniteForm
      ? detachExperiencer(phrases)
      : undefined;
  if (liftedPhrases) return { subject: liftedPhrases[0], phrases: liftedPhrases };
  const needsNoSubject =
    features.nonFiniteForm ||
    agreesWithSpeechParticipant(features) ||
    /[dp]/.test(sense.frame) ||
    (hasNoObject
      ? possessor
      : (features.isPerfective && !INTRANSITIVE_AGREEMENT.has(sense.english)) ||
        (isObligation(features) && features.modality !== 'intention'));
  if (subject || needsNoSubject) return { subject, phrases };
  const splitPhrases =
    detachSubject(phrases, true) ??
    (canOmitSubject || features.modality === 'intention'
      ? undefined
      : detachSubject(phrases, false));
  return splitPhrases
    ? { subject: splitPhrases.find(isArgument), phrases: splitPhrases }
    : { phrases };
}
