/* eslint-disable @typescript-eslint/no-require-imports -- require() defers each file to its first use. */
import type { Language } from '@/common/text/detect-language';
import {
  decodeDetails,
  decodeSummary,
  ENTRIES_PER_SHARD,
  LINE_SEPARATOR,
  type EntryDetails,
  type ShardFile,
  type SummaryFile,
  type WordIndexFile,
} from './data-format';
import type { EntrySummary } from './types';

export interface WordIndex extends Omit<WordIndexFile, 'keys'> {
  language: Language;
  keys: string[];
  /** The keys as one string, for substring search. */
  keyLines: string;
}

const INDEX_LOADERS: Record<Language, () => WordIndexFile> = {
  en: () => require('@/generated/dictionary/english-index.json'),
  gu: () => require('@/generated/dictionary/gujarati-index.json'),
};

const wordIndexes: Partial<Record<Language, WordIndex>> = {};
let summaryLines: { headwords: string[]; meanings: string[] } | undefined;

function loadWordIndex(language: Language): WordIndex {
  const file = INDEX_LOADERS[language]();
  return { ...file, language, keys: file.keys.split(LINE_SEPARATOR), keyLines: file.keys };
}

function loadSummaryLines(): { headwords: string[]; meanings: string[] } {
  const file: SummaryFile = require('@/generated/dictionary/summaries.json');
  return {
    headwords: file.headwords.split(LINE_SEPARATOR),
    meanings: file.meanings.split(LINE_SEPARATOR),
  };
}

export function getWordIndex(language: Language): WordIndex {
  return (wordIndexes[language] ??= loadWordIndex(language));
}

/** Returns the Gujarati key indices, sorted by the spelling key that ignores vowel length. */
export function getGujaratiSpellingOrder(): number[] {
  return require('@/generated/dictionary/gujarati-spelling-order.json');
}

export function getEntrySummary(entryIndex: number): EntrySummary {
  const { headwords, meanings } = (summaryLines ??= loadSummaryLines());
  return decodeSummary(headwords[entryIndex] ?? '', meanings[entryIndex] ?? '');
}

export function getEntryDetails(entryIndex: number): EntryDetails & { pronunciation?: string } {
  const shardLoaders: (() => ShardFile)[] = require('@/generated/dictionary/shard-loaders.js');
  const shard = shardLoaders[Math.floor(entryIndex / ENTRIES_PER_SHARD)]?.();
  if (shard === undefined) throw new RangeError(`No shard holds entryIndex ${entryIndex}`);
  const readLine = (lines: string): string =>
    lines.split(LINE_SEPARATOR)[entryIndex % ENTRIES_PER_SHARD] ?? '';
  return {
    ...decodeDetails(readLine(shard.details)),
    pronunciation: readLine(shard.pronunciations) || undefined,
  };
}
