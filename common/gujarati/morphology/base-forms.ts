import { analyzeModifier, analyzeNoun, analyzePronoun } from './analyze-nominal';
import { analyzeIrregularVerb, analyzeRegularVerb } from './analyze-verb';
import { acceptsPostposition, segmentWord, type WordSegmentation } from './analyze-word';
import { findDerivationSources } from './verb-derivation';

/** Base forms of closed classes, which are certain to be words. */
function findListedBaseForms({ host }: WordSegmentation): string[] {
  return [
    ...analyzePronoun(host).flatMap(({ pronoun, postposition }) =>
      postposition?.startsWith('ન') && postposition !== 'ને'
        ? [pronoun.genitive, pronoun.direct]
        : [pronoun.direct],
    ),
    ...analyzeIrregularVerb(host).map(({ infinitive }) => infinitive),
  ];
}

function findNominalBaseForms({ host }: WordSegmentation): string[] {
  return [
    ...analyzeNoun(host).map(({ noun }) => noun),
    ...analyzeModifier(host).map(({ modifier }) => modifier),
  ];
}

function findRegularInfinitives({ host, postposition }: WordSegmentation): string[] {
  return analyzeRegularVerb(host)
    .filter((reading) => postposition === undefined || acceptsPostposition(reading))
    .map(({ infinitive }) => infinitive);
}

/**
 * Returns the dictionary forms that `word` can be an inflection of, best first and without `word`
 * itself. It uses no lexicon, so the caller keeps the candidates that are words.
 */
export function findGujaratiBaseForms(word: string): string[] {
  const segmentations = segmentWord(word);
  const infinitives = [...new Set(segmentations.flatMap(findRegularInfinitives))];
  const baseForms = new Set([
    ...segmentations.flatMap(findListedBaseForms),
    ...segmentations.flatMap(findNominalBaseForms),
    ...infinitives,
    ...infinitives.flatMap((infinitive) => findDerivationSources(infinitive, 'passive')),
    ...infinitives.flatMap((infinitive) => findDerivationSources(infinitive, 'causative')),
  ]);
  baseForms.delete(word);
  return [...baseForms].filter(
    (baseForm) => baseForm.length > 1 || analyzePronoun(baseForm).length > 0,
  );
}
