import fs from 'node:fs';
import path from 'node:path';
import { recordTones } from '../support/server/record-tones';
import { startServerProcess } from '../support/server/server-process';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../support/server/temporary-directory';
import { createUploadForm } from '../support/server/upload-form';
import { writeVoskModel } from '../support/server/vosk-model';

const WORDS = ['તમે', 'કેમ', 'છો'];

let server;
let serverTemporaryDirectory;

function createModelDirectory() {
  const modelDirectory = createTemporaryDirectory();
  writeVoskModel(modelDirectory);
  return modelDirectory;
}

async function postAudio(audio) {
  const body = createUploadForm('audio', audio);
  const response = await fetch(`${server.url}/transcribe`, { method: 'POST', body });
  return { status: response.status, ...(await response.json()) };
}

beforeAll(async () => {
  serverTemporaryDirectory = createTemporaryDirectory();
  server = await startServerProcess({
    SPEECH_MODEL_DIRECTORY: createModelDirectory(),
    TMPDIR: serverTemporaryDirectory,
  });
});

afterAll(async () => {
  await server.stop();
  removeTemporaryDirectories();
});

test.each(['m4a', 'webm', 'ogg', 'wav'])('returns the words in %s audio', async (extension) => {
  expect(await postAudio(recordTones(WORDS, { extension }))).toEqual({
    status: 200,
    transcript: 'તમે કેમ છો',
  });
});

test('keeps every utterance of a 60 s recording with long pauses', async () => {
  expect((await postAudio(recordTones(WORDS, { wordSeconds: 20 }))).transcript).toBe('તમે કેમ છો');
});

test('returns an empty transcript for silence', async () => {
  expect(await postAudio(recordTones(['']))).toEqual({ status: 200, transcript: '' });
});

test('keeps concurrent recordings apart', async () => {
  const responses = await Promise.all(WORDS.map((word) => recordTones([word])).map(postAudio));
  expect(responses.map(({ transcript }) => transcript)).toEqual(WORDS);
});

test('refuses audio well over 60 s', async () => {
  const response = await postAudio(recordTones(WORDS, { wordSeconds: 25 }));
  expect(response).toMatchObject({ status: 413, code: 'audio_too_long' });
});

test.each([
  ['end', []],
  ['start', ['-movflags', 'faststart']],
])('refuses a truncated m4a whose index is at the %s', async (_name, encoderArguments) => {
  const audio = recordTones(WORDS, { encoderArguments });
  const response = await postAudio(audio.subarray(0, audio.length / 2));
  expect(response).toMatchObject({ status: 400, code: 'invalid_audio' });
});

test('leaves no temporary file after a success or a failure', async () => {
  const audio = recordTones(WORDS);
  await Promise.all([postAudio(audio), postAudio(audio.subarray(0, 100))]);
  const names = fs.readdirSync(serverTemporaryDirectory);
  expect(names.filter((name) => !name.startsWith('tsx-'))).toEqual([]);
});

test.each(['am/final.mdl', 'graph/HCLG.fst'])(
  'start-up names a corrupt %s',
  async (relativePath) => {
    const modelDirectory = createModelDirectory();
    const filePath = path.join(modelDirectory, relativePath);
    fs.truncateSync(filePath, 100);
    await expect(startServerProcess({ SPEECH_MODEL_DIRECTORY: modelDirectory })).rejects.toThrow(
      filePath,
    );
  },
);
