import type { VerbReading } from '@/common/gujarati/morphology/analyze-verb';
import type { VerbAgreement } from '@/common/gujarati/morphology/features';
import type { VerbDerivation } from '@/common/gujarati/morphology/verb-derivation';
import type { Gender } from '@/common/lexicon/lexicon-entry';
import type { VerbFeatures } from '../clause';
import type { NounClass } from '../lexicon/translation-entry';

export type Category =
  | 'noun'
  | 'name'
  | 'pronoun'
  | 'determiner'
  | 'numeral'
  | 'adjective'
  | 'degree'
  | 'adverb'
  | 'verb'
  | 'postposition'
  | 'negation'
  | 'particle'
  | 'conjunction'
  | 'interjection'
  | 'parenthesis'
  | 'punctuation';

export const GENITIVE = 'નું';
/** Marks objects, recipients and experiencers. */
export const DATIVE = 'ને';
/** Marks agents, the subjects of obligations, places and times. */
export const ERGATIVE = 'એ';

export interface CaseMarking {
  /** The postposition in its citation form. Empty in the direct case. */
  marker: string;
  /** The phrase can modify a following noun: ઘરનું, ઘર માટેનું, કરેલું. */
  isAttributive?: boolean;
}

/** One reading of a word or of a multi-word expression. */
export interface Word extends CaseMarking {
  text: string;
  category: Category;
  /** The Gujarati citation form. */
  lemma: string;
  /** The English base form. A verb gets its sense later, from its clause. */
  english: string;
  /** Lower is likelier. */
  cost: number;
  isPlural?: boolean;
  gender?: Gender;
  nounClass?: NounClass;
  /** Verbs: each form of `lemma` that has this spelling. */
  forms?: VerbReading[];
  derivation?: VerbDerivation;
  /** An attached emphatic particle. */
  clitic?: string;
  /** The reading comes from sound or word formation, not from the lexicon. */
  isGuess?: boolean;
  /** Another word or sense with this spelling is at least as likely. */
  isContested?: boolean;
  /** The reading is an English word that sounds like `text`. */
  isLoanword?: boolean;
  /** The word occurs only in conjunct verbs: શરૂ. */
  isBound?: boolean;
}

export type NonFiniteForm =
  'gerund' | 'infinitive' | 'conjunctive' | 'imperfective' | 'perfective' | 'agentive';

/** A main verb with its auxiliaries and negation. */
export interface VerbGroup extends VerbFeatures {
  nonFiniteForm?: NonFiniteForm;
  isImperative?: boolean;
  /** A present form without છે: કરું, કરીએ. */
  isSubjunctive?: boolean;
  /** The form agrees with the object of a transitive verb, whose subject is ergative. */
  isPerfective?: boolean;
  /** The imperfective past: કરતો હતો. */
  isHabitual?: boolean;
  /** The clause ends in કે નહીં or કે કેમ. */
  hasAlternative?: boolean;
  /** The future perfect as a guess about the past: ગયા હશે. */
  isInferred?: boolean;
  /** A participle that describes a state: તૂટેલું છે, બેઠો છે. */
  isResultative?: boolean;
  /** The second verb of a compound: જવું in લઈ જવું. */
  vector?: string;
  /** An English verb that governs the main verb: "start" for કરવા લાગ્યો. */
  catenative?: string;
  /** The agreements that every verb of the group allows. */
  agreements: VerbAgreement[];
}

/** A node of the dependency tree. A phrase with `verb` is a clause. */
export interface Phrase extends CaseMarking {
  head: Word;
  /** In source order, which is before the head. */
  dependents: Phrase[];
  verb?: VerbGroup;
  /** Phrases that precede this one in a coordination, and share its marker. */
  coordination?: { conjunction: string; items: Phrase[] };
  /** The lemma of a following focus particle: જ, પણ. */
  particle?: string;
  /** English text that follows the head: a number, or a parenthesis. */
  label?: string;
  /** The phrase that an adjective governs. */
  complement?: Phrase;
  /** A finite relative clause. */
  relativeClause?: Phrase;
  hasComma?: boolean;
}

/** A finite clause or a verbless fragment, with the words that link it to its neighbours. */
export interface Segment {
  conjunctions: Word[];
  /** One finite clause, or the phrases of a fragment. */
  phrases: Phrase[];
  /** The punctuation after the segment. */
  punctuation: string;
}
