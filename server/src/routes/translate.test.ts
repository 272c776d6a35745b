import { createTestApp, postTranslate } from '@/test/support/server/test-app';

let app;
beforeAll(async () => ({ app } = await createTestApp()));

function postBody(payload, contentType = 'application/json') {
  return app.inject({
    method: 'POST',
    url: '/translate',
    headers: { 'content-type': contentType },
    payload,
  });
}

test('omits isApproximate from an exact translation', async () => {
  expect((await postTranslate(app, 'Go home.')).json()).toEqual({ text: 'GO HOME.' });
});

test('includes isApproximate in a rough translation', async () => {
  expect((await postTranslate(app, 'ઘર')).json()).toEqual({ text: 'ઘર', isApproximate: true });
});

test.each([
  '',
  '{"text":',
  'null',
  '[]',
  '{"direction":"en-gu"}',
  '{"text":5,"direction":"en-gu"}',
  '{"text":" \\n","direction":"en-gu"}',
  '{"text":"Hello"}',
  '{"text":"Hello","direction":"en-fr"}',
])('refuses the body %j with 400', async (payload) => {
  const response = await postBody(payload);
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
});

test('refuses another content type with 415', async () => {
  expect((await postBody('Hello', 'text/plain')).statusCode).toBe(415);
});

test('accepts 5,000 characters that are each escaped as a surrogate pair', async () => {
  const response = await postBody(
    `{"text":"${'\\ud83d\\ude4f'.repeat(5000)}","direction":"en-gu"}`,
  );
  expect(response.json()).toEqual({ text: '🙏'.repeat(5000) });
});

test.each([
  [5001, 'text_too_long'],
  [1_000_000, 'request_too_large'],
])('refuses %d characters with 413', async (length, code) => {
  const response = await postTranslate(app, 'a'.repeat(length));
  expect([response.statusCode, response.json().code]).toEqual([413, code]);
});
