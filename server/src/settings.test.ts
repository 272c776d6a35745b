import { readSettings } from './settings';

test('listens on loopback and trusts no proxy by default', () => {
  expect(readSettings({})).toMatchObject({ PORT: 8787, HOST: '127.0.0.1', TRUSTED_PROXIES: [] });
});

test('treats a blank variable as unset', () => {
  expect(readSettings({ PORT: '', SPEECH_MODEL_DIRECTORY: ' ' })).toEqual(readSettings({}));
});

test('splits the list of trusted proxies', () => {
  const settings = readSettings({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,::1' });
  expect(settings.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8', '::1']);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['OCR_WORKER_COUNT', '1.5'],
  ['LOG_LEVEL', 'trace'],
])('names %s=%s in the error', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Invalid setting ${name}=${value}`);
});
