import type { Sentence } from '../../clause';
import { optional, sequence } from '../../parsing/combinators';
import { addLeadingAdjunct, createPronoun, getFirstClause, isPronoun } from '../sentence-tree';
import { RELATIVE_PRONOUN } from '../tables/pronouns';
import { addSubject } from './clause-rules';
import { fillGap, getGapCost } from './gaps';
import {
  FINITE_PREDICATE,
  NOMINAL,
  NOUN_GROUP,
  PARTICIPLE_CLAUSE,
  RELATIVE_CLAUSE,
  STATEMENT,
  type EnglishParser,
  type Rule,
} from './symbols';
import { COMMA, reading, word } from './terminals';

const RELATIVE = createPronoun(RELATIVE_PRONOUN);
const OPTIONAL_COMMA = optional(COMMA);

function addRelativeAdverb(adverb: string, clause: Sentence): Sentence {
  return addLeadingAdjunct(clause, { type: 'adverb', head: `relative ${adverb}` });
}

/** A relative clause between optional commas. A comma makes it non-restrictive. */
function defineRelative(parser: EnglishParser<Sentence>): Rule {
  return RELATIVE_CLAUSE.createRule(
    [OPTIONAL_COMMA, parser, OPTIONAL_COMMA],
    (comma, clause, closingComma) =>
      closingComma && !comma
        ? undefined
        : { type: 'relative', clause, isNonRestrictive: comma !== undefined },
    0.3,
  );
}

export const RELATIVE_RULES: Rule[] = [
  defineRelative(
    sequence([word('who', 'which', 'that'), FINITE_PREDICATE], (_, predicate) =>
      addSubject(RELATIVE, predicate),
    ),
  ),
  defineRelative(
    sequence(
      [word('who', 'whom', 'which', 'that'), STATEMENT],
      (_, clause) => fillGap(clause, RELATIVE),
      (_, clause) => getGapCost(clause) + 0.2,
    ),
  ),
  defineRelative(
    sequence([reading('preposition'), word('which', 'whom'), STATEMENT], ({ lemma }, _, clause) =>
      addLeadingAdjunct(clause, { type: 'preposition', preposition: lemma, object: RELATIVE }),
    ),
  ),
  defineRelative(
    sequence([word('where', 'when', 'why'), STATEMENT], addRelativeAdverb, (adverb) =>
      adverb === 'where' ? 0.3 : 2,
    ),
  ),
  defineRelative(
    sequence([word('whose'), NOUN_GROUP, FINITE_PREDICATE], (_, group, predicate) =>
      addSubject({ ...group, determiner: 'relative whose' }, predicate),
    ),
  ),
  defineRelative(
    sequence(
      [PARTICIPLE_CLAUSE],
      (clause) => clause,
      (clause) => (clause.adjuncts.length > 0 || clause.object || clause.predicate ? 1.2 : 3),
    ),
  ),
  // "the book you gave me"
  RELATIVE_CLAUSE.createRule(
    [STATEMENT],
    (statement) => {
      const clause = fillGap(statement, RELATIVE);
      return clause && { type: 'relative', clause };
    },
    (statement) =>
      getGapCost(statement) +
      (isPronoun(getFirstClause(statement).subject) ? 1.5 : 3.5) +
      (getFirstClause(statement).verb === 'be' ? 3 : 0),
  ),
  // "whoever comes first"
  NOMINAL.createRule([word('whoever'), FINITE_PREDICATE], (_, predicate) => ({
    ...createPronoun('he'),
    postmodifiers: [{ type: 'relative', clause: addSubject(RELATIVE, predicate) }],
  })),
  // "what he said"
  NOMINAL.createRule(
    [word('what', 'whatever'), STATEMENT],
    (_, statement) => {
      const clause = fillGap(statement, RELATIVE);
      return clause && { ...createPronoun('that'), postmodifiers: [{ type: 'relative', clause }] };
    },
    (_, statement) => getGapCost(statement) + 1.5,
  ),
];
