/** Opt-in tests of Mozilla's and Vosk's published models. docs/server.md describes the variables. */
import fs from 'node:fs';
import { getCharacterErrorRate } from '@/scripts/evaluate/ocr/character-error-rate';
import { startServerProcess } from '../support/server/server-process';
import { createUploadForm } from '../support/server/upload-form';

const {
  TRANSLATION_MODEL_DIRECTORY,
  SPEECH_MODEL_DIRECTORY,
  SPEECH_SAMPLE_PATH,
  SPEECH_SAMPLE_TEXT,
} = process.env;

let server;

(TRANSLATION_MODEL_DIRECTORY ? describe : describe.skip)('the translation models', () => {
  beforeAll(async () => (server = await startServerProcess({ TRANSLATION_MODEL_DIRECTORY })));
  afterAll(() => server.stop());

  test.each([
    ['en-gu', 'Where is the hospital?', /હોસ્પિટલ ક્યાં/],
    ['gu-en', 'મને પાણી જોઈએ છે.', /(need|want) water/],
    ['en-gu', 'Take 2 tablets after food.', /[2૨].*ગોળી|ગોળી.*[2૨]/],
    ['en-gu', 'Send the letter to help@example.org today.', /help@example\.org.*મોકલ/],
  ])('translate %s %j', async (direction, text, expected) => {
    const response = await fetch(`${server.url}/translate`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ text, direction }),
    });
    expect(await response.json()).toEqual({ text: expect.stringMatching(expected) });
  });
});

const hasSpeechSample = SPEECH_MODEL_DIRECTORY && SPEECH_SAMPLE_PATH && SPEECH_SAMPLE_TEXT;

(hasSpeechSample ? describe : describe.skip)('the speech model', () => {
  beforeAll(async () => (server = await startServerProcess({ SPEECH_MODEL_DIRECTORY })));
  afterAll(() => server.stop());

  test('transcribes the sample with at most 25% character errors', async () => {
    const body = createUploadForm('audio', fs.readFileSync(SPEECH_SAMPLE_PATH));
    const response = await fetch(`${server.url}/transcribe`, { method: 'POST', body });
    const { transcript } = await response.json();
    expect(getCharacterErrorRate(SPEECH_SAMPLE_TEXT, transcript)).toBeLessThanOrEqual(0.25);
  });
});
