import type { TranslationEngine } from '../translation-engine';
import { translateSentence } from './translate-sentence';

/** The rule-based engine on the calling thread. */
export const IN_PROCESS_ENGINE: TranslationEngine = {
  name: 'rule-based',
  translateSentences: async (sentences, direction) =>
    sentences.map((sentence) => translateSentence(sentence, direction)),
  close: async () => {},
};
