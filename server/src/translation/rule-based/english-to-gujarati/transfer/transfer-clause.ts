import type { Clause } from '../../clause';
import { ARGUMENT_CONSTRUCTIONS } from './argument-constructions';
import type { ClausePlan, DraftPlan } from './clause-plan';
import { COPULA_CONSTRUCTIONS } from './copula-constructions';
import { MODAL_CONSTRUCTIONS } from './modal-constructions';
import { VERB_CONSTRUCTIONS } from './verb-constructions';
import { translateVerb } from './verbs';

/** These apply to the English verb, each to the result of those before it. */
const CONSTRUCTIONS = [...MODAL_CONSTRUCTIONS, ...ARGUMENT_CONSTRUCTIONS, ...COPULA_CONSTRUCTIONS];

export function transferClause(clause: Clause): ClausePlan {
  const draft = CONSTRUCTIONS.reduce<DraftPlan>(
    (plan, { rewrite }) => rewrite(plan) ?? plan,
    clause,
  );
  const plan = { ...draft, gujaratiVerb: draft.gujaratiVerb ?? translateVerb(draft) };
  return VERB_CONSTRUCTIONS.reduce((result, { rewrite }) => rewrite(result) ?? result, plan);
}
