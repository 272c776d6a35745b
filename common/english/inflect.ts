import {
  IRREGULAR_DEGREES,
  PERIPHRASTIC_ADJECTIVES,
  SUFFIXING_ADJECTIVES,
  SUFFIXING_ADVERBS,
} from './adjective-tables';
import {
  COMPOUND_HEAD_PATTERN,
  HARD_CH_PATTERN,
  INVARIANT_NOUNS,
  IRREGULAR_PLURALS,
  PLURALS_IN_OES,
  REGULAR_COMPOUND_NOUNS,
  UNCOUNTABLE_NOUNS,
} from './noun-tables';
import { addSuffixE, addSuffixIng, addSuffixS, countSyllables } from './suffixes';
import {
  IRREGULAR_PRESENT_PARTICIPLES,
  IRREGULAR_THIRD_PERSON,
  IRREGULAR_VERBS,
  REGULAR_PREFIXED_VERBS,
  VERB_PREFIX_PATTERN,
} from './verb-tables';

export const INFLECTION_KINDS = [
  'plural',
  'thirdPerson',
  'past',
  'pastParticiple',
  'presentParticiple',
  'comparative',
  'superlative',
] as const;
export type InflectionKind = (typeof INFLECTION_KINDS)[number];

/** Splits a phrase into the text before its inflecting word, that word, and the text after it. */
export function splitAtHead(phrase: string, kind: InflectionKind): [string, string, string] {
  const pattern =
    kind === 'plural'
      ? /^(.*?)([^ -]+)((?: of |-of-|-in-| in law|-by$).*|)$/
      : /^([^ ]*-|)([^ -]+)(.*)$/;
  const [, before = '', head = phrase, after = ''] = pattern.exec(phrase) ?? [];
  return [before, head, after];
}

function listPlurals(noun: string): string[] {
  if (INVARIANT_NOUNS.has(noun)) return [noun];
  const irregularPlurals = IRREGULAR_PLURALS.get(noun);
  if (irregularPlurals) return irregularPlurals;
  const compoundHead = COMPOUND_HEAD_PATTERN.exec(noun)?.[0];
  if (compoundHead && !REGULAR_COMPOUND_NOUNS.has(noun)) {
    return listPlurals(compoundHead).map((head) => noun.slice(0, -compoundHead.length) + head);
  }
  if (noun.endsWith('sis')) return [`${noun.slice(0, -2)}es`];
  if (PLURALS_IN_OES.has(noun)) return [`${noun}es`, `${noun}s`];
  return [HARD_CH_PATTERN.test(noun) ? `${noun}s` : addSuffixS(noun)];
}

function listThirdPersonForms(verb: string): string[] {
  const takesEs = /(do|go|echo|veto)$/.test(verb);
  return IRREGULAR_THIRD_PERSON.get(verb) ?? [takesEs ? `${verb}es` : addSuffixS(verb)];
}

/** `columnIndex` is 0 for the past tense and 1 for the past participle. */
function listPastForms(verb: string, columnIndex: number): string[] {
  const canHavePrefix = !IRREGULAR_VERBS.has(verb) && !REGULAR_PREFIXED_VERBS.has(verb);
  const prefix = (canHavePrefix && VERB_PREFIX_PATTERN.exec(verb)?.[0]) || '';
  const irregularForms = IRREGULAR_VERBS.get(verb.slice(prefix.length))?.[columnIndex];
  return irregularForms?.split('/').map((form) => prefix + form) ?? addSuffixE(verb, 'ed');
}

const INFLECTORS: Record<InflectionKind, (word: string) => string[]> = {
  plural: listPlurals,
  thirdPerson: listThirdPersonForms,
  past: (verb) => listPastForms(verb, 0),
  pastParticiple: (verb) => listPastForms(verb, 1),
  presentParticiple: (verb) => IRREGULAR_PRESENT_PARTICIPLES.get(verb) ?? addSuffixIng(verb),
  comparative: (word) => IRREGULAR_DEGREES.get(word)?.[0]?.split('/') ?? addSuffixE(word, 'er'),
  superlative: (word) => IRREGULAR_DEGREES.get(word)?.[1]?.split('/') ?? addSuffixE(word, 'est'),
};

/** Returns every accepted spelling of one form of `phrase`, the usual one first. */
export function listSpellings(phrase: string, kind: InflectionKind): string[] {
  const [before, head, after] = splitAtHead(phrase, kind);
  const lowerCaseHead = head.toLowerCase();
  const isAbbreviation = head.length > 1 && head === head.toUpperCase();
  if (isAbbreviation && kind === 'plural') return [`${before}${head}s${after}`];
  return INFLECTORS[kind](lowerCaseHead).map((form) => {
    const casedForm = head === lowerCaseHead ? form : form.charAt(0).toUpperCase() + form.slice(1);
    return before + casedForm + after;
  });
}

export function isUncountableNoun(noun: string): boolean {
  const [, head] = splitAtHead(noun, 'plural');
  return UNCOUNTABLE_NOUNS.has(head) || head.endsWith('ics');
}

/** Returns whether `word` compares with -er and -est, as opposed to "more" and "most". */
export function hasSuffixedDegrees(word: string, partOfSpeech: 'adjective' | 'adverb'): boolean {
  if (IRREGULAR_DEGREES.has(word)) return true;
  if (partOfSpeech === 'adverb') return SUFFIXING_ADVERBS.has(word);
  if (SUFFIXING_ADJECTIVES.has(word)) return true;
  if (PERIPHRASTIC_ADJECTIVES.has(word) || /[^a-z]|..ed$/.test(word)) return false;
  const syllableCount = countSyllables(word);
  return (
    (syllableCount === 1 && !/ying$/.test(word)) || (syllableCount === 2 && /[^aeiou]y$/.test(word))
  );
}

/**
 * Returns the usual form of a word or phrase: "gave up", "bus stops", "more careful".
 * An uncountable noun is its own plural.
 */
export function inflect(phrase: string, kind: InflectionKind): string {
  if (kind === 'plural' && isUncountableNoun(phrase)) return phrase;
  if (kind === 'comparative' || kind === 'superlative') {
    const isSuffixed = hasSuffixedDegrees(phrase, 'adjective') || SUFFIXING_ADVERBS.has(phrase);
    if (!isSuffixed) return `${kind === 'comparative' ? 'more' : 'most'} ${phrase}`;
  }
  return listSpellings(phrase, kind)[0] ?? phrase;
}
