import { inflectModifier, inflectNoun } from '@/common/gujarati/morphology/nominal-inflection';
import {
  attachPostposition,
  ERGATIVE_SUFFIX,
  GENITIVE_SUFFIXES,
} from '@/common/gujarati/morphology/postpositions';
import { inflectPronoun, PRONOUNS } from '@/common/gujarati/morphology/pronouns';
import type { NounPhrase } from '../../clause';
import { COUNTING_DETERMINERS } from '../tables/determiners';
import { TIME_UNITS } from '../tables/noun-kinds';
import { MEASURE_NOUNS, UNMARKED_PLURALS } from '../tables/noun-senses';
import { parseTable } from '../../parse-table';
import { OBLIGATIVE } from '../transfer/possession-constructions';
import { getNounClass, translateHead, type GujaratiNoun } from '../transfer/nouns';
import { NO_POSTPOSITION } from '../transfer/postpositions';
import { joinWords } from './context';
import { generateClockTime, translateNumeral } from './quantities';

const IRREGULAR_LOCATIVES = parseTable(
  'રાત = રાત્રે; અઠવાડિયું = અઠવાડિયે; મહિનો = મહિને; વાર = વાર; રસ્તો = રસ્તે; શિયાળો = શિયાળે; ઉનાળો = ઉનાળે',
);

const OBLIQUE_PRONOUN_PHRASES = parseTable('તમે બધા = તમારા બધા; બીજું કોઈ = બીજા કોઈ');

/** The oblique case without a postposition, for a phrase that shares that of the next phrase. */
export const BARE_OBLIQUE = 'oblique';

export function selectSharedCase(postposition: string): string {
  return isDirectCase(postposition) ? '' : BARE_OBLIQUE;
}

export function isDirectCase(postposition: string): boolean {
  return postposition === '' || postposition === NO_POSTPOSITION;
}

/** Attaches a postposition to a word that has no oblique form. */
export function markInvariantWord(text: string, postposition: string): string {
  if (isDirectCase(postposition) || postposition === BARE_OBLIQUE) return text;
  return attachPostposition(text, postposition === OBLIGATIVE ? ERGATIVE_SUFFIX : postposition);
}

function markPronoun({ text, gender }: GujaratiNoun, postposition: string): string {
  if (isDirectCase(postposition) || postposition === BARE_OBLIQUE) return text;
  // In "you all" and "someone else", the first word is oblique before a genitive.
  const obliquePhrase = OBLIQUE_PRONOUN_PHRASES.get(text);
  if (obliquePhrase !== undefined && GENITIVE_SUFFIXES.includes(postposition))
    return markInvariantWord(obliquePhrase, postposition);
  const pronoun = PRONOUNS.get(text);
  if (!pronoun)
    return markInvariantWord(
      inflectModifier(text, { gender, isPlural: false }, 'oblique'),
      postposition,
    );
  return postposition === OBLIGATIVE ? pronoun.obligative : inflectPronoun(pronoun, postposition);
}

/** Gujarati leaves the plural unmarked on what is counted or taken in bulk. */
function omitsPluralSuffix(phrase: NounPhrase): boolean {
  const nounClass = getNounClass(phrase);
  if (nounClass === 'person') return false;
  const isCounted =
    phrase.quantity !== undefined || COUNTING_DETERMINERS.has(phrase.determiner ?? '');
  // A masculine in -ો shows its plural in -ા alone: ફોટા.
  const { text } = translateHead(phrase);
  const hasPluralStem = text.endsWith('ો') || UNMARKED_PLURALS.has(text.split(' ').at(-1) ?? '');
  return (
    isCounted ||
    hasPluralStem ||
    nounClass === 'food' ||
    nounClass === 'body' ||
    MEASURE_NOUNS.has(phrase.head) ||
    phrase.head === 'rupee' ||
    (TIME_UNITS.has(phrase.head) && phrase.determiner !== undefined)
  );
}

/** The variable words of a noun of several words agree with its last word: રાતના ભોજન માટે. */
function inflectInnerModifiers(
  form: string,
  phrase: NounPhrase,
  { gender }: GujaratiNoun,
  postposition: string,
): string {
  const agreement = { gender, isPlural: phrase.isPlural === true };
  const nominalCase = isDirectCase(postposition) ? 'direct' : 'oblique';
  const pattern =
    gender === 'masculine'
      ? /(\S+(?:ન|ત|ેલ|વાળ)|ખોટ|મોટ|કાચ|લીલ|પાછલ|ઊંચ|સાદ|કાળ|અજાણ્ય)ો(?= )/g
      : /(\S+)ું(?= )/g;
  return form.replace(pattern, (_, stem: string) =>
    inflectModifier(`${stem}ું`, agreement, nominalCase),
  );
}

function markNoun(phrase: NounPhrase, noun: GujaratiNoun, postposition: string): string {
  const isLocative = postposition === ERGATIVE_SUFFIX;
  const irregularLocative = isLocative ? IRREGULAR_LOCATIVES.get(noun.text) : undefined;
  if (irregularLocative !== undefined) return irregularLocative;
  if (noun.isPlural || phrase.category !== 'common')
    return markInvariantWord(noun.text, postposition);
  const form = inflectNoun(noun.text, {
    gender: noun.gender,
    isPlural: phrase.isPlural === true,
    nominalCase: isDirectCase(postposition) ? 'direct' : 'oblique',
    omitsPluralSuffix: omitsPluralSuffix(phrase),
  });
  return markInvariantWord(inflectInnerModifiers(form, phrase, noun, postposition), postposition);
}

/** Returns the head of `phrase` with its label and `postposition`. */
export function generateHead(phrase: NounPhrase, postposition: string): string {
  const noun = translateHead(phrase);
  if (phrase.category === 'pronoun') return markPronoun(noun, postposition);
  if (phrase.category === 'clockTime') {
    const hours =
      postposition === NO_POSTPOSITION || postposition === ERGATIVE_SUFFIX
        ? 'વાગ્યે'
        : markInvariantWord('વાગ્યા', postposition);
    return joinWords(generateClockTime(phrase), hours);
  }
  if (phrase.label === undefined) return markNoun(phrase, noun, postposition);
  const separator = phrase.category === 'date' && phrase.quantity ? ', ' : ' ';
  return noun.text + separator + markInvariantWord(translateNumeral(phrase.label), postposition);
}
