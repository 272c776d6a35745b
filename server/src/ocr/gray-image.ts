import sharp from 'sharp';
import { MAX_IMAGE_EDGE } from '@/common/api/contract';

export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Smaller images are enlarged, so that thin strokes stay connected. */
const MIN_IMAGE_EDGE = 800;
const DENOISE_SIGMA = 0.7;

export interface DecodedImage {
  brightness: GrayImage;
  /** Red minus green, which separates colors of equal brightness. */
  redness: GrayImage;
}

/** Returns `encodedImage` upright, resized and denoised, or null if it cannot be decoded. */
export async function decodeImage(encodedImage: Uint8Array): Promise<DecodedImage | null> {
  try {
    const image = sharp(encodedImage, { autoOrient: true, failOn: 'error' });
    const { width, height } = await image.metadata();
    const edge = Math.min(Math.max(width, height, MIN_IMAGE_EDGE), MAX_IMAGE_EDGE);
    const { data, info } = await image
      .flatten({ background: 'white' })
      .resize(edge, edge, { fit: 'inside' })
      .toColorspace('srgb')
      .blur({ sigma: DENOISE_SIGMA, minAmplitude: 0.1 })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return splitChannels(data, info.width, info.height);
  } catch {
    return null;
  }
}

function splitChannels(rgb: Uint8Array, width: number, height: number): DecodedImage {
  const brightness = new Uint8Array(width * height);
  const redness = new Uint8Array(width * height);
  for (let index = 0; index < brightness.length; index++) {
    const red = rgb[index * 3]!;
    const green = rgb[index * 3 + 1]!;
    brightness[index] = 0.3 * red + 0.59 * green + 0.11 * rgb[index * 3 + 2]!;
    redness[index] = (255 + red - green) / 2;
  }
  return {
    brightness: { pixels: brightness, width, height },
    redness: { pixels: redness, width, height },
  };
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((value) => 255 - value) };
}

/** Returns the bilinear sample at (`x`, `y`), or NaN outside the image. */
export function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
  const index = Math.floor(y) * width + Math.floor(x);
  const weightX = x - Math.floor(x);
  const weightY = y - Math.floor(y);
  const upper = pixels[index]! * (1 - weightX) + pixels[index + 1]! * weightX;
  const lower = pixels[index + width]! * (1 - weightX) + pixels[index + width + 1]! * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Encodes as binary PGM, which Tesseract reads without decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
