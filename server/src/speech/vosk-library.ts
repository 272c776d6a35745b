import path from 'node:path';
import { promisify } from 'node:util';
import koffi from 'koffi';

/** The address of a native object, or null if the library could not create it. */
export type Pointer = bigint | null;

/** libvosk's C functions. The slow ones run on the libuv thread pool. */
export interface VoskLibrary {
  createModel(modelDirectory: string): Promise<Pointer>;
  freeModel(model: Pointer): void;
  createRecognizer(model: Pointer, sampleRate: number): Promise<Pointer>;
  freeRecognizer(recognizer: Pointer): void;
  /** Resolves to 1 at the end of an utterance, 0 within one, and -1 on an error. */
  acceptWaveform(recognizer: Pointer, samples: Buffer, byteCount: number): Promise<number>;
  getResult(recognizer: Pointer): Promise<string>;
  getFinalResult(recognizer: Pointer): Promise<string>;
}

const LIBRARY_PATHS: Record<string, string | undefined> = {
  'linux-x64': 'linux-x86_64/libvosk.so',
  'darwin-x64': 'osx-universal/libvosk.dylib',
  'darwin-arm64': 'osx-universal/libvosk.dylib',
  'win32-x64': 'win-x86_64/libvosk.dll',
};
const LOG_LEVEL_WARNINGS = -1;

// Kaldi overflows koffi's default stack. The size can be set only before a library is loaded.
koffi.config({ async_stack_size: 8 * 1024 * 1024 });

/** Loads the binary in the `vosk` package, whose own bindings do not compile on Node 20. */
export function loadVoskLibrary(): VoskLibrary {
  const platform = `${process.platform}-${process.arch}`;
  const libraryPath = LIBRARY_PATHS[platform];
  if (libraryPath === undefined) {
    throw new Error(`Vosk supports ${Object.keys(LIBRARY_PATHS).join(', ')}, not ${platform}`);
  }
  const packageDirectory = path.dirname(require.resolve('vosk/package.json'));
  const library = koffi.load(path.join(packageDirectory, 'lib', libraryPath));
  const bindAsync = <Result>(prototype: string): ((...values: unknown[]) => Promise<Result>) =>
    promisify(library.func(prototype).async) as (...values: unknown[]) => Promise<Result>;

  library.func('void vosk_set_log_level(int)')(LOG_LEVEL_WARNINGS);
  return {
    createModel: bindAsync('void *vosk_model_new(const char *)'),
    freeModel: library.func('void vosk_model_free(void *)'),
    createRecognizer: bindAsync('void *vosk_recognizer_new(void *, float)'),
    freeRecognizer: library.func('void vosk_recognizer_free(void *)'),
    acceptWaveform: bindAsync('int vosk_recognizer_accept_waveform(void *, const void *, int)'),
    getResult: bindAsync('const char *vosk_recognizer_result(void *)'),
    getFinalResult: bindAsync('const char *vosk_recognizer_final_result(void *)'),
  };
}
