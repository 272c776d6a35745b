import {
  convertToPronoun,
  createPhrase,
  createWord,
  hasCategory,
  isAnimate,
  isNominal,
  isNominalWord,
  isTime,
  removeMarker,
} from '../phrases';
import { DIRECTIONS } from '../tables/postpositions';
import { CORRELATIVE_PRONOUNS } from '../tables/pronouns';
import { DATIVE, type Phrase } from '../tree';

/** Returns the leading dependents of `phrase` that form a noun phrase by themselves, and the rest. */
function splitPhrase(phrase: Phrase, needsAgent: boolean): [Phrase, Phrase] | undefined {
  const { dependents } = phrase;
  const [first, ...others] = dependents;
  if (!first || phrase.coordination) return undefined;
  if (phrase.verb) {
    const isSubject = !first.marker && !first.verb && isNominal(first) && !isTime(first);
    if (isSubject && (!needsAgent || isAnimate(first) || others.some(isNominal))) {
      return [first, { ...phrase, dependents: others }];
    }
  } else {
    const isPersonal =
      hasCategory(first, 'determiner') &&
      (CORRELATIVE_PRONOUNS.has(first.head.lemma) ||
        (needsAgent && /^(કોઈ|જે)$/.test(first.head.lemma)));
    if (isPersonal) return [convertToPronoun(first), { ...phrase, dependents: others }];
    const index = dependents.findIndex((other) => isNominalWord(other.head) && !other.marker);
    const noun = dependents[index];
    const isName =
      hasCategory(dependents[index + 1] ?? phrase, 'name') &&
      (hasCategory(noun, 'name') || noun?.head.nounClass === 'person');
    // Two names in a row are one name, unless nothing else can be the subject.
    const isSeparable = !phrase.isAttributive || phrase.head.nounClass === 'location';
    const splitsNames =
      phrase.marker !== '' && isSeparable && !needsAgent && hasCategory(noun, 'name');
    if (noun && (!isName || splitsNames) && (!needsAgent || isAnimate(noun))) {
      const subject = { ...noun, dependents: dependents.slice(0, index) };
      return [subject, { ...phrase, dependents: dependents.slice(index + 1) }];
    }
  }
  const [subject, rest] = splitPhrase(first, needsAgent) ?? [];
  if (subject && rest) return [subject, { ...phrase, dependents: [rest, ...others] }];
  const isDemonstrative =
    !phrase.verb && first.head.lemma === 'આ' && !needsAgent && !isTime(phrase);
  return isDemonstrative ? [convertToPronoun(first), { ...phrase, dependents: others }] : undefined;
}

/**
 * The parser attaches every word that can modify a noun to that noun. This undoes the first such
 * attachment for a clause that lacks a subject: તે | પાણી પીએ છે, લિફ્ટ | સમારકામ માટે બંધ છે.
 */
export function detachSubject(phrases: Phrase[], needsAgent: boolean): Phrase[] | undefined {
  for (const [index, phrase] of phrases.entries()) {
    const parts =
      splitPhrase(phrase, needsAgent) ??
      (phrases.length === 1 && !needsAgent ? splitDirection(phrase) : undefined);
    if (parts) return [...phrases.slice(0, index), ...parts, ...phrases.slice(index + 1)];
  }
  return undefined;
}

function splitDirection(phrase: Phrase): Phrase[] | undefined {
  const english = DIRECTIONS.get(phrase.marker);
  const isCompanion =
    phrase.marker === 'સાથે' && (isAnimate(phrase) || hasCategory(phrase, 'pronoun'));
  if (!english || phrase.head.marker || phrase.verb || isCompanion) return undefined;
  return [removeMarker(phrase), createPhrase(createWord(phrase.marker, 'adverb', { english }))];
}

function splitObject(phrase: Phrase): Phrase[] | undefined {
  const first = phrase.dependents[0];
  const canHoldObject = phrase.verb
    ? phrase.marker !== '' && !phrase.isAttributive && phrase.verb.nonFiniteForm !== 'infinitive'
    : phrase.marker !== '';
  if (!first || !canHoldObject) return undefined;
  const hasNoun = phrase.dependents.some((other) => hasCategory(other, 'noun') && !other.marker);
  return hasNoun || CORRELATIVE_PRONOUNS.has(first.head.lemma)
    ? splitPhrase(phrase, false)
    : undefined;
}

/** Does the same for a transitive verb that lacks an object: ચાવી | પડોશીને આપી, બેગ | નીચે મૂકો. */
export function detachObject(phrases: Phrase[]): Phrase[] | undefined {
  const hasDative = phrases.some(({ marker }) => marker === DATIVE);
  for (const [index, phrase] of phrases.entries()) {
    const canBeDirection = index === phrases.length - 1 && !hasDative;
    const parts = splitObject(phrase) ?? (canBeDirection ? splitDirection(phrase) : undefined);
    if (parts) return [...phrases.slice(0, index), ...parts, ...phrases.slice(index + 1)];
  }
  return undefined;
}

/** Separates a destination from the noun before it: આ ટ્રેન | સુરત જાય છે. */
export function detachDestination(phrases: Phrase[]): Phrase[] {
  const last = phrases.at(-1);
  const isMerged =
    last &&
    !last.marker &&
    hasCategory(last, 'name') &&
    last.head.nounClass !== 'person' &&
    !last.dependents.some(isAnimate);
  const parts =
    isMerged && hasCategory(last.dependents.at(-1), 'noun') ? splitPhrase(last, false) : undefined;
  return parts ? [...phrases.slice(0, -1), ...parts] : phrases;
}

/** Takes an opening dative out of a non-finite clause: ભારતને | જીતવા માટે રનની જરૂર છે. */
export function detachExperiencer([clause, ...others]: Phrase[]): Phrase[] | undefined {
  const [dative, ...dependents] = clause?.dependents ?? [];
  if (!clause?.verb?.nonFiniteForm || dative?.marker !== DATIVE) return undefined;
  return [dative, { ...clause, dependents }, ...others];
}
