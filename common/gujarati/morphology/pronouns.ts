import type { Person } from './features';
import { inflectModifier } from './nominal-inflection';
import { attachPostposition, ERGATIVE_SUFFIX, GENITIVE_SUFFIXES } from './postpositions';

export interface PronounParadigm {
  direct: string;
  person: Person;
  isPlural: boolean;
  ergative: string;
  dative: string;
  /** The subject of an obligation or a wish: મારે જવું છે. */
  obligative: string;
  /** The neuter singular of the possessive. */
  genitive: string;
  /** The form before other postpositions: મારાથી, તેના પર. */
  oblique: string;
}

type PronounRow = [string, Person, 'singular' | 'plural', string, string, string, string, string];

/** Columns: direct, person, number, ergative, dative, obligative, genitive, oblique. */
const PRONOUN_ROWS: PronounRow[] = [
  ['હું', 1, 'singular', 'મેં', 'મને', 'મારે', 'મારું', 'મારા'],
  ['અમે', 1, 'plural', 'અમે', 'અમને', 'અમારે', 'અમારું', 'અમારા'],
  ['આપણે', 1, 'plural', 'આપણે', 'આપણને', 'આપણે', 'આપણું', 'આપણા'],
  ['તું', 2, 'singular', 'તેં', 'તને', 'તારે', 'તારું', 'તારા'],
  ['તમે', 2, 'plural', 'તમે', 'તમને', 'તમારે', 'તમારું', 'તમારા'],
  ['આપ', 2, 'plural', 'આપે', 'આપને', 'આપે', 'આપનું', 'આપના'],
  ['તે', 3, 'singular', 'તેણે', 'તેને', 'તેણે', 'તેનું', 'તેના'],
  ['એ', 3, 'singular', 'એણે', 'એને', 'એણે', 'એનું', 'એના'],
  ['આ', 3, 'singular', 'આણે', 'આને', 'આણે', 'આનું', 'આના'],
  ['તેણી', 3, 'singular', 'તેણીએ', 'તેણીને', 'તેણીએ', 'તેણીનું', 'તેણીના'],
  ['તેઓ', 3, 'plural', 'તેમણે', 'તેમને', 'તેમણે', 'તેમનું', 'તેમના'],
  ['એઓ', 3, 'plural', 'એમણે', 'એમને', 'એમણે', 'એમનું', 'એમના'],
  ['જે', 3, 'singular', 'જેણે', 'જેને', 'જેણે', 'જેનું', 'જેના'],
  ['જેઓ', 3, 'plural', 'જેમણે', 'જેમને', 'જેમણે', 'જેમનું', 'જેમના'],
  ['કોણ', 3, 'singular', 'કોણે', 'કોને', 'કોણે', 'કોનું', 'કોના'],
  ['શું', 3, 'singular', 'શેણે', 'શેને', 'શેણે', 'શેનું', 'શેના'],
  ['કોઈ', 3, 'singular', 'કોઈએ', 'કોઈને', 'કોઈએ', 'કોઈનું', 'કોઈના'],
  ['પોતે', 3, 'singular', 'પોતે', 'પોતાને', 'પોતે', 'પોતાનું', 'પોતાના'],
];

export const PRONOUNS: ReadonlyMap<string, PronounParadigm> = new Map(
  PRONOUN_ROWS.map(([direct, person, number, ergative, dative, obligative, genitive, oblique]) => [
    direct,
    {
      direct,
      person,
      isPlural: number === 'plural',
      ergative,
      dative,
      obligative,
      genitive,
      oblique,
    },
  ]),
);

/** Pronouns that take -માં without the genitive: તેમાં, not તેનામાં. */
const SHORT_LOCATIVE_STEMS: Record<string, string> = { તે: 'તે', એ: 'એ', આ: 'આ', જે: 'જે', શું: 'શે' };

/** Postpositions of place and company, which follow the feminine possessive: મારી પાસે. */
const FEMININE_POSTPOSITION_PATTERN = /^(પાસે|સાથે|સામે|તરફ|પાછળ|આગળ|નજીક|જોડે|વચ્ચે)/;

/** Returns the form of a pronoun with a postposition: (હું, ને) → મને, (હું, ની અંદર) → મારી અંદર. */
export function inflectPronoun(pronoun: PronounParadigm, postposition: string): string {
  const [firstWord = '', ...otherWords] = postposition.split(' ');
  const genitiveStem = pronoun.genitive.slice(0, -'ું'.length);
  if (firstWord === ERGATIVE_SUFFIX) return [pronoun.ergative, ...otherWords].join(' ');
  if (firstWord === 'ને') return [pronoun.dative, ...otherWords].join(' ');
  if (GENITIVE_SUFFIXES.includes(firstWord)) {
    return genitiveStem + postposition.slice('ન'.length);
  }
  if (FEMININE_POSTPOSITION_PATTERN.test(firstWord)) {
    const possessive = inflectModifier(pronoun.genitive, { gender: 'feminine', isPlural: false });
    return `${possessive} ${postposition}`;
  }
  const shortStem = firstWord.startsWith('માં') ? SHORT_LOCATIVE_STEMS[pronoun.direct] : undefined;
  return attachPostposition(shortStem ?? pronoun.oblique, postposition);
}
