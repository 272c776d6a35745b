import { convertPhonesToGujarati } from '@/common/gujarati/pronunciation';
import { findPhones } from '../../lexicon/pronunciations';
import { parseTable } from '../../parse-table';

const LETTER_NAMES = parseTable(`
  a=એ; b=બી; c=સી; d=ડી; e=ઈ; f=એફ; g=જી; h=એચ; i=આઈ; j=જે; k=કે; l=એલ; m=એમ; n=એન; o=ઓ; p=પી; q=ક્યૂ
  r=આર; s=એસ; t=ટી; u=યુ; v=વી; w=ડબલ્યુ; x=એક્સ; y=વાય; z=ઝેડ`);

const CONSONANTS = parseTable(`
  chh=છ; ksh=ક્ષ; sch=શ; bh=ભ; ch=ચ; ck=ક; dh=ધ; gh=ઘ; jh=ઝ; kh=ખ; ph=ફ; sh=શ; th=થ; qu=ક્વ; zh=ઝ
  b=બ; c=ક; d=ડ; f=ફ; g=ગ; h=હ; j=જ; k=ક; l=લ; m=મ; n=ન; p=પ; q=ક; r=ર; s=સ; t=ટ; v=વ; w=વ; x=ક્સ; y=ય; z=ઝ`);

/** Romanised Indian names write the dental stops as t and d. */
const INDIAN_CONSONANTS = parseTable('t=ત; d=દ');
const INDIAN_SPELLING_PATTERN =
  /bh|dh|kh|jh|aa|esh$|(pur|pura|nagar|bad|ben|bhai|lal|kumar|ji|ita|ika|ini|endra|deep|jit)$/;

/** The independent vowel and the vowel sign. */
const VOWELS = parseTable(`
  aa=આ ા; ai=ઐ ૈ; au=ઔ ૌ; ee=ઈ ી; oo=ઊ ૂ; ou=ઉ ુ; ea=ઈ ી; a=અ ા; e=એ ે; i=ઇ િ; o=ઓ ો; u=ઉ ુ`);

const UNIT_PATTERN = new RegExp([...CONSONANTS.keys(), ...VOWELS.keys()].join('|'), 'g');

function normalizeSpelling(word: string): string {
  return word
    .replace(/([b-df-hj-np-tv-z])\1/g, '$1')
    .replace(/c(?=[eiy])/g, 's')
    .replace(/(?<=[^aeiou])y(?![aeiou])/g, 'i')
    .replace(/(?<=[^aeiou])i(?=[aou])/g, 'iy')
    .replace(/(?<=[aeiou].*[^aeiou])e$/, '')
    .replace(/ow(?![aeiou])/g, 'o')
    .replace(/ay$/, 'e')
    .replace(/ai$/, 'aaee')
    .replace(/i$/, 'ee')
    .replace(/a$/, 'aa');
}

/** Spells a word that has no listed pronunciation, letter group by letter group. */
function transliterateSpelling(word: string): string {
  const isIndian = INDIAN_SPELLING_PATTERN.test(word);
  const units = normalizeSpelling(word).match(UNIT_PATTERN) ?? [];
  const firstVowelIndex = units.findIndex((unit) => VOWELS.has(unit));
  return units
    .map((unit, index) => {
      const [previous = '', next = ''] = [units[index - 1], units[index + 1]];
      const [vowel, sign] = VOWELS.get(unit)?.split(' ') ?? [];
      if (vowel !== undefined) {
        if (!CONSONANTS.has(previous)) return vowel;
        return unit === 'a' && (isIndian || index > firstVowelIndex) ? '' : sign;
      }
      if (unit === 'n' && VOWELS.has(previous) && /^[gkjd]/.test(next)) return 'ં';
      const letter = (isIndian && INDIAN_CONSONANTS.get(unit)) || CONSONANTS.get(unit);
      const joinsNext = CONSONANTS.has(next) && (!isIndian || index === 0 || /^[ryv]$/.test(next));
      return joinsNext ? `${letter}્` : letter;
    })
    .join('');
}

function transliterateWord(word: string): string {
  const key = word.toLowerCase();
  const phones = findPhones(key);
  const isAcronym = word.length === 1 || (/^[A-Z]+$/.test(word) && (word.length <= 3 || !phones));
  if (isAcronym) return [...key].map((letter) => LETTER_NAMES.get(letter)).join('');
  if (phones === undefined || INDIAN_SPELLING_PATTERN.test(key)) return transliterateSpelling(key);
  return convertPhonesToGujarati(phones, key);
}

/** Writes a name, or a word that the lexicon lacks, in Gujarati script. */
export function transliterateName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '')
    .replace(/[a-z]+/gi, transliterateWord);
}
