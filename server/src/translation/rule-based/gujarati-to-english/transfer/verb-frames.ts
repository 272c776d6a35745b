import type { VerbSense } from '../lexicon/verb-index';
import { hasCategory, isAnimate, isDuration, isNominal, isTime } from '../phrases';
import { DATIVE, ERGATIVE, type Phrase, type VerbGroup } from '../tree';

/** What a clause offers to the frame of a verb. */
export interface FrameEvidence {
  phrases: Phrase[];
  features: VerbGroup;
  hasComplement: boolean;
}

const MISMATCH_PENALTY = 3;

function listDirectNominals(phrases: Phrase[]): Phrase[] {
  return phrases.filter((phrase) => !phrase.marker && isNominal(phrase) && !isTime(phrase));
}

function hasHumanSubject({ phrases, features }: FrameEvidence): boolean {
  if (features.isImperative || features.agreements.every(({ person }) => person < 3)) return true;
  const hasAgent = phrases.some((phrase) => phrase.marker === ERGATIVE && isAnimate(phrase));
  if (hasAgent && (features.isPerfective || features.modality)) return true;
  const [subject] = listDirectNominals(phrases);
  return subject ? isAnimate(subject) : Boolean(features.nonFiniteForm || features.catenative);
}

/** The test of each frame letter, as tables/verb-senses.ts describes them. */
const FRAME_TESTS: Record<string, (evidence: FrameEvidence) => boolean> = {
  d: ({ phrases, features }) =>
    phrases.some(
      (phrase) =>
        !phrase.verb &&
        (phrase.marker === DATIVE ||
          (!features.modality && phrase.marker === ERGATIVE && hasCategory(phrase, 'pronoun'))),
    ),
  c: ({ phrases, hasComplement }) =>
    hasComplement || phrases.some(({ verb }) => verb && !verb.nonFiniteForm),
  a: ({ phrases }) =>
    phrases.some(
      (phrase) => (hasCategory(phrase, 'adjective') && !phrase.marker) || phrase.marker === 'જેવું',
    ),
  n: ({ phrases }) => listDirectNominals(phrases).length > 0,
  o: ({ phrases }) => listDirectNominals(phrases).length > 1,
  p: ({ phrases }) =>
    phrases.some(
      (phrase) =>
        !phrase.marker && (isDuration(phrase) || /(^| )(સમય|વાર)$/.test(phrase.head.lemma)),
    ),
  h: hasHumanSubject,
};

export function matchesFrame({ frame, objectMarker }: VerbSense, evidence: FrameEvidence): boolean {
  const letters = [...frame];
  if (
    objectMarker &&
    !/[ti]/.test(frame) &&
    !evidence.phrases.some(({ marker }) => marker === objectMarker)
  )
    return false;
  return letters.every((letter) => FRAME_TESTS[letter]?.(evidence) ?? true);
}

/** Returns the best-ranked sense, preferring those whose frame the clause fills. */
export function selectSense(senses: VerbSense[], evidence: FrameEvidence): VerbSense | undefined {
  let best: VerbSense | undefined;
  let bestScore = -Infinity;
  for (const sense of senses) {
    const score = sense.score - (matchesFrame(sense, evidence) ? 0 : MISMATCH_PENALTY);
    if (score > bestScore) [best, bestScore] = [sense, score];
  }
  return best;
}

export function isIntransitive({ frame, objectMarker }: VerbSense): boolean {
  return /^[ihp]+$/.test(frame) && !objectMarker;
}
