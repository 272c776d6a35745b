import { createLookupKey } from '@/common/text/lookup-key';
import { getEntryDetails, getEntrySummary, getWordIndex } from './bundled-data';
import { listInflectedForms } from './inflected-forms';
import type { DictEntry, EntrySummary } from './types';
import { findKeyIndex, listEntryIndices } from './word-index';

/** Entries that differ only in case or punctuation share a key; those spelled `headword` lead. */
function findEntryIndices(headword: string): number[] {
  const key = createLookupKey(headword);
  if (key === '') return [];
  const index = getWordIndex('en');
  const keyIndex = findKeyIndex(index, key);
  if (keyIndex === undefined) return [];
  const isExact = (entryIndex: number): boolean =>
    getEntrySummary(entryIndex).headword === headword;
  const entryIndices = listEntryIndices(index, keyIndex);
  return [
    ...entryIndices.filter(isExact),
    ...entryIndices.filter((entryIndex) => !isExact(entryIndex)),
  ];
}

function readEntry(entryIndex: number): DictEntry {
  const summary = getEntrySummary(entryIndex);
  const { isInflected, ...details } = getEntryDetails(entryIndex);
  return {
    ...summary,
    ...details,
    definitions: details.senses.flatMap(({ definition }) => definition ?? []),
    examples: details.senses.flatMap(({ example }) => example ?? []),
    forms: isInflected ? listInflectedForms(summary.headword, summary.pos) : [],
  };
}

/** Returns all entries of `headword`, commonest part of speech first, or [] if it has none. */
export function getEntries(headword: string): DictEntry[] {
  return findEntryIndices(headword).map(readEntry);
}

/** Like `getEntries`, for lists: it loads no shard. */
export function getEntrySummaries(headword: string): EntrySummary[] {
  return findEntryIndices(headword).map(getEntrySummary);
}
