import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './paths';

const STARTUP_TIMEOUT_MS = 300_000;

/** Keeps the Expo CLI from contacting Expo's servers or downloading DevTools. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export interface DevProcesses {
  appUrl: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function spawnNode(args: string[], environment: Record<string, string>): ChildProcess {
  return spawn(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'development', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function waitUntilServing(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(500);
  }
  throw new Error(`${url} did not answer; exit code of its process: ${child.exitCode}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.kill()) await once(child, 'exit');
}

/** Starts the two processes of `npm run dev` on free loopback ports. */
export async function startDevProcesses(): Promise<DevProcesses> {
  const [serverPort, appPort] = await Promise.all([findFreePort(), findFreePort()]);
  const serverUrl = `http://127.0.0.1:${serverPort}`;
  const appUrl = `http://localhost:${appPort}`;
  const server = spawnNode(['--require', 'tsx/cjs', 'dev/server.ts'], {
    HOST: '127.0.0.1',
    PORT: String(serverPort),
    RATE_LIMIT_PER_MINUTE: '10000',
  });
  const metro = spawnNode([EXPO_CLI_PATH, 'start', 'dev', '--go', '--port', String(appPort)], {
    ...OFFLINE_EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: serverUrl,
  });
  const stop = async (): Promise<void> =>
    void (await Promise.all([server, metro].map(stopProcess)));

  try {
    await waitUntilServing(`${serverUrl}/health`, server);
    await waitUntilServing(appUrl, metro);
  } catch (error) {
    await stop();
    throw error;
  }
  return { appUrl, stop };
}
