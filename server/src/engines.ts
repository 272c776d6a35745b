import os from 'node:os';
import { createOcrEngine, type OcrEngine } from './ocr/ocr-engine';
import type { Settings } from './settings';
import type { SpeechRecognizer } from './speech/speech-recognizer';
import { createNeuralEngine } from './translation/neural/neural-engine';
import { createRuleBasedEngine } from './translation/rule-based-engine';
import type { TranslationEngine } from './translation/translation-engine';

export interface Engines {
  translation: TranslationEngine;
  ocr: OcrEngine;
  /** Null if no speech model is configured. */
  speech: SpeechRecognizer | null;
}

const DEFAULT_WORKER_COUNT = os.availableParallelism() >= 4 ? 2 : 1;
/** Each neural worker holds its own copy of both models. */
const DEFAULT_NEURAL_WORKER_COUNT = 1;

function createTranslationEngine(settings: Settings): Promise<TranslationEngine> {
  const { TRANSLATION_MODEL_DIRECTORY: modelDirectory, TRANSLATION_WORKER_COUNT: count } = settings;
  return modelDirectory
    ? createNeuralEngine(modelDirectory, count ?? DEFAULT_NEURAL_WORKER_COUNT)
    : createRuleBasedEngine(count ?? DEFAULT_WORKER_COUNT);
}

function createSpeechRecognizer(modelDirectory: string): Promise<SpeechRecognizer> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native code loads only with a model.
  const vosk = require('./speech/vosk-recognizer') as typeof import('./speech/vosk-recognizer');
  return vosk.createVoskRecognizer(modelDirectory);
}

/** Resolves when every engine has loaded its model. */
export async function createEngines(settings: Settings): Promise<Engines> {
  const [translation, ocr, speech] = await Promise.all([
    createTranslationEngine(settings),
    createOcrEngine(settings.OCR_WORKER_COUNT ?? DEFAULT_WORKER_COUNT),
    settings.SPEECH_MODEL_DIRECTORY
      ? createSpeechRecognizer(settings.SPEECH_MODEL_DIRECTORY)
      : null,
  ]);
  return { translation, ocr, speech };
}

export async function closeEngines({ translation, ocr, speech }: Engines): Promise<void> {
  await Promise.all([translation.close(), ocr.close(), speech?.close()]);
}
