import path from 'node:path';
import type { TranslationEngine } from './translation-engine';
import { createWorkerEngine } from './worker-engine';

export function createRuleBasedEngine(workerCount: number): Promise<TranslationEngine> {
  const filename = path.join(__dirname, 'rule-based-worker.ts');
  return createWorkerEngine({ name: 'rule-based', filename, workerCount });
}
