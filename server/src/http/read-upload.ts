import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';

/** Allowance for multipart boundaries, part headers and other form fields. */
const MAX_OVERHEAD_BYTES = 16 * 1024;

/** Returns the content of the multipart file field `fieldName`. Nothing is written to disk. */
export async function readUpload(
  request: FastifyRequest,
  fieldName: string,
  maxBytes: number,
): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ApiError(415, 'unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const createSizeError = (): ApiError =>
    new ApiError(413, 'file_too_large', `${fieldName} must be at most ${maxBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBytes + MAX_OVERHEAD_BYTES) {
    throw createSizeError();
  }

  let content: Buffer | undefined;
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 };
    for await (const part of request.files({ limits })) {
      const bytes = await part.toBuffer();
      if (part.fieldname === fieldName) content = bytes;
    }
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw createSizeError();
    throw new ApiError(400, 'invalid_request', 'The body must be a complete form with one file');
  }
  if (!content?.length) {
    throw new ApiError(400, 'invalid_request', `The file field ${fieldName} is missing or empty`);
  }
  return content;
}

/** Returns the format whose pattern matches the first bytes of `content`, read as Latin-1. */
export function detectFormat<Format>(
  content: Buffer,
  signatures: [Format, RegExp][],
): Format | undefined {
  const header = content.toString('latin1', 0, 16);
  return signatures.find(([, pattern]) => pattern.test(header))?.[0];
}
