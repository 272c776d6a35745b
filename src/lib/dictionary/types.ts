import type { InflectionKind } from '@/common/english/inflect';
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import type { Language } from '@/common/text/detect-language';

/** The part of an entry that lists show. Reading it loads no shard. */
export interface EntrySummary {
  id: number;
  headword: string;
  pos: PartOfSpeech;
  /** Ordered by commonest sense. */
  gujaratiMeanings: string[];
}

/** A definition and the example that illustrates it. At least one of the two is present. */
export interface Sense {
  definition?: string;
  example?: string;
}

export interface InflectedForm {
  text: string;
  kind: InflectionKind;
}

/** A headword in one part of speech. */
export interface DictEntry extends EntrySummary {
  senses: Sense[];
  /** The definitions of `senses`. */
  definitions: string[];
  /** The examples of `senses`. */
  examples: string[];
  /** Every synonym and antonym is itself a headword. */
  synonyms: string[];
  antonyms: string[];
  /** Distinct inflections that differ from the headword. */
  forms: InflectedForm[];
  /** The headword in Gujarati script, if its pronunciation is known. */
  pronunciation?: string;
}

/** How a dictionary word relates to the query that found it. */
export type MatchKind = 'exact' | 'spellingVariant' | 'baseForm' | 'prefix' | 'phrase' | 'near';

export interface WordMatch {
  /** An English headword or a Gujarati meaning, as the dictionary spells it. */
  word: string;
  language: Language;
  kind: MatchKind;
  /** The headword's entries, or the entries that have the Gujarati meaning, best first. Never empty. */
  entries: EntrySummary[];
}
