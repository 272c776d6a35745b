import { isConsonant, joinToConsonant } from './letters';

/** A Gujarati letter and the Latin clusters that type it. The first cluster is the one to teach. */
export type LiteralRule = [letter: string, ...clusters: string[]];

// prettier-ignore
export const VOWEL_RULES: LiteralRule[] = [
  ['અ', 'a'], ['આ', 'aa', 'A'], ['ઇ', 'i'], ['ઈ', 'ee', 'ii', 'I'], ['ઉ', 'u'],
  ['ઊ', 'oo', 'uu', 'U'], ['ઋ', 'Ru', 'R'], ['એ', 'e'], ['ઐ', 'ai'], ['ઓ', 'o'],
  ['ઔ', 'au'], ['ઍ', 'E'], ['ઑ', 'O'],
];

// prettier-ignore
export const CONSONANT_RULES: LiteralRule[] = [
  ['ક', 'k', 'c', 'q'], ['ખ', 'kh'], ['ગ', 'g'], ['ઘ', 'gh'], ['ઙ', 'NG'],
  ['ચ', 'ch'], ['છ', 'chh', 'Ch'], ['જ', 'j'], ['ઝ', 'z', 'jh'], ['ઞ', 'NY'],
  ['ટ', 'T'], ['ઠ', 'Th'], ['ડ', 'D'], ['ઢ', 'Dh'], ['ણ', 'N'],
  ['ત', 't'], ['થ', 'th'], ['દ', 'd'], ['ધ', 'dh'], ['ન', 'n'],
  ['પ', 'p'], ['ફ', 'f', 'ph'], ['બ', 'b'], ['ભ', 'bh'], ['મ', 'm'],
  ['ય', 'y'], ['ર', 'r'], ['લ', 'l'], ['વ', 'v', 'w'], ['શ', 'sh'],
  ['ષ', 'Sh'], ['સ', 's'], ['હ', 'h'], ['ળ', 'L'], ['ક્ષ', 'ksh', 'x'], ['જ્ઞ', 'gn'],
];

// prettier-ignore
export const MARK_RULES: LiteralRule[] = [['ં', 'M'], ['ઃ', 'H'], ['ઁ', 'MM']];

export const LETTERS_BY_CLUSTER: ReadonlyMap<string, string> = new Map(
  [...VOWEL_RULES, ...CONSONANT_RULES, ...MARK_RULES].flatMap(([letter, ...clusters]) =>
    clusters.map((cluster): [string, string] => [cluster, letter]),
  ),
);

const MAX_CLUSTER_LENGTH = 3;

/** Returns the longest rule at `index`. A capital that has no rule is read as its small letter. */
function matchRule(text: string, index: number): { letter: string; length: number } | undefined {
  for (let length = MAX_CLUSTER_LENGTH; length > 0; length--) {
    const cluster = text.slice(index, index + length);
    if (!/^[A-Za-z]+$/.test(cluster)) continue;
    const letter =
      LETTERS_BY_CLUSTER.get(cluster) ??
      LETTERS_BY_CLUSTER.get(cluster.charAt(0).toLowerCase() + cluster.slice(1));
    if (letter !== undefined) return { letter, length: cluster.length };
  }
  return undefined;
}

/** Applies the rule table, longest match first. Characters that have no rule are unchanged. */
export function transliterateLiterally(text: string): string {
  let result = '';
  let isAwaitingVowel = false;
  for (let index = 0; index < text.length;) {
    const match = matchRule(text, index);
    if (match === undefined) result += text.charAt(index);
    else result += isAwaitingVowel ? joinToConsonant(match.letter) : match.letter;
    isAwaitingVowel = match !== undefined && isConsonant(match.letter.slice(-1));
    index += match?.length ?? 1;
  }
  return result;
}
