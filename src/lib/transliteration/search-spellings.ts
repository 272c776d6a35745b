import { getKeyboardData } from './bundled-data';
import { WEIGHTS } from './costs';
import { encodeLetters, ROOT_NODE, WORD_BOUNDARY } from './data-format';
import { advanceLetterModel, type LetterModelState } from './letter-model';
import {
  getLoanwordReadings,
  getRuleReadings,
  MAX_CLUSTER_LENGTH,
  type Readings,
} from './readings';

/** A beam keeps at most this many spellings, none costlier than the best by more than the margin. */
const BEAM_WIDTH = 36;
const BEAM_MARGIN = 10.5;
/** A longer word gets a narrow beam, so that the search of a pasted one fits a frame. */
const MAX_WIDE_BEAM_WORD_LENGTH = 20;
const NARROW_BEAM_WIDTH = 3;

export interface Spelling {
  text: string;
  /** The sum of the costs of the readings that give `text`. */
  ruleCost: number;
  modelState: LetterModelState;
  isAwaitingVowel: boolean;
  searchCost: number;
}

/** The spellings of one prefix of the Latin word, cheapest first. */
type Beam = Spelling[];

/** The beams of the last word by prefix length. The next keystroke's word shares most of them. */
let lastSearch: { word: string; beams: Beam[] } | undefined;

function getBeamWidth(word: string): number {
  return word.length > MAX_WIDE_BEAM_WORD_LENGTH ? NARROW_BEAM_WIDTH : BEAM_WIDTH;
}

function createInitialBeam(): Beam {
  const { node } = advanceLetterModel(
    getKeyboardData().letterModel,
    { node: ROOT_NODE, cost: 0 },
    encodeLetters(WORD_BOUNDARY),
  );
  const modelState = { node, cost: 0 };
  return [{ text: '', ruleCost: 0, modelState, isAwaitingVowel: false, searchCost: 0 }];
}

function pruneBeam(spellings: Spelling[], maxCost: number, width: number): Beam {
  const sortedSpellings = spellings
    .filter(({ searchCost }) => searchCost <= maxCost)
    .sort((first, second) => first.searchCost - second.searchCost);
  const keptSpellings = new Map<string, Spelling>();
  for (const spelling of sortedSpellings) {
    const key = spelling.isAwaitingVowel ? `${spelling.text}-` : spelling.text;
    if (!keptSpellings.has(key)) keptSpellings.set(key, spelling);
    if (keptSpellings.size === width) break;
  }
  return [...keptSpellings.values()];
}

/** Pairs the readings of each cluster that ends `prefix` with the beam that precedes the cluster. */
function listExtensions(beams: Beam[], prefix: string, isFinal: boolean): [Beam, Readings][] {
  const extensions: [Beam, Readings][] = [[beams[0] ?? [], getLoanwordReadings(prefix, isFinal)]];
  for (
    let start = Math.max(0, prefix.length - MAX_CLUSTER_LENGTH);
    start < prefix.length;
    start++
  ) {
    const readings = getRuleReadings(prefix.slice(start), { isInitial: start === 0, isFinal });
    if (readings) extensions.push([beams[start] ?? [], readings]);
  }
  return extensions;
}

/** Returns the beam of the shortest prefix of `word` that `beams` lacks. */
function createBeam(beams: Beam[], word: string): Beam {
  const prefix = word.slice(0, beams.length);
  const isFinal = prefix === word;
  const { letterModel } = getKeyboardData();
  const spellings: Spelling[] = [];
  let maxCost = Infinity;
  for (const [beam, { afterConsonant, afterVowel }] of listExtensions(beams, prefix, isFinal)) {
    for (const spelling of beam) {
      for (const reading of spelling.isAwaitingVowel ? afterConsonant : afterVowel) {
        if (spelling.searchCost + reading.cost > maxCost) break;
        const { letters, encodedLetters, isAwaitingVowel } = reading;
        const modelState = advanceLetterModel(letterModel, spelling.modelState, encodedLetters);
        const ruleCost = spelling.ruleCost + reading.cost;
        const searchCost = ruleCost + WEIGHTS.search * modelState.cost;
        if (searchCost > maxCost) continue;
        maxCost = Math.min(maxCost, searchCost + BEAM_MARGIN);
        const text = spelling.text + letters;
        spellings.push({ text, ruleCost, modelState, isAwaitingVowel, searchCost });
      }
    }
  }
  return pruneBeam(spellings, maxCost, getBeamWidth(word));
}

/** Returns the beams of the last search that are also those of proper prefixes of `word`. */
function getReusableBeams(word: string): Beam[] {
  if (!lastSearch || getBeamWidth(lastSearch.word) !== getBeamWidth(word))
    return [createInitialBeam()];
  const lastWord = lastSearch.word;
  return lastSearch.beams.filter(
    (_, length) => length < word.length && word.startsWith(lastWord.slice(0, length)),
  );
}

/** Beam search for the spellings of a non-empty word of Latin letters, led by the letter model. */
export function searchSpellings(word: string): Spelling[] {
  const beams = getReusableBeams(word);
  while (beams.length < word.length) beams.push(createBeam(beams, word));
  lastSearch = { word, beams };
  return createBeam(beams, word);
}
