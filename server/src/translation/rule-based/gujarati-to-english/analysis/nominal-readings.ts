import {
  analyzeModifier,
  analyzeNoun,
  analyzePronoun,
} from '@/common/gujarati/morphology/analyze-nominal';
import { findSenses, type Sense } from '../lexicon/reverse-index';
import { TABLE_SCORE } from '../lexicon/score-meaning';
import { createWord } from '../phrases';
import { KINSHIP_NOUNS, PLURAL_NOUNS } from '../tables/noun-classes';
import { HUMAN_PRONOUNS, PARADIGM_PRONOUNS, PERSONAL_PRONOUNS } from '../tables/pronouns';
import { ERGATIVE, GENITIVE, type Category, type Word } from '../tree';
import { convertSuffix, type Segmentation } from './segment-suffixes';

const PRONOUN_COST = 0.6;
/** આપ and its forms are more often forms of આપવું. */
const HONORIFIC_PRONOUN_COST = 2;
const PREFERRED_WORD_COST = 1.25;
const NAME_COST = 1.7;
/** A short name is often also a common noun. */
const SHORT_NAME_COST = 2.15;
const INFLECTION_COST = 0.15;
const SPELLING_VARIANT_COST = 0.9;
/** A plural that is spelled like another noun is usually that noun: કમળો. */
const HOMOGRAPH_COST = 0.5;
const MARKED_MODIFIER_COST = 1.2;
/** An expression with a low score is more often a description of a rare English word. */
const EXPRESSION_COST = 1.6;
/** A modifier that is a noun in the genitive, such as ઘરનું, is usually that noun. */
const GENITIVE_MODIFIER_COST = 1.2;
const COMMON_WORD_SCORE = 4;

const VARIABLE_CATEGORIES: Category[] = [
  'adjective',
  'determiner',
  'degree',
  'adverb',
  'postposition',
  'particle',
];
const MARKABLE_CATEGORIES: Category[] = [
  'adjective',
  'determiner',
  'numeral',
  'adverb',
  'postposition',
  'pronoun',
];

export function getSenseCost(score: number): number {
  return score >= TABLE_SCORE - 1 ? 1 : 2.3 - 0.13 * Math.min(Math.max(score, -3), 8);
}

function getLexicalCost({ lemma, score, category, english }: Sense): number {
  if (score === TABLE_SCORE && (category === 'noun' || category === 'adjective'))
    return PREFERRED_WORD_COST;
  if (score === TABLE_SCORE) return getSenseCost(score);
  if (category === 'numeral') return PREFERRED_WORD_COST;
  if (category === 'name') return lemma.length > 4 ? NAME_COST : SHORT_NAME_COST;
  const isDescription = lemma.includes(' ') && !english.includes(' ');
  const isGenitive =
    category === 'adjective' &&
    lemma.endsWith(GENITIVE) &&
    findSenses(lemma.slice(0, -GENITIVE.length)).some(
      (sense) =>
        sense.category !== 'adjective' && (sense.score > COMMON_WORD_SCORE || lemma.length > 5),
    );
  return (
    getSenseCost(score) +
    (isDescription ? EXPRESSION_COST - Math.max(score, 0) / 5 : 0) +
    (isGenitive ? GENITIVE_MODIFIER_COST : 0)
  );
}

function createReading(text: string, lemma: string, sense: Sense, part: Segmentation): Word {
  const { category, english, gender, nounClass, isBound } = sense;
  const isVariant = lemma.split(' ').at(-1) !== sense.lemma.split(/[ -]/).at(-1);
  const cost =
    getLexicalCost(sense) +
    part.cost +
    (isVariant ? SPELLING_VARIANT_COST : 0) +
    (lemma === part.host ? 0 : INFLECTION_COST);
  const { marker, isAttributive, clitic } = part;
  return createWord(text, category, {
    ...{ lemma: sense.lemma, english, gender, isBound, marker, isAttributive, clitic, cost },
    nounClass: category === 'pronoun' && HUMAN_PRONOUNS.has(english) ? 'person' : nounClass,
  });
}

/** હાથે is the locative of હાથ more often than of હાથો. */
function isLocativeOfCommonNoun(host: string, noun: string): boolean {
  const stem = host.replace(/ે$/, '');
  return (
    stem !== noun &&
    findSenses(stem).some(({ category, score }) => category === 'noun' && score === TABLE_SCORE)
  );
}

export function listNounReadings(text: string, part: Segmentation): Word[] {
  return analyzeNoun(part.host).flatMap(({ noun, gender, isPlural, isLocative }) => {
    if (isLocative && part.marker) return [];
    return findSenses(noun)
      .filter(({ category }) => category === 'noun' || (category === 'name' && !gender))
      .filter((sense) => !gender || !sense.gender || sense.gender === gender)
      .map((sense) => {
        const word = createReading(text, noun, sense, part);
        // The form in -ા is a plural in the direct case, and a singular before a postposition.
        const isHonorific = KINSHIP_NOUNS.has(word.english) && word.english !== 'son';
        const isDirectPlural = isPlural === undefined && !part.marker;
        word.isPlural =
          isPlural || (isDirectPlural && !isHonorific) || PLURAL_NOUNS.has(word.english);
        if (
          isPlural &&
          findSenses(part.host).some((other) => other.category === 'noun' && other.score > -2)
        )
          word.cost += HOMOGRAPH_COST;
        if (isLocative && isLocativeOfCommonNoun(part.host, noun)) word.cost += HOMOGRAPH_COST;
        return isLocative ? { ...word, marker: ERGATIVE, cost: word.cost + INFLECTION_COST } : word;
      });
  });
}

/** Returns the readings of a host that is a modifier or a function word. */
export function listModifierReadings(text: string, part: Segmentation): Word[] {
  const lemmas = new Set([part.host, ...analyzeModifier(part.host).map((form) => form.modifier)]);
  return [...lemmas].flatMap((lemma) =>
    findSenses(lemma)
      .filter(({ category }) => category !== 'noun' && category !== 'name')
      .filter(({ category }) => lemma === part.host || VARIABLE_CATEGORIES.includes(category))
      .filter(({ category }) => category !== 'numeral' || !part.clitic || part.marker !== ERGATIVE)
      .filter(({ category }) => !part.marker || MARKABLE_CATEGORIES.includes(category))
      .filter((sense) => sense.lemma.length > 3 || sense.lemma === part.host || sense.score < 19)
      .map((sense) => {
        const word = createReading(text, lemma, sense, part);
        const isModifier =
          /^(adjective|adverb)$/.test(word.category) ||
          (word.category === 'numeral' && lemma.length < 3);
        if (part.marker && isModifier) word.cost += MARKED_MODIFIER_COST;
        // પહેલાં is nearly always "before", not the neuter plural of "first".
        if (word.category === 'adjective' && text === 'પહેલાં') word.cost += MARKED_MODIFIER_COST;
        return word;
      }),
  );
}

export function listPronounReadings(text: string, part: Segmentation): Word[] {
  const [reading] = analyzePronoun(part.host);
  if (!reading) return [];
  const { direct: lemma, isPlural } = reading.pronoun;
  const english = PERSONAL_PRONOUNS.get(lemma) ?? PARADIGM_PRONOUNS.get(lemma) ?? lemma;
  const marking = reading.isObligative
    ? { marker: ERGATIVE }
    : convertSuffix(reading.postposition ?? '');
  const { marker, isAttributive } = part.marker ? part : marking;
  const cost = (lemma === 'આપ' ? HONORIFIC_PRONOUN_COST : PRONOUN_COST) + 2 * part.cost;
  const nounClass = HUMAN_PRONOUNS.has(english) ? 'person' : undefined;
  const fields = { lemma, english, isPlural, marker, isAttributive, cost, nounClass } as const;
  return [createWord(text, 'pronoun', { ...fields, clitic: part.clitic })];
}
