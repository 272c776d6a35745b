import { readTraineddata } from '../support/read-traineddata';
import { writeGeneratedFile } from '../support/write-generated';

/** Copies both OCR models into one directory, since tesseract.js takes a single `langPath`. */
export default function buildTessdata(): void {
  for (const language of ['guj', 'eng']) {
    writeGeneratedFile(`tessdata/${language}.traineddata`, readTraineddata(language));
  }
}
