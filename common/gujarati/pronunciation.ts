import { alignVowelLetters, convertVowel } from './pronunciation-vowels';
import { VIRAMA, VOWEL_SIGNS } from './script/letters';

/** The R that ends an unstressed inner syllable. It forms no conjunct: ઇન્ટરનેટ. */
const SYLLABLE_FINAL_R = 'RR';

// prettier-ignore
const CONSONANTS: Record<string, string> = {
  B: 'બ', CH: 'ચ', D: 'ડ', DH: 'ધ', F: 'ફ', G: 'ગ', HH: 'હ', JH: 'જ', K: 'ક', L: 'લ', M: 'મ', N: 'ન',
  NG: 'ંગ', P: 'પ', R: 'ર', S: 'સ', SH: 'શ', T: 'ટ', TH: 'થ', V: 'વ', W: 'વ', Y: 'ય', Z: 'ઝ', ZH: 'ઝ',
  [SYLLABLE_FINAL_R]: 'ર',
};

/** Consonant pairs that form a conjunct inside a word. Other pairs meet at a syllable boundary. */
const CONJUNCT_PATTERN =
  /^(S (T|K|P|M|N|L|W|CH)|R [^LF]+|N (T|D|S|Z|CH|JH|SH|TH|F|V)|M [PF]|L (T|D|K|P|M|S|Z|CH|TH|F|B|V)|[KPF] (T|S|SH|CH)|G [ZN]|(B|D|F|G|K|P|T|TH|SH|NG) R|(B|F|G|K|P|NG) L|(K|G|NG) W|\w+ Y)$/;

function isVowel(phone: string | undefined): boolean {
  return phone !== undefined && /^[AEIOU]/.test(phone);
}

/** Rewrites American phones as the sequences that Indian English has. */
function normalizePhones(phones: string, spelling: string): string[] {
  const hasYod = /(^|[^s])[dnt](ew|u)/.test(spelling) && !spelling.includes('oo');
  const withYod = hasYod ? phones.replace(/\b([DNT]) UW/, '$1 Y UW') : phones;
  return withYod
    .replace(/ER0 (?=[AEIOU])/g, 'AH0 R ')
    .replace(/(?<=\d.*)ER0 (?=.*\d)/g, `AH1 ${SYLLABLE_FINAL_R} `)
    .replace(/ER\d/g, 'AH1 R')
    .replace(/NG G/g, 'NG')
    .replace(/Y AH0(?= [^N])/g, 'Y UH0')
    .replace(/(?<=\b(?:B|D|G|L|M|N|NG|R|V)) Z$/, ' S')
    .split(' ');
}

function formsConjunct(phones: string[], index: number): boolean {
  if (index + 1 === phones.length || isVowel(phones[index + 1])) return false;
  const isAtWordEdge = !phones.slice(0, index).some(isVowel) || !phones.slice(index).some(isVowel);
  return isAtWordEdge || CONJUNCT_PATTERN.test(`${phones[index]} ${phones[index + 1]}`);
}

function convertConsonant(phones: string[], index: number): string {
  const phone = phones[index] ?? '';
  if (/^(NG K|M B)$/.test(`${phone} ${phones[index + 1]}`)) return 'ં';
  const letter = CONSONANTS[phone];
  if (letter === undefined) throw new RangeError(`Expected an ARPAbet phone, received ${phone}`);
  return formsConjunct(phones, index) ? letter + VIRAMA : letter;
}

/**
 * Writes an English word in Gujarati script as Gujarati speakers do: હૅપી, ડૉક્ટર, સ્ટેશન.
 * `arpabet` holds its phones with stress digits ("HH AE1 P IY0"). Indian English pronounces
 * unstressed vowels as they are spelled, so the result also depends on `word`.
 */
export function convertPhonesToGujarati(arpabet: string, word: string): string {
  const spelling = word.toLowerCase();
  const stressedPhones = normalizePhones(arpabet, spelling);
  const phones = stressedPhones.map((phone) => phone.replace(/\d/, ''));
  const vowelLetters = alignVowelLetters(spelling, phones.filter(isVowel).length);
  let text = '';
  let vowelIndex = 0;
  for (const [index, phone] of phones.entries()) {
    if (!isVowel(phone)) {
      text += convertConsonant(phones, index);
      continue;
    }
    const vowel = convertVowel({
      phone,
      isStressed: !stressedPhones[index]?.endsWith('0'),
      letters: vowelLetters[vowelIndex++] ?? '',
      followingPhones: phones.slice(index + 1).join(' '),
      spelling,
    });
    const followsGlide = /[યવ]$/.test(text) && phones[index - 1] !== 'AH';
    const isDependent = index > 0 && (!isVowel(phones[index - 1]) || followsGlide);
    text += isDependent ? VOWEL_SIGNS[vowel.charAt(0)] + vowel.slice(1) : vowel;
  }
  return text;
}
