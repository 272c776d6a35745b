import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import createFastify, { type FastifyInstance, LogController } from 'fastify';
import { ApiError } from './api-error';
import { closeEngines, type Engines } from './engines';
import { logResponse, serializeError } from './http/logging';
import { sendError } from './http/send-error';
import { addDefineRoute } from './routes/define';
import { addHealthRoute } from './routes/health';
import { addOcrRoute } from './routes/ocr';
import { addTranscribeRoute } from './routes/transcribe';
import { addTranslateRoute } from './routes/translate';
import type { Settings } from './settings';

/** Fits the longest text even if JSON escapes each character as a surrogate pair. */
const MAX_JSON_BYTES = 64 * 1024;
/** Time for a client to send its request. The app abandons an upload after 60 s. */
const REQUEST_TIMEOUT_MS = 65_000;

/** Makes `app.close()` finish active requests, end their connections, then stop the engines. */
function addShutdownHooks(app: FastifyInstance, engines: Engines): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
  app.addHook('onClose', () => closeEngines(engines));
}

export async function buildApp(
  settings: Settings,
  engines: Engines,
  logStream?: { write(line: string): void },
): Promise<FastifyInstance> {
  const app = createFastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream, serializers: { err: serializeError } },
    // Fastify's own request log has the URL and the client address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No route matches the method and path');
  });
  app.addHook('onResponse', logResponse);
  addShutdownHooks(app, engines);

  // The API has no cookies or credentials, so every origin may call it.
  await app.register(cors, { origin: '*', maxAge: 86_400 });
  await app.register(multipart);
  await app.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(429, 'rate_limited', `The limit is ${max} requests per minute`),
  });

  addHealthRoute(app, engines);
  addTranslateRoute(app, engines.translation);
  addDefineRoute(app);
  addOcrRoute(app, engines.ocr);
  addTranscribeRoute(app, engines.speech);
  return app;
}
