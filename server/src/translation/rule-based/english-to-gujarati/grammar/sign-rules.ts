/** The clauses without a finite verb that signs, menus and short messages use. */
import type { Adjunct, Clause, Nominal } from '../../clause';
import { defineRule, optional, sequence } from '../../parsing/combinators';
import type { Token } from '../analysis/token';
import {
  ADJECTIVE_PHRASE,
  GERUND,
  NOMINAL,
  NOUN_GROUP,
  PARTICIPLE_CLAUSE,
  PREPOSITIONAL_PHRASE,
  TIME_ADVERBIAL,
  VERBLESS_CLAUSE,
  type Rule,
} from './symbols';
import { word } from './terminals';
import { createVerbPhrase } from './verb-rules';

const PLACE_OR_TIME = defineRule<Token, Adjunct>(() => [
  sequence([word('ahead', 'here', 'inside', 'outside', 'upstairs')], (head): Adjunct => ({
    type: 'adverb',
    head,
  })),
  sequence([PREPOSITIONAL_PHRASE], (phrase): Adjunct => phrase, 0.3),
  TIME_ADVERBIAL,
]);

function createCopulaClause(subject: Nominal, fields: Partial<Clause>): Clause {
  return { ...createVerbPhrase('be'), subject, ...fields };
}

function createProhibition(subject: Nominal, place?: Adjunct): Clause {
  const predicate = { type: 'adjective' as const, head: 'prohibited' };
  return createCopulaClause(subject, { predicate, leadingAdjuncts: place && [place] });
}

export const SIGN_RULES: Rule[] = [
  // "Narrow bridge ahead"
  VERBLESS_CLAUSE.createRule(
    [NOMINAL, word('ahead')],
    (subject, head) =>
      createCopulaClause(subject, { isExistential: true, adjuncts: [{ type: 'adverb', head }] }),
    -1,
  ),
  // "Rooms available"
  VERBLESS_CLAUSE.createRule(
    [NOMINAL, ADJECTIVE_PHRASE, optional(PLACE_OR_TIME)],
    (subject, predicate, place) =>
      createCopulaClause(subject, { predicate, adjuncts: place ? [place] : [] }),
    1.5,
  ),
  // "Shoes repaired here"
  VERBLESS_CLAUSE.createRule(
    [NOMINAL, PARTICIPLE_CLAUSE],
    (subject, clause) =>
      clause.isPassive && !clause.object
        ? { ...clause, subject, nonFiniteForm: undefined }
        : undefined,
    -0.5,
  ),
  // "No smoking", "No entry without permission"
  VERBLESS_CLAUSE.createRule([word('no'), GERUND], (_, clause) => createProhibition(clause), -0.5),
  VERBLESS_CLAUSE.createRule(
    [word('no'), NOUN_GROUP, optional(PLACE_OR_TIME), optional(word('allowed'))],
    (_, group, place, allowed) =>
      allowed || /^(entry|admission|photography)$|ing$/.test(group.head)
        ? createProhibition(group, place)
        : undefined,
    -1,
  ),
];
