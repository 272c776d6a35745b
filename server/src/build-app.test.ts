import { createTestApp, FAKE_ENGINES, postTranslate } from '@/test/support/server/test-app';
import { ApiError } from './api-error';

function createTranslationEngine(translateSentences) {
  return { translation: { ...FAKE_ENGINES.translation, translateSentences } };
}

test('/health names the engines', async () => {
  const { app } = await createTestApp();
  expect((await app.inject('/health')).json()).toEqual({
    status: 'ok',
    engines: { translation: 'fake', ocr: 'fake', speech: 'none', definitions: 'wordnet' },
  });
});

test.each([
  ['/unknown', 404, 'not_found'],
  ['/%zz', 400, 'invalid_request'],
])('answers %s in the error format', async (url, statusCode, code) => {
  const response = await (await createTestApp()).app.inject(url);
  expect([response.statusCode, response.json()]).toEqual([
    statusCode,
    { code, message: expect.any(String) },
  ]);
});

test('answers a CORS preflight request', async () => {
  const { app } = await createTestApp();
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'POST' };
  const response = await app.inject({ method: 'OPTIONS', url: '/translate', headers });
  expect([response.statusCode, response.headers['access-control-allow-origin']]).toEqual([
    204,
    '*',
  ]);
});

test('answers a full queue with 429 and Retry-After', async () => {
  const error = new ApiError(429, 'server_busy', 'The job queue is full');
  const { app } = await createTestApp(createTranslationEngine(() => Promise.reject(error)));
  const response = await postTranslate(app, 'Hello');
  expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '2']);
});

describe('rate limit', () => {
  async function getStatusCodes(environment, requests) {
    const { app } = await createTestApp({}, { RATE_LIMIT_PER_MINUTE: '1', ...environment });
    const statusCodes = [];
    for (const request of requests) statusCodes.push((await app.inject(request)).statusCode);
    return statusCodes;
  }
  const createForwardedRequest = (addresses) => ({
    url: '/define?word=cat',
    headers: { 'x-forwarded-for': addresses },
  });

  test('refuses with a body that a browser may read', async () => {
    const { app } = await createTestApp({}, { RATE_LIMIT_PER_MINUTE: '1' });
    await postTranslate(app, 'Hello');
    const response = await postTranslate(app, 'Hello');
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(response.headers['access-control-allow-origin']).toBe('*');
  });

  test('exempts /health', async () => {
    expect(await getStatusCodes({}, ['/health', '/health'])).toEqual([200, 200]);
  });

  test('ignores X-Forwarded-For by default', async () => {
    const requests = ['192.0.2.1', '192.0.2.2'].map(createForwardedRequest);
    expect(await getStatusCodes({}, requests)).toEqual([200, 429]);
  });

  test('counts the address that a trusted proxy appended', async () => {
    const requests = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'].map(createForwardedRequest);
    expect(await getStatusCodes({ TRUSTED_PROXIES: 'loopback' }, requests)).toEqual([
      200, 200, 429,
    ]);
  });
});

test('closing finishes an active request before it stops the engines', async () => {
  const events = [];
  let closePromise;
  const { app } = await createTestApp({
    translation: {
      async translateSentences() {
        closePromise = app.close();
        while (app.server.listening) await new Promise(setImmediate);
        events.push('translated');
        return [{ text: 'નમસ્તે', isApproximate: false }];
      },
      close: async () => events.push('closed'),
    },
  });
  const response = await fetch(`${await app.listen({ host: '127.0.0.1', port: 0 })}/translate`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ text: 'Hello', direction: 'en-gu' }),
  });
  expect([await response.json(), response.headers.get('connection')]).toEqual([
    { text: 'નમસ્તે' },
    'close',
  ]);
  await closePromise;
  expect(events).toEqual(['translated', 'closed']);
});
