import type { Phrase } from '../tree';

export type Role =
  'subject' | 'object' | 'predicate' | 'existential' | 'oblique' | 'possessor' | 'fragment';

/** What the generator has learnt so far in one sentence. */
export interface Discourse {
  isApproximate: boolean;
  /** The sentence is long, so an unnamed subject or possessor is hardly the speaker or a person. */
  isNarrative?: boolean;
  /** The pronoun that stands for the latest subject. */
  subjectPronoun?: string;
  /** The pronoun that stands for the latest person in the third person singular. */
  personPronoun?: string;
}

export interface Context {
  discourse: Discourse;
  /** The English verb of the clause. */
  verb?: string;
  /** The clause is negative, a question or a condition, so "some" becomes "any". */
  isNonAssertive?: boolean;
  /** The English noun or adjective that a prepositional phrase completes. */
  governor?: string;
  isPerfect?: boolean;
  isPast?: boolean;
  /** The English for તે in this position. */
  thirdPersonPronoun?: string;
  /** Phrases contain clauses. Passing the function avoids an import cycle. */
  renderEmbeddedClause: (clause: Phrase, context: Context, isModifier: boolean) => string;
}
