import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_RECORDING_SECONDS } from '@/common/api/contract';
import type { AudioRecorder, Recording, TemporaryFiles } from './services';

export const STATUS_INTERVAL_MS = 100;
const LEVEL_COUNT = 28;
const MIN_DURATION_MS = 500;
const MAX_DURATION_MS = MAX_RECORDING_SECONDS * 1000;

export interface RecordingState {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  durationMs: number;
  /** The last `LEVEL_COUNT` input levels, oldest first. */
  levels: number[];
}

export type RecordingOutcome = { kind: 'recorded'; uri: string } | { kind: 'too-short' | 'failed' };

const IDLE_STATE: RecordingState = {
  phase: 'idle',
  durationMs: 0,
  levels: Array<number>(LEVEL_COUNT).fill(0),
};

/** Turns presses and releases, in any order and at any speed, into one recording at a time. */
export class RecordingController {
  readonly store: StoreApi<RecordingState> = createStore(() => IDLE_STATE);

  private finishRecording: (() => void) | null = null;
  /** Settles when the microphone is free again. */
  private previousOutcome: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  /** Records until `stop` or the duration limit. Resolves to null if it is already recording. */
  async record(): Promise<RecordingOutcome | null> {
    if (this.finishRecording) return null;
    const controller = new AbortController();
    this.finishRecording = () => controller.abort();
    this.store.setState({ phase: 'starting' });

    const outcome = this.previousOutcome.then(() => this.runRecording(controller.signal));
    this.previousOutcome = outcome;
    await outcome;
    if (this.store.getState().phase === 'saving') this.store.setState(IDLE_STATE);
    return outcome;
  }

  stop(): void {
    if (!this.finishRecording) return;
    this.finishRecording();
    this.finishRecording = null;
    const isLongEnough = this.store.getState().durationMs >= MIN_DURATION_MS;
    this.store.setState({ ...IDLE_STATE, phase: isLongEnough ? 'saving' : 'idle' });
  }

  private async runRecording(stopSignal: AbortSignal): Promise<RecordingOutcome> {
    if (stopSignal.aborted) return { kind: 'too-short' };
    try {
      const recording = await this.recorder.start();
      if (!stopSignal.aborted) await this.publishStatusUntil(stopSignal, recording);
      return await this.saveRecording(recording);
    } catch {
      if (!stopSignal.aborted) this.stop();
      return { kind: 'failed' };
    }
  }

  private publishStatusUntil(stopSignal: AbortSignal, recording: Recording): Promise<void> {
    this.store.setState({ phase: 'recording' });
    const timer = setInterval(() => {
      const { durationMs, level } = recording.getStatus();
      this.store.setState(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }));
      if (durationMs + STATUS_INTERVAL_MS > MAX_DURATION_MS) this.stop();
    }, STATUS_INTERVAL_MS);

    return new Promise((resolve) => {
      stopSignal.addEventListener('abort', () => {
        clearInterval(timer);
        resolve();
      });
    });
  }

  private async saveRecording(recording: Recording): Promise<RecordingOutcome> {
    // Stopping resets the duration.
    if (recording.getStatus().durationMs >= MIN_DURATION_MS) {
      return { kind: 'recorded', uri: await recording.stop() };
    }
    // Android fails to stop a recording that has no audio yet.
    const uri = await recording.stop().catch(() => null);
    if (uri !== null) this.temporaryFiles.deleteFile(uri);
    return { kind: 'too-short' };
  }
}
