import type { AdverbPhrase, Clause, Sentence } from '../../clause';
import { defineRule, extend, optional, sequence } from '../../parsing/combinators';
import type { Token, VerbForm } from '../analysis/token';
import { createPronoun } from '../sentence-tree';
import { NAMING_VERBS } from '../tables/verb-frames';
import {
  applyAuxiliary,
  AUXILIARY,
  BE_FORMS,
  DO_FORMS,
  getAuxiliaryCost,
  HAVE_FORMS,
} from './auxiliaries';
import { acceptsObject } from './gaps';
import {
  ADVERB_PHRASE,
  FINITE_PREDICATE,
  GERUND,
  include,
  INFINITIVE,
  PARTICIPLE_CLAUSE,
  VERB_PHRASE,
  type EnglishParser,
  type Rule,
  type VerbPhrase,
} from './symbols';
import { BOUNDARY, COMMA, lookahead, reading, verbWord, word } from './terminals';
import { VERB_COMPLEMENTS } from './verb-complements';

export const NOT = optional(word('not'));

export function createVerbPhrase(verb: string, verbForms: VerbForm[] = []): VerbPhrase {
  const tense = verbForms[0] === 'past' ? 'past' : 'present';
  return { type: 'clause', mood: 'statement', tense, verb, verbForms, adjuncts: [] };
}

/** Parses sharing an end compete only if the same complements can still follow. */
function getComplementSignature(phrase: VerbPhrase): string {
  const { verb, verbForms, object, predicate, complement, adjuncts } = phrase;
  return `${verb}${verbForms[0]}${object ? 1 : 0}${predicate ? 1 : 0}${complement ? 1 : 0}${adjuncts.at(-1)?.type === 'subordinate'}`;
}

export function withComplements(verb: EnglishParser<VerbPhrase>): EnglishParser<VerbPhrase> {
  return extend(verb, VERB_COMPLEMENTS, getComplementSignature);
}

const MAIN_VERB = defineRule<Token, VerbPhrase>(
  () => [
    sequence([reading('verb')], ({ lemma, verbForms }) => createVerbPhrase(lemma, verbForms)),
    sequence([verbWord(...Object.keys(BE_FORMS)), NOT], (be, not) => ({
      ...createVerbPhrase('be', BE_FORMS[be]),
      isNegative: not !== undefined,
    })),
    sequence([word('has', 'had')], (have) => createVerbPhrase('have', HAVE_FORMS[have]), 0.2),
    sequence(
      [word('does', 'did')],
      (verb) => createVerbPhrase('do', DO_FORMS[verb]),
      (verb) => (verb === 'does' ? 2 : 0.8),
    ),
    sequence(
      [word('have got', 'has got', "'s got")],
      (have) => createVerbPhrase('have', have === 'have got' ? ['present'] : ['thirdPerson']),
      -0.5,
    ),
    sequence(
      [word('thanks'), lookahead((next) => next?.key === 'for')],
      () => createVerbPhrase('thank', ['base']),
      -1,
    ),
    // "let me know"
    sequence(
      [word('let'), word('me', 'us', 'him', 'her', 'them', 'you'), word('know')],
      (_, head): VerbPhrase => ({
        ...createVerbPhrase('inform', ['base', 'present']),
        object: createPronoun(head),
      }),
      -2,
    ),
  ],
  getComplementSignature,
);

function addPreverbalAdverb(adverb: AdverbPhrase, phrase: VerbPhrase): VerbPhrase {
  return { ...phrase, adjuncts: [adverb, ...phrase.adjuncts] };
}

function isFinite({ verbForms }: VerbPhrase): boolean {
  return verbForms.some((form) => form === 'present' || form === 'thirdPerson' || form === 'past');
}

function convertToNonFinite(
  phrase: VerbPhrase,
  form: VerbForm,
  nonFiniteForm: Clause['nonFiniteForm'],
): Clause | undefined {
  return phrase.verbForms.includes(form)
    ? { ...phrase, tense: 'present', nonFiniteForm }
    : undefined;
}

/** Gives the second verb phrase the auxiliaries of the first: "will wash and dry it". */
function shareAuxiliaries(first: VerbPhrase, second: VerbPhrase): Clause | undefined {
  const { tense, modality, isPerfect, isProgressive, isPassive } = first;
  const hasAuxiliary = modality || tense === 'future' || isPerfect || isProgressive || isPassive;
  const form = isPassive
    ? 'pastParticiple'
    : isProgressive
      ? 'presentParticiple'
      : isPerfect
        ? 'pastParticiple'
        : 'base';
  const canShare = hasAuxiliary && second.verbForms.includes(form) && !(isPassive && second.object);
  if (canShare)
    return {
      ...second,
      tense,
      modality,
      isPerfect,
      isProgressive,
      isPassive,
      isNegative: first.isNegative || second.isNegative,
    };
  // In "fell and cut his lip", "cut" is in the past too.
  if (tense === 'past' && second.verbForms.includes('past')) return { ...second, tense };
  return isFinite(second) ? second : undefined;
}

export function coordinateClauses(
  first: Sentence,
  conjunction: string,
  second: Sentence | undefined,
): Sentence | undefined {
  return second && { type: 'clauseCoordination', conjunction, first, second };
}

const VERB_CONJUNCTION = sequence(
  [optional(COMMA), word('and', 'or', 'but', 'and then', 'then')],
  (_, conjunction) => conjunction,
);

export const VERB_RULES: Rule[] = [
  include(VERB_PHRASE, withComplements(MAIN_VERB)),
  VERB_PHRASE.createRule(
    [AUXILIARY, NOT, VERB_PHRASE],
    (auxiliary, not, phrase) => applyAuxiliary(auxiliary, not !== undefined, phrase),
    (auxiliary, not, phrase) =>
      getAuxiliaryCost(auxiliary, phrase) + (auxiliary in DO_FORMS && !not ? 2.5 : -0.3),
  ),
  VERB_PHRASE.createRule(
    [word(...Object.keys(BE_FORMS)), optional(word('just')), word('about to'), VERB_PHRASE],
    (be, _, __, phrase) => {
      const { tense, verbForms } = createVerbPhrase('be', BE_FORMS[be]);
      return phrase.verbForms.includes('base')
        ? { ...phrase, tense, verbForms, modality: 'intention' }
        : undefined;
    },
    -1,
  ),
  // "has still not come"
  VERB_PHRASE.createRule(
    [AUXILIARY, ADVERB_PHRASE, word('not'), VERB_PHRASE],
    (auxiliary, adverb, _, phrase) =>
      applyAuxiliary(auxiliary, true, addPreverbalAdverb(adverb, phrase)),
    (auxiliary, _, __, phrase) => getAuxiliaryCost(auxiliary, phrase) + 0.3,
  ),
  // "did, however, agree"
  VERB_PHRASE.createRule(
    [COMMA, ADVERB_PHRASE, COMMA, VERB_PHRASE],
    (_, adverb, __, phrase) => addPreverbalAdverb(adverb, phrase),
    1.5,
  ),
  // "Yes, I can": "do" stands for the omitted verb.
  VERB_PHRASE.createRule(
    [AUXILIARY, NOT, BOUNDARY],
    (auxiliary, not) =>
      applyAuxiliary(auxiliary, not !== undefined, createVerbPhrase('do', ['base'])),
    3,
  ),
  VERB_PHRASE.createRule([ADVERB_PHRASE, VERB_PHRASE], addPreverbalAdverb, 0.6),
  VERB_PHRASE.createRule(
    [word('all', 'both'), VERB_PHRASE],
    (head, phrase) => addPreverbalAdverb({ type: 'adverb', head }, phrase),
    1.5,
  ),

  FINITE_PREDICATE.createRule([VERB_PHRASE], (phrase) => (isFinite(phrase) ? phrase : undefined)),
  FINITE_PREDICATE.createRule(
    [VERB_PHRASE, VERB_CONJUNCTION, VERB_PHRASE],
    (first, conjunction, second) =>
      isFinite(first)
        ? coordinateClauses(first, conjunction, shareAuxiliaries(first, second))
        : undefined,
    (first, _, second) => (first.tense === shareAuxiliaries(first, second)?.tense ? 0.7 : 1.8),
  ),
  FINITE_PREDICATE.createRule(
    [word('neither'), VERB_PHRASE, word('nor'), VERB_PHRASE],
    (_, first, __, second) =>
      coordinateClauses({ ...first, isNegative: true }, 'and', { ...second, isNegative: true }),
    -1,
  ),
  FINITE_PREDICATE.createRule(
    [VERB_PHRASE, COMMA, FINITE_PREDICATE],
    (first, comma, rest) =>
      isFinite(first) && rest.type === 'clauseCoordination'
        ? coordinateClauses(first, comma, rest)
        : undefined,
    1.5,
  ),

  INFINITIVE.createRule([NOT, word('to'), VERB_PHRASE], (not, _, phrase) =>
    convertToNonFinite(
      { ...phrase, isNegative: phrase.isNegative || not !== undefined },
      'base',
      'infinitive',
    ),
  ),
  INFINITIVE.createRule(
    [word('to'), VERB_PHRASE, word('and', 'or'), optional(word('to')), VERB_PHRASE],
    (_, first, conjunction, __, second) => {
      const firstClause = convertToNonFinite(first, 'base', 'infinitive');
      return (
        firstClause &&
        coordinateClauses(
          firstClause,
          conjunction,
          convertToNonFinite(second, 'base', 'infinitive'),
        )
      );
    },
    0.6,
  ),
  GERUND.createRule([NOT, VERB_PHRASE], (not, phrase) =>
    convertToNonFinite(
      { ...phrase, isNegative: phrase.isNegative || not !== undefined },
      'presentParticiple',
      'gerund',
    ),
  ),
  PARTICIPLE_CLAUSE.createRule([GERUND], (clause) => ({ ...clause, nonFiniteForm: 'participle' })),
  PARTICIPLE_CLAUSE.createRule(
    [VERB_PHRASE],
    (phrase) =>
      phrase.verb === 'be' || phrase.verb === 'have' || phrase.isPerfect || phrase.isPassive
        ? undefined
        : convertToNonFinite({ ...phrase, isPassive: true }, 'pastParticiple', 'participle'),
    (phrase) =>
      (phrase.object && !NAMING_VERBS.has(phrase.verb) ? 4 : 0) +
      (acceptsObject(phrase.verb) ? 0 : 2) +
      (phrase.complement ? 2 : 0),
  ),
];
