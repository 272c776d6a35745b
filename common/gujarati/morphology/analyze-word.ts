import {
  analyzeModifier,
  analyzeNoun,
  analyzePronoun,
  type ModifierReading,
  type NounReading,
  type PronounReading,
} from './analyze-nominal';
import { analyzeIrregularVerb, analyzeRegularVerb, type VerbReading } from './analyze-verb';
import { detachSuffix } from './attach-suffix';
import { CASE_SUFFIXES, CLITICS, SEPARATE_POSTPOSITIONS } from './postpositions';
import { findDerivationSources, type VerbDerivation } from './verb-derivation';

/** A word divided into its inflected host and what is attached to it: ઘર + માં + ય. */
export interface WordSegmentation {
  host: string;
  /** As listed in postpositions.ts. The ergative is ે, also where it is written એ. */
  postposition?: string;
  clitic?: string;
}

export type WordAnalysis = WordSegmentation & { baseForm: string } & (
    | ({ category: 'pronoun' } & PronounReading)
    | ({ category: 'noun' } & NounReading)
    | ({ category: 'modifier' } & ModifierReading)
    | ({ category: 'verb'; derivation?: VerbDerivation } & VerbReading)
  );

const POSTPOSITIONS = [...CASE_SUFFIXES, ...SEPARATE_POSTPOSITIONS];
const DERIVATIONS: VerbDerivation[] = ['passive', 'causative'];

function segmentPostposition(word: string, clitic?: string): WordSegmentation[] {
  const segmentations: WordSegmentation[] = [{ host: word, clitic }];
  for (const postposition of POSTPOSITIONS) {
    const host = detachSuffix(word, postposition);
    if (host !== undefined) segmentations.push({ host, postposition, clitic });
  }
  return segmentations;
}

/** Returns each way to divide `word`, the undivided word first. */
export function segmentWord(word: string): WordSegmentation[] {
  const clitics = CLITICS.filter((clitic) => word.length > clitic.length && word.endsWith(clitic));
  return [
    ...segmentPostposition(word),
    ...clitics.flatMap((clitic) => segmentPostposition(word.slice(0, -clitic.length), clitic)),
  ];
}

/** Of the verb forms, these take a postposition: કરવાથી, કરતાંની, કરનારને. */
export function acceptsPostposition({ form }: VerbReading): boolean {
  return /infinitive|imperfective|perfective|resultative|agentive/i.test(form);
}

function analyzeVerbHost(segmentation: WordSegmentation): WordAnalysis[] {
  const { host, postposition } = segmentation;
  return [...analyzeIrregularVerb(host), ...analyzeRegularVerb(host)]
    .filter((reading) => postposition === undefined || acceptsPostposition(reading))
    .flatMap((reading): WordAnalysis[] => {
      const analysis = { ...segmentation, ...reading, category: 'verb' as const };
      const derivedAnalyses = DERIVATIONS.flatMap((derivation) =>
        findDerivationSources(reading.infinitive, derivation).map((baseForm) => ({
          ...analysis,
          baseForm,
          derivation,
        })),
      );
      return [{ ...analysis, baseForm: reading.infinitive }, ...derivedAnalyses];
    });
}

/**
 * Returns every analysis that the inflection tables allow for `word`, without a lexicon. The caller
 * keeps those whose `baseForm` is a word of that category.
 */
export function analyzeGujaratiWord(word: string): WordAnalysis[] {
  return segmentWord(word).flatMap((segmentation): WordAnalysis[] => [
    ...analyzePronoun(segmentation.host).map((reading) => ({
      ...reading,
      ...segmentation,
      postposition: segmentation.postposition ?? reading.postposition,
      category: 'pronoun' as const,
      baseForm: reading.pronoun.direct,
    })),
    ...analyzeNoun(segmentation.host).map((reading) => ({
      ...segmentation,
      ...reading,
      category: 'noun' as const,
      baseForm: reading.noun,
    })),
    ...analyzeModifier(segmentation.host).map((reading) => ({
      ...segmentation,
      ...reading,
      category: 'modifier' as const,
      baseForm: reading.modifier,
    })),
    ...analyzeVerbHost(segmentation),
  ]);
}
