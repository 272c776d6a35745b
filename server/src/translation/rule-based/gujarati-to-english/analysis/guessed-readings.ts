import { findEnglishBaseForms } from '@/common/english/find-base-forms';
import { analyzeModifier, analyzeNoun } from '@/common/gujarati/morphology/analyze-nominal';
import { romanizeText } from '@/common/gujarati/script/romanize';
import { findEntries, findEntry } from '../../lexicon/lexicon';
import { capitalize } from '../generation/orthography';
import { findLoanword } from '../lexicon/loanwords';
import {
  findMisspelledSenses,
  findSenses,
  getNounClass,
  type Sense,
} from '../lexicon/reverse-index';
import { createWord } from '../phrases';
import {
  FORMATION_RULES,
  HONORIFIC_PATTERNS,
  LETTER_NAMES,
  PLACE_NAME_PATTERN,
} from '../tables/word-formation';
import type { Category, Word } from '../tree';
import { segmentSuffixes } from './segment-suffixes';

type Guess = Pick<Word, 'category' | 'english' | 'cost'> & Partial<Word>;

const LOANWORD_COST = 2.7;
const ERGATIVE_ENDING_COST = 0.6;
const ACRONYM_COST = 2.9;
const MISSPELLING_COST = 3;
const DERIVED_WORD_COST = 3.1;
const COMPOUND_COST = 3.5;
const NAME_COST = 5;
const MINIMUM_COMPOUND_PART_LENGTH = 3;
const MINIMUM_COMPOUND_PART_SCORE = 2;
const MAXIMUM_WORD_LENGTH = 30;

const LETTER_PATTERN = new RegExp(
  [...LETTER_NAMES.keys()].sort((first, second) => second.length - first.length).join('|'),
  'g',
);

function findSense(lemmas: string[], ...categories: Category[]): Sense | undefined {
  return lemmas
    .flatMap(findSenses)
    .filter(({ category }) => categories.includes(category))
    .sort((first, second) => second.score - first.score)[0];
}

function classifyEnglishWord(word: string): Omit<Guess, 'cost'> {
  const english = word.toLowerCase();
  if (findEntry(english, 'noun')?.headword === english && word === english) {
    return { category: 'noun', english, nounClass: getNounClass(english) };
  }
  if (word !== english) return { category: 'name', english: word };
  const singular = findEnglishBaseForms(english).find(
    ({ base, kind }) => kind === 'plural' && findEntry(base, 'noun'),
  )?.base;
  if (singular) return { category: 'noun', english: singular, isPlural: true };
  return { category: findEntry(english, 'adjective') ? 'adjective' : 'noun', english };
}

function guessLoanword(host: string): Guess[] {
  const loanword = findLoanword(host);
  if (!loanword) return [];
  // A final એ or ે is more often the ergative than a vowel of the loanword.
  const cost = LOANWORD_COST + loanword.distance + (/[એે]$/.test(host) ? ERGATIVE_ENDING_COST : 0);
  const guess = classifyEnglishWord(loanword.english);
  return [
    { ...guess, cost, isLoanword: true, isGuess: loanword.distance > 0.5 || host.length < 4 },
  ];
}

function guessAcronym(host: string): Guess[] {
  const letters = host.match(LETTER_PATTERN) ?? [];
  const hasStop = host.includes('.');
  if (letters.join('') !== host.replaceAll('.', '') || (letters.length < 2 && !hasStop)) return [];
  const english = letters.map((letter) => LETTER_NAMES.get(letter) + (hasStop ? '.' : '')).join('');
  const cost = hasStop ? 0 : ACRONYM_COST - letters.length / 4;
  return [{ category: 'name', english, cost, isGuess: false }];
}

function applyTemplate(template: string, base: string): string[] {
  const stems = [base, base.replace(/y$/, 'i'), base.replace(/[ey]$/, '')];
  return stems.map((stem) => template.replace('*', stem));
}

function guessDerivedWord(host: string): Guess[] {
  return FORMATION_RULES.flatMap(({ pattern, baseEndings = [''], templates, ...rule }) => {
    const stem = pattern.exec(host)?.[1];
    if (!stem || stem.length < MINIMUM_COMPOUND_PART_LENGTH) return [];
    const base = findSense(
      baseEndings.map((ending) => stem + ending),
      rule.baseCategory,
    );
    if (!base) return [];
    const candidates = templates.flatMap((template) => applyTemplate(template, base.english));
    const english =
      candidates.find((candidate) => findEntries(candidate).length > 0) ??
      templates.at(-1)?.replace('*', base.english);
    return english ? [{ category: rule.category, english, cost: DERIVED_WORD_COST }] : [];
  });
}

function guessCompound(host: string): Guess[] {
  const guesses: Guess[] = [];
  const lastIndex = host.length - MINIMUM_COMPOUND_PART_LENGTH;
  for (let index = MINIMUM_COMPOUND_PART_LENGTH; index <= lastIndex; index++) {
    const modifier = findSense([host.slice(0, index)], 'noun', 'adjective', 'name', 'numeral');
    const head = modifier && findSense([host.slice(index)], 'noun', 'adjective');
    if (!modifier || !head || Math.min(modifier.score, head.score) < MINIMUM_COMPOUND_PART_SCORE)
      continue;
    const cost = COMPOUND_COST + (host.length < 8 ? 0.8 : 0);
    const { category, gender, nounClass } = head;
    guesses.push({
      category,
      gender,
      nounClass,
      cost,
      english: `${modifier.english} ${head.english}`,
    });
  }
  return guesses;
}

function guessMisspelling(host: string): Guess[] {
  if (host.length < 4) return [];
  return findMisspelledSenses(host)
    .filter(({ category }) => ['noun', 'name', 'adjective', 'adverb'].includes(category))
    .map(({ category, english, gender, nounClass }) => ({
      category,
      english,
      gender,
      nounClass,
      cost: MISSPELLING_COST,
    }));
}

function guessName(host: string): Guess {
  const english = capitalize(romanizeText(host.replace(/(?<=[ાુ])ં$/, '')));
  const gender = HONORIFIC_PATTERNS.find(([pattern]) => pattern.test(host))?.[1];
  if (PLACE_NAME_PATTERN.test(host))
    return {
      category: 'name',
      english,
      cost: LOANWORD_COST,
      nounClass: 'location',
      isGuess: false,
    };
  if (!gender) return { category: 'name', english, cost: NAME_COST };
  return { category: 'name', english, cost: 1, gender, nounClass: 'person', isGuess: false };
}

function guessHost(host: string): Guess[] {
  if (host.length > MAXIMUM_WORD_LENGTH) return [guessName(host)];
  const nounGuesses = analyzeNoun(host).flatMap(({ noun, isPlural, isLocative }) => {
    if (isLocative) return [];
    const isSuffixed = host.startsWith(noun);
    const guesses = [
      guessMisspelling,
      guessDerivedWord,
      guessCompound,
      ...(isSuffixed ? [guessLoanword] : []),
    ];
    return guesses
      .flatMap((guess) => guess(noun))
      .filter(({ category }) => noun === host || category === 'noun')
      .map((guess) => (isPlural ? { ...guess, isPlural, cost: guess.cost + 0.2 } : guess));
  });
  const modifierGuesses = analyzeModifier(host)
    .flatMap(({ modifier }) => [...guessMisspelling(modifier), ...guessCompound(modifier)])
    .filter(({ category }) => category === 'adjective');
  const name = guessName(host);
  // After a determiner or an adjective, an unknown word is a common noun.
  const noun: Guess = {
    category: 'noun',
    english: name.english.toLowerCase(),
    cost: NAME_COST + 0.3,
  };
  return [...guessAcronym(host), ...nounGuesses, ...modifierGuesses, name, noun];
}

/** Reads a word that the lexicon lacks as an acronym, a loanword, a derived word or a name. */
export function listGuessedReadings(text: string): Word[] {
  return segmentSuffixes(text).flatMap(({ host, cost, clitic, marker, isAttributive }) => {
    if (clitic || host.length < Math.min(text.length, 2)) return [];
    // A name that seems to end in a postposition usually does, if enough of it remains.
    const isLikelySuffix = host.length >= 3 && cost < 1;
    return guessHost(host).map((guess) => {
      const suffixCost = guess.cost >= NAME_COST && isLikelySuffix ? -cost : cost;
      const fields = { isGuess: true, ...guess, lemma: host, marker, isAttributive };
      return createWord(text, guess.category, { ...fields, cost: guess.cost + suffixCost });
    });
  });
}
