/** A piece of romanised text. The `source` fields of a text's tokens join to that text. */
export interface Token {
  source: string;
  /** False for text that stays as it was typed. */
  isWord: boolean;
  /** Undefined for a word that has not been converted yet. */
  output?: string;
  /** The user chose `output` among the candidates. */
  isChosen?: boolean;
}

/** Links, e-mail addresses, mentions and hashtags. They stay whole, with attached punctuation. */
const LINK_PATTERN = /:\/\/|\bwww\.|@\w|^#\w|\w\.(?:com|org|net|gov|edu|info|app|io|in|uk)\b/i;
/** An abbreviation before a suffix (GDPna), a.m. or p.m., a word, or a run of other characters. */
const PIECE_PATTERN = /[A-Z]{3,}|[ap]\.m\b|[A-Za-zāīūēō][A-Za-zāīūēō\u0304]*|[^A-Za-zāīūēō]+/g;
const WORD_START_PATTERN = /^[A-Za-zāīūēō]/;
/** A word that touches one of these, such as café, is foreign. */
const ACCENTED_LETTER_PATTERN = /[À-ÖØ-öø-ɏḀ-ỿ]/;

/** Units that stay in Latin letters after a number, with or without a space. */
const UNIT_PATTERN = /^(?:mg|mcg|g|gm|kg|ml|l|mm|cm|m|km|kmph|ft|kb|mb|gb|am|pm|hrs?|min|rs)$/i;
/** Gujarati suffixes that attach to a number: 2019ma, 5mi. */
const NUMBER_SUFFIX_PATTERN = /^(?:ma+[nm]?|ma+n?th(?:i|ee)|th(?:i|ee)|[nm](?:a+|i|ee|o|un?)|ne)$/;
const ABBREVIATION_PATTERN = /^(?:dr|mr|mrs|ms|rs|ok|pls|plz|lol|etc|[ap]\.m)$/i;

const VOWELS_BY_MACRON_VOWEL: Record<string, string> = {
  ā: 'aa',
  ī: 'ee',
  ū: 'oo',
  ē: 'e',
  ō: 'o',
};

/** Returns a word in plain Latin letters. Scholarly romanisation marks long vowels with a macron. */
export function removeMacrons(word: string): string {
  return word
    .replace(/[āīūēō]/g, (vowel) => VOWELS_BY_MACRON_VOWEL[vowel] ?? vowel)
    .replaceAll('\u0304', '');
}

function staysInLatin(
  word: string,
  before: string,
  after: string,
  keepsCapitals: boolean,
): boolean {
  if (/^\d/.test(after) || ABBREVIATION_PATTERN.test(word)) return true;
  if (ACCENTED_LETTER_PATTERN.test(before.slice(-1) + after.charAt(0))) return true;
  if (/\d$/.test(before)) return !NUMBER_SUFFIX_PATTERN.test(word);
  if (/\d $/.test(before) && UNIT_PATTERN.test(word)) return true;
  const isInitial = /^[A-Z]$/.test(word) && after.startsWith('.');
  return isInitial || (keepsCapitals && /^[A-Z]{2,}$/.test(word));
}

/**
 * Splits `text` into words to convert and text that stays: links, numbers with units, abbreviations
 * and everything that is not a Latin letter.
 */
export function splitTokens(text: string): Token[] {
  // In a message of several words that is all capitals, capitals do not mark an abbreviation.
  const keepsCapitals = /[a-z]/.test(text) || !/[A-Z]\s+[A-Z]/.test(text);
  const pieces = text
    .split(/(\s+)/)
    .flatMap((chunk) => (LINK_PATTERN.test(chunk) ? [chunk] : (chunk.match(PIECE_PATTERN) ?? [])));
  return pieces.map((source, index) => {
    const before = (pieces[index - 2] ?? '') + (pieces[index - 1] ?? '');
    const isWord =
      WORD_START_PATTERN.test(source) &&
      !LINK_PATTERN.test(source) &&
      !staysInLatin(source, before.slice(-2), pieces[index + 1] ?? '', keepsCapitals);
    return { source, isWord, output: isWord ? undefined : source };
  });
}
