import type { Phrase, VerbGroup } from '../tree';

/** A clause in English terms. */
export interface Roles {
  verb: string;
  features: VerbGroup;
  subject?: Phrase;
  object?: Phrase;
  indirectObject?: Phrase;
  /** What a copula says of the subject, or another verb of the object. */
  predicate?: Phrase;
  /** In source order. */
  adjuncts: Phrase[];
  isExistential?: boolean;
  /** The verb form that follows the object: "washed" in "get it washed", "go" in "let him go". */
  resultVerb?: string;
  /** The verb or a role is a default, not a match. */
  isUncertain?: boolean;
}

/** What the neighbours of a clause tell about its roles. */
export interface ClauseSetting {
  /** A clause with કે follows, and is the object. */
  hasComplement?: boolean;
  /** An earlier clause supplies the subject. */
  canOmitSubject?: boolean;
  /** The clause modifies a noun, which can be its object. */
  isModifier?: boolean;
}

/** Returns new roles where the rule applies. `lemma` is the Gujarati verb. */
export type Rule = (roles: Roles, lemma: string) => Roles | undefined;
