import { getDetectionData } from './bundled-data';
import { createRomanizationKey } from './data-format';
import { splitTokens } from './tokens';

const SAMPLE_LENGTH = 200;
const MIN_GUJARATI_SHARE = 0.25;

/** Returns whether the start of `text` has `minWordCount` romanised Gujarati words and few English. */
export function isRomanizedGujarati(text: string, minWordCount: number): boolean {
  const words = splitTokens(text.slice(0, SAMPLE_LENGTH))
    .filter(({ isWord }) => isWord)
    .map(({ source }) => source.toLowerCase());
  if (words.length < minWordCount) return false;
  const { englishWords, gujaratiKeys } = getDetectionData();
  const otherWords = words.filter((word) => !englishWords.includes(` ${word} `));
  const englishCount = words.length - otherWords.length;
  const gujaratiCount = otherWords.filter((word) =>
    gujaratiKeys.includes(` ${createRomanizationKey(word)} `),
  ).length;
  return gujaratiCount >= Math.max(minWordCount, englishCount, MIN_GUJARATI_SHARE * words.length);
}
