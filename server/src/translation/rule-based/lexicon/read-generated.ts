import fs from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.resolve(__dirname, '../../../../../generated/translation');

/** Reads a file that scripts/build/translation-lexicon.ts writes. */
export function readGeneratedFile(fileName: string): Buffer {
  return fs.readFileSync(path.join(DATA_DIRECTORY, fileName));
}

export function readGeneratedJson<Value>(fileName: string): Value {
  return JSON.parse(readGeneratedFile(fileName).toString()) as Value;
}
