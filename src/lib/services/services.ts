import type { ComponentType, Ref } from 'react';
import type { ImageEdit, Size } from '../scan/crop-geometry';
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
  playNotification(type: 'success' | 'error'): void;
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

export type PermissionName = 'microphone' | 'camera' | 'photos';
/** After `denied` the app may ask again; after `blocked` only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Recording {
  /** `level` is the loudness of the input, from 0 (silence) to 1. */
  getStatus(): { durationMs: number; level: number };
  /** Resolves to the URI of a temporary m4a file. If it rejects, no file remains. */
  stop(): Promise<string>;
}

export interface AudioRecorder {
  /** Resolves once the microphone is recording. The previous recording must have stopped. */
  start(): Promise<Recording>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface PhotoPicker {
  /** Resolves to the URI of a temporary copy of the photo, or to null if the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface ImageFile extends Size {
  uri: string;
}

export interface ImageEditor {
  /**
   * Applies the EXIF orientation and then `edit`, and writes a temporary JPEG whose long edge is at
   * most `MAX_IMAGE_EDGE`.
   */
  renderJpeg(uri: string, edit: ImageEdit): Promise<ImageFile>;
}

export interface TemporaryFiles {
  /** Never throws. */
  deleteFile(uri: string): void;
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
  permissions: Permissions;
  audioRecorder: AudioRecorder;
  CameraPreview: ComponentType<CameraPreviewProps>;
  photoPicker: PhotoPicker;
  imageEditor: ImageEditor;
  temporaryFiles: TemporaryFiles;
  clock: Clock;
  createId(): string;
}
