import { translateSentence } from './rule-based/translate-sentence';
import type { Translation } from './translation-engine';
import type { TranslationTask } from './worker-engine';

export default function runTask({ sentences, direction }: TranslationTask): Translation[] {
  return sentences.map((sentence) => translateSentence(sentence, direction));
}
