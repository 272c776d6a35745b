import { transliterateText } from '@/src/lib/transliteration/transliterate-text';

export default function queryConversion(line: string): string[] {
  return [transliterateText(line)];
}
