export const VIRAMA = '્';
export const ANUSVARA = 'ં';

/** The vowel that a consonant carries when neither a vowel sign nor a virama follows it. */
export const INHERENT_VOWEL = 'અ';

/** Each vowel letter and the sign that replaces it after a consonant. */
export const VOWEL_SIGNS: Record<string, string> = {
  અ: '',
  આ: 'ા',
  ઇ: 'િ',
  ઈ: 'ી',
  ઉ: 'ુ',
  ઊ: 'ૂ',
  ઋ: 'ૃ',
  ઍ: 'ૅ',
  એ: 'ે',
  ઐ: 'ૈ',
  ઑ: 'ૉ',
  ઓ: 'ો',
  ઔ: 'ૌ',
};

export function isConsonant(character: string): boolean {
  return character >= 'ક' && character <= 'હ';
}

/** Syllables of a vowel letter, or of consonants and an optional sign, each with an optional mark. */
const WELL_FORMED_WORD_PATTERN = /^(?:(?:[અ-ઔ]|(?:[ક-હ]્)*[ક-હ][ા-ૌ]?)[ંઃ]?)+્?$/;

export function isWellFormedWord(word: string): boolean {
  return WELL_FORMED_WORD_PATTERN.test(word) && !/[^ક-હ]્/.test(word);
}

/**
 * Returns `letters` as they are written after a consonant that has no vowel yet: a vowel becomes
 * its sign, and a consonant joins with a virama.
 */
export function joinToConsonant(letters: string): string {
  const firstLetter = letters.charAt(0);
  if (isConsonant(firstLetter)) return VIRAMA + letters;
  return (VOWEL_SIGNS[firstLetter] ?? firstLetter) + letters.slice(1);
}
