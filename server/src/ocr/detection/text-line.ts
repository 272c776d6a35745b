import { getMedian, getSum } from '../statistics';
import type { Glyph } from './find-glyphs';

/** A row of glyphs with its fitted baseline. */
export interface TextLine {
  /** Ordered from left to right. */
  glyphs: Glyph[];
  left: number;
  right: number;
  /** The baseline's y coordinate halfway between `left` and `right`. */
  baselineY: number;
  slope: number;
  /** Quadratic coefficient of the baseline, for a curved page. */
  curvature: number;
  /** Median height of the glyphs above the baseline. */
  height: number;
  edgeStrength: number;
  inkLevel: number;
  /** Higher for long, sharp and well-aligned lines. */
  score: number;
}

/** Shorter lines take their slope from a neighbor. */
export const MIN_GLYPHS_FOR_SLOPE = 5;
const MIN_GLYPHS_FOR_CURVATURE = 21;
const MAX_SLOPE = 0.6;

export function getCenterX({ left, right }: { left: number; right: number }): number {
  return (left + right) / 2;
}

export function getBaselineY(line: TextLine, x: number): number {
  const offset = x - getCenterX(line);
  // Beyond the ends of the line, only the slope is extrapolated.
  const curvedOffset = Math.min(Math.abs(offset), (line.right - line.left) / 2);
  return line.baselineY + line.slope * offset + line.curvature * curvedOffset ** 2;
}

/** Theil–Sen estimate over tops and bottoms, which ignores ascenders and vowel signs. */
function estimateSlope(glyphs: Glyph[]): number {
  const slopes: number[] = [];
  const minSpan = Math.ceil(glyphs.length / 3);
  const step = Math.ceil(glyphs.length / 20);
  glyphs.forEach((first, firstIndex) => {
    for (let index = firstIndex + minSpan; index < glyphs.length; index += step) {
      const second = glyphs[index]!;
      const distance = Math.max(1, getCenterX(second) - getCenterX(first));
      slopes.push((second.bottom - first.bottom) / distance, (second.top - first.top) / distance);
    }
  });
  return Math.max(-MAX_SLOPE, Math.min(MAX_SLOPE, getMedian(slopes)));
}

/** Compares the middle third of the line with its outer thirds. */
function estimateCurvature(glyphs: Glyph[], slope: number): number {
  if (glyphs.length < MIN_GLYPHS_FOR_CURVATURE) return 0;
  const [first, middle, last] = [0, 1, 2].map((third) => {
    const group = glyphs.slice((third * glyphs.length) / 3, ((third + 1) * glyphs.length) / 3);
    const y = getMedian(group.map((glyph) => glyph.bottom - slope * getCenterX(glyph)));
    return { x: getMedian(group.map(getCenterX)), y };
  });
  const halfSpan = Math.max(1, (last!.x - first!.x) / 2);
  return ((first!.y + last!.y) / 2 - middle!.y) / halfSpan ** 2;
}

export function fitLine(unorderedGlyphs: Glyph[], defaultSlope = 0): TextLine {
  const glyphs = [...unorderedGlyphs].sort((first, second) => first.left - second.left);
  const left = glyphs[0]!.left;
  const right = Math.max(...glyphs.map((glyph) => glyph.right));
  const slope = glyphs.length >= MIN_GLYPHS_FOR_SLOPE ? estimateSlope(glyphs) : defaultSlope;
  const curvature = estimateCurvature(glyphs, slope);

  // Each glyph's vertical extent, as if it stood at the middle of the line.
  const extents = glyphs.map((glyph) => {
    const offset = getCenterX(glyph) - (left + right) / 2;
    const shift = slope * offset + curvature * offset ** 2;
    const tilt = Math.abs(slope * (glyph.right - glyph.left)) / 4;
    return { glyph, top: glyph.top - shift + tilt, bottom: glyph.bottom - shift - tilt };
  });
  const baselineY = -getMedian(extents.map(({ bottom }) => -bottom));
  const height = Math.max(4, getMedian(extents.map(({ top }) => baselineY - top)));
  const alignedWidths = extents
    .filter(({ bottom }) => Math.abs(bottom - baselineY) <= height * 0.15 + 1)
    .map(({ glyph }) => glyph.right - glyph.left);
  const edgeStrength = getMedian(glyphs.map((glyph) => glyph.edgeStrength));
  const inkLevel = getMedian(glyphs.map((glyph) => glyph.inkLevel));
  // One or two shapes are aligned by chance, so few glyphs count for less.
  const evidence = (alignedWidths.length / (alignedWidths.length + 2)) ** 2;
  const score = getSum(alignedWidths) * edgeStrength * evidence;
  return {
    glyphs,
    left,
    right,
    baselineY,
    slope,
    curvature,
    height,
    edgeStrength,
    inkLevel,
    score,
  };
}
