import { getMedian, getRatio } from '../statistics';
import type { Glyph } from './find-glyphs';
import {
  fitLine,
  getBaselineY,
  getCenterX,
  MIN_GLYPHS_FOR_SLOPE,
  type TextLine,
} from './text-line';

/** These limits bound the time spent on foliage and other textures. */
const MAX_GLYPH_COUNT = 8000;
const MAX_LINE_COUNT = 300;
/** Gaps are measured in glyph heights. */
const MAX_LETTER_GAP = 1;
const MAX_WORD_GAP = 2.2;
const MAX_INK_DIFFERENCE = 50;
const MIN_HEIGHT_TO_STROKE_RATIO = 3.6;

/** Returns the cost of `second` following `first` in a word, or Infinity if it cannot. */
function getLinkCost(first: Glyph, second: Glyph): number {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  if (overlap <= 0) return Infinity;
  const firstHeight = first.bottom - first.top;
  const secondHeight = second.bottom - second.top;
  const maxHeight = Math.max(firstHeight, secondHeight);
  const gap = (second.left - first.right) / maxHeight;
  const isCompatible =
    gap <= MAX_LETTER_GAP &&
    second.right > first.right &&
    overlap >= Math.min(firstHeight, secondHeight) * 0.6 &&
    getRatio(firstHeight, secondHeight) <= 2.2 &&
    getRatio(first.strokeWidth, second.strokeWidth) <= 2 &&
    getRatio(first.edgeStrength, second.edgeStrength) <= 2 &&
    Math.abs(first.inkLevel - second.inkLevel) <= MAX_INK_DIFFERENCE;
  return isCompatible ? Math.max(0, gap) + 0.5 * (1 - overlap / maxHeight) : Infinity;
}

/** Links each glyph to at most one successor and one predecessor, cheapest links first. */
function findChains(glyphs: Glyph[]): Glyph[][] {
  const orderedGlyphs = [...glyphs].sort((first, second) => first.left - second.left);
  const links: { first: Glyph; second: Glyph; cost: number }[] = [];
  orderedGlyphs.forEach((first, firstIndex) => {
    const maxLeft = first.right + 2 * MAX_LETTER_GAP * (first.bottom - first.top);
    for (let index = firstIndex + 1; index < orderedGlyphs.length; index++) {
      const second = orderedGlyphs[index]!;
      if (second.left > maxLeft) break;
      const cost = getLinkCost(first, second);
      if (cost < Infinity) links.push({ first, second, cost });
    }
  });

  const successors = new Map<Glyph, Glyph>();
  const chainStarts = new Set(orderedGlyphs);
  for (const { first, second } of links.sort((one, other) => one.cost - other.cost)) {
    if (!successors.has(first) && chainStarts.delete(second)) successors.set(first, second);
  }
  return [...chainStarts].map((start) => {
    const chain = [start];
    for (let next = successors.get(start); next; next = successors.get(next)) chain.push(next);
    return chain;
  });
}

function isContinuation(line: TextLine, word: TextLine): boolean {
  const gap = Math.max(word.left - line.right, line.left - word.right);
  if (gap > MAX_WORD_GAP * Math.max(line.height, word.height)) return false;
  const x = Math.min(Math.max(getCenterX(line), word.left), word.right);
  const offset =
    getBaselineY(word, x) - word.height / 2 - (getBaselineY(line, x) - line.height / 2);
  // Shadows and glare change the contrast within a line, which matching geometry outweighs.
  const isSameSize =
    getRatio(line.height, word.height) <= 1.2 && Math.abs(offset) <= line.height * 0.2;
  return (
    Math.abs(offset) <= line.height * 0.45 &&
    getRatio(line.height, word.height) <= 1.9 &&
    getRatio(line.edgeStrength, word.edgeStrength) <= (isSameSize ? 3 : 2) &&
    Math.abs(line.inkLevel - word.inkLevel) <= MAX_INK_DIFFERENCE * (isSameSize ? 2 : 1)
  );
}

/** Returns the slope of the nearest line that is long enough to have its own. */
function getNearbySlope(line: TextLine, lines: TextLine[]): number {
  const minScore = Math.max(line.score, (lines[0]?.score ?? 0) / 8);
  const getDistance = (other: TextLine): number =>
    Math.abs(getBaselineY(other, getCenterX(line)) - line.baselineY);
  const candidates = lines.filter(
    (other) => other.glyphs.length >= MIN_GLYPHS_FOR_SLOPE && other.score >= minScore,
  );
  return (
    candidates.sort((first, second) => getDistance(first) - getDistance(second))[0]?.slope ?? 0
  );
}

/** Extends `seed` with the words on its baseline, and removes them from `words`. */
function growLine(seed: TextLine, words: Set<TextLine>, defaultSlope: number): TextLine {
  let line = fitLine(seed.glyphs, defaultSlope);
  for (;;) {
    const neighbors: TextLine[] = [];
    for (const word of words) if (isContinuation(line, word)) neighbors.push(word);
    if (neighbors.length === 0) return line;
    for (const word of neighbors) words.delete(word);
    line = fitLine(
      [line, ...neighbors].flatMap(({ glyphs }) => glyphs),
      defaultSlope,
    );
  }
}

/** Rejects rows of solid dots, such as the leaders in a menu. */
function hasLetterStrokes({ glyphs }: TextLine): boolean {
  return (
    getMedian(glyphs.map(({ top, bottom, strokeWidth }) => (bottom - top) / strokeWidth)) >=
    MIN_HEIGHT_TO_STROKE_RATIO
  );
}

/** Groups `glyphs` into candidate lines. Many candidates are not text. */
export function findLines(glyphs: Glyph[]): TextLine[] {
  const sharpestGlyphs = [...glyphs]
    .sort((first, second) => second.edgeStrength - first.edgeStrength)
    .slice(0, MAX_GLYPH_COUNT);
  const words = new Set(
    findChains(sharpestGlyphs)
      .map((chain) => fitLine(chain))
      .sort((first, second) => second.score - first.score),
  );
  const lines: TextLine[] = [];
  for (const seed of words) {
    if (lines.length === MAX_LINE_COUNT) break;
    words.delete(seed);
    lines.push(growLine(seed, words, getNearbySlope(seed, lines)));
  }
  return lines.filter(hasLetterStrokes);
}
