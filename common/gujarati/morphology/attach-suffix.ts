const VOWELS_BY_SIGN: Record<string, string> = {
  'ા': 'આ',
  'ી': 'ઈ',
  'ુ': 'ઉ',
  'ે': 'એ',
  'ો': 'ઓ',
  // The virama of the perfective suffix -્ય is dropped after a vowel: જોયું.
  '્': '',
};

export function endsInConsonant(stem: string): boolean {
  return /[ક-હ]$/.test(stem);
}

/** Returns `suffix` as it is written after a vowel: ે becomes એ. */
function convertToPostvocalicSuffix(suffix: string): string {
  const vowel = VOWELS_BY_SIGN[suffix.charAt(0)];
  return vowel === undefined ? suffix : vowel + suffix.slice(1);
}

/** Attaches a suffix that is given as it is written after a consonant: ઘર + ે, શાળા + ે. */
export function attachSuffix(stem: string, suffix: string): string {
  return stem + (endsInConsonant(stem) ? suffix : convertToPostvocalicSuffix(suffix));
}

/** The inverse of `attachSuffix`. Returns undefined if `word` does not end in `suffix`. */
export function detachSuffix(word: string, suffix: string): string | undefined {
  for (const spelling of [suffix, convertToPostvocalicSuffix(suffix)]) {
    if (word.length <= spelling.length || !word.endsWith(spelling)) continue;
    const stem = word.slice(0, word.length - spelling.length);
    if (attachSuffix(stem, suffix) === word) return stem;
  }
  return undefined;
}
