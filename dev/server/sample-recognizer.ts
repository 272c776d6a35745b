import type { SpeechRecognizer } from '@/server/src/speech/speech-recognizer';

/** Returns a fixed transcript. `/health` reports its name, so the dev app can label the result. */
export const sampleRecognizer: SpeechRecognizer = {
  name: 'sample',
  transcribe: async () => 'સ્ટેશન ક્યાં છે',
  close: async () => {},
};
