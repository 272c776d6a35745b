import type {
  DefineResponse,
  OcrResponse,
  TranscribeResponse,
  TranslateRequest,
  TranslateResponse,
} from '@/common/api/contract';

export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 60_000;

export type ApiErrorKind = 'offline' | 'busy' | 'failed' | 'speech-model-missing';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    options?: ErrorOptions,
  ) {
    super(`API request ended with error kind "${kind}"`, options);
  }
}

/** The app's server. Every method makes one attempt and rejects with an `ApiError`. */
export interface TranslatorApi {
  translate(request: TranslateRequest, signal: AbortSignal): Promise<TranslateResponse>;
  /** `audioUri` is a local m4a file. */
  transcribe(audioUri: string, signal: AbortSignal): Promise<TranscribeResponse>;
  /** `imageUri` is a local JPEG file. */
  extractText(imageUri: string, signal: AbortSignal): Promise<OcrResponse>;
  define(word: string, signal: AbortSignal): Promise<DefineResponse>;
}
