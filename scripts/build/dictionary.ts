/** Builds generated/dictionary/ from the lexicon, WordNet, SUBTLEX and the CMU dictionary. */
import { createSpellingKey } from '@/common/gujarati/morphology/spelling-key';
import { compareStrings } from '@/common/text/compare-strings';
import { createLookupKey } from '@/common/text/lookup-key';
import type { BundledSynsetIds } from '@/server/src/definitions/get-extra-senses';
import { loadWordNet } from '@/server/src/definitions/wordnet';
import {
  encodeDetails,
  encodeSummaries,
  ENTRIES_PER_SHARD,
  LINE_SEPARATOR,
  type ShardFile,
} from '@/src/lib/dictionary/data-format';
import { readLexicon } from '../support/read-lexicon';
import { getPronunciation } from '../support/read-pronunciations';
import { writeGeneratedFile, writeGeneratedJson } from '../support/write-generated';
import { buildWordIndex } from './dictionary/build-word-index';
import { describeEntries, type DescribedEntry } from './dictionary/describe-entries';

/** Each later meaning counts for this fraction of the one before it in a reverse lookup. */
const MEANING_WEIGHT_RATIO = 1 / 8;

function writeIndexes(entries: DescribedEntry[]): void {
  const englishIndex = buildWordIndex(
    entries.map(({ key, frequency }, entryIndex) => ({ key, entryIndex, weight: frequency })),
  );
  const gujaratiIndex = buildWordIndex(
    entries.flatMap(({ gujaratiMeanings, frequency }, entryIndex) =>
      gujaratiMeanings.map((meaning, meaningIndex) => ({
        key: createLookupKey(meaning),
        entryIndex,
        weight: frequency * MEANING_WEIGHT_RATIO ** meaningIndex,
      })),
    ),
  );
  const spellingOrder = gujaratiIndex.keys
    .split(LINE_SEPARATOR)
    .map((key, keyIndex) => ({ spellingKey: createSpellingKey(key), keyIndex }))
    .sort((first, second) => compareStrings(first.spellingKey, second.spellingKey))
    .map(({ keyIndex }) => keyIndex);
  writeGeneratedJson('dictionary/english-index.json', englishIndex);
  writeGeneratedJson('dictionary/gujarati-index.json', gujaratiIndex);
  writeGeneratedJson('dictionary/gujarati-spelling-order.json', spellingOrder);
}

function writeShards(entries: DescribedEntry[]): void {
  const loaders: string[] = [];
  for (let startIndex = 0; startIndex < entries.length; startIndex += ENTRIES_PER_SHARD) {
    const shardEntries = entries.slice(startIndex, startIndex + ENTRIES_PER_SHARD);
    const shard: ShardFile = {
      details: shardEntries.map(encodeDetails).join(LINE_SEPARATOR),
      pronunciations: shardEntries
        .map(({ headword, pos }) => getPronunciation(headword, pos) ?? '')
        .join(LINE_SEPARATOR),
    };
    const shardPath = `shards/${loaders.length}.json`;
    writeGeneratedJson(`dictionary/${shardPath}`, shard);
    loaders.push(`  () => require('./${shardPath}'),\n`);
  }
  writeGeneratedFile('dictionary/shard-loaders.js', `module.exports = [\n${loaders.join('')}];\n`);
}

function listBundledSynsetIds(entries: DescribedEntry[]): BundledSynsetIds {
  const idsByKey = new Map<string, string[]>();
  for (const { key, synsetIds } of entries) {
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), ...synsetIds]);
  }
  return [...idsByKey];
}

export default async function buildDictionary(): Promise<void> {
  const entries = describeEntries(readLexicon(), await loadWordNet()).sort(
    (first, second) => compareStrings(first.key, second.key) || first.id - second.id,
  );
  writeIndexes(entries);
  writeShards(entries);
  writeGeneratedJson('dictionary/summaries.json', encodeSummaries(entries));
  writeGeneratedJson('dictionary/bundled-synset-ids.json', listBundledSynsetIds(entries));
}
