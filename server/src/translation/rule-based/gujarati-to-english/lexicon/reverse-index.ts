import { inflect } from '@/common/english/inflect';
import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { romanizeText } from '@/common/gujarati/script/romanize';
import type { Gender, Meaning, PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { findEntry, TRANSLATION_ENTRIES } from '../../lexicon/lexicon';
import type { NounClass, TranslationEntry } from '../../lexicon/translation-entry';
import { FUNCTION_WORDS, TRANSLITERATED_WORDS } from '../tables/function-words';
import { NOUN_CLASSES } from '../tables/noun-classes';
import { PREPOSITIONS } from '../tables/postpositions';
import { PREFERRED_ADJECTIVES, PREFERRED_NOUNS } from '../tables/preferred-words';
import type { Category } from '../tree';
import { isLoanwordOf } from './loanwords';
import { scoreMeaning, TABLE_SCORE } from './score-meaning';
import { listConjunctWords } from './verb-index';

/** The best English word for one Gujarati word in one category. */
export interface Sense {
  lemma: string;
  category: Category;
  english: string;
  score: number;
  gender?: Gender;
  nounClass?: NounClass;
  /** The word is listed only as the first part of a conjunct verb. */
  isBound?: boolean;
}

const CATEGORIES: Partial<Record<PartOfSpeech, Category>> = {
  noun: 'noun',
  name: 'name',
  adjective: 'adjective',
  adverb: 'adverb',
  numeral: 'numeral',
  interjection: 'interjection',
};

/** સેવાઓ is the plural of સેવા more often than it is a headword of its own. */
const INFLECTED_MEANING_PENALTY = 6;

/** Such a meaning describes its headword: ત્રણ નકલ for "triplicate". */
const NUMERAL_PATTERN = /^(એક|બે|ત્રણ|ચાર|પાંચ|દસ|સો) /;

const sensesByKey = new Map<string, Sense[]>();
const lemmasByLooseKey = new Map<string, string>();
const firstWordKeys = new Set<string>();

/** Ignores the agreement endings of all words but the last: નવું વર્ષ, નવા વર્ષ. */
function createExpressionKey(text: string): string {
  return createSpellingKey(text.replaceAll('-', ' ')).replace(/(?<=[^ ]{3})[ાિુો] /g, ' ');
}

/** Also ignores the consonant distinctions that writers get wrong: પધ્ધતિ, શકિત, હ્રદય. */
function createLooseKey(key: string): string {
  return key
    .replace(/દ્ધ/g, 'ધ')
    .replace(/ૃ/g, 'ર')
    .replace(/કિત/g, 'ક્તિ')
    .replace(/[્ંઃ]/g, '')
    .replace(/[શષ]/g, 'સ')
    .replace(/ળ/g, 'લ')
    .replace(/(.)\1/g, '$1');
}

export function getNounClass(english: string): NounClass | undefined {
  const entry = findEntry(english, 'noun') ?? findEntry(english, 'name');
  return NOUN_CLASSES.get(english) ?? entry?.nounClass;
}

/** The English word that a loanword comes from outranks its synonyms: ફ્રિજ is "fridge". */
function outranks(sense: Sense, rival: Sense): boolean {
  if (sense.category === 'name' && sense.score < TABLE_SCORE) {
    // Of two names, the one that starts like the Gujarati wins: મુંબઈ is Mumbai, not Bombay.
    const start = romanizeText(sense.lemma).slice(0, 2);
    const [isAlike, isRivalAlike] = [sense, rival].map(({ english }) =>
      english.toLowerCase().startsWith(start),
    );
    if (isAlike !== isRivalAlike) return isAlike ?? false;
  }
  if (sense.score === TABLE_SCORE || sense.category !== 'noun') return sense.score > rival.score;
  if (isLoanwordOf(rival.lemma, rival.english)) return false;
  return sense.score > rival.score || isLoanwordOf(sense.lemma, sense.english);
}

function addSense(sense: Sense): void {
  const key = createExpressionKey(sense.lemma);
  const senses = sensesByKey.get(key) ?? [];
  const rival = senses.find(
    ({ lemma, category }) => lemma === sense.lemma && category === sense.category,
  );
  if (!rival) sensesByKey.set(key, [...senses, sense]);
  else if (outranks(sense, rival))
    Object.assign(rival, sense, { score: Math.max(sense.score, rival.score) });
  if (!key.includes(' ') && !sense.isBound) lemmasByLooseKey.set(createLooseKey(key), sense.lemma);
  if (key.includes(' ')) firstWordKeys.add(key.slice(0, key.indexOf(' ')));
}

/** The lexicon also lists numerals and function words as adjectives, adverbs and nouns. */
function isCoveredByTables(
  { headword, partOfSpeech }: TranslationEntry,
  { text }: Meaning,
): boolean {
  if (partOfSpeech === 'numeral' || partOfSpeech === 'name') return false;
  // A negation must reach the verb group, so no expression may contain one.
  if (findEntry(headword, 'numeral') || /(^| )(ન|નથી|નહીં)( |$)/.test(text)) return true;
  if (partOfSpeech === 'noun' && NUMERAL_PATTERN.test(text) && !headword.includes(' ')) return true;
  return partOfSpeech !== 'noun' && FUNCTION_WORDS.some(([, table]) => table.has(text));
}

function addMeaning(entry: TranslationEntry, meaning: Meaning, rank: number): void {
  const category = CATEGORIES[entry.partOfSpeech];
  if (!category || isCoveredByTables(entry, meaning)) return;
  const lemma = meaning.text;
  // Agreement shows no number for a noun that is always plural, such as લગ્ન.
  const gender = meaning.isPlural ? undefined : meaning.gender;
  const compoundHead = category === 'noun' ? /^\S+ (\S+)$/.exec(entry.headword)?.[1] : undefined;
  const nounClass =
    NOUN_CLASSES.get(entry.headword) ??
    entry.nounClass ??
    (compoundHead ? getNounClass(compoundHead) : undefined);
  const isInflected = meaning.isPlural && /[ઓો]$/.test(lemma);
  const score = scoreMeaning(entry, rank) - (isInflected ? INFLECTED_MEANING_PENALTY : 0);
  addSense({ lemma, category, english: entry.headword, score, gender, nounClass });
}

function addTable(category: Category, table: ReadonlyMap<string, string>): void {
  for (const [lemma, english] of table) {
    const nounClass = category === 'noun' ? getNounClass(english) : undefined;
    addSense({ lemma, category, english, score: TABLE_SCORE, nounClass });
  }
}

for (const entry of TRANSLATION_ENTRIES) {
  entry.meanings.forEach((meaning, rank) => addMeaning(entry, meaning, rank));
}
for (const [category, table] of FUNCTION_WORDS) addTable(category, table);
addTable('postposition', PREPOSITIONS);
addTable('name', TRANSLITERATED_WORDS);
addTable('noun', PREFERRED_NOUNS);
addTable('adjective', PREFERRED_ADJECTIVES);
for (const [lemma, verb] of listConjunctWords()) {
  if (findSenses(lemma).some(({ isBound }) => !isBound)) continue;
  const english = inflect(verb.english, 'pastParticiple');
  addSense({
    lemma,
    category: 'adjective',
    english,
    score: Math.min(verb.score, 5),
    isBound: true,
  });
}

/** Returns the senses of every word that is spelled like `lemma`, apart from verbs. */
export function findSenses(lemma: string): Sense[] {
  return sensesByKey.get(createExpressionKey(lemma)) ?? [];
}

/** Returns whether some multi-word expression starts with `word`. */
export function startsExpression(word: string): boolean {
  return firstWordKeys.has(createExpressionKey(`${word} _`).split(' ')[0] ?? '');
}

/** Returns the senses of the word of which `word` is a misspelling. */
export function findMisspelledSenses(word: string): Sense[] {
  const lemma = lemmasByLooseKey.get(createLooseKey(createSpellingKey(word)));
  return lemma === undefined ? [] : findSenses(lemma);
}
