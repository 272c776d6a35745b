import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createHttpTranslatorApi } from './http-translator-api';

const REQUEST = { text: 'water', direction: 'en-gu' };
let server;
let requests;

async function createApi(respond) {
  requests = [];
  server = http.createServer(async (request, response) => {
    requests.push({ url: request.url, body: await readText(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const createFilePart = async ({ uri, name, type }) => new File([uri], name, { type });
  return createHttpTranslatorApi(`http://127.0.0.1:${server.address().port}`, createFilePart);
}

function reply(status, body) {
  return (response) => response.writeHead(status).end(body);
}

function createSignal() {
  return new AbortController().signal;
}

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

test('posts the text and direction, and returns the translation', async () => {
  const api = await createApi(reply(200, '{"text":"પાણી","isApproximate":true}'));
  expect(await api.translate(REQUEST, createSignal())).toEqual({
    text: 'પાણી',
    isApproximate: true,
  });
  expect(requests).toEqual([{ url: '/translate', body: JSON.stringify(REQUEST) }]);
});

test.each([
  ['429', reply(429, '{}'), 'busy'],
  ['500', reply(500, ''), 'failed'],
  ['400', reply(400, '{}'), 'failed'],
  ['a captive portal page', reply(200, '<html>Sign in</html>'), 'failed'],
  ['an empty text', reply(200, '{"text":""}'), 'failed'],
  ['a dropped connection', (response) => response.destroy(), 'failed'],
  [
    'no speech model',
    reply(503, '{"code":"speech_model_missing","message":""}'),
    'speech-model-missing',
  ],
])('classifies %s', async (_description, respond, kind) => {
  const api = await createApi(respond);
  await expect(api.translate(REQUEST, createSignal())).rejects.toMatchObject({ kind });
});

test('a server that never answers gets one request, which fails at 15 s', async () => {
  const timeoutController = new AbortController();
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  const api = await createApi(() => timeoutController.abort());

  await expect(api.translate(REQUEST, createSignal())).rejects.toMatchObject({ kind: 'failed' });

  expect(timeout).toHaveBeenCalledWith(15_000);
  expect(requests).toHaveLength(1);
});

test('the signal of the caller cancels the request', async () => {
  const controller = new AbortController();
  const api = await createApi(() => controller.abort());
  await expect(api.translate(REQUEST, controller.signal)).rejects.toMatchObject({
    cause: { code: 'ERR_CANCELED' },
  });
});

test.each([
  ['transcribe', '/transcribe', 'name="audio"; filename="speech.m4a"'],
  ['extractText', '/ocr', 'name="image"; filename="photo.jpg"'],
])('%s uploads a multipart file to %s', async (method, url, disposition) => {
  const api = await createApi(reply(200, '{"transcript":"","text":""}'));
  await api[method]('file:///media', createSignal());
  expect(requests).toEqual([{ url, body: expect.stringContaining(disposition) }]);
});

test('define encodes the word in the query', async () => {
  const api = await createApi(reply(200, '{"senses":[]}'));
  await api.define('R&D', createSignal());
  expect(requests[0].url).toBe('/define?word=R%26D');
});
