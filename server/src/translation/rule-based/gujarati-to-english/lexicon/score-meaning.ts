import { findEntries } from '../../lexicon/lexicon';
import type { TranslationEntry } from '../../lexicon/translation-entry';

/** The score of a row of a rule table, which outranks the lexicon. */
export const TABLE_SCORE = 20;

const SPOKEN_WEIGHT = 0.45;
const WRITTEN_WEIGHT = 0.55;
const RANK_PENALTY = 1.3;
/** The frequency list has single words only. */
const MULTI_WORD_FREQUENCY = 30;

/** Returns how likely `entry` is to be the translation of its meaning at index `rank`. */
export function scoreMeaning(entry: TranslationEntry, rank: number): number {
  const totalCount = findEntries(entry.headword).reduce(
    (sum, { taggedCount }) => sum + taggedCount + 1,
    0,
  );
  const partOfSpeechShare = (entry.taggedCount + 1) / totalCount;
  const frequency = entry.headword.includes(' ') ? MULTI_WORD_FREQUENCY : entry.frequency;
  return (
    SPOKEN_WEIGHT * Math.log1p(frequency * partOfSpeechShare) +
    WRITTEN_WEIGHT * Math.log1p(entry.taggedCount) -
    RANK_PENALTY * rank
  );
}
