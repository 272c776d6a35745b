import { VERB_AGREEMENTS, type NominalCase, type VerbAgreement } from './features';
import { IRREGULAR_VERBS } from './irregular-verbs';
import {
  attachVerbSuffix,
  getRegularSuffix,
  INFINITIVE_ENDING,
  inflectPresentCopula,
  inflectVerb,
} from './verb-inflection';
import { IMPERATIVE_SUFFIXES, VERB_FORMS, type VerbForm } from './verb-suffixes';

export interface VerbReading {
  infinitive: string;
  /** `copula` is છે, its other persons, and નથી. */
  form: VerbForm | 'copula';
  /** Every agreement that has this spelling, in the direct or the oblique case. */
  agreements: VerbAgreement[];
  /** નથી and નહોતું, which contain the negation. */
  isNegative?: boolean;
}

/** The agreements of one verb form that share a suffix, and one of them as a representative. */
interface ParadigmCell {
  form: VerbForm;
  suffix: string;
  agreement: VerbAgreement;
  nominalCase: NominalCase;
  agreements: VerbAgreement[];
}

const MAXIMUM_SUFFIX_LENGTH = 5;
/** One stem of each kind that spells suffixes differently: consonant, ા, other vowel. */
const MODEL_STEMS = ['કર', 'ગા', 'જો'];
const FIRST_PERSON_PLURAL_AGREEMENTS = VERB_AGREEMENTS.filter(
  ({ person, isPlural }) => person === 1 && isPlural,
);

function listParadigmCells(form: VerbForm): ParadigmCell[] {
  const cells = new Map<string, ParadigmCell>();
  for (const nominalCase of ['direct', 'oblique'] as const) {
    for (const agreement of VERB_AGREEMENTS) {
      if (form in IMPERATIVE_SUFFIXES && agreement.person !== 2) continue;
      const suffix = getRegularSuffix(form, agreement, nominalCase);
      const cell = cells.get(suffix) ?? { form, suffix, agreement, nominalCase, agreements: [] };
      if (!cell.agreements.includes(agreement)) cell.agreements.push(agreement);
      cells.set(suffix, cell);
    }
  }
  return [...cells.values()];
}

function appendToIndex<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key) ?? [];
  if (!values.includes(value)) index.set(key, [...values, value]);
}

const PARADIGM_CELLS = VERB_FORMS.flatMap(listParadigmCells);

function inflectCell(infinitive: string, cell: ParadigmCell): string {
  return inflectVerb(infinitive, cell.form, cell.agreement, cell.nominalCase);
}

function indexCellsBySpelling(): Map<string, ParadigmCell[]> {
  const index = new Map<string, ParadigmCell[]>();
  for (const cell of PARADIGM_CELLS) {
    for (const stem of MODEL_STEMS) {
      appendToIndex(index, attachVerbSuffix(stem, cell.suffix).slice(stem.length), cell);
    }
  }
  return index;
}

function indexIrregularForms(): Map<string, VerbReading[]> {
  const index = new Map<string, VerbReading[]>();
  const infinitive = 'હોવું';
  for (const word of new Set(VERB_AGREEMENTS.map(inflectPresentCopula))) {
    const agreements = VERB_AGREEMENTS.filter((value) => inflectPresentCopula(value) === word);
    appendToIndex(index, word, { infinitive, form: 'copula', agreements });
  }
  index.set('નથી', [{ infinitive, form: 'copula', agreements: VERB_AGREEMENTS, isNegative: true }]);
  for (const cell of PARADIGM_CELLS) {
    const { form, agreements } = cell;
    for (const verb of IRREGULAR_VERBS.keys()) {
      appendToIndex(index, inflectCell(verb, cell), { infinitive: verb, form, agreements });
    }
    if (form === 'perfective') {
      const word = inflectCell(infinitive, cell).replace('હત', 'નહોત');
      appendToIndex(index, word, { infinitive, form, agreements, isNegative: true });
    }
  }
  return index;
}

const CELLS_BY_SPELLING = indexCellsBySpelling();
const IRREGULAR_FORMS = indexIrregularForms();

/** Returns the readings of a first-person plural future in -શું, which is built like -શો: રાખશું. */
function analyzeShortFuture(word: string, analyze: (word: string) => VerbReading[]): VerbReading[] {
  if (!word.endsWith('શું')) return [];
  return analyze(word.replace(/ું$/, 'ો'))
    .filter(({ form }) => form === 'future')
    .map((reading) => ({ ...reading, agreements: FIRST_PERSON_PLURAL_AGREEMENTS }));
}

/** Returns the readings of `word` as a form of an irregular verb. These are certain to be words. */
export function analyzeIrregularVerb(word: string): VerbReading[] {
  return IRREGULAR_FORMS.get(word) ?? analyzeShortFuture(word, analyzeIrregularVerb);
}

/** Returns each regular verb form that is spelled `word`, longest suffix first. */
export function analyzeRegularVerb(word: string): VerbReading[] {
  const readings = analyzeShortFuture(word, analyzeRegularVerb);
  for (let length = Math.min(MAXIMUM_SUFFIX_LENGTH, word.length - 2); length >= 0; length--) {
    const stem = word.slice(0, word.length - length);
    const infinitive = stem + INFINITIVE_ENDING;
    if (!/[ક-હાૂો]$/.test(stem) || IRREGULAR_VERBS.has(infinitive)) continue;
    for (const cell of CELLS_BY_SPELLING.get(word.slice(stem.length)) ?? []) {
      if (attachVerbSuffix(stem, cell.suffix) !== word) continue;
      readings.push({ infinitive, form: cell.form, agreements: cell.agreements });
    }
  }
  return readings;
}
