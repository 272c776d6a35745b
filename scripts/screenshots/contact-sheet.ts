import sharp from 'sharp';

const GAP = 12;
const COLUMN_COUNT = 5;
export const IMAGES_PER_SHEET = 10;

/** Writes `images`, which all have `size`, side by side into one PNG file. */
export async function writeContactSheet(
  filePath: string,
  images: Buffer[],
  size: { width: number; height: number },
): Promise<void> {
  const [cellWidth, cellHeight] = [size.width + GAP, size.height + GAP];
  const canvas = {
    width: Math.min(images.length, COLUMN_COUNT) * cellWidth + GAP,
    height: Math.ceil(images.length / COLUMN_COUNT) * cellHeight + GAP,
    channels: 3,
    background: '#8b8994',
  } as const;
  const layers = images.map((input, index) => ({
    input,
    left: GAP + (index % COLUMN_COUNT) * cellWidth,
    top: GAP + Math.floor(index / COLUMN_COUNT) * cellHeight,
  }));
  await sharp({ create: canvas }).composite(layers).toFile(filePath);
}
