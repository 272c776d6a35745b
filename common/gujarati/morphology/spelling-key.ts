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
  [/ૃત્ત/g, 'ૃત'],
  // An aspirate doubled in place of its conjunct: શુધ્ધ, શુદ્ધ; પથ્થર, પત્થર.
  [/ધ્ધ/g, 'દ્ધ'],
  [/થ્થ/g, 'ત્થ'],
  // Vocalic r after દ and હ: દૃશ્ય, દ્રશ્ય; હૃદય, હ્રદય.
  [/([દહ])ૃ/g, '$1્ર'],
  // A missing virama: જ્યારે, જયારે; ડૉક્ટર, ડૉકટર.
  [/્(?=ય)/g, ''],
  [/([કફ])્(?=[ટનસશ])/g, '$1'],
  // An optional virama: જલ્દી, જલદી; અદ્ભુત, અદભુત; વ્હાલું, વહાલું; યથાવત્, યથાવત.
  [/([લછ])્(?!લ)/g, '$1'],
  [/દ્(?=[ગઘભ])/g, 'દ'],
  [/્(?=હ| |$)/g, ''],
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
