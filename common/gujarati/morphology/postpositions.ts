import { attachSuffix } from './attach-suffix';

/** The forms of the genitive -નું, which agrees with the possessed noun. */
export const GENITIVE_SUFFIXES = ['નો', 'ની', 'નું', 'ના', 'નાં'];

/** The suffix of the ergative, instrumental and locative, as written after a consonant. */
export const ERGATIVE_SUFFIX = 'ે';

/** Postpositions that standard spelling attaches to their noun, longest first. */
export const CASE_SUFFIXES = [
  'માંથી',
  ...GENITIVE_SUFFIXES.map((suffix) => `માં${suffix}`),
  'માં',
  'થી',
  'ને',
  ...GENITIVE_SUFFIXES,
  ...['ો', 'ી', 'ું', 'ા', 'ાં'].map((ending) => `વાળ${ending}`),
  ERGATIVE_SUFFIX,
];

/** Postpositions that standard spelling writes apart, but that writers often attach. */
export const SEPARATE_POSTPOSITIONS = [
  'પરથી',
  'પાસેથી',
  'પર',
  'માટે',
  'સાથે',
  'પાસે',
  'સુધી',
  'તરફ',
  'વગર',
  'વિના',
  'વિશે',
  'દ્વારા',
];

/** Emphatic particles that follow a word and its postposition: ઘરમાંય, આજેજ. */
export const CLITICS = ['યે', 'ય', 'જ'];

/** Joins an oblique form and a postposition in standard spelling: ઘરમાં, ઘર પર, ઘરની અંદર. */
export function attachPostposition(obliqueForm: string, postposition: string): string {
  const [firstWord = ''] = postposition.split(' ');
  return CASE_SUFFIXES.includes(firstWord)
    ? attachSuffix(obliqueForm, postposition)
    : `${obliqueForm} ${postposition}`;
}
