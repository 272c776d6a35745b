import type { Direction } from '@/common/api/contract';
import { findEnglishBaseForms } from '@/common/english/find-base-forms';
import { findGujaratiBaseForms } from '@/common/gujarati/morphology/base-forms';
import { findEntries, TRANSLATION_ENTRIES } from './lexicon/lexicon';

let headwordsByMeaning: Map<string, string> | undefined;

/** Maps each Gujarati meaning to the commonest headword among those that list it earliest. */
function indexHeadwords(): Map<string, string> {
  const rows = TRANSLATION_ENTRIES.flatMap(({ headword, frequency, meanings }) =>
    meanings.map(({ text }, rank) => ({ text, headword, rank, frequency })),
  ).sort((first, second) => second.rank - first.rank || first.frequency - second.frequency);
  return new Map(rows.map(({ text, headword }) => [text, headword]));
}

function glossEnglishWord(word: string): string {
  const baseForms = findEnglishBaseForms(word.toLowerCase()).map(({ base }) => base);
  const [entry] = [word, ...baseForms].flatMap(findEntries);
  return entry?.meanings[0]?.text ?? word;
}

function glossGujaratiWord(word: string): string {
  const index = (headwordsByMeaning ??= indexHeadwords());
  return [word, ...findGujaratiBaseForms(word)].flatMap((form) => index.get(form) ?? [])[0] ?? word;
}

/** Replaces each word by the first meaning of its base form: the baseline for the grammar. */
export function glossWords(text: string, direction: Direction): string {
  return direction === 'en-gu'
    ? text.replace(/\b[a-z']+\b/gi, glossEnglishWord)
    : text.replace(/[ઁ-ૣ]+/g, glossGujaratiWord);
}
