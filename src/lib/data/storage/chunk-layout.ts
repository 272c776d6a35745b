/** Android cannot read back a value above about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;
/** A UTF-16 code unit of JSON text takes at most 3 bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface Chunk {
  key: string;
  records: object[];
}

export interface ChunkLayout {
  /** The records stored under the collection's own key. */
  inlineRecords: object[];
  keptChunks: Chunk[];
  newChunks: Chunk[];
}

/** Records are immutable, so each is measured once. */
const byteLengthsByRecord = new WeakMap<object, number>();

function getByteLength(record: object): number {
  let byteLength = byteLengthsByRecord.get(record);
  if (byteLength === undefined) {
    byteLength = JSON.stringify(record).length * MAX_BYTES_PER_CODE_UNIT;
    byteLengthsByRecord.set(record, byteLength);
  }
  return byteLength;
}

/**
 * Distributes `records` over values of at most `MAX_VALUE_BYTES`. A stored chunk whose records are
 * all unchanged is kept, so a save writes about two values however large the collection is.
 */
export function planChunkLayout(
  records: object[],
  storedChunks: Chunk[],
  createChunkKey: () => string,
): ChunkLayout {
  const currentRecords = new Set(records);
  const keptChunks = storedChunks.filter((chunk) =>
    chunk.records.every((record) => currentRecords.has(record)),
  );
  const keptRecords = new Set(keptChunks.flatMap((chunk) => chunk.records));

  const newChunks: Chunk[] = [];
  let inlineRecords: object[] = [];
  let inlineByteLength = 0;
  // Lists are newest first. Filling chunks from the end leaves the newest records inline.
  for (const record of records.filter((candidate) => !keptRecords.has(candidate)).reverse()) {
    if (inlineRecords.length > 0 && inlineByteLength + getByteLength(record) > MAX_VALUE_BYTES) {
      newChunks.push({ key: createChunkKey(), records: inlineRecords });
      inlineRecords = [];
      inlineByteLength = 0;
    }
    inlineRecords.push(record);
    inlineByteLength += getByteLength(record);
  }
  return { inlineRecords, keptChunks, newChunks };
}
