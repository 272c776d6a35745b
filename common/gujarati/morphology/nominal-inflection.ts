import type { Gender } from '@/common/lexicon/lexicon-entry';
import { attachSuffix, detachSuffix } from './attach-suffix';
import type { Agreement, NominalCase } from './features';

/** The endings of variable modifiers, participles and nouns in -ો or -ું, as [singular, plural]. */
const AGREEMENT_ENDINGS: Record<Gender, Record<NominalCase, [string, string]>> = {
  masculine: { direct: ['ો', 'ા'], oblique: ['ા', 'ા'], locative: ['ે', 'ા'] },
  feminine: { direct: ['ી', 'ી'], oblique: ['ી', 'ી'], locative: ['ી', 'ી'] },
  neuter: { direct: ['ું', 'ાં'], oblique: ['ા', 'ાં'], locative: ['ે', 'ાં'] },
};

/** Loanwords in -ો that keep their ending in the oblique case. */
const INVARIANT_NOUN_PATTERN =
  /(^| )(રેડિયો|વીડિયો|વિડિયો|સ્ટુડિયો|ઑડિયો|પોલિયો|કિલો|મેટ્રો|ઝીરો|લોગો|પિયાનો|કસીનો|કાર્ગો|યુરો|ટેમ્પો|ડેપો|શો)$/;

export const PLURAL_SUFFIX = 'ો';

export function getAgreementEnding(
  { gender, isPlural }: Agreement,
  nominalCase: NominalCase = 'direct',
): string {
  return AGREEMENT_ENDINGS[gender][nominalCase][isPlural ? 1 : 0];
}

/** Inflects a variable modifier that is cited in the neuter singular: સારું → સારી. */
export function inflectModifier(
  citationForm: string,
  agreement: Agreement,
  nominalCase: NominalCase = 'direct',
): string {
  const stem = detachSuffix(citationForm, 'ું');
  if (stem === undefined) return citationForm;
  // A perfective used as a modifier drops its ય in the feminine: અજાણ્યું → અજાણી.
  if (agreement.gender === 'feminine' && stem.endsWith('્ય')) return `${stem.slice(0, -2)}ી`;
  return attachSuffix(stem, getAgreementEnding(agreement, nominalCase));
}

/** Returns the stem of a noun whose ending marks its gender: છોકરો → છોકર. */
function getVariableNounStem(noun: string, gender: Gender): string | undefined {
  if (gender === 'feminine') return undefined;
  if (gender === 'neuter') return detachSuffix(noun, 'ું');
  return INVARIANT_NOUN_PATTERN.test(noun) ? undefined : detachSuffix(noun, 'ો');
}

export interface NounInflection extends Agreement {
  nominalCase?: NominalCase;
  /** Omits the plural suffix -ો, as is usual after a numeral: બે દિવસ. */
  omitsPluralSuffix?: boolean;
}

/** Inflects a noun that is cited in the singular. `locative` also gives the ergative: રામે. */
export function inflectNoun(noun: string, inflection: NounInflection): string {
  const { gender, isPlural, nominalCase = 'direct', omitsPluralSuffix = false } = inflection;
  const stem = getVariableNounStem(noun, gender);
  const endingCase = nominalCase === 'locative' ? 'oblique' : nominalCase;
  let form = noun;
  if (stem !== undefined) {
    form = attachSuffix(stem, getAgreementEnding(inflection, endingCase));
    if (isPlural && gender === 'masculine' && !omitsPluralSuffix) form += 'ઓ';
  } else if (isPlural && !omitsPluralSuffix && detachSuffix(noun, 'ો') === undefined) {
    form = attachSuffix(noun, PLURAL_SUFFIX);
  }
  return nominalCase === 'locative' ? attachSuffix(form, 'ે') : form;
}
