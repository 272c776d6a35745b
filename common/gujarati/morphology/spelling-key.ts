import { createSearchKey } from '@/common/text/search-key';

/** Distinctions that everyday writing often ignores, applied in order. */
const SPELLING_VARIATIONS: [pattern: RegExp, replacement: string][] = [
  // Vowel length.
  [/ી/g, 'િ'],
  [/ૂ/g, 'ુ'],
  [/ઈ/g, 'ઇ'],
  [/ઊ/g, 'ઉ'],
  // The open vowels of English loanwords.
  [/ૉ/g, 'ો'],
  [/ૅ/g, 'ે'],
  [/ઑ/g, 'ઓ'],
  [/ઍ/g, 'એ'],
  // A nasal consonant written as an anusvara: સેન્ટર, સેંટર.
  [/[ઙઞણન]્(?=[ક-ધ])|મ્(?=[પ-ભ])/g, 'ં'],
  // A doubled consonant: મહત્ત્વ, મહત્વ; બન્ને, બંને.
  [/ત્ત્વ/g, 'ત્વ'],
  [/ન્ન/g, 'ંન'],
  // A glide between vowels: વીડિયો, વીડિઓ.
  [/િયો/g, 'િઓ'],
  // A final anusvara: નહીં, નહિ.
  [/ં(?= |$)/g, ''],
];

/** Returns a key that the common spellings of one word share. Distinct words can share it too. */
export function createSpellingKey(word: string): string {
  return SPELLING_VARIATIONS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    createSearchKey(word),
  );
}
