/** Soft hyphen, nukta, zero-width characters and direction marks. */
const IGNORED_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\u0abc/g;

/** Sequences that render like one vowel or vowel sign, mapped to that character. */
const HOMOGLYPH_SEQUENCES: Record<string, string> = {
  '\u0a85\u0abe\u0ac5': 'ઑ',
  '\u0a85\u0abe\u0ac7': 'ઓ',
  '\u0a85\u0abe\u0ac8': 'ઔ',
  '\u0a85\u0abe': 'આ',
  '\u0a85\u0ac5': 'ઍ',
  '\u0a85\u0ac7': 'એ',
  '\u0a85\u0ac8': 'ઐ',
  '\u0a85\u0ac9': 'ઑ',
  '\u0a85\u0acb': 'ઓ',
  '\u0a85\u0acc': 'ઔ',
  '\u0a86\u0ac5': 'ઑ',
  '\u0a86\u0ac7': 'ઓ',
  '\u0a86\u0ac8': 'ઔ',
  '\u0abe\u0ac5': '\u0ac9',
  '\u0abe\u0ac7': '\u0acb',
  '\u0abe\u0ac8': '\u0acc',
  '\u2019': "'",
};
const HOMOGLYPH_PATTERN = new RegExp(Object.keys(HOMOGLYPH_SEQUENCES).join('|'), 'g');

/** Returns the form of `text` that searches compare. It keeps every vowel sign and virama. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(HOMOGLYPH_PATTERN, (sequence) => HOMOGLYPH_SEQUENCES[sequence] ?? sequence)
    .trim();
}
