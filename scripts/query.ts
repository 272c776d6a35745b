/** `npm run -s query -- <mode>` prints one JSON array of strings for each line of stdin. */
import readline from 'node:readline';
import { loadTask, runCommand } from './support/tasks';

runCommand(async () => {
  const runQuery = loadTask<(line: string) => string[]>('query', process.argv[2]);
  for await (const line of readline.createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    console.log(JSON.stringify(runQuery(line)));
  }
});
