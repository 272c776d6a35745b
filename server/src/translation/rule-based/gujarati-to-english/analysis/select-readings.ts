import { formatOrdinal } from '../generation/orthography';
import { startsExpression } from '../lexicon/reverse-index';
import { createWord } from '../phrases';
import type { Word } from '../tree';
import type { Token } from './tokenize';
import { getTransitionCost } from './transition-costs';
import { listLexicalReadings, listWordReadings } from './word-readings';

/** A token, or a word that an earlier stage has made of a bracketed or quoted span. */
export type Input = Token | Word;

interface Path {
  word: Word;
  cost: number;
  previous?: Path;
}

const MAXIMUM_EXPRESSION_LENGTH = 4;
const BOUNDARY = createWord('', 'punctuation');
const YEAR_PATTERN = /^(1[1-9]|20)\d\d$/;
const ORDINAL_SUFFIX_PATTERN = /^(મ|લ|જ|થ|ઠ્ઠ|ઠ)(ો|ી|ું|ા|ાં|ે)$/;

function isWordToken(input: Input | undefined): input is Token {
  return input !== undefined && 'kind' in input && input.kind === 'word';
}

function listTokenReadings(input: Input, previous: Input | undefined): Word[] {
  if (!('kind' in input)) return [input];
  if (input.kind === 'number') {
    return [
      createWord(input.text, 'numeral', {
        nounClass: YEAR_PATTERN.test(input.text) ? 'time' : undefined,
      }),
    ];
  }
  if (input.kind === 'literal') return [createWord(input.text, 'name')];
  if (input.kind === 'punctuation') return [createWord(input.text, 'punctuation')];
  const readings = listWordReadings(input.text);
  const suffixes = readings.filter(({ category }) => category === 'postposition');
  const followsPunctuation = previous && 'kind' in previous && previous.kind === 'punctuation';
  return input.isAttached && !followsPunctuation && suffixes.length > 0 ? suffixes : readings;
}

/** Returns the readings that start at `start`, by the number of tokens that they cover, less one. */
function listSpans(inputs: Input[], start: number): Word[][] {
  const [first = BOUNDARY, second] = inputs.slice(start, start + 2);
  const spans = [listTokenReadings(first, inputs[start - 1])];
  const isOrdinal =
    ORDINAL_SUFFIX_PATTERN.test(second?.text ?? '') && !/^(થી|માં)$/.test(second?.text ?? '');
  if (/^\d+$/.test(first.text) && isOrdinal) {
    const isYear = first.text.length === 4;
    return isYear ? spans : [[], [createWord(formatOrdinal(first.text), 'adjective')]];
  }
  if (!isWordToken(first)) return spans;
  if (second?.text === first.text) {
    // A doubled word has the meaning of the single word, unless the pair is listed: રમતાં રમતાં.
    const readings = listLexicalReadings(`${first.text} ${first.text}`);
    return [...spans, readings.length > 0 ? readings : listWordReadings(first.text)];
  }
  if (!startsExpression(first.text)) return spans;
  let text = first.text;
  for (const input of inputs.slice(start + 1, start + MAXIMUM_EXPRESSION_LENGTH)) {
    if (!isWordToken(input)) break;
    text += ` ${input.text}`;
    spans.push(listLexicalReadings(text));
  }
  return spans;
}

function extendCheapestPath(paths: Path[], word: Word): Path {
  let cheapest: Path = { word, cost: Infinity };
  for (const previous of paths) {
    const cost = previous.cost + getTransitionCost(previous.word, word) + word.cost;
    if (cost < cheapest.cost) cheapest = { word, cost, previous };
  }
  return cheapest;
}

/** Returns the cheapest series of readings that covers `inputs` (the Viterbi algorithm). */
export function selectReadings(inputs: Input[]): Word[] {
  const pathsByEnd: Path[][] = [[{ word: BOUNDARY, cost: 0 }]];
  for (let start = 0; start < inputs.length; start++) {
    const paths = pathsByEnd[start];
    if (!paths?.length) continue;
    listSpans(inputs, start).forEach((readings, index) => {
      const extendedPaths = readings.map((word) => extendCheapestPath(paths, word));
      (pathsByEnd[start + index + 1] ??= []).push(...extendedPaths);
    });
  }
  const words: Word[] = [];
  let path = extendCheapestPath(pathsByEnd[inputs.length] ?? [], BOUNDARY).previous;
  for (; path?.previous; path = path.previous) words.push(path.word);
  return words.reverse();
}
