import { listCandidates } from '@/src/lib/transliteration/candidates';
import { transliterateText } from '@/src/lib/transliteration/transliterate-text';

/** Returns the keyboard's candidates for a word. Any other line has one: its conversion. */
export default function queryCandidates(line: string): string[] {
  const text = line.trim();
  if (text === '') return [];
  return /^[A-Za-z]+$/.test(text) ? listCandidates(text) : [transliterateText(text)];
}
