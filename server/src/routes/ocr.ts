import type { FastifyInstance } from 'fastify';
import type { OcrResponse } from '@/common/api/contract';
import { ApiError } from '../api-error';
import { detectFormat, readUpload } from '../http/read-upload';
import type { OcrEngine } from '../ocr/ocr-engine';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
const IMAGE_SIGNATURES: [string, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
];

export function addOcrRoute(app: FastifyInstance, engine: OcrEngine): void {
  app.post('/ocr', async (request): Promise<OcrResponse> => {
    const image = await readUpload(request, 'image', MAX_IMAGE_BYTES);
    if (!detectFormat(image, IMAGE_SIGNATURES)) {
      throw new ApiError(415, 'unsupported_media_type', 'image must be JPEG, PNG or WebP');
    }
    return { text: await engine.extractText(image) };
  });
}
