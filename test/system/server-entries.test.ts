import { writeMarianModel } from '../support/server/marian-model';
import { startServerProcess } from '../support/server/server-process';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../support/server/temporary-directory';
import { createUploadForm } from '../support/server/upload-form';

let server;

const getEngines = async () => (await (await fetch(`${server.url}/health`)).json()).engines;
const postAudio = () =>
  fetch(`${server.url}/transcribe`, {
    method: 'POST',
    body: createUploadForm('audio', Buffer.from('\0\0\0\x1cftypM4A ')),
  });

afterAll(removeTemporaryDirectories);

describe('the production entry without models', () => {
  beforeAll(async () => (server = await startServerProcess()));
  afterAll(() => server.stop());

  test('names its engines', async () => {
    expect(await getEngines()).toMatchObject({ translation: 'rule-based', speech: 'none' });
  });

  test('translates', async () => {
    const response = await fetch(`${server.url}/translate`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ text: 'Where is the station?', direction: 'en-gu' }),
    });
    expect(await response.json()).toEqual({ text: 'સ્ટેશન ક્યાં છે?' });
  });

  test('answers /transcribe with 503', async () => {
    const response = await postAudio();
    expect([response.status, (await response.json()).code]).toEqual([503, 'speech_model_missing']);
  });

  test('exits with status 0 on SIGTERM', async () => {
    expect(await server.stop()).toBe(0);
  });
});

describe('the dev entry with a translation model', () => {
  beforeAll(async () => {
    const modelDirectory = createTemporaryDirectory();
    writeMarianModel(modelDirectory);
    server = await startServerProcess(
      { TRANSLATION_MODEL_DIRECTORY: modelDirectory },
      'dev/server.ts',
    );
  });
  afterAll(() => server.stop());

  test('names its engines', async () => {
    expect(await getEngines()).toMatchObject({ translation: 'neural', speech: 'sample' });
  });

  test('returns the sample transcript', async () => {
    expect(await (await postAudio()).json()).toEqual({ transcript: 'સ્ટેશન ક્યાં છે' });
  });
});

test.each([
  [{ PORT: 'http' }, /Exit code 1: Invalid setting PORT=http/],
  [
    { TRANSLATION_MODEL_DIRECTORY: 'absent' },
    /Exit code 1: .*model\.engu\.intgemm\.alphas\.bin is missing/,
  ],
  [{ SPEECH_MODEL_DIRECTORY: 'absent' }, /Exit code 1: .*final\.mdl is missing/],
  [{ SPEECH_MODEL_DIRECTORY: 'absent', PATH: '' }, /Exit code 1: .*requires ffmpeg/],
])('start-up fails with %j', async (environment, expected) => {
  await expect(startServerProcess(environment)).rejects.toThrow(expected);
});
