import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './temporary-directory';
import { FREQUENCIES_BY_WORD } from './vosk-model';

interface RecordingOptions {
  /** The duration of each word: a tone of 0.5 s, then silence. */
  wordSeconds?: number;
  extension?: string;
  encoderArguments?: string[];
}

/** Encodes the tones that the generated Vosk model decodes as `words`. Other words are silent. */
export function recordTones(
  words: string[],
  { wordSeconds = 1, extension = 'm4a', encoderArguments = [] }: RecordingOptions = {},
): Buffer {
  const sampleRate = 44_100;
  const wordLength = wordSeconds * sampleRate;
  const samples = Int16Array.from({ length: words.length * wordLength }, (_, index) => {
    const frequency = FREQUENCIES_BY_WORD[words[Math.floor(index / wordLength)] ?? ''] ?? 0;
    const time = (index % wordLength) / sampleRate;
    return time < 0.5 ? 12_000 * Math.sin(2 * Math.PI * frequency * time) : 0;
  });
  const outputPath = path.join(createTemporaryDirectory(), `recording.${extension}`);
  const inputArguments = [
    '-loglevel',
    'error',
    '-f',
    's16le',
    '-ar',
    `${sampleRate}`,
    '-i',
    'pipe:0',
  ];
  execFileSync('ffmpeg', [...inputArguments, ...encoderArguments, outputPath], {
    input: Buffer.from(samples.buffer),
  });
  return fs.readFileSync(outputPath);
}
