import { findGujaratiBaseForms } from '@/common/gujarati/morphology/base-forms';
import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { INFINITIVE_ENDING } from '@/common/gujarati/morphology/verb-inflection';
import { getGujaratiSpellingOrder, getWordIndex } from './bundled-data';
import type { MatchKind, WordMatch } from './types';
import { createMatch, findKeyIndex, findLowerBound, sortByRank } from './word-index';

/** The infinitive of a conjunct verb agrees with its noun: મદદ કરવી, પ્રયત્ન કરવો. */
const AGREEING_INFINITIVE_ENDINGS = ['વું', 'વી', 'વો', 'વા', 'વાં'];

/** A tense auxiliary after a verb form: કરે છે, કર્યું હતું. */
const AUXILIARY_PATTERN = / (છું|છે|છીએ|છો|હતો|હતી|હતું|હતા|હતાં|હશે|નથી)$/;

/** Some words exist only as the first half of a conjunct verb: શરૂ કરવું, પસાર થવું. */
const LIGHT_VERBS = ['કરવું', 'થવું'];

/** Everyday spellings of inflectional endings, with their standard forms: હતુ, થઇ. */
const INFORMAL_ENDINGS: [pattern: RegExp, ending: string][] = [
  [/ુ$/, 'ું'],
  [/િ$/, 'ી'],
  [/ઇ(?=$|ને$|શ|એ$)/, 'ઈ'],
];

/** Conjuncts that look or sound like ધ, and are commonly typed as it: વિધાર્થી, યુધ. */
const DHA_CONJUNCTS = ['દ્ય', 'દ્ધ'];

function listAgreeingForms(infinitive: string): string[] {
  if (!infinitive.endsWith(INFINITIVE_ENDING)) return [infinitive];
  const stem = infinitive.slice(0, -INFINITIVE_ENDING.length);
  return AGREEING_INFINITIVE_ENDINGS.map((ending) => stem + ending);
}

/** In a phrase, the last word carries the inflection. */
function listBaseForms(key: string): string[] {
  const lastWordIndex = key.lastIndexOf(' ') + 1;
  const baseForms = findGujaratiBaseForms(key.slice(lastWordIndex));
  if (lastWordIndex === 0) return baseForms;
  const phraseForms = baseForms
    .flatMap(listAgreeingForms)
    .map((form) => key.slice(0, lastWordIndex) + form);
  const verbForm = key.replace(AUXILIARY_PATTERN, '');
  return verbForm === key ? phraseForms : [...phraseForms, ...listBaseForms(verbForm), verbForm];
}

function findExactKeys(key: string): number[] {
  const keyIndex = findKeyIndex(getWordIndex('gu'), key);
  return keyIndex === undefined ? [] : [keyIndex];
}

/** Returns the keys that differ from `key` only as everyday spellings do: બેંક, બૅન્ક. */
function findVariantKeys(key: string): number[] {
  const index = getWordIndex('gu');
  const order = getGujaratiSpellingOrder();
  const getSpellingKey = (position: number): string =>
    createSpellingKey(index.keys[order[position] ?? -1] ?? '');
  const spellingKey = createSpellingKey(key);
  const startPosition = findLowerBound(order.length, getSpellingKey, spellingKey);
  let endPosition = startPosition;
  while (endPosition < order.length && getSpellingKey(endPosition) === spellingKey) endPosition++;
  return sortByRank(index, order.slice(startPosition, endPosition));
}

function createMatches(keyIndices: number[], kind: MatchKind): WordMatch[] {
  return [...new Set(keyIndices)].map((keyIndex) =>
    createMatch(getWordIndex('gu'), keyIndex, kind),
  );
}

/**
 * Orders base forms by frequency, since one ending has several readings: કરે is a form of કરવું
 * more often than of કર. The sources of a causative or passive follow the verb itself.
 */
function sortBaseKeys(keyIndices: number[]): number[] {
  const index = getWordIndex('gu');
  const sourceVerbs = keyIndices
    .filter((keyIndex) => index.keys[keyIndex]?.endsWith(INFINITIVE_ENDING))
    .slice(1);
  const directBases = keyIndices.filter((keyIndex) => !sourceVerbs.includes(keyIndex));
  return [...sortByRank(index, directBases), ...sourceVerbs];
}

function findBaseFormMatches(
  baseForms: string[],
  findKeys: (key: string) => number[],
): WordMatch[] {
  return createMatches(sortBaseKeys([...new Set(baseForms.flatMap(findKeys))]), 'baseForm');
}

function standardizeEnding(key: string): string {
  return INFORMAL_ENDINGS.reduce((text, [pattern, ending]) => text.replace(pattern, ending), key);
}

/**
 * Returns the matches of a Gujarati lookup key: itself, then its base forms. Variant spellings can
 * be different words (દિન, દીન), so they count only when the spelling as typed finds nothing.
 */
export function lookUpGujaratiKey(key: string): WordMatch[] {
  const baseForms = listBaseForms(key);
  const strategies: (() => WordMatch[])[] = [
    () => [
      ...createMatches(findExactKeys(key), 'exact'),
      ...findBaseFormMatches(baseForms, findExactKeys),
    ],
    () =>
      createMatches(
        LIGHT_VERBS.flatMap((verb) => findExactKeys(`${key} ${verb}`)),
        'phrase',
      ),
    () => createMatches(findVariantKeys(key), 'spellingVariant'),
    () =>
      findBaseFormMatches(
        [...new Set([...listBaseForms(standardizeEnding(key)), ...baseForms])],
        findVariantKeys,
      ),
    () =>
      createMatches(
        DHA_CONJUNCTS.flatMap((conjunct) => findVariantKeys(key.replace(/ધ(?:્ધ)?/, conjunct))),
        'spellingVariant',
      ),
  ];
  for (const findMatches of strategies) {
    const matches = findMatches();
    if (matches.length > 0) return matches;
  }
  return [];
}
