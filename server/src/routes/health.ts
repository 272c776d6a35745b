import type { FastifyInstance } from 'fastify';
import type { Engines } from '../engines';

export function addHealthRoute(app: FastifyInstance, engines: Engines): void {
  app.get('/health', { config: { rateLimit: false } }, async () => ({
    status: 'ok',
    engines: {
      translation: engines.translation.name,
      ocr: engines.ocr.name,
      speech: engines.speech?.name ?? 'none',
      definitions: 'wordnet',
    },
  }));
}
