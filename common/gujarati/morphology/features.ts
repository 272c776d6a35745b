import type { Gender } from '@/common/lexicon/lexicon-entry';

export type Person = 1 | 2 | 3;

/** The features that a modifier or a participle copies from its noun. */
export interface Agreement {
  gender: Gender;
  isPlural: boolean;
}

/** The features that a verb copies from its subject, or from its object in an ergative clause. */
export interface VerbAgreement extends Agreement {
  person: Person;
}

/** `oblique` precedes a postposition. `locative` is the form in -ે: ઘરે, બીજે દિવસે. */
export type NominalCase = 'direct' | 'oblique' | 'locative';

/** The agreement of a verb that has nothing to agree with. */
export const DEFAULT_AGREEMENT: VerbAgreement = { gender: 'neuter', isPlural: false, person: 3 };

export const GENDERS: Gender[] = ['masculine', 'feminine', 'neuter'];

export const AGREEMENTS: Agreement[] = [false, true].flatMap((isPlural) =>
  GENDERS.map((gender) => ({ gender, isPlural })),
);

export const VERB_AGREEMENTS: VerbAgreement[] = ([3, 2, 1] as const).flatMap((person) =>
  AGREEMENTS.map((agreement) => ({ ...agreement, person })),
);
