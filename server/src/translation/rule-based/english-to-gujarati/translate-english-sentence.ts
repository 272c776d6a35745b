import type { Translation } from '../../translation-engine';
import { glossWords } from '../gloss-words';

export function translateEnglishSentence(text: string): Translation {
  return { text: glossWords(text, 'en-gu'), isApproximate: true };
}
