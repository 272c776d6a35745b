import { attachSuffix, endsInConsonant } from '@/common/gujarati/morphology/attach-suffix';
import { AGREEMENTS, VERB_AGREEMENTS } from '@/common/gujarati/morphology/features';
import { inflectModifier, inflectNoun } from '@/common/gujarati/morphology/nominal-inflection';
import {
  CASE_SUFFIXES,
  CLITICS,
  SEPARATE_POSTPOSITIONS,
} from '@/common/gujarati/morphology/postpositions';
import { deriveVerb } from '@/common/gujarati/morphology/verb-derivation';
import { inflectVerb } from '@/common/gujarati/morphology/verb-inflection';
import { VERB_FORMS } from '@/common/gujarati/morphology/verb-suffixes';

/** A form that ends in `suffix` is inflected from the word that ends in `baseEnding` instead. */
export interface Inflection {
  baseEnding: string;
  suffix: string;
}

/** Any regular stem serves: only the endings of its forms are kept. */
const MODEL_STEM = 'રમ';
const NOMINAL_ENDINGS = ['', 'ા', 'િ', 'ી', 'ુ', 'ો', 'ું', 'ઈ'];
const VERB_ENDINGS = ['વું', 'ાવું'];
const MIN_STEM_LENGTH = 3;
const MIN_EXAMPLE_COUNT = 5;

function listNominalForms(noun: string): string[] {
  const stems = AGREEMENTS.flatMap((agreement) => [
    inflectModifier(noun, agreement),
    inflectNoun(noun, agreement),
    inflectNoun(noun, { ...agreement, nominalCase: 'oblique' }),
  ]);
  const suffixes = [...CASE_SUFFIXES, ...SEPARATE_POSTPOSITIONS, ...CLITICS];
  return stems.flatMap((stem) => [stem, ...suffixes.map((suffix) => attachSuffix(stem, suffix))]);
}

function listVerbForms(infinitive: string): string[] {
  const verbs = [
    infinitive,
    deriveVerb(infinitive, 'passive'),
    deriveVerb(infinitive, 'causative'),
  ];
  return verbs.flatMap((verb) => [
    ...listNominalForms(verb),
    ...VERB_FORMS.flatMap((form) =>
      VERB_AGREEMENTS.map((agreement) => inflectVerb(verb, form, agreement)),
    ),
  ]);
}

function describeForms(baseEnding: string, listForms: (base: string) => string[]): Inflection[] {
  return [...new Set(listForms(MODEL_STEM + baseEnding))]
    .filter((form) => form.startsWith(MODEL_STEM))
    .map((form) => ({ baseEnding, suffix: form.slice(MODEL_STEM.length) }))
    .filter(({ suffix }) => suffix !== baseEnding);
}

/** Lists the regular inflections, each with the share of matching `words` whose form is listed too. */
export function listInflections(words: Set<string>): (Inflection & { share: number })[] {
  const inflections = [
    ...NOMINAL_ENDINGS.map((ending) => describeForms(ending, listNominalForms)),
    ...VERB_ENDINGS.map((ending) => describeForms(ending, listVerbForms)),
  ];
  return inflections.flatMap((group) => {
    const baseEnding = group[0]?.baseEnding ?? '';
    const stems = [...words]
      .filter((word) => word.endsWith(baseEnding))
      .map((word) => word.slice(0, word.length - baseEnding.length))
      .filter(
        (stem) => stem.length >= MIN_STEM_LENGTH && (baseEnding === 'ઈ' || endsInConsonant(stem)),
      );
    return group
      .map((inflection) => {
        const count = stems.filter((stem) => words.has(stem + inflection.suffix)).length;
        return { ...inflection, count, share: count / stems.length };
      })
      .filter(({ count }) => count >= MIN_EXAMPLE_COUNT);
  });
}
