import fs from 'node:fs';
import path from 'node:path';
import { JobQueue } from '../jobs/job-queue';
import {
  assertFfmpegIsInstalled,
  BYTES_PER_SECOND,
  decodeAudio,
  SAMPLE_RATE,
} from './decode-audio';
import type { SpeechRecognizer } from './speech-recognizer';
import { loadVoskLibrary, type Pointer, type VoskLibrary } from './vosk-library';

/** A model needs one file of each group: large models have a static graph, small ones a dynamic. */
const REQUIRED_FILE_GROUPS = [
  ['am/final.mdl'],
  ['conf/model.conf'],
  ['conf/mfcc.conf', 'conf/fbank.conf'],
  ['graph/HCLG.fst', 'graph/HCLr.fst'],
  ['graph/HCLG.fst', 'graph/Gr.fst'],
];
/** Vosk detects the end of an utterance, and the job checks its time limit, between chunks. */
const CHUNK_LENGTH = BYTES_PER_SECOND / 4;

/** Returns the paths of the required files, or throws an error that names a missing one. */
function findModelFiles(modelDirectory: string): string[] {
  return REQUIRED_FILE_GROUPS.map((group) => {
    const paths = group.map((name) => path.join(modelDirectory, name));
    const filePath = paths.find((candidate) => fs.existsSync(candidate));
    if (!filePath) throw new Error(`Speech model file ${paths.join(' or ')} is missing`);
    return filePath;
  });
}

async function loadModel(vosk: VoskLibrary, modelDirectory: string): Promise<Pointer> {
  const filePaths = [...new Set(findModelFiles(modelDirectory))];
  const model = await vosk.createModel(modelDirectory);
  // Some corrupt models fail only when a recognizer is created.
  const recognizer = model && (await vosk.createRecognizer(model, SAMPLE_RATE));
  if (!recognizer) {
    throw new Error(`The speech model is corrupt or incomplete; check ${filePaths.join(', ')}`);
  }
  vosk.freeRecognizer(recognizer);
  return model;
}

async function recognizeSamples(
  vosk: VoskLibrary,
  model: Pointer,
  samples: Buffer,
  signal: AbortSignal,
): Promise<string> {
  const recognizer = await vosk.createRecognizer(model, SAMPLE_RATE);
  if (!recognizer) throw new Error('vosk_recognizer_new returned null');
  try {
    const results: string[] = [];
    for (let offset = 0; offset < samples.length; offset += CHUNK_LENGTH) {
      signal.throwIfAborted();
      const chunk = samples.subarray(offset, offset + CHUNK_LENGTH);
      const status = await vosk.acceptWaveform(recognizer, chunk, chunk.length);
      if (status < 0) throw new Error(`vosk_recognizer_accept_waveform returned ${status}`);
      if (status === 1) results.push(await vosk.getResult(recognizer));
    }
    results.push(await vosk.getFinalResult(recognizer));
    return joinUtterances(results);
  } finally {
    vosk.freeRecognizer(recognizer);
  }
}

/** Joins Vosk's JSON results, without markers for non-words such as `<unk>` and `[noise]`. */
function joinUtterances(results: string[]): string {
  return results
    .flatMap((result) => (JSON.parse(result) as { text: string }).text.split(' '))
    .filter((word) => /^[^<[]/.test(word))
    .join(' ');
}

export async function createVoskRecognizer(modelDirectory: string): Promise<SpeechRecognizer> {
  await assertFfmpegIsInstalled();
  const vosk = loadVoskLibrary();
  const model = await loadModel(vosk, modelDirectory);
  const queue = new JobQueue({
    // Leaves two of libuv's four threads to file access and image decoding.
    concurrency: 2,
    maxQueueLength: 8,
    maxWaitMilliseconds: 15_000,
    timeoutMilliseconds: 40_000,
  });

  return {
    name: 'vosk',
    transcribe: (recording) =>
      queue.run(async (signal) =>
        recognizeSamples(vosk, model, await decodeAudio(recording, signal), signal),
      ),
    async close() {
      await queue.waitUntilIdle();
      vosk.freeModel(model);
    },
  };
}
