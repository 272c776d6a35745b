import type { NominalCase } from '@/common/gujarati/morphology/features';
import type { NounPhrase, Postmodifier, PrepositionalPhrase } from '../../clause';
import { getFirstClause, getHead } from '../sentence-tree';
import { ADVERB_MEANINGS } from '../tables/adverbs';
import { DETERMINER_MEANINGS } from '../tables/determiners';
import { NOUN_PREPOSITIONS } from '../tables/noun-frames';
import { TIME_MODIFIERS, TIME_UNITS, TITLES } from '../tables/noun-kinds';
import { DISH_MODIFIERS, MEASURE_NOUNS, RELATIONAL_ADJECTIVES } from '../tables/noun-senses';
import { ATTRIBUTIVE_POSTPOSITIONS } from '../tables/prepositions';
import { NEGATIVE_WORDS, QUANTIFIER_PRONOUNS } from '../tables/pronouns';
import {
  findMeasuredNominal,
  getAgreement,
  getHeadAgreement,
  getNounClass,
  isAnimate,
  translateHead,
} from '../transfer/nouns';
import { isMeasureLimit, selectPostposition } from '../transfer/postpositions';
import { joinWords, type GenerationContext } from './context';
import { generateAdjective, generateAdverb, inflectPhrase, type ModifierTarget } from './modifiers';
import { generateHead, isDirectCase, markInvariantWord } from './noun-heads';
import { generateQuantity } from './quantities';
import { mirrorPhrases } from './word-order';

const GENITIVE = 'નું';

function generateDeterminer(phrase: NounPhrase, target: ModifierTarget): string {
  const { determiner = '' } = phrase;
  const isTime = getNounClass(phrase) === 'time';
  if (/^an?$/.test(determiner) && !phrase.quantity) {
    if (phrase.head === 'while') return 'થોડી';
    return (TIME_UNITS.has(phrase.head) && phrase.head !== 'time') || MEASURE_NOUNS.has(phrase.head)
      ? 'એક'
      : '';
  }
  // કોઈ is for what can be counted.
  if (
    /^(any|no)$/.test(determiner) &&
    /^(money|water|time|milk|sugar|food|salt|cash)$/.test(phrase.head)
  )
    return '';
  const meaning =
    (isTime ? TIME_MODIFIERS.get(determiner) : undefined) ??
    DETERMINER_MEANINGS.get(determiner) ??
    '';
  const [singular = '', plural = singular] = meaning.split('/');
  return inflectPhrase(phrase.isPlural ? plural : singular, target);
}

/** A noun before another is a genitive, unless the two form a name, a title or a technical term. */
function generateNounModifier(
  modifier: NounPhrase,
  phrase: NounPhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  if (modifier.category === 'date')
    return ADVERB_MEANINGS.get(modifier.head) ?? generateHead(modifier, 'ે');
  const adjective =
    modifier.category === 'common' ? RELATIONAL_ADJECTIVES.get(modifier.head) : undefined;
  if (adjective !== undefined && !modifier.quantity) return inflectPhrase(adjective, target);
  const variety =
    getNounClass(phrase) === 'food' ? DISH_MODIFIERS.get(getHead(modifier)) : undefined;
  if (variety !== undefined && !modifier.quantity) return variety;
  const isBare =
    phrase.category === 'name' ||
    (phrase.head === 'number' && phrase.label !== undefined) ||
    modifier.category === 'literal' ||
    (modifier.category === 'name' && getNounClass(modifier) !== 'time') ||
    TITLES.has(getHead(modifier));
  const takesGenitive =
    (!context.isFormal && phrase.determiner !== undefined) ||
    modifier.quantity !== undefined ||
    /^(body|food|substance|time|animal)$/.test(getNounClass(modifier) ?? '') ||
    /(ો|ું)$/.test(translateHead(modifier).text);
  return context.generateNominal(
    modifier,
    !isBare && takesGenitive ? inflectPhrase(GENITIVE, target) : '',
    context,
  );
}

function selectAttributivePostposition(phrase: NounPhrase, modifier: PrepositionalPhrase): string {
  const { preposition } = modifier;
  if (isMeasureLimit(modifier)) return /^(over|above)$/.test(preposition) ? 'થી વધુનું' : 'થી ઓછાનું';
  const isPartitive =
    phrase.category === 'number' ||
    (phrase.category === 'pronoun' && QUANTIFIER_PRONOUNS.has(phrase.head)) ||
    (phrase.head === '' && !phrase.modifiers);
  // "all of them" → તેઓ બધા
  if (preposition === 'of' && /^(all|both)$/.test(phrase.head)) return '';
  if (preposition === 'of' && isPartitive) return 'માંથી';
  const isSuperlative = phrase.modifiers?.some(
    (word) => word.type === 'adjective' && word.degree === 'superlative',
  );
  if (preposition === 'in' && isSuperlative) return GENITIVE;
  // "a room with a balcony" → બાલ્કનીવાળો રૂમ
  if (
    preposition === 'with' &&
    !NOUN_PREPOSITIONS.has(`${phrase.head} with`) &&
    !isAnimate(modifier.object) &&
    getNounClass(phrase) !== 'food' &&
    getNounClass(phrase) !== 'event'
  )
    return 'વાળું';
  return (
    NOUN_PREPOSITIONS.get(`${phrase.head} ${preposition}`) ??
    ATTRIBUTIVE_POSTPOSITIONS.get(preposition) ??
    selectPostposition(modifier)
  );
}

export function isNonFinite(modifier: Postmodifier): boolean {
  return (
    modifier.type === 'relative' && getFirstClause(modifier.clause).nonFiniteForm !== undefined
  );
}

/** Returns a postmodifier that precedes its noun in Gujarati, or '' for one that does not. */
function generatePreposedModifier(
  modifier: Postmodifier,
  phrase: NounPhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  if (modifier.type === 'adverb') return generateAdverb(modifier, context);
  if (modifier.type === 'preposition') {
    const { preposition, object } = modifier;
    if (preposition === 'with' && object?.type === 'noun' && object.determiner === 'no') {
      return context.generateNominal(
        { ...object, determiner: undefined },
        inflectPhrase('વગરનું', target),
        context,
      );
    }
    const postposition = inflectPhrase(selectAttributivePostposition(phrase, modifier), target);
    return modifier.object ? context.generateNominal(modifier.object, postposition, context) : '';
  }
  if (modifier.type !== 'relative' || !isNonFinite(modifier)) return '';
  const { verb, predicate } = getFirstClause(modifier.clause);
  // "a man named Raj" → રાજ નામનો માણસ
  if (/^(name|call)$/.test(verb) && predicate?.type === 'noun')
    return context.generateNominal(predicate, inflectPhrase('નામનું', target), context);
  const isInfinitive = getFirstClause(modifier.clause).nonFiniteForm === 'infinitive';
  const ending = !isInfinitive
    ? 'attributive'
    : phrase.category === 'pronoun'
      ? 'માટે'
      : inflectPhrase(GENITIVE, target);
  const headAgreement = { ...target.agreement, isOblique: target.nominalCase !== 'direct' };
  return context.generateSentence(modifier.clause, context, { ending, headAgreement });
}

function selectCase(phrase: NounPhrase, postposition: string): NominalCase {
  return isDirectCase(postposition) || (phrase.category === 'pronoun' && phrase.modifiers)
    ? 'direct'
    : 'oblique';
}

/** Generates a phrase without its finite relative clauses and appositions. */
export function generateCore(
  phrase: NounPhrase,
  postposition: string,
  context: GenerationContext,
): string {
  const { possessor, quantity, modifiers = [], postmodifiers = [] } = phrase;
  const measured = findMeasuredNominal(phrase);
  if (measured) {
    const measure = generateCore(
      { ...phrase, postmodifiers: postmodifiers.slice(1) },
      TIME_UNITS.has(phrase.head)
        ? inflectPhrase(GENITIVE, {
            agreement: getAgreement(measured),
            nominalCase: selectCase(phrase, postposition),
          })
        : '',
      context,
    );
    return joinWords(measure, context.generateNominal(measured, postposition, context));
  }
  if (
    NEGATIVE_WORDS.has(phrase.determiner ?? '') ||
    (phrase.category === 'pronoun' && NEGATIVE_WORDS.has(phrase.head))
  )
    context.scope.isNegated = true;
  if (translateHead(phrase).isGuess) context.markApproximate();
  const target: ModifierTarget = {
    nominal: phrase,
    agreement: getHeadAgreement(phrase),
    nominalCase: selectCase(phrase, postposition),
  };
  const preposed = mirrorPhrases(postmodifiers).map((modifier) =>
    generatePreposedModifier(modifier, phrase, target, context),
  );
  const determiner = generateDeterminer(phrase, target);
  const attributes = modifiers.map((modifier) =>
    modifier.type === 'adjective'
      ? generateAdjective(modifier, target, context)
      : generateNounModifier(modifier, phrase, target, context),
  );
  // A noun that has become a genitive precedes the numerals and adjectives: શેરડીનો તાજો રસ.
  const hasGenitive =
    modifiers.at(-1)?.type === 'noun' &&
    modifiers.at(-2)?.type !== 'noun' &&
    attributes.at(-1)?.endsWith(inflectPhrase(GENITIVE, target));
  const genitive = hasGenitive ? attributes.pop() : undefined;
  const numerals = quantity && phrase.category !== 'clockTime' ? generateQuantity(quantity) : '';
  // "The last two days" keeps its order; "two big bags" does too.
  const numeralsFollow = /^(last|next|first|past|other)$/.test(getHead(modifiers[0]));
  const before = joinWords(
    ...preposed,
    possessor && context.generateNominal(possessor, inflectPhrase(GENITIVE, target), context),
    determiner,
    genitive,
    ...attributes.slice(0, numeralsFollow ? 1 : 0),
    numerals,
    ...attributes.slice(numeralsFollow ? 1 : 0),
  );
  if (phrase.head === '') return markInvariantWord(before, postposition);
  const head = generateHead(phrase, postposition);
  return phrase.category === 'pronoun' && modifiers.length > 0
    ? joinWords(head, before)
    : joinWords(before, head);
}
