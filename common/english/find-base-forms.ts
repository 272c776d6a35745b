import { IRREGULAR_DEGREES } from './adjective-tables';
import { listSpellings, splitAtHead, type InflectionKind } from './inflect';
import { IRREGULAR_PLURALS } from './noun-tables';
import {
  IRREGULAR_PRESENT_PARTICIPLES,
  IRREGULAR_THIRD_PERSON,
  IRREGULAR_VERBS,
  VERB_PREFIX_PATTERN,
} from './verb-tables';

export interface EnglishBaseForm {
  base: string;
  /** Comparatives and superlatives are reported as adjectives, although some are adverbs. */
  partOfSpeech: 'noun' | 'verb' | 'adjective';
  kind: InflectionKind;
}

/** Each kind of form, with its part of speech and its regular ending. */
const REGULAR_FORMS: [InflectionKind, EnglishBaseForm['partOfSpeech'], RegExp][] = [
  ['plural', 'noun', /e?s$/],
  ['thirdPerson', 'verb', /e?s$/],
  ['past', 'verb', /ed$/],
  ['pastParticiple', 'verb', /ed$/],
  ['presentParticiple', 'verb', /ing$/],
  ['comparative', 'adjective', /er$/],
  ['superlative', 'adjective', /est$/],
];

const COMPOUND_PLURAL_PATTERN = /(children|feet|knives|leaves|men|shelves|teeth|wives|wolves)$/;

let irregularBases: Map<string, string[]> | undefined;

function indexIrregularForms(): Map<string, string[]> {
  const basesByForm = new Map<string, string[]>();
  const tables = [
    IRREGULAR_VERBS,
    IRREGULAR_THIRD_PERSON,
    IRREGULAR_PRESENT_PARTICIPLES,
    IRREGULAR_PLURALS,
    IRREGULAR_DEGREES,
  ];
  for (const [base, columns] of tables.flatMap((table) => [...table])) {
    for (const form of columns.flatMap((column) => column.split('/'))) {
      basesByForm.set(form, [...(basesByForm.get(form) ?? []), base]);
    }
  }
  return basesByForm;
}

function listIrregularCandidates(word: string): string[] {
  const basesByForm = (irregularBases ??= indexIrregularForms());
  const prefixLength = VERB_PREFIX_PATTERN.exec(word)?.[0].length ?? 0;
  const compoundHeadIndex = COMPOUND_PLURAL_PATTERN.exec(word)?.index ?? 0;
  return [...new Set([0, prefixLength, compoundHeadIndex])].flatMap((index) =>
    (basesByForm.get(word.slice(index)) ?? []).map((base) => word.slice(0, index) + base),
  );
}

/** Undoes each spelling change that a suffix can cause. */
function listRegularCandidates(word: string, endingPattern: RegExp): string[] {
  const stem = word.replace(endingPattern, '');
  if (stem === word || stem === '') return [];
  const candidates = [`${stem}e`, stem];
  if (/(.)\1$|ck$/.test(stem)) candidates.push(stem.slice(0, -1));
  if (stem.endsWith('i')) candidates.push(`${stem.slice(0, -1)}y`);
  if (stem.endsWith('y')) candidates.push(`${stem.slice(0, -1)}ie`);
  if (stem.endsWith('s')) candidates.push(`${stem}is`);
  return candidates.filter((candidate) => candidate.length > 1);
}

/**
 * Returns every base form of which the lower-case word or phrase would be an inflection.
 * No word list is consulted ("cities" gives "citie" and "city"), so callers filter by their own.
 */
export function findEnglishBaseForms(phrase: string): EnglishBaseForm[] {
  return REGULAR_FORMS.flatMap(([kind, partOfSpeech, endingPattern]) => {
    const [before, head, after] = splitAtHead(phrase, kind);
    const candidates = new Set([
      ...listIrregularCandidates(head),
      ...listRegularCandidates(head, endingPattern),
    ]);
    return [...candidates]
      .filter((base) => base !== head && listSpellings(base, kind).includes(head))
      .map((base) => ({ base: before + base + after, partOfSpeech, kind }));
  });
}
