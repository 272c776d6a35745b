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

/** A stem of two or more syllables with ા in the last keeps its vowels in the passive: બનાવાવું. */
const UNSHORTENED_PASSIVE_PATTERN = /[^્][ક-હ]ા[ક-હ]$/;

function shortenStem(stem: string): string {
  return stem.replace(/[ાઆીૂઊ]/g, (vowel) => SHORT_VOWELS[vowel] ?? vowel);
}

function selectSuffix(stem: string, derivation: VerbDerivation): string {
  const { afterConsonant, afterVowel } = DERIVATION_SUFFIXES[derivation];
  return endsInConsonant(stem) ? afterConsonant : afterVowel;
}

/** Returns the passive or causative infinitive: વાપરવું → વપરાવું, કરવું → કરાવવું. */
export function deriveVerb(infinitive: string, derivation: VerbDerivation): string {
  const stem = getVerbStem(infinitive);
  const irregularForm = IRREGULAR_VERBS.get(stem + INFINITIVE_ENDING)?.[derivation];
  if (irregularForm !== undefined) return irregularForm;
  const suffix = selectSuffix(stem, derivation);
  // A causative of a causative: બનાવવું → બનાવડાવવું.
  if (derivation === 'causative' && stem.endsWith('ાવ')) return `${stem}ડાવ${INFINITIVE_ENDING}`;
  const keepsVowels = derivation === 'passive' && UNSHORTENED_PASSIVE_PATTERN.test(stem);
  return (keepsVowels ? stem : shortenStem(stem)) + suffix + INFINITIVE_ENDING;
}

/** Shortens the ી, ૂ or ઊ that writers leave in a passive or causative: ઊઠાવવું → ઉઠાવવું. */
export function standardizeDerivedVerb(infinitive: string): string {
  return /ાવ?વું$/.test(infinitive) ? infinitive.replace(/[ીૂઊ]/, shortenStem) : infinitive;
}

/** Returns `stem` and each stem that one lengthened vowel distinguishes from it. */
function listLengthenedStems(stem: string): string[] {
  const longVowels: Record<string, string> = { અ: 'આ', 'િ': 'ી', 'ુ': 'ૂ', ઉ: 'ઊ' };
  const lengthenedStems = [...stem].map((character, index) => {
    const longVowel = longVowels[character] ?? `${character}ા`;
    return stem.slice(0, index) + longVowel + stem.slice(index + 1);
  });
  return [
    stem,
    ...lengthenedStems.filter((form) => !/[^ક-હ]ા|ા[ા-્]/.test(form) && shortenStem(form) === stem),
  ];
}

/**
 * Returns the verbs of which `infinitive` can be the passive or causative. They need not be words.
 * Writers often leave the stem vowel long, so પીરસાવું and પિરસાવું both give પીરસવું.
 */
export function findDerivationSources(infinitive: string, derivation: VerbDerivation): string[] {
  const derivedStem = getVerbStem(infinitive);
  const irregularSources = [...IRREGULAR_VERBS]
    .filter(([, verb]) => verb[derivation] === infinitive)
    .map(([source]) => source);
  const regularSources = Object.values(DERIVATION_SUFFIXES[derivation]).flatMap((suffix) =>
    derivedStem.endsWith(suffix)
      ? listLengthenedStems(derivedStem.slice(0, -suffix.length))
          .filter((stem) => stem.length > 1 && selectSuffix(stem, derivation) === suffix)
          .map((stem) => stem + INFINITIVE_ENDING)
      : [],
  );
  return [...new Set([...irregularSources, ...regularSources])];
}
