import {
  getLoanwordShardKey,
  type KeyboardData,
  type SuffixRule,
} from '@/src/lib/transliteration/data-format';
import { readGujaratiWordList } from '../support/read-gujarati-word-list';
import { readLexicon } from '../support/read-lexicon';
import { writeGeneratedJson } from '../support/write-generated';
import { createDetectionData } from './keyboard/detection-data';
import { listLoanwords } from './keyboard/list-loanwords';
import { listTrieNodes, packTrie } from './keyboard/pack-trie';
import { listInflections } from './keyboard/suffix-rules';
import { trainLetterModel } from './keyboard/train-letter-model';
import { estimateWordProbabilities, readFrequencyList } from './keyboard/word-probabilities';

function packLoanwords(loanwords: Map<string, string[]>): Record<string, string> {
  const shards: Record<string, string> = {};
  for (const [word, spellings] of loanwords) {
    const key = getLoanwordShardKey(word);
    shards[key] = `${shards[key] ?? '\n'}${word}\t${spellings.join(' ')}\n`;
  }
  return shards;
}

function packSuffixRules(wordList: Set<string>): Record<string, SuffixRule[]> {
  const rules: Record<string, SuffixRule[]> = {};
  for (const { suffix, baseEnding, share } of listInflections(wordList)) {
    (rules[suffix] ??= []).push([baseEnding, -Number(Math.log(share).toFixed(1))]);
  }
  return rules;
}

export default function buildKeyboard(): void {
  const lexicon = readLexicon();
  const wordList = new Set(readGujaratiWordList());
  const commonWords = [...readFrequencyList().keys()];
  const probabilities = estimateWordProbabilities(wordList, lexicon);
  const costs = new Map([...probabilities].map(([word, value]) => [word, -Math.log(value)]));
  const data: KeyboardData = {
    words: packTrie(listTrieNodes(costs.keys()), costs),
    letterModel: trainLetterModel([...costs.keys()]),
    suffixRules: packSuffixRules(wordList),
    loanwordShards: packLoanwords(listLoanwords(lexicon, probabilities)),
    commonWords: `\n${commonWords.join('\n')}\n`,
  };
  writeGeneratedJson('keyboard/data.json', data);
  writeGeneratedJson('keyboard/detection.json', createDetectionData(commonWords));
}
