import { AGREEMENTS } from './features';
import { inflectModifier } from './nominal-inflection';

/** Returns the agreement forms of a modifier, each followed by `suffix`: થોડું + ક → થોડીક. */
function listAgreementForms(modifier: string, suffix = ''): string[] {
  return AGREEMENTS.map((agreement) => inflectModifier(modifier, agreement) + suffix);
}

/** Forms that no paradigm generates, with their base forms, best first. */
const LISTED_FORM_ROWS: [forms: string[], baseForms: string[]][] = [
  // Modifiers whose stem is one consonant, or that have an irregular feminine.
  [listAgreementForms('નું'), ['નું']],
  [[...listAgreementForms('શું'), ...listAgreementForms('શાનું'), 'શાથી', 'શામાં'], ['શું']],
  [['કઈ'], ['કયું']],
  // The indefinite -ક follows the agreement ending.
  [listAgreementForms('કેટલું', 'ક'), ['કેટલુંક', 'કેટલાક']],
  [listAgreementForms('થોડું', 'ક'), ['થોડું', 'થોડુંક']],
  [listAgreementForms('કશું', 'ક'), ['કશુંક', 'કશું']],
  // Second perfectives.
  [[...listAgreementForms('કીધું'), ...listAgreementForms('કીધેલું'), 'કીધેલ'], ['કહેવું']],
  [
    [...listAgreementForms('દીઠું'), ...listAgreementForms('દીઠેલું'), 'દીઠેલ'],
    ['જોવું', 'દેખવું'],
  ],
  // The defective verb "be needed", and colloquial commands.
  [['જોઈશે'], ['જોઈએ']],
  [['જાવ'], ['જવું']],
  [['થાવ'], ['થવું']],
  // Adverbs of time lose -ે before a postposition: ક્યારથી, ત્યાર પછી.
  [['ક્યાર'], ['ક્યારે']],
  [['જ્યાર'], ['જ્યારે']],
  [['ત્યાર'], ['ત્યારે']],
  [['અત્યાર'], ['અત્યારે']],
  // Formal variants.
  [['અમો'], ['અમે']],
  [['તમો'], ['તમે']],
  [['વિષે'], ['વિશે']],
];

export const LISTED_FORMS: ReadonlyMap<string, string[]> = new Map(
  LISTED_FORM_ROWS.flatMap(([forms, baseForms]) => forms.map((form) => [form, baseForms] as const)),
);

/** Plural pronouns that are rare in the direct case, with the pronoun that is used in their place. */
export const PRONOUN_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['એઓ', 'તેઓ'],
  ['જેઓ', 'જે'],
]);
