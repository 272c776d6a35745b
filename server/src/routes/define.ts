import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DefineResponse } from '@/common/api/contract';
import { getExtraSenses } from '../definitions/get-extra-senses';

const querySchema = z.object({ word: z.string().trim().min(1).max(100) });

export function addDefineRoute(app: FastifyInstance): void {
  app.get('/define', async (request): Promise<DefineResponse> => {
    const { word } = querySchema.parse(request.query);
    return { senses: await getExtraSenses(word) };
  });
}
