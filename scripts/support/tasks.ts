import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** A task is a TypeScript file directly inside `scripts/<group>/`, named by its file name. */
export function listTasks(group: string): string[] {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'scripts', group))
    .filter((name) => /^[a-z-]+\.ts$/.test(name))
    .map((name) => path.basename(name, '.ts'));
}

export function resolveTask(group: string, name: string | undefined): string {
  const names = listTasks(group);
  if (name === undefined || !names.includes(name)) {
    throw new RangeError(`Expected one of ${names.join(', ')}, received ${name ?? 'no argument'}`);
  }
  return path.join(ROOT_DIRECTORY, 'scripts', group, `${name}.ts`);
}

/** Returns the default export of a task's module. */
export function loadTask<Task>(group: string, name: string | undefined): Task {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Only the selected task loads.
  return (require(resolveTask(group, name)) as { default: Task }).default;
}

/** Runs a command's `main` function, and exits with status 1 and the message if it fails. */
export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    });
}
