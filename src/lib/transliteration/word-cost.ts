import { getKeyboardData } from './bundled-data';
import { COSTS } from './costs';
import { encodeLetters, findChildNode, NO_NODE, readCost, ROOT_NODE } from './data-format';

const MIN_STEM_LENGTH = 2;
const MIN_COMPOUND_PART_LENGTH = 3;

/** Returns the node that `text` leads to from `startNode` in the word list, or `NO_NODE`. */
function followLetters(startNode: number, text: string): number {
  const { words } = getKeyboardData();
  let node = startNode;
  for (let index = 0; index < text.length && node !== NO_NODE; index++) {
    node = findChildNode(words, node, encodeLetters(text.charAt(index)));
  }
  return node;
}

function getNodeCost(node: number): number {
  return node === NO_NODE ? Infinity : readCost(getKeyboardData().words.costs, node);
}

/** Returns -ln P(word) from the word list, or Infinity if `word` is not listed. */
export function getListedCost(word: string): number {
  return getNodeCost(followLetters(ROOT_NODE, word));
}

/**
 * Returns -ln P(word), summed over its analyses: a listed word, a listed word with a suffix and,
 * if `allowsCompound`, a listed word followed by either of those.
 */
export function getWordCost(word: string, allowsCompound = true): number {
  const { suffixRules } = getKeyboardData();
  let probability = 0;
  let node = ROOT_NODE;
  for (let stemLength = 1; stemLength <= word.length; stemLength++) {
    node = followLetters(node, word.charAt(stemLength - 1));
    if (node === NO_NODE) break;
    if (stemLength < MIN_STEM_LENGTH) continue;
    const rest = word.slice(stemLength);
    for (const [baseEnding, suffixCost] of suffixRules[rest] ?? []) {
      const baseCost = getNodeCost(followLetters(node, baseEnding));
      probability += Math.exp(-baseCost - suffixCost - COSTS.unlistedInflection);
    }
    const stemCost = getNodeCost(node);
    const hasLongParts = Math.min(stemLength, rest.length) >= MIN_COMPOUND_PART_LENGTH;
    if (allowsCompound && hasLongParts && stemCost < Infinity) {
      probability += Math.exp(-stemCost - getWordCost(rest, false) - COSTS.compound);
    }
  }
  return -Math.log(probability + Math.exp(-getNodeCost(node)));
}
