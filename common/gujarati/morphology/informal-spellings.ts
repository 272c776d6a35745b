/** Everyday spellings of inflected forms, with their standard spellings, applied in order. */
const INFORMAL_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  // A visarga typed for a colon.
  [/ઃ$/, ''],
  // A missing anusvara: હતુ, ઘરમા, ઘરમાથી.
  [/ુ$/, 'ું'],
  [/(..)મા(થી)?$/, '$1માં$2'],
  // A short vowel: થઇ, રમેશભાઇનું.
  [/િ$/, 'ી'],
  [/ઇ(?=$|ન|શ|એ$)/, 'ઈ'],
  // A missing virama in the perfective: પડયું.
  [/(.[ક-હ])(યો|યાં?|યું|યે)$/, '$1્$2'],
  // A glide added or omitted: કરીયે, થએલું.
  [/([ીઈ])યે$/, '$1એ'],
  [/એલ(?=(ો|ી|ું|ાં?)?$)/, 'યેલ'],
  // The ergative written as a full vowel after a consonant: સભ્યએ.
  [/(..[ક-હ])એ$/, '$1ે'],
  // Regional verb forms: સમજાણું, જાશે, નાંખ્યું.
  [/(..ા)ણ(ો|ું)$/, '$1ય$2'],
  [/^([જથ])ા(?=શ[ેોુ]|વું$|વાન)/, '$1'],
  [/^નાંખ/, 'નાખ'],
  // The auxiliary attached to its verb: કરેછે.
  [/([ેોંએય])(છે|છો|છું|છીએ)$/, '$1 $2'],
];

/** Widespread spellings of word beginnings that no rule covers, with their standard spellings. */
const NONSTANDARD_STEMS: Record<string, string> = {
  કિંમતી: 'કીમતી',
  કોમ્પ્યુટર: 'કમ્પ્યૂટર',
  ગેલેરી: 'ગૅલરી',
  ચંદીગઢ: 'ચંડીગઢ',
  દરમ્યાન: 'દરમિયાન',
  પાવડર: 'પાઉડર',
  મઝા: 'મજા',
  મુદ્દત: 'મુદત',
  વાંચક: 'વાચક',
  વિગેરે: 'વગેરે',
  વ્યવસાયિક: 'વ્યાવસાયિક',
  શામેલ: 'સામેલ',
  સ્ત્રોત: 'સ્રોત',
  હક્ક: 'હક',
};
const NONSTANDARD_STEM_PATTERN = new RegExp(`^(?:${Object.keys(NONSTANDARD_STEMS).join('|')})`);

/** Conjuncts that look or sound like ધ, and are commonly typed as it: વિધાર્થી, સિધાંત. */
const DHA_CONJUNCTS = ['દ્ય', 'દ્ધ'];

/** A shorter word with ધ is as likely to be another word: સુધા, અધર. */
const MIN_CONJUNCT_WORD_LENGTH = 5;

/** Returns the spellings of `text` in which a conjunct replaces the first ધ after its first letter. */
export function listConjunctSpellings(text: string): string[] {
  if (text.length < MIN_CONJUNCT_WORD_LENGTH) return [];
  return DHA_CONJUNCTS.map((conjunct) => text.replace(/([^્ં])ધ/, `$1${conjunct}`)).filter(
    (spelling) => spelling !== text,
  );
}

/** Returns `text` with its stem and ending in standard spelling. The result need not be a word. */
export function standardizeSpelling(text: string): string {
  return INFORMAL_SPELLINGS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    text.replace(NONSTANDARD_STEM_PATTERN, (stem) => NONSTANDARD_STEMS[stem] ?? stem),
  );
}
