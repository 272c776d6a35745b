import { parseTable } from '../../parse-table';

export const COORDINATORS = parseTable(`
  and = અને; or = કે; but = પણ; so, and so = એટલે; yet = છતાં; nor = કે; then, and then = અને પછી
  as well as = તેમજ; but also = પણ; otherwise, or else = નહીંતર; whereas = જ્યારે; however = જોકે
`);

export const FORMAL_COORDINATORS = parseTable('or = અથવા; but = પરંતુ; so, and so = તેથી');

export interface Subordinator {
  /** `_` stands for the clause. */
  pattern: string;
  /** The pattern where the clause follows the main clause in English, and stays there. */
  trailingPattern?: string;
  /** An English present tense becomes the subjunctive: જ્યારે તે આવે. */
  isSubjunctive?: boolean;
  /** Gujarati negates the clause: unless → જો … ન. */
  isNegated?: boolean;
}

export const SUBORDINATORS: ReadonlyMap<string, Subordinator> = new Map(
  Object.entries({
    if: { pattern: 'જો _ તો', isSubjunctive: true },
    'only if': { pattern: 'જો _ તો જ', isSubjunctive: true },
    'in case': { pattern: 'જો _ તો', isSubjunctive: true },
    'provided that': { pattern: 'જો _ તો', isSubjunctive: true },
    unless: { pattern: 'જો _ તો', isSubjunctive: true, isNegated: true },
    'even if': { pattern: '_ તો પણ', isSubjunctive: true },
    when: { pattern: 'જ્યારે _ ત્યારે', isSubjunctive: true },
    whenever: { pattern: 'જ્યારે પણ _ ત્યારે', isSubjunctive: true },
    'by the time': { pattern: '_ ત્યાં સુધીમાં', isSubjunctive: true },
    while: { pattern: 'જ્યારે _ ત્યારે' },
    where: { pattern: 'જ્યાં _ ત્યાં', trailingPattern: 'જ્યાં _' },
    wherever: { pattern: 'જ્યાં પણ _ ત્યાં', isSubjunctive: true },
    before: { pattern: '_ તે પહેલાં', isSubjunctive: true },
    after: { pattern: '_ પછી', isSubjunctive: true },
    once: { pattern: 'એકવાર _ પછી', isSubjunctive: true },
    until: { pattern: '_ ત્યાં સુધી', isSubjunctive: true },
    till: { pattern: '_ ત્યાં સુધી', isSubjunctive: true },
    'as long as': { pattern: 'જ્યાં સુધી _ ત્યાં સુધી', isSubjunctive: true },
    'as soon as': { pattern: '_ કે તરત જ', isSubjunctive: true },
    since: { pattern: '_ તેથી', trailingPattern: 'કારણ કે _' },
    'ever since': { pattern: '_ ત્યારથી' },
    because: { pattern: '_ તેથી', trailingPattern: 'કારણ કે _' },
    as: { pattern: '_ તેથી', trailingPattern: 'કારણ કે _' },
    'now that': { pattern: 'હવે _ એટલે' },
    although: { pattern: '_ તેમ છતાં', trailingPattern: 'જોકે _' },
    though: { pattern: '_ તેમ છતાં', trailingPattern: 'જોકે _' },
    'even though': { pattern: '_ તેમ છતાં' },
    'so that': { pattern: '_ તે માટે', trailingPattern: 'જેથી _', isSubjunctive: true },
    'as if': { pattern: 'જાણે _ તેમ', isSubjunctive: true },
    'as though': { pattern: 'જાણે _ તેમ', isSubjunctive: true },
    than: { pattern: '_ તેના કરતાં' },
  }),
);

/** The postposition that replaces the conjunction where the clause can be non-finite: હોવા છતાં. */
export const NON_FINITE_SUBORDINATORS = parseTable(`
  although, though, even though = છતાં; since, because, as = થી; before = પહેલાં; after = પછી`);
