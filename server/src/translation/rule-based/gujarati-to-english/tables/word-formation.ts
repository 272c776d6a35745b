import { parseTable } from '../../parse-table';
import type { Category } from '../tree';

export interface FormationRule {
  /** Captures the base. */
  pattern: RegExp;
  /** What the base can have lost before the affix. */
  baseEndings?: string[];
  baseCategory: Category;
  category: Category;
  /** English patterns, in which * is the base. The first that is a headword wins, else the last. */
  templates: string[];
}

const TO_ADVERB = { category: 'adverb', templates: ['*ly', '*ally', '*fully', 'with *'] } as const;

function defineRule(
  pattern: RegExp,
  baseCategory: Category,
  category: Category,
  templates: readonly string[],
  baseEndings?: string[],
): FormationRule {
  return { pattern, baseCategory, category, templates: [...templates], baseEndings };
}

export const FORMATION_RULES: FormationRule[] = [
  defineRule(/^(.+)(?:પૂર્વક|ભેર)$/, 'noun', 'adverb', TO_ADVERB.templates),
  defineRule(/^(.+)પણે$/, 'adjective', 'adverb', ['*ally', '*ly']),
  defineRule(/^(.+)(?:તા|પણું|ત્વ)$/, 'adjective', 'noun', ['*ity', '*ness'], ['', 'ું']),
  defineRule(
    /^(.+)(?:ીય|િક|કીય|લક્ષી|ગત|મય|ાત્મક|કારી|સંબંધી)$/,
    'noun',
    'adjective',
    ['*al', '*ic', '*'],
    ['', 'ા', 'િ'],
  ),
  defineRule(/^(.+)(?:પૂર્ણ|ભર્ય(?:ું|ો|ી|ા)|જનક|દાયક|કારક|યુક્ત)$/, 'noun', 'adjective', [
    '*ful',
    '*ous',
    '*ing',
    '*',
  ]),
  defineRule(/^(.+)(?:હીન|રહિત|મુક્ત)$/, 'noun', 'adjective', ['*less', '*-free']),
  defineRule(/^(.+)(?:જી|શ્રી|જન)$/, 'noun', 'noun', ['*']),
  defineRule(/^(.+)ેય$/, 'numeral', 'determiner', ['all *']),
  defineRule(/^(.+)ભર$/, 'noun', 'adverb', ['throughout the *']),
  defineRule(/^(.+)ી$/, 'name', 'adjective', ['*n', '*an', '*ian', '*i', '*']),
  defineRule(/^(.{4,})ી$/, 'noun', 'adjective', ['*ern', '*al', '*']),
  defineRule(/^(.+)તમ$/, 'adjective', 'adjective', ['most *']),
  defineRule(/^(.+)ગ્રસ્ત$/, 'noun', 'adjective', ['*-affected']),
  defineRule(/^(.+)વિરોધી$/, 'noun', 'adjective', ['anti-*']),
  defineRule(/^(.+)(?:કાર|કર્તા|ધારક|દાર)$/, 'noun', 'noun', ['*er', '*r', '*ist', '* maker']),
  defineRule(/^(.+)વાસી$/, 'noun', 'noun', ['* resident']),
  defineRule(/^(.+)ીકરણ$/, 'adjective', 'noun', ['*ization']),
  defineRule(/^(?:બિન|ગેર|અન|અ)(.{4,})$/, 'adjective', 'adjective', ['un*', 'in*', 'im*', 'non-*']),
  defineRule(/^(?:બિન|ગેર)(.+)$/, 'noun', 'adjective', ['non-*']),
  defineRule(/^(?:પુનઃ|પુનર્|પુન)(.+)$/, 'noun', 'noun', ['re*', 're-*']),
  defineRule(/^(?:મહા|અતિ)(.+)$/, 'noun', 'noun', ['great *']),
  defineRule(/^(?:ઉપ|પેટા)(.{4,})$/, 'noun', 'noun', ['sub*', 'sub-*']),
];

/** The names of the Latin letters, of which initials and acronyms consist. */
export const LETTER_NAMES = parseTable(`
  એ = A; બી = B; સી = C; ડી = D; ઈ, ઇ = E; એફ = F; જી = G; એચ = H; આઈ, આઇ = I; જે = J; કે = K
  એલ = L; એમ = M; એન = N; ઓ = O; પી = P; ક્યુ, ક્યૂ = Q; આર = R; એસ = S; ટી = T; યુ, યૂ = U; વી = V
  ડબલ્યુ, ડબ્લ્યુ, ડબલ્યૂ = W; એક્સ = X; વાય = Y; ઝેડ = Z`);

/** Endings that mark a personal name, each with the gender of its bearer. */
export const HONORIFIC_PATTERNS = [
  [/..(ભાઈ|લાલ|કુમાર|સિંહ)$/, 'masculine'],
  [/..(બેન|બહેન)$/, 'feminine'],
] as const;

/** Endings of the names of towns. */
export const PLACE_NAME_PATTERN = /...(પુર|નગર|ગઢ|ાબાદ|કોટ|ધામ)$/;
