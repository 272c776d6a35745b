import path from 'node:path';
import sharp from 'sharp';
import { ApiError } from '../api-error';
import { WorkerPool } from '../jobs/worker-pool';

export interface OcrEngine {
  readonly name: string;
  /** Returns the lines of text in `image`, with a blank line between paragraphs. */
  extractText(image: Buffer): Promise<string>;
  close(): Promise<void>;
}

const MAX_PIXEL_COUNT = 20_000_000;

function createInvalidImageError(): ApiError {
  return new ApiError(400, 'invalid_image', 'image is corrupt or truncated');
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function validateDimensions(image: Buffer): Promise<void> {
  const metadata = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(createInvalidImageError()));
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    const message = `image must have at most ${MAX_PIXEL_COUNT} pixels, received ${pixelCount}`;
    throw new ApiError(413, 'image_too_large', message);
  }
}

export async function createOcrEngine(workerCount: number): Promise<OcrEngine> {
  const pool = new WorkerPool<Uint8Array, string | null>({
    filename: path.join(__dirname, 'ocr-worker.ts'),
    concurrency: workerCount,
    maxQueueLength: 4 * workerCount,
    maxWaitMilliseconds: 25_000,
    timeoutMilliseconds: 30_000,
    // Translation requests get the CPU first.
    niceIncrement: 10,
  });
  const create = { width: 8, height: 8, channels: 3, background: 'white' } as const;
  await pool.warmUp(await sharp({ create }).png().toBuffer());

  return {
    name: 'tesseract',
    async extractText(image) {
      await validateDimensions(image);
      const text = await pool.run(image);
      if (text === null) throw createInvalidImageError();
      return text;
    },
    close: () => pool.close(),
  };
}
