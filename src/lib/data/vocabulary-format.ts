/** The format of generated/vocabulary/, which scripts/build/vocabulary.ts writes. */
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';

export interface VocabWord {
  id: number;
  categoryId: string;
  /** A dictionary headword. */
  english: string;
  pos: PartOfSpeech;
  gujarati: string;
  /** `gujarati` in Latin letters. */
  transliteration: string;
  /** `english` in Gujarati script, if its pronunciation is known. */
  pronunciation?: string;
  example: string;
  gujaratiExample: string;
}

export interface VocabCategory {
  id: string;
  name: string;
  gujaratiName: string;
  /** A Material Design Icons name. */
  icon: string;
  order: number;
  words: VocabWord[];
}

export interface VocabularyFile {
  /** Sorted by `order`. */
  categories: VocabCategory[];
  /** The cycle of Word of the day. */
  dailyWordIds: number[];
}

/** Maps a lower-case headword to the other headwords that can sound the same. */
export type HomophoneFile = Record<string, string[]>;
