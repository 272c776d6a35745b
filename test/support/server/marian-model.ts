import fs from 'node:fs';
import path from 'node:path';
import { directionSchema } from '@/common/api/contract';
import { getModelPaths } from '@/server/src/translation/neural/model-files';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../fixtures/marian');

/** The English and Gujarati sentences that the fixture model has memorized. */
export const MEMORIZED_PAIRS = fs
  .readFileSync(path.join(FIXTURE_DIRECTORY, 'pairs.tsv'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('\t') as [string, string]);

/** Copies the fixture model into `outputDirectory`, under the names of Mozilla's files. */
export function writeMarianModel(outputDirectory: string): void {
  for (const direction of directionSchema.options) {
    const paths = getModelPaths(outputDirectory, direction);
    fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'model.intgemm.alphas.bin'), paths.model);
    fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'lex.s2t.bin'), paths.shortlist);
    fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'vocab.spm'), paths.vocabulary);
  }
}
