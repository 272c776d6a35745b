/**
 * The format of generated/keyboard/. Tables are columns of fixed-width base-90 numbers in ASCII
 * strings, which are read in place: opening the keyboard builds no objects.
 */

const FIRST_DIGIT_CODE = 35;
const BASE = 90;
const INDEX_WIDTH = 3;
const COST_STEP = 0.25;
const GUJARATI_BLOCK_START = 0x0a80;

/** Marks the start and the end of a word in the letter model. The code point is unassigned. */
export const WORD_BOUNDARY = '\u0a80';

/** Nodes in breadth-first order, so that the children of a node are adjacent. Node 0 is the root. */
export interface PackedTrie {
  letters: string;
  /** Has one more entry than there are nodes, which ends the children of the last node. */
  firstChildIndices: string;
  costs: string;
}

/** A back-off n-gram model of letters. Each node is an n-gram, and its cost is its last letter's. */
export interface LetterModel extends PackedTrie {
  backOffCosts: string;
  /** The node of the same n-gram without its first letter. */
  backOffIndices: string;
}

/** Replacing a suffix with `baseEnding` gives the word that the form is inflected from. */
export type SuffixRule = [baseEnding: string, cost: number];

export interface KeyboardData {
  /** A node's cost is the cost of the word that ends there, or Infinity. */
  words: PackedTrie;
  letterModel: LetterModel;
  suffixRules: Record<string, SuffixRule[]>;
  /** Keyed by `getLoanwordShardKey`. Each line is "<English>\t<spelling> <spelling>...". */
  loanwordShards: Record<string, string>;
  /** One word per line, commonest first. */
  commonWords: string;
}

/** Words that tell romanised Gujarati from English. Each list has a space around every entry. */
export interface DetectionData {
  /** Results of `createRomanizationKey`. */
  gujaratiKeys: string;
  englishWords: string;
}

/** Returns a key that the usual romanisations of one word share: chhe, che; maate, mate. */
export function createRomanizationKey(lowerCaseWord: string): string {
  return lowerCaseWord
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replace(/(.)\1+/g, '$1')
    .replace(/(?<=[aiu])n$/, '')
    .replace(/(?<=[aeiou][^aeiou]+)a(?=[^aeiou]+[aeiou])/g, '');
}

export function getLoanwordShardKey(englishWord: string): string {
  return englishWord.slice(0, 2);
}

function encodeDigit(value: number): string {
  return String.fromCharCode(FIRST_DIGIT_CODE + value);
}

export function encodeLetters(text: string): string {
  let encodedText = '';
  for (let index = 0; index < text.length; index++) {
    encodedText += encodeDigit(text.charCodeAt(index) - GUJARATI_BLOCK_START);
  }
  return encodedText;
}

export function encodeIndex(index: number): string {
  if (index >= BASE ** INDEX_WIDTH) throw new RangeError(`index ${index} exceeds three digits`);
  return [BASE * BASE, BASE, 1]
    .map((unit) => encodeDigit(Math.floor(index / unit) % BASE))
    .join('');
}

export function readIndex(column: string, row: number): number {
  const offset = row * INDEX_WIDTH;
  const high = column.charCodeAt(offset) - FIRST_DIGIT_CODE;
  const middle = column.charCodeAt(offset + 1) - FIRST_DIGIT_CODE;
  return (high * BASE + middle) * BASE + column.charCodeAt(offset + 2) - FIRST_DIGIT_CODE;
}

/** The highest digit stands for Infinity. */
export function encodeCost(cost: number): string {
  if (cost === Infinity) return encodeDigit(BASE - 1);
  return encodeDigit(Math.max(0, Math.min(BASE - 2, Math.round(cost / COST_STEP))));
}

export function readCost(column: string, row: number): number {
  const digit = column.charCodeAt(row) - FIRST_DIGIT_CODE;
  return digit === BASE - 1 ? Infinity : digit * COST_STEP;
}

export const ROOT_NODE = 0;
export const NO_NODE = -1;

export function findChildNode(trie: PackedTrie, node: number, encodedLetter: string): number {
  const start = readIndex(trie.firstChildIndices, node);
  const end = readIndex(trie.firstChildIndices, node + 1);
  const offset = trie.letters.slice(start, end).indexOf(encodedLetter);
  return offset === -1 ? NO_NODE : start + offset;
}
