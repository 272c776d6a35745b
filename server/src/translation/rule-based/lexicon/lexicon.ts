import type { Meaning, PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { readGeneratedJson } from './read-generated';
import type { TranslationEntry } from './translation-entry';

export const TRANSLATION_ENTRIES: readonly TranslationEntry[] =
  readGeneratedJson<TranslationEntry[]>('lexicon.json');

const ENTRIES_BY_HEADWORD = new Map<string, TranslationEntry[]>();
for (const entry of TRANSLATION_ENTRIES) {
  const key = entry.headword.toLowerCase();
  ENTRIES_BY_HEADWORD.set(key, [...(ENTRIES_BY_HEADWORD.get(key) ?? []), entry]);
}

/** Returns the entries of an English headword in every part of speech, ignoring case. */
export function findEntries(headword: string): TranslationEntry[] {
  return ENTRIES_BY_HEADWORD.get(headword.toLowerCase()) ?? [];
}

/** Prefers the entry that has the case of `headword`: "march" and "March" are distinct. */
export function findEntry(
  headword: string,
  partOfSpeech: PartOfSpeech,
): TranslationEntry | undefined {
  let match: TranslationEntry | undefined;
  for (const entry of findEntries(headword)) {
    if (entry.partOfSpeech !== partOfSpeech) continue;
    if (entry.headword === headword) return entry;
    match ??= entry;
  }
  return match;
}

function listMeanings(accepts: (meaning: Meaning) => boolean): string[] {
  return TRANSLATION_ENTRIES.flatMap(({ meanings }) =>
    meanings.filter(accepts).map(({ text }) => text),
  );
}

/** Gujarati nouns in -ું that are not also modifiers: માથું, but not પૂરું. */
const NOUNS_IN_UN = new Set(
  listMeanings(({ text, gender }) => gender !== undefined && text.endsWith('ું')),
);
for (const text of listMeanings(({ isVariable }) => isVariable === true)) NOUNS_IN_UN.delete(text);

/** Returns whether the Gujarati `word`, in the neuter singular, is a modifier that agrees. */
export function isVariableModifier(word: string): boolean {
  return word.endsWith('ું') && !NOUNS_IN_UN.has(word);
}
