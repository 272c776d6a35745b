import fs from 'node:fs';
import zlib from 'node:zlib';

/** Indices in the offset table of a traineddata file, from Tesseract's `TessdataType`. */
const LSTM_WORD_DAWG_INDEX = 19;
const LSTM_UNICHARSET_INDEX = 21;

const DAWG_MAGIC_NUMBER = 42;
const DAWG_HEADER_SIZE = 10;
const EDGE_SIZE = 8;
const LAST_EDGE_FLAG = 1;
const WORD_END_FLAG = 4;
const FLAG_RANGE = 8;

/** Returns the Tesseract model of `language`, such as `guj`. */
export function readTraineddata(language: string): Buffer {
  const archivePath = require.resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
  return zlib.gunzipSync(fs.readFileSync(archivePath));
}

/** Returns the bytes from the start of a component. The file begins with a count and int64 offsets. */
function getComponent(traineddata: Buffer, index: number): Buffer {
  const offset = Number(traineddata.readBigInt64LE(4 + 8 * index));
  if (offset < 0) throw new RangeError(`The traineddata file has no component ${index}`);
  return traineddata.subarray(offset);
}

/** A unicharset is text: a count, then one line per character that starts with the character. */
function parseUnicharset(component: Buffer): string[] {
  const [count, ...lines] = component.toString().split('\n');
  return lines.slice(0, Number(count)).map((line) => line.split(' ')[0] ?? '');
}

/** Lists the words of a DAWG. An edge packs a character id, three flags and the next node's index. */
function listDawgWords(dawg: Buffer, characters: string[]): string[] {
  if (dawg.readInt16LE(0) !== DAWG_MAGIC_NUMBER) throw new SyntaxError('Expected a DAWG header');
  const characterRange = 2 ** Math.ceil(Math.log2(dawg.readInt32LE(2) + 1));
  const words: string[] = [];

  function visitNode(firstEdgeIndex: number, prefix: string): void {
    for (let edgeIndex = firstEdgeIndex; ; edgeIndex++) {
      const edge = dawg.readUIntLE(DAWG_HEADER_SIZE + edgeIndex * EDGE_SIZE, 6);
      const word = prefix + characters[edge % characterRange];
      const flags = Math.floor(edge / characterRange) % FLAG_RANGE;
      const nextNodeIndex = Math.floor(edge / characterRange / FLAG_RANGE);
      if (flags & WORD_END_FLAG) words.push(word);
      if (nextNodeIndex !== 0) visitNode(nextNodeIndex, word);
      if (flags & LAST_EDGE_FLAG) return;
    }
  }

  visitNode(0, '');
  return words;
}

/** Returns every entry of the word list in the Tesseract model of `language`, noise included. */
export function readTraineddataWords(language: string): string[] {
  const traineddata = readTraineddata(language);
  const characters = parseUnicharset(getComponent(traineddata, LSTM_UNICHARSET_INDEX));
  return listDawgWords(getComponent(traineddata, LSTM_WORD_DAWG_INDEX), characters);
}
