/**
 * The format of generated/dictionary/, which scripts/build/dictionary.ts writes.
 *
 * Records are delimited strings because arrays of objects take several times the bytecode and heap.
 * English and Gujarati are in separate strings because Hermes stores ASCII text in half the space.
 */
import { PARTS_OF_SPEECH } from '@/common/lexicon/lexicon-entry';
import type { EntrySummary, Sense } from './types';

export const ENTRIES_PER_SHARD = 128;
export const LINE_SEPARATOR = '\n';
const FIELD_SEPARATOR = '\t';
const LIST_SEPARATOR = '|';

/** The keys of one length, for the near-match search. */
export interface LengthBucket {
  keyIndices: number[];
  letterMasks: number[];
}

/** The searchable words of one language. */
export interface WordIndexFile {
  /** Sorted lookup keys, one per line. */
  keys: string;
  /** The frequency rank of each key; 0 is the commonest. */
  ranks: number[];
  /** Key `i` has the entries `entryIndices[entryOffsets[i]]` up to `entryOffsets[i + 1]`. */
  entryOffsets: number[];
  entryIndices: number[];
  /** Indexed by key length. */
  lengthBuckets: LengthBucket[];
}

/** One line per entry in each string. */
export interface SummaryFile {
  headwords: string;
  meanings: string;
}

/** One line per entry in each string. */
export interface ShardFile {
  details: string;
  pronunciations: string;
}

export interface EntryDetails {
  senses: Sense[];
  synonyms: string[];
  antonyms: string[];
  /** False for uncountable nouns, ungradable adjectives and the like. */
  isInflected: boolean;
}

function decodeList(field: string): string[] {
  return field === '' ? [] : field.split(LIST_SEPARATOR);
}

export function encodeSummaries(summaries: EntrySummary[]): SummaryFile {
  return {
    headwords: summaries
      .map(({ id, headword, pos }) =>
        [id, headword, PARTS_OF_SPEECH.indexOf(pos)].join(FIELD_SEPARATOR),
      )
      .join(LINE_SEPARATOR),
    meanings: summaries
      .map(({ gujaratiMeanings }) => gujaratiMeanings.join(LIST_SEPARATOR))
      .join(LINE_SEPARATOR),
  };
}

export function decodeSummary(headwordLine: string, meaningLine: string): EntrySummary {
  const [id, headword = '', posIndex] = headwordLine.split(FIELD_SEPARATOR);
  const pos = PARTS_OF_SPEECH[Number(posIndex)];
  if (pos === undefined) throw new SyntaxError(`Malformed summary line "${headwordLine}"`);
  return { id: Number(id), headword, pos, gujaratiMeanings: decodeList(meaningLine) };
}

export function encodeDetails({ senses, synonyms, antonyms, isInflected }: EntryDetails): string {
  return [
    isInflected ? '1' : '',
    synonyms.join(LIST_SEPARATOR),
    antonyms.join(LIST_SEPARATOR),
    ...senses.flatMap(({ definition = '', example = '' }) => [definition, example]),
  ].join(FIELD_SEPARATOR);
}

export function decodeDetails(record: string): EntryDetails {
  const [inflectedFlag, synonyms = '', antonyms = '', ...texts] = record.split(FIELD_SEPARATOR);
  return {
    isInflected: inflectedFlag === '1',
    synonyms: decodeList(synonyms),
    antonyms: decodeList(antonyms),
    senses: Array.from({ length: texts.length / 2 }, (_, index) => ({
      definition: texts[index * 2] || undefined,
      example: texts[index * 2 + 1] || undefined,
    })),
  };
}

/** Returns a bit set of the letters in `key`. Letters can share a bit; 30 bits stay a small integer. */
export function createLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0; index < key.length; index++) mask |= 1 << (key.charCodeAt(index) % 30);
  return mask;
}
