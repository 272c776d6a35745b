import { isWellFormedWord } from '@/common/gujarati/script/letters';
import { createSearchKey } from '@/common/text/search-key';
import { readTraineddataWords } from './read-traineddata';

/** Returns the well-formed words of Tesseract's Gujarati model (Apache-2.0), sorted. */
export function readGujaratiWordList(): string[] {
  const words = readTraineddataWords('guj').map(createSearchKey).filter(isWellFormedWord);
  return [...new Set(words)].sort();
}
