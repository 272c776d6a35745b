import type { Direction } from '@/common/api/contract';

export interface Translation {
  text: string;
  /** True if the engine glossed or copied part of the source instead of translating it. */
  isApproximate: boolean;
}

export interface TranslationEngine {
  readonly name: string;
  /**
   * Returns one translation for each of `sentences`, in order. A sentence is a trimmed single line
   * without emoji, in which placeholders such as `X1` replace URLs and e-mail addresses.
   */
  translateSentences(sentences: string[], direction: Direction): Promise<Translation[]>;
  close(): Promise<void>;
}
