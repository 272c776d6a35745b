import { ERGATIVE_SUFFIX } from '@/common/gujarati/morphology/postpositions';
import type {
  Apposition,
  Nominal,
  NounCoordination,
  NounPhrase,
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
import { LIMITERS } from '../tables/determiners';
import { RELATIVE_PRONOUN } from '../tables/pronouns';
import { getHeadAgreement, isAnimate } from '../transfer/nouns';
import { OBLIGATIVE } from '../transfer/possession-constructions';
import { joinWords, quote, translateConjunction, type GenerationContext } from './context';
import { generateCore, isNonFinite } from './noun-core';
import {
  BARE_OBLIQUE,
  generateHead,
  isDirectCase,
  markInvariantWord,
  selectSharedCase,
} from './noun-heads';

export function generateBracket({ phrase }: Apposition, context: GenerationContext): string {
  const text = 'head' in phrase ? phrase.head : '';
  return text.charAt(0) + context.translateText(text.slice(1, -1)) + text.slice(-1);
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
    context.scope.trailingClauses.push(
      `કે ${context.generateSentence(other, context, { isEmbedded: true })}`,
    );
    return generateNominal(rest, postposition, context);
  }
  if (other.type !== 'noun') return generateNominal(rest, postposition, context);
  // A description precedes the name that it describes.
  if (phrase.category === 'name' && other.category !== 'name')
    return joinWords(
      generateNominal(other, selectSharedCase(postposition), context),
      generateNominal(rest, postposition, context),
    );
  return joinWords(
    generateNominal(rest, selectSharedCase(postposition), context),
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
  if (limiter === 'not') context.scope.isNegated = true;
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
      index === items.length - 1 ||
        conjunction === 'but not' ||
        item.type === 'clause' ||
        isPronoun(item)
        ? postposition
        : selectSharedCase(postposition),
      context,
    ),
  );
  const [last, others] = [texts.at(-1), texts.slice(0, -1).join(', ')];
  if (conjunction === 'not only') return `ફક્ત ${others} જ નહીં, ${last} પણ`;
  if (conjunction === 'but not') return `${last} નહીં, પણ ${others}`;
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
  // An action is a cause rather than an agent: ચાલવાથી.
  if (postposition === OBLIGATIVE || postposition === ERGATIVE_SUFFIX)
    return generateNominal(nominal, 'થી', context);
  return context.generateSentence(nominal, context, {
    ending: isDirectCase(postposition)
      ? 'direct'
      : postposition === BARE_OBLIQUE
        ? 'bare'
        : postposition,
  });
}
