import fs from 'node:fs';
import { Piscina } from 'piscina';
import { type Direction, directionSchema } from '@/common/api/contract';
import { getSourceLanguage, getTargetLanguage } from '@/common/api/direction';
import type { Translation } from '../translation-engine';
import type { TranslationTask } from '../worker-engine';
import { type Bergamot, type LanguagePair, loadBergamot } from './load-bergamot';
import { getModelPaths } from './model-files';

function getLanguagePair(direction: Direction): LanguagePair {
  return { from: getSourceLanguage(direction), to: getTargetLanguage(direction) };
}

function loadModel(bergamot: Bergamot, modelDirectory: string, direction: Direction): void {
  const paths = getModelPaths(modelDirectory, direction);
  try {
    bergamot.loadTranslationModel(getLanguagePair(direction), {
      model: fs.readFileSync(paths.model),
      shortlist: fs.readFileSync(paths.shortlist),
      vocabs: [fs.readFileSync(paths.vocabulary)],
    });
  } catch {
    throw new Error(`One of these files is corrupt: ${Object.values(paths).join(', ')}`);
  }
}

async function loadModels(modelDirectory: string): Promise<Bergamot> {
  const bergamot = await loadBergamot();
  for (const direction of directionSchema.options) loadModel(bergamot, modelDirectory, direction);
  return bergamot;
}

let bergamotPromise: Promise<Bergamot> | undefined;

export default async function runTask(task: TranslationTask): Promise<Translation[]> {
  bergamotPromise ??= loadModels(Piscina.workerData as string);
  const bergamot = await bergamotPromise;
  try {
    const responses = bergamot.translate({
      models: [getLanguagePair(task.direction)],
      texts: task.sentences.map((text) => ({ text, html: false, qualityScores: false })),
    });
    return responses.map(({ target }) => ({ text: target.text, isApproximate: false }));
  } catch {
    // The WASM instance is unusable after an abort. Ending the thread makes the pool replace it.
    process.exit(1);
  }
}
