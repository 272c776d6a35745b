import {
  DEFAULT_AGREEMENT,
  type Agreement,
  type NominalCase,
} from '@/common/gujarati/morphology/features';
import { inflectModifier } from '@/common/gujarati/morphology/nominal-inflection';
import type { AdjectivePhrase, AdverbPhrase, Nominal } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { getHead } from '../sentence-tree';
import { ADJECTIVE_PREPOSITIONS, ADJECTIVE_SENSES } from '../tables/adjective-frames';
import { ADVERB_MEANINGS, INTENSIFIERS } from '../tables/adverbs';
import { AMBIGUOUS_ADJECTIVES } from '../tables/ambiguous-words';
import { NEGATIVE_WORDS } from '../tables/pronouns';
import { getNounClass, isAnimate } from '../transfer/nouns';
import { selectPostposition } from '../transfer/postpositions';
import { transliterateName } from '../transfer/transliterate-name';
import { joinWords, translateConjunction, type GenerationContext } from './context';
import { translateOrdinal } from './quantities';

/** The noun that a modifier describes, and the form that the modifier takes. */
export interface ModifierTarget {
  nominal?: Nominal;
  agreement: Agreement;
  nominalCase?: NominalCase;
  isPredicate?: boolean;
}

const DEGREE_WORDS = { comparative: 'વધુ', superlative: 'સૌથી' };

/** Adverbs that agree with the subject or the object: તે પાછી આવી. */
const AGREEING_ADVERB_PATTERN = /(પાછું|વહેલું|મોડું|એકલું)$/;

/** Makes the last word agree if it is variable. કયું has the irregular feminine કઈ. */
export function inflectPhrase(text: string, { agreement, nominalCase }: ModifierTarget): string {
  if (text.endsWith('કેટલુંક'))
    return `${inflectModifier(text.slice(0, -1), agreement, nominalCase)}ક`;
  if (text === 'ગયું' || text === 'કયું') {
    if (agreement.gender === 'feminine') return `${text.charAt(0)}ઈ`;
  }
  return text
    .split(' ')
    .map((word, index, words) =>
      index === words.length - 1 || /^(આટલું|થોડું)$/.test(word)
        ? inflectModifier(word, agreement, nominalCase)
        : word,
    )
    .join(' ');
}

function translateAdverb(head: string, context: GenerationContext): string {
  if (NEGATIVE_WORDS.has(head)) context.scope.isNegated = true;
  const text =
    ADVERB_MEANINGS.get(head) ??
    (findEntry(head, 'adverb') ?? findEntry(head, 'phrase'))?.meanings[0]?.text ??
    INTENSIFIERS.get(head);
  if (text !== undefined) return text;
  const adjective = findEntry(head.replace(/ily$/, 'y').replace(/ly$/, ''), 'adjective')
    ?.meanings[0];
  if (adjective)
    return `${inflectModifier(adjective.text, { gender: 'feminine', isPlural: false })} રીતે`;
  context.markApproximate();
  return transliterateName(head);
}

function generateIntensifiers(
  phrase: AdjectivePhrase | AdverbPhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  const words = (phrase.intensifiers ?? []).map((word) =>
    inflectPhrase(INTENSIFIERS.get(word) ?? translateAdverb(word, context), target),
  );
  return joinWords(...words);
}

export function generateAdverb(
  phrase: AdverbPhrase,
  context: GenerationContext,
  agreement: Agreement = DEFAULT_AGREEMENT,
): string {
  const text = translateAdverb(phrase.head, context);
  const target = { agreement: AGREEING_ADVERB_PATTERN.test(text) ? agreement : DEFAULT_AGREEMENT };
  return joinWords(
    generateIntensifiers(phrase, target, context),
    phrase.degree && DEGREE_WORDS[phrase.degree],
    inflectPhrase(text, target),
  );
}

function translateAdjective(
  { head }: AdjectivePhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  if (/^\d/.test(head)) return translateOrdinal(head);
  const nounClass = getNounClass(target.nominal);
  // "Last week" is the one before this; "the last week" and "the last two weeks" are final.
  const isSpecified =
    head === 'last' &&
    target.nominal?.type === 'noun' &&
    (target.nominal.quantity ?? target.nominal.determiner) !== undefined;
  const conditions = [
    getHead(target.nominal),
    ...(target.isPredicate ? [`predicate/${nounClass}`, 'predicate'] : []),
    nounClass,
  ];
  const key = (isSpecified ? [] : conditions)
    .map((condition) => `${head}/${condition}`)
    .find((value) => ADJECTIVE_SENSES.has(value));
  const text =
    ADJECTIVE_SENSES.get(key ?? head) ??
    (findEntry(head, 'adjective') ?? findEntry(head, 'numeral'))?.meanings[0]?.text;
  if (text === undefined || (key === undefined && AMBIGUOUS_ADJECTIVES.has(head)))
    context.markApproximate();
  return text ?? transliterateName(head);
}

function generateParticiple(
  phrase: AdjectivePhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  // A participle that the lexicon does not list as an adjective often has a special sense.
  context.markApproximate();
  // An -ing form of a transitive verb names what a thing is for: પીવાનું પાણી.
  const isPurpose =
    phrase.participle === 'present' &&
    !isAnimate(target.nominal) &&
    findEntry(phrase.head, 'verb')?.meanings[0]?.transitivity === 'transitive';
  return context.generateSentence(
    {
      type: 'clause',
      mood: 'statement',
      tense: 'present',
      verb: phrase.head,
      nonFiniteForm: 'participle',
      isPassive: phrase.participle === 'past',
      adjuncts: [],
    },
    context,
    {
      ending: isPurpose ? inflectPhrase('નું', target) : 'attributive',
      headAgreement: { ...target.agreement, isOblique: target.nominalCase === 'oblique' },
    },
  );
}

function generateComplement(
  { head, complement }: AdjectivePhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  if (complement?.type !== 'preposition' || !complement.object) return '';
  const postposition =
    complement.preposition === 'as much as'
      ? 'જેટલું'
      : complement.preposition === ''
        ? head === 'old' && isAnimate(target.nominal)
          ? 'નું'
          : ''
        : (ADJECTIVE_PREPOSITIONS.get(`${head} ${complement.preposition}`) ??
          selectPostposition(complement));
  return context.generateNominal(complement.object, inflectPhrase(postposition, target), context);
}

export function generateAdjective(
  phrase: AdjectivePhrase,
  target: ModifierTarget,
  context: GenerationContext,
): string {
  const { head, degree, complement, conjunct } = phrase;
  const preposition = complement?.type === 'preposition' ? complement.preposition : undefined;
  // An age is the genitive alone: દસ વર્ષનો.
  if (head === 'old' && preposition === '' && isAnimate(target.nominal))
    return generateComplement(phrase, target, context);
  const text = phrase.participle
    ? generateParticiple(phrase, target, context)
    : inflectPhrase(
        ADJECTIVE_SENSES.get(`${head}/${degree}`) ?? translateAdjective(phrase, target, context),
        target,
      );
  const marksDegree =
    degree && preposition !== 'than' && !ADJECTIVE_SENSES.has(`${head}/${degree}`);
  return joinWords(
    generateComplement(phrase, target, context),
    phrase.measure && context.generateNominal(phrase.measure, '', context),
    generateIntensifiers(phrase, target, context),
    marksDegree && DEGREE_WORDS[degree],
    text,
    conjunct && translateConjunction(conjunct.conjunction, context),
    conjunct && generateAdjective(conjunct.phrase, target, context),
  );
}
