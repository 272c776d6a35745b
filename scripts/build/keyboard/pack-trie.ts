import {
  encodeCost,
  encodeIndex,
  encodeLetters,
  type PackedTrie,
} from '@/src/lib/transliteration/data-format';

/** Returns every prefix of `keys`, the empty one included, in the breadth-first order of their trie. */
export function listTrieNodes(keys: Iterable<string>): string[] {
  const levels: string[][] = [['']];
  for (const key of [...keys].sort()) {
    for (let length = 1; length <= key.length; length++) {
      const level = (levels[length] ??= []);
      const prefix = key.slice(0, length);
      if (level.at(-1) !== prefix) level.push(prefix);
    }
  }
  return levels.flat();
}

/** Packs the result of `listTrieNodes`. A node that `costs` lacks costs Infinity. */
export function packTrie(nodes: string[], costs: Map<string, number>): PackedTrie {
  const firstChildIndices: number[] = [];
  let childIndex = 1;
  for (const node of nodes) {
    firstChildIndices.push(childIndex);
    while (nodes[childIndex]?.slice(0, -1) === node) childIndex++;
  }
  return {
    letters: nodes.map((node) => encodeLetters(node.slice(-1)) || ' ').join(''),
    firstChildIndices: [...firstChildIndices, childIndex].map(encodeIndex).join(''),
    costs: nodes.map((node) => encodeCost(costs.get(node) ?? Infinity)).join(''),
  };
}
