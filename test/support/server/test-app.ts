import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { buildApp } from '@/server/src/build-app';
import type { Engines } from '@/server/src/engines';
import { type Environment, readSettings } from '@/server/src/settings';
import { createUploadForm } from './upload-form';

const close = async (): Promise<void> => {};

/** Translation converts to upper case, OCR returns "text", and there is no speech model. */
export const FAKE_ENGINES: Engines = {
  translation: {
    name: 'fake',
    translateSentences: async (sentences) =>
      sentences.map((text) => ({ text: text.toUpperCase(), isApproximate: false })),
    close,
  },
  ocr: { name: 'fake', extractText: async () => 'text', close },
  speech: null,
};

export async function createTestApp(
  engines: Partial<Engines> = {},
  environment: Environment = {},
): Promise<{ app: FastifyInstance; logLines: string[] }> {
  const logLines: string[] = [];
  const logStream = { write: (line: string) => void logLines.push(line) };
  const app = await buildApp(readSettings(environment), { ...FAKE_ENGINES, ...engines }, logStream);
  return { app, logLines };
}

export function postTranslate(app: FastifyInstance, text: string): Promise<LightMyRequestResponse> {
  return app.inject({ method: 'POST', url: '/translate', payload: { text, direction: 'en-gu' } });
}

export function postFile(
  app: FastifyInstance,
  url: string,
  fieldName: string,
  content: Buffer,
): Promise<LightMyRequestResponse> {
  return app.inject({ method: 'POST', url, payload: createUploadForm(fieldName, content) });
}
