import path from 'node:path';
import { directionSchema } from '@/common/api/contract';
import type { TranslationEngine } from '../translation-engine';
import { createWorkerEngine } from '../worker-engine';
import { getModelPaths, validateModelFiles } from './model-files';

export async function createNeuralEngine(
  modelDirectory: string,
  workerCount: number,
): Promise<TranslationEngine> {
  for (const direction of directionSchema.options) {
    validateModelFiles(getModelPaths(modelDirectory, direction));
  }
  const filename = path.join(__dirname, 'neural-worker.ts');
  return createWorkerEngine({ name: 'neural', filename, workerCount, workerData: modelDirectory });
}
