import path from 'node:path';
import { z } from 'zod';
import { PARTS_OF_SPEECH, type LexiconEntry } from '@/common/lexicon/lexicon-entry';
import { parseMeanings } from '@/common/lexicon/parse-meanings';
import { DATA_DIRECTORY } from './paths';
import { listTsvFiles, readTsv } from './tsv';

const rowSchema = z.object({
  id: z.coerce.number().int().positive(),
  headword: z.string(),
  part_of_speech: z.enum(PARTS_OF_SPEECH),
  meanings: z.string(),
  definition: z.string().optional(),
  example: z.string().optional(),
});

function readLexiconFile(filePath: string): LexiconEntry[] {
  return readTsv(filePath).map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new SyntaxError(`${filePath}:${index + 2}: ${z.prettifyError(result.error)}`);
    }
    const { part_of_speech: partOfSpeech, meanings, ...fields } = result.data;
    return { ...fields, partOfSpeech, meanings: parseMeanings(meanings) };
  });
}

/** Reads every entry of data/lexicon/, in file order. */
export function readLexicon(): LexiconEntry[] {
  return listTsvFiles(path.join(DATA_DIRECTORY, 'lexicon')).flatMap(readLexiconFile);
}
