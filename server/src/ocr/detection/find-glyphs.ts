/**
 * Finds dark shapes with sharp outlines. The threshold is swept from black to white, and each shape
 * is taken at the level where its outline is sharpest, so neither lighting nor text size matters.
 */
import type { GrayImage } from '../gray-image';

export interface Glyph {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  strokeWidth: number;
  /** Mean brightness inside the shape. */
  inkLevel: number;
  /** Mean brightness step across the outline. */
  edgeStrength: number;
}

const LEVEL_STEP = 4;
const MIN_GLYPH_HEIGHT = 6;
const MIN_EDGE_STRENGTH = 3.5;
/** A region this many times larger than the glyphs inside it is their background. */
const BACKGROUND_AREA_RATIO = 4;
/** A region that joins one this many times larger has reached its surroundings. */
const SURROUNDINGS_AREA_RATIO = 15;

/** A connected set of pixels below the current threshold, as a union-find node. */
class Region {
  parent: Region | null = null;
  updatedLevel = -1;
  left = Infinity;
  top = Infinity;
  right = 0;
  bottom = 0;
  area = 0;
  perimeter = 0;
  brightnessSum = 0;
  edgeSum = 0;
  /** The best partition into glyphs at the levels so far, with its total score and area. */
  glyphs: Glyph[] = [];
  glyphScore = 0;
  glyphArea = 0;

  constructor(private readonly finalGlyphs: Glyph[]) {}

  findRoot(): Region {
    let root = this.parent ?? this;
    while (root.parent) root = root.parent;
    if (root !== this) this.parent = root;
    return root;
  }

  extendBounds(left: number, top: number, right: number, bottom: number): void {
    if (left < this.left) this.left = left;
    if (top < this.top) this.top = top;
    if (right > this.right) this.right = right;
    if (bottom > this.bottom) this.bottom = bottom;
  }

  merge(other: Region): Region {
    if (other.area > this.area) return other.merge(this);
    other.parent = this;
    this.extendBounds(other.left, other.top, other.right, other.bottom);
    this.area += other.area;
    this.perimeter += other.perimeter;
    this.brightnessSum += other.brightnessSum;
    this.edgeSum += other.edgeSum;
    if (this.area > other.area * SURROUNDINGS_AREA_RATIO) other.finalizeGlyphs();
    for (const glyph of other.glyphs) this.glyphs.push(glyph);
    this.glyphScore += other.glyphScore;
    this.glyphArea += other.glyphArea;
    return this;
  }

  /** Exempts the glyphs so far from being replaced by a region that contains them. */
  finalizeGlyphs(): void {
    for (const glyph of this.glyphs.splice(0)) this.finalGlyphs.push(glyph);
    this.glyphScore = 0;
    this.glyphArea = 0;
  }

  /** Replaces the glyphs inside this region with the region itself, if its outline is sharper. */
  selectGlyphs(): void {
    const { left, top, right, bottom, area, perimeter, edgeSum } = this;
    if (this.glyphArea > 0 && area > this.glyphArea * BACKGROUND_AREA_RATIO) this.finalizeGlyphs();
    const edgeStrength = edgeSum / perimeter;
    const score = edgeSum * edgeStrength;
    if (!(edgeStrength >= MIN_EDGE_STRENGTH) || score <= this.glyphScore) return;
    const strokeWidth = (2 * area) / perimeter;
    const inkLevel = this.brightnessSum / area;
    this.glyphs = [{ left, top, right, bottom, area, strokeWidth, inkLevel, edgeStrength }];
    this.glyphScore = score;
    this.glyphArea = area;
  }
}

interface Sweep {
  image: GrayImage;
  /** For each pixel, 1 plus the index of its region, or 0 while it is above the threshold. */
  labels: Int32Array;
  regions: Region[];
  glyphs: Glyph[];
}

/** Returns the pixel indices of each brightness level, darkest first (a counting sort). */
function groupPixelsByLevel(pixels: Uint8Array): Int32Array[] {
  const counts = new Int32Array(256 / LEVEL_STEP);
  for (let index = 0; index < pixels.length; index++) counts[(pixels[index]! / LEVEL_STEP) | 0]!++;
  const groups = Array.from(counts, (count) => new Int32Array(count));
  for (let index = pixels.length - 1; index >= 0; index--) {
    const level = (pixels[index]! / LEVEL_STEP) | 0;
    groups[level]![--counts[level]!] = index;
  }
  return groups;
}

/** Adds a pixel to the regions that it touches, and returns their union. */
function addPixel({ image, labels, regions, glyphs }: Sweep, index: number): Region {
  const { pixels, width } = image;
  const x = index % width;
  const y = (index - x) / width;
  const brightness = pixels[index]!;
  let region: Region | undefined;
  let label = 0;
  let perimeterChange = 0;
  let edgeChange = 0;
  for (let side = 0; side < 4; side++) {
    const isHorizontal = side < 2;
    const step = side % 2 === 0 ? -1 : 1;
    const neighborIndex = index + (isHorizontal ? step : step * width);
    if (isHorizontal && (x + step < 0 || x + step === width)) continue;
    if (neighborIndex < 0 || neighborIndex >= pixels.length) continue;
    // Steps between two pixels of a region cancel, which leaves the steps across its outline.
    edgeChange += pixels[neighborIndex]! - brightness;
    const neighborLabel = labels[neighborIndex]!;
    perimeterChange += neighborLabel === 0 ? 1 : -1;
    if (neighborLabel === 0 || neighborLabel === label) continue;
    const neighbor = regions[neighborLabel - 1]!.findRoot();
    region = region && region !== neighbor ? region.merge(neighbor) : neighbor;
    label = neighborLabel;
  }
  if (!region) {
    region = new Region(glyphs);
    label = regions.push(region);
  }
  labels[index] = label;
  region.extendBounds(x, y, x + 1, y + 1);
  region.area += 1;
  region.perimeter += perimeterChange;
  region.brightnessSum += brightness;
  region.edgeSum += edgeChange;
  return region;
}

/** Rejects specks, rules, frames and solid blobs. Touching letters make one wide glyph. */
function hasGlyphShape({ left, top, right, bottom, area, strokeWidth }: Glyph): boolean {
  const width = right - left;
  const height = bottom - top;
  return (
    height >= MIN_GLYPH_HEIGHT &&
    width <= height * 10 &&
    height >= strokeWidth * 2.8 &&
    height <= strokeWidth * 35 &&
    area >= width * height * 0.1
  );
}

export function findGlyphs(image: GrayImage): Glyph[] {
  const labels = new Int32Array(image.pixels.length);
  const regions: Region[] = [];
  const glyphs: Glyph[] = [];
  const sweep = { image, labels, regions, glyphs };
  groupPixelsByLevel(image.pixels).forEach((pixelIndices, level) => {
    const updatedRegions: Region[] = [];
    for (let position = 0; position < pixelIndices.length; position++) {
      const region = addPixel(sweep, pixelIndices[position]!);
      if (region.updatedLevel !== level) updatedRegions.push(region);
      region.updatedLevel = level;
    }
    for (const region of updatedRegions) if (!region.parent) region.selectGlyphs();
  });
  return glyphs.concat(regions[0]?.findRoot().glyphs ?? []).filter(hasGlyphShape);
}
