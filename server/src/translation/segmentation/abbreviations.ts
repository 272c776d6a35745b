import { parseWordSet } from '@/common/english/word-list';

/** Titles and connectives, which always have a following word. */
const NON_FINAL_ABBREVIATIONS = parseWordSet(`
  mr mrs ms dr prof sr smt shri adv capt col lt sgt hon rev mt opp nr vs e.g i.e viz approx govt
  ડૉ ડો ડા પ્રો પ્રા શ્રી શ્રીમતી સ્વ કુ ચિ પૂ મુ જિ તા રૂ રુ નં મો દા.ત ઈ.સ ઇ.સ વિ.સં
`);

/** Labels, which are abbreviations only before a number. */
const NUMBER_LABELS = parseWordSet(`
  rs no nos ph tel mob ext fig vol ch p pp sec art dt rm apt
  jan feb mar apr jun jul aug sep sept oct nov dec પૃ પા સં
`);

/** Abbreviations that end a sentence only when a capital letter follows. */
const AMBIGUOUS_ABBREVIATIONS = parseWordSet(`
  etc ltd pvt inc co corp dept jr rd ave rs ml mg kg km cm mm gm ft lb oz hr hrs min mins tsp tbsp
  tab cap sq yr yrs મિલી મિલિ કિમી સેમી કિગ્રા લિ
`);

/** Gujarati spellings of Latin initials, as in એમ. કે. ગાંધી. */
const GUJARATI_INITIALS = parseWordSet(`
  એ બી સી ડી ઈ ઇ એફ જી એચ આઈ જે કે એલ એમ એન ઓ પી આર એસ ટી યુ વી વાય ઝેડ
`);

/** Nouns after which a single capital letter is a name of its own, not an initial. */
const LETTER_LABEL_PATTERN =
  /\b(?:vitamin|hepatitis|plan|gate|block|ward|wing|type|group|grade|section|option|am|do|did) [A-Z]$/i;
const DOTTED_ABBREVIATION_PATTERN = /^(?:[a-z]{1,2}\.)+[a-z]{1,3}$|^(?:[ઁ-ૣ]{1,3}\.)+[ઁ-ૣ]{1,4}$/;

function isInitialOrTitle(word: string): boolean {
  return GUJARATI_INITIALS.has(word) || NON_FINAL_ABBREVIATIONS.has(word);
}

/** Returns whether the full stop between `textBefore` and `textAfter` belongs to an abbreviation. */
export function isAbbreviationStop(textBefore: string, textAfter: string): boolean {
  const word = /[\p{L}\p{M}][\p{L}\p{M}.]*$/u.exec(textBefore)?.[0] ?? '';
  const key = word.toLowerCase();
  if (NON_FINAL_ABBREVIATIONS.has(key)) return true;
  if (GUJARATI_INITIALS.has(key)) {
    // Several initials are also words (પી, "drink"), so one counts only beside another.
    const neighbors = [/(\S+)\. \S+$/.exec(textBefore)?.[1], /^([^\s.]+)\./.exec(textAfter)?.[1]];
    return (
      textBefore.trim() === word || neighbors.some((neighbor) => isInitialOrTitle(neighbor ?? ''))
    );
  }
  if (NUMBER_LABELS.has(key) && /^[\d૦-૯]/.test(textAfter)) return true;
  if (/^(?:[A-Z]\.)*[A-Z]$/.test(word) && !/^[AP]\.M$/.test(word)) {
    return !LETTER_LABEL_PATTERN.test(textBefore);
  }
  // "St." is Saint, unless it follows the capitalised name of a street.
  if (key === 'st') return !/[A-Z][a-z]+ st$|\dst$/.test(textBefore.replace(/St$/, 'st'));
  const isAmbiguous = AMBIGUOUS_ABBREVIATIONS.has(key) || DOTTED_ABBREVIATION_PATTERN.test(key);
  return isAmbiguous && !/^[A-Z]/.test(textAfter);
}
