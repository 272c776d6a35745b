import {
  findChildNode,
  NO_NODE,
  readCost,
  readIndex,
  ROOT_NODE,
  type LetterModel,
} from './data-format';

const UNKNOWN_LETTER_COST = 15;

export interface LetterModelState {
  /** The longest n-gram that ends the text so far. */
  node: number;
  /** -ln P(text so far). */
  cost: number;
}

export function advanceLetterModel(
  model: LetterModel,
  state: LetterModelState,
  encodedLetters: string,
): LetterModelState {
  let { node, cost } = state;
  for (let index = 0; index < encodedLetters.length; index++) {
    const letter = encodedLetters.charAt(index);
    let child = findChildNode(model, node, letter);
    while (child === NO_NODE && node !== ROOT_NODE) {
      cost += readCost(model.backOffCosts, node);
      node = readIndex(model.backOffIndices, node);
      child = findChildNode(model, node, letter);
    }
    cost += child === NO_NODE ? UNKNOWN_LETTER_COST : readCost(model.costs, child);
    node = child === NO_NODE ? ROOT_NODE : child;
  }
  return { node, cost };
}
