/** Forms that agree in person and number. Columns: 1sg, 2sg, 3sg, 1pl, 2pl, 3pl. */
export const PERSONAL_SUFFIXES = {
  /** With છે, the present tense; alone, the subjunctive: કરું. */
  present: ['ું', 'ે', 'ે', 'ીએ', 'ો', 'ે'],
  future: ['ીશ', 'ીશ', 'શે', 'ીશું', 'શો', 'શે'],
};

/** Second-person forms. Columns: singular, plural (polite). */
export const IMPERATIVE_SUFFIXES = {
  imperative: ['', 'ો'],
  /** A softer or later command: કરજો. */
  futureImperative: ['જે', 'જો'],
};

/** Forms that agree in gender and number. The agreement ending follows the suffix. */
export const PARTICIPLE_SUFFIXES = {
  /** કરતું: habitual past, negative present, "while doing". */
  imperfective: 'ત',
  /** કર્યું: simple past and perfect. */
  perfective: '્ય',
  /** કરેલું: "done", as a modifier. */
  resultative: 'ેલ',
  /** કરવું. Its oblique કરવા precedes postpositions. */
  infinitive: 'વ',
  /** કરવાનું: "going to do". */
  prospective: 'વાન',
  /** કરનારું: "who does". */
  agentive: 'નાર',
};

export const INVARIANT_SUFFIXES = {
  /** કરી, before an auxiliary such as શકવું or રહેવું. */
  connective: 'ી',
  /** કરીને: "having done". */
  conjunctive: 'ીને',
  /** કરત: "would have done". */
  counterfactual: 'ત',
  /** કરેલ */
  shortResultative: 'ેલ',
  /** કરનાર */
  shortAgentive: 'નાર',
};

export type PersonalForm = keyof typeof PERSONAL_SUFFIXES;
export type ImperativeForm = keyof typeof IMPERATIVE_SUFFIXES;
export type ParticipleForm = keyof typeof PARTICIPLE_SUFFIXES;
export type InvariantForm = keyof typeof INVARIANT_SUFFIXES;
export type VerbForm = PersonalForm | ImperativeForm | ParticipleForm | InvariantForm;

export const VERB_FORMS = [
  PERSONAL_SUFFIXES,
  IMPERATIVE_SUFFIXES,
  PARTICIPLE_SUFFIXES,
  INVARIANT_SUFFIXES,
].flatMap((table) => Object.keys(table) as VerbForm[]);

/** The present tense of હોવું, in the columns of `PERSONAL_SUFFIXES`. */
export const PRESENT_COPULA_FORMS = ['છું', 'છે', 'છે', 'છીએ', 'છો', 'છે'];
