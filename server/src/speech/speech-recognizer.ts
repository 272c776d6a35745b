/** A container format, named as ffmpeg's demuxer. */
export type AudioFormat = 'mov' | 'matroska' | 'ogg' | 'wav';

export interface Recording {
  bytes: Buffer;
  format: AudioFormat;
}

export interface SpeechRecognizer {
  readonly name: string;
  /** Returns the Gujarati words in `recording`, or an empty string if there are none. */
  transcribe(recording: Recording): Promise<string>;
  close(): Promise<void>;
}
