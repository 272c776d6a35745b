import {
  createTestApp,
  FAKE_ENGINES,
  postFile,
  postTranslate,
} from '@/test/support/server/test-app';

const SECRET = 'confidential';
const JSON_HEADERS = { 'content-type': 'application/json' };

test.each([
  ['a translation', (app) => postTranslate(app, SECRET)],
  ['a query string', (app) => app.inject(`/define?word=${SECRET}`)],
  ['an unknown path', (app) => app.inject(`/${SECRET}?word=${SECRET}`)],
  ['an upload', (app) => postFile(app, '/ocr', SECRET, Buffer.from(SECRET))],
  [
    'malformed JSON',
    (app) =>
      app.inject({
        method: 'POST',
        url: '/translate',
        headers: JSON_HEADERS,
        payload: `{${SECRET}`,
      }),
  ],
])('logs %s without its content or the client address', async (_name, sendRequest) => {
  const { app, logLines } = await createTestApp();
  await sendRequest(app);
  expect(logLines).toEqual([expect.stringContaining('request completed')]);
  expect(logLines[0]).not.toMatch(new RegExp(`${SECRET}|127\\.0\\.0\\.1`));
});

test('logs the route, status and duration', async () => {
  const { app, logLines } = await createTestApp();
  await app.inject('/define?word=cat');
  expect(JSON.parse(logLines[0])).toMatchObject({
    method: 'GET',
    route: '/define',
    statusCode: 200,
    durationMilliseconds: expect.any(Number),
  });
});

test('logs the stack of an engine error but not its message', async () => {
  const translateSentences = async ([sentence]) => {
    throw new TypeError(`Cannot parse\n    at ${sentence}`);
  };
  const { app, logLines } = await createTestApp({
    translation: { ...FAKE_ENGINES.translation, translateSentences },
  });
  const response = await postTranslate(app, SECRET);
  expect(JSON.parse(logLines[0]).err).toMatchObject({
    type: 'TypeError',
    stack: expect.stringContaining('translateSentences'),
  });
  expect(logLines.join() + response.body).not.toContain(SECRET);
});
