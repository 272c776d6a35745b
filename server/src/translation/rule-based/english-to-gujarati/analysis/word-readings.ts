import { findEnglishBaseForms } from '@/common/english/find-base-forms';
import { listSpellings } from '@/common/english/inflect';
import { listSpellingVariants } from '@/common/english/spelling-variants';
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { findEntries } from '../../lexicon/lexicon';
import type { TranslationEntry } from '../../lexicon/translation-entry';
import type { Reading, VerbForm } from './token';

/** The closed classes come from the tables instead. */
const OPEN_CLASSES: PartOfSpeech[] = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'numeral',
  'interjection',
];

/** The share of a headword's occurrences that one of its forms has. */
const FORM_SHARES: Record<string, number> = {
  noun: 0.7,
  plural: 0.3,
  verb: 0.35,
  thirdPerson: 0.1,
  past: 0.2,
  pastParticiple: 0.2,
  presentParticiple: 0.15,
  comparative: 0.1,
  superlative: 0.1,
};

const MAXIMUM_COST = 4;
const PRIOR_WEIGHT = 0.7;

type WeightedReading = Reading & { weight: number };

function findOpenClassEntries(headword: string): TranslationEntry[] {
  const entries = findEntries(headword);
  const variantEntries =
    entries.length > 0 ? [] : listSpellingVariants(headword).flatMap(findEntries);
  return [...entries, ...variantEntries].filter(({ partOfSpeech }) =>
    OPEN_CLASSES.includes(partOfSpeech),
  );
}

function createReading(entry: TranslationEntry, form: string, tokenCount: number): WeightedReading {
  const { partOfSpeech, headword: lemma, taggedCount } = entry;
  // WordNet does not count numerals, which are nearly always numerals.
  const count = partOfSpeech === 'numeral' ? 500 : taggedCount + 1;
  return { partOfSpeech, lemma, tokenCount, cost: 0, weight: count * (FORM_SHARES[form] ?? 1) };
}

function listUninflectedReadings(phrase: string, tokenCount: number): WeightedReading[] {
  return findOpenClassEntries(phrase).map((entry) => {
    const reading = createReading(entry, entry.partOfSpeech, tokenCount);
    if (entry.partOfSpeech !== 'verb') return reading;
    const identicalForms = (['past', 'pastParticiple'] as const).filter((form) =>
      listSpellings(phrase, form).includes(phrase),
    );
    return { ...reading, verbForms: ['base', 'present', ...identicalForms] };
  });
}

function listInflectedReadings(phrase: string, tokenCount: number): WeightedReading[] {
  const readings: WeightedReading[] = [];
  for (const { base, partOfSpeech, kind } of findEnglishBaseForms(phrase)) {
    for (const entry of findOpenClassEntries(base)) {
      const isDegree = kind === 'comparative' || kind === 'superlative';
      if (entry.partOfSpeech !== partOfSpeech && !(isDegree && entry.partOfSpeech === 'adverb'))
        continue;
      const reading = createReading(entry, kind, tokenCount);
      const sameVerb = readings.find(
        ({ lemma, verbForms }) => verbForms && lemma === entry.headword,
      );
      if (isDegree) readings.push({ ...reading, degree: kind });
      else if (kind === 'plural') readings.push({ ...reading, isPlural: true });
      else if (sameVerb) sameVerb.verbForms?.push(kind satisfies VerbForm);
      else readings.push({ ...reading, verbForms: [kind] });
    }
  }
  return readings;
}

/** Returns the open-class readings of a lower-case word or phrase. The likeliest costs nothing. */
function weighReadings(phrase: string, tokenCount: number): Reading[] {
  const readings = [
    ...listUninflectedReadings(phrase, tokenCount),
    ...listInflectedReadings(phrase, tokenCount),
  ];
  const highestWeight = Math.max(...readings.map(({ weight }) => weight));
  return readings.map(({ weight, ...reading }) => ({
    ...reading,
    cost: Math.min(MAXIMUM_COST, PRIOR_WEIGHT * Math.log(highestWeight / weight)),
  }));
}

/** Holds only phrases that the lexicon knows, so its size is bounded. */
const READINGS_BY_PHRASE = new Map<string, Reading[]>();

/** A memoised `weighReadings`. */
export function listLexiconReadings(phrase: string, tokenCount: number): Reading[] {
  const key = `${tokenCount}${phrase}`;
  const readings = READINGS_BY_PHRASE.get(key) ?? weighReadings(phrase, tokenCount);
  if (readings.length > 0) READINGS_BY_PHRASE.set(key, readings);
  return readings;
}

/** Guesses the readings of a word that the lexicon lacks from its ending. */
export function guessReadings(word: string): Reading[] {
  const reading = { lemma: word, tokenCount: 1, cost: 1 };
  if (word.endsWith('ly')) return [{ ...reading, partOfSpeech: 'adverb' }];
  const readings: Reading[] = [
    { ...reading, partOfSpeech: 'noun', isPlural: /[^su]s$/.test(word) },
    {
      ...reading,
      partOfSpeech: 'adjective',
      cost: /(al|ic|ous|ive|ble|ful|less|ed)$/.test(word) ? 0 : 3,
    },
  ];
  const [, stem, ending] = /^(.{3,})(ed|ing)$/.exec(word) ?? [];
  if (stem === undefined) return readings;
  const verbForms: VerbForm[] =
    ending === 'ed' ? ['past', 'pastParticiple'] : ['presentParticiple'];
  return [...readings, { ...reading, partOfSpeech: 'verb', lemma: stem, verbForms }];
}
