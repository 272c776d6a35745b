import type { TranslatorApi } from './translator-api';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Unknown connectivity counts as online. */
  isOnline(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Haptics {
  playImpact(): void;
}

export interface TextSharer {
  /** Resolves when the share sheet closes, also if the user cancels. */
  shareText(text: string): Promise<void>;
}

export interface Voice {
  identifier: string;
  /** A language tag, such as en-IN. */
  language: string;
}

export interface SpeechSynthesizer {
  /** The longest text that `speak` accepts, in UTF-16 code units. */
  maxInputLength: number;
  listVoices(): Promise<Voice[]>;
  /** Resolves when the utterance ends or is stopped. */
  speak(text: string, voice: Voice, rate: number): Promise<void>;
  stop(): Promise<void>;
}

export interface PickedFile {
  byteLength: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. */
  dispose(): void;
}

export interface BackupFiles {
  shareFile(fileName: string, content: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything outside the app's own process. An entry point supplies the implementations. */
export interface Services {
  translatorApi: TranslatorApi;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  clipboard: Clipboard;
  haptics: Haptics;
  textSharer: TextSharer;
  speechSynthesizer: SpeechSynthesizer;
  backupFiles: BackupFiles;
  clock: Clock;
  createId(): string;
}
