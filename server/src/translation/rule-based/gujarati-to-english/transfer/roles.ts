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
  isCausative?: boolean;
  /** The verb or a role is a default, not a match. */
  isUncertain?: boolean;
}
