export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'numeral',
  'phrase',
  'name',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export type Gender = 'masculine' | 'feminine' | 'neuter';

/** `dative`: the English subject becomes a dative experiencer, as with ગમવું. */
export type Transitivity = 'transitive' | 'intransitive' | 'dative';

/** One Gujarati meaning of a headword, with the grammar of the Gujarati word. */
export interface Meaning {
  text: string;
  /** Nouns and names. */
  gender?: Gender;
  /** Nouns and names that are used in the plural, such as ચોખા. */
  isPlural?: boolean;
  /** Modifiers that agree with their noun. `text` is the neuter singular. */
  isVariable?: boolean;
  /** Verbs. `text` is the infinitive. */
  transitivity?: Transitivity;
  /** Verbs: the postposition that the English direct object takes, such as ની in રાહ જોવી. */
  objectPostposition?: string;
}

/** One row of data/lexicon/: a headword in one part of speech. */
export interface LexiconEntry {
  id: number;
  headword: string;
  partOfSpeech: PartOfSpeech;
  /** Ordered by commonest sense. */
  meanings: Meaning[];
  definition?: string;
  example?: string;
}
