import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { getVerbStem } from '@/common/gujarati/morphology/verb-inflection';
import type { Meaning } from '@/common/lexicon/lexicon-entry';
import { TRANSLATION_ENTRIES } from '../../lexicon/lexicon';
import { VERB_SENSES } from '../tables/verb-senses';
import { GENITIVE } from '../tree';
import { scoreMeaning, TABLE_SCORE } from './score-meaning';

export interface VerbSense {
  english: string;
  /** The letters that tables/verb-senses.ts describes. */
  frame: string;
  /** The postposition of the English direct object. */
  objectMarker?: string;
  score: number;
}

const sensesByKey = new Map<string, VerbSense[]>();
/** The verbs that end some entry. A few, such as પામવું, occur in no other position. */
const finalVerbKeys = new Set<string>();

const conjunctWords: [word: string, sense: VerbSense][] = [];

/** Ignores agreement endings, so that મદદ કરવી and મદદ કરવું have one key. */
function createVerbKey(expression: string): string {
  return createSpellingKey(getVerbStem(expression)).replace(/(?<=[^ ]{2})[ાિુો] /g, ' ');
}

function convertPostposition(postposition: string | undefined): string | undefined {
  const lastWord = postposition?.split(' ').at(-1);
  return lastWord && /^ન[ોીુા]/.test(lastWord) ? GENITIVE : lastWord;
}

function convertMeaning(english: string, meaning: Meaning, score: number): VerbSense {
  const frame = meaning.transitivity?.charAt(0) ?? 't';
  return { english, frame, objectMarker: convertPostposition(meaning.objectPostposition), score };
}

function parseSenses(row: string): VerbSense[] {
  return row
    .split('|')
    .filter(Boolean)
    .map((text, rank) => {
      const [english = '', frame = '', objectMarker] = text.split(/[:+]/);
      return { english, frame, objectMarker, score: TABLE_SCORE - rank / 10 };
    });
}

function setSenses(expression: string, senses: VerbSense[]): void {
  const conjunctWord = /^([^ ]+) (?:કરવ|થવ)[^ ]+$/.exec(expression)?.[1];
  if (conjunctWord)
    conjunctWords.push(...senses.map((sense): [string, VerbSense] => [conjunctWord, sense]));
  sensesByKey.set(createVerbKey(expression), senses);
  finalVerbKeys.add(createVerbKey(expression.split(' ').at(-1) ?? ''));
}

/** Returns the senses of a simple, conjunct or compound verb. */
export function findVerbSenses(expression: string): VerbSense[] {
  return sensesByKey.get(createVerbKey(expression)) ?? [];
}

/** Returns the words that form a verb with કરવું or થવું, each with a sense of that verb. */
export function listConjunctWords(): readonly [word: string, sense: VerbSense][] {
  return conjunctWords;
}

export function isKnownVerb(infinitive: string): boolean {
  return finalVerbKeys.has(createVerbKey(infinitive));
}

for (const entry of TRANSLATION_ENTRIES) {
  if (entry.partOfSpeech !== 'verb') continue;
  entry.meanings.forEach((meaning, rank) => {
    const sense = convertMeaning(entry.headword, meaning, scoreMeaning(entry, rank));
    setSenses(meaning.text, [...findVerbSenses(meaning.text), sense]);
  });
}
for (const [expression, row] of VERB_SENSES) setSenses(expression, parseSenses(row));
