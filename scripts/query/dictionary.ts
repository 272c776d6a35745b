import { listTranslations, lookUpWord } from '@/src/lib/dictionary';

/** The Gujarati meanings of an English word, or the English headwords of a Gujarati word. */
export default function queryDictionary(line: string): string[] {
  return [...new Set(lookUpWord(line).flatMap(listTranslations))];
}
