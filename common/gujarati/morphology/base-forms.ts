import { PARTS_OF_SPEECH, type PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { analyzeModifier, analyzeNoun, analyzePronoun } from './analyze-nominal';
import { analyzeIrregularVerb, analyzeRegularVerb, type VerbReading } from './analyze-verb';
import { acceptsPostposition, segmentWord, type WordSegmentation } from './analyze-word';
import { detachSuffix } from './attach-suffix';
import { LISTED_FORMS, PRONOUN_SYNONYMS } from './listed-forms';
import { ERGATIVE_SUFFIX, GENITIVE_SUFFIXES } from './postpositions';
import { findDerivationSources, standardizeDerivedVerb } from './verb-derivation';
import { getVerbStem, inflectVerb } from './verb-inflection';
import { PERSONAL_SUFFIXES } from './verb-suffixes';

/** A possible dictionary form of a word. */
export interface BaseFormCandidate {
  baseForm: string;
  /** The parts of speech that have this inflection. */
  partsOfSpeech: readonly PartOfSpeech[];
  /** Multiplies the frequency rank of `baseForm`; a higher value marks a less likely reading. */
  rankFactor: number;
  /** `baseForm` is a verb related to the inflected one, such as the source of a passive. */
  isRelatedVerb?: boolean;
}

export const RANK_FACTORS = { certain: 0, regular: 1, rare: 5 };

const VERB_PARTS: PartOfSpeech[] = ['verb'];
const NOUN_PARTS: PartOfSpeech[] = ['noun', 'name', 'pronoun', 'adjective', 'numeral'];
const MODIFIER_PARTS: PartOfSpeech[] = [
  'adjective',
  'determiner',
  'pronoun',
  'numeral',
  'adverb',
  'preposition',
];
const POSTPOSITION_HOST_PARTS: PartOfSpeech[] = [...NOUN_PARTS, ...MODIFIER_PARTS, 'phrase'];

const CORE_CASE_SUFFIXES = [ERGATIVE_SUFFIX, 'ને', ...GENITIVE_SUFFIXES];

/** One consonant and its vowel. તો and હું only look like variable words: તે is no form of તો. */
const MONOSYLLABLE_PATTERN = /^[ક-હ][ા-ૌ]?ં?$/;

/** The endings of the non-finite verb forms that precede a postposition. */
const OBLIQUE_VERB_PATTERN = /(ાં?|ાઓ|ે|નારો?|ેલો?)$/;

function createCandidate(
  baseForm: string,
  partsOfSpeech: readonly PartOfSpeech[],
  rankFactor = RANK_FACTORS.regular,
): BaseFormCandidate {
  return { baseForm, partsOfSpeech, rankFactor };
}

/** A form of a table is certain only as a whole word: મારાથી is a form of હું more than of મારું. */
function getTableFactor({ postposition }: WordSegmentation): number {
  return postposition === undefined ? RANK_FACTORS.certain : RANK_FACTORS.regular;
}

function listTableCandidates(segmentation: WordSegmentation): BaseFormCandidate[] {
  const { host, postposition } = segmentation;
  if (postposition !== undefined && MONOSYLLABLE_PATTERN.test(host)) return [];
  return (LISTED_FORMS.get(host) ?? []).map((baseForm) =>
    createCandidate(baseForm, PARTS_OF_SPEECH, getTableFactor(segmentation)),
  );
}

function listPronounCandidates(segmentation: WordSegmentation): BaseFormCandidate[] {
  const candidates: BaseFormCandidate[] = [];
  for (const { pronoun, postposition = '' } of analyzePronoun(segmentation.host)) {
    // A case form takes no second case: મારીને and તારાનો are not pronouns.
    if (postposition !== '' && CORE_CASE_SUFFIXES.includes(segmentation.postposition ?? ''))
      continue;
    if (GENITIVE_SUFFIXES.includes(postposition)) {
      candidates.push(
        createCandidate(pronoun.genitive, MODIFIER_PARTS, getTableFactor(segmentation)),
      );
    }
    const synonym = PRONOUN_SYNONYMS.get(pronoun.direct);
    for (const baseForm of synonym ? [pronoun.direct, synonym] : [pronoun.direct]) {
      candidates.push(createCandidate(baseForm, ['pronoun']));
    }
  }
  return candidates;
}

function listNominalCandidates({
  host,
  postposition,
  clitic,
}: WordSegmentation): BaseFormCandidate[] {
  const hostParts = postposition === undefined ? PARTS_OF_SPEECH : POSTPOSITION_HOST_PARTS;
  // નાનો is a form of નાનું far more often than ના + નો.
  if (MONOSYLLABLE_PATTERN.test(host)) return [createCandidate(host, hostParts, RANK_FACTORS.rare)];
  const nounFactor = clitic === undefined ? RANK_FACTORS.regular : RANK_FACTORS.rare;
  // The locative of a modifier is rare: આવે is a form of આવવું far more often than of આવું.
  const modifierFactor = host.endsWith('ે') ? RANK_FACTORS.rare : nounFactor;
  return [
    ...analyzeNoun(host).map(({ noun }) =>
      createCandidate(noun, noun === host ? hostParts : NOUN_PARTS, nounFactor),
    ),
    ...analyzeModifier(host).map(({ modifier }) =>
      createCandidate(modifier, MODIFIER_PARTS, modifierFactor),
    ),
  ];
}

/** Other passive forms are rare and spelled like nouns: કરા, રાજાઓ, વસૂલાત. */
function isCommonPassiveForm({ form, agreements }: VerbReading): boolean {
  return form !== 'counterfactual' && agreements.some(({ person }) => person === 3);
}

function listRelatedVerbs(reading: VerbReading): BaseFormCandidate[] {
  const { infinitive } = reading;
  const candidates = findDerivationSources(infinitive, 'causative').map((source) =>
    createCandidate(source, VERB_PARTS),
  );
  if (/..ાવું$/.test(infinitive) && isCommonPassiveForm(reading)) {
    candidates.push(
      ...findDerivationSources(infinitive, 'passive').map((source) =>
        createCandidate(source, VERB_PARTS),
      ),
      // An intransitive in -ાવું is often listed only as ગભરાઈ જવું, or as the transitive ફસાવવું.
      createCandidate(`${inflectVerb(infinitive, 'connective')} જવું`, VERB_PARTS),
      createCandidate(`${getVerbStem(infinitive)}વવું`, VERB_PARTS, RANK_FACTORS.rare),
    );
  }
  return candidates.map((candidate) => ({ ...candidate, isRelatedVerb: true }));
}

function listVerbCandidates({ host, postposition }: WordSegmentation): BaseFormCandidate[] {
  const verbForm = host
    // The perfective has a locative, "upon doing": પડ્યે, થયે.
    .replace(/(્ય|^[ગથ]ય|ાય)ે$/, '$1ું')
    // A participle that is used as a noun has a plural: કરનારાઓ.
    .replace(/(નારા|ેલા)ઓ$/, '$1');
  const isOblique = OBLIQUE_VERB_PATTERN.test(host);
  return [...analyzeIrregularVerb(verbForm), ...analyzeRegularVerb(verbForm)].flatMap((reading) => {
    const { infinitive, form } = reading;
    if (postposition === undefined || (isOblique && acceptsPostposition(reading))) {
      return [
        createCandidate(infinitive, VERB_PARTS),
        createCandidate(standardizeDerivedVerb(infinitive), VERB_PARTS),
        ...listRelatedVerbs(reading),
      ];
    }
    // After a finite verb, ને is a particle: જુઓને, હશેને.
    const hasParticle = postposition === 'ને' && form in PERSONAL_SUFFIXES && /[ેોઓ]$/.test(host);
    return hasParticle ? [createCandidate(infinitive, VERB_PARTS, RANK_FACTORS.rare)] : [];
  });
}

/** Extends `segmentWord` with the ablative that follows a locative: દુકાન + ે + થી. */
function listSegmentations(word: string): WordSegmentation[] {
  // A suffix never completes a conjunct: સત્કાર્ય is not સત્કાર + ય.
  const segmentations = segmentWord(word).filter(({ host }) => host === word || !host.endsWith('્'));
  return segmentations.flatMap((segmentation) => {
    const host =
      segmentation.postposition === 'થી'
        ? detachSuffix(segmentation.host, ERGATIVE_SUFFIX)
        : undefined;
    return host === undefined ? [segmentation] : [segmentation, { ...segmentation, host }];
  });
}

/**
 * Returns the dictionary forms that `word` can be an inflection of, without `word` itself. It uses
 * no lexicon, so the caller keeps the candidates that are words of one of their parts of speech.
 */
export function listBaseFormCandidates(word: string): BaseFormCandidate[] {
  const segmentations = listSegmentations(word);
  // A closed-class form is not also another word with a suffix: તેમના is not તેમ + ના.
  const isClosedClass = LISTED_FORMS.has(word) || analyzePronoun(word).length > 0;
  const openClassSegmentations = isClosedClass ? segmentations.slice(0, 1) : segmentations;
  return [
    ...segmentations.flatMap(listTableCandidates),
    ...segmentations.flatMap(listPronounCandidates),
    ...openClassSegmentations.flatMap(listNominalCandidates),
    ...openClassSegmentations.flatMap(listVerbCandidates),
  ].filter(
    ({ baseForm }) =>
      baseForm !== word && (baseForm.length > 1 || analyzePronoun(baseForm).length > 0),
  );
}

/** Returns the distinct base forms of `listBaseFormCandidates`, the likelier readings first. */
export function findGujaratiBaseForms(word: string): string[] {
  const candidates = listBaseFormCandidates(word).sort(
    (first, second) =>
      Number(first.isRelatedVerb ?? false) - Number(second.isRelatedVerb ?? false) ||
      first.rankFactor - second.rankFactor,
  );
  return [...new Set(candidates.map(({ baseForm }) => baseForm))];
}
