/** The real server, reachable from the local network, with a sample transcript if it has no model. */
import { createEngines } from '@/server/src/engines';
import { runServer } from '@/server/src/run-server';
import { sampleRecognizer } from './server/sample-recognizer';

runServer({ HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env }, async (settings) => {
  const engines = await createEngines(settings);
  return { ...engines, speech: engines.speech ?? sampleRecognizer };
});
