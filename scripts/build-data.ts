/** `npm run build:data [-- <task>...]` writes generated/. Tasks do not read each other's output. */
import { listTasks, loadTask, runCommand } from './support/tasks';

runCommand(async () => {
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : listTasks('build')) {
    await loadTask<() => Promise<void> | void>('build', name)();
  }
});
