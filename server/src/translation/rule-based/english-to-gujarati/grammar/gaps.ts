/** A gap is the role in a clause that a question word or a relative pronoun has left empty. */
import type { Adjunct, Clause, Nominal, Sentence } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { getFirstClause, updateFirstClause } from '../sentence-tree';
import { ADDRESSING_VERBS, DITRANSITIVE_VERBS, NAMING_VERBS } from '../tables/verb-frames';

export function isStranded(adjunct: Adjunct): boolean {
  return adjunct.type === 'preposition' && !adjunct.object;
}

/** Returns whether the verb has a meaning that takes an object. An unknown verb is assumed to. */
export function acceptsObject(verb: string): boolean {
  const meanings = findEntry(verb, 'verb')?.meanings;
  return (
    meanings?.some(
      (meaning) => meaning.transitivity !== 'intransitive' || meaning.objectPostposition,
    ) ?? true
  );
}

function getNonFiniteComplement({ complement }: Clause): Clause | undefined {
  return complement?.type === 'clause' && complement.nonFiniteForm ? complement : undefined;
}

function lacksObject(clause: Clause): boolean {
  if (clause.predicate || clause.complement) return false;
  if (clause.isExistential) return !clause.subject;
  if (clause.isPassive) return NAMING_VERBS.has(clause.verb);
  if (!clause.object) return true;
  const takesTwoObjects = DITRANSITIVE_VERBS.has(clause.verb) || clause.verb === 'call';
  const { object } = clause;
  return (
    takesTwoObjects &&
    !clause.indirectObject &&
    object.type === 'noun' &&
    object.category === 'pronoun'
  );
}

export function hasGap(sentence: Sentence): boolean {
  if (sentence.type === 'clauseCoordination') return hasGap(sentence.first);
  if (sentence.adjuncts.some(isStranded)) return true;
  const complement = getNonFiniteComplement(sentence);
  return complement ? hasGap(complement) : lacksObject(sentence);
}

/** Returns the cost of `filler` as the missing object: an intransitive verb has no use for one. */
export function getGapCost(sentence: Sentence): number {
  if (sentence.type === 'clauseCoordination') return getGapCost(sentence.first);
  if (sentence.adjuncts.some(isStranded)) return -STRANDING_COST;
  const complement = getNonFiniteComplement(sentence);
  if (complement) return getGapCost(complement);
  if (sentence.object)
    return ADDRESSING_VERBS.has(sentence.verb) || sentence.verb === 'give' ? 0 : 1.5;
  // In "what is the rate on the loan", the last phrase belongs to the subject.
  if (sentence.isExistential) return 0;
  if (sentence.verb === 'be')
    return 0.6 * sentence.adjuncts.filter(({ type }) => type === 'preposition').length;
  return acceptsObject(sentence.verb) ? 0 : 3;
}

/** The cost of a preposition without an object, which is refunded when the gap is filled. */
export const STRANDING_COST = 4;

function fillClauseGap(clause: Clause, filler: Nominal): Clause {
  if (clause.adjuncts.some(isStranded)) {
    const adjuncts = clause.adjuncts.map((adjunct) =>
      isStranded(adjunct) ? { ...adjunct, object: filler } : adjunct,
    );
    return { ...clause, adjuncts };
  }
  const complement = getNonFiniteComplement(clause);
  if (complement) return { ...clause, complement: fillClauseGap(complement, filler) };
  if (clause.isExistential) return { ...clause, subject: filler };
  const isPredicate =
    clause.verb === 'be' ||
    (NAMING_VERBS.has(clause.verb) &&
      clause.verb !== 'make' &&
      (clause.isPassive || clause.object));
  return isPredicate
    ? { ...clause, predicate: filler }
    : { ...clause, object: filler, indirectObject: clause.object ?? clause.indirectObject };
}

/** Returns undefined if `sentence` has no gap. */
export function fillGap(sentence: Sentence, filler: Nominal): Sentence | undefined {
  return hasGap(sentence)
    ? updateFirstClause(sentence, (clause) => fillClauseGap(clause, filler))
    : undefined;
}

/** Returns the cost of a gap that nothing fills: "be" without a predicate, "need" without an object. */
export function getIncompletenessCost(sentence: Sentence): number {
  const clause = getFirstClause(sentence);
  if (clause.isPassive || clause.isExistential || clause.object || !lacksObject(clause)) return 0;
  if (clause.verb === 'be') return clause.adjuncts.length === 0 ? 3 : 0;
  const meanings = findEntry(clause.verb, 'verb')?.meanings ?? [];
  return meanings.every(
    ({ text, transitivity }) => transitivity === 'transitive' && !text.includes(' '),
  )
    ? 0.8
    : 0;
}
