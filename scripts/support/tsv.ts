import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export type TsvRow = Record<string, string | undefined>;

/** Reads a TSV file that has a header row and no quoting. Empty and omitted fields are undefined. */
export function readTsv(filePath: string): TsvRow[] {
  const text = new TextDecoder().decode(fs.readFileSync(filePath));
  const [header = '', ...lines] = text.split(/\r?\n/).filter((line) => line !== '');
  const columnNames = header.split('\t');
  return lines.map((line) => {
    const fields = line.split('\t');
    return Object.fromEntries(columnNames.map((name, index) => [name, fields[index] || undefined]));
  });
}

/** Throws a `SyntaxError` with the line number of the first row that `schema` rejects. */
export function readTsvWithSchema<Row>(filePath: string, schema: z.ZodType<Row>): Row[] {
  return readTsv(filePath).map((row, index) => {
    const result = schema.safeParse(row);
    if (result.success) return result.data;
    throw new SyntaxError(`${filePath}:${index + 2}: ${z.prettifyError(result.error)}`);
  });
}

/** Returns the paths of the TSV files in `directory`, sorted by name. */
export function listTsvFiles(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.tsv'))
    .sort()
    .map((name) => path.join(directory, name));
}
