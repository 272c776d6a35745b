import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';
import { ROOT_DIRECTORY } from '@/scripts/support/paths';
import type { Environment } from '@/server/src/settings';

export interface ServerProcess {
  url: string;
  processId: number;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Starts a server entry on a free loopback port. Rejects with its stderr if start-up fails. */
export function startServerProcess(
  environment: Environment = {},
  entryPath = 'server/src/main.ts',
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--require', 'tsx/cjs', entryPath], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      TRANSLATION_MODEL_DIRECTORY: '',
      SPEECH_MODEL_DIRECTORY: '',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = once(childProcess, 'close').then(([code]) => code as number | null);
  const stop = (): Promise<number | null> => {
    childProcess.kill('SIGTERM');
    return exitCode;
  };
  let errorOutput = '';
  childProcess.stderr.on('data', (chunk) => (errorOutput += chunk));

  return new Promise((resolve, reject) => {
    readline.createInterface({ input: childProcess.stdout }).on('line', (line) => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, processId: childProcess.pid!, stop });
    });
    void exitCode.then((code) => reject(new Error(`Exit code ${code}: ${errorOutput}`)));
  });
}
