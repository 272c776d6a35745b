import type { Clause } from '../../clause';
import type { GujaratiVerb } from './verbs';

/** A clause in which English constructions have been replaced by Gujarati ones. */
export interface ClausePlan extends Clause {
  gujaratiVerb: GujaratiVerb;
  /** Only the noun of the conjunct verb is written. */
  isVerbless?: boolean;
  /** The action starts (વધવા લાગ્યું) or goes on (વધતું રહ્યું). */
  phase?: 'inceptive' | 'continuative';
  /** The state that an action has left: લખેલું છે. */
  isResultative?: boolean;
}

/** A clause during transfer. A construction sets `gujaratiVerb` if it determines the verb. */
export type DraftPlan = Clause & Partial<ClausePlan>;

export interface Construction<Plan = DraftPlan> {
  /** An English sentence, an arrow and its translation. A test runs each example. */
  example: string;
  /** Returns undefined if the clause is not an instance of the construction. */
  rewrite: (clause: Plan) => Plan | undefined;
}
