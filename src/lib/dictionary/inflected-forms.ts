import { listSpellings, type InflectionKind } from '@/common/english/inflect';
import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import type { InflectedForm } from './types';

const KINDS_BY_PART_OF_SPEECH: Partial<Record<PartOfSpeech, InflectionKind[]>> = {
  noun: ['plural'],
  verb: ['thirdPerson', 'past', 'pastParticiple', 'presentParticiple'],
  adjective: ['comparative', 'superlative'],
  adverb: ['comparative', 'superlative'],
};

/** Verbs whose alternative forms are not mere spellings, so that a reader needs all of them. */
const VERBS_WITH_DISTINCT_FORMS = new Set(['be', 'bear', 'hang', 'lie']);

/** Returns the distinct inflections of `headword` that differ from it. */
export function listInflectedForms(headword: string, pos: PartOfSpeech): InflectedForm[] {
  const spellingCount = VERBS_WITH_DISTINCT_FORMS.has(headword) ? Infinity : 1;
  const forms = (KINDS_BY_PART_OF_SPEECH[pos] ?? []).flatMap((kind) =>
    listSpellings(headword, kind)
      .slice(0, spellingCount)
      .map((text) => ({ text, kind })),
  );
  return forms.filter(
    ({ text }, index) =>
      text !== headword && forms.findIndex((form) => form.text === text) === index,
  );
}
