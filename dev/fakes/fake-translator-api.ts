import {
  ApiError,
  REQUEST_TIMEOUT_MS,
  UPLOAD_TIMEOUT_MS,
  type TranslatorApi,
} from '@/src/lib/services/translator-api';

export const FAKE_API_MODES = [
  'success',
  'approximate',
  'delay',
  'timeout',
  'busy',
  'server-error',
  'empty',
  'no-speech-model',
] as const;
export type FakeApiMode = (typeof FAKE_API_MODES)[number];

export const FAKE_DELAY_MS = 3000;
export const FAKE_TRANSCRIPT = 'મને પાણી જોઈએ છે.';
export const FAKE_EXTRACTED_TEXT = 'Please remove your shoes here';
export const FAKE_DEFINITION = 'a further sense from the fake server';

const CANNED_PAIRS = [
  ['Where is the station?', 'સ્ટેશન ક્યાં છે?'],
  ['How much is this?', 'આના કેટલા થયા?'],
  ['I need a doctor.', 'મને ડૉક્ટરની જરૂર છે.'],
  ['How are you?', 'તમે કેમ છો?'],
  ['I want water.', FAKE_TRANSCRIPT],
  [FAKE_EXTRACTED_TEXT, 'કૃપા કરીને તમારા બૂટ અહીં ઉતારો'],
] as const;
const FAKE_FALLBACK_TEXT = {
  'en-gu': 'આ નમૂનાનો અનુવાદ છે.',
  'gu-en': 'This is a sample translation.',
};

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new ApiError('failed'));
    });
  });
}

/** A `TranslatorApi` with canned replies. `getMode` is read on every call. */
export function createFakeTranslatorApi(getMode: () => FakeApiMode): TranslatorApi {
  async function simulateRequest(signal: AbortSignal, timeoutMs: number): Promise<FakeApiMode> {
    const mode = getMode();
    if (mode === 'delay') await waitUnlessAborted(FAKE_DELAY_MS, signal);
    if (mode === 'timeout') await waitUnlessAborted(timeoutMs, signal);
    if (mode === 'timeout' || mode === 'server-error') throw new ApiError('failed');
    if (mode === 'busy') throw new ApiError('busy');
    return mode;
  }

  return {
    async translate({ text, direction }, signal) {
      const mode = await simulateRequest(signal, REQUEST_TIMEOUT_MS);
      // The HTTP client rejects an empty translation in the same way.
      if (mode === 'empty') throw new ApiError('failed');
      const [sourceIndex, targetIndex] = direction === 'en-gu' ? [0, 1] : [1, 0];
      const cannedText = CANNED_PAIRS.find((pair) => pair[sourceIndex] === text)?.[targetIndex];
      return {
        text: cannedText ?? FAKE_FALLBACK_TEXT[direction],
        isApproximate: mode === 'approximate',
      };
    },
    async transcribe(_audioUri, signal) {
      const mode = await simulateRequest(signal, UPLOAD_TIMEOUT_MS);
      if (mode === 'no-speech-model') throw new ApiError('speech-model-missing');
      return { transcript: mode === 'empty' ? '' : FAKE_TRANSCRIPT };
    },
    async extractText(_imageUri, signal) {
      const mode = await simulateRequest(signal, UPLOAD_TIMEOUT_MS);
      return { text: mode === 'empty' ? '' : FAKE_EXTRACTED_TEXT };
    },
    async define(_word, signal) {
      const mode = await simulateRequest(signal, REQUEST_TIMEOUT_MS);
      const sense = { partOfSpeech: 'noun' as const, definition: FAKE_DEFINITION, examples: [] };
      return { senses: mode === 'empty' ? [] : [sense] };
    },
  };
}
