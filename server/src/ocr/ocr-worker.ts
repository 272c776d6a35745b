import sharp from 'sharp';
import type { Worker } from 'tesseract.js';
import { createTesseract } from './create-tesseract';
import { extractText } from './extract-text';
import { decodeImage } from './gray-image';

// The cache would keep user images in memory, and extra threads would compete with requests.
sharp.cache(false);
sharp.concurrency(1);

async function startTesseract(): Promise<Worker> {
  const tesseract = await createTesseract();
  await tesseract.setParameters({
    // Lines are rendered dark on light, so the inverted pass would only cost time.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    // Diagnostics go to the WASM file system's null device instead of the server's log.
    debug_file: '/dev/null',
  });
  return tesseract;
}

let tesseractPromise: Promise<Worker> | undefined;

/** Returns the text in `encodedImage`, or null if the image cannot be decoded. */
export default async function runTask(encodedImage: Uint8Array): Promise<string | null> {
  const tesseract = await (tesseractPromise ??= startTesseract());
  const image = await decodeImage(encodedImage);
  if (!image) return null;
  try {
    return await extractText(tesseract, image);
  } catch (error) {
    // The WASM instance is unusable after an abort, so the next task starts a new one.
    tesseractPromise = undefined;
    await tesseract.terminate();
    throw error;
  }
}
