import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

export interface LanguagePair {
  from: string;
  to: string;
}

/** The part of the package's `BergamotTranslatorWorker` that the server calls. */
export interface Bergamot {
  initialize(options: { cacheSize: number }): Promise<void>;
  loadTranslationModel(
    pair: LanguagePair,
    files: { model: Uint8Array; shortlist: Uint8Array; vocabs: Uint8Array[] },
  ): void;
  translate(request: {
    models: LanguagePair[];
    texts: { text: string; html: boolean; qualityScores: boolean }[];
  }): { target: { text: string } }[];
}

/**
 * Starts the WASM runtime on the current worker thread. The package's worker script calls `require`
 * although the package declares ES modules, so Node cannot load it; it is compiled as CommonJS here.
 * The package's main entry is not used, since it fetches a remote model registry.
 */
export async function loadBergamot(): Promise<Bergamot> {
  const packageDirectory = path.dirname(require.resolve('@browsermt/bergamot-translator'));
  const scriptPath = path.join(packageDirectory, 'worker/translator-worker.js');
  const source = `${fs.readFileSync(scriptPath, 'utf8')}\nreturn worker;`;
  const runScript = vm.compileFunction(source, ['require', '__filename', '__dirname']);
  const bergamot = runScript(require, scriptPath, path.dirname(scriptPath)) as Bergamot;
  // A cache would keep user text in memory.
  await bergamot.initialize({ cacheSize: 0 });
  return bergamot;
}
