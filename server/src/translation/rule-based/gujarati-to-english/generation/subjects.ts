import { isUncountableNoun } from '@/common/english/inflect';
import { parseWordSet } from '@/common/english/word-list';
import { hasCategory, isAnimate } from '../phrases';
import type { Roles } from '../transfer/roles';
import type { Phrase } from '../tree';
import type { Context } from './context';
import { getPronounFor } from './pronouns';

/** Verbs whose subject તે is more often a thing than a person. */
const IMPERSONAL_VERBS = parseWordSet(`
  be become seem look happen include contain mean cost cause depend occur allow provide remain hurt ripen break work dry`);
const HUMAN_ADJECTIVES = parseWordSet(`
  ill sick pregnant happy sad angry tired hungry busy absent present married unconscious asleep poor rich honest tall young clever smart ready alone`);

function isImpersonal(verb: string): boolean {
  return IMPERSONAL_VERBS.has(verb.split(' ')[0] ?? '') && !/^look (at|after)$/.test(verb);
}

/** Returns "he", "she" or "it" for the subject તે, from agreement and the kind of predicate. */
export function selectThirdPerson(
  { verb, features, predicate, subject }: Roles,
  context: Context,
): string {
  const isHumanPredicate =
    predicate &&
    (predicate.head.nounClass === 'person' || HUMAN_ADJECTIVES.has(predicate.head.english));
  const isDirect = subject?.head.marker === '';
  const genders = new Set(features.agreements.map(({ gender }) => gender));
  const gender = isDirect && genders.size === 1 ? [...genders][0] : undefined;
  if (gender === 'neuter') return 'it';
  if (isDirect && !isHumanPredicate && (isImpersonal(verb) || features.isPassive)) return 'it';
  if (
    gender === 'feminine' ||
    predicate?.head.english === 'pregnant' ||
    (isHumanPredicate && predicate.head.gender === 'feminine')
  )
    return 'she';
  return context.discourse.personPronoun ?? 'he';
}

/** Returns the pronoun for a subject that the source leaves out. */
export function inferSubject(
  { features, verb, object, predicate }: Roles,
  context: Context,
  isQuestion: boolean,
): string {
  const { agreements } = features;
  if (agreements.every(({ person }) => person === 1)) return agreements[0]?.isPlural ? 'we' : 'I';
  if (agreements.every(({ person }) => person === 2)) return 'you';
  // આવીશ is both "I will come" and "will you come".
  if (agreements.every(({ person }) => person < 3)) return isQuestion ? 'you' : 'I';
  const { subjectPronoun } = context.discourse;
  if (subjectPronoun && HUMAN_ADJECTIVES.has(predicate?.head.english ?? '')) return subjectPronoun;
  if (isImpersonal(verb) || features.isPassive || /^(rain|snow|get cold|get hot)$/.test(verb))
    return 'it';
  if (verb === 'take' && object?.head.nounClass === 'time') return 'it';
  if (subjectPronoun) return subjectPronoun;
  context.discourse.isApproximate = true;
  if (context.discourse.isNarrative && !isQuestion) return features.modality ? 'it' : 'they';
  if (isQuestion || features.modality === 'obligation' || features.modality === 'advice')
    return 'you';
  return features.tense === 'past' ||
    features.isPerfect ||
    features.modality === 'desire' ||
    /^(need|like|know|think|have|feel)$/.test(verb)
    ? 'I'
    : 'it';
}

/** Returns the pronoun with which the verb agrees, and records it for later reference. */
export function registerSubject(subject: Phrase, context: Context): string {
  const isMass =
    hasCategory(subject, 'noun') &&
    isUncountableNoun(subject.head.english) &&
    !subject.coordination;
  const pronoun = isMass ? 'it' : getPronounFor(subject, context);
  context.discourse.subjectPronoun = pronoun;
  if ((pronoun === 'he' || pronoun === 'she') && isAnimate(subject))
    context.discourse.personPronoun = pronoun;
  return pronoun;
}
