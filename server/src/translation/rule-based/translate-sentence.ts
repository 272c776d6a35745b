import type { Direction } from '@/common/api/contract';
import type { Translation } from '../translation-engine';
import { translateEnglishSentence } from './english-to-gujarati/translate-english-sentence';
import { translateGujaratiSentence } from './gujarati-to-english/translate-gujarati-sentence';

const TRANSLATORS: Record<Direction, (text: string) => Translation> = {
  'en-gu': translateEnglishSentence,
  'gu-en': translateGujaratiSentence,
};

/** Translates one sentence, as the segmenter produces it, by grammar rules and the lexicon. */
export function translateSentence(text: string, direction: Direction): Translation {
  return TRANSLATORS[direction](text);
}
