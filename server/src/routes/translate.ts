import type { FastifyInstance } from 'fastify';
import {
  MAX_TEXT_LENGTH,
  translateRequestSchema,
  type TranslateResponse,
} from '@/common/api/contract';
import { countCharacters } from '@/common/text/count-characters';
import { ApiError } from '../api-error';
import { translateText } from '../translation/translate-text';
import type { TranslationEngine } from '../translation/translation-engine';

export function addTranslateRoute(app: FastifyInstance, engine: TranslationEngine): void {
  app.post('/translate', async (request): Promise<TranslateResponse> => {
    const { text, direction } = translateRequestSchema.parse(request.body);
    const characterCount = countCharacters(text);
    if (characterCount > MAX_TEXT_LENGTH) {
      const message = `text must be at most ${MAX_TEXT_LENGTH} characters, received ${characterCount}`;
      throw new ApiError(413, 'text_too_long', message);
    }
    const translation = await translateText(engine, text, direction);
    return translation.isApproximate ? translation : { text: translation.text };
  });
}
