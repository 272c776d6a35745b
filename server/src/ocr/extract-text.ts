import type { Worker } from 'tesseract.js';
import { arrangeLines } from './arrange-lines';
import { correctText } from './correct-text';
import { findGlyphs } from './detection/find-glyphs';
import { findLines } from './detection/find-lines';
import { type DecodedImage, type GrayImage, invertImage } from './gray-image';
import { ATTEMPTS, MAX_RETRIED_LINE_COUNT, readCandidate, unifyScript } from './read-candidate';
import {
  type Candidate,
  isConfidentText,
  isCoveredBy,
  isFragment,
  isSupportedBy,
  isSupportedText,
  type ReadCandidate,
} from './select-lines';

/** After this many consecutive rejections, only candidates that resemble found text are read. */
const MAX_REJECTION_COUNT = 8;

/** Returns the candidate lines of both polarities, most likely first. */
function findCandidates(image: GrayImage): Candidate[] {
  return [image, invertImage(image)]
    .flatMap((source) => findLines(findGlyphs(source)).map((line) => ({ ...line, image: source })))
    .sort((first, second) => second.score - first.score);
}

async function readLines(tesseract: Worker, image: GrayImage): Promise<ReadCandidate[]> {
  const confidentLines: ReadCandidate[] = [];
  const uncertainLines: ReadCandidate[] = [];
  let rejectionCount = 0;
  for (const candidate of findCandidates(image)) {
    if (rejectionCount >= 2 * MAX_REJECTION_COUNT) break;
    if (confidentLines.some((line) => isCoveredBy(candidate, line))) continue;
    const needsSupport = isFragment(candidate) || rejectionCount >= MAX_REJECTION_COUNT;
    if (needsSupport && !confidentLines.some((line) => isSupportedBy(candidate, line))) continue;

    const canRetry = confidentLines.length + uncertainLines.length < MAX_RETRIED_LINE_COUNT;
    const line = await readCandidate(
      tesseract,
      candidate,
      canRetry ? ATTEMPTS : ATTEMPTS.slice(0, 1),
    );
    const isConfident = isConfidentText(line);
    (isConfident ? confidentLines : uncertainLines).push(line);
    rejectionCount = isConfident || isSupportedText(line, confidentLines) ? 0 : rejectionCount + 1;
  }

  const lines = [...confidentLines];
  for (const line of uncertainLines) {
    const overlaps = lines.some((other) => isCoveredBy(line, other) || isCoveredBy(other, line));
    if (!overlaps && isSupportedText(line, confidentLines)) lines.push(line);
  }
  return lines;
}

/** Returns the text in `image`, or an empty string if it has none. */
export async function extractText(tesseract: Worker, image: DecodedImage): Promise<string> {
  for (const channel of [image.brightness, image.redness]) {
    const lines = await readLines(tesseract, channel);
    if (lines.length > 0) return correctText(arrangeLines(await unifyScript(tesseract, lines)));
  }
  return '';
}
