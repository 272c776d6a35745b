import fs from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.resolve(__dirname, '../../../../../generated/translation');

/** Reads a file that scripts/build/translation-lexicon.ts writes. */
export function readGeneratedJson<Value>(fileName: string): Value {
  return JSON.parse(fs.readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8')) as Value;
}
