/** `npm run evaluate -- <task> <path> [option...]` scores the data set at `path`. */
import fs from 'node:fs';
import { loadTask, runCommand } from './support/tasks';

type EvaluationTask = (dataPath: string, options: string[]) => Promise<void> | void;

runCommand(async () => {
  const [name, dataPath, ...options] = process.argv.slice(2);
  const evaluate = loadTask<EvaluationTask>('evaluate', name);
  if (dataPath === undefined || !fs.existsSync(dataPath)) {
    throw new RangeError(`Expected the path of a data set, received ${dataPath ?? 'no argument'}`);
  }
  await evaluate(dataPath, options);
});
