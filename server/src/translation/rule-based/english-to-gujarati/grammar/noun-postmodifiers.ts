/** What can follow a noun, and the cost of each postmodifier for that noun. */
import type { AdjectivePhrase, NounPhrase, Postmodifier, PrepositionalPhrase } from '../../clause';
import { defineExtension, optional, sequence } from '../../parsing/combinators';
import { createLiteral, createPrepositionalPhrase, isPronoun } from '../sentence-tree';
import { TIME_UNITS } from '../tables/noun-kinds';
import { MEASURE_NOUNS } from '../tables/noun-senses';
import { NOUN_ATTACHMENT_COSTS } from '../tables/prepositions';
import { QUANTIFIER_PRONOUNS } from '../tables/pronouns';
import { INFINITIVE_NOUNS, NOUN_PREPOSITIONS, REPORTING_NOUNS } from '../tables/noun-frames';
import { getNounClass } from '../transfer/nouns';
import { isMeasureLimit } from '../transfer/postpositions';
import {
  ADJECTIVE_PHRASE,
  EMBEDDED_QUESTION,
  INFINITIVE,
  NOMINAL,
  NOUN_PHRASE,
  PREPOSITIONAL_PHRASE,
  QUANTITY,
  RELATIVE_CLAUSE,
  SENTENCE,
} from './symbols';
import { BOUNDARY, BRACKET, COMMA, word } from './terminals';

export function addModifier(modifier: AdjectivePhrase | NounPhrase, group: NounPhrase): NounPhrase {
  return { ...group, modifiers: [modifier, ...(group.modifiers ?? [])] };
}

function addPostmodifier(phrase: NounPhrase, postmodifier: Postmodifier): NounPhrase {
  return { ...phrase, postmodifiers: [...(phrase.postmodifiers ?? []), postmodifier] };
}

function acceptsPostmodifier(phrase: NounPhrase): boolean {
  const last = phrase.postmodifiers?.at(-1);
  if (last?.type === 'relative') return false;
  return (
    !isPronoun(phrase) ||
    QUANTIFIER_PRONOUNS.has(phrase.head) ||
    /one|body|thing|others|people/.test(phrase.head)
  );
}

function getAttachmentCost(
  phrase: NounPhrase,
  { preposition, object }: PrepositionalPhrase,
): number {
  if (!acceptsPostmodifier(phrase) || !object) return Infinity;
  // A phrase attaches to the nearest noun rather than to an earlier one.
  const distanceCost = phrase.postmodifiers?.length ? 0.2 : 0;
  const isSuperlative = phrase.modifiers?.some(
    (word) => word.type === 'adjective' && word.degree === 'superlative',
  );
  if (
    NOUN_PREPOSITIONS.has(`${phrase.head} ${preposition}`) ||
    isMeasureLimit({ type: 'preposition', preposition, object }) ||
    (isSuperlative && preposition === 'in')
  )
    return distanceCost;
  return (
    (NOUN_ATTACHMENT_COSTS[preposition] ?? 0.9) +
    distanceCost +
    (isPronoun(phrase) && preposition !== 'of' ? 1.5 : 0)
  );
}

/** An apposition names the same thing, so one of the two phrases is usually a name. */
function getAppositionCost(phrase: NounPhrase, apposition: NounPhrase): number {
  if (isPronoun(phrase) || isPronoun(apposition) || !acceptsPostmodifier(phrase)) return Infinity;
  return phrase.category === 'name' || apposition.category === 'name' ? 2 : 4;
}

const AGE_LIMIT = sequence(
  [
    word('under', 'below', 'over', 'above'),
    optional(word('the age of', 'age')),
    QUANTITY,
    optional(word('year', 'years', 'month', 'months')),
    optional(word('old', 'of age')),
  ],
  (bound, _, quantity, unit) =>
    createPrepositionalPhrase(
      /^(under|below)$/.test(bound) ? 'under the age of' : 'over the age of',
      {
        type: 'noun',
        category: 'common',
        head: unit?.startsWith('month') ? 'month' : 'year',
        quantity,
      },
    ),
);

export const POSTMODIFIERS = [
  // "children under 5 years"
  defineExtension(AGE_LIMIT, addPostmodifier, (phrase) =>
    acceptsPostmodifier(phrase) && getNounClass(phrase) === 'person' ? -0.5 : Infinity,
  ),
  defineExtension(PREPOSITIONAL_PHRASE, addPostmodifier, getAttachmentCost),
  defineExtension(RELATIVE_CLAUSE, addPostmodifier, (phrase) =>
    acceptsPostmodifier(phrase)
      ? (isPronoun(phrase) ? 1 : 0) + (phrase.postmodifiers?.length ? 0.1 : 0)
      : Infinity,
  ),
  defineExtension(
    sequence(
      [COMMA, word('such as', 'including', 'like'), NOMINAL, optional(COMMA)],
      (_, preposition, object): PrepositionalPhrase => ({
        type: 'preposition',
        preposition,
        object,
      }),
    ),
    addPostmodifier,
    () => 0.5,
  ),
  defineExtension(
    sequence([COMMA, NOUN_PHRASE, BOUNDARY, optional(COMMA)], (_, phrase) => phrase),
    (phrase: NounPhrase, apposition) =>
      addPostmodifier(phrase, { type: 'apposition', phrase: apposition }),
    getAppositionCost,
  ),
  defineExtension(
    BRACKET,
    (phrase: NounPhrase, { text }) =>
      addPostmodifier(phrase, {
        type: 'apposition',
        phrase: createLiteral(text),
        isBracketed: true,
      }),
    () => 0,
  ),
  // "a room full of people", "the seats available"
  defineExtension(
    ADJECTIVE_PHRASE,
    (phrase: NounPhrase, adjective) => addModifier(adjective, phrase),
    (phrase, { complement }) => (acceptsPostmodifier(phrase) ? (complement ? 1.8 : 3.5) : Infinity),
  ),
  // "for staff only"
  defineExtension(
    sequence([word('only'), BOUNDARY], (limiter) => limiter),
    (phrase: NounPhrase, limiter) => ({ ...phrase, limiter }),
    (phrase) => (phrase.limiter ? Infinity : 0.2),
  ),
  // "60 rupees a dozen"
  defineExtension(
    sequence([word('a', 'an'), word(...MEASURE_NOUNS, ...TIME_UNITS)], (_, head) =>
      createPrepositionalPhrase('per', { type: 'noun', category: 'common', head }),
    ),
    addPostmodifier,
    (phrase) => (phrase.quantity ? 0.3 : Infinity),
  ),
  // "time to leave", "something to eat"
  defineExtension(
    INFINITIVE,
    (phrase: NounPhrase, clause) => addPostmodifier(phrase, { type: 'relative', clause }),
    (phrase) =>
      INFINITIVE_NOUNS.has(phrase.head) && acceptsPostmodifier(phrase)
        ? 0
        : acceptsPostmodifier(phrase)
          ? 2.5
          : Infinity,
  ),
  // "no idea where he is"
  defineExtension(
    EMBEDDED_QUESTION,
    (phrase: NounPhrase, question) =>
      addPostmodifier(phrase, { type: 'apposition', phrase: question }),
    (phrase) => (/^(idea|clue)$/.test(phrase.head) ? -0.5 : Infinity),
  ),
  // "the fact that he left"
  defineExtension(
    sequence([word('that'), SENTENCE], (_, sentence) => sentence),
    (phrase: NounPhrase, sentence) =>
      addPostmodifier(phrase, { type: 'apposition', phrase: sentence }),
    (phrase) => (REPORTING_NOUNS.has(phrase.head) ? 0 : Infinity),
  ),
];
