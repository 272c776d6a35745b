import { convertToAsciiDigits } from '@/common/text/digits';
import { createSearchKey } from '@/common/text/search-key';
import { INHERENT_VOWEL, VIRAMA, VOWEL_SIGNS } from './letters';

// prettier-ignore
const LATIN_LETTERS: Record<string, string> = {
  અ: 'a', આ: 'a', ઇ: 'i', ઈ: 'i', ઉ: 'u', ઊ: 'u', ઋ: 'ru',
  ઍ: 'e', એ: 'e', ઐ: 'ai', ઑ: 'o', ઓ: 'o', ઔ: 'au',
  ક: 'k', ખ: 'kh', ગ: 'g', ઘ: 'gh', ઙ: 'n',
  ચ: 'ch', છ: 'chh', જ: 'j', ઝ: 'z', ઞ: 'n',
  ટ: 't', ઠ: 'th', ડ: 'd', ઢ: 'dh', ણ: 'n',
  ત: 't', થ: 'th', દ: 'd', ધ: 'dh', ન: 'n',
  પ: 'p', ફ: 'f', બ: 'b', ભ: 'bh', મ: 'm',
  ય: 'y', ર: 'r', લ: 'l', ળ: 'l', વ: 'v',
  શ: 'sh', ષ: 'sh', સ: 's', હ: 'h',
};

/** Conjuncts that are not read letter by letter, and the letters that they are read as. */
const CONJUNCT_READINGS: [conjunct: string, reading: string][] = [
  ['જ્ઞ', 'ગ્ન'],
  ['ચ્છ', 'છ'],
];

const VOWELS_BY_SIGN = new Map(Object.entries(VOWEL_SIGNS).map(([vowel, sign]) => [sign, vowel]));

const WORD_PATTERN = /[\u0a81-\u0ae3][\u0a81-\u0ae3\u200c\u200d]*/g;
/** Groups: consonant cluster, vowel (letter, sign or virama), nasal mark. A visarga is silent. */
const SYLLABLE_PATTERN = /((?:[ક-હ]્)*[ક-હ])?([અ-ઔ]|[ા-્])?([ઁં])?/g;

interface Syllable {
  consonants: string[];
  /** A vowel letter, or '' if the syllable has no vowel. */
  vowel: string;
  isNasal: boolean;
}

function splitSyllables(word: string): Syllable[] {
  const syllables: Syllable[] = [];
  // An independent vowel starts a syllable: the separator keeps it from the consonant before it.
  const separatedWord = word.replace(/[અ-ઔ]/g, ' $&');
  for (const [, cluster, vowel = '', nasalMark] of separatedWord.matchAll(SYLLABLE_PATTERN)) {
    if (cluster === undefined && vowel === '') continue;
    syllables.push({
      consonants: cluster?.split(VIRAMA) ?? [],
      vowel: vowel === VIRAMA ? '' : (VOWELS_BY_SIGN.get(vowel) ?? vowel),
      isNasal: nasalMark !== undefined,
    });
  }
  return syllables;
}

/** A final cluster that ends in one of these needs its vowel: મિત્ર, સત્ય, but દોસ્ત. */
const SONORANT_PATTERN = /[યરલવણન]/;

function isSchwaSilent(syllable: Syllable, previous?: Syllable, next?: Syllable): boolean {
  const { consonants, vowel, isNasal } = syllable;
  if (vowel !== INHERENT_VOWEL || isNasal || consonants.length === 0 || !previous) return false;
  const endsInSonorant = consonants.length > 1 && SONORANT_PATTERN.test(consonants.at(-1) ?? '');
  if (!next) return !endsInSonorant || consonants[0] === 'ર';
  return consonants.length === 1 && next.consonants.length === 1 && next.vowel !== '';
}

/** Deletes the inherent vowel at the end, then from right to left between two open syllables. */
function deleteSchwas(syllables: Syllable[]): Syllable[] {
  const spokenSyllables = [...syllables];
  for (const [index, syllable] of [...syllables.entries()].reverse()) {
    if (isSchwaSilent(syllable, syllables[index - 1], spokenSyllables[index + 1])) {
      spokenSyllables[index] = { ...syllable, vowel: '' };
    }
  }
  return spokenSyllables;
}

function spellSyllable({ consonants, vowel, isNasal }: Syllable, next?: Syllable): string {
  const nasal = /[પફબભમ]/.test(next?.consonants[0] ?? '') ? 'm' : 'n';
  const letters = [...consonants, vowel].map((letter) => LATIN_LETTERS[letter] ?? '');
  return letters.join('') + (isNasal ? nasal : '');
}

function romanizeWord(word: string): string {
  const reading = CONJUNCT_READINGS.reduce(
    (text, [conjunct, letters]) => text.replaceAll(conjunct, letters),
    createSearchKey(word).replaceAll('ૐ', 'ઓમ'),
  );
  return deleteSchwas(splitSyllables(reading))
    .map((syllable, index, syllables) => spellSyllable(syllable, syllables[index + 1]))
    .join('');
}

/** Spells the Gujarati words and digits of `text` in plain Latin letters. Other text is unchanged. */
export function romanizeText(text: string): string {
  return convertToAsciiDigits(text).replace(WORD_PATTERN, romanizeWord);
}
