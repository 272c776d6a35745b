import type { FastifyReply, FastifyRequest } from 'fastify';

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Keeps an error's type and stack frames. Its message can quote user content, so it is dropped. */
export function serializeError(error: unknown): SerializedError {
  const { name = 'Error', message = '', stack = '' } = Object(error) as Partial<Error>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { type: name, message: '[redacted]', stack: frames.join('\n') };
}

/** Logs the route pattern rather than the URL, whose path and query string are user content. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url ?? null,
      statusCode: reply.statusCode,
      durationMilliseconds: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}
