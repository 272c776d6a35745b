const CONSONANT_SOUND_PATTERN =
  /^(eu|ewe|once|one\b|ubiq|uk|unanim|uni(?!mp|n[^e]|de|ron)|ura|ure|uri|uro|us[aeiu]|ut[aeio])/;
const SILENT_H_PATTERN = /^(heir|honest|honou?r|hour)/;
/** Numbers that are read with an initial "eight", "eleven" or "eighteen". */
const VOWEL_NUMBER_PATTERN = /^(8|1[18](,?\d{3})*(?!\d))/;
/** Abbreviations of up to three letters, and single letters, are read letter by letter. */
const SPELLED_PATTERN = /^([A-Z]{1,3}|[a-z])(?![A-Za-z])/;

/** Returns the indefinite article that precedes `phrase`. */
export function getIndefiniteArticle(phrase: string): 'a' | 'an' {
  const text = phrase.toLowerCase();
  if (SPELLED_PATTERN.test(phrase)) return /^[aefhilmnorsx]/.test(text) ? 'an' : 'a';
  if (SILENT_H_PATTERN.test(text) || VOWEL_NUMBER_PATTERN.test(text)) return 'an';
  return /^[aeiou]/.test(text) && !CONSONANT_SOUND_PATTERN.test(text) ? 'an' : 'a';
}
