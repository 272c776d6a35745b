/** Letters that writers exchange in foreign words. Each group folds to its first letter. */
const SIMILAR_CONSONANTS = ['ટતથ', 'ડદધ', 'સશષઝજ', 'નમં', 'કખ'];

const FOLDED_CONSONANTS = new Map(
  SIMILAR_CONSONANTS.flatMap((group) => [...group].map((letter) => [letter, group.charAt(0)])),
);

export function foldConsonant(letter: string): string {
  return FOLDED_CONSONANTS.get(letter) ?? letter;
}

/** Returns the consonants of `word`, which all its spellings as a loanword share. */
export function createSoundKey(word: string): string {
  const consonants =
    word
      .replaceAll('ૃ', 'ર')
      .replaceAll('ક્ષ', 'કસ')
      .match(/[ક-મર-વશ-સં]/g) ?? [];
  return consonants.map(foldConsonant).join('').replace(/(.)\1/g, '$1');
}
