export type WordNetPartOfSpeech = 'noun' | 'verb' | 'adjective' | 'adverb';

/** The pointer symbols that this project follows. See wninput(5WN). */
export const POINTER_SYMBOLS = {
  antonym: '!',
  similarTo: '&',
  seeAlso: '^',
  usageDomain: ';u',
  instanceOf: '@i',
} as const;

export interface Pointer {
  symbol: string;
  synsetId: string;
  /** Indices into the lemmas of each synset; undefined if the pointer relates whole synsets. */
  sourceLemmaIndex?: number;
  targetLemmaIndex?: number;
}

export interface Synset {
  /** The type letter (n, v, a or r) and the byte offset, such as `a01151786`. */
  id: string;
  partOfSpeech: WordNetPartOfSpeech;
  /** The number of the lexicographer file, a broad category. See lexnames(5WN). */
  category: number;
  /** An adjective that is defined by its similarity to a head adjective. */
  isSatellite: boolean;
  lemmas: string[];
  pointers: Pointer[];
  definition: string;
  examples: string[];
}

const PARTS_OF_SPEECH_BY_TYPE: Record<string, WordNetPartOfSpeech> = {
  n: 'noun',
  v: 'verb',
  a: 'adjective',
  r: 'adverb',
};

function parseLemmaIndex(hexadecimal: string): number | undefined {
  return hexadecimal === '00' ? undefined : parseInt(hexadecimal, 16) - 1;
}

function parsePointers(fields: string[]): Pointer[] {
  return Array.from({ length: Number(fields[0]) }, (_, index) => {
    const [symbol = '', offset, type, lemmaNumbers = ''] = fields.slice(
      1 + index * 4,
      5 + index * 4,
    );
    return {
      symbol,
      synsetId: `${type === 's' ? 'a' : type}${offset}`,
      sourceLemmaIndex: parseLemmaIndex(lemmaNumbers.slice(0, 2)),
      targetLemmaIndex: parseLemmaIndex(lemmaNumbers.slice(2)),
    };
  });
}

function parseGloss(gloss: string): Pick<Synset, 'definition' | 'examples'> {
  const text = gloss.replaceAll('`', "'");
  const exampleIndex = text.search(/[;:,]\s*"/);
  if (exampleIndex < 0) return { definition: text.replace(/[;:\s]+$/, ''), examples: [] };
  return {
    definition: text.slice(0, exampleIndex).replace(/[;:,\s]+(e\.g\.)?$/, ''),
    examples: [...text.slice(exampleIndex).matchAll(/"([^"]+)"/g)].map(([, example = '']) =>
      example.trim(),
    ),
  };
}

/** Parses one line of a WordNet data file. See wndb(5WN). */
export function parseSynset(id: string, line: string): Synset {
  const glossIndex = line.indexOf(' | ');
  const [, category, type, lemmaCountField = '', ...fields] = line.slice(0, glossIndex).split(' ');
  const lemmaCount = parseInt(lemmaCountField, 16);
  return {
    id,
    partOfSpeech: PARTS_OF_SPEECH_BY_TYPE[id.charAt(0)] ?? 'noun',
    category: Number(category),
    isSatellite: type === 's',
    lemmas: fields
      .filter((_, index) => index < lemmaCount * 2 && index % 2 === 0)
      .map((lemma) => lemma.replace(/\(\w+\)$/, '').replaceAll('_', ' ')),
    pointers: parsePointers(fields.slice(lemmaCount * 2)),
    ...parseGloss(line.slice(glossIndex + 3)),
  };
}
