/** Reads detected lines, with further attempts where Tesseract is uncertain. */
import { PSM, type Worker } from 'tesseract.js';
import { detectLanguage } from '@/common/text/detect-language';
import { type Reading, type RecognitionOptions, recognizeLine } from './recognize-line';
import { renderLine, type RenderOptions } from './render-line';
import type { Candidate, ReadCandidate } from './select-lines';

type Attempt = RenderOptions & RecognitionOptions;

/** Renderings of a line, tried in order until one is read with sufficient confidence. */
export const ATTEMPTS: Attempt[] = [
  { pageMode: PSM.SINGLE_LINE, stretch: 1, threshold: 0.5, keepsMarks: true },
  { pageMode: PSM.RAW_LINE, stretch: 1.15, threshold: 0.6, keepsMarks: true },
  { pageMode: PSM.SINGLE_LINE, stretch: 1.1, threshold: 0.42, keepsMarks: false },
];
/** Later lines get one attempt, which bounds the time spent on a dense, blurred page. */
export const MAX_RETRIED_LINE_COUNT = 30;

const SUFFICIENT_CONFIDENCE = 88;
/** Confidence added when two renderings give the same letters. */
const AGREEMENT_BONUS = 15;
const MAX_BACKGROUND_NOISE = 0.33;
const MAX_SCRIPT_RETRY_CONFIDENCE = 95;
/** Confidence that a line may lose when all of its letters change to the page's script. */
const PAGE_SCRIPT_BONUS = 20;

/** Returns the most confident of `readings`, with a bonus if another one has the same letters. */
function selectReading(readings: Reading[]): Reading {
  const [best, ...others] = [...readings].sort(
    (first, second) => second.confidence - first.confidence,
  );
  if (!best) return { text: '', confidence: 0, letterCount: 0 };
  const getLetters = ({ text }: Reading): string => text.replace(/[\p{P}\s]/gu, '');
  const isRepeated = best.letterCount >= 3 && others.map(getLetters).includes(getLetters(best));
  if (!isRepeated || best.confidence >= SUFFICIENT_CONFIDENCE) return best;
  return {
    ...best,
    confidence: Math.min(SUFFICIENT_CONFIDENCE, best.confidence + AGREEMENT_BONUS),
  };
}

export async function readCandidate(
  tesseract: Worker,
  candidate: Candidate,
  attempts: Attempt[],
): Promise<ReadCandidate> {
  const readings: Reading[] = [];
  for (const attempt of attempts) {
    const best = selectReading(readings);
    if (best.confidence >= SUFFICIENT_CONFIDENCE) break;
    // Gujarati without its vowel signs can be read confidently, as other words.
    const keepsMarks = attempt.keepsMarks || /[ઁ-ૣ]{3}/.test(best.text);
    const lineImage = renderLine(candidate.image, candidate, { ...attempt, keepsMarks });
    if (!(lineImage.backgroundNoise <= MAX_BACKGROUND_NOISE)) break;
    readings.push(await recognizeLine(tesseract, lineImage, attempt));
  }
  return { ...candidate, ...selectReading(readings) };
}

/**
 * Tesseract often reads a hard word in the wrong script. An uncertain line with letters foreign to
 * the page is read again in the page's script, and replaced unless that is clearly less confident.
 */
export async function unifyScript(
  tesseract: Worker,
  lines: ReadCandidate[],
): Promise<ReadCandidate[]> {
  const language = detectLanguage(lines.map(({ text }) => text).join(' ')) ?? 'en';
  const getForeignShare = ({ text, letterCount }: Reading): number =>
    (text.match(language === 'en' ? /[ઁ-૯]/g : /[a-z]/gi)?.length ?? 0) / letterCount;
  const attempts = ATTEMPTS.slice(0, 2).map((attempt) => ({ ...attempt, language }));
  const uncertainLines = lines
    .filter((line) => line.confidence < MAX_SCRIPT_RETRY_CONFIDENCE && getForeignShare(line) > 0)
    .slice(0, MAX_RETRIED_LINE_COUNT);

  const replacements = new Map<ReadCandidate, ReadCandidate>();
  for (const line of uncertainLines) {
    const replacement = await readCandidate(tesseract, line, attempts);
    const isComplete = replacement.letterCount >= line.letterCount * 0.9 - 1;
    const minConfidence = line.confidence - PAGE_SCRIPT_BONUS * getForeignShare(line);
    if (isComplete && replacement.confidence > minConfidence) replacements.set(line, replacement);
  }
  return lines.map((line) => replacements.get(line) ?? line);
}
