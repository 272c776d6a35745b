import type { Meaning, PartOfSpeech } from '@/common/lexicon/lexicon-entry';

/** The kind of thing that the commonest sense of a noun denotes. */
export type NounClass =
  | 'person'
  | 'animal'
  | 'group'
  | 'time'
  | 'location'
  | 'body'
  | 'food'
  | 'substance'
  | 'condition'
  | 'event';

export interface TranslationEntry {
  headword: string;
  partOfSpeech: PartOfSpeech;
  /** Ordered by commonest sense. */
  meanings: Meaning[];
  /** Occurrences of the headword in this part of speech in WordNet's sense-tagged corpus. */
  taggedCount: number;
  /** Occurrences of the headword in SUBTLEX-US, in any part of speech. */
  frequency: number;
  nounClass?: NounClass;
}
