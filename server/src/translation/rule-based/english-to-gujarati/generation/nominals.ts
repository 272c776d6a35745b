import type { NominalCase } from '@/common/gujarati/morphology/features';
import type {
  Apposition,
  Nominal,
  NounCoordination,
  NounPhrase,
  Postmodifier,
  PrepositionalPhrase,
  RelativeClause,
} from '../../clause';
import {
  createPronoun,
  getFirstClause,
  getHead,
  isPronoun,
  updateFirstClause,
} from '../sentence-tree';
import { ADVERB_MEANINGS } from '../tables/adverbs';
import { DETERMINER_MEANINGS, LIMITERS } from '../tables/determiners';
import { NOUN_PREPOSITIONS } from '../tables/noun-frames';
import { TIME_MODIFIERS, TITLES } from '../tables/noun-kinds';
import { MEASURE_NOUNS } from '../tables/noun-senses';
import { ATTRIBUTIVE_POSTPOSITIONS } from '../tables/prepositions';
import { NEGATIVE_WORDS, QUANTIFIER_PRONOUNS, RELATIVE_PRONOUN } from '../tables/pronouns';
import {
  findMeasuredNominal,
  getHeadAgreement,
  getNounClass,
  isAnimate,
  translateHead,
} from '../transfer/nouns';
import { selectPostposition } from '../transfer/postpositions';
import { joinWords, quote, translateConjunction, type GenerationContext } from './context';
import { generateAdjective, generateAdverb, inflectPhrase, type ModifierTarget } from './modifiers';
import { generateHead, isDirectCase, markInvariantWord } from './noun-heads';
import { generateQuantity } from './quantities';

const GENITIVE = 'નું';

function generateDeterminer(phrase: NounPhrase, target: ModifierTarget): string {
  const { determiner = '' } = phrase;
  const isTime = getNounClass(phrase) === 'time';
  if (/^an?$/.test(determiner) && !phrase.quantity) {
    if (phrase.head === 'while') return 'થોડી';
    return isTime || MEASURE_NOUNS.has(phrase.head) ? 'એક' : '';
  }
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
  const isBare =
    phrase.category === 'name' || modifier.category === 'literal' || TITLES.has(getHead(modifier));
  const takesGenitive =
    modifier.quantity !== undefined ||
    /^(body|food|substance|time|animal)$/.test(getNounClass(modifier) ?? '') ||
    /(ો|ું)$/.test(translateHead(modifier).text);
  return generateNominal(
    modifier,
    !isBare && takesGenitive ? inflectPhrase(GENITIVE, target) : '',
    context,
  );
}

function selectAttributivePostposition(phrase: NounPhrase, modifier: PrepositionalPhrase): string {
  const { preposition } = modifier;
  const isPartitive =
    phrase.category === 'number' ||
    (phrase.category === 'pronoun' && QUANTIFIER_PRONOUNS.has(phrase.head)) ||
    (phrase.head === '' && !phrase.modifiers);
  if (preposition === 'of' && isPartitive) return 'માંથી';
  const isSuperlative = phrase.modifiers?.some(
    (word) => word.type === 'adjective' && word.degree === 'superlative',
  );
  if (preposition === 'in' && isSuperlative) return GENITIVE;
  return (
    NOUN_PREPOSITIONS.get(`${phrase.head} ${preposition}`) ??
    ATTRIBUTIVE_POSTPOSITIONS.get(preposition) ??
    selectPostposition(modifier)
  );
}

function isNonFinite(modifier: Postmodifier): boolean {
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
    const postposition = inflectPhrase(selectAttributivePostposition(phrase, modifier), target);
    return modifier.object ? generateNominal(modifier.object, postposition, context) : '';
  }
  if (modifier.type !== 'relative' || !isNonFinite(modifier)) return '';
  const isInfinitive = getFirstClause(modifier.clause).nonFiniteForm === 'infinitive';
  const ending = !isInfinitive
    ? 'attributive'
    : phrase.category === 'pronoun'
      ? 'માટે'
      : inflectPhrase(GENITIVE, target);
  const headAgreement = { ...target.agreement, isOblique: target.nominalCase !== 'direct' };
  return context.generateSentence(modifier.clause, context, { ending, headAgreement });
}

export function generateBracket({ phrase }: Apposition, context: GenerationContext): string {
  const text = 'head' in phrase ? phrase.head : '';
  return text.charAt(0) + context.translateText(text.slice(1, -1)) + text.slice(-1);
}

function selectCase(phrase: NounPhrase, postposition: string): NominalCase {
  return isDirectCase(postposition) || (phrase.category === 'pronoun' && phrase.modifiers)
    ? 'direct'
    : 'oblique';
}

/** Generates a phrase without its finite relative clauses and appositions. */
function generateCore(
  phrase: NounPhrase,
  postposition: string,
  context: GenerationContext,
): string {
  const { possessor, quantity, modifiers = [], postmodifiers = [] } = phrase;
  const measured = findMeasuredNominal(phrase);
  if (measured) {
    const measure = generateCore({ ...phrase, postmodifiers: postmodifiers.slice(1) }, '', context);
    return joinWords(measure, generateNominal(measured, postposition, context));
  }
  if (
    NEGATIVE_WORDS.has(phrase.determiner ?? '') ||
    (phrase.category === 'pronoun' && NEGATIVE_WORDS.has(phrase.head))
  )
    context.scope.isNegated = true;
  if (translateHead(phrase).isUnknown) context.markApproximate();
  const target: ModifierTarget = {
    nominal: phrase,
    agreement: getHeadAgreement(phrase),
    nominalCase: selectCase(phrase, postposition),
  };
  const preposed = postmodifiers
    .map((modifier) => generatePreposedModifier(modifier, phrase, target, context))
    .reverse();
  const determiner = generateDeterminer(phrase, target);
  const attributes = modifiers.map((modifier) =>
    modifier.type === 'adjective'
      ? generateAdjective(modifier, target, context)
      : generateNounModifier(modifier, phrase, target, context),
  );
  const numerals = quantity && phrase.category !== 'clockTime' ? generateQuantity(quantity) : '';
  // "The last two days" keeps its order; "two big bags" does too.
  const numeralsFollow = /^(last|next|first|past|other)$/.test(getHead(modifiers[0]));
  const before = joinWords(
    ...preposed,
    possessor && generateNominal(possessor, inflectPhrase(GENITIVE, target), context),
    determiner,
    ...(numeralsFollow ? [...attributes, numerals] : [numerals, ...attributes]),
  );
  if (phrase.head === '') return markInvariantWord(before, postposition);
  const head = generateHead(phrase, postposition);
  return phrase.category === 'pronoun' && modifiers.length > 0
    ? joinWords(head, before)
    : joinWords(before, head);
}

/** "The man who came" → જે માણસ આવ્યો તે: the noun moves into the clause, and તે takes its case. */
function generateCorrelative(
  phrase: NounPhrase,
  relative: RelativeClause,
  postposition: string,
  context: GenerationContext,
): string {
  const antecedent = { phrase, isRepeated: true };
  const clause = context.generateSentence(relative.clause, { ...context, antecedent });
  const isPluralPerson = getHeadAgreement(phrase).isPlural && isAnimate(phrase);
  return joinWords(
    clause,
    generateHead(createPronoun(isPluralPerson ? 'they' : 'it'), postposition),
  );
}

function generateRelativePronoun(postposition: string, context: GenerationContext): string {
  const { phrase, isRepeated } = context.antecedent ?? {};
  if (phrase && isRepeated && phrase.category !== 'pronoun') {
    return generateNominal({ ...phrase, determiner: 'relative which' }, postposition, {
      ...context,
      antecedent: undefined,
    });
  }
  const isPluralPerson = phrase && getHeadAgreement(phrase).isPlural && isAnimate(phrase);
  return generateHead(
    createPronoun(isPluralPerson ? 'relative plural' : RELATIVE_PRONOUN),
    postposition,
  );
}

function containsRelativePronoun({ clause }: RelativeClause): boolean {
  const { subject, object, adjuncts } = getFirstClause(clause);
  const stranded = adjuncts.map((adjunct) =>
    adjunct.type === 'preposition' ? adjunct.object : undefined,
  );
  return [subject, object, ...stranded].some((nominal) => getHead(nominal) === RELATIVE_PRONOUN);
}

function generateWithRelative(
  phrase: NounPhrase,
  relative: RelativeClause,
  postposition: string,
  context: GenerationContext,
): string {
  const rest = {
    ...phrase,
    postmodifiers: phrase.postmodifiers?.filter((modifier) => modifier !== relative),
  };
  const isDefinite =
    phrase.category === 'pronoun' ||
    context.isInSubject ||
    (phrase.determiner === 'the' && !context.isFormal);
  if (
    isDefinite &&
    !relative.isNonRestrictive &&
    getHead(getFirstClause(relative.clause).leadingAdjuncts?.[0]) === 'relative where'
  ) {
    const place: PrepositionalPhrase = {
      type: 'preposition',
      preposition: 'in',
      object: createPronoun(RELATIVE_PRONOUN),
    };
    const clause = updateFirstClause(relative.clause, (inner) => ({
      ...inner,
      leadingAdjuncts: undefined,
      adjuncts: [...inner.adjuncts, place],
    }));
    return generateCorrelative(rest, { ...relative, clause }, postposition, context);
  }
  if (isDefinite && !relative.isNonRestrictive && containsRelativePronoun(relative)) {
    return generateCorrelative(rest, relative, postposition, context);
  }
  const text = generateNominal(rest, postposition, context);
  const clause = context.generateSentence(relative.clause, {
    ...context,
    antecedent: { phrase: rest, isRepeated: false },
  });
  if (context.isInSubject) return `${text}, ${clause},`;
  context.scope.trailingClauses.push(relative.isNonRestrictive ? `, ${clause}` : clause);
  return text;
}

function generateWithApposition(
  phrase: NounPhrase,
  apposition: Apposition,
  postposition: string,
  context: GenerationContext,
): string {
  const rest = {
    ...phrase,
    postmodifiers: phrase.postmodifiers?.filter((modifier) => modifier !== apposition),
  };
  const other = apposition.phrase;
  if (apposition.isBracketed)
    return joinWords(
      generateNominal(rest, postposition, context),
      generateBracket(apposition, context),
    );
  if (other.type === 'clause' || other.type === 'clauseCoordination') {
    context.scope.trailingClauses.push(`કે ${context.generateSentence(other, context)}`);
    return generateNominal(rest, postposition, context);
  }
  if (other.type !== 'noun') return generateNominal(rest, postposition, context);
  // A description precedes the name that it describes.
  if (phrase.category === 'name' && other.category !== 'name')
    return joinWords(
      generateNominal(other, '', context),
      generateNominal(rest, postposition, context),
    );
  return joinWords(
    generateNominal(rest, '', context),
    phrase.category === other.category && ',',
    generateNominal(other, postposition, context),
  );
}

function generateNounPhrase(
  phrase: NounPhrase,
  postposition: string,
  context: GenerationContext,
): string {
  if (phrase.head === RELATIVE_PRONOUN || phrase.isRelativePronoun)
    return generateRelativePronoun(postposition, context);
  const { limiter, quotationMark } = phrase;
  if (limiter)
    return (LIMITERS.get(limiter) ?? '_').replace('_', () =>
      generateNounPhrase({ ...phrase, limiter: undefined }, postposition, context),
    );
  if (quotationMark)
    return markInvariantWord(
      quote(
        generateNounPhrase({ ...phrase, quotationMark: undefined }, '', context),
        quotationMark,
      ),
      postposition,
    );
  const detached = phrase.postmodifiers?.findLast(
    (modifier) =>
      modifier.type === 'apposition' || (modifier.type === 'relative' && !isNonFinite(modifier)),
  );
  if (detached?.type === 'relative')
    return generateWithRelative(phrase, detached, postposition, context);
  if (detached?.type === 'apposition')
    return generateWithApposition(phrase, detached, postposition, context);
  return generateCore(phrase, postposition, context);
}

/** Only the last conjunct takes the postposition, unless the conjuncts are pronouns. */
function generateCoordination(
  { conjunction, items }: NounCoordination,
  postposition: string,
  context: GenerationContext,
): string {
  if (conjunction === 'nor') context.scope.isNegated = true;
  const texts = items.map((item, index) =>
    generateNominal(
      item,
      index === items.length - 1 || item.type === 'clause' || isPronoun(item) ? postposition : '',
      context,
    ),
  );
  const [last, others] = [texts.at(-1), texts.slice(0, -1).join(', ')];
  if (conjunction === 'not only') return `ફક્ત ${others} જ નહીં, ${last} પણ`;
  if (conjunction === 'but not') return `${others}, પણ ${last} નહીં`;
  return joinWords(others, translateConjunction(conjunction, context), last);
}

/** `postposition` is '' for the direct case. */
export function generateNominal(
  nominal: Nominal,
  postposition: string,
  context: GenerationContext,
): string {
  if (nominal.type === 'noun') return generateNounPhrase(nominal, postposition, context);
  if (nominal.type === 'nounCoordination')
    return generateCoordination(nominal, postposition, context);
  return context.generateSentence(nominal, context, {
    ending: isDirectCase(postposition) ? 'direct' : postposition,
  });
}
