/** Decides which detected lines are text. Textures and ornaments are also detected and read. */
import { getBaselineY, getCenterX, type TextLine } from './detection/text-line';
import type { GrayImage } from './gray-image';
import type { Reading } from './recognize-line';
import { getRatio } from './statistics';

/** A detected line, with the image in which its text is dark. */
export interface Candidate extends TextLine {
  image: GrayImage;
}
export type ReadCandidate = Candidate & Reading;

/** Returns whether most glyphs of `candidate` are letters, counters or vowel signs of `line`. */
export function isCoveredBy(candidate: TextLine, line: TextLine): boolean {
  const coveredGlyphs = candidate.glyphs.filter((glyph) => {
    const x = getCenterX(glyph);
    const elevation = (getBaselineY(line, x) - (glyph.top + glyph.bottom) / 2) / line.height;
    // A row of small glyphs can be small print, but a few are marks around `line`.
    const margin = candidate.height < line.height * 0.8 && candidate.glyphs.length < 6 ? 0.6 : 0.1;
    const isInColumns =
      x > line.left - margin * line.height && x < line.right + margin * line.height;
    return isInColumns && elevation > -margin && elevation < 1.1 + margin;
  });
  return coveredGlyphs.length * 2 >= candidate.glyphs.length;
}

/** Returns whether `candidate` is too short to be text unless another line supports it. */
export function isFragment({ glyphs, left, right, height }: TextLine): boolean {
  return right - left < height * (glyphs.length === 1 ? 1.8 : 1);
}

/** Returns whether `candidate` resembles `line`. A single shape must be in its row or start the next. */
export function isSupportedBy(candidate: Candidate, line: Candidate): boolean {
  if (candidate.image !== line.image || getRatio(candidate.height, line.height) > 1.7) return false;
  const rowOffset = Math.abs(getBaselineY(line, getCenterX(candidate)) - candidate.baselineY);
  const isInRow = rowOffset <= line.height * 0.9;
  const contrastRatio = getRatio(candidate.edgeStrength, line.edgeStrength);
  const hasSameInk = contrastRatio <= 1.6 && Math.abs(candidate.inkLevel - line.inkLevel) <= 40;
  if (isFragment(candidate) && candidate.glyphs.length === 1) {
    const isLastWord =
      Math.abs(candidate.left - line.left) <= line.height && rowOffset <= line.height * 3.5;
    return isInRow ? contrastRatio <= 2 : hasSameInk && isLastWord;
  }
  // A price is far from its item, so the light on it can differ.
  return hasSameInk || (isInRow && contrastRatio <= 3);
}

/** Textures give short, repetitive or uncertain readings. */
export function isConfidentText({ text, letterCount, confidence, glyphs }: ReadCandidate): boolean {
  const distinctCount = new Set(text.match(/[\p{L}\p{M}\p{N}]/gu)).size;
  const wordCount = text.split(' ').length;
  const isRepetitive = distinctCount < Math.max(2, Math.min(letterCount / 3, 6));
  const isScattered = wordCount > 8 && letterCount < wordCount * 2;
  if (letterCount < 3 || isRepetitive || isScattered) return false;
  // One letter for each detected shape is evidence that does not come from Tesseract.
  if (distinctCount >= 7 || (distinctCount >= 5 && letterCount === glyphs.length))
    return confidence >= 62;
  return confidence >= (distinctCount >= 4 ? 74 : 84);
}

/** An uncertain reading is kept if it resembles a line that was read confidently. */
export function isSupportedText(line: ReadCandidate, confidentLines: Candidate[]): boolean {
  if (line.letterCount < 2 && !/[\d૦-૯]/.test(line.text)) return false;
  const minConfidence = line.letterCount >= 6 ? 30 : line.glyphs.length >= 2 ? 55 : 85;
  return (
    line.confidence >= minConfidence && confidentLines.some((other) => isSupportedBy(line, other))
  );
}
