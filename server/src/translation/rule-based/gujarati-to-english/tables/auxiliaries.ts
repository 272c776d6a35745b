import type { VerbForm } from '@/common/gujarati/morphology/verb-suffixes';
import type { VerbGroup, Word } from '../tree';

export const COPULA = 'હોવું';
/** The defective verb "to be needed", which is also the auxiliary "should". */
export const NECESSITY_VERB = 'જોઈએ';

export interface AuxiliaryRule {
  /** The form of the verb before the auxiliary. */
  form: VerbForm;
  /** The postposition of that verb. */
  marker?: string;
  /** The agreement ending of that verb, where it is fixed. */
  ending?: string;
  auxiliaries: string[];
  features: Partial<VerbGroup>;
}

/** Second verbs of compounds, which add aspect or direction that English leaves out. */
export const VECTOR_VERBS = [
  ...['જવું', 'લેવું', 'દેવું', 'નાખવું', 'નાંખવું', 'આપવું', 'પડવું', 'આવવું', 'ઊઠવું'],
  ...['મૂકવું', 'રાખવું', 'બેસવું', 'કાઢવું', 'જોવું', 'વળવું', 'પાડવું', 'નીકળવું'],
];

/** The first rule that matches applies. The copula that sets the tense is not listed here. */
const AUXILIARY_RULES: AuxiliaryRule[] = [
  { form: 'connective', auxiliaries: ['શકવું', 'જાણવું'], features: { modality: 'ability' } },
  { form: 'connective', auxiliaries: ['શકાવું'], features: { modality: 'ability', isPassive: true } },
  { form: 'connective', auxiliaries: ['રહેવું'], features: { isProgressive: true } },
  { form: 'connective', auxiliaries: ['ચૂકવું'], features: { isPerfect: true } },
  { form: 'connective', auxiliaries: VECTOR_VERBS, features: {} },
  { form: 'infinitive', marker: 'માં', auxiliaries: ['આવવું'], features: { isPassive: true } },
  { form: 'infinitive', auxiliaries: ['પડવું', 'રહેવું'], features: { modality: 'obligation' } },
  { form: 'infinitive', auxiliaries: [NECESSITY_VERB], features: { modality: 'advice' } },
  {
    form: 'infinitive',
    auxiliaries: ['માગવું', 'માંગવું', 'ઇચ્છવું', 'ચાહવું'],
    features: { catenative: 'want to' },
  },
  { form: 'infinitive', auxiliaries: ['લાગવું', 'માંડવું'], features: { catenative: 'start to' } },
  { form: 'infinitive', auxiliaries: ['દેવું'], features: { catenative: 'let' } },
  { form: 'infinitive', auxiliaries: ['મળવું'], features: { catenative: 'get to' } },
  { form: 'imperfective', auxiliaries: ['રહેવું'], features: { catenative: 'keep' } },
  { form: 'imperfective', auxiliaries: ['જવું'], features: { isProgressive: true } },
  { form: 'perfective', ending: 'ા', auxiliaries: ['કરવું'], features: { catenative: 'keep' } },
];

/** Returns the rule by which the verb `next` is an auxiliary of `verb`. */
export function findAuxiliaryRule(verb: Word, next: Word): AuxiliaryRule | undefined {
  const [infinitive = '', lemma = ''] = [next.forms?.[0]?.infinitive, next.lemma].map((verb) =>
    verb?.replace(/^ચુક/, 'ચૂક').replace(/^ઈચ્છ/, 'ઇચ્છ').replace(/^મુક/, 'મૂક'),
  );
  return AUXILIARY_RULES.find(
    ({ form, marker = '', ending = '', auxiliaries }) =>
      verb.marker === marker &&
      verb.text.endsWith(ending) &&
      verb.forms?.some((reading) => reading.form === form) &&
      (auxiliaries.includes(infinitive) || (form === 'connective' && auxiliaries.includes(lemma))),
  );
}
