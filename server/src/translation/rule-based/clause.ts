/**
 * The structure of a sentence, between parsing and generation. Words are English headwords in both
 * directions; the lexicon gives their Gujarati meanings and grammar.
 */

export type Tense = 'present' | 'past' | 'future';

export type Modality =
  | 'ability' // can, શકવું
  | 'permission' // may
  | 'possibility' // might
  | 'advice' // should, જોઈએ
  | 'obligation' // must, have to, પડવું
  | 'need' // need to
  | 'desire' // want to, મારે જવું છે
  | 'intention' // going to, જવાનો છું
  | 'proposal' // shall we
  | 'habit' // used to
  | 'conditional'; // would

export type Mood = 'statement' | 'question' | 'imperative' | 'hortative';

export interface VerbFeatures {
  tense: Tense;
  isPerfect?: boolean;
  isProgressive?: boolean;
  isPassive?: boolean;
  isNegative?: boolean;
  modality?: Modality;
}

export interface NounPhrase {
  type: 'noun';
  /** A headword; for a name, a number or a literal, the source text. */
  head: string;
  category: 'common' | 'pronoun' | 'name' | 'number' | 'literal' | 'clockTime' | 'date';
  isPlural?: boolean;
  determiner?: string;
  possessor?: Nominal;
  /** Numerals in source order: digits as written, or headwords. */
  quantity?: string[];
  /** A number or code after the head: "room 12", the year of a date. */
  label?: string;
  /** A word that limits the whole phrase: only, even, about, at least. */
  limiter?: string;
  modifiers?: (AdjectivePhrase | NounPhrase)[];
  postmodifiers?: Postmodifier[];
  /** The phrase modifies another noun: "health" in "health centre". */
  isModifier?: boolean;
  /** The meaning of the head that another word of the sentence selects. */
  contextSense?: string;
  /** The phrase is the antecedent, standing in for the relative pronoun inside its clause. */
  isRelativePronoun?: boolean;
  /** The opening quotation mark, if the phrase is quoted. */
  quotationMark?: string;
}

export interface NounCoordination {
  type: 'nounCoordination';
  conjunction: string;
  items: Nominal[];
}

/** A clause is a nominal as a gerund or as a free relative: "smoking", "what he said". */
export type Nominal = NounPhrase | NounCoordination | Clause;

export interface AdjectivePhrase {
  type: 'adjective';
  head: string;
  /** Set where `head` is a verb: "broken", "running". */
  participle?: 'present' | 'past';
  degree?: 'comparative' | 'superlative';
  /** Adverbs of degree or manner before the head. */
  intensifiers?: string[];
  /** How much more: "two years" in "two years younger". */
  measure?: NounPhrase;
  complement?: PrepositionalPhrase | Clause;
  conjunct?: { conjunction: string; phrase: AdjectivePhrase };
}

export interface AdverbPhrase {
  type: 'adverb';
  head: string;
  degree?: 'comparative' | 'superlative';
  intensifiers?: string[];
}

export interface PrepositionalPhrase {
  type: 'preposition';
  /** Empty for a noun phrase that is an adverbial by itself: "next week". */
  preposition: string;
  /** Absent where the preposition is stranded. */
  object?: Nominal;
}

export interface SubordinateClause {
  type: 'subordinate';
  /** Empty for an infinitive of purpose and for a participle clause. */
  conjunction: string;
  clause: Sentence;
}

export interface RelativeClause {
  type: 'relative';
  /** The relative pronoun is inside the clause, in the role that it has there. */
  clause: Sentence;
  isNonRestrictive?: boolean;
}

export interface Apposition {
  type: 'apposition';
  phrase: Phrase;
  isBracketed?: boolean;
}

export type Postmodifier = PrepositionalPhrase | RelativeClause | Apposition | AdverbPhrase;

export type Adjunct = AdverbPhrase | PrepositionalPhrase | SubordinateClause | Apposition;

export type Predicate = Nominal | AdjectivePhrase;

export interface Clause extends VerbFeatures {
  type: 'clause';
  mood: Mood;
  /** Absent in a finite clause. */
  nonFiniteForm?: 'infinitive' | 'gerund' | 'participle';
  /** A headword, which can have several words: "give up". */
  verb: string;
  subject?: Nominal;
  object?: Nominal;
  indirectObject?: Nominal;
  /** What a copula says of the subject, or another verb of the object. */
  predicate?: Predicate;
  /** A reported clause, or a non-finite clause that the verb governs. */
  complement?: Sentence;
  isYesNoQuestion?: boolean;
  /** "There is". */
  isExistential?: boolean;
  /** Adjuncts before the subject. A detached one is followed by a comma. */
  leadingAdjuncts?: (Adjunct & { isDetached?: boolean })[];
  adjuncts: Adjunct[];
  /** The opening quotation mark, if the clause is direct speech. */
  quotationMark?: string;
}

export interface ClauseCoordination {
  type: 'clauseCoordination';
  /** A conjunction, or a punctuation mark that joins the clauses. */
  conjunction: string;
  first: Sentence;
  /** Without a subject, it shares the subject of `first`. */
  second: Sentence;
  quotationMark?: string;
}

export type Sentence = Clause | ClauseCoordination;

export type Phrase = Sentence | Nominal | AdjectivePhrase | Adjunct;
