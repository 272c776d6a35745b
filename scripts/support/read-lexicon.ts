import path from 'node:path';
import { z } from 'zod';
import { PARTS_OF_SPEECH, type LexiconEntry } from '@/common/lexicon/lexicon-entry';
import { parseMeanings } from '@/common/lexicon/parse-meanings';
import { DATA_DIRECTORY } from './paths';
import { listTsvFiles, readTsvWithSchema } from './tsv';

const rowSchema = z.object({
  id: z.coerce.number().int().positive(),
  headword: z.string(),
  part_of_speech: z.enum(PARTS_OF_SPEECH),
  meanings: z.string(),
  definition: z.string().optional(),
  example: z.string().optional(),
});

function readLexiconFile(filePath: string): LexiconEntry[] {
  return readTsvWithSchema(filePath, rowSchema).map(
    ({ part_of_speech: partOfSpeech, meanings, ...fields }) => ({
      ...fields,
      partOfSpeech,
      meanings: parseMeanings(meanings),
    }),
  );
}

/** Reads every entry of data/lexicon/, in file order. */
export function readLexicon(): LexiconEntry[] {
  return listTsvFiles(path.join(DATA_DIRECTORY, 'lexicon')).flatMap(readLexiconFile);
}
