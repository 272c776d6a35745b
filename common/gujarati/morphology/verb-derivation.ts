import { endsInConsonant } from './attach-suffix';
import { IRREGULAR_VERBS } from './irregular-verbs';
import { getVerbStem, INFINITIVE_ENDING } from './verb-inflection';

export type VerbDerivation = 'passive' | 'causative';

/** The suffix that follows the shortened stem. */
const DERIVATION_SUFFIXES: Record<VerbDerivation, { afterConsonant: string; afterVowel: string }> =
  {
    passive: { afterConsonant: 'ા', afterVowel: 'વા' },
    causative: { afterConsonant: 'ાવ', afterVowel: 'વડાવ' },
  };

/** Long stem vowels and what a derivation shortens them to. */
const SHORT_VOWELS: Record<string, string> = { 'ા': '', આ: 'અ', 'ી': 'િ', 'ૂ': 'ુ', ઊ: 'ઉ' };

function shortenStem(stem: string): string {
  return stem.replace(/[ાઆીૂઊ]/g, (vowel) => SHORT_VOWELS[vowel] ?? vowel);
}

/** Returns the passive or causative infinitive: વાપરવું → વપરાવું, કરવું → કરાવવું. */
export function deriveVerb(infinitive: string, derivation: VerbDerivation): string {
  const stem = getVerbStem(infinitive);
  const irregularForm = IRREGULAR_VERBS.get(stem + INFINITIVE_ENDING)?.[derivation];
  if (irregularForm !== undefined) return irregularForm;
  const { afterConsonant, afterVowel } = DERIVATION_SUFFIXES[derivation];
  const suffix = endsInConsonant(stem) ? afterConsonant : afterVowel;
  // A causative of a causative: બનાવવું → બનાવડાવવું.
  if (derivation === 'causative' && stem.endsWith('ાવ')) return `${stem}ડાવ${INFINITIVE_ENDING}`;
  return shortenStem(stem) + suffix + INFINITIVE_ENDING;
}

/** Returns `stem` and each stem that differs from it by one lengthened vowel. */
function listLengthenedStems(stem: string): string[] {
  const longVowels: Record<string, string> = { અ: 'આ', 'િ': 'ી', 'ુ': 'ૂ', ઉ: 'ઊ' };
  const lengthenedStems = [...stem].map((character, index) => {
    const longVowel = longVowels[character] ?? `${character}ા`;
    return stem.slice(0, index) + longVowel + stem.slice(index + 1);
  });
  return [stem, ...lengthenedStems.filter((form) => !/[^ક-હ]ા|ા[ા-્]/.test(form))];
}

/** Returns the infinitives from which `deriveVerb` gives `infinitive`. They need not be words. */
export function findDerivationSources(infinitive: string, derivation: VerbDerivation): string[] {
  const derivedStem = getVerbStem(infinitive);
  const irregularSources = [...IRREGULAR_VERBS]
    .filter(([, verb]) => verb[derivation] === infinitive)
    .map(([source]) => source);
  const regularSources = Object.values(DERIVATION_SUFFIXES[derivation])
    .filter((suffix) => derivedStem.length > suffix.length && derivedStem.endsWith(suffix))
    .flatMap((suffix) => listLengthenedStems(derivedStem.slice(0, -suffix.length)))
    .map((stem) => stem + INFINITIVE_ENDING)
    .filter((source) => deriveVerb(source, derivation) === infinitive);
  return [...new Set([...irregularSources, ...regularSources])];
}
