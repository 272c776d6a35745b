/** Renders a detected line as Tesseract expects it: level, black on white, at a fixed size. */
import { getBaselineY, type TextLine } from './detection/text-line';
import { type GrayImage, samplePixel } from './gray-image';
import { removeClutter } from './remove-clutter';
import { getMedian, getQuantile } from './statistics';

export interface LineImage extends GrayImage {
  /** Mean deviation of the background, as a fraction of the contrast of the text. */
  backgroundNoise: number;
}

export interface RenderOptions {
  /** Horizontal scale relative to the vertical scale. */
  stretch: number;
  /** Darkness (0 to 1) that is rendered as mid-gray. A higher value makes strokes thinner. */
  threshold: number;
  /** Whether to keep small marks around the letters, which are vowel signs or dirt. */
  keepsMarks: boolean;
}

/** Height of the letter bodies in the rendered image, in pixels. */
const TEXT_HEIGHT = 26;
const BASELINE_ROW = Math.round(TEXT_HEIGHT * 2);
const IMAGE_HEIGHT = Math.round(TEXT_HEIGHT * 2.9);
/** Leaves space for punctuation, which is too small to be detected as a glyph. */
const SIDE_MARGIN = Math.round(TEXT_HEIGHT * 1.2);
/** Ink and background levels are estimated in tiles of this width. */
const TILE_WIDTH = TEXT_HEIGHT * 2;

/** Letters with a lower ratio of width to height are widened. */
const MIN_GLYPH_ASPECT = 0.68;
const MAX_CONDENSATION = 1.8;
/** Gray levels per unit of darkness. Above 255, so that paper grain becomes white. */
const CONTRAST_GAIN = 360;

/** Returns the factor by which the letters of a condensed typeface must be widened. */
function getCondensation({ glyphs, height }: TextLine): number {
  const glyphWidth = getQuantile(
    glyphs.map(({ left, right }) => right - left),
    0.7,
  );
  return Math.min(Math.max((MIN_GLYPH_ASPECT * height) / glyphWidth, 1), MAX_CONDENSATION);
}

/** Samples along the baseline. Samples outside `image` are NaN. */
function rectifyLine(image: GrayImage, line: TextLine, stretch: number): Float32Array {
  const cosine = 1 / Math.hypot(1, line.slope);
  const step = (line.height / TEXT_HEIGHT) * cosine;
  const columnStep = (step * cosine) / stretch;
  const width = Math.ceil((line.right - line.left) / columnStep) + 2 * SIDE_MARGIN;
  const samples = new Float32Array(width * IMAGE_HEIGHT);
  for (let column = 0; column < width; column++) {
    const originX = line.left + (column - SIDE_MARGIN) * columnStep;
    const originY = getBaselineY(line, originX);
    for (let row = 0; row < IMAGE_HEIGHT; row++) {
      const distance = (row - BASELINE_ROW) * step * cosine;
      const x = originX - distance * line.slope;
      samples[row * width + column] = samplePixel(image, x, originY + distance);
    }
  }
  return samples;
}

interface Levels {
  ink: number;
  background: number;
  noise: number;
}

function measureTile(samples: Float32Array, centerColumn: number): Levels {
  const width = samples.length / IMAGE_HEIGHT;
  const startColumn = Math.max(SIDE_MARGIN - 4, centerColumn - TILE_WIDTH);
  const endColumn = Math.min(width - SIDE_MARGIN + 4, centerColumn + TILE_WIDTH);
  const values: number[] = [];
  for (let row = BASELINE_ROW - TEXT_HEIGHT - 4; row < BASELINE_ROW + 4; row += 2) {
    for (let column = startColumn; column < endColumn; column += 2) {
      const value = samples[row * width + column]!;
      if (!Number.isNaN(value)) values.push(value);
    }
  }
  const ink = getQuantile(values, 0.03);
  const threshold = (ink + getQuantile(values, 0.85)) / 2;
  const backgroundValues = values.filter((value) => value >= threshold);
  const background = getQuantile(backgroundValues, 0.6);
  return { ink, background, noise: getQuantile(backgroundValues, 0.95) - background };
}

export function renderLine(image: GrayImage, line: TextLine, options: RenderOptions): LineImage {
  const samples = rectifyLine(image, line, options.stretch * getCondensation(line));
  const width = samples.length / IMAGE_HEIGHT;
  const textWidth = width - 2 * SIDE_MARGIN;
  const intervalCount = Math.ceil(textWidth / TILE_WIDTH);
  const tiles = Array.from({ length: intervalCount + 1 }, (_, index) =>
    measureTile(samples, SIDE_MARGIN + Math.round((index * textWidth) / intervalCount)),
  );
  const lineContrast = Math.max(1, getMedian(tiles.map(({ ink, background }) => background - ink)));

  const pixels = new Uint8ClampedArray(samples.length);
  for (let column = 0; column < width; column++) {
    const position = Math.min(Math.max((column - SIDE_MARGIN) / textWidth, 0), 1) * intervalCount;
    const [before, after] = [tiles[Math.floor(position)]!, tiles[Math.ceil(position)]!];
    const interpolate = (key: keyof Levels): number =>
      before[key] + (after[key] - before[key]) * (position % 1);
    const background = interpolate('background');
    // A tile between words has no ink, so its own contrast would amplify noise.
    const contrast = Math.max(background - interpolate('ink'), lineContrast / 2);
    for (let index = column; index < samples.length; index += width) {
      const darkness = (background - samples[index]!) / contrast;
      pixels[index] = Number.isNaN(darkness)
        ? 255
        : 128 - (darkness - options.threshold) * CONTRAST_GAIN;
    }
  }

  const lineImage = { pixels: new Uint8Array(pixels.buffer), width, height: IMAGE_HEIGHT };
  const body = {
    left: SIDE_MARGIN,
    right: width - SIDE_MARGIN,
    top: BASELINE_ROW - TEXT_HEIGHT,
    bottom: BASELINE_ROW,
  };
  removeClutter(lineImage, body, options.keepsMarks);
  return {
    ...lineImage,
    backgroundNoise: getMedian(tiles.map(({ noise }) => noise)) / lineContrast,
  };
}
