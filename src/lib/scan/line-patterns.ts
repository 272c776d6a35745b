/** Evidence, at the start or end of a printed line, of whether a sentence crosses the line break. */

function createWordAlternation(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

/** Words that cannot end a sentence or a menu item. */
const INCOMPLETE_WORDS = createWordAlternation(`
  an the of and or but with for from at into your our their my is are was were be not please to
  અને અથવા કે પણ પરંતુ કરીને
`);
const TITLES = createWordAlternation('mr mrs ms dr prof rs ડૉ રૂ');

/** Words that cannot start a notice or a menu item. */
const CONTINUATION_WORDS = createWordAlternation(`
  of and or is are was were your
  અને અથવા કે છે નથી નહીં નહિ માટે સાથે સુધી
`);

/** Auxiliaries, negations and common imperatives. Gujarati signs rarely have a full stop. */
const GUJARATI_PREDICATES = createWordAlternation(`
  છે છો છું છીએ નથી નહીં નહિ હતો હતી હતું હતા હતાં
  કરો રાખો આપો લો જાઓ આવો ઉતારો ચલાવો નાખો જાળવો પહેરો રહો કરવું રાખવું \\S+શે \\S+શો
`);

export const LIST_MARKER_PATTERN = /^(?:[-–—•*·>]|\(?(?:[\d૦-૯]{1,2}|[a-h])[.)])\s/;

/** A form field, such as "Phone: 100". */
export const LABELED_START_PATTERN = /^[^\sa-z]\S*(?: \S+)? ?:(?:\s|$)/;

export const PRICE_END_PATTERN = /[\d૦-૯](?:\s?(?:\/-|₹|rs\.?|રૂ\.?|રૂપિયા))?$/i;

export const TERMINATOR_END_PATTERN = /[.?!।…]["'”’)]*$/;

export const INCOMPLETE_END_PATTERN = new RegExp(
  `(?:[,;&]|(?:^|\\s)(?:${INCOMPLETE_WORDS}|${TITLES}\\.))$`,
  'i',
);

export const CONTINUATION_START_PATTERN = new RegExp(`^${CONTINUATION_WORDS}(?:[\\s.,]|$)`, 'i');

export const GUJARATI_PREDICATE_END_PATTERN = new RegExp(`(?:^|\\s)${GUJARATI_PREDICATES}$`);

/** First parts of compounds that keep their hyphen, such as well-known and twenty-five. */
export const HYPHENATED_PREFIX_PATTERN =
  /\b(?:well|self|non|half|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|\w+-\w+)-$/i;
