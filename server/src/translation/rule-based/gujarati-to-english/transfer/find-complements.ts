import {
  hasCategory,
  isAnimate,
  isArgument,
  isDuration,
  removeMarker,
  removePhrases,
} from '../phrases';
import { DATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';
import { detachObject } from './detach-phrases';
import type { ClauseSetting, Roles } from './roles';
import { type VerbChoice } from './select-verb';
import { isIntransitive } from './verb-frames';

const DURATION_VERB_PATTERN = /^(take|spend|need|last|give)$/;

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

/** Returns whether a transitive verb has no phrase that can be its object. */
function lacksObject(
  { sense, phrases, possessor, lacksNoun }: VerbChoice,
  features: VerbGroup,
): boolean {
  const needsObject =
    /^(tn?|d)$/.test(sense.frame) && !features.isPassive && !possessor && lacksNoun;
  const hasDativeObject =
    phrases.some(({ marker, head }) => marker === DATIVE && head.category === 'pronoun') &&
    !/^(give|tell|show|send|teach|bring|get)$/.test(sense.english);
  return (
    Boolean(needsObject) &&
    !hasDativeObject &&
    !phrases.some((phrase) => isArgument(phrase) || (phrase.verb && !phrase.marker))
  );
}

/** Assigns the dependents in `choice`, from which the subject has been removed. */
export function findComplements(
  choice: VerbChoice,
  features: VerbGroup,
  setting: ClauseSetting,
): Pick<Roles, 'object' | 'indirectObject' | 'predicate' | 'adjuncts'> {
  const { sense, possessor } = choice;
  const canDetach = !setting.hasComplement && lacksObject(choice, features);
  const phrases = (canDetach && detachObject(choice.phrases)) || choice.phrases;
  const dative = phrases.find(({ marker, verb }) => marker === DATIVE && !verb);
  const object = findObject(choice, phrases, dative);
  const takesRecipient = dative !== object && (!isIntransitive(sense) || sense.frame === 'p');
  const indirectObject = takesRecipient ? dative : undefined;
  const predicate = phrases.findLast(
    (phrase) => hasCategory(phrase, 'adjective') && !phrase.marker,
  );
  return {
    object: object && removeMarker(inferObjectNumber(object, features)),
    indirectObject: indirectObject && removeMarker(indirectObject),
    predicate,
    adjuncts: removePhrases(
      possessor ? [...phrases, possessor] : phrases,
      object,
      indirectObject,
      predicate,
    ),
  };
}
