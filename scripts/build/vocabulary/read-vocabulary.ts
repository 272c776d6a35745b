import path from 'node:path';
import { z } from 'zod';
import { PARTS_OF_SPEECH } from '@/common/lexicon/lexicon-entry';
import type { VocabCategory, VocabWord } from '@/src/lib/data/vocabulary-format';
import { readTsvWithSchema } from '../../support/tsv';

const positiveIntegerSchema = z.coerce.number().int().positive();
const englishSchema = z.string().regex(/^[^\p{Script=Gujarati}]+$/u, 'Expected no Gujarati script');
const gujaratiSchema = z.string().regex(/\p{Script=Gujarati}/u, 'Expected Gujarati script');

const categoryRowSchema = z.object({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: englishSchema,
  gujarati_name: gujaratiSchema,
  icon: z.string(),
  order: positiveIntegerSchema,
});

const wordRowSchema = z.object({
  id: positiveIntegerSchema,
  english: englishSchema,
  part_of_speech: z.enum(PARTS_OF_SPEECH),
  gujarati: gujaratiSchema,
  transliteration: englishSchema,
  example: englishSchema,
  gujarati_example: gujaratiSchema,
});

function readWords(directory: string, categoryId: string): VocabWord[] {
  return readTsvWithSchema(path.join(directory, `${categoryId}.tsv`), wordRowSchema).map(
    ({ part_of_speech: pos, gujarati_example: gujaratiExample, ...fields }) => ({
      ...fields,
      categoryId,
      pos,
      gujaratiExample,
    }),
  );
}

/** Reads the categories of `directory` in display order. Throws for a missing or malformed field. */
export function readVocabulary(directory: string): VocabCategory[] {
  return readTsvWithSchema(path.join(directory, 'categories.tsv'), categoryRowSchema)
    .map(({ gujarati_name: gujaratiName, ...fields }) => ({
      ...fields,
      gujaratiName,
      words: readWords(directory, fields.id),
    }))
    .sort((first, second) => first.order - second.order);
}
