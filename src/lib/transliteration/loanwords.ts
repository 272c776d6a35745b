import { getKeyboardData } from './bundled-data';
import { getLoanwordShardKey } from './data-format';

/** Returns the Gujarati spellings of a lower-case English word: doctor → ડોક્ટર, ડૉક્ટર. */
export function findLoanwordSpellings(englishWord: string): string[] {
  const shard = getKeyboardData().loanwordShards[getLoanwordShardKey(englishWord)] ?? '';
  const linePrefix = `\n${englishWord}\t`;
  const lineStart = shard.indexOf(linePrefix);
  if (lineStart === -1) return [];
  const spellingsStart = lineStart + linePrefix.length;
  return shard.slice(spellingsStart, shard.indexOf('\n', spellingsStart)).split(' ');
}
