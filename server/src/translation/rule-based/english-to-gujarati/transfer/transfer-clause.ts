import type { Clause } from '../../clause';
import { ARGUMENT_CONSTRUCTIONS } from './argument-constructions';
import type { ClausePlan, DraftPlan } from './clause-plan';
import { COMPLEMENT_CONSTRUCTIONS } from './complement-constructions';
import { COPULA_CONSTRUCTIONS } from './copula-constructions';
import { MODAL_CONSTRUCTIONS } from './modal-constructions';
import { POSSESSION_CONSTRUCTIONS } from './possession-constructions';
import { VERB_CONSTRUCTIONS } from './verb-constructions';
import { translateVerb } from './verbs';

/** These apply to the English verb, each to the result of those before it. */
export const CONSTRUCTIONS = [
  ...MODAL_CONSTRUCTIONS,
  ...COMPLEMENT_CONSTRUCTIONS,
  ...ARGUMENT_CONSTRUCTIONS,
  ...COPULA_CONSTRUCTIONS,
  ...POSSESSION_CONSTRUCTIONS,
];

export function transferClause(clause: Clause): ClausePlan {
  const draft = CONSTRUCTIONS.reduce<DraftPlan>(
    (plan, { rewrite }) => rewrite(plan) ?? plan,
    clause,
  );
  const plan = { ...draft, gujaratiVerb: draft.gujaratiVerb ?? translateVerb(draft) };
  return VERB_CONSTRUCTIONS.reduce((result, { rewrite }) => rewrite(result) ?? result, plan);
}
