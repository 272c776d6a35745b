import type { FastifyInstance } from 'fastify';
import { SPEECH_MODEL_MISSING_CODE, type TranscribeResponse } from '@/common/api/contract';
import { ApiError } from '../api-error';
import { detectFormat, readUpload } from '../http/read-upload';
import type { AudioFormat, SpeechRecognizer } from '../speech/speech-recognizer';

const MAX_AUDIO_BYTES = 5 * 1024 * 1024;
const AUDIO_SIGNATURES: [AudioFormat, RegExp][] = [
  ['mov', /^.{4}ftyp/s],
  ['matroska', /^\x1a\x45\xdf\xa3/],
  ['ogg', /^OggS/],
  ['wav', /^RIFF.{4}WAVE/s],
];

export function addTranscribeRoute(
  app: FastifyInstance,
  recognizer: SpeechRecognizer | null,
): void {
  app.post('/transcribe', async (request): Promise<TranscribeResponse> => {
    const bytes = await readUpload(request, 'audio', MAX_AUDIO_BYTES);
    const format = detectFormat(bytes, AUDIO_SIGNATURES);
    if (!format) {
      throw new ApiError(415, 'unsupported_media_type', 'audio must be m4a, WebM, Ogg or WAV');
    }
    if (!recognizer) {
      throw new ApiError(503, SPEECH_MODEL_MISSING_CODE, 'SPEECH_MODEL_DIRECTORY is not set');
    }
    return { transcript: await recognizer.transcribe({ bytes, format }) };
  });
}
