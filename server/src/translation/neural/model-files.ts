import fs from 'node:fs';
import path from 'node:path';
import type { Direction } from '@/common/api/contract';

export interface ModelPaths {
  model: string;
  shortlist: string;
  vocabulary: string;
}

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const SHORTLIST_SIGNATURE = 0xf11a48d5013417f5n;
/** The protocol buffer tag of the first piece in a SentencePiece model. */
const VOCABULARY_FIRST_BYTE = 0x0a;

/** Returns the paths of one direction's files, under the names that Mozilla publishes. */
export function getModelPaths(modelDirectory: string, direction: Direction): ModelPaths {
  const pair = direction.replace('-', '');
  return {
    model: path.join(modelDirectory, `model.${pair}.intgemm.alphas.bin`),
    shortlist: path.join(modelDirectory, `lex.50.50.${pair}.s2t.bin`),
    vocabulary: path.join(modelDirectory, `vocab.${pair}.spm`),
  };
}

/** Throws an error that names the first missing, compressed, truncated or mistyped file. */
export function validateModelFiles(paths: ModelPaths): void {
  validateFile(paths.model, isCompleteModel);
  validateFile(paths.shortlist, isCompleteShortlist);
  validateFile(paths.vocabulary, (bytes) => bytes[0] === VOCABULARY_FIRST_BYTE);
}

function validateFile(filePath: string, isValid: (bytes: Buffer) => boolean): void {
  if (!fs.existsSync(filePath)) throw new Error(`Translation model file ${filePath} is missing`);
  const bytes = fs.readFileSync(filePath);
  if (bytes.subarray(0, 2).equals(GZIP_SIGNATURE)) {
    throw new Error(`Translation model file ${filePath} is compressed; decompress it with gunzip`);
  }
  if (!isValid(bytes))
    throw new Error(`Translation model file ${filePath} is truncated or corrupt`);
}

/** Returns the 64-bit header field at `index`, or NaN past the end of `bytes`. */
function readField(bytes: Buffer, index: number): number {
  return (index + 1) * 8 <= bytes.length ? Number(bytes.readBigUInt64LE(index * 8)) : NaN;
}

/** Marian header: version, item count, then name length, type, rank and data length per item. */
function isCompleteModel(bytes: Buffer): boolean {
  const itemCount = readField(bytes, 1);
  if (readField(bytes, 0) !== 1 || !(itemCount * 32 < bytes.length)) return false;
  let dataLength = 0;
  for (let index = 0; index < itemCount; index++) dataLength += readField(bytes, 5 + index * 4);
  return itemCount * 32 + dataLength <= bytes.length;
}

/** Shortlist header: signature, checksum, two counts, then the lengths of its two arrays. */
function isCompleteShortlist(bytes: Buffer): boolean {
  const expectedLength = 48 + readField(bytes, 4) * 8 + readField(bytes, 5) * 4;
  return expectedLength <= bytes.length && bytes.readBigUInt64LE(0) === SHORTLIST_SIGNATURE;
}
