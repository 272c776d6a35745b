import type {
  Adjunct,
  Clause,
  Nominal,
  NounPhrase,
  Phrase,
  PrepositionalPhrase,
  Sentence,
} from '../clause';

export function getFirstClause(sentence: Sentence): Clause {
  return sentence.type === 'clause' ? sentence : getFirstClause(sentence.first);
}

export function updateFirstClause(
  sentence: Sentence,
  update: (clause: Clause) => Clause,
): Sentence {
  if (sentence.type === 'clause') return update(sentence);
  return { ...sentence, first: updateFirstClause(sentence.first, update) };
}

export function updateAllClauses(sentence: Sentence, update: (clause: Clause) => Clause): Sentence {
  if (sentence.type === 'clause') return update(sentence);
  const { first, second } = sentence;
  return {
    ...sentence,
    first: updateAllClauses(first, update),
    second: updateAllClauses(second, update),
  };
}

export function addLeadingAdjunct(
  sentence: Sentence,
  adjunct: Adjunct & { isDetached?: boolean },
): Sentence {
  return updateFirstClause(sentence, (clause) => ({
    ...clause,
    leadingAdjuncts: [adjunct, ...(clause.leadingAdjuncts ?? [])],
  }));
}

export function addAdjunct<Value extends Clause>(clause: Value, adjunct: Adjunct): Value {
  return { ...clause, adjuncts: [...clause.adjuncts, adjunct] };
}

export function createPronoun(head: string): NounPhrase {
  return { type: 'noun', category: 'pronoun', head };
}

export function createLiteral(head: string): NounPhrase {
  return { type: 'noun', category: 'literal', head };
}

/** Returns the head of a noun, adjective or adverb phrase in lower case, or '' for other phrases. */
export function getHead(phrase: Phrase | undefined): string {
  return phrase && 'head' in phrase ? phrase.head.toLowerCase() : '';
}

export function isPronoun(nominal: Nominal | undefined): boolean {
  return nominal?.type === 'noun' && nominal.category === 'pronoun';
}

export function createPrepositionalPhrase(
  preposition: string,
  object: Nominal,
): PrepositionalPhrase {
  return { type: 'preposition', preposition, object };
}

/** Returns the first adjunct of `clause` that has `preposition`. */
export function findPhrase(
  { adjuncts }: Clause,
  preposition: string,
): PrepositionalPhrase | undefined {
  return adjuncts.find(
    (adjunct): adjunct is PrepositionalPhrase =>
      adjunct.type === 'preposition' && adjunct.preposition === preposition,
  );
}
