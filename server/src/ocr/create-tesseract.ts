import fs from 'node:fs';
import path from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

const LANGUAGES = ['guj', 'eng'];
const MODEL_DIRECTORY = path.resolve(__dirname, '../../../generated/tessdata');

/** Starts tesseract.js on the local models, with its default recognition parameters. */
export async function createTesseract(): Promise<Worker> {
  // createWorker never settles if it cannot read a model.
  for (const language of LANGUAGES) {
    const modelPath = path.join(MODEL_DIRECTORY, `${language}.traineddata`);
    if (!fs.existsSync(modelPath))
      throw new Error(`${modelPath} is missing; run npm run build:data`);
  }
  return createWorker(LANGUAGES, OEM.LSTM_ONLY, {
    langPath: MODEL_DIRECTORY,
    gzip: false,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler, it also throws an uncaught exception.
    errorHandler: () => {},
  });
}
