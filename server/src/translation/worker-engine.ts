import type { Direction } from '@/common/api/contract';
import { WorkerPool } from '../jobs/worker-pool';
import type { Translation, TranslationEngine } from './translation-engine';

export interface TranslationTask {
  sentences: string[];
  direction: Direction;
}

interface WorkerEngineOptions {
  name: string;
  filename: string;
  workerCount: number;
  workerData?: unknown;
}

/** A long text runs as consecutive jobs of this length, so short requests run in between. */
const MAX_BATCH_LENGTH = 1000;

function splitIntoBatches(sentences: string[]): string[][] {
  const batches: string[][] = [];
  let batchLength = Infinity;
  for (const sentence of sentences) {
    if (batchLength + sentence.length > MAX_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1)?.push(sentence);
    batchLength += sentence.length;
  }
  return batches;
}

/** Starts an engine whose worker module handles a `TranslationTask`. */
export async function createWorkerEngine({
  name,
  workerCount,
  ...workerOptions
}: WorkerEngineOptions): Promise<TranslationEngine> {
  const pool = new WorkerPool<TranslationTask, Translation[]>({
    ...workerOptions,
    concurrency: workerCount,
    maxQueueLength: 128 * workerCount,
    maxWaitMilliseconds: 5000,
    timeoutMilliseconds: 10_000,
  });
  await pool.warmUp({ sentences: ['Where is the station?'], direction: 'en-gu' });
  await pool.warmUp({ sentences: ['સ્ટેશન ક્યાં છે?'], direction: 'gu-en' });

  return {
    name,
    async translateSentences(sentences, direction) {
      const translations: Translation[] = [];
      for (const batch of splitIntoBatches(sentences)) {
        translations.push(...(await pool.run({ sentences: batch, direction })));
      }
      return translations;
    },
    close: () => pool.close(),
  };
}
