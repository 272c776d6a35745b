import type { PSM, Word, Worker } from 'tesseract.js';
import type { Language } from '@/common/text/detect-language';
import { encodePgm, type GrayImage } from './gray-image';
import { getSum } from './statistics';

export interface Reading {
  text: string;
  /** Mean confidence (0 to 100) of the words, weighted by their length. */
  confidence: number;
  /** Number of letters, vowel signs and digits. */
  letterCount: number;
}

export interface RecognitionOptions {
  pageMode: PSM;
  /** Restricts the letters to this language's script. By default, both scripts are read. */
  language?: Language;
}

function listCharacters(first: string, last: string): string {
  const [firstCode, lastCode] = [first.charCodeAt(0), last.charCodeAt(0)];
  return String.fromCharCode(
    ...Array.from({ length: lastCode - firstCode + 1 }, (_, index) => firstCode + index),
  );
}

const EXCLUDED_CHARACTERS: Record<Language, string> = {
  en: `${listCharacters('ઁ', '૯')}।॥`,
  gu: listCharacters('a', 'z') + listCharacters('A', 'Z'),
};
const LETTER_PATTERN = /[\p{L}\p{M}\p{N}]/gu;
/** Symbols that are words on their own. Other lone symbols are misread frames and arrows. */
const SYMBOL_WORD_PATTERN = /^[&+=%₹$£€/:?!–-]$/;
const MIN_EDGE_WORD_CONFIDENCE = 50;

function countLetters(text: string): number {
  return text.match(LETTER_PATTERN)?.length ?? 0;
}

/** Tesseract overrates words that its two models each read a part of. */
function getConfidence({ text, confidence }: Word): number {
  const isMixed = /[૦-૯]/.test(text) && /[\da-z]/i.test(text);
  return isMixed ? confidence / 2 : confidence;
}

export async function recognizeLine(
  tesseract: Worker,
  image: GrayImage,
  { pageMode, language }: RecognitionOptions,
): Promise<Reading> {
  await tesseract.setParameters({
    tessedit_pageseg_mode: pageMode,
    tessedit_char_blacklist: language ? EXCLUDED_CHARACTERS[language] : '',
  });
  const { data } = await tesseract.recognize(encodePgm(image), {}, { blocks: true, text: false });
  const allWords = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words);
  const words = allWords.filter(({ text, confidence }, index) => {
    const isAtEdge = allWords.length > 1 && (index === 0 || index === allWords.length - 1);
    // Frames, arrows and logos beside a line are read as one uncertain character.
    const isStray = countLetters(text) <= 1 && !/[\d૦-૯]/.test(text);
    if (isAtEdge && isStray && confidence < MIN_EDGE_WORD_CONFIDENCE) return false;
    return countLetters(text) > 0 || SYMBOL_WORD_PATTERN.test(text);
  });
  const text = words
    .map((word) => word.text)
    .join(' ')
    .replace(/[\u200c\u200d]| [–-]$/g, '');
  const letterCount = countLetters(text);
  const confidenceSum = getSum(words.map((word) => getConfidence(word) * countLetters(word.text)));
  return { text, confidence: confidenceSum / Math.max(1, letterCount), letterCount };
}
