import type { Direction } from '@/common/api/contract';
import type { Translation } from '../translation-engine';
import { translateEnglishSentence } from './english-to-gujarati/translate-english-sentence';
import { glossWords } from './gloss-words';

const TRANSLATORS: Record<Direction, (text: string) => Translation> = {
  'en-gu': translateEnglishSentence,
  'gu-en': (text) => ({ text: glossWords(text, 'gu-en'), isApproximate: true }),
};

/** Translates one sentence, as the segmenter produces it, by grammar rules and the lexicon. */
export function translateSentence(text: string, direction: Direction): Translation {
  return TRANSLATORS[direction](text);
}
