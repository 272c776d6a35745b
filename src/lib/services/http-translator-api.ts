import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import {
  defineResponseSchema,
  errorResponseSchema,
  ocrResponseSchema,
  SPEECH_MODEL_MISSING_CODE,
  transcribeResponseSchema,
  translateResponseSchema,
} from '@/common/api/contract';
import {
  ApiError,
  REQUEST_TIMEOUT_MS,
  UPLOAD_TIMEOUT_MS,
  type ApiErrorKind,
  type TranslatorApi,
} from './translator-api';

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

type FilePartFactory = (file: LocalFile) => Promise<Blob>;

/** React Native's FormData streams a `{ uri, name, type }` part from disk. */
const createNativeFilePart: FilePartFactory = async (file) => file as unknown as Blob;

function classifyError(error: unknown): ApiErrorKind {
  if (!isAxiosError(error) || !error.response) return 'failed';
  if (error.response.status === 429) return 'busy';
  const code = errorResponseSchema.safeParse(error.response.data).data?.code;
  return code === SPEECH_MODEL_MISSING_CODE ? 'speech-model-missing' : 'failed';
}

export function createHttpTranslatorApi(
  baseUrl: string,
  createFilePart: FilePartFactory = createNativeFilePart,
): TranslatorApi {
  const client = create({ baseURL: baseUrl });

  async function sendRequest<Body>(
    schema: ZodType<Body>,
    config: AxiosRequestConfig,
    signal: AbortSignal,
    timeoutMs: number,
  ): Promise<Body> {
    try {
      // A signal bounds the whole request; axios's `timeout` restarts when bytes arrive.
      const boundedSignal = AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]);
      const response = await client.request({ ...config, signal: boundedSignal });
      return schema.parse(response.data);
    } catch (error) {
      throw new ApiError(classifyError(error), { cause: error });
    }
  }

  async function uploadFile<Body>(
    schema: ZodType<Body>,
    url: string,
    fieldName: string,
    file: LocalFile,
    signal: AbortSignal,
  ): Promise<Body> {
    const data = new FormData();
    data.append(fieldName, await createFilePart(file));
    return sendRequest(schema, { method: 'post', url, data }, signal, UPLOAD_TIMEOUT_MS);
  }

  return {
    translate(request, signal) {
      const config = { method: 'post', url: '/translate', data: request };
      return sendRequest(translateResponseSchema, config, signal, REQUEST_TIMEOUT_MS);
    },
    transcribe(uri, signal) {
      const file = { uri, name: 'speech.m4a', type: 'audio/mp4' };
      return uploadFile(transcribeResponseSchema, '/transcribe', 'audio', file, signal);
    },
    extractText(uri, signal) {
      const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
      return uploadFile(ocrResponseSchema, '/ocr', 'image', file, signal);
    },
    define(word, signal) {
      const config = { url: '/define', params: { word } };
      return sendRequest(defineResponseSchema, config, signal, REQUEST_TIMEOUT_MS);
    },
  };
}
