import type { Agreement } from '@/common/gujarati/morphology/features';
import type { Nominal, NounPhrase, Sentence } from '../../clause';
import { COORDINATORS, FORMAL_COORDINATORS } from '../tables/conjunctions';

/** The form of a verb that is not finite. Any other string is a postposition after -વા. */
export type NonFiniteEnding =
  'direct' | 'bare' | 'while' | 'conjunctive' | 'attributive' | (string & {});

export interface ClauseOptions {
  /** The subject that the clause shares with another and does not repeat. */
  impliedSubject?: Nominal;
  ending?: NonFiniteEnding;
  /** What an attributive participle agrees with. */
  headAgreement?: Agreement & { isOblique: boolean };
  /** The clause continues a coordination of clauses in the same mood. */
  isContinuation?: boolean;
  /** The subject is that of the main clause, and is not repeated. */
  omitsSubject?: boolean;
  isSubjunctive?: boolean;
  isCounterfactual?: boolean;
  /** The clause is reported, so that a yes-no question ends in કે નહીં. */
  isEmbedded?: boolean;
}

/** What the phrases of one clause tell that clause. */
export interface ClauseScope {
  /** A negative word such as "nothing" or "never" requires a negated verb. */
  isNegated: boolean;
  /** Relative clauses, which follow the verb. */
  trailingClauses: string[];
}

/** Phrases and clauses contain each other, so their generators call each other through this. */
export interface GenerationContext {
  generateSentence: (
    sentence: Sentence,
    context: GenerationContext,
    options?: ClauseOptions,
  ) => string;
  generateNominal: (nominal: Nominal, postposition: string, context: GenerationContext) => string;
  /** Translates the text inside brackets. */
  translateText: (text: string) => string;
  markApproximate: () => void;
  /** Written prose, which narrates in the remote past (કહ્યું હતું) and prefers પરંતુ to પણ. */
  isFormal: boolean;
  scope: ClauseScope;
  /** Inside a relative clause, what the relative pronoun stands for. */
  antecedent?: { phrase: NounPhrase; isRepeated: boolean };
  /** A relative clause cannot follow the verb, because its noun is the subject. */
  isInSubject?: boolean;
}

export function createScope(): ClauseScope {
  return { isNegated: false, trailingClauses: [] };
}

export function joinWords(...words: (string | false | undefined)[]): string {
  return words
    .filter(Boolean)
    .join(' ')
    .replace(/ +([,;:])/g, '$1');
}

export function quote(text: string, quotationMark: string | undefined): string {
  return quotationMark ? `${quotationMark}${text}${quotationMark}` : text;
}

export function translateConjunction(conjunction: string, { isFormal }: GenerationContext): string {
  return (
    (isFormal ? FORMAL_COORDINATORS.get(conjunction) : undefined) ??
    COORDINATORS.get(conjunction) ??
    conjunction
  );
}
