import { attachSuffix, endsInConsonant } from './attach-suffix';
import { DEFAULT_AGREEMENT, type NominalCase, type VerbAgreement } from './features';
import { IRREGULAR_VERBS, type IrregularVerb } from './irregular-verbs';
import { getAgreementEnding } from './nominal-inflection';
import {
  IMPERATIVE_SUFFIXES,
  INVARIANT_SUFFIXES,
  PARTICIPLE_SUFFIXES,
  PERSONAL_SUFFIXES,
  PRESENT_COPULA_FORMS,
  type ParticipleForm,
  type VerbForm,
} from './verb-suffixes';

export const INFINITIVE_ENDING = 'વું';

/** Returns the stem of an infinitive in any agreement form: કરવું, કરવી → કર. */
export function getVerbStem(infinitive: string): string {
  return infinitive.replace(/વ(ું|ો|ી|ાં|ા)$/, '');
}

function getPersonColumn({ person, isPlural }: VerbAgreement): number {
  return person - 1 + (isPlural ? 3 : 0);
}

/** Attaches a verb suffix. After ા, ે is written ય (ખાય); after any vowel, ેલ is written યેલ. */
export function attachVerbSuffix(stem: string, suffix: string): string {
  if (suffix === 'ે' && stem.endsWith('ા')) return `${stem}ય`;
  if (suffix.startsWith('ેલ') && !endsInConsonant(stem)) return `${stem}ય${suffix}`;
  return attachSuffix(stem, suffix);
}

/** Returns the suffix of `form` in the regular conjugation, as written after a consonant. */
export function getRegularSuffix(
  form: VerbForm,
  agreement: VerbAgreement,
  nominalCase: NominalCase = 'direct',
): string {
  if (form === 'present' || form === 'future') {
    return PERSONAL_SUFFIXES[form][getPersonColumn(agreement)] ?? '';
  }
  if (form === 'imperative' || form === 'futureImperative') {
    return IMPERATIVE_SUFFIXES[form][agreement.isPlural ? 1 : 0] ?? '';
  }
  if (form === 'perfective' && agreement.gender === 'feminine') return 'ી';
  if (form in PARTICIPLE_SUFFIXES) {
    return PARTICIPLE_SUFFIXES[form as ParticipleForm] + getAgreementEnding(agreement, nominalCase);
  }
  return INVARIANT_SUFFIXES[form as keyof typeof INVARIANT_SUFFIXES];
}

function findIrregularForm(
  verb: IrregularVerb,
  form: VerbForm,
  agreement: VerbAgreement,
  nominalCase: NominalCase,
): string | undefined {
  const ending = getAgreementEnding(agreement, nominalCase);
  switch (form) {
    case 'present':
    case 'future':
      return verb[form]?.[getPersonColumn(agreement)];
    case 'imperative':
      return verb.imperative?.[agreement.isPlural ? 1 : 0];
    case 'perfective':
      if (agreement.gender === 'feminine') return verb.feminine;
      return verb.perfectiveStem && verb.perfectiveStem + ending;
    case 'resultative':
      return verb.resultativeStem && verb.resultativeStem + ending;
    case 'shortResultative':
      return verb.resultativeStem;
    default:
      return undefined;
  }
}

/** Inflects a one-word verb: (જવું, perfective, feminine) → ગઈ. */
export function inflectVerb(
  infinitive: string,
  form: VerbForm,
  agreement: VerbAgreement = DEFAULT_AGREEMENT,
  nominalCase: NominalCase = 'direct',
): string {
  const stem = getVerbStem(infinitive);
  const verb = IRREGULAR_VERBS.get(stem + INFINITIVE_ENDING) ?? {};
  const irregularForm = findIrregularForm(verb, form, agreement, nominalCase);
  if (irregularForm !== undefined) return irregularForm;
  const suffix = getRegularSuffix(form, agreement, nominalCase);
  if (verb.connective && suffix.startsWith('ી')) return verb.connective + suffix.slice(1);
  return attachVerbSuffix(stem, suffix);
}

/** Returns છું, છે, છીએ or છો. The past copula હતું is the perfective of હોવું. */
export function inflectPresentCopula(agreement: VerbAgreement): string {
  return PRESENT_COPULA_FORMS[getPersonColumn(agreement)] ?? 'છે';
}
