import type { VerbAgreement } from '@/common/gujarati/morphology/features';
import { DEFAULT_AGREEMENT } from '@/common/gujarati/morphology/features';
import { PRONOUNS } from '@/common/gujarati/morphology/pronouns';
import type { Gender, Meaning } from '@/common/lexicon/lexicon-entry';
import { parseMeanings } from '@/common/lexicon/parse-meanings';
import type { Nominal, NounPhrase } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import type { NounClass } from '../../lexicon/translation-entry';
import { parseTable } from '../../parse-table';
import { getHead } from '../sentence-tree';
import { NOMINAL_ADVERBS } from '../tables/adverbs';
import { AMBIGUOUS_NOUNS } from '../tables/ambiguous-words';
import { MEASURE_NOUNS, NOUN_CLASS_CORRECTIONS, NOUN_SENSES } from '../tables/noun-senses';
import {
  ABBREVIATIONS,
  HONORIFIC_NOUNS,
  LANGUAGES,
  PLACE_NAME_HEADS,
  TIME_UNITS,
  TITLES,
} from '../tables/noun-kinds';
import { PERSONAL_PRONOUNS, PRONOUN_MEANINGS } from '../tables/pronouns';
import { transliterateName } from './transliterate-name';

export interface GujaratiNoun {
  text: string;
  gender: Gender;
  /** The text is already a plural: ચોખા, લોકો. */
  isPlural: boolean;
  /** The word is ambiguous, or the lexicon lacks it and `text` is a transliteration. */
  isGuess?: boolean;
}

function createNoun({ text, gender = 'neuter', isPlural = false }: Meaning): GujaratiNoun {
  return { text, gender, isPlural };
}

function parseNoun(notation: string): GujaratiNoun {
  return createNoun(parseMeanings(notation)[0] ?? { text: notation });
}

/** The suffixes of respect that Gujarati adds to a given name. */
const NAME_SUFFIXES = parseTable('bhai = ભાઈ; ben = બેન; ji = જી');

function translateUnlistedName(name: string): string {
  const [, stem = '', suffix = ''] = /^(.{3,})(bhai|ben|ji)$/.exec(name) ?? [];
  if (stem === '') return transliterateName(name);
  return (
    (findEntry(stem, 'name')?.meanings[0]?.text ?? transliterateName(stem)) +
    NAME_SUFFIXES.get(suffix)
  );
}

function translateName(phrase: NounPhrase): GujaratiNoun {
  const { head, modifiers = [] } = phrase;
  const meaning = findEntry(head, 'name')?.meanings[0];
  const text =
    head === 'date'
      ? 'તારીખ'
      : (meaning?.text ??
        ABBREVIATIONS.get(head.toLowerCase().replace('.', '')) ??
        translateUnlistedName(head));
  const firstName = getHead(modifiers.find((modifier) => modifier.type === 'noun')) || head;
  const isFeminine = /^(mrs|ms|miss)\.?$|(a|(?<!bha|j)i|ben)$/.test(firstName);
  const gender =
    findEntry(firstName, 'name')?.meanings[0]?.gender ?? (isFeminine ? 'feminine' : 'masculine');
  return { text, gender, isPlural: meaning?.isPlural ?? false };
}

function findNounSense(phrase: NounPhrase): string | undefined {
  const conditions = [
    ...(phrase.modifiers ?? []).map(getHead),
    phrase.possessor && 'my',
    phrase.determiner,
    phrase.label && 'label',
    phrase.modifiers?.some(
      (modifier) =>
        /(first|second|third|\dst|\dnd|\drd|(\d|four|fif|six|seven|eigh|nin|ten|twelf|teen)th)$/.test(
          modifier.head,
        ) && modifier.type === 'adjective',
    ) && 'ordinal',
    phrase.isModifier && 'modifier',
    phrase.determiner === 'the' && !phrase.postmodifiers && 'side',
    phrase.quantity && 'quantity',
    phrase.isPlural && 'plural',
  ];
  const key = conditions
    .map((condition) => `${phrase.head}/${condition}`)
    .find((value) => NOUN_SENSES.has(value));
  return key === undefined
    ? (phrase.contextSense ?? NOUN_SENSES.get(phrase.head))
    : NOUN_SENSES.get(key);
}

function translateCommonNoun(phrase: NounPhrase): GujaratiNoun {
  const { head } = phrase;
  const notation = findNounSense(phrase) ?? ABBREVIATIONS.get(head) ?? NOMINAL_ADVERBS.get(head);
  if (notation !== undefined) return parseNoun(notation);
  const meaning = (findEntry(head, 'noun') ?? findEntry(head, 'name'))?.meanings[0];
  if (meaning) return { ...createNoun(meaning), isGuess: AMBIGUOUS_NOUNS.has(head) };
  return { ...createNoun({ text: transliterateName(head) }), isGuess: head !== '' };
}

/** Returns the Gujarati word for the head of `phrase`, in its citation form. */
export function translateHead(phrase: NounPhrase): GujaratiNoun {
  switch (phrase.category) {
    case 'pronoun':
      return parseNoun(PRONOUN_MEANINGS.get(phrase.head) ?? 'જે');
    case 'name':
    case 'date':
      return translateName(phrase);
    case 'common':
      return translateCommonNoun(phrase);
    default:
      return createNoun({ text: phrase.head });
  }
}

/** WordNet reads "charger" and "printer" as animals and people. A neuter meaning shows a device. */
function getCommonNounClass(head: string): NounClass | undefined {
  const entry = findEntry(head, 'noun');
  const isDevice =
    /[eo]r$/.test(head) &&
    entry?.meanings[0]?.gender === 'neuter' &&
    /^(person|animal)$/.test(entry.nounClass ?? '');
  return isDevice ? undefined : entry?.nounClass;
}

export function getNounClass(nominal: Nominal | undefined): NounClass | undefined {
  if (nominal?.type === 'nounCoordination') return getNounClass(nominal.items[0]);
  if (nominal?.type !== 'noun') return undefined;
  const { head, category } = nominal;
  if (category === 'pronoun') return PERSONAL_PRONOUNS.has(head) ? 'person' : undefined;
  if (NOUN_CLASS_CORRECTIONS.has(head))
    return (NOUN_CLASS_CORRECTIONS.get(head) || undefined) as NounClass | undefined;
  if (LANGUAGES.has(head.toLowerCase()) && !nominal.determiner) return undefined;
  if (TITLES.has(head.toLowerCase().replace('.', ''))) return 'person';
  if (category !== 'name') return getCommonNounClass(head);
  if (nominal.modifiers && PLACE_NAME_HEADS.has(head.toLowerCase())) return 'location';
  const entry = findEntry(head, 'name');
  if (entry?.nounClass) return entry.nounClass;
  return entry?.meanings[0]?.gender === 'neuter' || nominal.determiner ? 'location' : 'person';
}

export function isAnimate(nominal: Nominal | undefined): boolean {
  const nounClass = getNounClass(nominal);
  return nounClass === 'person' || nounClass === 'animal';
}

/** Returns what a measure phrase measures: the tea of "a cup of tea". */
export function findMeasuredNominal(phrase: NounPhrase): Nominal | undefined {
  const [first] = phrase.postmodifiers ?? [];
  const isMeasure =
    (MEASURE_NOUNS.has(phrase.head) || TIME_UNITS.has(phrase.head)) &&
    (phrase.quantity || /^(a|an|half.*|how many)$/.test(phrase.determiner ?? ''));
  return isMeasure &&
    first?.type === 'preposition' &&
    first.preposition === 'of' &&
    !(
      TIME_UNITS.has(phrase.head) &&
      (first.object?.type !== 'noun' ||
        first.object.determiner ||
        first.object.category !== 'common')
    )
    ? first.object
    : undefined;
}

function isHonorific({ head, modifiers = [] }: NounPhrase): boolean {
  return (
    HONORIFIC_NOUNS.has(head.split(' ').at(-1) ?? '') ||
    /^[A-Z].{2,}(bhai|ben|ji)$/.test(head) ||
    modifiers.some((modifier) => TITLES.has(getHead(modifier).replace('.', '')))
  );
}

/** The agreement of the words inside the phrase, with its head. */
export function getHeadAgreement(phrase: NounPhrase): VerbAgreement {
  const noun = translateHead(phrase);
  const person =
    phrase.category === 'pronoun' ? (PRONOUNS.get(noun.text.split(' ')[0] ?? '')?.person ?? 3) : 3;
  // The plural of respect for a woman is the neuter plural: દાદી આવ્યાં.
  if (isHonorific(phrase))
    return { person, isPlural: true, gender: noun.gender === 'feminine' ? 'neuter' : noun.gender };
  return { person, gender: noun.gender, isPlural: noun.isPlural || phrase.isPlural === true };
}

/** The agreement that `nominal` imposes on a verb or a predicate. */
export function getAgreement(nominal: Nominal | undefined): VerbAgreement {
  if (!nominal || nominal.type === 'clause') return DEFAULT_AGREEMENT;
  if (nominal.type === 'noun') {
    const measured = findMeasuredNominal(nominal);
    return measured ? getAgreement(measured) : getHeadAgreement(nominal);
  }
  const agreements = nominal.items.map(getAgreement);
  // Gujarati puts the affirmed conjunct last: કોફી નહીં, પણ ચા.
  const last = agreements.at(nominal.conjunction === 'but not' ? 0 : -1) ?? DEFAULT_AGREEMENT;
  if (nominal.conjunction !== 'and' || !isAnimate(nominal)) return last;
  const person = agreements.some((value) => value.person === 1) ? 1 : last.person;
  return {
    person,
    isPlural: true,
    gender: agreements.every(({ gender }) => gender === last.gender) ? last.gender : 'neuter',
  };
}
