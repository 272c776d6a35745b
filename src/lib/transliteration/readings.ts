import { ALTERNATIVE_RULE_TABLES } from '@/common/gujarati/script/alternative-rules';
import { ANUSVARA, isConsonant, joinToConsonant } from '@/common/gujarati/script/letters';
import { LETTERS_BY_CLUSTER } from '@/common/gujarati/script/literal-rules';
import { COSTS } from './costs';
import { encodeLetters, WORD_BOUNDARY } from './data-format';
import { findLoanwordSpellings } from './loanwords';

export const MAX_CLUSTER_LENGTH = 4;
const MIN_LONG_LOANWORD_LENGTH = 5;
const MARK_PATTERN = /[ઁંઃ]$/;

/** One way to read a cluster of Latin letters. */
export interface Reading {
  letters: string;
  /** `letters` for the letter model, with the word boundary if they end the word. */
  encodedLetters: string;
  cost: number;
  /** Whether `letters` end in a consonant whose vowel has not been typed. */
  isAwaitingVowel: boolean;
}

/** The readings of a cluster by what precedes it, cheapest first. */
export interface Readings {
  afterVowel: Reading[];
  afterConsonant: Reading[];
}

export interface ClusterPosition {
  isInitial: boolean;
  isFinal: boolean;
}

type RuleMatch = [letters: string, cost: number];

function matchAlternativeRules(cluster: string): RuleMatch[] {
  return ALTERNATIVE_RULE_TABLES.flatMap((table) => Object.entries(table[cluster] ?? {}));
}

/** A capital selects its letter in the literal table, but an initial one can be sentence case. */
function matchRules(cluster: string, { isInitial, isFinal }: ClusterPosition): RuleMatch[] {
  const lowerCase = cluster.toLowerCase();
  const finalMatches = isFinal ? matchAlternativeRules(`${lowerCase}$`) : [];
  const matches = [...new Map([...matchAlternativeRules(lowerCase), ...finalMatches])];
  const literalLetter = cluster === lowerCase ? undefined : LETTERS_BY_CLUSTER.get(cluster);
  if (literalLetter === undefined) return matches;
  const extraCost = isInitial ? 0 : COSTS.ignoredCapital;
  return [
    [literalLetter, 0],
    ...matches.map(([letters, cost]): RuleMatch => [letters, cost + extraCost]),
  ];
}

/** Returns the readings of a match: as typed and, after a vowel, with an omitted anusvara. */
function expandMatch([letters, cost]: RuleMatch, isJoined: boolean, isFinal: boolean): Reading[] {
  const isAwaitingVowel = isConsonant(letters.slice(-1));
  const writtenLetters = isJoined ? joinToConsonant(letters) : letters;
  const variants: RuleMatch[] = [[writtenLetters, cost]];
  if (!isAwaitingVowel && !MARK_PATTERN.test(letters)) {
    const extraCost = isFinal ? COSTS.omittedFinalAnusvara : COSTS.omittedInnerAnusvara;
    variants.push([writtenLetters + ANUSVARA, cost + extraCost]);
  }
  return variants.map(([text, totalCost]) => ({
    letters: text,
    encodedLetters: encodeLetters(isFinal ? text + WORD_BOUNDARY : text),
    cost: totalCost,
    isAwaitingVowel: isAwaitingVowel && !isFinal,
  }));
}

function createReadings(matches: RuleMatch[], { isInitial, isFinal }: ClusterPosition): Readings {
  const expandMatches = (selection: RuleMatch[], isJoined: boolean): Reading[] =>
    selection.flatMap((match) => expandMatch(match, isJoined, isFinal));
  const compareCosts = (first: Reading, second: Reading): number => first.cost - second.cost;
  const letterMatches = matches.filter(([letters]) => !MARK_PATTERN.test(letters.charAt(0)));
  const unjoinedMatches = matches
    .filter(([letters]) => isConsonant(letters.charAt(0)))
    .map(([letters, cost]): RuleMatch => [letters, cost + COSTS.omittedSchwa]);
  return {
    afterVowel: expandMatches(isInitial ? letterMatches : matches, false).sort(compareCosts),
    afterConsonant: [
      ...expandMatches(letterMatches, true),
      ...expandMatches(unjoinedMatches, false),
    ].sort(compareCosts),
  };
}

const KNOWN_CLUSTERS = new Set(
  [...ALTERNATIVE_RULE_TABLES.flatMap(Object.keys), ...LETTERS_BY_CLUSTER.keys()].map((cluster) =>
    cluster.toLowerCase(),
  ),
);
const readingsCache = new Map<string, Readings>();

/** Returns the readings that the rule tables give for `cluster`, if they have any. */
export function getRuleReadings(cluster: string, position: ClusterPosition): Readings | undefined {
  if (!KNOWN_CLUSTERS.has(cluster.toLowerCase())) return undefined;
  const key = `${position.isInitial ? '^' : ''}${cluster}${position.isFinal ? '$' : ''}`;
  const readings =
    readingsCache.get(key) ?? createReadings(matchRules(cluster, position), position);
  readingsCache.set(key, readings);
  return readings;
}

/** Returns the readings of the start of a word as an English word. A short one is often chance. */
export function getLoanwordReadings(prefix: string, isFinal: boolean): Readings {
  const cost = prefix.length < MIN_LONG_LOANWORD_LENGTH ? COSTS.shortLoanword : COSTS.longLoanword;
  const matches = findLoanwordSpellings(prefix.toLowerCase()).map((text): RuleMatch => [
    text,
    cost,
  ]);
  return createReadings(matches, { isInitial: true, isFinal });
}
