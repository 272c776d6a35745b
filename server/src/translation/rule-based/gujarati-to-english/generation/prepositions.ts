import { hasCategory, isAnimate, isTime } from '../phrases';
import { MONTHS, TIME_UNITS, VEHICLES } from '../tables/noun-classes';
import {
  GOVERNED_PREPOSITIONS,
  INSTRUMENTS,
  LOCATIVE_PREPOSITIONS,
  PERSON_PREPOSITIONS,
  PREPOSITIONS,
  STOPPING_POINTS,
  SURFACE_NOUNS,
  TIME_PREPOSITIONS,
} from '../tables/postpositions';
import { ERGATIVE, GENITIVE, type Phrase } from '../tree';
import type { Context } from './context';
import { isPlural } from './pronouns';

const DEICTIC_PATTERN = /^(this|that|last|next|every|which)$/;

function isSingleThing(phrase: Phrase): boolean {
  return hasCategory(phrase, 'noun') && !isPlural(phrase) && !phrase.coordination;
}

function selectTimePreposition({ head, marker, dependents, label }: Phrase): string | undefined {
  const hasNumeral = dependents.some((other) => hasCategory(other, 'numeral', 'determiner'));
  const isDuration = TIME_UNITS.has(head.english) && (hasNumeral || head.isPlural);
  const isCounted =
    hasNumeral &&
    !MONTHS.has(head.english) &&
    !/^(o'clock|date)$/.test(head.english) &&
    !dependents.some((other) => DEICTIC_PATTERN.test(other.head.english));
  if (isCounted && /^(પહેલા|અગાઉ|પૂર્વે)/.test(marker)) return 'ago';
  // સાઠ વર્ષે is an age.
  if (
    isCounted &&
    marker === ERGATIVE &&
    head.english === 'year' &&
    hasCategory(dependents[0], 'numeral')
  )
    return 'at';
  if (isDuration && (marker === 'થી' || marker === 'સુધી')) return 'for';
  const isDeictic = dependents.some((other) => DEICTIC_PATTERN.test(other.head.english));
  if (marker === ERGATIVE && isDeictic && head.lemma !== 'સમય') return '';
  if (MONTHS.has(head.english) && (marker === ERGATIVE || marker === 'માં')) {
    return hasNumeral || /^\d\d?$/.test(label ?? '') ? 'on' : 'in';
  }
  return marker === ERGATIVE
    ? (LOCATIVE_PREPOSITIONS.get(head.english) ?? TIME_PREPOSITIONS.get(marker))
    : TIME_PREPOSITIONS.get(marker);
}

/** Returns the preposition for the marker of `phrase`. It is empty where English uses none. */
export function selectPreposition(phrase: Phrase, { verb, governor, isPerfect }: Context): string {
  const { head, marker } = phrase;
  const timePreposition = isTime(phrase) ? selectTimePreposition(phrase) : undefined;
  if (timePreposition !== undefined)
    return timePreposition === 'since' && !isPerfect ? 'from' : timePreposition;
  const governedPreposition = isTime(phrase)
    ? undefined
    : (GOVERNED_PREPOSITIONS.get(`${governor} ${marker}`) ??
      GOVERNED_PREPOSITIONS.get(`${verb} ${marker}`));
  const isVehicle = marker === 'માં' && VEHICLES.has(head.english);
  if (isVehicle && /^(go|come|reach|travel)$/.test(verb ?? '') && phrase.dependents.length === 0)
    return 'by';
  if (marker === 'જેટલું' && verb === 'be' && governor) return 'as';
  if (marker === 'અંદર' && phrase.dependents.some((other) => hasCategory(other, 'numeral')))
    return 'within';
  if (marker === 'વચ્ચે' && isSingleThing(phrase)) return 'in the middle of';
  if (marker === 'પાસે' && head.nounClass === 'person' && PERSON_PREPOSITIONS.has(verb ?? ''))
    return PERSON_PREPOSITIONS.get(verb ?? '') ?? '';
  if (head.english === 'home' && governedPreposition === 'to') return '';
  if (
    verb === 'be' &&
    marker === GENITIVE &&
    (head.nounClass === 'location' || hasCategory(phrase, 'name')) &&
    !isAnimate(phrase)
  )
    return 'from';
  if (marker === 'માં' && head.english === 'rupee') return 'for';
  if (
    marker === 'સુધી' &&
    !isTime(phrase) &&
    [phrase, ...phrase.dependents].some((other) => hasCategory(other, 'numeral'))
  )
    return 'up to';
  if (marker === 'સુધી' && !isTime(phrase) && !hasCategory(phrase, 'numeral'))
    return governedPreposition ?? 'to';
  if (
    marker === ERGATIVE &&
    head.english === 'hand' &&
    phrase.dependents.some((other) => !other.marker)
  )
    return 'with';
  const isLocative =
    marker === ERGATIVE ||
    (marker === 'માં' && SURFACE_NOUNS.has(head.english.split(' ').at(-1) ?? ''));
  if (marker === 'પર' && STOPPING_POINTS.has(head.english)) return governedPreposition ?? 'at';
  if (marker === 'થી' && INSTRUMENTS.has(head.english)) return INSTRUMENTS.get(head.english) ?? '';
  const nounPreposition = isLocative
    ? LOCATIVE_PREPOSITIONS.get(head.english.split(' ').at(-1) ?? '')
    : undefined;
  return governedPreposition ?? nounPreposition ?? PREPOSITIONS.get(marker) ?? '';
}
