/** The general costs of the ranking, in nats. A lower total is a likelier candidate. */
export const COSTS = {
  /** Two typed consonants with an untyped inherent vowel between them: `gharma`. */
  omittedSchwa: 1,
  /** An anusvara that is not typed, inside a word and at its end: `pach`, `hu`. */
  omittedInnerAnusvara: 2.5,
  omittedFinalAnusvara: 0.8,
  /** A capital inside a word that is read as a small letter. */
  ignoredCapital: 4,
  /** An English word that is read by its pronunciation. */
  longLoanword: 2.2,
  shortLoanword: 3.5,
  /** A listed word with a suffix, in addition to the suffix's own cost. */
  unlistedInflection: 0.5,
  /** Two listed words joined. */
  compound: 3,
  /** A word that only the letter model supports. */
  unlistedWord: 4,
  /** A common word that has more letters than were typed. */
  completion: 7,
};

/** Multipliers of costs, relative to those of the rules. */
export const WEIGHTS = {
  /** The letter model during the search. */
  search: 0.8,
  /** The word list and the letter model in the final ranking. */
  word: 0.8,
  letterModel: 0.2,
};
