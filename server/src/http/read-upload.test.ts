import { createTestApp, postFile } from '@/test/support/server/test-app';

const JPEG_HEADER = Buffer.from([0xff, 0xd8, 0xff]);
const M4A_HEADER = Buffer.from('\0\0\0\x1cftypM4A ');
const MEBIBYTE = 1024 * 1024;

let app;
beforeAll(async () => ({ app } = await createTestApp()));

const getOutcome = (response) => [response.statusCode, response.json().code];

describe.each([
  ['/ocr', 'image', JPEG_HEADER, 10 * MEBIBYTE],
  ['/transcribe', 'audio', M4A_HEADER, 5 * MEBIBYTE],
])('%s', (url, fieldName, header, maxBytes) => {
  test('refuses a JSON body', async () => {
    const response = await app.inject({ method: 'POST', url, payload: {} });
    expect(getOutcome(response)).toEqual([415, 'unsupported_media_type']);
  });

  test('refuses a file of another type', async () => {
    const response = await postFile(
      app,
      url,
      fieldName,
      Buffer.from('<svg width="1" height="1"/>'),
    );
    expect(getOutcome(response)).toEqual([415, 'unsupported_media_type']);
  });

  test('refuses another field name', async () => {
    expect(getOutcome(await postFile(app, url, 'file', header))).toEqual([400, 'invalid_request']);
  });

  test('refuses an empty file', async () => {
    const response = await postFile(app, url, fieldName, Buffer.alloc(0));
    expect(getOutcome(response)).toEqual([400, 'invalid_request']);
  });

  test.each([
    ['no boundary', 'multipart/form-data'],
    ['no closing boundary', 'multipart/form-data; boundary=b'],
  ])('refuses a form with %s', async (_name, contentType) => {
    const payload = `--b\r\nContent-Disposition: form-data; name="${fieldName}"; filename="a"\r\n\r\nabc`;
    const response = await app.inject({
      method: 'POST',
      url,
      headers: { 'content-type': contentType },
      payload,
    });
    expect(getOutcome(response)).toEqual([400, 'invalid_request']);
  });

  test('refuses a file one byte over the limit', async () => {
    const response = await postFile(app, url, fieldName, Buffer.concat([header], maxBytes + 1));
    expect(getOutcome(response)).toEqual([413, 'file_too_large']);
  });

  test('refuses an oversized Content-Length without reading the body', async () => {
    const headers = {
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 2 * maxBytes,
    };
    const response = await app.inject({ method: 'POST', url, headers, payload: '-' });
    expect(getOutcome(response)).toEqual([413, 'file_too_large']);
  });
});

test('/ocr accepts a file at the limit', async () => {
  const response = await postFile(
    app,
    '/ocr',
    'image',
    Buffer.concat([JPEG_HEADER], 10 * MEBIBYTE),
  );
  expect(response.json()).toEqual({ text: 'text' });
});
