import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import type { ErrorResponse } from '@/common/api/contract';
import { ApiError } from '../api-error';

const BUSY_RETRY_SECONDS = 2;

/** Converts any error. Library messages can quote the request, so they are replaced. */
function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const issues = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    );
    return new ApiError(400, 'invalid_request', issues.join('; '));
  }
  const { statusCode = 500 } = Object(error) as { statusCode?: number };
  if (statusCode === 413) return new ApiError(413, 'request_too_large', 'The request is too large');
  if (statusCode === 415) {
    return new ApiError(415, 'unsupported_media_type', 'The Content-Type is not supported');
  }
  if (statusCode < 500) return new ApiError(400, 'invalid_request', 'The request is malformed');
  return new ApiError(503, 'internal_error', 'The request failed', { cause: error });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, cause } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ code, err: cause }, message);
  if (code === 'server_busy') reply.header('retry-after', BUSY_RETRY_SECONDS);
  reply.status(statusCode).send({ code, message } satisfies ErrorResponse);
}
