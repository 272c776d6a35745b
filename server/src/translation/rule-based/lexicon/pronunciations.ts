import { readGeneratedFile } from './read-generated';

/** Lines of a word, a tab and its phones, sorted.  A Map of them would take several times the memory. */
const TABLE = readGeneratedFile('pronunciations.tsv').toString('latin1');

/** Returns the ARPAbet phones of a lower-case English word, by binary search. */
export function findPhones(word: string): string | undefined {
  let [low, high] = [0, TABLE.length];
  while (low < high) {
    const lineStart = TABLE.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const lineEnd = TABLE.indexOf('\n', lineStart);
    const [lineWord = '', phones] = TABLE.slice(lineStart, lineEnd).split('\t');
    if (lineWord === word) return phones;
    if (lineWord < word) low = lineEnd + 1;
    else high = lineStart;
  }
  return undefined;
}
