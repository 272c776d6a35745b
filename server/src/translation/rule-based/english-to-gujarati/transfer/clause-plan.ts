import type { Clause } from '../../clause';
import type { GujaratiVerb } from './verbs';

/** A clause in which English constructions have been replaced by Gujarati ones. */
export interface ClausePlan extends Clause {
  gujaratiVerb: GujaratiVerb;
}

/** A clause during transfer. A construction sets `gujaratiVerb` if it determines the verb. */
export type DraftPlan = Clause & Partial<ClausePlan>;

export interface Construction {
  /** An English example and its translation. */
  example: string;
  /** Returns undefined if the clause is not an instance of the construction. */
  rewrite: (clause: DraftPlan) => DraftPlan | undefined;
}
