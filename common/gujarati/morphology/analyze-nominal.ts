import type { Gender } from '@/common/lexicon/lexicon-entry';
import { attachSuffix, detachSuffix, endsInConsonant } from './attach-suffix';
import { AGREEMENTS, type Agreement } from './features';
import { getAgreementEnding, PLURAL_SUFFIX } from './nominal-inflection';
import { CASE_SUFFIXES, ERGATIVE_SUFFIX, GENITIVE_SUFFIXES } from './postpositions';
import { inflectPronoun, PRONOUNS, type PronounParadigm } from './pronouns';

export interface NounReading {
  /** The direct singular. */
  noun: string;
  /** Set where the ending requires a gender. */
  gender?: Gender;
  /** Undefined where the form is both a plural and an oblique singular: છોકરા. */
  isPlural?: boolean;
  /** The form in -ે of a noun in -ો or -ું: રસ્તે. */
  isLocative?: boolean;
}

export interface ModifierReading {
  /** The neuter singular. */
  modifier: string;
  /** Every agreement that has this ending, in any case. */
  agreements: Agreement[];
}

export interface PronounReading {
  pronoun: PronounParadigm;
  /** The postposition that the form contains: ને in મને, ની in મારી, ે in મેં. */
  postposition?: string;
  /** The form that is the subject of an obligation: મારે. */
  isObligative?: boolean;
}

/** The endings of variable nouns, each with the ending of the direct singular. */
const VARIABLE_NOUN_ENDINGS: [string, string, Omit<NounReading, 'noun'>][] = [
  ['ાઓ', 'ો', { gender: 'masculine', isPlural: true }],
  ['ાઓ', 'ું', { gender: 'neuter', isPlural: true }],
  ['ાંઓ', 'ું', { gender: 'neuter', isPlural: true }],
  ['ાં', 'ું', { gender: 'neuter', isPlural: true }],
  ['ા', 'ો', { gender: 'masculine' }],
  ['ા', 'ું', { gender: 'neuter' }],
  ['ે', 'ો', { gender: 'masculine', isPlural: false, isLocative: true }],
  ['ે', 'ું', { gender: 'neuter', isPlural: false, isLocative: true }],
];

const AGREEMENTS_BY_ENDING = ['ો', 'ી', 'ું', 'ા', 'ાં', 'ે'].map((ending) => ({
  ending,
  agreements: AGREEMENTS.filter((agreement) =>
    (['direct', 'oblique', 'locative'] as const).some(
      (nominalCase) => getAgreementEnding(agreement, nominalCase) === ending,
    ),
  ),
}));

/** Returns the nouns that `word` can be a form of, itself first. `word` has no postposition. */
export function analyzeNoun(word: string): NounReading[] {
  const readings: NounReading[] = [{ noun: word, isPlural: false }];
  const singular = detachSuffix(word, PLURAL_SUFFIX);
  if (singular !== undefined) readings.push({ noun: singular, isPlural: true });
  for (const [ending, citationEnding, features] of VARIABLE_NOUN_ENDINGS) {
    const stem = detachSuffix(word, ending);
    if (stem !== undefined)
      readings.push({ noun: attachSuffix(stem, citationEnding), ...features });
  }
  return readings;
}

/** Returns the variable modifier that `word` can be a form of: સારી → સારું. */
export function analyzeModifier(word: string): ModifierReading[] {
  return AGREEMENTS_BY_ENDING.flatMap(({ ending, agreements }) => {
    const stem = detachSuffix(word, ending);
    if (stem === undefined) return [];
    const stems = ending === 'ી' && endsInConsonant(stem) ? [stem, `${stem}્ય`] : [stem];
    return stems.map((value) => ({ modifier: attachSuffix(value, 'ું'), agreements }));
  });
}

function indexPronounForms(): Map<string, PronounReading[]> {
  const index = new Map<string, PronounReading[]>();
  const addReading = (word: string, reading: PronounReading): void => {
    index.set(word, [...(index.get(word) ?? []), reading]);
  };
  for (const pronoun of PRONOUNS.values()) {
    addReading(pronoun.direct, { pronoun });
    for (const postposition of CASE_SUFFIXES) {
      addReading(inflectPronoun(pronoun, postposition), { pronoun, postposition });
    }
    addReading(pronoun.obligative, { pronoun, isObligative: true });
    // Plural pronouns also take postpositions like nouns: તેઓએ, તેઓને.
    if (!pronoun.direct.endsWith('ઓ')) continue;
    for (const postposition of [ERGATIVE_SUFFIX, 'ને', ...GENITIVE_SUFFIXES]) {
      addReading(attachSuffix(pronoun.direct, postposition), { pronoun, postposition });
    }
  }
  return index;
}

const PRONOUN_FORMS = indexPronounForms();

export function analyzePronoun(word: string): PronounReading[] {
  return PRONOUN_FORMS.get(word) ?? [];
}
