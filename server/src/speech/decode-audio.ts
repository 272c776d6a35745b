import { type ChildProcess, execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { MAX_RECORDING_SECONDS } from '@/common/api/contract';
import { ApiError } from '../api-error';
import type { Recording } from './speech-recognizer';

export const SAMPLE_RATE = 16_000;
/** Decoded audio is mono, with signed 16-bit samples. */
export const BYTES_PER_SECOND = SAMPLE_RATE * 2;
/** A recorder overruns its limit slightly, so the server allows a margin. */
const MAX_DURATION_SECONDS = MAX_RECORDING_SECONDS + 5;

const runProcess = promisify(execFile);

export async function assertFfmpegIsInstalled(): Promise<void> {
  try {
    await runProcess('ffmpeg', ['-version']);
  } catch (error) {
    throw new Error('SPEECH_MODEL_DIRECTORY requires ffmpeg on PATH', { cause: error });
  }
}

/** Decodes `recording` to PCM. It goes through a file, since an m4a index needs a seekable input. */
export async function decodeAudio(recording: Recording, signal: AbortSignal): Promise<Buffer> {
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tarjumo-audio-'));
  try {
    const inputPath = path.join(temporaryDirectory, 'recording');
    await fs.writeFile(inputPath, recording.bytes);
    const samples = await runFfmpeg(inputPath, recording.format, signal);
    if (samples.length > MAX_DURATION_SECONDS * BYTES_PER_SECOND) {
      throw new ApiError(413, 'audio_too_long', `audio must be at most ${MAX_RECORDING_SECONDS} s`);
    }
    return samples;
  } finally {
    await fs.rm(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Gives translation requests the CPU first. */
function lowerPriority({ pid }: ChildProcess): void {
  try {
    if (pid !== undefined) os.setPriority(pid, os.constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // The process has already exited, or the platform does not permit the change.
  }
}

async function runFfmpeg(inputPath: string, format: string, signal: AbortSignal): Promise<Buffer> {
  const outputSeconds = MAX_DURATION_SECONDS + 1;
  const ffmpegArguments = [
    ...['-nostdin', '-xerror', '-loglevel', 'fatal', '-threads', '1'],
    ...['-protocol_whitelist', 'file', '-f', format, '-i', inputPath],
    ...['-map', '0:a:0', '-t', String(outputSeconds)],
    ...['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', 'pipe:1'],
  ];
  try {
    const result = runProcess('ffmpeg', ffmpegArguments, {
      encoding: 'buffer',
      maxBuffer: (outputSeconds + 1) * BYTES_PER_SECOND,
      killSignal: 'SIGKILL',
      signal,
    });
    lowerPriority(result.child);
    return (await result).stdout;
  } catch (error) {
    const hasExitCode = typeof (error as { code?: unknown }).code === 'number';
    if (!hasExitCode) throw error;
    throw new ApiError(400, 'invalid_audio', 'audio is corrupt, truncated or has no audio track');
  }
}
