import fs from 'node:fs';
import zlib from 'node:zlib';
import { writeGeneratedFile } from '../support/write-generated';

/** Copies both OCR models into one directory, since tesseract.js takes a single `langPath`. */
export default function buildTessdata(): void {
  for (const language of ['guj', 'eng']) {
    const archivePath = require.resolve(
      `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
    );
    const model = zlib.gunzipSync(fs.readFileSync(archivePath));
    writeGeneratedFile(`tessdata/${language}.traineddata`, model);
  }
}
