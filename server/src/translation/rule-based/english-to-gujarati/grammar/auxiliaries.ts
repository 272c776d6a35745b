import type { VerbFeatures } from '../../clause';
import type { VerbForm } from '../analysis/token';
import { getHead } from '../sentence-tree';
import type { VerbPhrase } from './symbols';
import { verbWord } from './terminals';

interface Auxiliary {
  /** Each spelling, with the forms that it is. */
  forms: Record<string, VerbForm[]>;
  /** The form of the verb that follows. */
  governs: VerbForm;
  features: Partial<VerbFeatures>;
  cost?: number;
}

// prettier-ignore
export const BE_FORMS: Record<string, VerbForm[]> = {
  am: ['present'], are: ['present'], is: ['thirdPerson'], "'s": ['thirdPerson'], was: ['past'],
  were: ['past'], be: ['base'], been: ['pastParticiple'], being: ['presentParticiple'],
};

// prettier-ignore
export const HAVE_FORMS: Record<string, VerbForm[]> = {
  have: ['base', 'present'], has: ['thirdPerson'], had: ['past', 'pastParticiple'],
  having: ['presentParticiple'],
};

export const DO_FORMS: Record<string, VerbForm[]> = {
  do: ['present'],
  does: ['thirdPerson'],
  did: ['past'],
};

function describeModal(spellings: string[], features: Partial<VerbFeatures>): Auxiliary {
  const forms: VerbForm[] = features.tense === 'past' ? ['past'] : ['present', 'thirdPerson'];
  return {
    forms: Object.fromEntries(spellings.map((text) => [text, forms])),
    governs: 'base',
    features,
  };
}

const AUXILIARIES: Auxiliary[] = [
  { forms: BE_FORMS, governs: 'presentParticiple', features: { isProgressive: true } },
  { forms: BE_FORMS, governs: 'pastParticiple', features: { isPassive: true }, cost: 0.4 },
  {
    forms: { get: ['base', 'present'], gets: ['thirdPerson'], got: ['past'] },
    governs: 'pastParticiple',
    features: { isPassive: true },
    cost: 1,
  },
  {
    forms: { ...HAVE_FORMS, "'s": ['thirdPerson'], "'d": ['past'] },
    governs: 'pastParticiple',
    features: { isPerfect: true },
  },
  { forms: DO_FORMS, governs: 'base', features: {} },
  describeModal(['will', 'shall'], { tense: 'future' }),
  describeModal(['can'], { modality: 'ability' }),
  describeModal(['could'], { modality: 'ability', tense: 'past' }),
  describeModal(['may'], { modality: 'permission' }),
  describeModal(['might'], { modality: 'possibility' }),
  describeModal(['should', 'ought to', 'must', 'had better'], { modality: 'advice' }),
  describeModal(['would', "'d"], { modality: 'conditional' }),
  describeModal(['would rather', "'d rather"], { modality: 'desire' }),
  describeModal(['need'], { modality: 'need' }),
  describeModal(['used to'], { modality: 'habit', tense: 'past' }),
];

export const AUXILIARY = verbWord(
  ...new Set(AUXILIARIES.flatMap(({ forms }) => Object.keys(forms))),
);

function findAuxiliary(spelling: string, phrase: VerbPhrase): Auxiliary | undefined {
  return AUXILIARIES.find(
    ({ forms, governs }) => spelling in forms && phrase.verbForms.includes(governs),
  );
}

/** "Must have gone" and "must be tired" are inferences, not obligations. */
function isInference({ isPerfect, isProgressive, verb, predicate }: VerbPhrase): boolean {
  return (
    isPerfect ||
    isProgressive ||
    (verb === 'be' &&
      /^(tired|hungry|thirsty|busy|wrong|ill|sick|asleep|happy|new|true|expensive)$/.test(
        getHead(predicate),
      ))
  );
}

/** Returns undefined if the auxiliary does not govern the form that `phrase` starts with. */
export function applyAuxiliary(
  spelling: string,
  isNegative: boolean,
  phrase: VerbPhrase,
): VerbPhrase | undefined {
  const auxiliary = findAuxiliary(spelling, phrase);
  if (!auxiliary || (spelling === 'need' && !isNegative)) return undefined;
  if (auxiliary.features.isPassive && (phrase.verb === 'be' || phrase.isPassive)) return undefined;
  const verbForms = auxiliary.forms[spelling] ?? [];
  return {
    ...phrase,
    tense: verbForms.includes('past') ? 'past' : 'present',
    ...auxiliary.features,

    ...(spelling === 'must' &&
      isInference(phrase) && {
        modality: phrase.isPerfect ? 'possibility' : undefined,
        tense: 'future',
      }),
    verbForms,
    isNegative: isNegative || phrase.isNegative,
  };
}

export function getAuxiliaryCost(spelling: string, phrase: VerbPhrase): number {
  const auxiliary = findAuxiliary(spelling, phrase);
  const isPassiveWithObject = auxiliary?.features.isPassive && phrase.object;
  return (auxiliary?.cost ?? 0) + (isPassiveWithObject ? 1.5 : 0);
}
