import { buildApp } from './build-app';
import { createEngines, type Engines } from './engines';
import { type Environment, readSettings, type Settings } from './settings';

/** Active requests have this long to finish after SIGINT or SIGTERM. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

type EngineFactory = (settings: Settings) => Promise<Engines>;

function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

async function startServer(settings: Settings, engineFactory: EngineFactory): Promise<void> {
  const app = await buildApp(settings, await engineFactory(settings));
  let isClosing = false;
  const shutDown = (): void => {
    // A terminal and npm can each deliver the same signal.
    if (isClosing) return;
    isClosing = true;
    app.log.info('shutting down');
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, 'Shutdown timed out');
    app.close().then(() => process.exit(0), exitWithError);
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  await app.listen({ port: settings.PORT, host: settings.HOST });
}

/** Serves until SIGINT or SIGTERM. Exits with status 1 and a message if start-up fails. */
export function runServer(
  environment: Environment,
  engineFactory: EngineFactory = createEngines,
): void {
  Promise.resolve()
    .then(() => startServer(readSettings(environment), engineFactory))
    .catch(exitWithError);
}
