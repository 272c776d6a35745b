import { parseWordSet } from '@/common/english/word-list';
import { DEFAULT_AGREEMENT } from '@/common/gujarati/morphology/features';
import { parseTable } from '../../parse-table';
import {
  containsWord,
  isDuration,
  isPersonalPronoun,
  isQuestionPhrase,
  removePhrases,
} from '../phrases';
import type { VerbGroup } from '../tree';
import type { Roles } from './roles';

export interface ClauseStyle {
  /** A direct question, which inverts subject and operator. */
  isQuestion?: boolean;
  /** The clause shares the subject of the clause before it. */
  omitsSubject?: boolean;
  /** The clause follows "if", "when" or a similar conjunction. */
  isCondition?: boolean;
  /** The clause before is a condition. */
  followsCondition?: boolean;
}

/** Verbs whose Gujarati simple present usually describes what is going on. */
const ONGOING_VERBS = parseWordSet('wait rain snow laugh cry ask joke search find try bleed leak');
/** Verbs that do so with a speaker or a hearer as the subject. */
const ACTIVITY_VERBS = parseWordSet('go come leave do travel make learn send talk call bring plan');
const PAST_DAYS = parseTable(`
  કાલે = yesterday; કાલે રાત્રે = last night; કાલે સવારે = yesterday morning
  કાલે સાંજે = yesterday evening; પરમ દિવસે = the day before yesterday`);
const CURRENT_TIME_PATTERN =
  /^(now|right now|today|tonight|still|currently|these days|tomorrow|this (morning|evening|afternoon))$/;
const HABITUAL_PATTERN = /^(always|usually|often|sometimes|ever|every( .+)?|mostly|generally)$/;

function hasAdjunct({ adjuncts }: Roles, pattern: RegExp): boolean {
  return adjuncts.some(
    (phrase) => !phrase.verb && containsWord(phrase, ({ english }) => pattern.test(english)),
  );
}

function hasPerson({ features, subject }: Roles, person: 1 | 2): boolean {
  const pattern = person === 1 ? /^(I|we)$/ : /^you$/;
  return subject
    ? pattern.test(subject.head.english)
    : features.agreements.every((value) => value.person === person);
}

function isOngoing(roles: Roles, style: ClauseStyle): boolean {
  const { verb, features } = roles;
  const isPlain =
    !features.modality && !features.isPerfect && !features.isSubjunctive && !features.isPassive;
  if (!isPlain || hasAdjunct(roles, HABITUAL_PATTERN)) return false;
  if (features.tense === 'past')
    return (
      Boolean(features.isHabitual) &&
      (Boolean(style.isCondition) ||
        hasAdjunct(roles, /^(yesterday|last night|this morning)$/) ||
        ONGOING_VERBS.has(verb))
    );
  if (features.tense !== 'present' || style.isCondition || style.followsCondition) return false;
  const isParticipant = hasPerson(roles, 1) || hasPerson(roles, 2);
  if (/^(look|seem|get|forget|be available)$/.test(verb)) return false;
  const isBrokenDown = Boolean(features.isNegative) && verb === 'work' && !isParticipant;
  return (
    ONGOING_VERBS.has(verb) ||
    verb === 'go on' ||
    isBrokenDown ||
    hasAdjunct(roles, CURRENT_TIME_PATTERN) ||
    (isParticipant && ACTIVITY_VERBS.has(verb))
  );
}

/** A present state that began earlier takes the English perfect: સવારથી, બે દિવસથી. */
function refineAspect(roles: Roles, style: ClauseStyle): Partial<VerbGroup> {
  const { features, adjuncts, subject } = roles;
  const hasOnset = adjuncts.some(
    (phrase) =>
      (phrase.marker === 'થી' && (isDuration(phrase) || phrase.head.nounClass === 'time')) ||
      phrase.head.lemma === 'ક્યારથી',
  );
  const hasEnd =
    adjuncts.some(({ marker }) => marker === 'સુધી') ||
    /^(start|begin|open|close|apply|change)$/.test(roles.verb);
  if (
    hasOnset &&
    !hasEnd &&
    features.tense === 'present' &&
    !features.modality &&
    !features.isImperative
  ) {
    return { isPerfect: true, isProgressive: !features.isPerfect && !features.isNegative };
  }
  if (isOngoing(roles, style)) return { isProgressive: true };
  const isPersonalHabit =
    features.isHabitual &&
    subject &&
    (isPersonalPronoun(subject) || subject.head.nounClass === 'person') &&
    !features.isNegative;
  const isPlain =
    !features.modality &&
    !features.isPassive &&
    !features.catenative &&
    !/^(be|know|have|think|believe|need|like|feel)\b/.test(roles.verb);
  return isPersonalHabit && isPlain ? { modality: 'habit' } : {};
}

function refineMood(roles: Roles, style: ClauseStyle): Partial<VerbGroup> {
  const { features, subject } = roles;
  const { isQuestion, isCondition, omitsSubject } = style;
  const isFuture = features.tense === 'future';
  // કેવી રીતે કરવું? asks for advice.
  if (features.isImperative && isQuestion && !subject && !hasPerson(roles, 2)) {
    return {
      isImperative: false,
      modality: 'advice',
      agreements: [{ ...DEFAULT_AGREEMENT, person: 1 }],
    };
  }
  if (features.isImperative)
    return { isImperative: !isCondition && (!subject || (hasPerson(roles, 2) && !isQuestion)) };
  if (features.modality === 'conditional' && isCondition)
    return { modality: undefined, tense: 'past', isPerfect: true };
  if (isFuture && isCondition) return { tense: 'present' };
  if (isFuture && features.isPerfect && !features.modality) return { isInferred: true };
  if (isFuture && hasPerson(roles, 2) && !features.modality) {
    const isCommand =
      !style.followsCondition || features.isNegative || hasAdjunct(roles, /^please$/);
    if (!subject && !isQuestion && !omitsSubject && isCommand) return { isImperative: true };
    const isRequest = features.vector === 'આપવું' || hasAdjunct(roles, /^(please|I|we)$/);
    if (isQuestion && (isRequest || roles.indirectObject))
      return { tense: 'past', modality: 'ability' };
  }
  // હું તમને પછી ફોન કરું છું is a promise.
  const isDeferred =
    features.tense === 'present' &&
    !features.isPerfect &&
    !features.modality &&
    roles.adjuncts.some(({ head }) => /^(પછી|પછીથી)$/.test(head.lemma));
  if (
    isDeferred &&
    !isQuestion &&
    !isCondition &&
    subject?.head.english === 'I' &&
    ACTIVITY_VERBS.has(roles.verb)
  )
    return { tense: 'future', isProgressive: false };
  if (
    features.isSubjunctive &&
    style.followsCondition &&
    !isQuestion &&
    !features.modality &&
    subject?.head.english === 'I'
  )
    return { tense: 'future', isSubjunctive: false };
  if (roles.verb === 'afford' && !features.modality)
    return { modality: 'ability', tense: isFuture ? 'present' : features.tense };
  if (isFuture && isQuestion && features.modality === 'ability') return { tense: 'present' };
  if (features.isSubjunctive && isQuestion && hasPerson(roles, 1)) {
    return {
      modality: [roles.object, ...roles.adjuncts].some(
        (phrase) => phrase && isQuestionPhrase(phrase),
      )
        ? 'advice'
        : 'proposal',
    };
  }
  return {};
}

/**
 * રહેવું is a plain copula outside the present (સફળ રહ્યું), and "stay" in a command or for days.
 * દેખાવું is a state in the present.
 */
function selectTemporalSense({ verb, features, adjuncts }: Roles): string {
  if (verb === 'remain' && features.tense !== 'present' && !features.modality) return 'be';
  if (verb === 'appear' && features.tense === 'present' && !features.isPerfect) return 'be visible';
  const isBrief = adjuncts.some(
    (phrase) => isDuration(phrase) && /^(hour|day|night|week)$/.test(phrase.head.english),
  );
  return verb === 'live' && (features.isImperative || isBrief) ? 'stay' : verb;
}

/** કાલે is "tomorrow" or "yesterday", by the tense of its clause. */
function resolveRelativeDays(roles: Roles): Roles {
  const { tense, isPerfect, modality } = roles.features;
  if ((tense !== 'past' && !isPerfect) || tense === 'future' || modality === 'intention')
    return roles;
  const adjuncts = roles.adjuncts.map((phrase) => {
    const english = PAST_DAYS.get(phrase.head.lemma);
    return english ? { ...phrase, head: { ...phrase.head, english } } : phrase;
  });
  return { ...roles, adjuncts };
}

/** Adjusts tense, aspect and mood to English usage, which depends on the rest of the clause. */
export function refineFeatures(roles: Roles, style: ClauseStyle): Roles {
  const source = resolveRelativeDays(roles);
  const features = {
    ...source.features,
    ...refineAspect(source, style),
    ...refineMood(source, style),
  };
  const hedge = source.adjuncts.find(({ head }) => head.english === 'perhaps');
  const isHedged =
    hedge && !features.modality && (features.isSubjunctive || features.tense === 'future');

  const verb = selectTemporalSense({ ...source, features });
  if (!isHedged) return { ...source, verb, features };
  return {
    ...source,
    features: { ...features, modality: 'possibility', isInferred: false },
    adjuncts: removePhrases(source.adjuncts, hedge),
  };
}

/** Returns whether the clause proposes a joint action: ચાલો જઈએ. */
export function isHortative(roles: Roles, style: ClauseStyle): boolean {
  const isWe = roles.features.agreements.every(({ person, isPlural }) => person === 1 && isPlural);
  return Boolean(roles.features.isSubjunctive) && isWe && !style.isQuestion && !style.isCondition;
}
