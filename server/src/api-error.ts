/** An error that is sent to the client as `{ code, message }`. `message` holds no user content. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: 400 | 404 | 413 | 415 | 429 | 503,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}
